import type { LockedRange, LockId } from '../../../../src/protocol/locks';
import { type Entry, findEntryPath } from '../../files/entry';
import type { LockClient } from './lock-client';
import { findConflictingRange, subtractRange } from './locked-ranges';
import type { SharedMappings } from './shared-mappings';

interface LockedFile {
  entry: Entry;
  lease: LockId;
  ownRanges: LockedRange[];
  /** Current while the process holds the lease: without it, another process can unlock but not lock. */
  foreignRanges: LockedRange[];
}

/**
 * The byte-range locks of `fcntl()`, which SQLite takes about ten times in each transaction. While the process holds
 * a file's lease it grants them itself, and it tells the app what is still locked when it releases the lease.
 */
export class RangeLocks {
  private readonly fileByEntry = new Map<Entry, LockedFile>();

  constructor(
    private readonly client: LockClient,
    private readonly mappings: SharedMappings,
  ) {}

  /** Returns the lock of another process that prevents `range` from being locked. */
  findConflict(entry: Entry, range: LockedRange): LockedRange | undefined {
    const file = this.fileByEntry.get(entry) ?? this.addFile(entry);
    if (!file) return undefined;
    if (!this.ensureLease(file)) return { ...range, isExclusive: true };
    return findConflictingRange(file.foreignRanges, range);
  }

  tryLockRange(entry: Entry, range: LockedRange): boolean {
    const conflict = this.findConflict(entry, range);
    const file = this.fileByEntry.get(entry);
    if (!file) return true;
    // The holder of the conflicting lock may need the lease in order to finish.
    if (conflict) this.client.releaseLease(file.lease);
    else file.ownRanges = [...subtractRange(file.ownRanges, range), range];
    return !conflict;
  }

  unlockRange(entry: Entry, range: LockedRange): void {
    const file = this.fileByEntry.get(entry);
    if (!file) return;
    file.ownRanges = subtractRange(file.ownRanges, range);
    if (!this.client.holdsLease(file.lease)) this.client.releaseLock(file.lease, this.prepareRelease(file));
  }

  /** For when the process has closed its last descriptor of the file. */
  unlockFile(entry: Entry): void {
    const file = this.fileByEntry.get(entry);
    if (!file) return;
    this.unlockRange(entry, { start: 0, end: Number.MAX_SAFE_INTEGER, isExclusive: false });
    this.client.releaseLease(file.lease);
    this.fileByEntry.delete(entry);
  }

  /** Returns undefined for a file that has been removed, which no other process can lock. */
  private addFile(entry: Entry): LockedFile | undefined {
    const path = findEntryPath(entry);
    if (path === undefined) return undefined;
    const file = { entry, lease: this.client.createLockId('lease', path), ownRanges: [], foreignRanges: [] };
    this.fileByEntry.set(entry, file);
    return file;
  }

  private ensureLease(file: LockedFile): boolean {
    if (this.client.holdsLease(file.lease)) return true;
    const { isGranted, foreignRanges } = this.client.acquireLease(file.lease, () =>
      this.prepareRelease(file),
    );
    if (!isGranted) return false;
    file.foreignRanges = foreignRanges;
    this.mappings.reloadMappings(file.entry);
    return true;
  }

  private prepareRelease(file: LockedFile): LockedRange[] {
    this.mappings.storeMappings(file.entry);
    return file.ownRanges;
  }
}
