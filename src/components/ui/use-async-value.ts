import { useEffect, useState } from 'react';

export type AsyncValue<Value> =
  | { status: 'loading' }
  | { status: 'loaded'; value: Value }
  | { status: 'failed'; error: unknown; retry: () => void };

/** Calls `loadValue` again whenever its identity changes, so wrap it in `useCallback`. */
export function useAsyncValue<Value>(loadValue: () => Promise<Value>): AsyncValue<Value> {
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<AsyncValue<Value>>({ status: 'loading' });

  useEffect(() => {
    let isCurrent = true;
    const retry = (): void => setAttemptCount(attemptCount + 1);
    loadValue().then(
      (value) => isCurrent && setResult({ status: 'loaded', value }),
      (error: unknown) => isCurrent && setResult({ status: 'failed', error, retry }),
    );
    return (): void => {
      isCurrent = false;
      setResult({ status: 'loading' });
    };
  }, [loadValue, attemptCount]);

  return result;
}
