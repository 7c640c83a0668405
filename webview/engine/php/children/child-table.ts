import type { Handle } from '../../../../src/protocol/engine';
import type { ProcessContext } from '../../process/serve-program';

/** A child ends with an exit code or by a signal. */
export type ChildEnd = { exitCode: number; signal?: undefined } | { signal: number };

const SIGNAL_EXIT_CODE_BASE = 128;
/** The null signal, then SIGCHLD to SIGURG and SIGWINCH: by default, none of these ends a process. */
const NON_FATAL_SIGNALS = [0, 17, 18, 19, 20, 21, 22, 23, 28];

/** The states of the process's children. PHP knows a child's handle as its process id. */
export class ChildTable {
  private readonly signalByChild = new Map<Handle, number>();

  constructor(private readonly context: ProcessContext) {}

  /** Returns undefined when the child still runs after `timeoutMs`. */
  waitForEnd(child: Handle, timeoutMs: number): ChildEnd | undefined {
    this.context.streams.waitForHandles({ readHandles: [child] }, timeoutMs);
    return this.findEnd(child);
  }

  /** Returns the end that an earlier wait has seen. */
  findEnd(child: Handle): ChildEnd | undefined {
    const exitCode = this.context.streams.getExitCode(child);
    if (exitCode === undefined) return undefined;
    const signal = this.signalByChild.get(child);
    return signal !== undefined && exitCode === SIGNAL_EXIT_CODE_BASE + signal ? { signal } : { exitCode };
  }

  /** No program can handle a signal, so a fatal one always ends the child. */
  sendSignal(child: Handle, signal: number): void {
    if (NON_FATAL_SIGNALS.includes(signal) || this.signalByChild.has(child)) return;
    this.signalByChild.set(child, signal);
    this.context.host.sendOperation({
      type: 'kill',
      handle: child,
      exitCode: SIGNAL_EXIT_CODE_BASE + signal,
    });
  }
}
