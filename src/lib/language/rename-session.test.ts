import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openProject } from '../../../test/support/language-fixture';
import type { WorkspaceEdit } from '../editor/workspace-edit';
import { RenameSession } from './rename-session';

async function previewRename() {
  const { request, workspace } = await openProject({
    'a.php': '<?php class A { function run‸() {} }',
    'b.php': '<?php $unknown->run();',
  });
  const editedPaths: string[] = [];
  const session = new RenameSession(
    {
      server: { sendRequest: (method, { newName }) => request(method, { newName }) },
      applyEdit: async ({ files }: WorkspaceEdit) => void editedPaths.push(...files.map(({ path }) => path)),
    },
    { kind: 'method', name: 'run', containerName: 'A' },
    {},
  );
  await session.setNewName('start');
  return { session, workspace, editedPaths };
}

test('an unproven edit is left out by default', async () => {
  const { session, editedPaths } = await previewRename();
  await session.applyPreview();
  assert.deepEqual(editedPaths, ['a.php']);
});

test('an unproven edit is applied once it is ticked', async () => {
  const { session, editedPaths } = await previewRename();
  session.toggleEdit(session.store.getState().preview.plan.edits[1]);
  await session.applyPreview();
  assert.deepEqual(editedPaths, ['a.php', 'b.php']);
});

test('nothing is applied when a use has appeared since the preview', async () => {
  const { session, workspace, editedPaths } = await previewRename();
  workspace.setDocumentText('c.php', '<?php (new A)->run();');
  assert.equal(await session.applyPreview(), false);
  assert.deepEqual(editedPaths, []);
});

test('the preview is that of the name typed last', async () => {
  const { session } = await previewRename();
  await Promise.all([session.setNewName('b'), session.setNewName('begin')]);
  assert.equal(session.store.getState().preview.plan.edits[0].newText, 'begin');
});
