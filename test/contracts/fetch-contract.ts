import assert from 'node:assert/strict';
import http from 'node:http';
import { listenOnLoopback } from '../../dev/node/node-sockets';
import { decodeText, encodeText } from '../../src/lib/encoding/base64';
import type { Network } from '../../src/lib/platform/platform';

async function startServer(handleRequest: http.RequestListener) {
  return `http://127.0.0.1:${await listenOnLoopback(http.createServer(handleRequest).unref(), 0)}/`;
}

/** What the adapter makes of expo/fetch on a phone. */
export function defineFetchContract(test, getFetch: () => Network['fetch']) {
  test('a response is readable before it has ended', async () => {
    const url = await startServer((request, response) => request.pipe(response, { end: false }));

    const response = await getFetch()({ url, method: 'POST', headers: {}, body: encodeText('echo') });

    assert.equal(decodeText(await response.readChunk()), 'echo');
    await response.cancel();
  });

  test('a redirect is returned, not followed', async () => {
    const url = await startServer((_, response) => response.writeHead(302, { Location: '/next' }).end());

    const { status, headers } = await getFetch()({ url, method: 'GET', headers: {} });

    assert.deepEqual([status, headers.location], [302, '/next']);
  });

  test('a cookie is not sent back', async () => {
    const cookies = [];
    const url = await startServer((request, response) => {
      cookies.push(request.headers.cookie);
      response.setHeader('Set-Cookie', 'id=1').end();
    });

    await getFetch()({ url, method: 'GET', headers: {} });
    await getFetch()({ url, method: 'GET', headers: {} });

    assert.deepEqual(cookies, [undefined, undefined]);
  });
}
