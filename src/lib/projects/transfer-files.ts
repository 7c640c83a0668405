import { emptyDirectory } from '../platform/empty-directory';
import type { FileStore } from '../platform/file-store';
import type { Device } from '../platform/platform';

/** Holds the files that are being imported or were shared. Each launch empties it. */
export const TRANSFERS_DIRECTORY = 'transfers';

/** Returns a new, empty directory of the `FileStore`. */
export async function createTransferDirectory(device: Pick<Device, 'files' | 'createUuid'>): Promise<string> {
  const path = `${TRANSFERS_DIRECTORY}/${device.createUuid()}`;
  await device.files.createDirectory(path);
  return path;
}

export function removeTransferFiles(store: FileStore): Promise<void> {
  return emptyDirectory(store, TRANSFERS_DIRECTORY);
}
