import fs from 'node:fs';
import path from 'node:path';
import { type FileStore, splitStoragePath } from '../../src/lib/platform/file-store';

/** A `FileStore` in `rootDirectory`. Its calls block, as the phone's do. */
export function createNodeFileStore(rootDirectory: string): FileStore {
  fs.mkdirSync(rootDirectory, { recursive: true });
  const resolvePath = (storagePath: string): string =>
    path.join(rootDirectory, ...splitStoragePath(storagePath));

  function withDescriptor<Result>(
    storagePath: string,
    flags: string,
    useDescriptor: (descriptor: number) => Result,
  ): Result {
    const descriptor = fs.openSync(resolvePath(storagePath), flags);
    try {
      return useDescriptor(descriptor);
    } finally {
      fs.closeSync(descriptor);
    }
  }

  return {
    exists: async (storagePath) => fs.existsSync(resolvePath(storagePath)),
    listDirectory: async (storagePath) =>
      fs.readdirSync(resolvePath(storagePath), { withFileTypes: true }).flatMap((entry) => {
        // A phone's storage holds no symlinks, so one appears as its target.
        const target = entry.isSymbolicLink()
          ? fs.statSync(path.join(entry.parentPath, entry.name), { throwIfNoEntry: false })
          : entry;
        return target ? [{ name: entry.name, isDirectory: target.isDirectory() }] : [];
      }),
    getFileStatuses: async (storagePaths) =>
      storagePaths.map((storagePath) => {
        const { size, mtimeMs } = fs.statSync(resolvePath(storagePath));
        return { size, modifiedAtMs: Math.floor(mtimeMs) };
      }),
    readFile: async (storagePath) => fs.readFileSync(resolvePath(storagePath), 'base64'),
    readRange: async (storagePath, offset, length) =>
      withDescriptor(storagePath, 'r', (descriptor) => {
        const buffer = Buffer.alloc(length);
        return buffer.toString('base64', 0, fs.readSync(descriptor, buffer, 0, length, offset));
      }),
    writeFile: async (storagePath, data) => fs.writeFileSync(resolvePath(storagePath), data, 'base64'),
    appendFile: async (storagePath, data) => fs.appendFileSync(resolvePath(storagePath), data, 'base64'),
    writeRange: async (storagePath, offset, data) => {
      withDescriptor(storagePath, 'r+', (descriptor) => fs.writeSync(descriptor, data, offset, 'base64'));
    },
    createDirectory: async (storagePath) => {
      fs.mkdirSync(resolvePath(storagePath), { recursive: true });
    },
    move: async (storagePath, targetStoragePath) =>
      movePath(resolvePath(storagePath), resolvePath(targetStoragePath)),
    remove: async (storagePath) => fs.rmSync(resolvePath(storagePath), { recursive: true }),
  };
}

function movePath(sourcePath: string, targetPath: string): void {
  if (fs.existsSync(targetPath)) throw new Error(`Destination already exists: ${targetPath}`);
  try {
    fs.renameSync(sourcePath, targetPath);
  } catch (error) {
    // A directory that the headless entry has linked in may be on another device.
    if ((error as NodeJS.ErrnoException).code !== 'EXDEV') throw error;
    fs.cpSync(sourcePath, targetPath, { recursive: true });
    fs.rmSync(sourcePath, { recursive: true });
  }
}
