import { CommandError, USAGE_EXIT_CODE } from './errors';
import type { Shell } from './shell';

export interface Invocation {
  shell: Shell;
  name: string;
  args: string[];
}

/** A builtin or a utility. It returns its exit code. */
export type Command = (invocation: Invocation) => number | Promise<number>;

export async function printLines(shell: Shell, lines: readonly string[]): Promise<number> {
  await shell.writeOutput(lines.map((line) => `${line}\n`).join(''));
  return 0;
}

/** Reports an operand that fails and goes on with the next. Returns 1 when any has failed. */
export async function forEachOperand(
  { shell, name }: Invocation,
  operands: Iterable<string>,
  handleOperand: (operand: string) => unknown,
): Promise<number> {
  let exitCode = 0;
  for (const operand of operands) {
    try {
      await handleOperand(operand);
    } catch (error) {
      await shell.reportFailure(name, error);
      exitCode = 1;
    }
  }
  return exitCode;
}

export function requireOperands(operands: string[]): string[] {
  if (operands.length === 0) throw new CommandError('missing operand');
  return operands;
}

export function parseInteger(text: string): number {
  if (!/^\s*[-+]?\d+\s*$/.test(text)) throw new CommandError(`${text}: integer expected`, USAGE_EXIT_CODE);
  return Number(text);
}

/** Splits `name=value`. The value is undefined when `text` has no equals sign. */
export function splitAssignment(text: string): [name: string, value: string | undefined] {
  const index = text.indexOf('=');
  return index < 0 ? [text, undefined] : [text.slice(0, index), text.slice(index + 1)];
}
