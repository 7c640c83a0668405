import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lintFile } from '../../src/lib/problems/php-lint';
import { setUpEngine } from '../support/engine-fixture';
import { waitUntil } from '../support/wait-until';

const { createProject, gatewayCalls, getApp } = setUpEngine();

test('the runtime is PHP 8.3', async () => {
  const result = await createProject().runPhp('echo PHP_MAJOR_VERSION, ".", PHP_MINOR_VERSION;');

  assert.deepEqual(result, { exitCode: 0, stdout: '8.3', stderr: '' });
});

test('standard error and the exit code reach the caller', async () => {
  const result = await createProject().runPhp('fwrite(STDERR, "no"); exit(3);');

  assert.deepEqual(result, { exitCode: 3, stdout: '', stderr: 'no' });
});

test('an argument meets no shell', async () => {
  const project = createProject({ 'a.php': '<?php echo $argv[1];' });

  const { stdout } = await project.runCommand(['php', 'a.php', '$(id) "é" *']);

  assert.equal(stdout, '$(id) "é" *');
});

test('a process gets its working directory and environment', async () => {
  const project = createProject({ 'src/a.txt': '' });

  const { stdout } = await project.runPhp('echo getcwd(), " ", getenv("MODE");', {
    cwd: '/project/src',
    env: { MODE: 'test' },
  });

  assert.equal(stdout, '/project/src test');
});

test('output written before an endless loop arrives while the loop runs', async () => {
  const script = createProject().startPhp('for ($n = 0; $n < 10; $n++) echo $n; while (1);');

  await script.waitForOutput('9');

  assert.equal(script.getOutput(), '0123456789');
});

test('a megabyte of input comes back whole', async () => {
  const script = createProject().startPhp('echo stream_get_contents(STDIN);');
  const text = 'é'.repeat(500_000);

  await script.writeText(text);
  script.closeStdin();

  assert.equal((await script.completion).output, text);
});

test('a process whose output nobody reads waits', async () => {
  const flood = createProject().spawn(['php', '-r', 'while (1) echo "x";'], '/project', {});

  await waitUntil(() => gatewayCalls.some(({ request }) => request.method === 'poll'));
  const { request, responseByteCount } = gatewayCalls.at(-1);
  flood.kill();

  assert.deepEqual([request.parameters.writeHandles, responseByteCount], [[1], undefined]);
});

test('Stop ends an endless loop', async () => {
  const script = createProject().startPhp('echo "looping"; while (1);');
  await script.waitForOutput('looping');

  script.kill();

  assert.deepEqual(await script.result, { exitCode: 137 });
});

test('a file closed before Stop is stored', async () => {
  const project = createProject();
  const script = project.startPhp('file_put_contents("a.txt", "kept"); echo "closed"; while (1);');
  await script.waitForOutput('closed');

  script.kill();
  await script.result;

  assert.equal(project.readFile('a.txt'), 'kept');
});

test('an unknown command exits with 127', async () => {
  const { exitCode } = await createProject().runCommand(['perl']);

  assert.equal(exitCode, 127);
});

test('a sleeping script survives the listeners closing and reopening', async () => {
  const { gateway } = getApp().services;
  const script = createProject().startPhp('sleep(1); echo "awake";');
  await waitUntil(() => gatewayCalls.some(({ request }) => request.method === 'poll'));

  await gateway.closeListeners();
  await gateway.reopenListeners();

  assert.deepEqual(await script.completion, { exitCode: 0, output: 'awake' });
});

test('a file read survives the listeners closing before it is answered', async (context) => {
  const { device, services } = getApp();
  const { readFile } = device.files;
  const closeListenersAndRead = async (storagePath) => {
    await services.gateway.closeListeners();
    device.setActivity('foreground');
    return readFile(storagePath);
  };
  context.mock.method(device.files, 'readFile', closeListenersAndRead, { times: 1 });

  const { stdout } = await createProject({ 'a.txt': 'content' }).runPhp('echo file_get_contents("a.txt");');

  assert.equal(stdout, 'content');
  assert.equal(gatewayCalls.filter(({ request }) => request.method === 'readFiles').length, 2);
});

test('php -l reports a redeclaration in a file whose name starts with a dash', async () => {
  const project = createProject({ '-a in b.php': '<?php\nclass A { const B = 1;\nconst B = 2; }' });

  const findings = await lintFile(project.spawn, '-a in b.php');

  assert.deepEqual(findings, [
    {
      file: '-a in b.php',
      line: 3,
      column: 1,
      severity: 'error',
      message: 'Cannot redefine class constant A::B',
    },
  ]);
});

test('the end of the browser process fails the running script, and the next script runs', async () => {
  const project = createProject();
  const script = project.startPhp('echo "waiting"; sleep(600);');
  await script.waitForOutput('waiting');

  await (await getApp().getBrowser()).close();

  assert.equal((await script.result).error?.name, 'EngineTerminatedError');
  assert.equal((await project.runPhp('echo "again";')).stdout, 'again');
});
