import { forEachOperand, type Invocation, requireOperands } from '../command';
import { CommandError, NOT_FOUND_EXIT_CODE, SIGNAL_EXIT_CODE_BASE, SIGNAL_NUMBERS } from '../errors';
import type { Job, Shell } from '../shell';

export async function waitForJobs({ shell, args }: Invocation): Promise<number> {
  if (args.length === 0) await Promise.all([...shell.jobs.values()].map(({ exited }) => exited));
  let exitCode = 0;
  for (const jobId of args) {
    const job = findJob(shell, jobId);
    if (!job) throw new CommandError(`${jobId} is not a child of this shell`, NOT_FOUND_EXIT_CODE);
    exitCode = await job.exited;
  }
  return exitCode;
}

/** Reaches only this shell's own background jobs. Signal 0 tests whether a job is running. */
export function killJobs(invocation: Invocation): Promise<number> {
  const [first = '', ...others] = invocation.args;
  const hasSignal = first.startsWith('-');
  const signalName = first === '-s' ? (others.shift() ?? '') : first.slice(1);
  const signalNumber = hasSignal ? parseSignal(signalName) : SIGNAL_NUMBERS.TERM;
  return forEachOperand(invocation, requireOperands(hasSignal ? others : invocation.args), (jobId) => {
    const job = findJob(invocation.shell, jobId);
    if (!job?.isRunning) throw new CommandError(`${jobId}: No such process`);
    if (signalNumber !== 0) job.kill(SIGNAL_EXIT_CODE_BASE + signalNumber);
  });
}

/** `jobId` is a value of `$!`, or `%n` for the nth job. */
function findJob({ jobs }: Shell, jobId: string): Job | undefined {
  return jobId.startsWith('%') ? [...jobs.values()][Number(jobId.slice(1)) - 1] : jobs.get(Number(jobId));
}

function parseSignal(text: string): number {
  if (/^\d+$/.test(text)) return Number(text);
  const signalNumber = new Map(Object.entries(SIGNAL_NUMBERS)).get(text.replace(/^SIG/, ''));
  if (signalNumber === undefined) throw new CommandError(`${text}: unknown signal`);
  return signalNumber;
}
