import { GitError } from '../../../../src/protocol/git-error';
import type { Repository } from '../repository';
import type { GitIndex } from '../storage/index-file';
import {
  type FileVersion,
  isSameVersion,
  listAncestors,
  MODES,
  type PathFilter,
  type Snapshot,
} from '../storage/snapshot';
import type { Transaction } from '../transaction';
import type { WorkTreeUpdates } from '../work-tree/checkout-plan';
import { listIndexPaths } from '../work-tree/status';

/** Returns `index` with new versions, which also resolve their paths' conflicts. Undefined removes a path. */
export function updateIndex(
  index: GitIndex,
  versions: Iterable<[path: string, version: FileVersion | undefined]>,
): GitIndex {
  const files = new Map(index.files);
  const conflicts = new Map(index.conflicts);
  for (const [path, version] of versions) {
    conflicts.delete(path);
    files.delete(path);
    if (!version) continue;
    // A directory takes the place of a file of the same name.
    for (const ancestor of listAncestors(path)) files.delete(ancestor);
    files.set(path, version);
  }
  return { files, conflicts };
}

/** Returns the index with `paths` as they are in the work tree. A submodule is never there, and keeps its link. */
export function stagePaths(
  repository: Repository,
  paths: string[],
  index: GitIndex = repository.readIndex(),
): GitIndex {
  const { workTree } = repository;
  const findOurSubmodule = (path: string): FileVersion | undefined => {
    const version = index.files.get(path) ?? index.conflicts.get(path)?.ours;
    return version?.mode === MODES.submodule ? version : undefined;
  };
  return updateIndex(
    index,
    Array.from(workTree.prefetchFiles(paths), (path) => [
      path,
      workTree.storeVersion(path) ?? findOurSubmodule(path),
    ]),
  );
}

interface RestoreRequest {
  source: Snapshot;
  includesPath: PathFilter;
  restoresIndex?: boolean;
  restoresWorkTree?: boolean;
}

/** Gives tracked files the versions of `source`. It overwrites their changes, because that is what is asked. */
export function planRestore(repository: Repository, request: RestoreRequest): Transaction {
  const { source, includesPath, restoresIndex, restoresWorkTree } = request;
  const index = repository.readIndex();
  const paths = [...new Set([...listIndexPaths(index), ...source.keys()])].filter(
    (path) => includesPath(path) && !index.assumedUnchangedPaths.has(path),
  );
  return {
    index: restoresIndex
      ? updateIndex(
          index,
          paths.map((path) => [path, source.get(path)]),
        )
      : undefined,
    workTreeUpdates: restoresWorkTree ? planWorkTreeReset(repository, source, paths) : undefined,
  };
}

/** Returns the updates that give `paths` the versions of `source`, whatever they hold now. */
export function planWorkTreeReset(
  { workTree }: Repository,
  source: Snapshot,
  paths: string[],
): WorkTreeUpdates {
  const differingPaths = paths.filter((path) => !isSameVersion(workTree.readVersion(path), source.get(path)));
  return new Map(differingPaths.map((path) => [path, source.get(path)]));
}

/** Stops tracking `paths`. Unless forced, it refuses to remove content that would then exist nowhere. */
export function planRemoval(
  repository: Repository,
  paths: string[],
  { keepsFiles = false, isForced = false },
): Transaction {
  const index = repository.readIndex();
  const head = repository.readHeadSnapshot();
  const dirtyPaths = paths.filter((path) => {
    const stagedVersion = index.files.get(path);
    const workTreeVersion = repository.workTree.readVersion(path);
    if (isForced || !stagedVersion || !workTreeVersion) return false;
    const isStaged = !isSameVersion(head.get(path), stagedVersion);
    const isModified = !isSameVersion(workTreeVersion, stagedVersion);
    return keepsFiles ? isStaged && isModified : isStaged || isModified;
  });
  if (dirtyPaths.length > 0)
    throw new GitError(
      'These files have uncommitted changes. Use -f to remove them anyway.',
      'failed',
      dirtyPaths,
    );

  const removals: WorkTreeUpdates = new Map(paths.map((path) => [path, undefined]));
  return { index: updateIndex(index, removals), workTreeUpdates: keepsFiles ? undefined : removals };
}
