export class CancelledError extends Error {
  constructor() {
    super('The operation was cancelled');
    this.name = 'CancelledError';
  }
}

/** The Cancel button of one operation. React Native's `AbortSignal` has neither `reason` nor `throwIfAborted`. */
export class Cancellation {
  private readonly listeners = new Set<() => void>();
  private isCancelled = false;

  readonly cancel = (): void => {
    this.isCancelled = true;
    for (const listener of this.listeners) listener();
  };

  throwIfCancelled(): void {
    if (this.isCancelled) throw new CancelledError();
  }

  /** Settles as `work` does, unless a cancellation rejects it first. Ending the work itself is the caller's job. */
  race<Result>(work: Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const rejectAsCancelled = (): void => reject(new CancelledError());
      if (this.isCancelled) rejectAsCancelled();
      this.listeners.add(rejectAsCancelled);
      void work.then(resolve, reject).finally(() => this.listeners.delete(rejectAsCancelled));
    });
  }
}
