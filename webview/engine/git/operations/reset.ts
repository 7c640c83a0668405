import type { Repository } from '../repository';
import { planHeadMove } from '../storage/ref-store';
import type { Transaction } from '../transaction';
import { listIndexPaths } from '../work-tree/status';
import { assertNotMerging, MERGE_END } from './merge-state';
import { planRestore } from './staging';

export const RESET_MODES = ['soft', 'mixed', 'hard'] as const;

/** `oid` is absent before the first commit. Unlike Git's, a hard reset refuses to overwrite an untracked file. */
export function planReset(
  repository: Repository,
  oid: string | undefined,
  mode: (typeof RESET_MODES)[number],
): Transaction {
  const refs = planHeadMove(repository.refs.readHead(), oid);
  if (mode === 'soft') {
    assertNotMerging(repository);
    return { refs };
  }
  const files = repository.readSnapshot(oid);
  const transaction = { refs, index: { files, conflicts: new Map() }, stateFiles: MERGE_END };
  if (mode === 'mixed') return transaction;

  const { workTreeUpdates } = planRestore(repository, {
    source: files,
    includesPath: () => true,
    restoresWorkTree: true,
  });
  const trackedPaths = new Set(listIndexPaths(repository.readIndex()));
  const dirtyPaths = [...(workTreeUpdates?.keys() ?? [])].filter(
    (path) => !trackedPaths.has(path) && repository.workTree.findFile(path),
  );
  return { ...transaction, workTreeUpdates, dirtyPaths };
}
