import type { LocalWork } from '../../protocol/git';
import type { SpawnTarget } from '../engine/spawn';
import { formatCount } from '../text/format';
import type { GitHost } from './git-host';

/** Says what deleting a project with a repository would lose. The project need not be open. */
export function describeLocalWork(gitHost: GitHost, project: SpawnTarget): Promise<string> {
  // A repository that cannot be read must not keep its project from being deleted.
  return gitHost
    .runInNewProcess(project, {}, (git) => git.countLocalWork())
    .then(
      formatLocalWork,
      () => 'Whatever you have not pushed exists only on this device, and will be lost for good.',
    );
}

function formatLocalWork({ changedFileCount, unpushedCommitCount, stashCount }: LocalWork): string {
  const parts = [
    changedFileCount > 0 && formatCount(changedFileCount, 'changed file'),
    unpushedCommitCount > 0 && formatCount(unpushedCommitCount, 'unpushed commit'),
    stashCount > 0 && `${stashCount} ${stashCount === 1 ? 'stash' : 'stashes'}`,
  ].filter(Boolean);
  return parts.length > 0
    ? `This exists only on this device, and will be lost for good: ${parts.join(', ')}, and the files that Git ignores.`
    : 'All of your commits are pushed. The files that Git ignores, such as .env, will be lost.';
}
