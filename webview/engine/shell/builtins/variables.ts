import { forEachOperand, type Invocation, printLines, splitAssignment } from '../command';
import { CommandError, UnsupportedSyntaxError } from '../errors';
import { parseArguments } from '../options';
import { quoteWord } from '../parse-source';
import { UNSET_VARIABLE } from '../shell';

export function exportVariables(invocation: Invocation): Promise<number> {
  const { shell, args } = invocation;
  const { operands } = parseArguments(args, 'p');
  if (operands.length === 0) {
    const lines = Object.entries(shell.getEnvironment()).map(
      ([name, value]) => `export ${name}=${quoteWord(value)}`,
    );
    return printLines(shell, lines.sort());
  }
  return forEachOperand(invocation, operands, (operand) => {
    const [name, value] = parseDeclaration(operand);
    if (value !== undefined) shell.setValues(name, [value]);
    shell.exportVariable(name);
  });
}

/** `local`, `declare` and `readonly`. The first two are local inside a function. No variable is kept from changing. */
export function declareVariables(invocation: Invocation): Promise<number> {
  const { shell, args } = invocation;
  const callFrame = invocation.name === 'readonly' ? undefined : shell.callFrames.at(-1);
  if (!callFrame && invocation.name === 'local') throw new CommandError('can only be used in a function');
  const { options, operands } = parseArguments(args, 'a r x A i n');
  // A script that went on without these would compute wrong values.
  const unsupportedOption = ['A', 'i', 'n'].find((option) => options.has(option));
  if (unsupportedOption) throw new UnsupportedSyntaxError(`${invocation.name} -${unsupportedOption}`);
  return forEachOperand(invocation, operands, (operand) => {
    const [name, value] = parseDeclaration(operand);
    if (callFrame && !callFrame.has(name)) {
      callFrame.set(name, shell.getVariable(name));
      shell.setValues(name, []);
    }
    if (value !== undefined) shell.setValues(name, [value]);
    if (options.has('x')) shell.exportVariable(name);
  });
}

export function unsetNames({ shell, args }: Invocation): number {
  const { options, operands } = parseArguments(args, 'f v');
  for (const name of operands) {
    if (options.has('f')) shell.functions.delete(name);
    else shell.variables.set(parseDeclaration(name)[0], UNSET_VARIABLE);
  }
  return 0;
}

function parseDeclaration(operand: string): [name: string, value: string | undefined] {
  if (!/^[A-Za-z_]\w*(=|$)/.test(operand)) throw new CommandError(`${operand}: not a valid identifier`);
  return splitAssignment(operand);
}
