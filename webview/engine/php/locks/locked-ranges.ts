import type { LockedRange } from '../../../../src/protocol/locks';

export function findConflictingRange(ranges: LockedRange[], requested: LockedRange): LockedRange | undefined {
  return ranges.find(
    ({ start, end, isExclusive }) =>
      start < requested.end && requested.start < end && (isExclusive || requested.isExclusive),
  );
}

/** Returns `ranges` without the bytes of `removed`. A range that surrounds them is split. */
export function subtractRange(ranges: LockedRange[], removed: LockedRange): LockedRange[] {
  return ranges
    .flatMap((range) => [
      { ...range, end: Math.min(range.end, removed.start) },
      { ...range, start: Math.max(range.start, removed.end) },
    ])
    .filter(({ start, end }) => start < end);
}
