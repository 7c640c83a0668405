import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RUNTIME_FILE_NAMES } from '../../../src/protocol/runtimes';
import { setUpEngine } from '../../support/engine-fixture';
import { startRuntimeServer } from './servers';

const engine = setUpEngine();

test('a runtime that is published without xdebug.so installs and runs', async (context) => {
  const { device, services } = engine.getApp();
  // The bundled files stand in for those of 8.2, which take long to build.
  const files = {};
  for (const name of RUNTIME_FILE_NAMES.filter((fileName) => fileName !== 'xdebug.so'))
    files[name] = Buffer.from(await device.assets.readAsset(name), 'base64');
  const server = await startRuntimeServer(files);
  context.after(server.close);
  device.runtimeSources.manifestUrl = server.manifestUrl;

  await services.runtimeDownloader.downloadRuntime('8.2');

  const { stdout } = await engine.createProject({}, '8.2').runPhp('echo "ok";');
  assert.deepEqual([stdout, await services.runtimes.hasExtension('8.2', 'xdebug')], ['ok', false]);
});
