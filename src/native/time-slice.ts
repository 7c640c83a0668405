import { AppState } from 'react-native';

const SLICE_DURATION_MS = 8;

/**
 * expo-file-system blocks the JavaScript thread, which also runs the screens and the gateway. The returned function
 * lets them run when it has been called for a whole slice without a break.
 */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStartedAtMs = 0;
  let sliceEnded: Promise<void> | undefined;

  return async () => {
    // Android pauses timers in the background, where a write must still finish.
    if (AppState.currentState !== 'active') return;
    if (sliceEnded && Date.now() - sliceStartedAtMs >= SLICE_DURATION_MS) await sliceEnded;
    if (sliceEnded) return;
    sliceStartedAtMs = Date.now();
    sliceEnded = waitForEventLoop().then(() => {
      sliceEnded = undefined;
    });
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
