import assert from 'node:assert/strict';
import { test } from 'node:test';
import { launchServices, listStorage } from '../../../test/support/services-fixture';
import { createDeferred } from '../async/deferred';
import { encodeText } from '../encoding/base64';
import { RUNTIME_ABI_VERSION } from './runtime';

const MANIFEST_URL = 'https://example.test/php/manifest.json';
const ARCHIVE_URL = 'https://example.test/php/php-8.2.zip';
const ENTRY = {
  version: '8.2',
  abiVersion: RUNTIME_ABI_VERSION,
  url: 'php-8.2.zip',
  sizeBytes: 10,
  sha256: 'a'.repeat(64),
};

/** Each chunk is text, or a function that runs when the chunk is read. */
function createResponse({ status = 200, headers = {}, chunks = [] }) {
  const unreadChunks = [...chunks];
  const readChunk = async () => {
    const chunk = unreadChunks.shift();
    return typeof chunk === 'string' ? encodeText(chunk) : chunk?.();
  };
  return { status, headers, readChunk, cancel: () => Promise.resolve() };
}

const createManifest = (runtimes) => ({ chunks: [JSON.stringify({ runtimes })] });

async function launchWithServer(context) {
  const app = await launchServices(context);
  const server = { isOnline: true, responses: { [MANIFEST_URL]: createManifest([ENTRY]) } };
  app.device.runtimeSources.manifestUrl = MANIFEST_URL;
  app.device.network = {
    isOnline: async () => server.isOnline,
    fetch: async ({ url }) => createResponse(server.responses[url] ?? { status: 404 }),
  };
  await app.runtimeDownloader.refreshManifest();
  return {
    ...app,
    server,
    download: () => app.runtimeDownloader.downloadRuntime('8.2'),
    getState: () => app.runtimes.findRuntime('8.2').state,
  };
}

for (const [description, response, fault] of [
  ['a truncated download', { chunks: ['12345'] }, 'interrupted'],
  ['a broken connection', { chunks: ['12345', () => Promise.reject(new Error('reset'))] }, 'interrupted'],
  ['a download longer than the manifest says', { chunks: ['12345678901'] }, 'mismatch'],
  ['an error status', { status: 503 }, 'refused'],
  ['a redirect to HTTP', { status: 302, headers: { location: 'http://example.test/a.zip' } }, 'insecureUrl'],
  ['a redirect loop', { status: 302, headers: { location: ARCHIVE_URL } }, 'refused'],
]) {
  test(`${description} makes the runtime failed, and leaves no file`, async (context) => {
    const app = await launchWithServer(context);
    app.server.responses[ARCHIVE_URL] = response;

    await assert.rejects(app.download(), { fault });

    assert.equal(app.getState(), 'failed');
    assert.deepEqual(listStorage(app.device, 'projects'), []);
  });
}

test('offline, a download changes nothing', async (context) => {
  const app = await launchWithServer(context);
  app.server.isOnline = false;

  await assert.rejects(app.download(), { message: 'No network connection' });

  assert.equal(app.getState(), 'available');
});

test('losing the network during a download changes nothing', async (context) => {
  const app = await launchWithServer(context);
  const loseNetwork = () => {
    app.server.isOnline = false;
    throw new Error('reset');
  };
  app.server.responses[ARCHIVE_URL] = { chunks: ['12345', loseNetwork] };

  await assert.rejects(app.download(), { message: 'No network connection' });

  assert.equal(app.getState(), 'available');
});

test('Cancel ends a stalled download, and the runtime is available again', async (context) => {
  const app = await launchWithServer(context);
  const cancelAndStall = () => {
    app.runtimeDownloader.store.getState().attempts['8.2'].cancel();
    return createDeferred().promise;
  };
  app.server.responses[ARCHIVE_URL] = { chunks: ['12345', cancelAndStall] };

  assert.equal(await app.download(), false);

  assert.equal(app.getState(), 'available');
});

test('a redirected manifest offers only the versions that the app can run', async (context) => {
  const app = await launchWithServer(context);
  app.server.responses[MANIFEST_URL] = { status: 301, headers: { location: '/moved.json' } };
  app.server.responses['https://example.test/moved.json'] = createManifest(
    ['8.4', '9.0', '../projects'].map((version) => ({ ...ENTRY, version })),
  );

  await app.runtimeDownloader.refreshManifest();

  assert.deepEqual(
    app.runtimes.store.getState().runtimes.map(({ version }) => version),
    ['8.4', '8.3'],
  );
});

test('a download that was built for another engine is not offered', async (context) => {
  const app = await launchWithServer(context);
  app.server.responses[MANIFEST_URL] = createManifest([{ ...ENTRY, abiVersion: 0 }]);

  await assert.rejects(app.download(), { fault: 'notOffered' });
});

test('an unreadable manifest is reported, and the previous offers stay', async (context) => {
  const app = await launchWithServer(context);
  app.server.responses[MANIFEST_URL] = { chunks: ['<html>Sign in to the Wi-Fi</html>'] };

  await app.runtimeDownloader.refreshManifest();

  assert.equal(app.runtimeDownloader.store.getState().manifest.error.fault, 'invalidManifest');
  assert.equal(app.getState(), 'available');
});
