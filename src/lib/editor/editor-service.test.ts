import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ChangeSet } from '@codemirror/state';
import { createEditedProject } from '../../../test/support/editor-fixture';

const MEBIBYTE = 1024 * 1024;

async function openContent(name, bytes) {
  const { editor } = await createEditedProject({ [name]: bytes });
  await editor.openFile(name);
  return editor.findTab(name).content;
}

test('a file over 5 MB opens read-only', async () => {
  const { document } = await openContent('big.log', 'x'.repeat(5 * MEBIBYTE + 1));
  assert.equal(document.isReadOnly, true);
});

test('a file over 20 MB is refused', async () => {
  assert.equal((await openContent('huge.log', 'x'.repeat(20 * MEBIBYTE + 1))).status, 'tooLarge');
});

test('a file with a zero byte is binary', async () => {
  assert.deepEqual(await openContent('a.bin', 'a\0b'), { status: 'binary', byteCount: 3 });
});

test('a UTF-16 file asks for its encoding', async () => {
  assert.equal((await openContent('a.txt', Buffer.from('\ufeffab', 'utf16le'))).status, 'undecodable');
});

test('a symlink names the file that it leads to', async () => {
  const { editor, volume } = await createEditedProject({ 'bin/keep': '', 'src/a.php': '' });
  await volume.applyOperation(
    { type: 'createSymlink', path: '/project/bin/a', linkTarget: '../src/a.php' },
    'test',
  );
  await editor.openFile('bin/a');
  assert.equal(editor.findTab('bin/a').content.targetFilePath, 'src/a.php');
});

test('a clean buffer reloads when its file changes', async () => {
  const { editor, writeExternally } = await createEditedProject({ 'a.php': 'old' });
  await editor.openFile('a.php');
  await writeExternally('a.php', 'theirs');
  assert.deepEqual([editor.getBufferText('a.php'), editor.getDirtyPaths()], ['theirs', []]);
});

test('a dirty buffer keeps its text and gets a conflict when its file changes', async () => {
  const { editor, editFile, writeExternally } = await createEditedProject({ 'a.php': 'old' });
  await editFile('a.php', 'mine');
  await writeExternally('a.php', 'theirs');
  assert.deepEqual([editor.getBufferText('a.php'), editor.findTab('a.php').conflict], ['mine', 'changed']);
});

test('a file written again with the same text is no conflict', async () => {
  const { editor, editFile, writeExternally } = await createEditedProject({ 'a.php': 'old' });
  await editFile('a.php', 'mine');
  await writeExternally('a.php', 'old');
  assert.equal(editor.findTab('a.php').conflict, undefined);
});

test('a file that is deleted and created again shows its new text', async () => {
  const { editor, deleteExternally, writeExternally } = await createEditedProject({ 'a.php': 'old' });
  await editor.openFile('a.php');
  await deleteExternally('a.php');
  await writeExternally('a.php', '');
  assert.equal(editor.getBufferText('a.php'), '');
});

test('a dirty buffer whose directory was deleted can be saved again', async () => {
  const { editor, editFile, deleteExternally, readFile } = await createEditedProject({ 'src/a.php': 'old' });
  await editFile('src/a.php', 'mine');
  await deleteExternally('src');
  await editor.saveFile('src/a.php');
  assert.equal(readFile('src/a.php'), 'mine');
});

test('a tab follows the rename of its directory, with its unsaved text', async () => {
  const { editor, editFile, renameExternally } = await createEditedProject({ 'src/a.php': 'old' });
  await editFile('src/a.php', 'mine');
  await renameExternally('src', 'lib');
  assert.equal(editor.store.getState().activePath, 'lib/a.php');
  assert.deepEqual(
    [editor.getBufferText('lib/a.php'), editor.findTab('lib/a.php').conflict],
    ['mine', undefined],
  );
});

test('a buffer keeps its text when its file is renamed just before its save', async () => {
  const { editor, editFile, renameExternally } = await createEditedProject({ 'a.php': 'old' });
  await editFile('a.php', 'mine');
  await Promise.all([renameExternally('a.php', 'b.php'), editor.saveFile('a.php')]);
  assert.equal(editor.getBufferText('b.php'), 'mine');
});

test('a keystroke that crosses a reload on the bridge wins, as a conflict', async () => {
  const { editor, writeExternally } = await createEditedProject({ 'a.php': 'old' });
  const receive = (message) => editor.page.connection.receiveText(JSON.stringify(message));
  await editor.openFile('a.php');
  receive({ type: 'ready' });
  const { id, cursor } = editor.findTab('a.php');
  await writeExternally('a.php', 'a longer text');

  const changes = ChangeSet.of({ from: 3, insert: '!' }, 3).toJSON();
  receive({
    type: 'update',
    update: { id, cursor, changes, revision: { appChangeCount: 0, pageChangeCount: 1 } },
  });
  receive({
    type: 'update',
    update: { id, cursor, divergedText: 'old!', revision: { appChangeCount: 1, pageChangeCount: 1 } },
  });

  assert.deepEqual([editor.getBufferText('a.php'), editor.findTab('a.php').conflict], ['old!', 'changed']);
});
