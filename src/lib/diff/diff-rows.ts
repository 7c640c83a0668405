import type { DiffHunk, FileDiff } from '../../protocol/diff';
import { type DiffLine, type LinePair, pairLines, parseHunkLines } from './diff-lines';

/** One row of the virtualised list that shows diffs. */
export type DiffRow = { file: FileDiff } & (
  | { type: 'fileHeader' }
  | { type: 'note' }
  | { type: 'hunkHeader'; hunkIndex: number; rangeLabel: string; heading?: string }
  | { type: 'line'; line: DiffLine }
  | { type: 'pair'; pair: LinePair }
  | { type: 'hunkFooter' }
);

interface DiffLayout {
  isSideBySide: boolean;
  hasFileHeaders: boolean;
}

export function createDiffRows(files: FileDiff[], { isSideBySide, hasFileHeaders }: DiffLayout): DiffRow[] {
  return files.flatMap((file): DiffRow[] => [
    ...(hasFileHeaders ? [{ type: 'fileHeader', file } as const] : []),
    ...(file.note ? [{ type: 'note', file } as const] : []),
    ...file.hunks.flatMap((hunk, hunkIndex) => createHunkRows(file, hunk, hunkIndex, isSideBySide)),
  ]);
}

function createHunkRows(file: FileDiff, hunk: DiffHunk, hunkIndex: number, isSideBySide: boolean): DiffRow[] {
  const lines = parseHunkLines(hunk);
  const lineRows = isSideBySide
    ? pairLines(lines).map((pair): DiffRow => ({ type: 'pair', file, pair }))
    : lines.map((line): DiffRow => ({ type: 'line', file, line }));
  return [
    { type: 'hunkHeader', file, hunkIndex, rangeLabel: formatRange(lines), heading: hunk.heading },
    ...lineRows,
    { type: 'hunkFooter', file },
  ];
}

/** Uses the numbers of the new version, unless the hunk has no line in it. */
function formatRange(lines: DiffLine[]): string {
  const newNumbers = lines.flatMap((line) => line.newNumber ?? []);
  const numbers = newNumbers.length > 0 ? newNumbers : lines.flatMap((line) => line.oldNumber ?? []);
  return numbers.length > 1 ? `Lines ${numbers[0]}–${numbers.at(-1)}` : `Line ${numbers[0] ?? 1}`;
}
