import type { Repository } from '../repository';
import { listFilesRecursively } from '../storage/git-files';
import type { GitIndex } from '../storage/index-file';
import {
  type FileVersion,
  findPathCollisions,
  isSameVersion,
  listAncestors,
  MODES,
  type Snapshot,
} from '../storage/snapshot';

/** The new version of each work-tree file. Undefined removes the file. */
export type WorkTreeUpdates = Map<string, FileVersion | undefined>;

export interface CheckoutPlan {
  index: GitIndex;
  workTreeUpdates: WorkTreeUpdates;
  /** The files whose uncommitted content the plan would destroy. A transaction with any is refused. */
  dirtyPaths: string[];
}

/**
 * Plans the move of the index and the work tree from `source` to `target`. Uncommitted work in the files that are the
 * same in both is carried along. For a conflicted path, `target` holds what the work tree gets.
 */
export function planCheckout(
  repository: Repository,
  source: Snapshot,
  target: Snapshot,
  conflicts: GitIndex['conflicts'] = new Map(),
): CheckoutPlan {
  const { workTree } = repository;
  const files = new Map(repository.readIndex().files);
  const workTreeUpdates: WorkTreeUpdates = new Map();
  const stagedPaths: string[] = [];

  for (const path of new Set([...source.keys(), ...target.keys()])) {
    const targetVersion = target.get(path);
    const isCurrent = [source, files].some((snapshot) => isSameVersion(snapshot.get(path), targetVersion));
    // Abort rewrites a conflicted file, so it must be clean even where the merge leaves its content alone.
    if (isCurrent && !conflicts.has(path)) continue;
    if (!isSameVersion(files.get(path), source.get(path))) stagedPaths.push(path);
    workTreeUpdates.set(path, targetVersion);
    if (targetVersion && !conflicts.has(path)) files.set(path, targetVersion);
    else files.delete(path);
  }

  // An untracked file counts as modified, and so does an ignored one, which Git itself would overwrite.
  const existingFiles = [...workTreeUpdates.keys()].flatMap((path) => workTree.findFile(path) ?? []);
  const modifiedPaths = workTree.selectModifiedFiles(existingFiles).map(({ path }) => path);
  return {
    index: { files, conflicts },
    workTreeUpdates,
    dirtyPaths: [...stagedPaths, ...modifiedPaths, ...findPathCollisions(files)],
  };
}

/** Returns the files that lie where `path` needs a directory, or inside a directory that is at `path`. */
export function findBlockingPaths(
  { files, workTree }: Repository,
  path: string,
  version: FileVersion,
): string[] {
  for (const ancestor of listAncestors(path).reverse()) {
    const type = files.getStatus(workTree.getAbsolutePath(ancestor))?.type;
    if (type !== 'directory') return type === undefined ? [] : [ancestor];
  }
  const absolutePath = workTree.getAbsolutePath(path);
  if (version.mode === MODES.submodule || files.getStatus(absolutePath)?.type !== 'directory') return [];
  return listFilesRecursively(files, absolutePath).map((innerPath) => `${path}/${innerPath}`);
}
