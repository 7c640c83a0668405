import { type Invocation, parseInteger, requireOperands } from '../command';
import { ExitRequest, LoopRequest, ReturnRequest } from '../errors';
import { readOperandText } from '../io/open-stream';
import { parseArguments } from '../options';

const EXIT_CODE_MASK = 0xff;

export function exitShell(invocation: Invocation): never {
  throw new ExitRequest(getRequestedExitCode(invocation));
}

export function returnFromFunction(invocation: Invocation): never {
  throw new ReturnRequest(getRequestedExitCode(invocation));
}

export function exitLoop(
  { shell, args: [loopCount = '1'] }: Invocation,
  action: LoopRequest['action'],
): number {
  if (shell.loopDepth === 0) return 0;
  throw new LoopRequest(action, Math.min(parseInteger(loopCount), shell.loopDepth));
}

/** A worker cannot become another program, so the shell runs the command and exits with its code. */
export async function replaceShell({ shell, args }: Invocation): Promise<never> {
  const { operands } = parseArguments(args, '', { stopsAtOperand: true });
  shell.exitTrap = undefined;
  throw new ExitRequest(await shell.process.executor.runCommand(shell, operands));
}

export async function sourceFile({ shell, args }: Invocation): Promise<number> {
  const [path = '', ...parameters] = requireOperands(args);
  const source = await readOperandText(shell, path);
  const { positionalParameters } = shell;
  const sourcePaths = shell.getVariable('BASH_SOURCE').values;
  if (parameters.length > 0) shell.positionalParameters = parameters;
  shell.setValues('BASH_SOURCE', [path, ...sourcePaths]);
  try {
    return await shell.runSource(source);
  } catch (error) {
    if (error instanceof ReturnRequest) return error.exitCode;
    throw error;
  } finally {
    if (parameters.length > 0) shell.positionalParameters = positionalParameters;
    shell.setValues('BASH_SOURCE', sourcePaths);
  }
}

/** Only EXIT and ERR ever occur: a process is stopped without a signal. */
export function setTrap({ shell, args: [action, ...conditions] }: Invocation): number {
  const source = action === '-' ? undefined : action;
  if (conditions.includes('EXIT') || conditions.includes('0')) shell.exitTrap = source;
  if (conditions.includes('ERR')) shell.errorTrap = source;
  return 0;
}

function getRequestedExitCode({ shell, args: [exitCode] }: Invocation): number {
  return exitCode === undefined ? shell.lastExitCode : parseInteger(exitCode) & EXIT_CODE_MASK;
}
