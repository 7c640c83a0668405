import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { listenOnLoopback } from '../../../dev/node/node-sockets';
import { createRuntimeHandler } from '../../../dev/runtimes/runtime-server';
import { buildRuntimeArchives, DOWNLOADABLE_VERSIONS } from '../../../scripts/assets/runtime-archives';
import { collectOutput } from '../../../src/lib/engine/collect-output';
import { ICU_DATA_VERSION, RUNTIME_VERSIONS } from '../../../src/protocol/runtimes';
import { setUpEngine } from '../../support/engine-fixture';
import { listStorage } from '../../support/services-fixture';
import { createTemporaryDirectory } from '../../support/temporary-files';

const serverDirectory = createTemporaryDirectory();
const server = http.createServer(createRuntimeHandler(serverDirectory));
const runtimeSources = { extraVersions: [], manifestUrl: '' };
const { getApp } = setUpEngine(runtimeSources);

before(async () => {
  await buildRuntimeArchives(serverDirectory, DOWNLOADABLE_VERSIONS);
  runtimeSources.manifestUrl = `http://127.0.0.1:${await listenOnLoopback(server, 0)}/runtimes/manifest.json`;
});
after(() => server.close());

/** Downloads the runtime unless an earlier test has, and returns a function that runs PHP in a project on it. */
async function createProjectOn(runtimeVersion, { templateName = 'blank', isIntlEnabled = false } = {}) {
  const { device, engine, projects, runtimeDownloader } = getApp().services;
  await runtimeDownloader.downloadRuntime(runtimeVersion);
  if (isIntlEnabled) await runtimeDownloader.downloadRuntime(ICU_DATA_VERSION);
  const project = await projects.createFromTemplate({
    name: device.createUuid(),
    runtimeVersion,
    templateName,
  });
  await projects.updateProject(project.id, { isIntlEnabled });

  return async (...commandArguments) => {
    const { stdout, error } = await collectOutput(
      engine.createSpawn(project)(['php', ...commandArguments], '/project', {}),
    );
    assert.ifError(error);
    return stdout;
  };
}

test('a download with the wrong hash fails without being unpacked, and Retry installs it', async () => {
  const { device, runtimes, runtimeDownloader } = getApp().services;
  const archivePath = path.join(serverDirectory, 'php-8.1.zip');
  const archive = readFileSync(archivePath);
  writeFileSync(archivePath, Buffer.from(archive).fill(0, 1000, 2000));

  await assert.rejects(runtimeDownloader.downloadRuntime('8.1'), /has SHA-256/);
  assert.equal(runtimes.findRuntime('8.1').state, 'failed');
  assert.deepEqual(listStorage(device, 'runtimes'), []);

  writeFileSync(archivePath, archive);
  await runtimeDownloader.downloadRuntime('8.1');
  assert.equal(runtimes.findRuntime('8.1').state, 'installed');
});

for (const version of RUNTIME_VERSIONS) {
  test(`php -v reports ${version}, with Xdebug on request`, async () => {
    const runPhp = await createProjectOn(version);

    const output = await runPhp('-d', 'zend_extension=xdebug', '-v');

    assert.match(output, new RegExp(`^PHP ${version}\\.\\d+ .*with Xdebug`, 's'));
  });

  test(`a child of PHP ${version} runs the same version`, async () => {
    const runPhp = await createProjectOn(version);

    assert.match(await runPhp('-r', 'passthru("php -v");'), new RegExp(`^PHP ${version}\\.`));
  });

  test(`intl formats by locale on PHP ${version}`, async () => {
    const runPhp = await createProjectOn(version, { isIntlEnabled: true });

    const output = await runPhp(
      '-r',
      `echo numfmt_create('de_DE', NumberFormatter::DECIMAL)->format(1234.5), '|',
        datefmt_create('fr_FR', IntlDateFormatter::LONG, IntlDateFormatter::NONE)->format(0), '|',
        transliterator_transliterate('Any-Latin', 'Привет');`,
    );

    assert.equal(output, '1.234,5|1 janvier 1970|Privet');
  });

  test(`the templates run without a warning on PHP ${version}`, async () => {
    const runLibrary = await createProjectOn(version, { templateName: 'library' });
    const runWebApp = await createProjectOn(version, { templateName: 'web-app' });

    assert.equal(await runLibrary('index.php'), 'hello-world\n');
    assert.match(await runWebApp('public/index.php'), /^<!doctype html>.*No notes yet/s);
  });
}
