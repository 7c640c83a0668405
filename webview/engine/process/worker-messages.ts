import type { Operation, ProcessDescription } from '../../../src/protocol/engine';
import type { CacheSnapshot } from '../files/entry-tree';
import type { LoadedRuntime } from '../runtimes/loaded-runtime';

export type WorkerOperation = Operation<Uint8Array>;

/** From the page to a worker, in this order. A worker runs one process. */
export type WorkerCommand =
  /**
   * Operations go to `port`, which, unlike `postMessage`, delivers its backlog after `terminate()`. The worker answers
   * only when its program fails to load.
   */
  | { type: 'prewarm'; port: MessagePort }
  /** Comes when the runtime has loaded, which may be after `run`. */
  | { type: 'provideRuntime'; outcome: LoadedRuntime | Error }
  | { type: 'adoptCache'; snapshot: CacheSnapshot }
  | { type: 'run'; description: ProcessDescription }
  | { type: 'message'; message: unknown }
  /** The worker answers with its `CacheSnapshot`. */
  | { type: 'exportCache' };
