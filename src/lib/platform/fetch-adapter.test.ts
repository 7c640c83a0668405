import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { measureSlices } from '../../../test/support/slice-meter';
import { getByteLength } from '../encoding/base64';
import { adaptFetch } from './fetch-adapter';

/** Sends a request through a stand-in for `expo/fetch` whose response body arrives as `chunks`. */
async function sendRequest({ body, chunks = [] }) {
  let options;
  const response = await adaptFetch(async (_, givenOptions) => {
    options = givenOptions;
    return { status: 200, headers: new Headers(), body: ReadableStream.from(chunks) };
  })({ url: 'https://example.test', method: 'POST', headers: {}, body });
  return { response, options };
}

async function readChunkSizes(response) {
  const sizes = [];
  for (let data; (data = await response.readChunk()) !== undefined;) sizes.push(getByteLength(data));
  return sizes;
}

test('a body that arrives whole is encoded in chunks of 192 KiB', async () => {
  const { response } = await sendRequest({ chunks: [new Uint8Array(400_000)] });

  assert.deepEqual(await readChunkSizes(response), [196_608, 196_608, 6784]);
});

test('the empty chunk with which iOS may start a body is skipped', async () => {
  const { response } = await sendRequest({ chunks: [new Uint8Array(0), new Uint8Array(1)] });

  assert.deepEqual(await readChunkSizes(response), [1]);
});

test('cancelling a response aborts its request', async () => {
  const { response, options } = await sendRequest({});

  await response.cancel();

  assert.equal(options.signal.aborted, true);
});

test('an upload of 2 MB is decoded 96 KiB at a time', async () => {
  const bytes = randomBytes(2_000_000);
  let request;

  const { maxByteCount } = await measureSlices(async () => {
    request = await sendRequest({ body: bytes.toString('base64') });
  });

  assert.equal(maxByteCount, 96 * 1024);
  assert.ok(bytes.equals(request.options.body));
});
