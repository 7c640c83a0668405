import { GitError } from '../../../src/protocol/git-error';
import { hasJournal, recoverJournal, writeChanges } from './journal';
import type { Repository } from './repository';
import { type ConfigChanges, editConfig } from './storage/config';
import { encodeIndex, type GitIndex } from './storage/index-file';
import type { RefUpdates, StateFileUpdates } from './storage/ref-store';
import { comparePaths } from './storage/snapshot';
import { type CheckoutPlan, findBlockingPaths } from './work-tree/checkout-plan';

/** All that one operation changes, besides adding objects. It happens whole or not at all. */
export interface Transaction extends Partial<CheckoutPlan> {
  refs?: RefUpdates;
  stateFiles?: StateFileUpdates;
  config?: ConfigChanges;
}

/** After this many files had to be read, it pays to store their stamps. */
const MIN_STORED_STAMP_COUNT = 100;

/** Plans and applies a transaction while no other process can change the repository. Returns what was planned. */
export function runTransaction<Planned extends Transaction>(
  repository: Repository,
  planTransaction: () => Planned | Promise<Planned>,
): Promise<Planned> {
  return runLocked(repository, async () => {
    // Asked first, so that a file which is saved meanwhile is either on this list or seen by the plan.
    const unsavedVolumePaths = await repository.environment.app.listUnsavedPaths();
    const transaction = await planTransaction();
    const { index, workTreeUpdates, refs = {}, config } = transaction;
    assertNothingIsLost(repository, transaction, unsavedVolumePaths);

    const stateFiles = { ...repository.refs.planUpdates(refs), ...transaction.stateFiles };
    if (config) stateFiles.config = await editConfig(repository.readStateFile('config') ?? '', config);
    const indexContent = index && encodeIndexWithStamps(repository, index);
    writeChanges(repository, { workTreeUpdates, indexContent, stateFiles });
    return transaction;
  });
}

/** Makes the repository ready to be read: it waits for a transaction in progress, or completes an interrupted one. */
export async function prepareRepository(repository: Repository): Promise<void> {
  if (hasJournal(repository)) await runLocked(repository, () => Promise.resolve());
  else await repository.loadSettings();
}

/** Spares the next process from reading the files that this one had to read. */
export async function storeNewStamps(repository: Repository): Promise<void> {
  if (repository.workTree.hashes.newStamps.size < MIN_STORED_STAMP_COUNT) return;
  await runTransaction(repository, () => ({ index: repository.readIndex() }));
}

async function runLocked<Result>(repository: Repository, runTask: () => Promise<Result>): Promise<Result> {
  const { app } = repository.environment;
  await app.lockRepositories();
  try {
    await repository.loadSettings();
    if (hasJournal(repository)) {
      recoverJournal(repository);
      await repository.loadSettings();
    }
    return await runTask();
  } finally {
    await app.unlockRepositories();
  }
}

function assertNothingIsLost(
  repository: Repository,
  { workTreeUpdates = new Map(), dirtyPaths = [] }: Transaction,
  unsavedVolumePaths: string[],
): void {
  const lostPaths = new Set(dirtyPaths);
  for (const [path, version] of workTreeUpdates) {
    if (unsavedVolumePaths.includes(repository.workTree.getAbsolutePath(path))) lostPaths.add(path);
    for (const blockingPath of version ? findBlockingPaths(repository, path, version) : []) {
      const isRemoved = workTreeUpdates.has(blockingPath) && !workTreeUpdates.get(blockingPath);
      if (!isRemoved) lostPaths.add(blockingPath);
    }
  }
  if (lostPaths.size === 0) return;
  throw new GitError(
    'Your changes to these files would be overwritten. Save them, then commit or stash them first.',
    'wouldOverwrite',
    [...lostPaths].sort(comparePaths),
  );
}

function encodeIndexWithStamps(repository: Repository, { files, conflicts }: GitIndex): Uint8Array {
  const { stamps, assumedUnchangedPaths } = repository.readIndex();
  const { newStamps } = repository.workTree.hashes;
  const allStamps = new Map([...stamps, ...newStamps]);
  newStamps.clear();
  return encodeIndex({ files, conflicts, assumedUnchangedPaths, stamps: allStamps });
}
