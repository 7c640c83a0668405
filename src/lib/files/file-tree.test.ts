import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStoredProject } from '../../../test/support/storage-fixture';
import { FileTree } from './file-tree';

async function openTree() {
  const tree = new FileTree((await createStoredProject({ 'app/A.php': '', 'src/B.php': '' })).volume);
  await tree.refreshRows();
  return { tree, initialRows: tree.store.getState().rows };
}

test('a refresh that finds no change keeps the same list of rows', async () => {
  const { tree, initialRows } = await openTree();
  await tree.refreshRows();
  assert.equal(tree.store.getState().rows, initialRows);
});

test('expanding a directory adds its entries', async () => {
  const { tree } = await openTree();
  await tree.toggleDirectory('src');
  assert.deepEqual(
    tree.store.getState().rows.map(({ path }) => path),
    ['app', 'src', 'src/B.php'],
  );
});

test('expanding a directory keeps the identity of the rows above it', async () => {
  const { tree, initialRows } = await openTree();
  await tree.toggleDirectory('src');
  assert.equal(tree.store.getState().rows[0], initialRows[0]);
});
