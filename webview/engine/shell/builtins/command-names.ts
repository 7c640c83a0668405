// The commands that define or look up the meaning of a name.
import { forEachOperand, type Invocation, printLines, splitAssignment } from '../command';
import { CommandError } from '../errors';
import { findCommandPath, isBuiltinName } from '../execution/command-lookup';
import { parseArguments } from '../options';
import { quoteWord } from '../parse-source';
import type { Shell } from '../shell';

export async function runCommandBuiltin(invocation: Invocation): Promise<number> {
  const { shell, args } = invocation;
  const { options, operands } = parseArguments(args, 'p v V', { stopsAtOperand: true });
  if (operands.length === 0) return 0;
  if (options.has('V')) return describeCommands({ ...invocation, args: operands });
  if (!options.has('v')) return shell.process.executor.runCommand(shell, operands);

  const lines = operands.flatMap((name) =>
    describeShellName(shell, name) ? name : (findCommandPath(shell, name) ?? []),
  );
  await printLines(shell, lines);
  return lines.length > 0 ? 0 : 1;
}

export function describeCommands(invocation: Invocation): Promise<number> {
  const { shell, args } = invocation;
  return forEachOperand(invocation, parseArguments(args, '').operands, (name) => {
    const description = describeShellName(shell, name) ?? findCommandPath(shell, name);
    if (description === undefined) throw new CommandError(`${name}: not found`);
    return printLines(shell, [`${name} is ${description}`]);
  });
}

export async function printCommandPaths({ shell, args }: Invocation): Promise<number> {
  const { operands } = parseArguments(args, 'a');
  const paths = operands.flatMap((name) => findCommandPath(shell, name) ?? []);
  await printLines(shell, paths);
  return paths.length > 0 && paths.length === operands.length ? 0 : 1;
}

export function defineAliases(invocation: Invocation): Promise<number> {
  const { shell, args } = invocation;
  return forEachOperand(invocation, args.length > 0 ? args : [...shell.aliases.keys()].sort(), (operand) => {
    const [name, newReplacement] = splitAssignment(operand);
    if (newReplacement !== undefined) return shell.aliases.set(name, newReplacement);
    const replacement = shell.aliases.get(name);
    if (replacement === undefined) throw new CommandError(`${name}: not found`);
    return printLines(shell, [`alias ${name}=${quoteWord(replacement)}`]);
  });
}

export function removeAliases(invocation: Invocation): Promise<number> {
  return forEachOperand(invocation, invocation.args, (name) => {
    if (!invocation.shell.aliases.delete(name)) throw new CommandError(`${name}: not found`);
  });
}

function describeShellName({ aliases, functions }: Shell, name: string): string | undefined {
  if (aliases.has(name)) return `aliased to \`${aliases.get(name)}'`;
  if (functions.has(name)) return 'a function';
  return isBuiltinName(name) ? 'a shell builtin' : undefined;
}
