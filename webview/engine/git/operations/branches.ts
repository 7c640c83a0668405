import { GitError } from '../../../../src/protocol/git-error';
import { isValidBranchName } from '../../../../src/protocol/git-names';
import { isReachable } from '../history/commit-walk';
import { listCommitRefs } from '../history/revisions';
import { planTracking, type Tracking } from '../history/upstream';
import type { Repository } from '../repository';
import {
  BRANCH_PREFIX,
  formatSymbolicRef,
  REMOTE_PREFIX,
  shortenRefName,
  TAG_PREFIX,
} from '../storage/ref-store';
import type { Transaction } from '../transaction';
import { planCheckout } from '../work-tree/checkout-plan';
import { assertNotMerging } from './merge-state';

/** Git finds the previous branch in its reflog, which Howdah does not keep. */
const PREVIOUS_BRANCH_FILE_NAME = 'howdah-previous-branch';

export interface NewBranch {
  name: string;
  /** Absent before the first commit. */
  oid?: string;
  tracking?: Tracking;
}

export function assertValidBranchName(name: string): void {
  if (!isValidBranchName(name)) throw new GitError(`“${name}” is not a valid name for a branch.`);
}

export function getBranchOid({ refs }: Repository, name: string): string {
  const oid = refs.resolveRef(BRANCH_PREFIX + name);
  if (oid === undefined) throw new GitError(`This repository has no branch named “${name}”.`);
  return oid;
}

export function readPreviousBranch(repository: Repository): string {
  const name = repository.readStateFile(PREVIOUS_BRANCH_FILE_NAME);
  if (name === undefined) throw new GitError('There is no previous branch.');
  return name;
}

export function planBranchCreation(repository: Repository, { name, oid, tracking }: NewBranch): Transaction {
  assertValidBranchName(name);
  const ref = BRANCH_PREFIX + name;
  const existingRef = repository.refs.findCollidingRef(BRANCH_PREFIX, name);
  if (existingRef) throw new GitError(`A branch named “${shortenRefName(existingRef)}” already exists.`);
  return { refs: { [ref]: oid ?? null }, config: tracking && planTracking(name, tracking) };
}

export function planSwitchToNewBranch(repository: Repository, branch: NewBranch): Transaction {
  return { ...planBranchCreation(repository, branch), ...planSwitch(repository, branch.oid, branch.name) };
}

/** Creates the local branch that follows `tracking`, and switches to it. */
export function planSwitchToRemoteBranch(repository: Repository, tracking: Tracking): Transaction {
  const oid = repository.refs.resolveRef(tracking.trackingRef);
  if (oid === undefined) throw new GitError(`${shortenRefName(tracking.trackingRef)} no longer exists.`);
  return planSwitchToNewBranch(repository, { name: shortenRefName(tracking.remoteRef), oid, tracking });
}

/** Without `branch`, HEAD is detached at `oid`. */
export function planSwitch(repository: Repository, oid: string | undefined, branch?: string): Transaction {
  assertNotMerging(repository);
  const head = repository.refs.readHead();
  if (head.branch === undefined && head.oid && !isKeptWithout(repository, head.oid, head.ref, oid))
    throw new GitError('Your latest commits are on no branch. Create a branch for them before you switch.');
  return {
    ...planCheckout(repository, repository.readHeadSnapshot(), repository.readSnapshot(oid)),
    stateFiles: {
      HEAD: branch === undefined ? `${oid}\n` : formatSymbolicRef(BRANCH_PREFIX + branch),
      [PREVIOUS_BRANCH_FILE_NAME]: head.branch ?? null,
    },
  };
}

export function planBranchDeletion(
  repository: Repository,
  name: string,
  isForced: boolean,
): Transaction & { oid: string } {
  const ref = BRANCH_PREFIX + name;
  const oid = getBranchOid(repository, name);
  const head = repository.refs.readHead();
  if (head.ref === ref)
    throw new GitError(`You are on ${name}. Switch to another branch before you delete it.`);
  if (!isForced && !isKeptWithout(repository, oid, ref, head.oid))
    throw new GitError(`${name} has commits that are on no other branch.`, 'unmergedBranch');
  return { oid, refs: { [ref]: null }, config: { removedSection: ['branch', name] } };
}

/** Whether `oid` stays in the history of `keptOid`, or of some branch or tag other than `removedRef`. */
function isKeptWithout(repository: Repository, oid: string, removedRef: string, keptOid?: string): boolean {
  const tips = listCommitRefs(repository, [BRANCH_PREFIX, REMOTE_PREFIX, TAG_PREFIX]);
  tips.delete(removedRef);
  return isReachable(repository, oid, [...tips.values(), ...(keptOid ? [keptOid] : [])]);
}
