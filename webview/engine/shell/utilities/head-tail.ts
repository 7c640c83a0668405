import { forEachOperand, type Invocation, parseInteger } from '../command';
import { sleep } from '../io/abort';
import { type Input, LINE_FEED } from '../io/input';
import { defaultToStdin, openOperand, STDIN_OPERAND } from '../io/open-stream';
import { createFileInput, FILE_CHUNK_BYTES } from '../io/streams';
import { concatenateBytes } from '../io/text-codec';
import { parseArguments, type ParsedArguments } from '../options';
import type { Shell } from '../shell';

interface Extent {
  unit: 'line' | 'byte';
  count: number;
  /** `tail -n +2` counts from the start, and `head -n -2` from the end. */
  sign: string | undefined;
}

const DEFAULT_LINE_COUNT = '10';
const FOLLOW_INTERVAL_MS = 100;

export function printHead(invocation: Invocation): Promise<number> {
  const { shell } = invocation;
  const { extent, paths, writeHeading } = parseInvocation(invocation, '');
  return forEachOperand(invocation, paths, async (path) => {
    const input = openOperand(shell, path);
    await writeHeading(path);
    if (extent.sign === '-') {
      const bytes = await input.readAllBytes(shell.signal);
      return shell.writeOutput(bytes.subarray(0, findTailOffset(bytes, extent)));
    }
    for await (const chunk of readHead(input, extent, shell.signal)) await shell.writeOutput(chunk);
  });
}

export async function printTail(invocation: Invocation): Promise<number> {
  const { shell } = invocation;
  const { extent, paths, options, writeHeading } = parseInvocation(invocation, 'f|F|follow');
  const printedSizes = new Map<string, number>();
  const exitCode = await forEachOperand(invocation, paths, async (path) => {
    const isFile = path !== STDIN_OPERAND && !path.startsWith('/dev/');
    const startOffset = isFile && extent.sign !== '+' ? await findFileTailOffset(shell, path, extent) : 0;
    const input = isFile ? createFileInput(shell.files, shell.resolvePath(path), startOffset) : shell.stdin;
    if (isFile) printedSizes.set(path, getFileSize(shell, path));
    await writeHeading(path);

    if (extent.sign === '+') await skipHead(input, { ...extent, count: extent.count - 1 }, shell.signal);
    else if (!isFile) return shell.writeOutput(await readTail(input, extent, shell.signal));
    for await (const chunk of input.readChunks(shell.signal)) await shell.writeOutput(chunk);
  });
  return options.has('f') && printedSizes.size > 0
    ? followFiles(shell, printedSizes, writeHeading)
    : exitCode;
}

function parseInvocation(
  { shell, args }: Invocation,
  extraSyntax: string,
): Pick<ParsedArguments, 'options'> & {
  extent: Extent;
  paths: string[];
  writeHeading: (path: string) => Promise<void>;
} {
  // `-5` is short for `-n 5`.
  const normalizedArguments = args.map((argument, index) =>
    /^-\w*[nc]$/.test(args[index - 1] ?? '') ? argument : argument.replace(/^-(?=\d+$)/, '-n'),
  );
  const { options, operands } = parseArguments(
    normalizedArguments,
    `n|lines= c|bytes= q|quiet ${extraSyntax}`,
  );
  const countText = (options.get('c') ?? options.get('n'))?.at(-1) ?? DEFAULT_LINE_COUNT;
  const extent: Extent = {
    unit: options.has('c') ? 'byte' : 'line',
    count: Math.abs(parseInteger(countText)),
    sign: /^[-+]/.exec(countText)?.[0],
  };

  let lastPath: string | undefined;
  const writeHeading = async (path: string): Promise<void> => {
    if (operands.length < 2 || options.has('q') || path === lastPath) return;
    await shell.writeOutput(`${lastPath === undefined ? '' : '\n'}==> ${path} <==\n`);
    lastPath = path;
  };
  return { extent, options, paths: defaultToStdin(operands), writeHeading };
}

/** Reads no further than `extent`, and leaves the rest in `input`. */
async function* readHead(
  input: Input,
  { unit, count }: Extent,
  signal: AbortSignal,
): AsyncGenerator<Uint8Array> {
  let remainingCount = count;
  if (remainingCount <= 0) return;
  for await (const chunk of input.readChunks(signal)) {
    let length = 0;
    for (; length < chunk.length && remainingCount > 0; length++) {
      if (unit === 'byte' || chunk[length] === LINE_FEED) remainingCount -= 1;
    }
    input.unreadBytes(chunk.subarray(length));
    yield chunk.subarray(0, length);
    if (remainingCount === 0) return;
  }
}

async function skipHead(input: Input, extent: Extent, signal: AbortSignal): Promise<void> {
  const chunks = readHead(input, extent, signal);
  while (!(await chunks.next()).done) continue;
}

async function readTail(input: Input, extent: Extent, signal: AbortSignal): Promise<Uint8Array> {
  let tail: Uint8Array = new Uint8Array();
  for await (const chunk of input.readChunks(signal)) {
    const bytes = concatenateBytes([tail, chunk]);
    tail = bytes.subarray(findTailOffset(bytes, extent));
  }
  return tail;
}

/** Returns 0 when `bytes` holds no more than `extent`. */
function findTailOffset(bytes: Uint8Array, { unit, count }: Extent): number {
  if (unit === 'byte') return Math.max(0, bytes.length - count);
  let offset = bytes.length;
  for (let lineCount = 0; lineCount < count && offset > 0; lineCount++) {
    offset = bytes.subarray(0, offset - 1).lastIndexOf(LINE_FEED) + 1;
  }
  return offset;
}

/** Reads a growing window at the end, so that the cost does not depend on the size of a log. */
async function findFileTailOffset(shell: Shell, path: string, extent: Extent): Promise<number> {
  for (let windowLength = FILE_CHUNK_BYTES; ; windowLength *= 2) {
    const windowOffset = Math.max(0, getFileSize(shell, path) - windowLength);
    const bytes = await createFileInput(shell.files, shell.resolvePath(path), windowOffset).readAllBytes(
      shell.signal,
    );
    const tailOffset = findTailOffset(bytes, extent);
    if (tailOffset > 0 || windowOffset === 0) return windowOffset + tailOffset;
  }
}

/** Follows each file by name. One that shrinks or is replaced by a shorter one is printed from its start. */
async function followFiles(
  shell: Shell,
  printedSizes: Map<string, number>,
  writeHeading: (path: string) => Promise<void>,
): Promise<never> {
  for (;;) {
    await sleep(FOLLOW_INTERVAL_MS, shell.signal);
    for (const [path, printedSize] of printedSizes) {
      const size = getFileSize(shell, path);
      let offset = size < printedSize ? 0 : printedSize;
      if (offset < size) {
        const input = createFileInput(shell.files, shell.resolvePath(path), offset);
        await writeHeading(path);
        for await (const chunk of input.readChunks(shell.signal)) {
          await shell.writeOutput(chunk);
          offset += chunk.length;
        }
      }
      printedSizes.set(path, offset);
    }
  }
}

function getFileSize(shell: Shell, path: string): number {
  return shell.files.findEntry(shell.resolvePath(path))?.status.size ?? 0;
}
