import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEditedProject } from '../../../test/support/editor-fixture';
import { describeError } from '../errors/describe-error';
import { ToastService } from '../feedback/toast-service';
import { EditorActions } from './editor-actions';
import { createText } from './text-file';

/** `a.txt` has the unsaved text "mine", and the user gives `answer` to each question. */
async function createActions(answer) {
  const project = await createEditedProject({ 'a.txt': 'old', 'b.txt': 'old' });
  await project.editFile('a.txt', 'mine');
  const actions = new EditorActions({
    editor: project.editor,
    toasts: new ToastService(),
    prompts: { askUser: async () => answer },
    device: { playSuccessHaptic: async () => undefined },
  });
  return { ...project, actions };
}

test('Save on closing a tab writes its file', async () => {
  const { actions, editor, readFile } = await createActions('save');
  await actions.closeTabs(['a.txt']);
  assert.deepEqual([readFile('a.txt'), editor.findTab('a.txt')], ['mine', undefined]);
});

test('Discard on closing a tab leaves its file', async () => {
  const { actions, editor, readFile } = await createActions('discard');
  await actions.closeTabs(['a.txt']);
  assert.deepEqual([readFile('a.txt'), editor.findTab('a.txt')], ['old', undefined]);
});

test('Cancel on closing a tab keeps its buffer', async () => {
  const { actions, editor } = await createActions(undefined);
  await actions.closeTabs(['a.txt']);
  assert.equal(editor.getBufferText('a.txt'), 'mine');
});

test('text typed while a closing tab is being saved keeps the tab open', async () => {
  const { actions, editor, volume } = await createActions('save');
  volume.subscribe(() => editor.replaceBufferText('a.txt', createText('mine too')));
  await actions.closeTabs(['a.txt']);
  assert.equal(editor.getBufferText('a.txt'), 'mine too');
});

test('a failed save says why, and the tab stays open and dirty', async () => {
  const { actions, editor, failWrites } = await createActions('save');
  failWrites('a.txt');
  const message = await actions.closeTabs(['a.txt']).catch(describeError);
  assert.match(message, /^Could not save “a.txt”. This device has no free storage/);
  assert.deepEqual(editor.getDirtyPaths(), ['a.txt']);
});

test('a save does not overwrite an outside change without consent', async () => {
  const { actions, writeExternally, readFile } = await createActions(undefined);
  await writeExternally('a.txt', 'theirs');
  assert.equal(await actions.saveFiles(['a.txt']), false);
  assert.equal(readFile('a.txt'), 'theirs');
});

test('a save does not overwrite a change that was made while an earlier file was being saved', async () => {
  const { actions, editor, volume, editFile, readFile } = await createActions(undefined);
  await editFile('b.txt', 'mine');
  const operation = { type: 'replaceFile', path: '/project/b.txt', data: btoa('theirs') };
  const unsubscribe = editor.subscribeToBuffers({
    onSave: () => {
      unsubscribe();
      void volume.applyOperation(operation, 'script');
    },
  });
  await assert.rejects(actions.saveFiles(['a.txt', 'b.txt']), { refusal: 'staleText' });
  assert.equal(readFile('b.txt'), 'theirs');
});

test('a file whose encoding lacks a character is converted when the user agrees', async () => {
  const { actions, editor, editFile, readFile } = await createActions('convert');
  await editor.revertFile('a.txt', 'ISO-8859-1');
  await editFile('a.txt', 'é €');
  await actions.saveFiles(['a.txt']);
  assert.equal(readFile('a.txt'), 'é €');
});
