import { PAGE_SIZE } from './dbgp/dbgp-client';

/** The children from index `start` up to, but not including, `end`. */
export interface ChildRange {
  start: number;
  end: number;
}

/** Divides `range` into about a page of parts, so that a few taps reach any item of a huge array. */
export function divideRange({ start, end }: ChildRange): ChildRange[] {
  let partLength = PAGE_SIZE;
  while (end - start > partLength * PAGE_SIZE) partLength *= PAGE_SIZE;

  const parts: ChildRange[] = [];
  for (let boundary = start - (start % partLength); boundary < end; boundary += partLength) {
    parts.push({ start: Math.max(boundary, start), end: Math.min(boundary + partLength, end) });
  }
  return parts;
}
