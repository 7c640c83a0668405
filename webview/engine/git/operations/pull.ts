import { GitError } from '../../../../src/protocol/git-error';
import { createTracking, findTracking, type Tracking } from '../history/upstream';
import type { Repository } from '../repository';
import { shortenRefName } from '../storage/ref-store';
import { runTransaction } from '../transaction';
import { fetchRemote } from './fetch';
import { createMergeMessage, type MergeSettings, planMerge, type PlannedMerge } from './merge';
import { assertNotMerging } from './merge-state';
import { getDefaultRemoteName, getRemote } from './remotes';
import { planRebase } from './replay';

/** The upstream of the current branch, or else the branch that a push would go to. */
export function getPullSource(repository: Repository): Tracking {
  const { ref, branch } = repository.refs.readHead();
  if (branch === undefined) throw new GitError('You are not on a branch. Switch to one, then pull.');
  return findTracking(repository) ?? createTracking(getDefaultRemoteName(repository), ref);
}

export async function pullBranch(
  repository: Repository,
  { remoteName, remoteRef, trackingRef }: Tracking,
  settings: MergeSettings & { isRebase?: boolean } = {},
): Promise<PlannedMerge> {
  assertNotMerging(repository);
  const { ref: pullingRef } = repository.refs.readHead();
  const { advertisement } = await fetchRemote(repository, remoteName, { selectRequiredRef: () => remoteRef });
  const branch = shortenRefName(remoteRef);
  if (!advertisement.refs.has(remoteRef))
    throw new GitError(`${remoteName} has no branch named “${branch}”.`);

  return runTransaction(repository, () => {
    // The lock is not held during the download.
    if (repository.refs.readHead().ref !== pullingRef)
      throw new GitError('You switched branches during the pull, so nothing was merged.');
    if (settings.isRebase) return planRebase(repository, trackingRef);
    const source = `branch '${branch}' of ${getRemote(repository, remoteName).url}`;
    return planMerge(repository, trackingRef, {
      ...settings,
      message: createMergeMessage(repository, source),
    });
  });
}
