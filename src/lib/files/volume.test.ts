import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createKillableFileStore } from '../../../test/fakes/killable-file-store';
import { createStoredProject, readText } from '../../../test/support/storage-fixture';
import { encodeText } from '../encoding/base64';

const PATH = '/project/a.php';
const SAVE = { type: 'replaceFile', path: PATH, data: encodeText('new content') };

const SAVE_STEPS = [
  ['writing the staged file', 'old content'],
  ['writing the intent', 'old content'],
  ['removing the old file', 'new content'],
  ['moving the staged file', 'new content'],
  ['removing the intent', 'new content'],
];
for (const [stepIndex, [stepName, expectedContent]] of SAVE_STEPS.entries()) {
  test(`a kill while ${stepName} leaves the ${expectedContent}`, async () => {
    const { store, reopenVolume } = await createStoredProject({ 'a.php': 'old content' });
    const killable = createKillableFileStore(store);
    const volume = await reopenVolume(killable.store);
    killable.killAtStep(stepIndex);

    await assert.rejects(volume.applyOperation(SAVE, 'editor'), /killed/);

    assert.equal(await readText(await reopenVolume(), PATH), expectedContent);
  });
}

test('a save has no further step', async () => {
  const { store, reopenVolume } = await createStoredProject({ 'a.php': 'old content' });
  const killable = createKillableFileStore(store);
  const volume = await reopenVolume(killable.store);
  killable.killAtStep(SAVE_STEPS.length);

  await assert.doesNotReject(volume.applyOperation(SAVE, 'editor'));
});

test('a move that fails once is completed before the next read', async (context) => {
  const { store, volume } = await createStoredProject({ 'a.php': 'old content' });
  context.mock.method(store, 'move', () => Promise.reject(new Error('EIO')), { times: 1 });

  await assert.rejects(volume.applyOperation(SAVE, 'editor'), /EIO/);

  assert.equal(await readText(volume, PATH), 'new content');
});

test('a mode follows its file through a rename that a kill interrupts', async () => {
  const { store, reopenVolume } = await createStoredProject({ 'bin/tool': '' });
  const killable = createKillableFileStore(store);
  const volume = await reopenVolume(killable.store);
  await volume.applyOperation({ type: 'setMetadata', path: '/project/bin/tool', mode: 0o755 }, 1);
  killable.killAtStep(1);

  await assert.rejects(
    volume.applyOperation({ type: 'rename', path: '/project/bin', targetPath: '/project/b' }, 1),
  );

  assert.equal((await (await reopenVolume()).getStatus('/project/b/tool'))?.mode, 0o755);
});

test('a staged chunk is invisible until its replacement completes', async () => {
  const { volume } = await createStoredProject({ 'a.php': 'old content' });

  await volume.applyOperation({ type: 'stageChunk', path: PATH, data: encodeText('the ') }, 1);
  const contentBefore = await readText(volume, PATH);
  await volume.applyOperation(SAVE, 1);

  assert.deepEqual([contentBefore, await readText(volume, PATH)], ['old content', 'the new content']);
});

test('a symlink is still a symlink after a relaunch', async () => {
  const { volume, reopenVolume } = await createStoredProject();

  await volume.applyOperation({ type: 'createSymlink', path: PATH, linkTarget: '../b' }, 1);

  assert.equal((await (await reopenVolume()).getStatus(PATH))?.linkTarget, '../b');
});

test('a directory that holds a file survives a removal that is not recursive', async () => {
  const { volume } = await createStoredProject({ 'src/a.php': '' });

  await assert.rejects(
    volume.applyOperation({ type: 'remove', path: '/project/src', isRecursive: false }, 1),
    { code: 'ENOTEMPTY' },
  );
});

for (const path of [
  '/project/../../other/project/a.php',
  '/staging/intent.json',
  '/projects',
  'project/a.php',
]) {
  test(`a write to ${path} is refused`, async () => {
    const { volume } = await createStoredProject();

    await assert.rejects(volume.applyOperation({ ...SAVE, path }, 1), { code: 'EACCES' });
  });
}

test('the project root cannot be removed', async () => {
  const { volume } = await createStoredProject();

  await assert.rejects(volume.applyOperation({ type: 'remove', path: '/project', isRecursive: true }, 1), {
    code: 'EACCES',
  });
});
