import { structuredPatch, type StructuredPatchHunk } from 'diff';
import { type Invocation, printLines } from '../command';
import { CommandError, USAGE_EXIT_CODE } from '../errors';
import { readOperandText } from '../io/open-stream';
import { parseArguments } from '../options';

const CONTEXT_LINE_COUNT = 3;

/** `diff`. Returns 1 when the files differ, and 2 when one cannot be read. */
export async function compareFiles({ shell, name, args }: Invocation): Promise<number> {
  const { options, operands } = parseArguments(args, 'u|unified q|brief L|label=');
  if (operands.length !== 2) throw new CommandError('two files expected', USAGE_EXIT_CODE);

  const texts: string[] = [];
  try {
    for (const operand of operands) texts.push(await readOperandText(shell, operand));
  } catch (error) {
    await shell.reportFailure(name, error);
    return USAGE_EXIT_CODE;
  }
  const [oldText = '', newText = ''] = texts;
  if (oldText === newText) return 0;

  const [oldLabel = operands[0], newLabel = operands[1]] = options.get('L') ?? [];
  if (options.has('q')) {
    await printLines(shell, [`Files ${oldLabel} and ${newLabel} differ`]);
  } else if (options.has('u')) {
    const { hunks } = structuredPatch('', '', oldText, newText, '', '', { context: CONTEXT_LINE_COUNT });
    await printLines(shell, [`--- ${oldLabel}`, `+++ ${newLabel}`, ...hunks.flatMap(formatUnifiedHunk)]);
  } else {
    const { hunks } = structuredPatch('', '', oldText, newText, '', '', { context: 0 });
    await printLines(shell, hunks.flatMap(formatNormalHunk));
  }
  return 1;
}

function formatNormalHunk({ oldStart, oldLines, newStart, newLines, lines }: StructuredPatchHunk): string[] {
  const formatSpan = (startLine: number, lineCount: number): string =>
    `${lineCount > 1 ? `${startLine},` : ''}${startLine + lineCount - 1}`;
  const action = oldLines === 0 ? 'a' : newLines === 0 ? 'd' : 'c';
  const firstAddedIndex = lines.findIndex((line) => line.startsWith('+'));
  const body = lines.map((line) => line.replace(/^-/, '< ').replace(/^\+/, '> '));
  if (action === 'c') body.splice(firstAddedIndex, 0, '---');
  return [formatSpan(oldStart, oldLines) + action + formatSpan(newStart, newLines), ...body];
}

function formatUnifiedHunk({ oldStart, oldLines, newStart, newLines, lines }: StructuredPatchHunk): string[] {
  return [`@@ -${formatRange(oldStart, oldLines)} +${formatRange(newStart, newLines)} @@`, ...lines];
}

/** An empty range is named by the line before it. */
function formatRange(startLine: number, lineCount: number): string {
  if (lineCount === 1) return String(startLine);
  return `${lineCount === 0 ? startLine - 1 : startLine},${lineCount}`;
}
