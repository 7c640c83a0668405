import assert from 'node:assert/strict';
import { test } from 'node:test';
import { launchServices, listStorage } from '../../../test/support/services-fixture';
import { getRuntimeFileNames } from '../../protocol/runtimes';
import { parseExtraVersions } from './runtime-sources';

async function installEmptyRuntime({ device, runtimes }, version) {
  await device.files.createDirectory('unpacked');
  for (const name of getRuntimeFileNames(version)) await device.files.writeFile(`unpacked/${name}`, '');
  await runtimes.offerDownloads([{ version, sizeBytes: 1 }]);
  await runtimes.installRuntime(version, 'unpacked');
}

async function launchWithProjectOn82(context) {
  const app = await launchServices(context);
  await installEmptyRuntime(app, '8.2');
  await app.projects.createFromTemplate({ name: 'katas', runtimeVersion: '8.2' });
  return { ...app, getProject: () => app.projects.store.getState().projects[0] };
}

test('the bundled runtime cannot be deleted', async (context) => {
  const { runtimes } = await launchServices(context);

  await assert.rejects(runtimes.deleteRuntime('8.3'), /cannot be deleted/);
});

test('deleting a runtime removes its files', async (context) => {
  const app = await launchWithProjectOn82(context);

  await app.runtimes.deleteRuntime('8.2');

  assert.deepEqual(listStorage(app.device, 'runtimes'), []);
});

test('deleting the default runtime makes the bundled one the default', async (context) => {
  const app = await launchWithProjectOn82(context);
  await app.settings.updateSettings({ defaultRuntime: '8.2' });

  await app.runtimes.deleteRuntime('8.2');

  assert.equal(app.settings.store.getState().defaultRuntime, '8.3');
});

test('a project whose runtime was removed runs on the default', async (context) => {
  const app = await launchWithProjectOn82(context);
  await installEmptyRuntime(app, '8.4');
  await app.settings.updateSettings({ defaultRuntime: '8.4' });

  await app.runtimes.deleteRuntime('8.2');

  assert.equal(app.projects.getPhpConfiguration(app.getProject()).version, '8.4');
  assert.equal(app.getProject().missingRuntimeVersion, '8.2');
});

test('a project returns to its runtime when that is installed again', async (context) => {
  const app = await launchWithProjectOn82(context);
  await app.runtimes.deleteRuntime('8.2');

  await installEmptyRuntime(app, '8.2');

  assert.equal(app.getProject().runtimeVersion, '8.2');
});

test('intl stays off without its data', async (context) => {
  const app = await launchWithProjectOn82(context);

  await app.projects.updateProject(app.getProject().id, { isIntlEnabled: true });

  assert.equal(app.projects.getPhpConfiguration(app.getProject()).isIntlEnabled, false);
});

test('a download that a kill interrupted has failed at the next launch', async (context) => {
  const app = await launchServices(context);
  await app.runtimes.offerDownloads([{ version: '8.2', sizeBytes: 1 }]);
  await app.runtimes.setDownloadState('8.2', 'downloading');

  const { runtimes } = await launchServices(context, app.device);

  assert.equal(runtimes.findRuntime('8.2').state, 'failed');
});

test('a runtime that was built for another engine is removed at launch', async (context) => {
  const app = await launchWithProjectOn82(context);
  await app.database.execute({ sql: 'UPDATE runtimes SET abiVersion = 0' });

  const { runtimes } = await launchServices(context, app.device);

  assert.deepEqual([runtimes.isInstalled('8.2'), listStorage(app.device, 'runtimes')], [false, []]);
});

test('only the files of a runtime can be read from it', async (context) => {
  const { runtimes } = await launchWithProjectOn82(context);

  await assert.rejects(runtimes.readFile('8.2', '..'), /has no file named/);
});

test('the versions of the build setting are bundled', async (context) => {
  const { device } = await launchServices(context);
  const runtimeSources = { extraVersions: parseExtraVersions('8.1, 8.4') };

  const { runtimes } = await launchServices(context, { ...device, runtimeSources });

  assert.deepEqual(runtimes.store.getState().installedVersions, ['8.4', '8.3', '8.1']);
});

test('an unknown version in the build setting is refused', () => {
  assert.throws(() => parseExtraVersions('7.4'), /Unknown runtime 7\.4/);
});
