import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mergeLines } from './merge-lines';

/** Each character is a line. */
function mergeCharacters(...versions: string[]) {
  const [base, ours, theirs] = versions.map((version) => [...version].map((character) => `${character}\n`));
  const { text } = mergeLines(base, ours, theirs, { ours: '', theirs: '' });
  return text.replace(/([<=>])\1+ ?/g, '$1').replaceAll('\n', '');
}

test('separate changes are combined', () => assert.equal(mergeCharacters('abc', 'Xbc', 'abY'), 'XbY'));

test('the same change on both sides is made once', () =>
  assert.equal(mergeCharacters('abc', 'abXc', 'abXc'), 'abXc'));

test('changes to neighbouring lines conflict', () =>
  assert.equal(mergeCharacters('ab', 'Xb', 'aY'), '<Xb=aY>'));

test('lines that both sides add stay outside the markers', () =>
  assert.equal(mergeCharacters('a', 'SXE', 'SYE'), 'S<X=Y>E'));

test('conflicts up to three lines apart are joined', () =>
  assert.equal(mergeCharacters('abcde', 'XbcdX', 'YbcdY'), '<XbcdX=YbcdY>'));
