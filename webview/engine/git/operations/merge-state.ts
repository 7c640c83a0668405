import { GitError } from '../../../../src/protocol/git-error';
import type { Repository } from '../repository';
import type { StateFileUpdates } from '../storage/ref-store';

export const MERGE_END: StateFileUpdates = { MERGE_HEAD: null, MERGE_MODE: null, MERGE_MSG: null };

/** Returns the commits that are being merged. */
export function readMergeHeads(repository: Repository): string[] {
  return repository.readStateFile('MERGE_HEAD')?.match(/\w+/g) ?? [];
}

/** Returns undefined unless a merge is in progress. */
export function readMergeMessage(repository: Repository): string | undefined {
  if (readMergeHeads(repository).length === 0) return undefined;
  return (repository.readStateFile('MERGE_MSG') ?? '').replace(/^#.*$/gm, '').trim();
}

export function assertNoConflicts(repository: Repository): void {
  const paths = [...repository.readIndex().conflicts.keys()];
  if (paths.length > 0) throw new GitError('Resolve the conflicts in these files first.', 'failed', paths);
}

export function assertNotMerging(repository: Repository): void {
  assertNoConflicts(repository);
  if (readMergeHeads(repository).length > 0)
    throw new GitError('A merge is in progress. Commit it or abort it first.');
}
