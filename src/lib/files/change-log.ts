import type { FileChange } from '../../protocol/files';
import { isWithin } from '../../protocol/paths';

/** A process id, or the name of a part of the app. */
export type WriterId = number | string;

export type PathChange = Omit<FileChange, 'status' | 'parentModifiedAtMs'>;

export interface ChangeRecord extends PathChange {
  writerId: WriterId;
  /** Present when a rename moved `previousPath` to `path`. */
  previousPath?: string;
}

const MAX_RECORD_COUNT = 20_000;
const MAX_RANGES_PER_CHANGE = 64;

/** The recent changes of one volume, numbered from 1. */
export class ChangeLog {
  private records: ChangeRecord[] = [];
  private discardedRecordCount = 0;

  constructor(private readonly maxRecordCount: number = MAX_RECORD_COUNT) {}

  get sequence(): number {
    return this.discardedRecordCount + this.records.length;
  }

  append(record: ChangeRecord): void {
    this.records.push(record);
    if (this.records.length <= this.maxRecordCount) return;
    const discardedCount = Math.ceil(this.maxRecordCount / 2);
    this.records = this.records.slice(discardedCount);
    this.discardedRecordCount += discardedCount;
  }

  /** Returns one change for each path that a writer other than `readerId` changed after `sequence`. */
  getChangesSince(sequence: number, readerId: WriterId): PathChange[] | 'unknown' {
    if (sequence < this.discardedRecordCount) return 'unknown';

    const changes = new Map<string, PathChange>();
    for (const record of this.records.slice(sequence - this.discardedRecordCount)) {
      const { path, previousPath, writerId } = record;
      if (writerId !== readerId) {
        changes.set(path, mergeChanges(changes.get(path), record));
      } else if (previousPath !== undefined) {
        // The reader has moved its stale copies along with the rename.
        for (const change of [...changes.values()].filter((earlier) =>
          isWithin(earlier.path, previousPath),
        )) {
          const movedPath = path + change.path.slice(previousPath.length);
          changes.set(movedPath, { ...change, path: movedPath });
        }
      }
    }
    return [...changes.values()];
  }
}

function mergeChanges(
  earlier: PathChange | undefined,
  { path, isRelinked, changedRanges }: PathChange,
): PathChange {
  if (!earlier) return { path, isRelinked, changedRanges };
  const earlierRanges = earlier.changedRanges;
  const isWholeFile =
    earlierRanges === 'all' || changedRanges === 'all' || earlierRanges.length >= MAX_RANGES_PER_CHANGE;
  return {
    path,
    isRelinked: earlier.isRelinked || isRelinked,
    changedRanges: isWholeFile ? 'all' : [...earlierRanges, ...changedRanges],
  };
}
