import { GitError } from '../../../../src/protocol/git-error';

/** The spellings of each option, separated by spaces. One that ends with "=" takes a value. */
export type OptionSpellings<Name extends string> = Record<Name, string>;

export interface ParsedArguments<Name extends string> {
  has: (name: Name) => boolean;
  /** Returns the last value of the option. */
  getValue: (name: Name) => string | undefined;
  getValues: (name: Name) => string[];
  /** The arguments before "--" that are not options. */
  operands: string[];
  /** The arguments after "--". Absent without that separator. */
  trailingPaths?: string[];
}

/** Follows gitcli: short options may be joined (`-am`), and a value may be attached (`-n1`, `--depth=1`). */
export function parseArguments<Name extends string>(
  commandArguments: string[],
  options: OptionSpellings<Name>,
): ParsedArguments<Name> {
  const findName = (spelling: string): Name | undefined =>
    (Object.keys(options) as Name[]).find((name) => options[name].split(' ').includes(spelling));
  const settings: { name: Name; value: string }[] = [];
  const operands: string[] = [];
  const remainingArguments = [...commandArguments];

  const readOption = (argument: string): void => {
    const isLong = argument.startsWith('--');
    const [, spelling = '', attachedText] =
      (isLong ? /^([^=]+)(?:=(.*))?$/s : /^(-.)(.+)?$/s).exec(argument) ?? [];
    const flagName = findName(spelling);
    const valueName = findName(`${spelling}=`);
    if (valueName && (attachedText !== undefined || !flagName)) {
      const value = attachedText ?? remainingArguments.shift();
      if (value === undefined) throw new GitError(`${spelling} needs a value.`, 'usage');
      settings.push({ name: valueName, value });
    } else if (flagName && !(isLong && attachedText !== undefined)) {
      settings.push({ name: flagName, value: '' });
      if (attachedText !== undefined) readOption(`-${attachedText}`);
    } else {
      throw new GitError(`Howdah’s Git does not support ${isLong ? argument : spelling} here.`, 'usage');
    }
  };

  let argument = remainingArguments.shift();
  for (; argument !== undefined && argument !== '--'; argument = remainingArguments.shift()) {
    if (/^-./.test(argument)) readOption(argument);
    else operands.push(argument);
  }

  const getValues = (name: Name): string[] =>
    settings.filter((setting) => setting.name === name).map(({ value }) => value);
  return {
    has: (name) => getValues(name).length > 0,
    getValue: (name) => getValues(name).at(-1),
    getValues,
    operands,
    trailingPaths: argument === '--' ? remainingArguments : undefined,
  };
}

/** Returns the arguments on both sides of "--", for a command to which the separator makes no difference. */
export function getAllOperands(
  parsed: ParsedArguments<never>,
  minCount: number = 0,
  maxCount: number = Infinity,
): string[] {
  const operands = [...parsed.operands, ...(parsed.trailingPaths ?? [])];
  if (operands.length < minCount) throw new GitError('An argument is missing.', 'usage');
  if (operands.length > maxCount) throw new GitError(`Unexpected argument: ${operands[maxCount]}`, 'usage');
  return operands;
}

export function assertNoOperands(parsed: ParsedArguments<never>): void {
  getAllOperands(parsed, 0, 0);
}

export function parseCount(text: string | undefined): number | undefined {
  if (text !== undefined && !/^\d{1,9}$/.test(text))
    throw new GitError(`“${text}” is not a number.`, 'usage');
  return text === undefined ? undefined : Number(text);
}
