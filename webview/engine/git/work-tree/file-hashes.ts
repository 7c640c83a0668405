import type { FileStatus } from '../../../../src/protocol/files';
import type { FileStamp } from '../storage/index-file';

/**
 * Drops the stamps that could hide a change: that of a file which may have been edited in the millisecond in which
 * the index was written, and those of files which could be renamed over each other without changing a size or a time.
 */
export function selectReliableStamps(
  stamps: ReadonlyMap<string, FileStamp>,
  indexModifiedAtMs: number,
): Map<string, FileStamp> {
  const getKey = ({ size, modifiedAtMs }: FileStamp): string => `${size} ${modifiedAtMs}`;
  const oidsByKey = new Map<string, string>();
  const ambiguousKeys = new Set<string>();
  for (const stamp of stamps.values()) {
    const key = getKey(stamp);
    if ((oidsByKey.get(key) ?? stamp.oid) !== stamp.oid) ambiguousKeys.add(key);
    oidsByKey.set(key, stamp.oid);
  }
  const isReliable = (stamp: FileStamp): boolean =>
    stamp.modifiedAtMs < Math.floor(indexModifiedAtMs) && !ambiguousKeys.has(getKey(stamp));
  return new Map([...stamps].filter(([, stamp]) => isReliable(stamp)));
}

/** Knows the blob ids of work-tree files, so that an unchanged file is not read again. */
export class FileHashes {
  /** The stamps that the stored index does not have yet. */
  readonly newStamps = new Map<string, FileStamp>();
  private readonly hashesByPath = new Map<string, { status: FileStatus; oid: string }>();

  /**
   * A file that this process has seen is compared by the identity of its status, which follows the change log and so
   * misses nothing. Any other is compared with `stamp`.
   */
  findOid(path: string, status: FileStatus, stamp: FileStamp | undefined): string | undefined {
    const known = this.hashesByPath.get(path);
    if (known) return known.status === status ? known.oid : undefined;
    if (stamp?.size !== status.size || stamp.modifiedAtMs !== Math.floor(status.modifiedAtMs))
      return undefined;
    this.recordOid(path, status, stamp.oid);
    return stamp.oid;
  }

  recordOid(path: string, status: FileStatus, oid: string): void {
    this.hashesByPath.set(path, { status, oid });
  }

  /** The file held `oid` at `verifiedAtMs`. A later edit has a later time only if the file's time is before that. */
  recordStamp(path: string, { size, modifiedAtMs }: FileStatus, oid: string, verifiedAtMs: number): void {
    const stamp = { oid, size, modifiedAtMs: Math.floor(modifiedAtMs) };
    if (stamp.modifiedAtMs < verifiedAtMs) this.newStamps.set(path, stamp);
  }
}
