import type { DiffHunk, LineCounts } from '../../../../src/protocol/diff';
import { fromByteString, splitLines } from '../storage/bytes';
import { applyEdits, findLineEdits, type LineEdit } from './line-edits';

export const DEFAULT_CONTEXT_LINE_COUNT = 3;

const MAX_HEADING_LENGTH = 80;

/** The differences between two versions of a text. All of its lines are byte strings. */
export class TextDiff {
  private readonly oldLines: string[];
  private readonly newLines: string[];
  private readonly editsByHunk: LineEdit[][] = [];

  constructor(
    oldContent: Uint8Array,
    newContent: Uint8Array,
    private readonly contextLineCount: number = DEFAULT_CONTEXT_LINE_COUNT,
  ) {
    this.oldLines = splitLines(oldContent);
    this.newLines = splitLines(newContent);
    let previousEnd = -Infinity;
    for (const edit of findLineEdits(this.oldLines, this.newLines)) {
      if (edit.oldStart - previousEnd > 2 * contextLineCount) this.editsByHunk.push([]);
      this.editsByHunk.at(-1)?.push(edit);
      previousEnd = edit.oldEnd;
    }
  }

  countLines(): LineCounts {
    const edits = this.editsByHunk.flat();
    return {
      addedCount: edits.reduce((count, edit) => count + edit.newEnd - edit.newStart, 0),
      removedCount: edits.reduce((count, edit) => count + edit.oldEnd - edit.oldStart, 0),
    };
  }

  /** A hunk's heading is the nearest line above it that `headingPattern` matches. */
  listHunks(headingPattern: RegExp): DiffHunk[] {
    let heading: string | undefined;
    let searchedCount = 0;
    return this.editsByHunk.map((edits) => {
      const hunk = this.createHunk(edits);
      const precedingLines = this.oldLines.slice(searchedCount, hunk.oldStart - 1).reverse();
      searchedCount = hunk.oldStart - 1;
      heading = precedingLines.find((line) => headingPattern.test(line)) ?? heading;
      return { ...hunk, heading: heading?.trimStart().slice(0, MAX_HEADING_LENGTH).trimEnd() };
    });
  }

  /** Returns the old content with only the selected hunks applied. */
  applyHunks(isSelected: (hunkIndex: number) => boolean): Uint8Array {
    const edits = this.editsByHunk.filter((_, hunkIndex) => isSelected(hunkIndex)).flat();
    return fromByteString(applyEdits(this.oldLines, this.newLines, edits).join(''));
  }

  private createHunk(edits: LineEdit[]): DiffHunk {
    const { oldLines, newLines, contextLineCount } = this;
    const { oldStart = 0, newStart = 0 } = edits[0] ?? {};
    const leadingCount = Math.min(contextLineCount, oldStart);
    const parts: string[][] = [];
    let oldIndex = oldStart - leadingCount;
    for (const edit of edits) {
      parts.push(
        prefixLines(' ', oldLines.slice(oldIndex, edit.oldStart)),
        prefixLines('-', oldLines.slice(edit.oldStart, edit.oldEnd)),
        prefixLines('+', newLines.slice(edit.newStart, edit.newEnd)),
      );
      oldIndex = edit.oldEnd;
    }
    parts.push(prefixLines(' ', oldLines.slice(oldIndex, oldIndex + contextLineCount)));
    return {
      oldStart: oldStart - leadingCount + 1,
      newStart: newStart - leadingCount + 1,
      lines: parts.flat(),
    };
  }
}

function prefixLines(prefix: string, lines: string[]): string[] {
  return lines.flatMap((line) =>
    line.endsWith('\n') ? [prefix + line.slice(0, -1)] : [prefix + line, '\\ No newline at end of file'],
  );
}
