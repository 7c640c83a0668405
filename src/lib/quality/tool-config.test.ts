import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStoredProject, readText } from '../../../test/support/storage-fixture';
import { createStarterConfig, findConfigFile } from './tool-config';
import { PHPSTAN } from './tools/phpstan';
import { RECTOR } from './tools/rector';
import { PHPUNIT } from './tools/test-runners';

const createManifest = (paths) => JSON.stringify({ autoload: { 'psr-4': { 'App\\': paths } } });

async function createConfig(tool, files) {
  const { volume } = await createStoredProject(files);
  await createStarterConfig(volume, tool);
  return { volume, text: await readText(volume, `/project/${tool.starterConfig.fileName}`) };
}

test('a local config takes precedence over the distributed one', async () => {
  const { volume } = await createStoredProject({ 'phpstan.neon.dist': '', 'phpstan.neon': '' });
  assert.equal(await findConfigFile(volume, PHPSTAN), 'phpstan.neon');
});

test('a starter config names the autoloaded directories that exist', async () => {
  const files = { 'composer.json': createManifest(['./code/', 'gone', '../outside']), 'code/A.php': '' };
  assert.match((await createConfig(PHPSTAN, files)).text, /paths: \["code"\]/);
});

test('a starter config names the whole project when it has no source directory', async () => {
  assert.match((await createConfig(PHPSTAN, { 'index.php': '' })).text, /paths: \["\."\]/);
});

test('a directory name stays text in a PHP config', async () => {
  const files = { 'composer.json': createManifest("it's"), "it's/A.php": '' };
  assert.match((await createConfig(RECTOR, files)).text, /\[__DIR__ \. '\/it\\'s'\]/);
});

test('a project that has tests gets no example test', async () => {
  const { volume } = await createConfig(PHPUNIT, { 'tests/CartTest.php': '' });
  assert.equal(await volume.countEntries('/project/tests'), 1);
});
