import { Directory, File, FileMode } from 'expo-file-system';
import { toStorageUri } from './storage-uri';
import type { TimeSlicer } from './time-slice';

/** The size of a symlink is the length of its target path, which is at most PATH_MAX. */
const MAX_SYMLINK_BYTES = 1024;

/**
 * Copies `source` into the `FileStore` directory at `directoryPath`, on iOS. A native copy would keep a symlink,
 * through which a project could reach the rest of the app's storage, and expo-file-system 57 lists one as a file.
 * So only a file that is too large to be a symlink is copied natively. Every other entry is created anew.
 */
export async function copyWithoutSymlinks(
  source: File | Directory,
  directoryPath: string,
  callNative: TimeSlicer,
): Promise<void> {
  const targetPath = `${directoryPath}/${source.name}`;
  if (source instanceof File) return callNative(() => copyFile(source, new File(toStorageUri(targetPath))));

  new Directory(toStorageUri(targetPath)).create();
  for (const child of await callNative(() => source.list()))
    await copyWithoutSymlinks(child, targetPath, callNative);
}

/** For a symlink, `size` describes the link, while `exists` and a handle describe its target. */
async function copyFile(source: File, target: File): Promise<void> {
  const { size, exists } = source;
  if (size > MAX_SYMLINK_BYTES) return source.copy(target);
  if (!exists) return;

  const handle = source.open(FileMode.ReadOnly);
  try {
    // A symlink whose target has the same size cannot be recognised, and becomes a regular file.
    if (handle.size === size) target.write(handle.readBytes(size));
  } finally {
    handle.close();
  }
}
