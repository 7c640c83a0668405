import type { HandleStreams } from '../process/handle-streams';
import type { HostImports } from './host-imports';
import type { LockClient } from './locks/lock-client';
import type { PhpInstance } from './php-instance';

type TimerImports = Pick<HostImports, '_setitimer_js' | 'check_interrupts' | 'emscripten_sleep'>;

/** Implements `sleep()`, the timer behind `max_execution_time`, and the periodic check in PHP's opcode loop. */
export function createTimerImports(
  { exports }: PhpInstance,
  streams: HandleStreams,
  locks: LockClient,
): TimerImports {
  const deadlineByTimerId = new Map<number, number>();
  // As on Linux, time spent sleeping or waiting for input does not count toward max_execution_time.
  const getExecutionTimeMs = (): number => performance.now() - streams.blockedDurationMs;

  return {
    emscripten_sleep: (durationMs) => {
      if (durationMs > 0) streams.waitForHandles({}, durationMs);
    },

    _setitimer_js: (timerId, timeoutMs) => {
      if (timeoutMs > 0) deadlineByTimerId.set(timerId, getExecutionTimeMs() + timeoutMs);
      else deadlineByTimerId.delete(timerId);
      return 0;
    },

    check_interrupts: () => {
      // JavaScriptCore acts on Worker.terminate() only inside a built-in that checks for exceptions.
      JSON.parse('0');
      streams.flushIfDue();
      locks.releaseExpiredLeases();
      for (const [timerId, deadlineMs] of deadlineByTimerId) {
        if (getExecutionTimeMs() < deadlineMs) continue;
        deadlineByTimerId.delete(timerId);
        exports._emscripten_timeout(timerId, performance.now());
      }
    },
  };
}
