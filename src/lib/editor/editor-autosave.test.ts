import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEditedProject, createEditor } from '../../../test/support/editor-fixture';
import { startAutosave } from './editor-autosave';
import { selectStoredEditor } from './editor-tables';

async function createAutosavedProject(context, files) {
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const edited = await createEditedProject(files);
  const { editor, database, project, volume } = edited;
  /** Returns the editor of the next launch. It has only what was stored. */
  const relaunch = async () => {
    const nextEditor = createEditor(volume);
    await nextEditor.restoreTabs(await selectStoredEditor(database, project.id));
    return nextEditor;
  };
  return { ...edited, relaunch, autosave: startAutosave(editor, database, project.id, assert.ifError) };
}

test('a draft is stored within 2 s of an edit', async (context) => {
  const { editFile, relaunch } = await createAutosavedProject(context, { 'a.php': 'old' });
  await editFile('a.php', 'draft \0 🐘');
  context.mock.timers.tick(2000);
  assert.equal((await relaunch()).getBufferText('a.php'), 'draft \0 🐘');
});

test('a flush stores the draft of an inactive tab without a timer', async (context) => {
  const { editor, editFile, autosave, relaunch } = await createAutosavedProject(context, {
    'a.php': 'old',
    'b.php': '',
  });
  await editFile('a.php', 'draft');
  await editor.openFile('b.php');
  autosave.flush();
  const { isDirty, conflict } = (await relaunch()).findTab('a.php');
  assert.deepEqual({ isDirty, conflict }, { isDirty: true, conflict: undefined });
});

test('a save deletes the draft at once', async (context) => {
  const { editor, editFile, autosave, relaunch } = await createAutosavedProject(context, { 'a.php': 'old' });
  await editFile('a.php', 'draft');
  autosave.flush();
  await editFile('a.php', 'saved');
  await editor.saveFile('a.php');
  assert.equal((await relaunch()).getBufferText('a.php'), 'saved');
});

test('a discard deletes the draft at once', async (context) => {
  const { editor, editFile, autosave, relaunch } = await createAutosavedProject(context, { 'a.php': 'old' });
  await editFile('a.php', 'draft');
  autosave.flush();
  await editor.revertFile('a.php');
  assert.equal((await relaunch()).getBufferText('a.php'), 'old');
});

test('a draft of a file that has changed since returns as a conflict', async (context) => {
  const { editFile, autosave, writeExternally, relaunch } = await createAutosavedProject(context, {
    'a.php': 'old',
  });
  await editFile('a.php', 'draft');
  autosave.stop();
  await writeExternally('a.php', 'new');
  assert.equal((await relaunch()).findTab('a.php').conflict, 'changed');
});

test('a draft outlives its file', async (context) => {
  const { editFile, autosave, deleteExternally, relaunch } = await createAutosavedProject(context, {
    'a.php': 'old',
  });
  await editFile('a.php', 'draft');
  await deleteExternally('a.php');
  autosave.flush();
  assert.equal((await relaunch()).getBufferText('a.php'), 'draft');
});

test('the order of the tabs and the active one return', async (context) => {
  const { editor, autosave, relaunch } = await createAutosavedProject(context, { a: '', b: '', c: '' });
  for (const path of ['c', 'a', 'b', 'a']) await editor.openFile(path);
  autosave.flush();
  const { tabs, activePath } = (await relaunch()).store.getState();
  assert.deepEqual([tabs.map(({ path }) => path), activePath], [['c', 'a', 'b'], 'a']);
});

test('the chosen encoding of a tab returns', async (context) => {
  const { editor, autosave, relaunch } = await createAutosavedProject(context, {
    a: Buffer.from('café', 'latin1'),
  });
  await editor.openFile('a');
  await editor.revertFile('a', 'ISO-8859-1');
  autosave.flush();
  assert.equal((await relaunch()).getBufferText('a'), 'café');
});
