import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { startLocalRepository } from '../../../dev/composer/local-repository';
import { listPhpPackages } from '../../../scripts/assets/php-packages';
import pinnedManifest from '../../../scripts/assets/php-packages/composer.json';
import { diagnoseFailure } from '../../../src/lib/composer/composer-failure';
import { setUpEngine } from '../../support/engine-fixture';
import { waitUntil } from '../../support/wait-until';

const engine = setUpEngine({ extraVersions: ['8.0'] });

async function createProject(context, manifest = {}, phpVersion?) {
  const repository = await startLocalRepository();
  context.after(() => repository.close());
  const project = engine.createProject(
    { 'composer.json': JSON.stringify({ ...repository.manifestSettings, ...manifest }) },
    phpVersion,
  );
  const runComposer = (...composerArguments) => project.runCommand(['composer', ...composerArguments]);
  const installPackages = async (...composerArguments) => {
    const { exitCode, stderr } = await runComposer(...composerArguments);
    assert.equal(exitCode, 0, stderr);
  };
  return {
    ...project,
    repository,
    runComposer,
    installPackages,
    getGreeting: async () => (await project.runCommand(['vendor/bin/greet'])).stdout,
    takeSnapshot: () => [
      project.readFile('composer.json'),
      project.readFile('composer.lock'),
      readdirSync(project.directory, { recursive: true }).sort(),
    ],
    reportOffline: () => context.mock.method(engine.getApp().device.network, 'isOnline', async () => false),
  };
}

test('every bundled package is pinned to its exact version', () => {
  const versions = listPhpPackages().map(({ name, version }) => [name, version.replace(/^v/, '')]);
  assert.deepEqual(Object.fromEntries(versions), {
    ...pinnedManifest.require,
    ...pinnedManifest['require-dev'],
  });
});

test('Composer installs a package on the oldest PHP', async (context) => {
  const project = await createProject(context, { require: { php: '8.0.*' } }, '8.0');
  await project.installPackages('require', 'acme/greeter');
  assert.equal(await project.getGreeting(), 'Hello from 2.0.0');
});

test('extracting a package starts no shell', async (context) => {
  const project = await createProject(context);
  const { mock } = context.mock.method(engine.getApp().services.engine.page, 'sendCommand');
  await project.installPackages('require', 'acme/greeter');

  const commands = mock.calls.map(({ arguments: [{ description }] }) => description?.command ?? []);
  const vendorCommands = commands.filter((command) => command.join().includes('/vendor/'));
  assert.deepEqual(
    vendorCommands.map(([name]) => name),
    ['unzip'],
  );
});

test('on a terminal, Composer asks before it runs a plugin', async (context) => {
  const project = await createProject(context);
  const command = project.startCommand(['sh', '-c', 'composer require acme/plugin'], {
    terminalSize: { columnCount: 80, rowCount: 24 },
  });
  await command.waitForOutput('Do you trust');
  await command.writeText('y\n');
  assert.match((await command.completion).output, /The Acme plugin is active/);
});

test('offline, a script can use @php, @composer, a vendor binary and the shell', async (context) => {
  const scripts = { all: ['@php -r "echo 1;"', '@composer run two', 'greet | tr a-z A-Z'], two: 'printf 2' };
  const project = await createProject(context, { scripts });
  await project.installPackages('require', 'acme/greeter');
  project.reportOffline();
  assert.equal((await project.runComposer('run', 'all')).stdout, '12HELLO FROM 2.0.0');
});

test('offline, a download fails with a message and changes nothing', async (context) => {
  const project = await createProject(context);
  await project.installPackages('require', 'acme/greeter:^1');
  const snapshot = project.takeSnapshot();
  project.reportOffline();

  const { stderr } = await project.runCommand(['sh', '-c', 'composer require acme/greeter:^2']);
  assert.match(stderr, /No network connection\n$/);
  assert.deepEqual(project.takeSnapshot(), snapshot);
});

test('offline, Install restores vendor/ from the cache', async (context) => {
  const project = await createProject(context);
  await project.installPackages('require', 'acme/greeter');
  await project.runCommand(['rm', '-r', 'vendor']);
  project.reportOffline();
  await project.installPackages('install');
  assert.equal(await project.getGreeting(), 'Hello from 2.0.0');
});

test('a dropped connection is recognised and changes nothing', async (context) => {
  const project = await createProject(context);
  await project.installPackages('require', 'acme/greeter:^1');
  const snapshot = project.takeSnapshot();
  project.repository.setDownloadMode('drop');

  const { stderr } = await project.runComposer('require', 'acme/greeter:^2');
  assert.deepEqual(diagnoseFailure(stderr), { type: 'offline' });
  assert.deepEqual(project.takeSnapshot(), snapshot);
});

test('after Stop the manifests are as before, and Install repairs vendor/', async (context) => {
  const project = await createProject(context);
  await project.installPackages('require', 'acme/greeter:^1');
  const snapshot = project.takeSnapshot();
  project.repository.setDownloadMode('stall');

  const command = project.startCommand(['composer', 'require', 'acme/greeter:^2']);
  await waitUntil(() => project.repository.downloadPaths.length === 2);
  command.kill();
  await command.completion;
  await project.installPackages('install');
  assert.deepEqual(project.takeSnapshot(), snapshot);
});

test('Install repairs a package that Composer was replacing when it was stopped', async (context) => {
  const project = await createProject(context, {
    scripts: { 'pre-package-update': 'rm vendor/acme/greeter/src/*; printf "half%s" way; sleep 600' },
  });
  await project.installPackages('require', 'acme/greeter:^1');

  const command = project.startCommand(['composer', 'require', 'acme/greeter:^2']);
  await command.waitForOutput('halfway');
  command.kill();
  await command.completion;
  await project.installPackages('install');
  assert.equal(await project.getGreeting(), 'Hello from 1.0.0');
});
