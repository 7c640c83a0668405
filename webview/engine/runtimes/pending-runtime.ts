import type { LoadedRuntime } from './loaded-runtime';

export interface PendingRuntime {
  receiveOutcome: (outcome: LoadedRuntime | Error) => void;
  getRuntime: () => Promise<LoadedRuntime>;
}

/** A worker starts before its runtime has loaded. Only a program that asks for it waits, or sees a failure. */
export function createPendingRuntime(): PendingRuntime {
  let receiveOutcome!: PendingRuntime['receiveOutcome'];
  const pendingOutcome = new Promise<LoadedRuntime | Error>((resolve) => {
    receiveOutcome = resolve;
  });
  return {
    receiveOutcome,
    getRuntime: async () => {
      const outcome = await pendingOutcome;
      if (outcome instanceof Error) throw outcome;
      return outcome;
    },
  };
}
