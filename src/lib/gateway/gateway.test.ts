import assert from 'node:assert/strict';
import http from 'node:http';
import { test } from 'node:test';
import { createNodeDevice } from '../../../dev/node/node-device';
import { measureSlices } from '../../../test/support/slice-meter';
import { createTemporaryDirectory } from '../../../test/support/temporary-files';
import { Gateway, MAX_CLIENT_COUNT } from './gateway';

const device = createNodeDevice(createTemporaryDirectory());

async function startGateway(context) {
  const gateway = await Gateway.start(device);
  context.after(() => gateway.closeListeners());
  return { gateway, client: gateway.registerClient(async () => '') };
}

function requestStatus(url, { body = '', ...options } = {}) {
  return new Promise((resolve, reject) => {
    http
      .request(url, { ...options, agent: false }, (response) => resolve(response.resume().statusCode))
      .on('error', reject)
      .end(body);
  });
}

const POST = { method: 'POST', body: '{}' };

test('a client is answered under its token', async (context) => {
  const { client } = await startGateway(context);

  assert.equal(await requestStatus(client.url, POST), 200);
});

test('a request without a token is refused', async (context) => {
  const { gateway } = await startGateway(context);

  assert.equal(await requestStatus(new URL('/engine.html', gateway.getPageUrl('engine.html'))), 403);
});

test('the token of an ended client is refused', async (context) => {
  const { client } = await startGateway(context);

  client.unregister();

  assert.equal(await requestStatus(client.url, POST), 403);
});

test('a foreign Host header is refused, even with a valid token', async (context) => {
  const { client } = await startGateway(context);

  assert.equal(await requestStatus(client.url, { ...POST, headers: { Host: 'example.test' } }), 403);
});

test('a body that is not JSON fails only its own request', async (context) => {
  const { client } = await startGateway(context);

  assert.equal(await requestStatus(client.url, { ...POST, body: '{' }), 500);
  assert.equal(await requestStatus(client.url, POST), 200);
});

test('no more than four clients share an origin', async (context) => {
  const { gateway, client } = await startGateway(context);

  const otherClients = Array.from({ length: MAX_CLIENT_COUNT - 1 }, () =>
    gateway.registerClient(async () => ''),
  );

  assert.equal(
    new Set([client, ...otherClients].map(({ url }) => new URL(url).origin)).size,
    MAX_CLIENT_COUNT / 4,
  );
});

test('every token is void after another app has taken a port', async (context) => {
  const { gateway, client } = await startGateway(context);
  await gateway.closeListeners();
  const otherApp = await device.sockets.listen(
    Number(new URL(gateway.getPageUrl('engine.html')).port),
    (socket) => socket.close(),
  );
  context.after(() => otherApp.close());

  assert.equal(await gateway.reopenListeners(), false);
  assert.equal(await requestStatus(client.url, POST), 403);
});

test('a response under way is finished when the listeners turn out to be alive', async (context) => {
  const { gateway } = await startGateway(context);
  const client = gateway.registerClient(() => gateway.reopenListeners().then(() => ''));

  assert.equal(await requestStatus(client.url, POST), 200);
});

test('of a response of 3 MB, only the head is transcoded', async (context) => {
  const { gateway } = await startGateway(context);
  const client = gateway.registerClient(async () => 'A'.repeat(4_000_000));

  const { maxByteCount } = await measureSlices(() => requestStatus(client.url, POST));

  assert.ok(maxByteCount < 1024, `${maxByteCount} bytes in one slice`);
});
