// The utilities that run or delay another command.
import { STDIN_HANDLE } from '../../../../src/protocol/engine';
import { FileError } from '../../../../src/protocol/files';
import { applyShellOptions } from '../builtins/set';
import { type Invocation, requireOperands, splitAssignment } from '../command';
import { CommandError, NOT_FOUND_EXIT_CODE, USAGE_EXIT_CODE } from '../errors';
import { runShell, startJob } from '../execution/subshells';
import { sleep } from '../io/abort';
import { readOperandText, STDIN_OPERAND } from '../io/open-stream';
import { parseArguments } from '../options';
import { Shell } from '../shell';
import { printEnvironment } from './system-information';

const TIMEOUT_EXIT_CODE = 124;
const SECONDS_BY_SUFFIX: Record<string, number> = { m: 60, h: 3600, d: 86_400 };

/** `sh` and `bash`. The new shell inherits only the environment and the descriptors. */
export async function runNewShell({ shell: parent, args }: Invocation): Promise<number> {
  const shell = new Shell(parent.process, parent.cwd, new Map(parent.descriptors), parent.signal);
  shell.importEnvironment({ ...parent.getEnvironment(), PWD: parent.cwd });
  const { operands, givenLetters } = applyShellOptions(shell, args, 'cl');
  const [operand, ...parameters] = operands;

  let source: string;
  if (givenLetters.has('c')) {
    if (operand === undefined) throw new CommandError('option -c needs a value', USAGE_EXIT_CODE);
    source = operand;
    shell.scriptName = parameters.shift() ?? shell.scriptName;
  } else if (operand === undefined) {
    if (parent.getTerminalSize(STDIN_HANDLE)) throw new CommandError('you are already in a shell');
    source = await readOperandText(parent, STDIN_OPERAND);
  } else {
    source = await readScript(parent, operand);
    shell.scriptName = operand;
    shell.setValues('BASH_SOURCE', [operand]);
  }
  shell.positionalParameters = parameters;
  return runShell(shell, () => shell.runSource(source));
}

/** `env`. `-S` needs no work, because the arguments of a shebang are split already. */
export function runWithEnvironment(invocation: Invocation): Promise<number> {
  const { options, operands } = parseArguments(invocation.args, 'i u= S', { stopsAtOperand: true });
  const shell = invocation.shell.fork();
  if (options.has('i')) shell.variables.clear();
  for (const name of options.get('u') ?? []) shell.variables.delete(name);
  for (const [index, operand] of operands.entries()) {
    const [name, value] = splitAssignment(operand);
    if (value === undefined)
      return runShell(shell, () => shell.process.executor.runCommand(shell, operands.slice(index)));
    shell.importEnvironment({ [name]: value });
  }
  return printEnvironment({ ...invocation, shell, args: [] });
}

export async function runWithTimeout({ shell, args }: Invocation): Promise<number> {
  const [duration = '', ...command] = parseArguments(args, '', { stopsAtOperand: true }).operands;
  const timeoutMs = parseDurationMs(duration) || Infinity;
  requireOperands(command);
  const job = startJob(shell, (subshell) => shell.process.executor.runCommand(subshell, command));
  await Promise.race([job.exited, sleep(timeoutMs, shell.signal)]);
  job.kill(TIMEOUT_EXIT_CODE);
  return job.exited;
}

export async function sleepForDuration({ shell, args }: Invocation): Promise<number> {
  for (const durationMs of requireOperands(args).map(parseDurationMs)) await sleep(durationMs, shell.signal);
  return 0;
}

async function readScript(shell: Shell, path: string): Promise<string> {
  try {
    return await readOperandText(shell, path);
  } catch (error) {
    const isMissing = error instanceof FileError && error.code === 'ENOENT';
    throw isMissing ? new CommandError(`${path}: No such file or directory`, NOT_FOUND_EXIT_CODE) : error;
  }
}

function parseDurationMs(text: string): number {
  const [, number, suffix = ''] = /^(\d+\.?\d*|\.\d+)([smhd]?)$/.exec(text) ?? [];
  if (number === undefined) throw new CommandError(`${text}: invalid time interval`);
  return Number(number) * (SECONDS_BY_SUFFIX[suffix] ?? 1) * 1000;
}
