import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findConflictingRange, subtractRange } from './locked-ranges';

const createRange = (start, end, isExclusive = true) => ({ start, end, isExclusive });

test('adjacent exclusive ranges do not conflict', () => {
  assert.equal(findConflictingRange([createRange(0, 2)], createRange(2, 3)), undefined);
});

test('overlapping shared ranges do not conflict', () => {
  assert.equal(findConflictingRange([createRange(0, 2, false)], createRange(1, 3, false)), undefined);
});

test('a shared range conflicts with an exclusive one that overlaps it', () => {
  assert.deepEqual(findConflictingRange([createRange(0, 2)], createRange(1, 3, false)), createRange(0, 2));
});

test('unlocking the middle of a range splits it', () => {
  assert.deepEqual(subtractRange([createRange(0, 9)], createRange(3, 4)), [
    createRange(0, 3),
    createRange(4, 9),
  ]);
});
