import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpEngine } from '../support/engine-fixture';
import { findUnusedPort } from '../support/find-unused-port';
import { startServer } from '../support/server-fixture';

const { createProject, getApp } = setUpEngine();

const SITE_FILES = {
  'secret.txt': 'secret',
  'public/.env': 'secret',
  'public/.git/HEAD': 'secret',
  'public/a.txt': 'a',
};

for (const [description, target, options, expectedStatus] of [
  ['an encoded ".."', '/%2e%2e/secret.txt', {}, 404],
  ['an encoded "../"', '/..%2fsecret.txt', {}, 404],
  ['.env', '/.env', {}, 403],
  ['an encoded .git', '/%2Egit/HEAD', {}, 403],
  ['a foreign Host', '/a.txt', { headers: { Host: 'localhost.example.test' } }, 403],
  ['oversized headers', '/a.txt', { headers: { Cookie: 'x'.repeat(70_000) } }, 431],
  ['an oversized body', '/a.txt', { method: 'POST', headers: { 'Content-Length': 40_000_000 } }, 413],
]) {
  test(`a request with ${description} gets ${expectedStatus}`, async () => {
    const server = await startServer(createProject(SITE_FILES), ['-t', 'public']);

    assert.equal((await server.request(target, options)).status, expectedStatus);
  });
}

test('a fatal error answers 500 with its message, and the next request works', async () => {
  const server = await startServer(
    createProject({ 'fatal.php': '<?php missing();', 'index.php': '<?php echo "ok";' }),
  );

  const { status, body } = await server.request('/fatal.php');

  assert.equal(status, 500);
  assert.match(body, /Call to undefined function missing\(\)/);
  assert.equal((await server.request('/')).body, 'ok');
});

test('a second server of the same project is refused', async () => {
  const project = createProject();
  await startServer(project);

  const { error } = await project.runCommand(['php', '-S', `localhost:${await findUnusedPort()}`]);

  assert.equal(error?.name, 'ServerRunningError');
});

test('the server answers again after its listener was closed during suspension', async (context) => {
  const { device } = getApp();
  const listen = context.mock.method(device.sockets, 'listen');
  const server = await startServer(createProject({ 'a.txt': 'a' }));
  await (await listen.mock.calls.at(-1).result).close();

  await getApp().services.servers.reopenListeners();

  assert.equal((await server.request('/a.txt')).body, 'a');
});
