// Rebase, cherry-pick and revert. Each replays its commits in memory, so it completes or changes nothing, and there is
// never a half-done state to continue or abort.
import { abbreviateOid } from '../../../../src/protocol/git';
import { GitError } from '../../../../src/protocol/git-error';
import { compareHistories, sortParentsFirst } from '../history/commit-walk';
import { resolveCommit } from '../history/revisions';
import { type MergeResult, mergeSnapshots } from '../merge/merge-snapshots';
import type { Repository } from '../repository';
import { type Commit, getSubject, type Signature, writeCommit } from '../storage/commits';
import { planHeadMove } from '../storage/ref-store';
import type { Snapshot } from '../storage/snapshot';
import { writeTrees } from '../storage/trees';
import type { Transaction } from '../transaction';
import { planCheckout } from '../work-tree/checkout-plan';
import { requireSignature } from './commit';
import { createUnrelatedError, planMerge, type PlannedMerge } from './merge';
import { assertNotMerging } from './merge-state';

/** The change from one commit to another, and what to commit it as. */
export interface ReplayStep {
  label: string;
  beforeOid?: string;
  afterOid?: string;
  message: string;
  /** Absent when the author is the user. */
  author?: Signature;
}

export function createPickStep(commit: Commit): ReplayStep {
  const { oid, parentOids, message, author } = commit;
  const label = `${abbreviateOid(oid)} (${getSubject(commit)})`;
  if (parentOids.length > 1)
    throw new GitError(`${label} is a merge, which Howdah cannot rebase, pick or revert.`);
  return { label, beforeOid: parentOids[0], afterOid: oid, message, author };
}

export function createRevertStep(commit: Commit): ReplayStep {
  const { label, beforeOid, afterOid } = createPickStep(commit);
  const message = `Revert "${getSubject(commit)}"\n\nThis reverts commit ${commit.oid}.\n`;
  return { label, beforeOid: afterOid, afterOid: beforeOid, message };
}

export async function planRebase(repository: Repository, revision: string): Promise<PlannedMerge> {
  const { oid: headOid } = repository.refs.readHead();
  const ontoOid = resolveCommit(repository, revision);
  const { leftOnlyOids, mergeBaseOids } = compareHistories(repository, headOid ? [headOid] : [], [ontoOid]);
  const haveDiverged = leftOnlyOids.length > 0 && !mergeBaseOids.includes(ontoOid);
  if (!haveDiverged) return planMerge(repository, revision, { fastForward: 'only' });
  if (mergeBaseOids.length === 0) throw createUnrelatedError(repository);
  const steps = sortParentsFirst(repository, leftOnlyOids).map(createPickStep);
  return { ...(await planReplay(repository, ontoOid, steps)), outcome: 'rebased' };
}

/** Commits `steps` on top of `ontoOid`, and moves the branch to `oid`. A step that changes nothing is left out. */
export async function planReplay(
  repository: Repository,
  ontoOid: string,
  steps: ReplayStep[],
): Promise<Transaction & { oid: string }> {
  assertNotMerging(repository);
  const { objects, refs } = repository;
  const committer = await requireSignature(repository);
  let oid = ontoOid;
  for (const step of steps) {
    const { label, message, author = committer } = step;
    const { files, conflicts } = applyStep(repository, repository.readSnapshot(oid), step);
    if (conflicts.size > 0)
      throw new GitError(`${label} conflicts in these files, so nothing was changed.`, 'replayConflict', [
        ...conflicts.keys(),
      ]);
    const treeOid = writeTrees(objects, files);
    if (treeOid !== repository.readCommit(oid).treeOid)
      oid = writeCommit(objects, { treeOid, parentOids: [oid], author, committer, message });
  }
  const plan = planCheckout(repository, repository.readHeadSnapshot(), repository.readSnapshot(oid));
  return { ...plan, oid, refs: planHeadMove(refs.readHead(), oid) };
}

/** Applies `step` to the index and the work tree, with any conflicts, and commits nothing. */
export function planUncommittedStep(repository: Repository, step: ReplayStep): PlannedMerge {
  assertNotMerging(repository);
  const stagedFiles = repository.readIndex().files;
  const { files, conflicts } = applyStep(repository, stagedFiles, step);
  const outcome = conflicts.size > 0 ? 'conflicted' : 'staged';
  return { ...planCheckout(repository, stagedFiles, files, conflicts), outcome };
}

function applyStep(repository: Repository, ours: Snapshot, step: ReplayStep): MergeResult {
  const base = repository.readSnapshot(step.beforeOid);
  const theirs = repository.readSnapshot(step.afterOid);
  return mergeSnapshots(repository, { base, ours, theirs }, { labels: { ours: 'HEAD', theirs: step.label } });
}
