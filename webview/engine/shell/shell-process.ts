import type { Statement } from 'unbash';
import { PathFileSystem } from '../files/path-file-system';
import { AsyncStreams } from '../process/async-streams';
import type { ProcessContext } from '../process/serve-program';
import { createInheritedStream, type Stream } from './io/streams';
import type { Shell } from './shell';

/** How an expansion or a command such as `eval` re-enters the executor that called it. */
export interface Executor {
  runStatements(shell: Shell, statements: readonly Statement[]): Promise<number>;
  /** Ignores functions and aliases. */
  runCommand(shell: Shell, command: string[]): Promise<number>;
}

const TIME_SLICE_MS = 30;

/** What a shell and all of its subshells share. They are concurrent tasks of one worker. */
export class ShellProcess {
  readonly files: PathFileSystem;
  readonly asyncStreams: AsyncStreams;
  readonly inheritedStreams: ReadonlyMap<number, Stream>;
  /** Ends every subshell. */
  readonly abortController = new AbortController();
  readonly startedAtMs = Date.now();
  subshellCount = 0;
  lastJobId: number;
  private sliceStartedAtMs = performance.now();

  constructor(
    readonly context: ProcessContext,
    readonly executor: Executor,
  ) {
    const { inheritedHandles, processId } = context.description;
    this.files = new PathFileSystem(context.files);
    this.asyncStreams = new AsyncStreams(context.streams);
    this.inheritedStreams = new Map(
      inheritedHandles.map((inherited) => [
        inherited.handle,
        createInheritedStream(this.asyncStreams, inherited),
      ]),
    );
    this.lastJobId = processId;
  }

  /** A task that never waits would otherwise starve timers, polls and the flush of buffered output. */
  async yieldIfDue(): Promise<void> {
    if (performance.now() - this.sliceStartedAtMs < TIME_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve));
    this.sliceStartedAtMs = performance.now();
  }
}
