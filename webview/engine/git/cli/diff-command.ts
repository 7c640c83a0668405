import { CHANGE_LETTERS } from '../../../../src/protocol/git';
import { GitError } from '../../../../src/protocol/git-error';
import { createWorkTreeChange, type FileChange, listChanges } from '../diff/file-changes';
import { compareHistories } from '../history/commit-walk';
import { resolveCommit } from '../history/revisions';
import type { Repository } from '../repository';
import { isSameVersion, type PathFilter, type Snapshot } from '../storage/snapshot';
import { readWorkTreeStatus, sortByPath } from '../work-tree/status';
import { CHANGE_OPTIONS, findChangeStyle, writeChanges } from './change-output';
import { defineCommand } from './command';
import { combinePathspecs, splitRevisionsAndPaths } from './pathspecs';

const UNMERGED_LETTER = 'U';

export const diffCommand = defineCommand(
  'diff [--cached] [--stat | --numstat | --name-only | --name-status] [--exit-code] [<commit> [<commit>]] [-- <path>…]',
  {
    ...CHANGE_OPTIONS,
    cached: '--cached --staged',
    exitCode: '--exit-code',
    filter: '--diff-filter=',
    alwaysOn: '--no-ext-diff',
  },
  async (parsed, { cwd, output, openRepository }) => {
    const repository = await openRepository();
    const { revisions, pathspecs } = splitRevisionsAndPaths(repository, cwd, parsed);
    const snapshots = revisions
      .flatMap((revision) => resolveRange(repository, revision))
      .map((oid) => repository.readSnapshot(oid));
    if (snapshots.length > 2) throw new GitError('A diff compares two commits at most.', 'usage');

    const { conflicts } = repository.readIndex();
    const changes = findChanges(
      repository,
      snapshots,
      parsed.has('cached'),
      combinePathspecs(pathspecs),
    ).filter(({ path, kind }) =>
      passesFilter(
        conflicts.has(path) ? UNMERGED_LETTER : CHANGE_LETTERS[kind],
        parsed.getValue('filter') ?? '',
      ),
    );
    if (!output.isQuiet)
      await writeChanges(repository, changes, findChangeStyle(parsed) ?? { format: 'patch' }, output);
    return (output.isQuiet || parsed.has('exitCode')) && changes.length > 0 ? 1 : 0;
  },
);

/** In `--diff-filter`, a capital selects a kind of change and a small letter excludes it. */
function passesFilter(letter: string, filter: string): boolean {
  return !filter.includes(letter.toLowerCase()) && (filter.includes(letter) || !/[A-Z]/.test(filter));
}

/** "a..b" is both commits, and "a...b" is their merge base and b. */
function resolveRange(repository: Repository, revision: string): string[] {
  const oids = revision.split(/\.{2,3}/).map((part) => resolveCommit(repository, part || 'HEAD'));
  if (!revision.includes('...')) return oids;
  const [baseOid] = compareHistories(repository, oids.slice(0, 1), oids.slice(1)).mergeBaseOids;
  if (!baseOid) throw new GitError(`${revision}: no merge base`);
  return [baseOid, ...oids.slice(1)];
}

function findChanges(
  repository: Repository,
  [before, after]: Snapshot[],
  isCached: boolean,
  includesPath: PathFilter,
): FileChange[] {
  const { objects } = repository;
  if (before && after) return listChanges(objects, before, after, includesPath);
  const { files, conflicts } = repository.readIndex();
  if (isCached)
    return listChanges(
      objects,
      before ?? repository.readHeadSnapshot(),
      files,
      (path) => includesPath(path) && !conflicts.has(path),
    );

  const editedPaths = new Set([
    ...readWorkTreeStatus(repository).unstaged.map(({ path }) => path),
    ...conflicts.keys(),
  ]);
  const workTreeChanges = [...editedPaths]
    .filter(includesPath)
    .map((path) =>
      createWorkTreeChange(
        repository,
        path,
        before ? before.get(path) : (files.get(path) ?? conflicts.get(path)?.ours),
      ),
    )
    // A conflicted binary file still has our content, and is listed even so.
    .filter(
      (change) => !isSameVersion(change.before, change.after) || (change.after && conflicts.has(change.path)),
    );
  const stagedChanges = listChanges(
    objects,
    before ?? files,
    files,
    (path) => includesPath(path) && !editedPaths.has(path),
  );
  return sortByPath([...stagedChanges, ...workTreeChanges]);
}
