/** One hunk of a unified diff. The hunks of `structuredPatch` and `parsePatch` in the `diff` package have this shape. */
export interface DiffHunk {
  /** The number of the hunk's first line in each version, from 1. */
  oldStart: number;
  newStart: number;
  /** The declaration that precedes the hunk. */
  heading?: string;
  /** Each starts with ' ', '+' or '-'. One that starts with '\' says that the line before it has no line break. */
  lines: string[];
}

export interface FileDiff {
  path: string;
  hunks: DiffHunk[];
  /** What the hunks cannot show, in the user's words: that the file is binary, for example. */
  note?: string;
}

export interface LineCounts {
  addedCount: number;
  removedCount: number;
}

export function countChangedLines(hunks: DiffHunk[]): LineCounts {
  const lines = hunks.flatMap((hunk) => hunk.lines);
  return {
    addedCount: lines.filter((line) => line.startsWith('+')).length,
    removedCount: lines.filter((line) => line.startsWith('-')).length,
  };
}
