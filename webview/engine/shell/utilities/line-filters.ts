import { forEachOperand, type Invocation, printLines } from '../command';
import { CommandError } from '../errors';
import { defaultToStdin, openOperand, readOperandText, STDIN_OPERAND } from '../io/open-stream';
import { parseArguments } from '../options';

const REPEAT_COUNT_WIDTH = 7;

/** `cut`. It keeps the order of the input, whatever the order of the list. */
export function selectColumns(invocation: Invocation): Promise<number> {
  const { shell, args } = invocation;
  const { options, operands } = parseArguments(
    args,
    'c|characters= f|fields= d|delimiter= s|only-delimited complement',
  );
  const list = (options.get('f') ?? options.get('c'))?.at(-1);
  if (list === undefined) throw new CommandError('option -c or -f is needed');
  const delimiter = options.get('d')?.at(-1) ?? '\t';
  if (delimiter.length !== 1) throw new CommandError('the delimiter must be a single character');

  const ranges = list.split(',').map(parseRange);
  const isSelected = (_item: string, index: number): boolean =>
    ranges.some(({ first, last }) => first <= index + 1 && index + 1 <= last) !== options.has('complement');
  const cutLine = (line: string): string[] => {
    if (!options.has('f')) return [[...line].filter(isSelected).join('')];
    if (!line.includes(delimiter)) return options.has('s') ? [] : [line];
    return [line.split(delimiter).filter(isSelected).join(delimiter)];
  };
  return forEachOperand(invocation, defaultToStdin(operands), async (operand) => {
    for await (const lines of openOperand(shell, operand).readLineBatches(shell.signal))
      await printLines(shell, lines.flatMap(cutLine));
  });
}

/** `uniq`. */
export async function removeRepeatedLines({ shell, args }: Invocation): Promise<number> {
  const { options, operands } = parseArguments(args, 'c|count d|repeated u|unique i|ignore-case');
  if (operands.length > 1) throw new CommandError('an output file is not supported (use >)');
  const needsCount = ['c', 'd', 'u'].some((option) => options.has(option));
  const getKey = (line: string): string => (options.has('i') ? line.toLowerCase() : line);
  let group: { line: string; count: number } | undefined;
  const formatGroup = (): string[] => {
    if (!group || options.has(group.count === 1 ? 'd' : 'u')) return [];
    return [
      options.has('c') ? `${String(group.count).padStart(REPEAT_COUNT_WIDTH)} ${group.line}` : group.line,
    ];
  };
  /** Returns the lines to print. */
  const processLine = (line: string): string[] => {
    if (group && getKey(group.line) === getKey(line)) {
      group.count += 1;
      return [];
    }
    const outputLines = needsCount ? formatGroup() : [line];
    group = { line, count: 1 };
    return outputLines;
  };

  for await (const lines of openOperand(shell, operands[0] ?? STDIN_OPERAND).readLineBatches(shell.signal))
    await printLines(shell, lines.flatMap(processLine));
  return printLines(shell, needsCount ? formatGroup() : []);
}

/** `tac`. */
export function reverseLines(invocation: Invocation): Promise<number> {
  const { shell, args } = invocation;
  return forEachOperand(invocation, defaultToStdin(parseArguments(args, '').operands), async (operand) => {
    const lines = (await readOperandText(shell, operand)).split(/(?<=\n)/);
    await shell.writeOutput(lines.reverse().join(''));
  });
}

/** Parses `2`, `2-4`, `-4` or `2-`. */
function parseRange(text: string): { first: number; last: number } {
  const [firstText, lastText = firstText] = text.split('-');
  const range = { first: Number(firstText || 1), last: Number(lastText || Infinity) };
  if (!/^(\d+-?\d*|-\d+)$/.test(text) || range.first < 1 || range.last < range.first)
    throw new CommandError(`${text}: invalid range`);
  return range;
}
