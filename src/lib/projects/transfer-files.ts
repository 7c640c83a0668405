import type { FileStore } from '../platform/file-store';
import type { Device } from '../platform/platform';
import { removeIfPresent } from '../platform/remove-if-present';

/** Holds the files that are being imported or were shared. Each launch empties it. */
export const TRANSFERS_DIRECTORY = 'transfers';

/** Returns a new, empty directory of the `FileStore`. */
export async function createTransferDirectory(device: Pick<Device, 'files' | 'createUuid'>): Promise<string> {
  const path = `${TRANSFERS_DIRECTORY}/${device.createUuid()}`;
  await device.files.createDirectory(path);
  return path;
}

export async function removeTransferFiles(store: FileStore): Promise<void> {
  await removeIfPresent(store, TRANSFERS_DIRECTORY);
  await store.createDirectory(TRANSFERS_DIRECTORY);
}
