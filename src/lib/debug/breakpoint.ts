import type { BufferChange } from '../editor/tab-list';

export interface Breakpoint {
  id: string;
  /** Relative to the project root. */
  path: string;
  line: number;
  isEnabled: boolean;
  /** A PHP expression, or '' for none. */
  condition: string;
}

/** Returns the line on which the code of `line` stands after `change`. */
export function mapLine(line: number, { changes, previousText, text }: Omit<BufferChange, 'path'>): number {
  if (line > previousText.lines) return Math.min(line, text.lines);
  const { from, text: lineText } = previousText.line(line);
  const codeStart = from + Math.max(0, lineText.search(/\S/));

  let mappedLine = text.lineAt(changes.mapPos(codeStart, 1)).number;
  // A reload replaces whole blocks of lines. A line inside one keeps its distance from the block's start.
  changes.iterChangedRanges((previousStart, previousEnd, start, end) => {
    if (codeStart < previousStart || codeStart >= previousEnd) return;
    const distance = line - previousText.lineAt(previousStart).number;
    mappedLine = Math.min(text.lineAt(start).number + distance, text.lineAt(end).number);
  });
  return mappedLine;
}

/** Sorts by file and line, and keeps one breakpoint for each line. */
export function normalizeBreakpoints(breakpoints: Breakpoint[]): Breakpoint[] {
  const breakpointByLocation = new Map(
    breakpoints.map((breakpoint) => [`${breakpoint.line} ${breakpoint.path}`, breakpoint]),
  );
  return [...breakpointByLocation.values()].sort(
    (first, second) => first.path.localeCompare(second.path) || first.line - second.line,
  );
}
