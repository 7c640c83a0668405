import { AppState } from 'react-native';
import type { AppActivity } from '../lib/platform/platform';

/** Ignores iOS's `inactive` state, in which the app is covered but not suspended. */
export function subscribeToActivity(listener: (activity: AppActivity) => void): () => void {
  let isInBackground = AppState.currentState === 'background';
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== (isInBackground ? 'active' : 'background')) return;
    isInBackground = !isInBackground;
    listener(isInBackground ? 'background' : 'foreground');
  });
  return () => subscription.remove();
}
