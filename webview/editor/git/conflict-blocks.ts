import type { ChangeSpec, Text } from '@codemirror/state';

export type ConflictChoice = 'ours' | 'theirs' | 'both';

/** The numbers of the marker lines. */
export interface ConflictBlock {
  startLine: number;
  /** The `|||||||` line of Git's diff3 style, or else the separator. */
  oursEndLine: number;
  separatorLine: number;
  endLine: number;
}

export function findConflictBlocks(text: Text): ConflictBlock[] {
  const blocks: ConflictBlock[] = [];
  let open: Partial<ConflictBlock> = {};
  let lineNumber = 0;
  for (const line of text.iterLines()) {
    lineNumber += 1;
    const { startLine, oursEndLine, separatorLine } = open;
    // It is as long as the first marker, which tells it from the underline of a heading.
    const separator = startLine && '='.repeat(text.line(startLine).text.indexOf(' '));
    if (/^<{7,} /.test(line)) open = { startLine: lineNumber };
    else if (line.startsWith('|||||||')) open = { oursEndLine: lineNumber, ...open };
    else if (line === separator) open = { oursEndLine: lineNumber, separatorLine: lineNumber, ...open };
    else if (/^>{7,} /.test(line) && startLine && oursEndLine && separatorLine) {
      blocks.push({ startLine, oursEndLine, separatorLine, endLine: lineNumber });
      open = {};
    }
  }
  return blocks;
}

/** Returns the change that replaces the block with the chosen lines. */
export function resolveBlock(text: Text, block: ConflictBlock, choice: ConflictChoice): ChangeSpec {
  const sliceBetween = (firstMarkerLine: number, secondMarkerLine: number): string =>
    text.sliceString(text.line(firstMarkerLine + 1).from, text.line(secondMarkerLine).from);
  const ours = choice === 'theirs' ? '' : sliceBetween(block.startLine, block.oursEndLine);
  const theirs = choice === 'ours' ? '' : sliceBetween(block.separatorLine, block.endLine);
  return {
    from: text.line(block.startLine).from,
    to: Math.min(text.line(block.endLine).to + 1, text.length),
    insert: ours + theirs,
  };
}
