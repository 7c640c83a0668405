import { toError } from './to-error';

/** What Android, iOS and SQLite say about a full disk. */
const FULL_DISK_PATTERN = /ENOSPC|no space left|enough space|out of space|disk is full/i;

export function isFullDiskError(error: unknown): boolean {
  return FULL_DISK_PATTERN.test(toError(error).message);
}

/** For `promise.catch`, on a write without which the user can still read files and free space. */
export function ignoreFullDisk(error: unknown): undefined {
  if (!isFullDiskError(error)) throw error;
}
