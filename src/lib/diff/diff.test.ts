import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findChangedWords, markTokens } from './changed-words';
import { pairLines, parseHunkLines } from './diff-lines';

const parseLines = (...lines) => parseHunkLines({ oldStart: 4, newStart: 7, lines });

test('numbers each line in the versions that hold it', () => {
  const numbers = parseLines(' a', '-b', '+c', '+d', ' e').map((line) => [line.oldNumber, line.newNumber]);
  assert.deepEqual(numbers, [
    [4, 7],
    [5, undefined],
    [undefined, 8],
    [undefined, 9],
    [6, 10],
  ]);
});

test('attaches a missing line break to the line before the marker', () => {
  const lines = parseLines('-a', '\\ No newline at end of file', '+a');
  assert.deepEqual(
    lines.map((line) => line.lacksLineBreak),
    [true, undefined],
  );
});

test('pairs removed and added lines only within one run of changes', () => {
  const pairs = pairLines(parseLines('-a', '-b', '+c', ' d', '+e'));
  assert.deepEqual(
    pairs.map(({ oldLine, newLine }) => [oldLine?.text, newLine?.text]),
    [
      ['a', 'c'],
      ['b', undefined],
      ['d', 'd'],
      [undefined, 'e'],
    ],
  );
});

test('finds the changed word on each side', () => {
  const lines = parseLines('-return $total + 1;', '+return $sum + 1;');
  assert.deepEqual(lines.map(findChangedWords), [[[8, 13]], [[8, 11]]]);
});

test('marks no words of unrelated lines', () => {
  assert.deepEqual(parseLines('-return $total;', '+echo "done";').map(findChangedWords), [[], []]);
});

test('splits tokens at the edges of a marked range', () => {
  assert.deepEqual(markTokens([{ text: 'abc' }, { text: 'def' }], [[2, 4]]), [
    { text: 'ab', isMarked: false },
    { text: 'c', isMarked: true },
    { text: 'd', isMarked: true },
    { text: 'ef', isMarked: false },
  ]);
});
