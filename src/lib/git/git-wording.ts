import {
  abbreviateOid,
  type ChangeList,
  type GitOverview,
  type GitProgress,
  type UnfetchedContent,
  type Upstream,
} from '../../protocol/git';
import { isGitError } from '../../protocol/git-error';
import { describeError } from '../errors/describe-error';
import { formatByteCount, formatCount } from '../text/format';

const MAX_NAMED_PATH_COUNT = 8;

export function getHeadName({ branch, headOid = '' }: GitOverview): string {
  return branch ?? `detached at ${abbreviateOid(headOid)}`;
}

/** Such as "main ↑1 ↓2". */
export function formatHeadWithArrows(overview: GitOverview): string {
  const { aheadCount = 0, behindCount = 0 } = overview.upstream ?? {};
  return [getHeadName(overview), aheadCount > 0 && `↑${aheadCount}`, behindCount > 0 && `↓${behindCount}`]
    .filter(Boolean)
    .join(' ');
}

export function describeUpstream({ aheadCount, behindCount }: Upstream): string {
  const parts = [aheadCount > 0 && `${aheadCount} to push`, behindCount > 0 && `${behindCount} to pull`];
  return parts.filter(Boolean).join(' · ') || 'up to date';
}

/** A file that is partly staged counts once. */
export function countChangedFiles({ staged, unstaged, conflicts }: GitOverview): number {
  const stagedPaths = new Set(staged.files.map(({ path }) => path));
  const partlyStagedCount = unstaged.files.filter(({ path }) => stagedPaths.has(path)).length;
  return staged.totalCount + unstaged.totalCount + conflicts.length - partlyStagedCount;
}

export function describeProgress(progress: GitProgress | undefined): { summary: string; fraction?: number } {
  const { phase = 'connecting', completedCount = 0, totalCount } = progress ?? {};
  const summaries: Record<GitProgress['phase'], string> = {
    connecting: 'Connecting…',
    preparing: 'Packing your commits…',
    receiving: `Receiving · ${formatByteCount(completedCount)}`,
    indexing: `Indexing · ${completedCount} of ${totalCount} objects`,
    resolving: `Checking · ${completedCount} of ${totalCount} objects`,
    writingFiles: `Writing · ${completedCount} of ${totalCount} files`,
    sending: 'Sending…',
  };
  return { summary: summaries[phase], fraction: totalCount ? completedCount / totalCount : undefined };
}

export function formatPaths(paths: string[]): string {
  const hiddenCount = paths.length - MAX_NAMED_PATH_COUNT;
  return [
    ...paths.slice(0, MAX_NAMED_PATH_COUNT),
    ...(hiddenCount > 0 ? [`and ${hiddenCount} more`] : []),
  ].join('\n');
}

/** Like `describeError`, with the files that the error speaks of. */
export function describeGitError(error: unknown): string {
  return isGitError(error) && error.paths.length > 0
    ? `${error.message}\n${formatPaths(error.paths)}`
    : describeError(error);
}

/** Such as "1 submodule and 2 LFS files". Returns '' when nothing is missing. */
export function summarizeUnfetched({ submodulePaths, largeFilePaths }: UnfetchedContent): string {
  return [
    submodulePaths.length > 0 && formatCount(submodulePaths.length, 'submodule'),
    largeFilePaths.length > 0 && formatCount(largeFilePaths.length, 'LFS file'),
  ]
    .filter(Boolean)
    .join(' and ');
}

export function describeUnlisted({ files, totalCount }: ChangeList): string | undefined {
  return totalCount > files.length
    ? `Only the first ${files.length} of ${totalCount} files are listed.`
    : undefined;
}
