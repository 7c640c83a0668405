import type { CrashCause, ProcessDescription } from '../../../src/protocol/engine';
import { type CacheSnapshot, EntryTree } from '../files/entry-tree';
import { LazyFileSystem } from '../files/lazy-file-system';
import type { LoadedRuntime } from '../runtimes/loaded-runtime';
import { createPendingRuntime } from '../runtimes/pending-runtime';
import { HandleStreams } from './handle-streams';
import { HostConnection } from './host-connection';
import type { WorkerCommand } from './worker-messages';

export interface ProcessContext {
  description: ProcessDescription;
  host: HostConnection;
  streams: HandleStreams;
  files: LazyFileSystem;
  /** A program sets this, before it first awaits, to receive what the caller of `spawn` sends. */
  onMessage?: (message: unknown) => void;
}

/** Runs the process and returns its exit code. */
export type ProgramRunner = (context: ProcessContext) => number | Promise<number>;

/** Does all the work that does not depend on the process. */
export type ProgramLoader = (getRuntime: () => Promise<LoadedRuntime>) => Promise<ProgramRunner>;

/** The entry point of a worker. */
export function serveProgram(loadProgram: ProgramLoader): void {
  const { getRuntime, receiveOutcome } = createPendingRuntime();
  let prewarmed: { port: MessagePort; runner: Promise<ProgramRunner> } | undefined;
  let snapshot: CacheSnapshot | undefined;
  let context: ProcessContext | undefined;

  self.onmessage = ({ data: command }: MessageEvent<WorkerCommand>): void => {
    switch (command.type) {
      case 'prewarm':
        prewarmed = { port: command.port, runner: loadProgram(getRuntime) };
        prewarmed.runner.catch(() => self.postMessage('loadFailed'));
        break;
      case 'provideRuntime':
        receiveOutcome(command.outcome);
        break;
      case 'adoptCache':
        snapshot = command.snapshot;
        break;
      case 'run':
        if (!prewarmed) throw new Error('Received "run" before "prewarm"');
        context = createContext(command.description, prewarmed.port, snapshot);
        snapshot = undefined;
        void runProcess(context, prewarmed.runner);
        break;
      case 'message':
        // The sender may have changed files before it sent this.
        context?.host.expireCache();
        context?.onMessage?.(command.message);
        break;
      case 'exportCache':
        self.postMessage(context?.files.tree.createSnapshot());
        break;
    }
  };
}

function createContext(
  description: ProcessDescription,
  port: MessagePort,
  snapshot?: CacheSnapshot,
): ProcessContext {
  const tree = new EntryTree(description.volumeVersion, snapshot);
  const host = new HostConnection(port, description.gatewayUrl, tree);
  if (tree.version.changeSequence !== description.volumeVersion.changeSequence) host.expireCache();
  return { description, host, streams: new HandleStreams(host), files: new LazyFileSystem(host, tree) };
}

async function runProcess(context: ProcessContext, runner: Promise<ProgramRunner>): Promise<void> {
  const { host } = context;
  try {
    const runProgram = await runner;
    host.sendOperation({ type: 'reportStart' });
    host.sendLastOperation({ type: 'exit', exitCode: await runProgram(context) });
  } catch (error) {
    const detail = error instanceof Error ? `${error.message}\n${error.stack}` : JSON.stringify(error);
    host.sendLastOperation({ type: 'crash', cause: classifyCrash(error), detail });
  }
}

function classifyCrash(error: unknown): CrashCause {
  const message = error instanceof Error ? error.message : '';
  if (/call stack/i.test(message)) return 'stackOverflow';
  return /out of memory|allocation failed|could not allocate/i.test(message) ? 'outOfMemory' : 'trap';
}
