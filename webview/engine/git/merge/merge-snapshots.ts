import { findRenames } from '../diff/renames';
import { compareHistories } from '../history/commit-walk';
import type { Repository } from '../repository';
import {
  type FileVersion,
  findPathCollisions,
  isSameVersion,
  type MergeSides,
  type Snapshot,
} from '../storage/snapshot';
import { mergeFile, type MergeOptions } from './merge-file';
import type { MergeLabels } from './merge-lines';

export interface MergeResult {
  /** What the work tree gets, with markers in the conflicted files. */
  files: Map<string, FileVersion>;
  conflicts: Map<string, MergeSides>;
}

type MergeInput = Record<keyof MergeSides, Snapshot>;

interface AlignedFiles {
  sidesByPath: Map<string, MergeSides>;
  /** The markers in a renamed file also name its path on each side. */
  labelsByPath: Map<string, MergeLabels>;
  /** Where the renames themselves disagree. */
  conflictedPaths: Set<string>;
}

const VIRTUAL_MERGE_OPTIONS = {
  labels: { ours: 'Temporary merge branch 1', theirs: 'Temporary merge branch 2' },
  isVirtual: true,
};

/** Merges in memory. It adds blobs to the repository, and changes nothing else. */
export function mergeSnapshots(
  repository: Repository,
  input: MergeInput,
  options: MergeOptions,
): MergeResult {
  const { sidesByPath, labelsByPath, conflictedPaths } = alignRenamedFiles(repository, input, options);
  const result: MergeResult = { files: new Map(), conflicts: new Map() };
  for (const [path, sides] of sidesByPath) {
    const { version, hasConflict } = conflictedPaths.has(path)
      ? { version: sides.ours ?? sides.theirs, hasConflict: true }
      : mergeFile(repository, path, sides, { ...options, labels: labelsByPath.get(path) ?? options.labels });
    if (version) result.files.set(path, version);
    if (hasConflict) result.conflicts.set(path, sides);
  }

  // One side has a file where the other has a directory. The file moves aside, as in Git.
  for (const path of findPathCollisions(result.files)) {
    const sides = sidesByPath.get(path) ?? {};
    const version = result.files.get(path);
    let freePath = `${path}~${options.labels[sides.ours ? 'ours' : 'theirs'].replaceAll('/', '_')}`;
    while (sidesByPath.has(freePath)) freePath += '_0';
    result.files.delete(path);
    result.conflicts.delete(path);
    if (version) result.files.set(freePath, version);
    result.conflicts.set(freePath, sides);
  }
  return result;
}

/** After a criss-cross merge there are several bases, which are first merged with each other. */
export function readMergeBase(repository: Repository, mergeBaseOids: string[]): Snapshot {
  const [firstOid, ...otherOids] = mergeBaseOids;
  if (firstOid === undefined || otherOids.length === 0) return repository.readSnapshot(firstOid);
  const input = {
    base: readMergeBase(repository, compareHistories(repository, otherOids, [firstOid]).mergeBaseOids),
    ours: readMergeBase(repository, otherOids),
    theirs: repository.readSnapshot(firstOid),
  };
  return mergeSnapshots(repository, input, VIRTUAL_MERGE_OPTIONS).files;
}

/** Brings the three versions of each renamed file to its new path. */
function alignRenamedFiles(
  repository: Repository,
  { base, ours, theirs }: MergeInput,
  options: MergeOptions,
): AlignedFiles {
  const sidesByPath = new Map<string, MergeSides>();
  for (const path of new Set([...base.keys(), ...ours.keys(), ...theirs.keys()]))
    sidesByPath.set(path, { base: base.get(path), ours: ours.get(path), theirs: theirs.get(path) });

  // A rename matters only where the other side has changed the file.
  const findSideRenames = (side: Snapshot, otherSide: Snapshot): Map<string, string> =>
    findRenames(
      repository.objects,
      base,
      side,
      (path) => !isSameVersion(base.get(path), otherSide.get(path)),
    );
  const renames = { ours: findSideRenames(ours, theirs), theirs: findSideRenames(theirs, ours) };

  const labelsByPath = new Map<string, MergeLabels>();
  const conflictedPaths = new Set<string>();
  for (const oldPath of new Set([...renames.ours.keys(), ...renames.theirs.keys()])) {
    const paths = {
      ours: renames.ours.get(oldPath) ?? oldPath,
      theirs: renames.theirs.get(oldPath) ?? oldPath,
    };
    const sides = { base: base.get(oldPath), ours: ours.get(paths.ours), theirs: theirs.get(paths.theirs) };
    const labels = {
      ours: `${options.labels.ours}:${paths.ours}`,
      theirs: `${options.labels.theirs}:${paths.theirs}`,
    };
    const hasTwoNewNames = new Set([oldPath, paths.ours, paths.theirs]).size === 3;
    if (hasTwoNewNames) conflictedPaths.add(oldPath);
    else sidesByPath.delete(oldPath);

    for (const [side, otherSide] of [['ours', 'theirs'] as const, ['theirs', 'ours'] as const]) {
      const newPath = paths[side];
      if (newPath === oldPath) continue;
      const isTaken = paths[otherSide] !== newPath && sidesByPath.get(newPath)?.[otherSide] !== undefined;
      if (!isTaken && (hasTwoNewNames || !sides[otherSide])) conflictedPaths.add(newPath);
      if (isTaken || hasTwoNewNames) {
        const nestedOptions = { ...options, labels: { ...labels, isNested: true } };
        const version = mergeFile(repository, newPath, sides, nestedOptions).version ?? sides[side];
        sidesByPath.set(newPath, { ...sidesByPath.get(newPath), [side]: version });
      } else {
        sidesByPath.set(newPath, sides);
        labelsByPath.set(newPath, labels);
      }
    }
  }
  return { sidesByPath, labelsByPath, conflictedPaths };
}
