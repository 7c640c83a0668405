import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { afterEach, test } from 'node:test';
import { collectOutput } from '../../src/lib/engine/collect-output';
import { deleteProject } from '../../src/lib/projects/delete-project';
import { DEFAULT_EXPORT_OPTIONS } from '../../src/lib/projects/export-project';
import { findIniFault } from '../../src/lib/runtimes/ini-syntax';
import { createZip, describeFiles, exportZip, importZip, saveZip } from '../support/archive-fixture';
import { setUpEngine } from '../support/engine-fixture';
import { listStorage } from '../support/services-fixture';

const { getApp } = setUpEngine();
const getServices = () => getApp().services;

afterEach(async () => {
  for (const project of getServices().projects.store.getState().projects)
    await deleteProject(getServices(), project);
});

const importArchive = (archive) => importZip(getApp(), saveZip(archive));
const importFiles = async (files) => importArchive(await createZip(files));
const createFromTemplate = (templateName) =>
  getServices().projects.createFromTemplate({ name: 'katas', runtimeVersion: '8.3', templateName });
const spawnIn = (project, command) => getServices().engine.createSpawn(project)(command, '/project', {});

async function runIn(project, command) {
  const completedProcess = await collectOutput(spawnIn(project, command));
  assert.ifError(completedProcess.error);
  return completedProcess;
}

function assertNothingStored() {
  const { device, services } = getApp();
  assert.deepEqual(services.projects.store.getState().projects, []);
  assert.deepEqual(listStorage(device, 'projects'), []);
}

test('export with everything on, then import, gives the same bytes, modes and symlinks', async () => {
  const { project } = await importFiles({
    '.env': 'KEY=1',
    '.git/HEAD': 'ref',
    'vendor/bin/tool': '#!/usr/bin/env php',
    'large.bin': randomBytes(1_500_000),
    'empty.txt': '',
  });
  await runIn(project, [
    'php',
    '-r',
    `chmod('.env', 0600); chmod('vendor/bin/tool', 0775); mkdir('cache'); chmod('cache', 0777);
     symlink('vendor/bin', 'bin'); symlink('missing', 'dangling'); touch('back\\\\slash é.txt');`,
  ]);

  const { project: copy } = await importZip(getApp(), await exportZip(getApp(), project));

  const copiedFiles = await describeFiles(getApp(), copy);
  assert.deepEqual(copiedFiles, await describeFiles(getApp(), project));
  assert.deepEqual(
    [copiedFiles['.env'], copiedFiles.cache, copiedFiles.bin, copiedFiles['back\\slash é.txt']],
    ['600 KEY=1', '777 directory', '-> vendor/bin', '644 '],
  );
});

test('by default an export holds everything but vendor/ and .env', async () => {
  const { project } = await importFiles({ '.env': '', '.git/HEAD': '', 'vendor/a.php': '', 'index.php': '' });

  const { project: copy } = await importZip(
    getApp(),
    await exportZip(getApp(), project, DEFAULT_EXPORT_OPTIONS),
  );

  assert.deepEqual(Object.keys(await describeFiles(getApp(), copy)).sort(), [
    '.git',
    '.git/HEAD',
    'index.php',
  ]);
});

test('a ZIP with backslashes keeps its directories, also the empty ones', async () => {
  const { project } = await importFiles({ 'logs\\': '', 'src\\': '', 'src\\a.php': 'code' });

  assert.deepEqual(await describeFiles(getApp(), project), {
    logs: '755 directory',
    src: '755 directory',
    'src/a.php': '644 code',
  });
});

for (const size of [100, 1_000_000]) {
  test(`a wrong checksum in a file of ${size} bytes leaves no project`, async () => {
    const archive = await createZip({ 'first.php': 'code', 'data.txt': 'x'.repeat(size) }, { level: 0 });
    archive.write('y', archive.indexOf('xxxxxxxx'));

    const { failure } = await importArchive(archive);

    assert.equal(failure, 'This ZIP is damaged at “data.txt”. Get a fresh copy, and try again.');
    assertNothingStored();
  });
}

test('a ZIP with an unsafe path is refused before any file is written', async (context) => {
  const appendFile = context.mock.method(getApp().device.files, 'appendFile');

  const { failure } = await importFiles({ 'index.php': 'code', '../outside.php': 'code' });

  assert.equal(failure, 'This ZIP holds an unsafe path, which leads out of the project: “../outside.php”.');
  assert.equal(appendFile.mock.callCount(), 0);
});

test('a full disk during an import leaves no project', async (context) => {
  context.mock.method(getApp().device.files, 'appendFile', () => Promise.reject(new Error('ENOSPC')));

  const { failure } = await importFiles({ 'index.php': 'code' });

  assert.match(failure, /This device has no free storage/);
  assertNothingStored();
});

test('Cancel during an import leaves no project', async (context) => {
  const { projectImporter } = getServices();
  context.after(
    projectImporter.store.subscribe(({ progress }) => progress && projectImporter.cancelImport()),
  );

  const outcome = await importFiles({ 'large.bin': Buffer.alloc(5_000_000) });

  assert.deepEqual(outcome, { project: undefined, failure: undefined });
  assertNothingStored();
});

test('deleting a project ends a process that is no session', async () => {
  const project = await createFromTemplate('blank');
  const helper = spawnIn(project, ['php', '-r', 'for (;;) { @mkdir("logs"); usleep(1000); }']);
  await helper.started;

  await deleteProject(getServices(), project);

  assert.deepEqual(await helper.result, { exitCode: 137 });
  assertNothingStored();
});

test('the library template passes its test', async () => {
  const { stdout } = await runIn(await createFromTemplate('library'), ['php', 'tests/slug-test.php']);

  assert.match(stdout, /4 tests, 0 failed\n$/);
});

test('the web app template stores a note and shows it as text', async () => {
  const project = await createFromTemplate('web-app');

  await runIn(project, ['php', '-r', '$_POST = ["text" => "<b>tea"]; require "public/index.php";']);

  assert.match((await runIn(project, ['php', 'public/index.php'])).stdout, /<p>&lt;b&gt;tea<\/p>/);
});

test('changed php.ini overrides reach the next process and its child', async () => {
  const project = await createFromTemplate('blank');

  await getServices().projects.updateProject(project.id, { iniOverrides: 'precision = 3' });

  const { stdout } = await runIn(project, ['php', '-r', `echo M_PI, ' '; passthru("php -r 'echo M_PI;'");`]);
  assert.equal(stdout, '3.14 3.14');
});

test('a syntax error in php.ini overrides is reported with its line', async () => {
  const { rootPath } = await createFromTemplate('blank');

  const fault = await findIniFault(getServices().engine, rootPath, 'precision = 3\na = b = c');

  assert.equal(fault, "Syntax error, unexpected '=' on line 2.");
});
