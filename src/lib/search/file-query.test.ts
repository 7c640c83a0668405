import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseFileQuery } from './file-query';

test('a line and a column may follow the name', () => {
  assert.deepEqual(parseFileQuery('Cart.php:12:5'), {
    pattern: 'Cart.php',
    position: { line: 12, column: 5 },
  });
});

test('a line alone names no file', () => {
  assert.deepEqual(parseFileQuery(':12'), { pattern: '', position: { line: 12, column: 1 } });
});

test('a colon that awaits its line is not part of the name', () => {
  assert.deepEqual(parseFileQuery('Cart:'), { pattern: 'Cart', position: undefined });
});
