import type { BufferedUtilityName } from '../../../../src/protocol/shell';
import { defaultToStdin, STDIN_OPERAND } from '../io/open-stream';

interface FilterSyntax {
  /** The letters of the options that take a value. */
  valueLetters?: string;
  /** Present when the first operand is a script, unless an option with one of these letters supplies it. */
  scriptLetters?: string;
}

/** The utilities that read standard input when they are given no file. */
const FILTERS: Partial<Record<BufferedUtilityName, FilterSyntax>> = {
  awk: { valueLetters: 'Ffv', scriptLetters: 'f' },
  base64: { valueLetters: 'w' },
  comm: {},
  cut: { valueLetters: 'bcdf' },
  jq: { scriptLetters: '' },
  md5sum: {},
  nl: { valueLetters: 'binsvw' },
  paste: { valueLetters: 'd' },
  rev: {},
  sed: { valueLetters: 'ef', scriptLetters: 'ef' },
  sha1sum: {},
  sha256sum: {},
  tac: {},
  uniq: { valueLetters: 'fsw' },
};

/**
 * Returns what a filter will read, with `-` for standard input. just-bash takes that as one string, so the shell must
 * know in advance whether to wait for it.
 */
export function findInputOperands(name: BufferedUtilityName, args: string[]): string[] {
  if (args.includes('--help')) return [];
  if (name === 'tr') return [STDIN_OPERAND];
  const syntax = FILTERS[name];
  if (!syntax) return [];

  const { letters, operands } = scanArguments(args, syntax.valueLetters ?? '');
  const { scriptLetters } = syntax;
  if (scriptLetters !== undefined && !letters.some((letter) => scriptLetters.includes(letter))) {
    const script = operands.shift() ?? '';
    if (name === 'awk' && hasOnlyBeginBlock(script)) return [];
  }
  if (name === 'jq' && (letters.includes('n') || args.includes('--null-input'))) return [];
  return defaultToStdin(operands);
}

/** Unlike `parseArguments`, this accepts every option: rejecting one is the utility's job. */
function scanArguments(args: string[], valueLetters: string): { letters: string[]; operands: string[] } {
  const letters: string[] = [];
  const operands: string[] = [];
  let skippedValueCount = 0;
  for (const argument of args) {
    if (skippedValueCount > 0) {
      skippedValueCount -= 1;
    } else if (argument.startsWith('--')) {
      skippedValueCount = argument === '--arg' || argument === '--argjson' ? 2 : 0;
    } else if (/^-./.test(argument)) {
      // The suffix of `sed -i.safe` holds no options.
      const cluster = [...argument.slice(1).replace(/^i\W.*/, 'i.')];
      const valueIndex = cluster.findIndex((letter) => valueLetters.includes(letter));
      letters.push(...(valueIndex < 0 ? cluster : cluster.slice(0, valueIndex + 1)));
      skippedValueCount = valueIndex === cluster.length - 1 ? 1 : 0;
    } else {
      operands.push(argument);
    }
  }
  return { letters, operands };
}

function hasOnlyBeginBlock(awkProgram: string): boolean {
  const innermostBlock = /\{[^{}]*\}/g;
  let outline = awkProgram;
  while (outline.search(innermostBlock) >= 0) outline = outline.replace(innermostBlock, '@');
  return /^\s*BEGIN\s*@\s*$/.test(outline) && !awkProgram.includes('getline');
}
