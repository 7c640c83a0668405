import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';
// In expo-file-system 57 the classes do these three on the JavaScript thread, in a time that grows with the input.
import { deleteAsync, readAsStringAsync, readDirectoryAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import { decodeBytes, encodeBytes, getByteLength } from '../lib/encoding/base64';
import { splitBase64 } from '../lib/encoding/base64-slices';
import type { FileStore, StoredEntry, StoredFileStatus } from '../lib/platform/file-store';
import type { Base64 } from '../protocol/files';
import { toStorageUri } from './storage-uri';
import { createTimeSlicer } from './time-slice';

/** Android's `readAsStringAsync` takes its position as a 32-bit integer. */
const MAX_ASYNC_READ_OFFSET = 2 ** 31 - 1;
/** The file system needs room for its own records, and other apps write too. */
const FREE_SPACE_MARGIN_BYTES = 32 * 1024 * 1024;

export function createNativeFileStore(): FileStore {
  const callNative = createTimeSlicer();

  async function callNativeForEach<Item, Result>(
    items: Iterable<Item>,
    runCall: (item: Item) => Result,
  ): Promise<Result[]> {
    const results: Result[] = [];
    for (const item of items) results.push(await callNative(() => runCall(item)));
    return results;
  }

  return {
    exists: (path) => callNative(() => Paths.info(toStorageUri(path)).exists),
    listDirectory: async (path) => {
      const uri = toStorageUri(path);
      const entries = await callNativeForEach(await readDirectoryAsync(uri), (name) =>
        describeEntry(uri, name),
      );
      return entries.filter((entry) => entry !== undefined);
    },
    getFileStatuses: (paths) => callNativeForEach(paths, readFileStatus),
    readFile: async (path) => getFile(path).base64(),
    readRange: async (path, offset, length) =>
      offset <= MAX_ASYNC_READ_OFFSET
        ? readAsStringAsync(toStorageUri(path), { encoding: 'base64', position: offset, length })
        : withHandle(path, FileMode.ReadOnly, offset, (handle) =>
            callNative(() => encodeBytes(handle.readBytes(length))),
          ),
    writeFile: (path, data) => callNative(() => getFile(path).write(data, { encoding: 'base64' })),
    appendFile: (path, data) => callNative(() => appendToFile(getFile(path), data)),
    writeRange: (path, offset, data) =>
      withHandle(path, FileMode.ReadWrite, offset, async (handle) => {
        await callNativeForEach(splitBase64(data), (slice) => handle.writeBytes(decodeBytes(slice)));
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
    remove: async (path) => deleteAsync(toStorageUri(path)),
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

/** Returns undefined for an entry that has been removed since its directory was read. */
function describeEntry(directoryUri: string, storedName: string): StoredEntry | undefined {
  const { exists, isDirectory } = Paths.info(directoryUri, encodeURIComponent(storedName));
  // iOS decomposes accented letters when it creates a file, while source code spells them composed.
  const name = Platform.OS === 'ios' ? storedName.normalize('NFC') : storedName;
  return exists ? { name, isDirectory: isDirectory === true } : undefined;
}

function readFileStatus(path: string): StoredFileStatus {
  const { exists, size, modificationTime } = getFile(path).info();
  if (!exists) throw new Error(`File does not exist: ${path}`);
  return { size: size ?? 0, modifiedAtMs: modificationTime ?? 0 };
}

/** When expo-file-system 57 fails to extend a file on iOS, it raises an Objective-C exception that it does not catch. */
function appendToFile(file: File, data: Base64): void {
  const byteCount = getByteLength(data);
  if (Platform.OS === 'ios' && file.exists && Paths.availableDiskSpace < byteCount + FREE_SPACE_MARGIN_BYTES)
    throw new Error(`ENOSPC: no space left to append ${byteCount} bytes to ${file.uri}`);
  file.write(data, { encoding: 'base64', append: true });
}

async function withHandle<Result>(
  path: string,
  mode: FileMode,
  offset: number,
  transferBytes: (handle: FileHandle) => Promise<Result>,
): Promise<Result> {
  const file = getFile(path);
  // Android would create the file.
  if (!file.exists) throw new Error(`File does not exist: ${path}`);
  const handle = file.open(mode);
  try {
    handle.offset = offset;
    return await transferBytes(handle);
  } finally {
    handle.close();
  }
}
