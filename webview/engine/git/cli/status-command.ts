import {
  abbreviateOid,
  CHANGE_LETTERS,
  type ChangedFile,
  type ChangeKind,
  type Upstream,
} from '../../../../src/protocol/git';
import { GitError } from '../../../../src/protocol/git-error';
import { compareWithUpstream } from '../history/upstream';
import { readMergeHeads } from '../operations/merge-state';
import type { Repository } from '../repository';
import { collectDirectories, comparePaths, listAncestors, type MergeSides } from '../storage/snapshot';
import { storeNewStamps } from '../transaction';
import { describeConflict, listIndexPaths, listStagedChanges, readWorkTreeStatus } from '../work-tree/status';
import { getAllOperands } from './arguments';
import { defineCommand } from './command';
import { type Output, quotePath } from './output';
import { combinePathspecs, parsePathspecs, type Pathspec, toRelativePath } from './pathspecs';

interface Status {
  staged: ChangedFile[];
  unstaged: ChangedFile[];
  conflicts: [path: string, sides: MergeSides][];
  untrackedPaths: string[];
}

type PathFormatter = (path: string, previousPath?: string) => string;

const LONG_LABELS: Partial<Record<ChangeKind, string>> = { added: 'new file', typeChanged: 'typechange' };

export const statusCommand = defineCommand(
  'status [-s | --porcelain] [-b] [-z] [-u<no|normal|all>] [<path>…]',
  {
    short: '-s --short',
    porcelain: '--porcelain --porcelain=',
    branch: '-b --branch',
    nul: '-z',
    untracked: '-u -u= --untracked-files --untracked-files=',
  },
  async (parsed, { cwd, output, openRepository }) => {
    if (!['', 'v1', '1'].includes(parsed.getValue('porcelain') ?? ''))
      throw new GitError('Howdah’s Git has only version 1 of the porcelain format.', 'usage');
    const repository = await openRepository();
    const pathspecs = parsePathspecs(repository, cwd, getAllOperands(parsed));
    const status = readStatus(repository, pathspecs, parsed.getValue('untracked') ?? 'normal');
    await storeNewStamps(repository);

    const isPorcelain = parsed.has('porcelain') || parsed.has('nul');
    if (isPorcelain) output.usesColor = false;
    const formatPath: PathFormatter = (path, previousPath) => {
      const paths = previousPath === undefined ? [path] : [previousPath, path];
      if (parsed.has('nul')) return paths.reverse().join('\0');
      return paths
        .map((part) =>
          isPorcelain ? quotePath(part, { quotesSpaces: true }) : toRelativePath(repository, cwd, part),
        )
        .join(' -> ');
    };
    if (!isPorcelain && !parsed.has('short'))
      return output.writeLines([
        ...describeHead(repository),
        ...formatLongStatus(status, formatPath, output),
      ]);
    const branchLines = parsed.has('branch') ? [formatBranchLine(repository)] : [];
    return output.writeLines(
      [...branchLines, ...formatShortStatus(status, formatPath, output)],
      parsed.has('nul') ? '\0' : '\n',
    );
  },
);

function readStatus(repository: Repository, pathspecs: Pathspec[], untrackedMode: string): Status {
  const includesPath = combinePathspecs(pathspecs);
  const index = repository.readIndex();
  const { unstaged, untrackedPaths } = readWorkTreeStatus(repository);
  // A directory that is selected whole and holds no tracked file is one entry.
  const trackedDirectories = collectDirectories(listIndexPaths(index));
  const collapsePath = (path: string): string => {
    const directory = listAncestors(path)
      .reverse()
      .find((ancestor) => !trackedDirectories.has(ancestor) && includesPath(ancestor));
    return untrackedMode === 'normal' && directory !== undefined ? `${directory}/` : path;
  };
  return {
    staged: listStagedChanges(repository).filter(({ path }) => includesPath(path)),
    unstaged: unstaged.filter(({ path }) => includesPath(path)),
    conflicts: [...index.conflicts].filter(([path]) => includesPath(path)),
    untrackedPaths:
      untrackedMode === 'no' ? [] : [...new Set(untrackedPaths.filter(includesPath).map(collapsePath))],
  };
}

