import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { applyEdits, findLineEdits } from './line-edits';

test('the edits turn the old lines into the new ones', () => {
  const lines = fc.array(fc.constantFrom('a', 'b', 'c', ''), { maxLength: 30 });
  const property = fc.property(lines, lines, (oldLines, newLines) => {
    assert.deepEqual(applyEdits(oldLines, newLines, findLineEdits(oldLines, newLines)), newLines);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('an insertion among repeated lines takes the last position', () => {
  assert.deepEqual(findLineEdits([...'xkaabz'], [...'ykaaabw']).at(1), {
    oldStart: 4,
    oldEnd: 4,
    newStart: 4,
    newEnd: 5,
  });
});

test('a long file that is rewritten is one edit', () => {
  const createLines = (prefix) => Array.from({ length: 50_000 }, (_, index) => prefix + index);
  assert.equal(findLineEdits(createLines('old'), createLines('new')).length, 1);
});
