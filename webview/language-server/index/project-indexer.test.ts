import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MemoryHost, openWorkspace } from '../../../test/support/language-fixture';
import { completeAt } from '../features/completion/complete';
import { listQuickFixes } from '../features/quick-fixes/list-quick-fixes';
import type { Workspace } from '../workspace';

const FILES = { 'src/A.php': '<?php class A {}', 'vendor/lib/B.php': '<?php class B {}' };

async function listIndexedNames({ index, indexer }: Workspace) {
  await indexer.updateIndex();
  return [...index.getSavedEntries().values()]
    .flatMap(({ symbols }) => symbols.map(({ name }) => name))
    .sort();
}

async function createIndexedHost() {
  const host = new MemoryHost(FILES);
  const workspace = await openWorkspace(host, () => undefined);
  await workspace.indexer.updateIndex();
  await workspace.indexer.storeIndex();
  host.readPaths.length = 0;
  return { host, workspace };
}

test('indexes the project and vendor/, without node_modules and hidden directories', async () => {
  const host = new MemoryHost({
    ...FILES,
    'node_modules/C.php': '<?php class C {}',
    '.cache/D.php': '<?php class D {}',
  });
  assert.deepEqual(await listIndexedNames(await openWorkspace(host)), ['A', 'B']);
});

test('a later launch reads only the files that have changed', async () => {
  const { host } = await createIndexedHost();
  host.files.set('src/A.php', '<?php class Changed {}');
  assert.deepEqual(await listIndexedNames(await openWorkspace(host)), ['B', 'Changed']);
  assert.deepEqual(host.readPaths, ['src/A.php']);
});

test('a later launch forgets a file that was removed meanwhile', async () => {
  const { host } = await createIndexedHost();
  host.files.delete('src/A.php');
  assert.deepEqual(await listIndexedNames(await openWorkspace(host)), ['B']);
});

test('a damaged stored index is rebuilt', async () => {
  const { host } = await createIndexedHost();
  for (const [name, bytes] of host.shards) host.shards.set(name, bytes.subarray(0, 20));
  assert.deepEqual(await listIndexedNames(await openWorkspace(host)), ['A', 'B']);
});

test('a reported file is read again although its size and time are the same', async () => {
  const { host, workspace } = await createIndexedHost();
  host.files.set('src/A.php', '<?php class Z {}');
  workspace.refreshPaths(['src/A.php']);
  assert.deepEqual(await listIndexedNames(workspace), ['B', 'Z']);
});

test('a removed directory takes its files out of the index', async () => {
  const { host, workspace } = await createIndexedHost();
  host.files.delete('vendor/lib/B.php');
  workspace.refreshPaths(['vendor']);
  assert.deepEqual(await listIndexedNames(workspace), ['A']);
});

test('a scan that failed is repeated', async (context) => {
  const { host, workspace } = await createIndexedHost();
  context.mock.method(host, 'listDirectory', () => Promise.reject(new Error('EIO')), { times: 1 });
  host.files.set('src/C.php', '<?php class C {}');
  workspace.refreshPaths(['src/C.php']);
  assert.deepEqual(await listIndexedNames(workspace), ['A', 'B', 'C']);
});

test('closing a document brings back the symbols of its saved file', async () => {
  const { workspace } = await createIndexedHost();
  workspace.setDocumentText('src/A.php', '<?php class Unsaved {}');
  workspace.indexDocuments();
  workspace.setDocumentText('src/A.php', undefined);
  workspace.indexDocuments();
  assert.deepEqual(
    ['A', 'Unsaved'].filter((name) => workspace.index.findDeclaration('class', name)),
    ['A'],
  );
});

/** Its background index never reaches `files`. */
function openStalledWorkspace(files: Record<string, string>) {
  const fillerFiles = Object.fromEntries(
    Array.from({ length: 200 }, (_, index) => [`a/${index}.php`, '<?php']),
  );
  const host = new MemoryHost({ ...fillerFiles, ...files });
  const readFiles = host.readFiles.bind(host);
  host.readFiles = (paths) => (paths[0]?.startsWith('a/') ? new Promise(() => undefined) : readFiles(paths));
  return openWorkspace(host);
}

test('completion is right while the background index is stalled', async () => {
  const workspace = await openStalledWorkspace({
    'z/Child.php': '<?php class Child extends Base {}',
    'z/Base.php': '<?php class Base { public $name; }',
  });
  const text = '<?php (new Child)->';
  const { completions } = await completeAt(workspace, 'main.php', text, text.length);
  assert.deepEqual(
    completions.map(({ label }) => label),
    ['name'],
  );
});

test('a class can be imported while the background index is stalled', async () => {
  const workspace = await openStalledWorkspace({ 'z/Money.php': '<?php namespace Shop; class Money {}' });
  const text = '<?php new Money;';
  const [fix] = await listQuickFixes(workspace, workspace.parseFile('main.php', text), text.indexOf('Money'));
  assert.equal(fix?.detail, 'Shop\\Money');
});
