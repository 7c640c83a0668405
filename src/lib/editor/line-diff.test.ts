import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Text } from '@codemirror/state';
import fc from 'fast-check';
import { diffTexts } from './line-diff';

test('the changes between any two texts turn the first into the second', () => {
  const anyText = fc
    .array(fc.constantFrom('', 'a', 'b', 'ab'), { minLength: 1 })
    .map((lines) => Text.of(lines));
  fc.assert(
    fc.property(anyText, anyText, (oldText, newText) =>
      diffTexts(oldText, newText).apply(oldText).eq(newText),
    ),
    { seed: 1, numRuns: 5000 },
  );
});

test('a position between two changed lines stays on its text', () => {
  const changes = diffTexts(Text.of(['a', 'kept', 'b']), Text.of(['aaa', 'kept', 'c']));
  assert.equal(changes.mapPos('a\nke'.length), 'aaa\nke'.length);
});

test('texts that differ in thousands of lines still give the right result', () => {
  const createLines = (word) => Text.of(Array.from({ length: 20_000 }, (_, index) => `${word} ${index}`));
  const [oldText, newText] = [createLines('old'), createLines('new')];
  assert.ok(diffTexts(oldText, newText).apply(oldText).eq(newText));
});
