import type { LockId } from '../../../../src/protocol/locks';
import type { FsStream } from '../emscripten';
import type { LockClient } from './lock-client';

/** The locks of `flock()`. One belongs to an open file, which duplicated descriptors share. */
export class FileLocks {
  private readonly lockByOpenFile = new Map<FsStream['shared'], LockId>();

  constructor(private readonly client: LockClient) {}

  /** `stream` must hold no lock. Returns whether the lock was granted. */
  lockFile(stream: FsStream, path: string, options: { isExclusive: boolean; isBlocking: boolean }): boolean {
    const lock = this.client.createLockId('file', path);
    const { isGranted } = this.client.acquireLock(
      lock,
      options.isExclusive,
      options.isBlocking ? Infinity : 0,
    );
    if (isGranted) this.lockByOpenFile.set(stream.shared, lock);
    return isGranted;
  }

  unlockFile(stream: FsStream): void {
    const lock = this.lockByOpenFile.get(stream.shared);
    this.lockByOpenFile.delete(stream.shared);
    if (lock) this.client.releaseLock(lock);
  }
}
