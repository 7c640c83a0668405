import type { ReactElement } from 'react';
import { describeError } from '../../lib/errors/describe-error';
import { ErrorState } from './ErrorState';
import { SkeletonRows } from './SkeletonRows';
import { useAsyncValue } from './use-async-value';

interface AsyncContentProps<Value> {
  /** Its identity must be stable: see `useAsyncValue`. */
  loadValue: () => Promise<Value>;
  errorTitle: string;
  children: (value: Value) => ReactElement;
}

/** Shows the loading and error states of a value that is read once. */
export function AsyncContent<Value>({
  loadValue,
  errorTitle,
  children,
}: AsyncContentProps<Value>): ReactElement {
  const result = useAsyncValue(loadValue);
  if (result.status === 'loaded') return children(result.value);
  if (result.status === 'loading') return <SkeletonRows accessibilityLabel="Loading" />;
  return <ErrorState title={errorTitle} message={describeError(result.error)} onRetry={result.retry} />;
}
