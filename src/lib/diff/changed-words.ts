import { diffWordsWithSpace } from 'diff';
import type { DiffLine } from './diff-lines';

export type TextRange = [start: number, end: number];

/** Bounds the work that one row does on the UI thread. */
const MAX_COMPARED_LENGTH = 500;
const MAX_WORD_EDIT_COUNT = 40;
/** Lines that share less than this are unrelated, and marking nearly all of their words would only distract. */
const MIN_SHARED_FRACTION = 0.4;

/** Returns the parts of `line.text` that its counterpart lacks. */
export function findChangedWords({ kind, text, counterpartText }: DiffLine): TextRange[] {
  if (counterpartText === undefined) return [];
  const longerLength = Math.max(text.trim().length, counterpartText.trim().length);
  if (longerLength > MAX_COMPARED_LENGTH) return [];

  const [oldText, newText] = kind === 'added' ? [counterpartText, text] : [text, counterpartText];
  const parts = diffWordsWithSpace(oldText, newText, { maxEditLength: MAX_WORD_EDIT_COUNT }) ?? [];
  const ranges: TextRange[] = [];
  let sharedText = '';
  let offset = 0;
  for (const { value, added, removed } of parts) {
    if (kind === 'added' ? removed : added) continue;
    if (added || removed) ranges.push([offset, offset + value.length]);
    else sharedText += value;
    offset += value.length;
  }
  return sharedText.trim().length >= longerLength * MIN_SHARED_FRACTION ? ranges : [];
}

/** Splits consecutive `tokens` so that each part lies wholly inside or outside `ranges`. */
export function markTokens<Token extends { text: string }>(
  tokens: Token[],
  ranges: TextRange[],
): (Token & { isMarked: boolean })[] {
  let nextStart = 0;
  return tokens.flatMap((token) => {
    const start = nextStart;
    nextStart += token.text.length;
    const partStarts = [start, ...ranges.flat().filter((offset) => offset > start && offset < nextStart)];
    return partStarts.map((partStart, index) => ({
      ...token,
      text: token.text.slice(partStart - start, (partStarts[index + 1] ?? nextStart) - start),
      isMarked: ranges.some(([rangeStart, rangeEnd]) => partStart >= rangeStart && partStart < rangeEnd),
    }));
  });
}
