export interface Throttle {
  /** Runs the task within the delay. Further calls during that delay add nothing. */
  schedule: () => void;
  /** Runs a scheduled task now. It uses no timer, so it works while Android has paused them. */
  flush: () => void;
}

export function createThrottle(runTask: () => void, delayMs: number): Throttle {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const flush = (): void => {
    if (timer === undefined) return;
    clearTimeout(timer);
    timer = undefined;
    runTask();
  };
  const schedule = (): void => {
    timer ??= setTimeout(flush, delayMs);
  };
  return { schedule, flush };
}
