import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { test } from 'node:test';
import { setUpEngine } from '../../support/engine-fixture';
import { findUnusedPort } from '../../support/find-unused-port';
import { sendRequest, startServer } from '../../support/server-fixture';
import { createTemporaryDirectory } from '../../support/temporary-files';
import { REQUESTS, ROUTER_REQUESTS, SITE_FILES } from './parity-site';

const { createProject } = setUpEngine();

const COMPARED_HEADERS = ['allow', 'content-length', 'content-type', 'location', 'set-cookie', 'x-name'];
/** Each server words its own error pages. */
const ERROR_PAGE_STATUSES = [404, 405];

async function startNativeServer(context, serverArguments) {
  const port = await findUnusedPort();
  const server = spawn('php', ['-S', `127.0.0.1:${port}`, ...serverArguments], {
    cwd: createTemporaryDirectory(SITE_FILES),
  });
  context.after(() => server.kill());
  await once(server.stderr, 'data');
  return port;
}

async function summarizeResponse(port, [target, options]) {
  const { status, getHeaders, body } = await sendRequest(port, target, options);
  const headers = Object.fromEntries(COMPARED_HEADERS.map((name) => [name, getHeaders(name)]));
  const summary = { request: `${options?.method ?? 'GET'} ${target}`, status, headers, body };
  return ERROR_PAGE_STATUSES.includes(status)
    ? { ...summary, headers: { ...headers, 'content-length': [] }, body: '' }
    : summary;
}

for (const [description, serverArguments, requests] of [
  ['without a router', ['-t', 'public'], REQUESTS],
  ['with a router', ['-t', 'public', 'router.php'], ROUTER_REQUESTS],
]) {
  test(`${requests.length} requests ${description} are answered as by native php -S`, async (context) => {
    const nativePort = await startNativeServer(context, serverArguments);
    const { port } = await startServer(createProject(SITE_FILES), serverArguments);

    for (const request of requests) {
      assert.deepEqual(await summarizeResponse(port, request), await summarizeResponse(nativePort, request));
    }
  });
}
