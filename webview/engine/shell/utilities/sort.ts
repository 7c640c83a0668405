import type { Invocation } from '../command';
import { CommandError, USAGE_EXIT_CODE } from '../errors';
import { defaultToStdin, openStream, readOperandText } from '../io/open-stream';
import { encodeText } from '../io/text-codec';
import { parseArguments } from '../options';

/** The fields `startIndex` up to `endIndex`, compared as the option letters in `flags` say. */
interface SortKey {
  startIndex: number;
  endIndex?: number;
  flags: string;
}

type KeyValue = string | number;

interface SortedLine {
  text: string;
  keyValues: KeyValue[];
}

const SYNTAX = `b f|ignore-case h|human-numeric-sort n|numeric-sort V|version-sort r|reverse s|stable u|unique k|key=
  t|field-separator= o|output=`;
const SIZE_SUFFIXES = 'KMGT';
const VERSION_DIGIT_COUNT = 20;

/** Orders by character code, as the C.UTF-8 locale does. just-bash's `sort` would follow the device's language. */
export async function sortLines({ shell, args }: Invocation): Promise<number> {
  const { options, operands } = parseArguments(args, SYNTAX);
  const globalFlags = [...options.keys()].join('');
  const keys = (options.get('k') ?? ['1']).map((definition) => parseKey(definition, globalFlags));
  const separator = options.get('t')?.at(-1);

  const lines: SortedLine[] = [];
  for (const operand of defaultToStdin(operands)) {
    const content = await readOperandText(shell, operand);
    for (const text of content === '' ? [] : content.replace(/\n$/, '').split('\n')) {
      lines.push({ text, keyValues: keys.map((key) => getKeyValue(text, key, separator)) });
    }
  }

  const compareKeys = (first: SortedLine, second: SortedLine): number => {
    for (const [index, { flags }] of keys.entries()) {
      const order = compareValues(first.keyValues[index] ?? '', second.keyValues[index] ?? '', flags);
      if (order !== 0) return order;
    }
    return 0;
  };
  const breaksTies = !options.has('s') && !options.has('u');
  lines.sort(
    (first, second) =>
      compareKeys(first, second) || (breaksTies ? compareValues(first.text, second.text, globalFlags) : 0),
  );

  const output = lines
    .filter(
      (line, index) => !options.has('u') || index === 0 || compareKeys(lines[index - 1] ?? line, line) !== 0,
    )
    .map(({ text }) => `${text}\n`)
    .join('');
  const outputPath = options.get('o')?.at(-1);
  if (outputPath === undefined) await shell.writeOutput(output);
  else await openStream(shell, outputPath, 'truncate').writeBytes?.(encodeText(output));
  return 0;
}

function parseKey(definition: string, globalFlags: string): SortKey {
  const [, start, startFlags = '', end, endFlags = ''] =
    /^([1-9]\d*)([bfhnVr]*)(?:,(\d+)([bfhnVr]*))?$/.exec(definition) ?? [];
  if (!start) throw new CommandError(`${definition}: expected a key such as 2 or 2,3n`, USAGE_EXIT_CODE);
  return {
    startIndex: Number(start) - 1,
    endIndex: end ? Number(end) : undefined,
    flags: startFlags + endFlags || globalFlags,
  };
}

/** Without `separator`, a field includes the blanks before it. */
function getKeyValue(line: string, { startIndex, endIndex, flags }: SortKey, separator?: string): KeyValue {
  const fields = line.split(separator ?? /(?<=\S)(?=\s)/);
  let text = fields.slice(startIndex, endIndex).join(separator ?? '');
  if (flags.includes('n') || flags.includes('h')) {
    const [, digits, suffix] = /^\s*(-?\d*\.?\d+)(.)?/.exec(text) ?? [];
    const exponent = flags.includes('h') && suffix ? SIZE_SUFFIXES.indexOf(suffix.toUpperCase()) + 1 : 0;
    return Number(digits ?? 0) * 1024 ** exponent;
  }
  if (flags.includes('b')) text = text.trimStart();
  if (flags.includes('f')) text = text.toUpperCase();
  return flags.includes('V')
    ? text.replace(/\d+/g, (digits) => digits.padStart(VERSION_DIGIT_COUNT, '0'))
    : text;
}

function compareValues(first: KeyValue, second: KeyValue, flags: string): number {
  if (first === second) return 0;
  const order = first < second ? -1 : 1;
  return flags.includes('r') ? -order : order;
}
