import { decodeBytes, encodeBytes } from '../../src/lib/encoding/base64';
import type { FileStore } from '../../src/lib/platform/file-store';
import type { Pickers } from '../../src/lib/platform/platform';
import { getBaseName, getParentPath, splitPath } from '../../src/protocol/paths';

const TRANSFER_SLICE_BYTES = 4 * 1024 * 1024;

/** The system pickers, as the browser's file chooser. */
export function createBrowserPickers(store: FileStore): Pickers {
  return {
    pickFile: async (targetPath) => {
      const [file] = await chooseFiles({ webkitdirectory: false });
      if (file) await storeFile(store, file, targetPath);
      return file?.name;
    },
    pickDirectory: async () => {
      const files = await chooseFiles({ webkitdirectory: true });
      const [name] = splitPath(files[0]?.webkitRelativePath ?? '');
      if (name === undefined) return undefined;
      const copyFile = async (file: File, directoryPath: string): Promise<void> => {
        const path = directoryPath + file.webkitRelativePath.slice(name.length);
        await store.createDirectory(getParentPath(path));
        await storeFile(store, file, path);
      };
      return {
        name,
        items: files.map((file) => ({ copyInto: (directoryPath) => copyFile(file, directoryPath) })),
      };
    },
  };
}

/** The share sheet, as a download. */
export async function downloadFile(store: FileStore, path: string): Promise<void> {
  const [status] = await store.getFileStatuses([path]);
  const parts: Blob[] = [];
  for (let offset = 0; offset < (status?.size ?? 0); offset += TRANSFER_SLICE_BYTES) {
    parts.push(new Blob([decodeBytes(await store.readRange(path, offset, TRANSFER_SLICE_BYTES))]));
  }
  const href = URL.createObjectURL(new Blob(parts));
  Object.assign(document.createElement('a'), { href, download: getBaseName(path) }).click();
}

function chooseFiles(options: { webkitdirectory: boolean }): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', ...options });
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

async function storeFile(store: FileStore, file: File, path: string): Promise<void> {
  await store.writeFile(path, '');
  for (let offset = 0; offset < file.size; offset += TRANSFER_SLICE_BYTES) {
    const buffer = await file.slice(offset, offset + TRANSFER_SLICE_BYTES).arrayBuffer();
    await store.appendFile(path, encodeBytes(new Uint8Array(buffer)));
  }
}
