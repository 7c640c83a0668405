import type { DiffHunk } from '../../protocol/diff';

export interface DiffLine {
  kind: 'context' | 'added' | 'removed';
  text: string;
  oldNumber?: number;
  newNumber?: number;
  /** The text of the line that this one replaces, or that replaces it. */
  counterpartText?: string;
  lacksLineBreak?: boolean;
}

/** One row of a side-by-side diff. */
export interface LinePair {
  oldLine?: DiffLine;
  newLine?: DiffLine;
}

export function parseHunkLines(hunk: DiffHunk): DiffLine[] {
  const lines: DiffLine[] = [];
  let oldNumber = hunk.oldStart;
  let newNumber = hunk.newStart;
  for (const prefixedText of hunk.lines) {
    const text = prefixedText.slice(1);
    const previousLine = lines.at(-1);
    if (prefixedText.startsWith('+')) lines.push({ kind: 'added', text, newNumber: newNumber++ });
    else if (prefixedText.startsWith('-')) lines.push({ kind: 'removed', text, oldNumber: oldNumber++ });
    else if (prefixedText.startsWith('\\') && previousLine) previousLine.lacksLineBreak = true;
    else lines.push({ kind: 'context', text, oldNumber: oldNumber++, newNumber: newNumber++ });
  }

  for (const { oldLine, newLine } of pairLines(lines)) {
    if (!oldLine || !newLine || oldLine === newLine) continue;
    oldLine.counterpartText = newLine.text;
    newLine.counterpartText = oldLine.text;
  }
  return lines;
}

/** Puts each added line beside the removed line at the same offset of the same run of changes. */
export function pairLines(lines: DiffLine[]): LinePair[] {
  const pairs: LinePair[] = [];
  let unpairedIndex = 0;
  for (const line of lines) {
    if (line.kind === 'context') {
      unpairedIndex = pairs.push({ oldLine: line, newLine: line });
    } else if (line.kind === 'removed') {
      pairs.push({ oldLine: line });
    } else {
      pairs[unpairedIndex] = { ...pairs[unpairedIndex], newLine: line };
      unpairedIndex += 1;
    }
  }
  return pairs;
}
