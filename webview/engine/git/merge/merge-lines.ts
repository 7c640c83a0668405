import { applyEdits, findLineEdits, type LineEdit } from '../diff/line-edits';

/** The names that follow the conflict markers. */
export interface MergeLabels {
  ours: string;
  theirs: string;
  /** Makes the markers one character longer, for a result that is merged again. */
  isNested?: boolean;
}

type Segment =
  /** `shared` lines are in both sides, and `resolved` lines are the change of one side. */
  | { type: 'shared' | 'resolved'; lines: string[] }
  | { type: 'conflict'; ourLines: string[]; theirLines: string[] };

/** A range of base lines, with the edits of each side that overlap or touch within it. */
interface Region {
  start: number;
  end: number;
  ours: LineEdit[];
  theirs: LineEdit[];
}

const MARKER_LENGTH = 7;
/** As in Git, two conflicts with no more than this between them become one. */
const MAX_JOINED_GAP_LINE_COUNT = 3;

/** A three-way merge that finds the same conflicts as Git, and marks them in the same way. */
export function mergeLines(
  baseLines: string[],
  ourLines: string[],
  theirLines: string[],
  labels: MergeLabels,
): { text: string; hasConflicts: boolean } {
  const segments: Segment[] = [];
  let baseIndex = 0;
  for (const region of findRegions(
    findLineEdits(baseLines, ourLines),
    findLineEdits(baseLines, theirLines),
  )) {
    addSegment(segments, { type: 'shared', lines: baseLines.slice(baseIndex, region.start) });
    baseIndex = region.end;
    const ourPart = readRegion(region, baseLines, ourLines, region.ours);
    const theirPart = readRegion(region, baseLines, theirLines, region.theirs);
    if (region.ours.length > 0 && region.theirs.length > 0) addDifferences(segments, ourPart, theirPart);
    else addSegment(segments, { type: 'resolved', lines: region.ours.length > 0 ? ourPart : theirPart });
  }
  addSegment(segments, { type: 'shared', lines: baseLines.slice(baseIndex) });

  const lineBreak = [ourLines, theirLines].every(([line = '\r\n']) => line.endsWith('\r\n')) ? '\r\n' : '\n';
  return {
    text: segments.map((segment) => formatSegment(segment, labels, lineBreak)).join(''),
    hasConflicts: segments.some(({ type }) => type === 'conflict'),
  };
}

function findRegions(ourEdits: LineEdit[], theirEdits: LineEdit[]): Region[] {
  const sidedEdits = [
    ...ourEdits.map((edit) => ({ side: 'ours' as const, edit })),
    ...theirEdits.map((edit) => ({ side: 'theirs' as const, edit })),
  ].sort((first, second) => first.edit.oldStart - second.edit.oldStart);

  const regions: Region[] = [];
  for (const { side, edit } of sidedEdits) {
    let region = regions.at(-1);
    if (!region || edit.oldStart > region.end) {
      region = { start: edit.oldStart, end: edit.oldEnd, ours: [], theirs: [] };
      regions.push(region);
    }
    region.end = Math.max(region.end, edit.oldEnd);
    region[side].push(edit);
  }
  return regions;
}

/** Returns what one side has in place of the region. */
function readRegion(
  { start, end }: Region,
  baseLines: string[],
  sideLines: string[],
  edits: LineEdit[],
): string[] {
  const localEdits = edits.map((edit) => ({
    ...edit,
    oldStart: edit.oldStart - start,
    oldEnd: edit.oldEnd - start,
  }));
  return applyEdits(baseLines.slice(start, end), sideLines, localEdits);
}

/** Both sides have changed a region. Only the lines in which they differ from each other conflict. */
function addDifferences(segments: Segment[], ourLines: string[], theirLines: string[]): void {
  let ourIndex = 0;
  for (const { oldStart, oldEnd, newStart, newEnd } of findLineEdits(ourLines, theirLines)) {
    addSegment(segments, { type: 'shared', lines: ourLines.slice(ourIndex, oldStart) });
    addSegment(segments, {
      type: 'conflict',
      ourLines: ourLines.slice(oldStart, oldEnd),
      theirLines: theirLines.slice(newStart, newEnd),
    });
    ourIndex = oldEnd;
  }
  addSegment(segments, { type: 'shared', lines: ourLines.slice(ourIndex) });
}

function addSegment(segments: Segment[], segment: Segment): void {
  const last = segments.at(-1);
  const beforeLast = segments.at(-2);
  const isGapShort = last?.type === 'shared' && last.lines.length <= MAX_JOINED_GAP_LINE_COUNT;
  if (segment.type === 'shared' && last?.type === 'shared') {
    last.lines = last.lines.concat(segment.lines);
  } else if (segment.type === 'conflict' && beforeLast?.type === 'conflict' && isGapShort) {
    segments.pop();
    beforeLast.ourLines = beforeLast.ourLines.concat(last.lines, segment.ourLines);
    beforeLast.theirLines = beforeLast.theirLines.concat(last.lines, segment.theirLines);
  } else {
    segments.push(segment);
  }
}

function formatSegment(segment: Segment, labels: MergeLabels, lineBreak: string): string {
  if (segment.type !== 'conflict') return segment.lines.join('');
  const markerLength = labels.isNested ? MARKER_LENGTH + 1 : MARKER_LENGTH;
  return [
    `${'<'.repeat(markerLength)} ${labels.ours}`,
    ...segment.ourLines,
    '='.repeat(markerLength),
    ...segment.theirLines,
    `${'>'.repeat(markerLength)} ${labels.theirs}`,
  ]
    .map((line) => (line.endsWith('\n') ? line : line + lineBreak))
    .join('');
}

/** Returns the number of each block's first line. A block that has lost that marker counts by its last one. */
export function findConflictLines(text: string): number[] {
  const findMarkers = (pattern: RegExp): number[] =>
    text.split('\n').flatMap((line, index) => (pattern.test(line) ? index + 1 : []));
  const startLines = findMarkers(/^<{7,} /);
  return startLines.length > 0 ? startLines : findMarkers(/^>{7,} /);
}
