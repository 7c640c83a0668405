/** Lets callers wait for a state that someone else changes. Whoever changes the state calls `notifyAll`. */
export class ConditionVariable {
  private readonly waiters = new Set<() => void>();

  notifyAll(): void {
    for (const checkWaiter of this.waiters) checkWaiter();
  }

  /** Resolves to true once `isSatisfied` returns true, or to false after `timeoutMs`. */
  waitUntil(isSatisfied: () => boolean, timeoutMs: number = Infinity): Promise<boolean> {
    if (isSatisfied()) return Promise.resolve(true);
    if (timeoutMs <= 0) return Promise.resolve(false);

    return new Promise((resolve) => {
      const endWait = (result: boolean): void => {
        this.waiters.delete(checkWaiter);
        clearTimeout(timer);
        resolve(result);
      };
      const checkWaiter = (): void => {
        if (isSatisfied()) endWait(true);
      };
      const timer = timeoutMs === Infinity ? undefined : setTimeout(() => endWait(false), timeoutMs);
      this.waiters.add(checkWaiter);
    });
  }
}
