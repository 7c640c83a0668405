import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rankPaths } from './rank-paths';

const PATHS = ['src/Catalog/Product.php', 'src/Catalog/Catalog.php', 'tests/Product.php'];

test('a match in the name ranks above a match in a directory', () => {
  assert.equal(rankPaths(PATHS, 'cat')[0], 'src/Catalog/Catalog.php');
});

test('a pattern may span a directory and the name', () => {
  assert.deepEqual(rankPaths(PATHS, 'tests/prod'), ['tests/Product.php']);
});
