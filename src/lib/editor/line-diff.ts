import { ChangeSet, type Text } from '@codemirror/state';
import { diffArrays } from 'diff';

/** `oldCount` lines from index `oldIndex` became `newCount` lines from index `newIndex`. */
export interface LineHunk {
  oldIndex: number;
  oldCount: number;
  newIndex: number;
  newCount: number;
}

/** The diff takes time in the square of the number of changed lines. Past this many, they form one hunk. */
const MAX_CHANGED_LINE_COUNT = 600;

export function diffLines(oldLines: string[], newLines: string[]): LineHunk[] {
  const { prefixLength, suffixLength } = measureCommonEnds(oldLines, newLines);
  const oldMiddle = oldLines.slice(prefixLength, oldLines.length - suffixLength);
  const newMiddle = newLines.slice(prefixLength, newLines.length - suffixLength);
  const parts = diffArrays(oldMiddle, newMiddle, { maxEditLength: MAX_CHANGED_LINE_COUNT }) ?? [
    { added: false, removed: true, count: oldMiddle.length },
    { added: true, removed: false, count: newMiddle.length },
  ];

  let hunk = { oldIndex: prefixLength, oldCount: 0, newIndex: prefixLength, newCount: 0 };
  const hunks = [hunk];
  for (const { added, removed, count } of parts) {
    if (removed) hunk.oldCount += count;
    else if (added) hunk.newCount += count;
    else {
      const oldIndex = hunk.oldIndex + hunk.oldCount + count;
      hunk = { oldIndex, oldCount: 0, newIndex: hunk.newIndex + hunk.newCount + count, newCount: 0 };
      hunks.push(hunk);
    }
  }
  return hunks.filter(({ oldCount, newCount }) => oldCount + newCount > 0);
}

/** Returns small changes that turn `oldText` into `newText`, so that the caret and marks between them stay put. */
export function diffTexts(oldText: Text, newText: Text): ChangeSet {
  const changes = diffLines(oldText.toJSON(), newText.toJSON()).map((hunk) => {
    const oldRange = getRangeWithLineBreaks(oldText, hunk.oldIndex, hunk.oldCount);
    const oldContent = oldText.sliceString(...oldRange);
    const newContent = newText.sliceString(...getRangeWithLineBreaks(newText, hunk.newIndex, hunk.newCount));
    const { prefixLength, suffixLength } = measureCommonEnds(oldContent, newContent);
    return {
      from: oldRange[0] + prefixLength,
      to: oldRange[1] - suffixLength,
      insert: newContent.slice(prefixLength, newContent.length - suffixLength),
    };
  });
  return ChangeSet.of(changes, oldText.length);
}

/** From the end of the previous line to the start of the next one. */
function getRangeWithLineBreaks(text: Text, lineIndex: number, lineCount: number): [number, number] {
  const nextLineNumber = lineIndex + lineCount + 1;
  return [
    lineIndex === 0 ? 0 : text.line(lineIndex).to,
    nextLineNumber > text.lines ? text.length : text.line(nextLineNumber).from,
  ];
}

function measureCommonEnds(
  first: ArrayLike<string>,
  second: ArrayLike<string>,
): { prefixLength: number; suffixLength: number } {
  const maxLength = Math.min(first.length, second.length);
  let prefixLength = 0;
  while (prefixLength < maxLength && first[prefixLength] === second[prefixLength]) prefixLength++;
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxLength &&
    first[first.length - suffixLength - 1] === second[second.length - suffixLength - 1]
  ) {
    suffixLength++;
  }
  return { prefixLength, suffixLength };
}
