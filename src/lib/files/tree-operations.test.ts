import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createStoredProject, readText } from '../../../test/support/storage-fixture';
import { ENTRY_NAME_SCHEMA } from './entry-name';
import { TreeOperations } from './tree-operations';

async function createOperations(files, pickedFile) {
  const { volume, store } = await createStoredProject(files);
  const pickFile = async (targetPath) => {
    if (pickedFile) await store.writeFile(targetPath, pickedFile.data);
    return pickedFile?.name;
  };
  const operations = new TreeOperations(volume, {
    files: store,
    pickers: { pickFile },
    createUuid: randomUUID,
  });
  return { operations, volume };
}

test('creating a file creates its directories', async () => {
  const { operations, volume } = await createOperations({});
  await operations.createFile('src/Models/Invoice.php');
  assert.equal(await readText(volume, '/project/src/Models/Invoice.php'), '');
});

test('creating a file that exists is refused', async () => {
  const { operations } = await createOperations({ 'a.php': 'a' });
  await assert.rejects(operations.createFile('a.php'), { code: 'EEXIST' });
});

test('renaming onto an existing name is refused', async () => {
  const { operations, volume } = await createOperations({ 'a.php': 'a', 'b.php': 'b' });
  await assert.rejects(operations.moveEntry('a.php', 'b.php'), { code: 'EEXIST' });
  assert.equal(await readText(volume, '/project/b.php'), 'b');
});

test('a directory cannot move into itself', async () => {
  const { operations } = await createOperations({ 'src/a.php': '' });
  await assert.rejects(operations.moveEntry('src', 'src/inner/src'), { code: 'EINVAL' });
});

test('a duplicate takes the first free name and keeps every extension', async () => {
  const { operations } = await createOperations({ 'a.blade.php': '', 'a copy.blade.php': '' });
  assert.equal(await operations.duplicateEntry('a.blade.php'), 'a copy 2.blade.php');
});

test('a duplicate of a directory has its files and their modes', async () => {
  const { operations, volume } = await createOperations({ 'bin/tools/run': 'script' });
  await volume.applyOperation({ type: 'setMetadata', path: '/project/bin/tools/run', mode: 0o755 }, 'test');
  await operations.duplicateEntry('bin');
  assert.equal(await readText(volume, '/project/bin copy/tools/run'), 'script');
  assert.equal((await volume.getStatus('/project/bin copy/tools/run')).mode, 0o755);
});

test('an imported file arrives whole, beside a file of the same name', async () => {
  const data = randomBytes(500_000).toString('base64');
  const { operations, volume } = await createOperations(
    { 'public/logo.png': 'old' },
    { name: 'logo.png', data },
  );
  await operations.importFile('public');
  assert.equal(await volume.readFile('/project/public/logo copy.png', Infinity), data);
});

test('a name that is empty, leaves its directory or is too long is invalid', () => {
  const names = ['', ' ', '../a', 'a//b', '/a', 'é'.repeat(128), '.env', 'a/[id].php'];
  assert.deepEqual(
    names.filter((name) => ENTRY_NAME_SCHEMA.isValidSync({ name })),
    ['.env', 'a/[id].php'],
  );
});
