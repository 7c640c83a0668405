import type { GitFunctions, MergeOutcome } from '../../../../src/protocol/git';
import type { GitEnvironment } from '../environment';
import { planBranchDeletion, planSwitchToNewBranch } from '../operations/branches';
import { planCommit } from '../operations/commit';
import { cloneRepository, initializeRepository } from '../operations/create-repository';
import { fetchRemote, UNLIMITED_DEPTH } from '../operations/fetch';
import { planMerge, planMergeAbort, type PlannedMerge } from '../operations/merge';
import { getPullSource, pullBranch } from '../operations/pull';
import { createBranchPush, pushRef } from '../operations/push';
import { getDefaultRemoteName, planRemoteRemoval, saveRemote } from '../operations/remotes';
import { planStash, planStashApplication, planStashDrop } from '../operations/stash';
import { hasRepository, Repository } from '../repository';
import { prepareRepository, runTransaction, storeNewStamps, type Transaction } from '../transaction';
import { listUnfetchedContent } from '../work-tree/unfetched-content';
import { ChangeLists } from './change-lists';
import { planHunkToggle, readCommittedText, readFileDiff } from './file-diffs';
import { listBranches, listCommits, readCommitDetail } from './history-lists';
import { countLocalWork, readOverview } from './overview';
import { planDiscard, planResolution, planStaging, planSwitchToRef, planUnstaging } from './screen-plans';

/** The calls of the screens. The app makes one at a time, and the repository's caches last from one to the next. */
export function createGitFunctions(environment: GitEnvironment, directory: string): GitFunctions {
  const repository = new Repository(environment, directory);
  const changeLists = new ChangeLists(repository);

  async function runPrepared<Result>(runTask: () => Result | Promise<Result>): Promise<Result> {
    await prepareRepository(repository);
    return runTask();
  }
  async function applyPlan(planTransaction: () => Transaction | Promise<Transaction>): Promise<void> {
    await runTransaction(repository, planTransaction);
  }
  async function applyMerge(
    planTransaction: () => PlannedMerge | Promise<PlannedMerge>,
  ): Promise<MergeOutcome> {
    return (await runTransaction(repository, planTransaction)).outcome;
  }

  return {
    getOverview: async () => {
      if (!hasRepository(environment.files, directory)) return null;
      const overview = await runPrepared(() => readOverview(repository, changeLists));
      await storeNewStamps(repository);
      return overview;
    },
    getFileDiff: (request) => runPrepared(() => readFileDiff(repository, request)),
    getCommittedText: (path) => runPrepared(() => readCommittedText(repository, path)),
    listCommits: (skippedCount, maxCount) =>
      runPrepared(() => listCommits(repository, skippedCount, maxCount)),
    getCommit: (oid) => runPrepared(() => readCommitDetail(repository, changeLists, oid)),
    listBranches: () => runPrepared(() => listBranches(repository)),
    listUnfetchedContent: () => runPrepared(() => listUnfetchedContent(repository)),
    countLocalWork: () => runPrepared(() => countLocalWork(repository)),

    initializeRepository: async () => {
      initializeRepository(environment, directory);
    },
    stagePaths: (paths) => applyPlan(() => planStaging(repository, paths)),
    unstagePaths: (paths) => applyPlan(() => planUnstaging(repository, paths)),
    discardFile: (path) => applyPlan(() => planDiscard(repository, path)),
    toggleHunk: (request, versionKey, hunkIndex) =>
      applyPlan(() => planHunkToggle(repository, request, versionKey, hunkIndex)),
    resolveConflict: (path, resolution) => applyPlan(() => planResolution(repository, path, resolution)),
    commitChanges: (message, isAmend) => applyPlan(() => planCommit(repository, { message, isAmend })),
    createBranch: (name) =>
      applyPlan(() => planSwitchToNewBranch(repository, { name, oid: repository.refs.readHead().oid })),
    switchBranch: (ref) => applyPlan(() => planSwitchToRef(repository, ref)),
    deleteBranch: (name, isForced) => applyPlan(() => planBranchDeletion(repository, name, isForced)),
    mergeBranch: (ref) => applyMerge(() => planMerge(repository, ref)),
    abortMerge: () => applyPlan(() => planMergeAbort(repository)),
    stashChanges: () => applyPlan(() => planStash(repository, { includesUntracked: true })),
    popStash: (oid) => applyMerge(() => planStashApplication(repository, oid, { dropsStash: true })),
    dropStash: (oid) => applyPlan(() => planStashDrop(repository, oid)),
    saveRemote: (remote) => saveRemote(repository, remote),
    removeRemote: (name) => applyPlan(() => planRemoteRemoval(repository, name)),

    cloneRepository: async (request) => {
      await cloneRepository(environment, directory, request);
    },
    fetchRemote: async ({ remoteName, isUnshallowing }) => {
      const options = { isPruning: true, depth: isUnshallowing ? UNLIMITED_DEPTH : undefined };
      await runPrepared(() =>
        fetchRemote(repository, remoteName ?? getDefaultRemoteName(repository), options),
      );
    },
    pullBranch: () =>
      runPrepared(async () => (await pullBranch(repository, getPullSource(repository))).outcome),
    pushBranch: () =>
      runPrepared(async () => {
        const request = createBranchPush(repository, getDefaultRemoteName(repository));
        return (await pushRef(repository, request)).previousOid !== request.oid;
      }),
  };
}
