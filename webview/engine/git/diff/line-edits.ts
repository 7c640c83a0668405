import { diffArrays } from 'diff';

/** Replaces the old lines from `oldStart` up to `oldEnd` with the new lines from `newStart` up to `newEnd`. */
export interface LineEdit {
  oldStart: number;
  oldEnd: number;
  newStart: number;
  newEnd: number;
}

/** The search takes time in the square of this. Beyond it, all between the first and last difference is one edit. */
const MAX_EDIT_LENGTH = 3000;

export function findLineEdits(oldLines: string[], newLines: string[]): LineEdit[] {
  const edits: LineEdit[] = [];
  let oldStart = 0;
  let newStart = 0;
  const matches = findMatchingLines(oldLines, newLines);
  matches.push([oldLines.length, newLines.length]);
  for (const [oldEnd, newEnd] of matches) {
    if (oldEnd > oldStart || newEnd > newStart) edits.push({ oldStart, oldEnd, newStart, newEnd });
    oldStart = oldEnd + 1;
    newStart = newEnd + 1;
  }
  return normalizeEdits(edits, oldLines, newLines);
}

type LineMatch = [oldIndex: number, newIndex: number];

function findMatchingLines(oldLines: string[], newLines: string[]): LineMatch[] {
  const maxCount = Math.min(oldLines.length, newLines.length);
  let prefixCount = 0;
  while (prefixCount < maxCount && oldLines[prefixCount] === newLines[prefixCount]) prefixCount += 1;
  let suffixCount = 0;
  while (
    prefixCount + suffixCount < maxCount &&
    oldLines.at(-1 - suffixCount) === newLines.at(-1 - suffixCount)
  )
    suffixCount += 1;

  const oldEnd = oldLines.length - suffixCount;
  const newEnd = newLines.length - suffixCount;
  const middleMatches = searchMatches(
    oldLines.slice(prefixCount, oldEnd),
    newLines.slice(prefixCount, newEnd),
  );
  return [
    ...Array.from({ length: prefixCount }, (_, index): LineMatch => [index, index]),
    ...middleMatches.map(([oldIndex, newIndex]): LineMatch => [
      prefixCount + oldIndex,
      prefixCount + newIndex,
    ]),
    ...Array.from({ length: suffixCount }, (_, index): LineMatch => [oldEnd + index, newEnd + index]),
  ];
}

/** A line that only one version has cannot match, and leaving those out makes a rewritten file cheap. */
function searchMatches(oldLines: string[], newLines: string[]): LineMatch[] {
  const selectShared = (lines: string[], otherLines: Set<string>): { line: string; index: number }[] =>
    lines.map((line, index) => ({ line, index })).filter(({ line }) => otherLines.has(line));
  const oldCandidates = selectShared(oldLines, new Set(newLines));
  const newCandidates = selectShared(newLines, new Set(oldLines));
  const runs = diffArrays(oldCandidates, newCandidates, {
    comparator: (first, second) => first.line === second.line,
    maxEditLength: MAX_EDIT_LENGTH,
  });

  const matches: LineMatch[] = [];
  let oldPosition = 0;
  let newPosition = 0;
  for (const { added, removed, count } of runs ?? []) {
    for (let step = 0; step < count; step++) {
      const oldCandidate = added ? undefined : oldCandidates[oldPosition++];
      const newCandidate = removed ? undefined : newCandidates[newPosition++];
      if (oldCandidate && newCandidate) matches.push([oldCandidate.index, newCandidate.index]);
    }
  }
  return matches;
}

/**
 * Among repeated lines, an insertion or a deletion fits in several positions. As in Git, it joins a neighbouring
 * edit where it can, and otherwise takes the last position, so that both sides of a merge choose alike.
 */
function normalizeEdits(edits: LineEdit[], oldLines: string[], newLines: string[]): LineEdit[] {
  const countSlidingSteps = (edit: LineEdit, direction: 1 | -1, maxCount: number): number => {
    const isInsertion = edit.oldStart === edit.oldEnd;
    if (!isInsertion && edit.newStart !== edit.newEnd) return 0;
    const [lines, start, end] = isInsertion
      ? [newLines, edit.newStart, edit.newEnd]
      : [oldLines, edit.oldStart, edit.oldEnd];
    let count = 0;
    const getOffset = (): number => (direction === 1 ? count : -1 - count);
    while (count < maxCount && lines[start + getOffset()] === lines[end + getOffset()]) count += 1;
    return count;
  };

  const normalizedEdits: LineEdit[] = [];
  for (const [index, originalEdit] of edits.entries()) {
    let edit = originalEdit;
    const previousEdit = normalizedEdits.at(-1);
    const gapBefore = edit.oldStart - (previousEdit?.oldEnd ?? 0);
    if (previousEdit && countSlidingSteps(edit, -1, gapBefore) === gapBefore) {
      normalizedEdits.pop();
      edit = { ...previousEdit, oldEnd: edit.oldEnd - gapBefore, newEnd: edit.newEnd - gapBefore };
    }
    const gapAfter = (edits[index + 1]?.oldStart ?? oldLines.length) - edit.oldEnd;
    normalizedEdits.push(shiftEdit(edit, countSlidingSteps(edit, 1, gapAfter)));
  }
  return normalizedEdits;
}

function shiftEdit({ oldStart, oldEnd, newStart, newEnd }: LineEdit, count: number): LineEdit {
  return {
    oldStart: oldStart + count,
    oldEnd: oldEnd + count,
    newStart: newStart + count,
    newEnd: newEnd + count,
  };
}

/** Returns the old lines with only `edits` made. */
export function applyEdits(oldLines: string[], newLines: string[], edits: LineEdit[]): string[] {
  const parts: string[][] = [];
  let oldIndex = 0;
  for (const { oldStart, oldEnd, newStart, newEnd } of edits) {
    parts.push(oldLines.slice(oldIndex, oldStart), newLines.slice(newStart, newEnd));
    oldIndex = oldEnd;
  }
  return [...parts, oldLines.slice(oldIndex)].flat();
}
