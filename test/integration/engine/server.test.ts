import assert from 'node:assert/strict';
import { utimesSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { setUpEngine } from '../../support/engine-fixture';
import { startServer } from '../../support/server-fixture';

const { createProject, gatewayCalls, getApp } = setUpEngine();

const WAITING_SCRIPT =
  '<?php echo "first"; flush(); while (!file_exists("go")) usleep(20000); echo "second";';

/** OPcache takes only files that are older than two seconds. */
function createAgedProject(files) {
  const project = createProject(files);
  for (const name of Object.keys(files)) utimesSync(path.join(project.directory, name), 1e9, 1e9);
  return project;
}

test('flushed output arrives while the script still runs', async () => {
  const project = createProject({ 'wait.php': WAITING_SCRIPT });
  const { port } = await startServer(project);

  const reader = (await fetch(`http://127.0.0.1:${port}/wait.php`)).body.getReader();

  assert.equal(Buffer.from((await reader.read()).value).toString(), 'first');
  await reader.cancel();
});

test('a fatal error long after the first output still answers 500', async () => {
  const server = await startServer(
    createProject({ 'index.php': '<?php echo "start"; usleep(500000); missing();' }),
  );

  assert.equal((await server.request('/')).status, 500);
});

test('a fatal error answers 500 when PHP does not log it', async () => {
  const server = await startServer(
    createProject({ 'index.php': '<?php ini_set("log_errors", 0); missing();' }),
  );

  assert.equal((await server.request('/')).status, 500);
});

test('a slow request does not block the request that it waits for', async () => {
  const server = await startServer(
    createProject({ 'wait.php': WAITING_SCRIPT, 'go.php': '<?php touch("go");' }),
  );
  const slowResponse = await fetch(`http://127.0.0.1:${server.port}/wait.php`);

  await server.request('/go.php');

  assert.equal(await slowResponse.text(), 'firstsecond');
});

test('five pages at once may each request their own server', async () => {
  const outer = '<?php echo "outer ", file_get_contents("http://$_SERVER[HTTP_HOST]/inner.php");';
  const server = await startServer(createProject({ 'outer.php': outer, 'inner.php': '<?php echo "inner";' }));

  const responses = await Promise.all(Array.from({ length: 5 }, () => server.request('/outer.php')));

  assert.deepEqual(
    responses.map(({ body }) => body),
    Array(5).fill('outer inner'),
  );
});

test('a script is served from OPcache', async () => {
  const server = await startServer(
    createAgedProject({ 'index.php': '<?php var_dump(opcache_is_script_cached(__FILE__));' }),
  );

  assert.equal((await server.request('/')).body, 'bool(true)\n');
});

test('a warm request takes one gateway round trip', async () => {
  const server = await startServer(
    createAgedProject({ 'index.php': '<?php require "a/b.php";', 'a/b.php': 'ok' }),
  );
  await server.request('/');
  gatewayCalls.length = 0;

  await server.request('/');

  assert.deepEqual([...new Set(gatewayCalls.map(({ request }) => request.method))], ['synchronize']);
});

test('each of ten quick saves shows on the next request', async () => {
  const project = createAgedProject({ 'index.php': 'x' });
  const server = await startServer(project);
  let bodies = (await server.request('/')).body;

  for (let digit = 0; digit < 10; digit++) {
    await project.saveFile('index.php', String(digit));
    bodies += (await server.request('/')).body;
  }

  assert.equal(bodies, 'x0123456789');
});

test('a file renamed over a cached one of the same time shows on the next request', async () => {
  const project = createAgedProject({ 'index.php': 'old', 'next.php': 'new' });
  const server = await startServer(project);
  await server.request('/');

  await project.runPhp('rename("next.php", "index.php");');

  assert.equal((await server.request('/')).body, 'new');
});

test('a runaway request times out with 500, and the next request works', async () => {
  const project = createProject({ 'loop.php': '<?php while (1);', 'index.php': 'ok' });
  const server = await startServer(project, ['-d', 'max_execution_time=1']);

  const { status, body } = await server.request('/loop.php');

  assert.equal(status, 500);
  assert.match(body, /Maximum execution time of 1 second exceeded/);
  assert.equal((await server.request('/')).body, 'ok');
});

test('a range of a static file answers 206', async () => {
  const server = await startServer(createProject({ 'a.txt': '0123456789' }));

  const { status, body, getHeaders } = await server.request('/a.txt', { headers: { Range: 'bytes=2-4' } });

  assert.deepEqual([status, body, getHeaders('content-range')], [206, '234', ['bytes 2-4/10']]);
});

test('a symlink is followed, but not to .env', async () => {
  const project = createProject({ '.env': 'secret', 'storage/a.txt': 'a', 'public/index.php': '' });
  await project.runPhp(
    'symlink("/project/storage", "public/storage"); symlink("../.env", "public/config.txt");',
  );
  const server = await startServer(project, ['-t', 'public']);

  const responses = [await server.request('/storage/a.txt'), await server.request('/config.txt')];

  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 403],
  );
});

test('the server answers again after the engine has restarted', async () => {
  const project = createProject({ 'index.php': 'ok' });
  const server = await startServer(project);
  const script = project.startPhp('echo "waiting"; sleep(600);');
  await Promise.all([server.request('/'), script.waitForOutput('waiting')]);

  await (await getApp().getBrowser()).close();
  await script.result;

  assert.equal((await server.request('/')).body, 'ok');
});
