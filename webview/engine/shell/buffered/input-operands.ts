import type { BufferedUtilityName } from '../../../../src/protocol/shell';
import { STDIN_OPERAND } from '../io/open-stream';

/** The utilities that read standard input when they are given no file, with the letters of options that take a value. */
const VALUE_LETTERS_BY_FILTER: Partial<Record<BufferedUtilityName, string>> = {
  base64: 'w',
  comm: '',
  jq: '',
  md5sum: '',
  nl: 'binsvw',
  paste: 'd',
  rev: '',
  sha1sum: '',
  sha256sum: '',
};

/** just-bash takes standard input as one string, so the shell must know in advance whether to wait for it. */
export function readsStandardInput(name: BufferedUtilityName, args: string[]): boolean {
  const valueLetters = VALUE_LETTERS_BY_FILTER[name];
  if (valueLetters === undefined || args.includes('--help')) return false;
  if (name === 'jq' && args.some((argument) => /^(-[a-z]*n[a-z]*|--null-input)$/i.test(argument)))
    return false;
  // The first operand of jq is its filter.
  const paths = listOperands(args, valueLetters).slice(name === 'jq' ? 1 : 0);
  return paths.length === 0 || paths.includes(STDIN_OPERAND);
}

/** Unlike `parseArguments`, this accepts every option: rejecting one is the utility's job. */
function listOperands(args: string[], valueLetters: string): string[] {
  const operands: string[] = [];
  let skippedValueCount = 0;
  for (const argument of args) {
    if (skippedValueCount > 0) {
      skippedValueCount -= 1;
    } else if (argument.startsWith('--')) {
      skippedValueCount = argument === '--arg' || argument === '--argjson' ? 2 : 0;
    } else if (/^-./.test(argument)) {
      const valueIndex = [...argument].findIndex((letter) => valueLetters.includes(letter));
      skippedValueCount = valueIndex === argument.length - 1 ? 1 : 0;
    } else {
      operands.push(argument);
    }
  }
  return operands;
}
