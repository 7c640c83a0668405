import { forEachOperand, type Invocation, printLines } from '../command';
import { type Input, LINE_FEED } from '../io/input';
import { defaultToStdin, openOperand, openStream, STDIN_OPERAND } from '../io/open-stream';
import type { Stream } from '../io/streams';
import { parseArguments } from '../options';

const LINE_NUMBER_WIDTH = 6;
/** Lines, words, characters and bytes, in the order in which `wc` prints them. */
const COUNT_OPTIONS = ['l', 'w', 'm', 'c'] as const;
/** The width of a column of `wc` when the size of the input is not known in advance. */
const STDIN_COUNT_WIDTH = 7;
const SPACE_BYTES = new Set(new TextEncoder().encode(' \t\n\v\f\r'));

type Counts = Record<(typeof COUNT_OPTIONS)[number], number>;

export function concatenateFiles(invocation: Invocation): Promise<number> {
  const { shell, args } = invocation;
  const { options, operands } = parseArguments(args, 'n|number');
  let lineNumber = 0;
  return forEachOperand(invocation, defaultToStdin(operands), async (operand) => {
    const input = openOperand(shell, operand);
    if (!options.has('n')) {
      for await (const chunk of input.readChunks(shell.signal)) await shell.writeOutput(chunk);
      return;
    }
    for (let line = await input.readLine(shell.signal); line; line = await input.readLine(shell.signal)) {
      await shell.writeOutput(`${String(++lineNumber).padStart(LINE_NUMBER_WIDTH)}\t${line}`);
    }
  });
}

export async function duplicateInput(invocation: Invocation): Promise<number> {
  const { shell, args } = invocation;
  const { options, operands } = parseArguments(args, 'a|append');
  const streams: Stream[] = [];
  const exitCode = await forEachOperand(invocation, operands, (operand) =>
    streams.push(openStream(shell, operand, options.has('a') ? 'append' : 'truncate')),
  );
  for await (const chunk of shell.stdin.readChunks(shell.signal)) {
    for (const stream of streams) await stream.writeBytes?.(chunk);
    await shell.writeOutput(chunk);
  }
  return exitCode;
}

export async function countContent(invocation: Invocation): Promise<number> {
  const { shell, args } = invocation;
  const { options, operands } = parseArguments(args, 'l|lines w|words m|chars c|bytes');
  const columns = COUNT_OPTIONS.filter((option) => (options.size > 0 ? options.has(option) : option !== 'm'));
  const paths = defaultToStdin(operands);
  const totals: Counts = { l: 0, w: 0, m: 0, c: 0 };
  const rows: { counts: Counts; label: string }[] = [];

  const exitCode = await forEachOperand(invocation, paths, async (path) => {
    const counts = await countInput(openOperand(shell, path), shell.signal);
    for (const option of COUNT_OPTIONS) totals[option] += counts[option];
    rows.push({ counts, label: operands.length > 0 ? ` ${path}` : '' });
  });
  if (paths.length > 1) rows.push({ counts: totals, label: ' total' });

  const alignedWidth = paths.includes(STDIN_OPERAND) ? STDIN_COUNT_WIDTH : String(totals.c).length;
  const width = columns.length === 1 && paths.length === 1 ? 0 : alignedWidth;
  await printLines(
    shell,
    rows.map(
      ({ counts, label }) =>
        columns.map((option) => String(counts[option]).padStart(width)).join(' ') + label,
    ),
  );
  return exitCode;
}

async function countInput(input: Input, signal: AbortSignal): Promise<Counts> {
  const counts: Counts = { l: 0, w: 0, m: 0, c: 0 };
  let isAfterSpace = true;
  for await (const chunk of input.readChunks(signal)) {
    counts.c += chunk.length;
    for (const byte of chunk) {
      const isSpace = SPACE_BYTES.has(byte);
      const isUtf8Continuation = (byte & 0xc0) === 0x80;
      if (byte === LINE_FEED) counts.l += 1;
      if (isAfterSpace && !isSpace) counts.w += 1;
      if (!isUtf8Continuation) counts.m += 1;
      isAfterSpace = isSpace;
    }
  }
  return counts;
}
