import type { IBuffer } from '@xterm/headless';
import { type FileLinkMatch, findFileLinks } from './file-links';
import { readSpans, type TerminalSpan } from './terminal-row';

/** How many rows before and after a row may hold the rest of a wrapped link. */
const MAX_WRAPPED_ROW_COUNT = 5;

/** Returns the spans of one row. They are split where a link starts or ends, also when that link wraps. */
export function readRow(buffer: IBuffer, rowIndex: number): TerminalSpan[] {
  const line = buffer.getLine(rowIndex);
  if (!line) return [];
  const spans = readSpans(line);
  const getText = (index: number): string => buffer.getLine(index)?.translateToString(true) ?? '';

  let textBefore = '';
  for (
    let index = rowIndex;
    index > rowIndex - MAX_WRAPPED_ROW_COUNT && buffer.getLine(index)?.isWrapped;
    index--
  ) {
    textBefore = getText(index - 1) + textBefore;
  }
  let textAfter = '';
  for (
    let index = rowIndex + 1;
    index <= rowIndex + MAX_WRAPPED_ROW_COUNT && buffer.getLine(index)?.isWrapped;
    index++
  ) {
    textAfter += getText(index);
  }

  const matches = findFileLinks(textBefore + spans.map(({ text }) => text).join('') + textAfter);
  let spanEndIndex = textBefore.length;
  return spans.flatMap((span) => {
    spanEndIndex += span.text.length;
    return splitAtLinks(span, spanEndIndex - span.text.length, matches);
  });
}

function splitAtLinks(span: TerminalSpan, spanIndex: number, matches: FileLinkMatch[]): TerminalSpan[] {
  const innerBoundaries = matches
    .flatMap(({ startIndex, endIndex }) => [startIndex, endIndex])
    .filter((index) => index > spanIndex && index < spanIndex + span.text.length);
  return [spanIndex, ...innerBoundaries].map((pieceIndex, position) => ({
    ...span,
    text: span.text.slice(pieceIndex - spanIndex, (innerBoundaries[position] ?? Infinity) - spanIndex),
    link: matches.find(({ startIndex, endIndex }) => startIndex <= pieceIndex && pieceIndex < endIndex)?.link,
  }));
}
