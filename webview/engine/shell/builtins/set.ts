import { type Invocation, parseInteger, printLines } from '../command';
import { CommandError, USAGE_EXIT_CODE } from '../errors';
import { quoteWord } from '../parse-source';
import type { Shell, ShellOption } from '../shell';

const OPTIONS: { option: ShellOption; letter?: string }[] = [
  { option: 'allexport', letter: 'a' },
  { option: 'errexit', letter: 'e' },
  { option: 'errtrace', letter: 'E' },
  { option: 'noglob', letter: 'f' },
  { option: 'nounset', letter: 'u' },
  { option: 'pipefail' },
  { option: 'xtrace', letter: 'x' },
];

export async function setOptions({ shell, args }: Invocation): Promise<number> {
  if (args.length === 0) {
    const lines = [...shell.variables].flatMap(([name, { values }]) =>
      values[0] === undefined ? [] : `${name}=${quoteWord(values[0])}`,
    );
    return printLines(shell, lines.sort());
  }
  const { operands } = applyShellOptions(shell, args);
  if (operands.length > 0 || args.includes('--')) shell.positionalParameters = operands;
  return 0;
}

/** Applies leading arguments such as `-eu`, `+x` and `-o pipefail`. Returns which of `extraLetters` were given. */
export function applyShellOptions(
  shell: Shell,
  args: string[],
  extraLetters: string = '',
): { operands: string[]; givenLetters: Set<string> } {
  const operands = [...args];
  const givenLetters = new Set<string>();
  while (/^[-+]./.test(operands[0] ?? '')) {
    const [sign, ...letters] = operands.shift() ?? '';
    if (letters.join('') === '-') break;
    for (const letter of letters) {
      if (extraLetters.includes(letter)) {
        givenLetters.add(letter);
        continue;
      }
      const name = letter === 'o' ? (operands.shift() ?? '') : letter;
      const option = OPTIONS.find(
        (candidate) => candidate.letter === name || candidate.option === name,
      )?.option;
      if (!option) throw new CommandError(`${sign}${name}: invalid option`, USAGE_EXIT_CODE);
      if (sign === '-') shell.options.add(option);
      else shell.options.delete(option);
    }
  }
  return { operands, givenLetters };
}

export function shiftParameters({ shell, args: [countText = '1'] }: Invocation): number {
  const count = parseInteger(countText);
  if (count < 0 || count > shell.positionalParameters.length) return 1;
  shell.positionalParameters = shell.positionalParameters.slice(count);
  return 0;
}
