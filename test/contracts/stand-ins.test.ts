import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, before, describe, test } from 'node:test';
import { WebSocket } from 'ws';
import { startPreviewHost } from '../../dev/host/preview-host';
import { createNodeDevice } from '../../dev/node/node-device';
import { connectRemoteDevice } from '../../dev/preview/remote-device';
import { decodeText } from '../../src/lib/encoding/base64';
import { createTemporaryDirectory } from '../support/temporary-files';
import { defineFetchContract } from './fetch-contract';
import { defineFileStoreContract } from './file-store-contract';
import { defineSecretStoreContract } from './secret-store-contract';
import { defineSocketsContract } from './sockets-contract';
import { defineSqlContract } from './sql-contract';

function defineDeviceContracts(getDevice) {
  defineFileStoreContract(test, () => getDevice().files);
  defineSocketsContract(test, () => getDevice().sockets);
  defineSecretStoreContract(test, () => getDevice().secrets);
  defineSqlContract(test, () => getDevice().openDatabase());
  defineFetchContract(test, () => getDevice().fetch);

  test('an asset is read as base64', async () => {
    assert.match(decodeText(await getDevice().assets.readAsset('engine.html')), /^<!doctype html>/);
  });
}

describe('the Node stand-ins', () => {
  const device = createNodeDevice(createTemporaryDirectory());
  defineDeviceContracts(() => ({ ...device, ...device.network }));
});

describe('the preview stand-ins', () => {
  let host;
  let device;
  const openSocket = (origin = 'http://localhost:8090') =>
    new WebSocket(`ws://127.0.0.1:${host.port}`, { origin });
  before(async () => {
    host = await startPreviewHost({ device: createNodeDevice(createTemporaryDirectory()), pagePort: 8090 });
    device = connectRemoteDevice(openSocket());
  });
  after(() => host.close());

  defineDeviceContracts(() => device);

  test('the host refuses a page of another origin', async () => {
    await assert.rejects(once(openSocket('http://localhost:8080'), 'open'), /401/);
  });

  test('a new tab gets the ports of the tab that it replaces', async () => {
    const { port } = await device.sockets.listen(0, (socket) => socket.close());

    device = connectRemoteDevice(openSocket());

    assert.equal((await device.sockets.listen(port, (socket) => socket.close())).port, port);
  });
});
