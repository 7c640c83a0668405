import { AppState } from 'react-native';
import { SLICE_DURATION_MS } from '../lib/encoding/base64-slices';

export type TimeSlicer = <Result>(runCall: () => Result) => Promise<Awaited<Result>>;

/**
 * expo-file-system blocks the JavaScript thread, which also runs the screens and the gateway. The returned function
 * makes such a call, but first lets them run when its calls have filled a slice without a break.
 */
export function createTimeSlicer(): TimeSlicer {
  let slice: { startedAtMs: number; ended: Promise<unknown> } | undefined;
  // Android pauses timers in the background, where a write must still finish.
  const isActive = (): boolean => AppState.currentState === 'active';

  return async <Result>(runCall: () => Result): Promise<Awaited<Result>> => {
    while (isActive()) {
      slice ??= { startedAtMs: Date.now(), ended: waitForEventLoop().then(() => (slice = undefined)) };
      if (Date.now() - slice.startedAtMs < SLICE_DURATION_MS) break;
      await slice.ended;
    }
    return await runCall();
  };
}

function waitForEventLoop(): Promise<void> {
  return new Promise((resolve) => {
    const endWait = (): void => {
      subscription.remove();
      resolve();
    };
    const subscription = AppState.addEventListener('change', endWait);
    setTimeout(endWait, 0);
  });
}
