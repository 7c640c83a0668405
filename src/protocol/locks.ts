/** Names a lock that the app holds for a process. Locks of different kinds or paths never conflict. */
export interface LockId {
  /** A `file` lock is that of `flock()`. A `lease` lets a process decide on a path's locks without asking. */
  kind: 'file' | 'lease';
  path: string;
  /** Unique within the process. Two owners conflict even when they are in the same process. */
  ownerId: number;
}

/** An `fcntl()` lock on the bytes from `start` up to, but not including, `end`. */
export interface LockedRange {
  start: number;
  end: number;
  isExclusive: boolean;
}

export interface LockRequest {
  lock: LockId;
  isExclusive: boolean;
  timeoutMs: number;
}

export interface LockResponse {
  isGranted: boolean;
  /** The ranges of the lock's path that other processes have locked. */
  foreignRanges: LockedRange[];
}
