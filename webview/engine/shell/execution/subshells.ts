import { STDERR_HANDLE, STDOUT_HANDLE } from '../../../../src/protocol/engine';
import { BrokenHandleError } from '../../process/async-streams';
import {
  CANNOT_EXECUTE_EXIT_CODE,
  ExitRequest,
  FatalError,
  ReturnRequest,
  SIGNAL_EXIT_CODE_BASE,
  SIGNAL_NUMBERS,
} from '../errors';
import { MemoryPipe } from '../io/memory-pipe';
import { encodeText } from '../io/text-codec';
import type { Job, Shell } from '../shell';
import type { ShellProcess } from '../shell-process';

type ShellBody = (shell: Shell) => Promise<number>;

/** Each stage of a pipeline, background job, substitution and shell script is a subshell. */
const MAX_SUBSHELL_COUNT = 256;

/**
 * Runs `runBody` as the whole life of `shell`, and never rejects. The shell then waits for its background jobs,
 * because no process outlives its parent.
 */
export async function runShell(shell: Shell, runBody: ShellBody): Promise<number> {
  const { process, signal } = shell;
  process.subshellCount += 1;
  if (process.subshellCount > MAX_SUBSHELL_COUNT) abortAtSubshellLimit(process);

  let exitCode = await runUntilExit(shell, runBody);
  const { exitTrap } = shell;
  if (exitTrap) {
    shell.lastExitCode = exitCode;
    exitCode = await runUntilExit(shell, () => shell.runSource(exitTrap).then(() => exitCode));
  }
  await Promise.all([...shell.jobs.values()].map(({ exited }) => exited));
  process.subshellCount -= 1;
  return signal.aborted ? (signal.reason as ExitRequest).exitCode : exitCode;
}

/** Starts `runBody` in a subshell that can be killed on its own. */
export function startJob(parent: Shell, runBody: ShellBody): Job {
  const controller = new AbortController();
  const forwardAbort = (): void => controller.abort(parent.signal.reason);
  if (parent.signal.aborted) forwardAbort();
  parent.signal.addEventListener('abort', forwardAbort);
  const job: Job = {
    isRunning: true,
    kill: (exitCode) => controller.abort(new ExitRequest(exitCode)),
    exited: runShell(parent.fork(controller.signal), runBody).finally(() => {
      job.isRunning = false;
      parent.signal.removeEventListener('abort', forwardAbort);
    }),
  };
  return job;
}

/** Like `runShell`, and also returns the standard output. */
export async function captureOutput(
  subshell: Shell,
  runBody: ShellBody,
): Promise<{ output: Uint8Array; exitCode: number }> {
  const pipe = new MemoryPipe();
  subshell.descriptors.set(STDOUT_HANDLE, pipe.writingEnd);
  const [exitCode, output] = await Promise.all([
    runShell(subshell, runBody).finally(() => pipe.close()),
    pipe.input.readAllBytes(subshell.signal).finally(() => pipe.close()),
  ]);
  return { output, exitCode };
}

async function runUntilExit(shell: Shell, runBody: ShellBody): Promise<number> {
  try {
    shell.signal.throwIfAborted();
    return await runBody(shell);
  } catch (error) {
    if (error instanceof ExitRequest || error instanceof ReturnRequest) return error.exitCode;
    if (error instanceof BrokenHandleError) return SIGNAL_EXIT_CODE_BASE + SIGNAL_NUMBERS.PIPE;
    await shell.writeErrorLine(`sh: ${error instanceof Error ? error.message : String(error)}`);
    return error instanceof FatalError ? error.exitCode : 1;
  }
}

/** Ends the whole process, since a fork bomb would refill every subshell that became free. */
function abortAtSubshellLimit({ abortController, context }: ShellProcess): void {
  if (abortController.signal.aborted) return;
  const data = encodeText(`sh: No more than ${MAX_SUBSHELL_COUNT} shell processes can run at once.\n`);
  context.host.sendOperation({ type: 'write', handle: STDERR_HANDLE, data });
  abortController.abort(new ExitRequest(CANNOT_EXECUTE_EXIT_CODE));
}
