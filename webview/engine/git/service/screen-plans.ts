// The operations whose meaning on the screens differs from that of any one `git` command.
import { GitError } from '../../../../src/protocol/git-error';
import { isWithin } from '../../../../src/protocol/paths';
import { findConflictLines } from '../merge/merge-lines';
import { getBranchOid, planSwitch, planSwitchToRemoteBranch } from '../operations/branches';
import { findRemoteBranch } from '../operations/remotes';
import { planRestore, planWorkTreeReset, stagePaths, updateIndex } from '../operations/staging';
import type { Repository } from '../repository';
import { shortenRefName } from '../storage/ref-store';
import type { PathFilter } from '../storage/snapshot';
import type { Transaction } from '../transaction';
import { listUnstagedFiles } from './overview';

function createPathFilter(selectedPaths: string[]): PathFilter {
  return (path) => selectedPaths.some((selectedPath) => selectedPath === '' || isWithin(path, selectedPath));
}

function selectUnstagedPaths(repository: Repository, includesPath: PathFilter): string[] {
  return listUnstagedFiles(repository)
    .map(({ path }) => path)
    .filter(includesPath);
}

export function planStaging(repository: Repository, paths: string[]): Transaction {
  return { index: stagePaths(repository, selectUnstagedPaths(repository, createPathFilter(paths))) };
}

export function planUnstaging(repository: Repository, paths: string[]): Transaction {
  const { conflicts } = repository.readIndex();
  const isSelected = createPathFilter(paths);
  const includesPath: PathFilter = (path) => isSelected(path) && !conflicts.has(path);
  return planRestore(repository, {
    source: repository.readHeadSnapshot(),
    includesPath,
    restoresIndex: true,
  });
}

/** Touches only the one file that the user was asked about, even where a directory has taken its path. */
export function planDiscard(repository: Repository, path: string): Transaction {
  const paths = selectUnstagedPaths(repository, (unstagedPath) => unstagedPath === path);
  return { workTreeUpdates: planWorkTreeReset(repository, repository.readIndex().files, paths) };
}

export function planResolution(
  repository: Repository,
  path: string,
  resolution: 'ours' | 'theirs' | 'workTree',
): Transaction {
  const index = repository.readIndex();
  const sides = index.conflicts.get(path);
  if (!sides) throw new GitError('This file no longer has a conflict.');
  if (resolution !== 'workTree') {
    const workTreeUpdates = new Map([[path, sides[resolution]]]);
    return { workTreeUpdates, index: updateIndex(index, workTreeUpdates) };
  }
  if (findConflictLines(repository.workTree.readText(path) ?? '').length > 0)
    throw new GitError(
      'This file still has conflict markers. Choose a version for each block, then save it.',
      'failed',
      [path],
    );
  return { index: stagePaths(repository, [path]) };
}

export function planSwitchToRef(repository: Repository, ref: string): Transaction {
  const tracking = findRemoteBranch(repository, ref);
  if (tracking && !repository.refs.resolveRef(tracking.remoteRef))
    return planSwitchToRemoteBranch(repository, tracking);
  const branch = shortenRefName(tracking?.remoteRef ?? ref);
  return planSwitch(repository, getBranchOid(repository, branch), branch);
}
