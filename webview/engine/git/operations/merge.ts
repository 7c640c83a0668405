import type { MergeOutcome } from '../../../../src/protocol/git';
import { GitError } from '../../../../src/protocol/git-error';
import { compareHistories } from '../history/commit-walk';
import { findRef, resolveCommit } from '../history/revisions';
import { type MergeResult, mergeSnapshots, readMergeBase } from '../merge/merge-snapshots';
import type { Repository } from '../repository';
import { writeCommit } from '../storage/commits';
import { BRANCH_PREFIX, planHeadMove, REMOTE_PREFIX, shortenRefName, TAG_PREFIX } from '../storage/ref-store';
import { isSameVersion } from '../storage/snapshot';
import { writeTrees } from '../storage/trees';
import type { Transaction } from '../transaction';
import { planCheckout } from '../work-tree/checkout-plan';
import { listStagedChanges } from '../work-tree/status';
import { cleanUpMessage, requireSignature } from './commit';
import { assertNotMerging, MERGE_END, readMergeHeads } from './merge-state';
import { planWorkTreeReset } from './staging';

export interface MergeSettings {
  message?: string;
  fastForward?: 'only' | 'never';
  /** Stages the result, and neither commits it nor records a merge. */
  isSquash?: boolean;
  allowsUnrelatedHistories?: boolean;
}

export interface PlannedMerge extends Transaction {
  outcome: MergeOutcome;
}

const NOUNS_BY_REF_PREFIX = {
  [BRANCH_PREFIX]: 'branch',
  [REMOTE_PREFIX]: 'remote-tracking branch',
  [TAG_PREFIX]: 'tag',
};

export async function planMerge(
  repository: Repository,
  revision: string,
  settings: MergeSettings = {},
): Promise<PlannedMerge> {
  assertNotMerging(repository);
  const head = repository.refs.readHead();
  const theirOid = resolveCommit(repository, revision);
  const headFiles = repository.readHeadSnapshot();
  const baseOids =
    head.oid === undefined ? [] : compareHistories(repository, [head.oid], [theirOid]).mergeBaseOids;
  if (baseOids.includes(theirOid)) return { outcome: 'upToDate' };
  const mayFastForward = settings.fastForward !== 'never' && !settings.isSquash;
  if (head.oid === undefined || (baseOids.includes(head.oid) && mayFastForward)) {
    const plan = planCheckout(repository, headFiles, repository.readSnapshot(theirOid));
    return { ...plan, outcome: 'fastForwarded', refs: planHeadMove(head, theirOid) };
  }

  assertMergeable(repository, baseOids, settings);
  const signature = await requireSignature(repository);
  const { files, conflicts } = mergeWithHead(repository, baseOids, theirOid, shortenRefName(revision));
  const plan = planCheckout(repository, headFiles, files, conflicts);
  if (settings.isSquash) return { ...plan, outcome: conflicts.size > 0 ? 'conflicted' : 'staged' };
  const message =
    cleanUpMessage(settings.message ?? '') ||
    createMergeMessage(repository, describeSource(repository, revision));
  if (conflicts.size > 0)
    return {
      ...plan,
      outcome: 'conflicted',
      refs: planHeadMove(head, head.oid),
      stateFiles: { MERGE_MSG: message, MERGE_HEAD: `${theirOid}\n` },
    };

  const oid = writeCommit(repository.objects, {
    treeOid: writeTrees(repository.objects, files),
    parentOids: [head.oid, theirOid],
    author: signature,
    committer: signature,
    message,
  });
  return { ...plan, outcome: 'merged', refs: planHeadMove(head, oid) };
}

/** Undoes what the merge wrote, with any resolutions. Edits to other files stay, also when they were staged since. */
export function planMergeAbort(repository: Repository): Transaction {
  const [theirOid] = readMergeHeads(repository);
  const { oid: headOid } = repository.refs.readHead();
  if (!theirOid || !headOid) throw new GitError('There is no merge to abort.');
  const headFiles = repository.readHeadSnapshot();
  const index = repository.readIndex();
  const baseOids = compareHistories(repository, [headOid], [theirOid]).mergeBaseOids;
  const merged = mergeWithHead(repository, baseOids, theirOid, theirOid);

  const conflictedPaths = [...new Set([...merged.conflicts.keys(), ...index.conflicts.keys()])];
  const cleanlyMergedPaths = [...new Set([...headFiles.keys(), ...merged.files.keys()])].filter(
    (path) => !merged.conflicts.has(path) && !isSameVersion(headFiles.get(path), merged.files.get(path)),
  );
  const isEditedSinceMerge = (path: string): boolean => {
    const version = repository.workTree.readVersion(path);
    return (
      version !== undefined &&
      ![index.files, headFiles].some((files) => isSameVersion(files.get(path), version))
    );
  };
  return {
    index: { files: headFiles, conflicts: new Map() },
    workTreeUpdates: planWorkTreeReset(repository, headFiles, [...conflictedPaths, ...cleanlyMergedPaths]),
    dirtyPaths: cleanlyMergedPaths.filter(isEditedSinceMerge),
    stateFiles: MERGE_END,
  };
}

function mergeWithHead(
  repository: Repository,
  baseOids: string[],
  theirOid: string,
  theirLabel: string,
): MergeResult {
  const input = {
    base: readMergeBase(repository, baseOids),
    ours: repository.readHeadSnapshot(),
    theirs: repository.readSnapshot(theirOid),
  };
  return mergeSnapshots(repository, input, { labels: { ours: 'HEAD', theirs: theirLabel } });
}

function assertMergeable(
  repository: Repository,
  baseOids: string[],
  { fastForward, allowsUnrelatedHistories }: MergeSettings,
): void {
  if (fastForward === 'only') throw new GitError('Not possible to fast-forward: the branches have diverged.');
  if (baseOids.length === 0 && !allowsUnrelatedHistories) throw createUnrelatedError(repository);
  const stagedPaths = listStagedChanges(repository).map(({ path }) => path);
  if (stagedPaths.length > 0)
    throw new GitError(
      'Your staged changes would become part of the merge. Commit or stash them first.',
      'wouldOverwrite',
      stagedPaths,
    );
}

export function createUnrelatedError(repository: Repository): GitError {
  const advice =
    repository.readShallowOids().size > 0 ? ' in this shallow clone. Fetch the full history first' : '';
  return new GitError(`The two branches have no commit in common${advice}.`);
}

function describeSource(repository: Repository, revision: string): string {
  const ref = findRef(repository, revision) ?? '';
  const noun = Object.entries(NOUNS_BY_REF_PREFIX).find(([prefix]) => ref.startsWith(prefix))?.[1];
  return noun ? `${noun} '${shortenRefName(ref)}'` : `commit '${revision}'`;
}

export function createMergeMessage(repository: Repository, source: string): string {
  const { branch = 'HEAD' } = repository.refs.readHead();
  return `Merge ${source}${['main', 'master'].includes(branch) ? '' : ` into ${branch}`}\n`;
}
