import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { ProjectRepository } from '../../lib/git/project-repository';
import type { GitFunctions } from '../../protocol/git';
import type { AsyncValue } from '../ui/use-async-value';

/**
 * Reads a value from the repository, and again when `revisionName` advances. Unlike `useAsyncValue`, it keeps showing
 * the previous value meanwhile. The identity of `query` must be stable.
 */
export function useGitQuery<Value>(
  repository: ProjectRepository,
  revisionName: 'fileRevision' | 'historyRevision',
  query: (git: GitFunctions) => Promise<Value>,
): AsyncValue<Value> {
  const revision = useStore(repository.store, (state) => state[revisionName]);
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<AsyncValue<Value>>({ status: 'loading' });

  useEffect(() => {
    let isCurrent = true;
    const retry = (): void => setAttemptCount(attemptCount + 1);
    repository.callGit(query).then(
      (value) => isCurrent && setResult({ status: 'loaded', value }),
      (error: unknown) => isCurrent && setResult({ status: 'failed', error, retry }),
    );
    return (): void => {
      isCurrent = false;
    };
  }, [repository, query, revision, attemptCount]);

  return result;
}
