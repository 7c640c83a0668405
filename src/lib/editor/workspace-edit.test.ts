import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEditedProject } from '../../../test/support/editor-fixture';
import { applyWorkspaceEdit } from './workspace-edit';

function replaceOld(path, { line = 1, column = 1, newText = 'new' } = {}) {
  return { path, edits: [{ start: { line, column }, oldText: 'old', newText }] };
}

test('a closed file keeps its byte order mark and line endings', async () => {
  const project = await createEditedProject({ a: '\ufeffx\r\n🐘 old\ny\r\n' });
  await applyWorkspaceEdit(project, { files: [replaceOld('a', { line: 2, column: 4 })] });
  assert.equal(project.readFile('a'), '\ufeffx\r\n🐘 new\ny\r\n');
});

test('an ASCII edit keeps the other bytes of a file in an unknown encoding', async () => {
  const project = await createEditedProject({ a: Buffer.from('é\x81 old', 'latin1') });
  await applyWorkspaceEdit(project, { files: [replaceOld('a', { column: 4 })] });
  assert.equal(project.readFile('a', 'latin1'), 'é\x81 new');
});

test('any other edit of a file in an unknown encoding is refused', async () => {
  const project = await createEditedProject({ a: Buffer.from('old é', 'latin1') });
  const edit = applyWorkspaceEdit(project, { files: [replaceOld('a', { newText: 'ü' })] });
  await assert.rejects(edit, { refusal: 'unknownEncoding' });
});

test('a clean buffer is edited and saved', async () => {
  const project = await createEditedProject({ a: 'old' });
  await project.editor.openFile('a');
  await applyWorkspaceEdit(project, { files: [replaceOld('a')] });
  assert.deepEqual([project.editor.getBufferText('a'), project.readFile('a')], ['new', 'new']);
});

test('a dirty buffer is edited and not saved', async () => {
  const project = await createEditedProject({ a: 'saved' });
  await project.editFile('a', 'old draft');
  await applyWorkspaceEdit(project, { files: [replaceOld('a')] });
  assert.deepEqual([project.editor.getBufferText('a'), project.readFile('a')], ['new draft', 'saved']);
});

test('one file with unexpected text leaves every file unchanged', async () => {
  const project = await createEditedProject({ a: 'old', b: 'other' });
  const edit = applyWorkspaceEdit(project, { files: [replaceOld('a'), replaceOld('b')] });
  await assert.rejects(edit, { refusal: 'staleText', path: 'b' });
  assert.equal(project.readFile('a'), 'old');
});

test('a failed write leaves every file and buffer unchanged', async (context) => {
  const project = await createEditedProject({ a: 'old', b: '', c: 'old' });
  await project.editFile('b', 'old');
  const { mock } = context.mock.method(project.store, 'writeFile');
  mock.mockImplementationOnce(() => Promise.reject(new Error('ENOSPC')), 1);
  await assert.rejects(
    applyWorkspaceEdit(project, { files: ['a', 'b', 'c'].map((path) => replaceOld(path)) }),
  );
  assert.deepEqual([project.readFile('a'), project.editor.getBufferText('b')], ['old', 'old']);
});

test('a rename onto an existing file leaves both unchanged', async () => {
  const project = await createEditedProject({ a: 'old', b: 'other' });
  const edit = applyWorkspaceEdit(project, {
    files: [replaceOld('a')],
    renames: [{ path: 'a', targetPath: 'b' }],
  });
  await assert.rejects(edit, { code: 'EEXIST' });
  assert.deepEqual([project.readFile('a'), project.readFile('b')], ['old', 'other']);
});

test('undo restores the text and the name', async () => {
  const project = await createEditedProject({ a: 'old\r\n' });
  const undoEdit = await applyWorkspaceEdit(project, {
    files: [replaceOld('a')],
    renames: [{ path: 'a', targetPath: 'src/b' }],
  });
  await undoEdit();
  assert.equal(project.readFile('a'), 'old\r\n');
});

test('undo refuses to overwrite a later edit', async () => {
  const project = await createEditedProject({ a: 'old' });
  const undoEdit = await applyWorkspaceEdit(project, { files: [replaceOld('a')] });
  await project.editFile('a', 'new and more');
  await assert.rejects(undoEdit(), { refusal: 'staleText' });
});
