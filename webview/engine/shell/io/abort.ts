/** Browsers run a timer with a longer delay at once. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/** Settles as `promise` does, or rejects with the reason of `signal` when that aborts first. */
export function raceAbort<Value>(promise: Promise<Value>, signal: AbortSignal): Promise<Value> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => reject(signal.reason as Error);
    if (signal.aborted) handleAbort();
    signal.addEventListener('abort', handleAbort);
    void promise.then(resolve, reject).then(() => signal.removeEventListener('abort', handleAbort));
  });
}

export function sleep(durationMs: number, signal: AbortSignal): Promise<void> {
  const delayMs = Math.min(durationMs, MAX_TIMER_DELAY_MS);
  return raceAbort(new Promise((resolve) => setTimeout(resolve, delayMs)), signal);
}
