import { listCommitChanges } from '../diff/file-changes';
import { compareHistories, walkHistory } from '../history/commit-walk';
import { groupRefNames, resolveCommit } from '../history/revisions';
import type { Repository } from '../repository';
import type { Commit } from '../storage/commits';
import { parseCount, type ParsedArguments } from './arguments';
import { combinePathspecs, type Pathspec } from './pathspecs';

export const SELECTION_OPTIONS = {
  maxCount: '-n= --max-count=',
  all: '--all',
  noMerges: '--no-merges',
  author: '--author=',
  grep: '--grep=',
  ignoreCase: '-i --regexp-ignore-case',
};

type SelectionArguments = ParsedArguments<keyof typeof SELECTION_OPTIONS>;

/** Whether the selection may leave out a commit and still hold its ancestors. */
export function isFiltered(parsed: SelectionArguments, pathspecs: Pathspec[]): boolean {
  return pathspecs.length > 0 || (['noMerges', 'author', 'grep'] as const).some(parsed.has);
}

export function* selectCommits(
  repository: Repository,
  parsed: SelectionArguments,
  revisions: string[],
  pathspecs: Pathspec[],
): Generator<Commit> {
  const includedOids = parsed.has('all') ? [...groupRefNames(repository).keys()] : [];
  const excludedOids: string[] = [];
  for (const revision of revisions.length > 0 || parsed.has('all') ? revisions : ['HEAD']) {
    const [end = '', start] = revision.split('..').reverse();
    if (start !== undefined) excludedOids.push(resolveCommit(repository, start || 'HEAD'));
    if (end.startsWith('^')) excludedOids.push(resolveCommit(repository, end.slice(1)));
    else includedOids.push(resolveCommit(repository, end || 'HEAD'));
  }
  const remainingOids =
    excludedOids.length > 0
      ? new Set(compareHistories(repository, includedOids, excludedOids).leftOnlyOids)
      : undefined;

  let remainingCount = parseCount(parsed.getValue('maxCount')) ?? Infinity;
  for (const commit of walkHistory(repository, includedOids)) {
    if (remainingCount === 0 || remainingOids?.size === 0) return;
    const isInRange = remainingOids?.delete(commit.oid) ?? true;
    if (!isInRange || !passesFilters(commit, parsed)) continue;
    if (pathspecs.length > 0 && !changesPaths(repository, commit, pathspecs)) continue;
    remainingCount -= 1;
    yield commit;
  }
}

function passesFilters({ author, message, parentOids }: Commit, parsed: SelectionArguments): boolean {
  const matchesOption = (option: 'author' | 'grep', text: string): boolean =>
    !parsed.has(option) ||
    parsed.getValues(option).some((pattern) => createMatcher(pattern, parsed.has('ignoreCase')).test(text));
  return (
    !(parsed.has('noMerges') && parentOids.length > 1) &&
    matchesOption('author', `${author.name} <${author.email}>`) &&
    matchesOption('grep', message)
  );
}

/** `pattern` is a basic regular expression, in which the characters `(){}|+?` are operators only when escaped. */
function createMatcher(pattern: string, ignoresCase: boolean): RegExp {
  const source = pattern.replace(/\\?[(){}|+?]/g, (match) =>
    match.length === 1 ? `\\${match}` : match.slice(1),
  );
  return new RegExp(source, ignoresCase ? 'im' : 'm');
}

/** A merge changes a path only when it differs there from every parent. */
function changesPaths(repository: Repository, commit: Commit, pathspecs: Pathspec[]): boolean {
  const comparisons =
    commit.parentOids.length > 1
      ? commit.parentOids.map((oid) => ({ ...commit, parentOids: [oid] }))
      : [commit];
  return comparisons.every(
    (comparison) => listCommitChanges(repository, comparison, combinePathspecs(pathspecs)).length > 0,
  );
}
