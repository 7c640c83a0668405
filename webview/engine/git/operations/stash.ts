// A stash is stored as Git stores it: a commit of the work tree, whose parents are HEAD, a commit of the index and,
// optionally, a commit of the untracked files. The list of stashes is the reflog of refs/stash.
import { abbreviateOid, type Stash } from '../../../../src/protocol/git';
import { GitError } from '../../../../src/protocol/git-error';
import { mergeSnapshots } from '../merge/merge-snapshots';
import type { Repository } from '../repository';
import { createSignature, formatSignature, getSubject, writeCommit } from '../storage/commits';
import { ZERO_OID } from '../storage/git-object';
import { isSameVersion, type PathFilter, type Snapshot } from '../storage/snapshot';
import { writeTrees } from '../storage/trees';
import type { Transaction } from '../transaction';
import { planCheckout } from '../work-tree/checkout-plan';
import { readWorkTreeStatus } from '../work-tree/status';
import { readAuthor } from './commit';
import type { PlannedMerge } from './merge';
import { assertNotMerging } from './merge-state';
import { planWorkTreeReset, stagePaths, updateIndex } from './staging';

const STASH_REF = 'refs/stash';
const STASH_LOG_NAME = `logs/${STASH_REF}`;
const STASH_LABELS = { ours: 'Updated upstream', theirs: 'Stashed changes' };
const EMPTY_INDEX = { files: new Map(), conflicts: new Map() };

interface StashRequest {
  description?: string;
  includesUntracked: boolean;
  includesPath?: PathFilter;
}

/** The newest stash is first. */
export function listStashes(repository: Repository): Stash[] {
  return readStashOids(repository).map((oid) => {
    const commit = repository.readCommit(oid);
    return { oid, message: getSubject(commit), createdAtMs: commit.committer.timestamp * 1000 };
  });
}

/** `message` is absent when there was nothing to stash. */
export async function planStash(
  repository: Repository,
  { description, includesUntracked, includesPath = (): boolean => true }: StashRequest,
): Promise<Transaction & { message?: string }> {
  assertNotMerging(repository);
  const { oid: headOid, branch = '(no branch)' } = repository.refs.readHead();
  if (headOid === undefined) throw new GitError('Make the first commit before you stash changes.');
  const headFiles = repository.readHeadSnapshot();
  const index = repository.readIndex();
  const status = readWorkTreeStatus(repository);
  const stagedPaths = [...headFiles.keys(), ...index.files.keys()].filter(
    (path) => !isSameVersion(headFiles.get(path), index.files.get(path)),
  );
  const changedPaths = new Set(
    [...stagedPaths, ...status.unstaged.map(({ path }) => path)].filter(includesPath),
  );
  const untrackedPaths = includesUntracked
    ? status.untrackedPaths.filter((path) => includesPath(path) && !changedPaths.has(path))
    : [];
  if (changedPaths.size + untrackedPaths.length === 0) return {};

  const { name, email } = await readAuthor(repository);
  const author = createSignature({ name: name || 'git stash', email: email || 'git@stash' });
  const writeStashCommit = (files: Snapshot, parentOids: string[], subject: string): string => {
    const treeOid = writeTrees(repository.objects, files);
    return writeCommit(repository.objects, {
      treeOid,
      parentOids,
      author,
      committer: author,
      message: `${subject}\n`,
    });
  };
  const origin = `${branch}: ${abbreviateOid(headOid)} ${getSubject(repository.readCommit(headOid))}`;
  const message = description ? `On ${branch}: ${description}` : `WIP on ${origin}`;
  const parentOids = [headOid, writeStashCommit(index.files, [headOid], `index on ${origin}`)];
  if (untrackedPaths.length > 0) {
    const untrackedFiles = stagePaths(repository, untrackedPaths, EMPTY_INDEX).files;
    parentOids.push(writeStashCommit(untrackedFiles, [], `untracked files on ${origin}`));
  }
  const oid = writeStashCommit(stagePaths(repository, [...changedPaths]).files, parentOids, message);

  return {
    ...planStashList(repository, [oid, ...readStashOids(repository)]),
    message,
    index: updateIndex(
      index,
      Array.from(changedPaths, (path) => [path, headFiles.get(path)]),
    ),
    workTreeUpdates: planWorkTreeReset(repository, headFiles, [...changedPaths, ...untrackedPaths]),
  };
}

/** Merges the stash into the work tree. As in Git, only new files end up staged, and a stash that conflicts is kept. */
export function planStashApplication(
  repository: Repository,
  oid: string,
  { dropsStash }: { dropsStash: boolean },
): PlannedMerge {
  assertNotMerging(repository);
  const [baseOid, , untrackedOid] = repository.readCommit(oid).parentOids;
  const index = repository.readIndex();
  const input = {
    base: repository.readSnapshot(baseOid),
    ours: index.files,
    theirs: repository.readSnapshot(oid),
  };
  const { files, conflicts } = mergeSnapshots(repository, input, { labels: STASH_LABELS });
  const plan = planCheckout(repository, index.files, files, conflicts);
  for (const [path, version] of repository.readSnapshot(untrackedOid)) {
    if (files.has(path) || repository.workTree.findFile(path)) plan.dirtyPaths.push(path);
    plan.workTreeUpdates.set(path, version);
  }

  if (conflicts.size > 0) return { ...plan, outcome: 'conflicted' };
  const newFiles = [...files].filter(([path]) => !index.files.has(path));
  return {
    ...plan,
    ...(dropsStash && planStashDrop(repository, oid)),
    index: updateIndex(index, newFiles),
    outcome: 'merged',
  };
}

export function planStashDrop(repository: Repository, oid: string): Transaction {
  const oids = readStashOids(repository);
  if (!oids.includes(oid)) throw new GitError('This stash no longer exists.');
  oids.splice(oids.indexOf(oid), 1);
  return planStashList(repository, oids);
}

function readStashOids(repository: Repository): string[] {
  const matches = (repository.readStateFile(STASH_LOG_NAME) ?? '').matchAll(/^\w{40} (\w{40})/gm);
  return [...matches].map(([, oid = '']) => oid).reverse();
}

export function planStashList(repository: Repository, oids: string[]): Transaction {
  const logLines = oids.map((oid, index) => {
    const commit = repository.readCommit(oid);
    return `${oids[index + 1] ?? ZERO_OID} ${oid} ${formatSignature(commit.committer)}\t${getSubject(commit)}\n`;
  });
  return {
    refs: { [STASH_REF]: oids[0] ?? null },
    stateFiles: { [STASH_LOG_NAME]: logLines.reverse().join('') || null },
  };
}
