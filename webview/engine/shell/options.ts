import { splitAssignment } from './command';
import { CommandError, USAGE_EXIT_CODE } from './errors';

export interface ParsedArguments {
  /** The values of each option that was given, under its first name. A flag has none. */
  options: Map<string, string[]>;
  operands: string[];
}

/**
 * Parses `args` as GNU's getopt does. `syntax` lists the options, separated by spaces: `q|quiet` is a flag with two
 * names, `n|lines=` takes a value, and `i?` takes one only when it is attached. With `stopsAtOperand`, everything from
 * the first operand on is an operand.
 */
export function parseArguments(
  args: string[],
  syntax: string,
  { stopsAtOperand = false } = {},
): ParsedArguments {
  const options = new Map<string, string[]>();
  const operands: string[] = [];
  const remainingArguments = args.values();

  /** Returns whether the option took a value. */
  const addOption = (name: string, attachedValue: string | undefined): boolean => {
    const { key, valueMarker } = findOption(syntax, name);
    const values = options.get(key) ?? [];
    options.set(key, values);
    if (!valueMarker || (valueMarker === '?' && attachedValue === undefined)) return false;
    const value = attachedValue ?? remainingArguments.next().value;
    if (value === undefined)
      throw new CommandError(`option ${formatOption(name)} needs a value`, USAGE_EXIT_CODE);
    values.push(value);
    return true;
  };

  for (const argument of remainingArguments) {
    if (argument === '--') break;
    if (argument.startsWith('--')) {
      addOption(...splitAssignment(argument.slice(2)));
    } else if (/^-./.test(argument)) {
      for (let index = 1; index < argument.length; index++) {
        if (addOption(argument.charAt(index), argument.slice(index + 1) || undefined)) break;
      }
    } else {
      operands.push(argument);
      if (stopsAtOperand) break;
    }
  }
  return { options, operands: [...operands, ...remainingArguments] };
}

function findOption(syntax: string, name: string): { key: string; valueMarker?: string } {
  const declarations = (syntax.match(/\S+/g) ?? []).map((declaration) => {
    const [key = '', ...otherNames] = declaration.replace(/[=?]$/, '').split('|');
    return { key, otherNames, valueMarker: /[=?]$/.exec(declaration)?.[0] };
  });
  const option = declarations.find(({ key, otherNames }) => key === name || otherNames.includes(name));
  if (option) return option;
  const knownOptions = declarations.map(({ key }) => formatOption(key)).join(' ') || 'none';
  throw new CommandError(`unknown option ${formatOption(name)} (options: ${knownOptions})`, USAGE_EXIT_CODE);
}

function formatOption(name: string): string {
  return name.length === 1 ? `-${name}` : `--${name}`;
}