function formatShortStatus(status: Status, formatPath: PathFormatter, output: Output): string[] {
  const staged = new Map(status.staged.map((file) => [file.path, file]));
  const unstaged = new Map(status.unstaged.map((file) => [file.path, file]));
  const conflicts = new Map(status.conflicts);
  const getLetter = (file: ChangedFile | undefined): string => (file ? CHANGE_LETTERS[file.kind] : ' ');
  const trackedLines = [...new Set([...staged.keys(), ...unstaged.keys(), ...conflicts.keys()])]
    .sort(comparePaths)
    .map((path) => {
      const sides = conflicts.get(path);
      const code = sides
        ? output.applyStyle('red', describeConflict(sides).code)
        : output.applyStyle('green', getLetter(staged.get(path))) +
          output.applyStyle('red', getLetter(unstaged.get(path)));
      return `${code} ${formatPath(path, staged.get(path)?.previousPath)}`;
    });
  return [
    ...trackedLines,
    ...status.untrackedPaths.map((path) => `${output.applyStyle('red', '??')} ${formatPath(path)}`),
  ];
}

function formatLongStatus(status: Status, formatPath: PathFormatter, output: Output): string[] {
  const formatSection = (title: string, style: 'red' | 'green', lines: string[]): string[] =>
    lines.length === 0 ? [] : ['', title, ...lines.map((line) => `\t${output.applyStyle(style, line)}`)];
  const formatFile = ({ kind, path, previousPath }: ChangedFile): string =>
    `${LONG_LABELS[kind] ?? kind}:`.padEnd(12) + formatPath(path, previousPath);
  const conflictLines = status.conflicts.map(
    ([path, sides]) => `${describeConflict(sides).description}:`.padEnd(17) + formatPath(path),
  );
  const lines = [
    ...formatSection('Changes to be committed:', 'green', status.staged.map(formatFile)),
    ...formatSection('Unmerged paths:', 'red', conflictLines),
    ...formatSection('Changes not staged for commit:', 'red', status.unstaged.map(formatFile)),
    ...formatSection(
      'Untracked files:',
      'red',
      status.untrackedPaths.map((path) => formatPath(path)),
    ),
  ];
  return lines.length > 0 ? lines : ['nothing to commit, working tree clean'];
}

/** Returns "ahead 1, behind 2", or '' for a branch that is up to date. */
export function formatDivergence({ aheadCount, behindCount }: Upstream): string {
  return [aheadCount > 0 && `ahead ${aheadCount}`, behindCount > 0 && `behind ${behindCount}`]
    .filter(Boolean)
    .join(', ');
}

function formatBranchLine(repository: Repository): string {
  const { branch, oid } = repository.refs.readHead();
  if (branch === undefined) return '## HEAD (no branch)';
  if (oid === undefined) return `## No commits yet on ${branch}`;
  const upstream = compareWithUpstream(repository, branch, oid);
  if (!upstream) return `## ${branch}`;
  const divergence = formatDivergence(upstream);
  return `## ${branch}...${upstream.name}${divergence && ` [${divergence}]`}`;
}

function describeHead(repository: Repository): string[] {
  const { branch, oid } = repository.refs.readHead();
  const upstream = branch === undefined ? undefined : compareWithUpstream(repository, branch, oid);
  const lines = [
    branch === undefined ? `HEAD detached at ${abbreviateOid(oid ?? '')}` : `On branch ${branch}`,
  ];
  if (oid === undefined) lines.push('No commits yet');
  if (upstream)
    lines.push(`Compared with '${upstream.name}': ${formatDivergence(upstream) || 'up to date'}.`);
  if (readMergeHeads(repository).length > 0)
    lines.push('You are merging. End it with "git commit" or "git merge --abort".');
  return lines;
}
