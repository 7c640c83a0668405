import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStoredProject, readText } from '../../../test/support/storage-fixture';
import { encodeText } from '../encoding/base64';
import { createComposerLaunchHook } from './composer-launch-hook';
import { rollBackInterruptedCommands } from './undo-log';

const PROCESS_ID = 101;

async function launchComposer(commandLine, { isOnline = true, version = '2.11.4' } = {}) {
  const { volume, store, database, reopenVolume } = await createStoredProject({
    'composer.json': 'original',
    'vendor/composer/installed.json': '{"packages": [{"install-path": "../a/checkout"}]}',
    'vendor/a/checkout/.git/HEAD': '',
    'vendor/a/checkout/old.php': '',
  });
  const hook = createComposerLaunchHook({
    assets: { readAsset: async () => encodeText(version) },
    createUuid: () => 'id',
    network: { isOnline: async () => isOnline },
  });
  const launch = await hook({ command: commandLine.split(' '), cwd: '/project', env: {} }, volume);
  return {
    volume,
    store,
    database,
    /** Returns composer.json as the next launch shows it. */
    relaunchApp: async () => {
      const reopenedVolume = await reopenVolume();
      await rollBackInterruptedCommands(reopenedVolume);
      return readText(reopenedVolume, '/project/composer.json');
    },
    exit: async (exitCode) => launch.finish?.(exitCode, true),
    kill: () => launch.finish(137, false),
    writeFile: (file, text, writerId = PROCESS_ID) =>
      volume.applyOperation(
        { type: 'replaceFile', path: `/project/${file}`, data: encodeText(text) },
        writerId,
      ),
    readManifest: () => readText(volume, '/project/composer.json'),
  };
}

test('a build without Composer says what is missing', async () => {
  await assert.rejects(launchComposer('composer validate', { version: '' }), /Composer is not in this build/);
});

test('a kill restores composer.json', async () => {
  const { writeFile, kill, readManifest } = await launchComposer('composer -v req a/b');
  await writeFile('composer.json', 'changed');
  await kill();
  assert.equal(await readManifest(), 'original');
});

test('a failed download removes the lock file that the command created', async () => {
  const { writeFile, exit, volume } = await launchComposer('composer install');
  await writeFile('composer.lock', 'new');
  await exit(100);
  assert.equal(await volume.getStatus('/project/composer.lock'), undefined);
});

test('a script that fails after the installation leaves the new manifest', async () => {
  const { writeFile, exit, readManifest } = await launchComposer('composer require a/b');
  await writeFile('composer.json', 'changed');
  await writeFile('vendor/composer/installed.json', 'changed');
  await exit(1);
  assert.equal(await readManifest(), 'changed');
});

test('a kill keeps the composer.json that create-project has extracted', async () => {
  const { writeFile, kill, readManifest } = await launchComposer('composer create-project a/b .');
  await writeFile('composer.json', 'extracted');
  await kill();
  assert.equal(await readManifest(), 'extracted');
});

test('a kill keeps what the user has saved during the run', async () => {
  const { writeFile, kill, readManifest } = await launchComposer('composer require a/b');
  await writeFile('composer.json', 'changed');
  await writeFile('composer.json', 'saved', 'editor');
  await kill();
  assert.equal(await readManifest(), 'saved');
});

test('a kill keeps a package that is a Git checkout', async () => {
  const { volume, kill } = await launchComposer('composer update');
  await volume.applyOperation({ type: 'remove', path: '/project/vendor/a/checkout/old.php' }, PROCESS_ID);
  await kill();
  assert.equal((await volume.getStatus('/project/vendor/a/checkout/.git')).type, 'directory');
});

test('a rollback needs no free space', async (context) => {
  const { volume, store, database, writeFile, kill, readManifest } =
    await launchComposer('composer require a/b');
  await writeFile('composer.json', 'changed');
  await volume.applyOperation(
    { type: 'setMetadata', path: '/project/composer.json', mode: 0o644 },
    PROCESS_ID,
  );
  context.mock.method(database, 'execute', () => Promise.reject(new Error('database or disk is full')));
  for (const method of ['writeFile', 'appendFile', 'createDirectory'])
    context.mock.method(store, method, () => Promise.reject(new Error('ENOSPC')));
  await kill();
  assert.equal(await readManifest(), 'original');
});

test('the launch after a kill of the app restores composer.json', async () => {
  const { writeFile, relaunchApp } = await launchComposer('composer require a/b');
  await writeFile('composer.json', 'changed');
  assert.equal(await relaunchApp(), 'original');
});

test('the launch after a kill of the app keeps what the user has saved during the run', async () => {
  const { writeFile, relaunchApp } = await launchComposer('composer require a/b');
  await writeFile('composer.json', 'changed');
  await writeFile('composer.json', 'saved', 'editor');
  assert.equal(await relaunchApp(), 'saved');
});

test('a rollback that the next launch repeats keeps what a later process has written', async (context) => {
  const { store, writeFile, kill, relaunchApp } = await launchComposer('composer require a/b');
  await writeFile('composer.json', 'changed');
  context.mock.method(store, 'remove', () => Promise.reject(new Error('EIO')), { times: 1 });
  await assert.rejects(kill(), /EIO/);
  await writeFile('composer.json', 'pulled', PROCESS_ID + 1);
  assert.equal(await relaunchApp(), 'pulled');
});

test('offline, a failed update is a network error', async () => {
  const { exit } = await launchComposer('composer update', { isOnline: false });
  await assert.rejects(exit(100), { message: 'No network connection' });
});

test('offline, a failed script is not a network error', async () => {
  const { exit } = await launchComposer('composer run test', { isOnline: false });
  await assert.doesNotReject(exit(1));
});
