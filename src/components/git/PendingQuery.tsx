import type { ReactElement } from 'react';
import { describeGitError } from '../../lib/git/git-wording';
import { ErrorState } from '../ui/ErrorState';
import { SkeletonRows } from '../ui/SkeletonRows';
import type { AsyncValue } from '../ui/use-async-value';

/** The loading and error states of `useGitQuery`. */
export function PendingQuery({ result }: { result: AsyncValue<unknown> }): ReactElement {
  if (result.status !== 'failed') return <SkeletonRows accessibilityLabel="Reading the repository" />;
  return (
    <ErrorState
      title="Could not read the repository"
      message={describeGitError(result.error)}
      onRetry={result.retry}
    />
  );
}
