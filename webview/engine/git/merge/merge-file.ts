import type { Repository } from '../repository';
import { encodeUtf8, fromByteString, isBinary, splitLines, toByteString } from '../storage/bytes';
import { type FileVersion, isRegularFile, isSameVersion, type MergeSides } from '../storage/snapshot';
import { type MergeLabels, mergeLines } from './merge-lines';

export interface MergeOptions {
  labels: MergeLabels;
  /** Whether the result is only the base of another merge. What cannot be merged then keeps its base version. */
  isVirtual?: boolean;
}

export interface MergedFile {
  /** What the work tree gets. Absent for a deleted file. */
  version?: FileVersion;
  hasConflict: boolean;
}

export function mergeFile(
  repository: Repository,
  path: string,
  { base, ours, theirs }: MergeSides,
  { labels, isVirtual }: MergeOptions,
): MergedFile {
  if (isSameVersion(ours, theirs) || isSameVersion(base, theirs))
    return { version: ours, hasConflict: false };
  if (isSameVersion(base, ours)) return { version: theirs, hasConflict: false };

  const unmergedFile = { version: isVirtual ? base : (ours ?? theirs), hasConflict: true };
  if (!ours || !theirs || !isRegularFile(ours) || !isRegularFile(theirs)) return unmergedFile;

  const mode = ours.mode === base?.mode ? theirs.mode : ours.mode;
  const hasModeConflict = new Set([base?.mode, ours.mode, theirs.mode]).size === 3;
  if (new Set([base?.oid, ours.oid, theirs.oid]).size < 3)
    return {
      version: { mode, oid: ours.oid === base?.oid ? theirs.oid : ours.oid },
      hasConflict: hasModeConflict,
    };

  const { objects, workTree } = repository;
  const baseContent = base && isRegularFile(base) ? objects.readContent(base.oid, 'blob') : new Uint8Array();
  const ourContent = objects.readContent(ours.oid, 'blob');
  const theirContent = objects.readContent(theirs.oid, 'blob');
  const { merge: driver } = workTree.attributes.getValues(path);
  if (driver === false || driver === 'binary' || [baseContent, ourContent, theirContent].some(isBinary))
    return unmergedFile;

  const encodeLabel = (label: string): string => toByteString(encodeUtf8(label));
  const { text, hasConflicts } = mergeLines(
    splitLines(baseContent),
    splitLines(ourContent),
    splitLines(theirContent),
    {
      ...labels,
      ours: encodeLabel(labels.ours),
      theirs: encodeLabel(labels.theirs),
    },
  );
  const oid = objects.writeObject('blob', fromByteString(text));
  return { version: { mode, oid }, hasConflict: hasConflicts || hasModeConflict };
}
