import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { decodeBytes, encodeBytes } from '../lib/encoding/base64';
import type { FileStore, StoredEntry, StoredFileStatus } from '../lib/platform/file-store';
import type { Base64 } from '../protocol/files';
import { toStorageUri } from './storage-uri';
import { createTimeSlicer } from './time-slice';

/** `FileHandle` takes bytes, and Hermes transcodes slowly. Three bytes are four characters, so slices concatenate. */
const SLICE_BYTES = 48 * 1024;
const SLICE_CHARACTERS = (SLICE_BYTES / 3) * 4;

export function createNativeFileStore(): FileStore {
  const yieldIfDue = createTimeSlicer();

  async function callNative<Result>(runCall: () => Result): Promise<Result> {
    await yieldIfDue();
    return runCall();
  }

  async function withHandle(
    path: string,
    mode: FileMode,
    offset: number,
    transfer: (handle: FileHandle) => Promise<void>,
  ): Promise<void> {
    const file = getFile(path);
    // Android would create the file.
    if (!file.exists) throw new Error(`File does not exist: ${path}`);
    const handle = file.open(mode);
    try {
      handle.offset = offset;
      await transfer(handle);
    } finally {
      handle.close();
    }
  }

  return {
    exists: (path) => callNative(() => Paths.info(toStorageUri(path)).exists),
    listDirectory: (path) => callNative(() => getDirectory(path).list().map(describeEntry)),
    getFileStatuses: async (paths) => {
      const statuses: StoredFileStatus[] = [];
      for (const path of paths) statuses.push(await callNative(() => readFileStatus(path)));
      return statuses;
    },
    readFile: async (path) => getFile(path).base64(),
    readRange: async (path, offset, length) => {
      const slices: Base64[] = [];
      await withHandle(path, FileMode.ReadOnly, offset, async (handle) => {
        for (let start = 0; start < length; start += SLICE_BYTES) {
          slices.push(
            await callNative(() => encodeBytes(handle.readBytes(Math.min(SLICE_BYTES, length - start)))),
          );
        }
      });
      return slices.join('');
    },
    writeFile: (path, data) => callNative(() => getFile(path).write(data, { encoding: 'base64' })),
    appendFile: (path, data) =>
      callNative(() => getFile(path).write(data, { encoding: 'base64', append: true })),
    writeRange: (path, offset, data) =>
      withHandle(path, FileMode.ReadWrite, offset, async (handle) => {
        for (let start = 0; start < data.length; start += SLICE_CHARACTERS) {
          await callNative(() => handle.writeBytes(decodeBytes(data.slice(start, start + SLICE_CHARACTERS))));
        }
      }),
    createDirectory: (path) =>
      callNative(() => getDirectory(path).create({ intermediates: true, idempotent: true })),
    move: (path, targetPath) =>
      callNative(() => {
        // Moving onto an existing directory would move into it.
        if (Paths.info(toStorageUri(targetPath)).exists)
          throw new Error(`Destination already exists: ${targetPath}`);
        if (isDirectory(path)) getDirectory(path).moveSync(getDirectory(targetPath));
        else getFile(path).moveSync(getFile(targetPath));
      }),
    remove: (path) => callNative(() => (isDirectory(path) ? getDirectory(path) : getFile(path)).delete()),
  };
}

function getFile(path: string): File {
  return new File(toStorageUri(path));
}

function getDirectory(path: string): Directory {
  return new Directory(toStorageUri(path));
}

function isDirectory(path: string): boolean {
  return Paths.info(toStorageUri(path)).isDirectory === true;
}

function describeEntry(entry: File | Directory): StoredEntry {
  // iOS decomposes accented letters when it creates a file, while source code spells them composed.
  const name = Platform.OS === 'ios' ? entry.name.normalize('NFC') : entry.name;
  return { name, isDirectory: entry instanceof Directory };
}

function readFileStatus(path: string): StoredFileStatus {
  const { exists, size, modificationTime } = getFile(path).info();
  if (!exists) throw new Error(`File does not exist: ${path}`);
  return { size: size ?? 0, modifiedAtMs: modificationTime ?? 0 };
}
