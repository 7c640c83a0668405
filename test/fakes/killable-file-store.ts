import type { FileStore } from '../../src/lib/platform/file-store';

const MUTATING_METHODS = ['writeFile', 'appendFile', 'writeRange', 'createDirectory', 'move', 'remove'];

/**
 * Simulates a kill of the app. After `killAtStep(n)`, mutating call number n (from 0) stores half of its data, if it
 * has any, and it and all later ones reject.
 */
export function createKillableFileStore(realStore: FileStore) {
  let remainingStepCount = Infinity;
  const store = { ...realStore };
  for (const method of MUTATING_METHODS) {
    store[method] = async (...values) => {
      remainingStepCount -= 1;
      if (remainingStepCount >= 0) return realStore[method](...values);
      if (remainingStepCount === -1 && ['writeFile', 'appendFile'].includes(method)) {
        const [path, data] = values;
        await realStore[method](path, data.slice(0, 4 * Math.floor(data.length / 8)));
      }
      throw new Error('The app was killed');
    };
  }
  return { store, killAtStep: (stepIndex: number) => (remainingStepCount = stepIndex) };
}
