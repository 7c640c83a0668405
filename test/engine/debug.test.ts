import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DbgpConnection } from '../../src/lib/debug/dbgp/dbgp-connection';
import { lintFile } from '../../src/lib/problems/php-lint';
import { armDebugger, describeRows } from '../support/debug-fixture';
import { setUpEngine } from '../support/engine-fixture';
import { startServer } from '../support/server-fixture';

const { createProject, getApp } = setUpEngine();

const FILES = {
  'é main #1.php': `<?php\nrequire 'vendor/lib.php';\n$total = double(21);\necho $total;`,
  'vendor/lib.php': `<?php\nfunction double($number) {\n  return $number * 2;\n}`,
};

function arm(project, locations?) {
  return armDebugger(getApp().services.debuggers.getDebugger(project.target.rootPath), locations);
}

async function pauseAtCall() {
  const project = createProject(FILES);
  const panel = arm(project, ['é main #1.php:3']);
  const script = project.startCommand(['php', 'é main #1.php']);
  await panel.waitForPause();
  return { project, panel, script };
}

test('a script steps into vendor/ and back, with the variables of each pause', async () => {
  const { panel, script } = await pauseAtCall();

  assert.equal(await panel.step('step_into'), 'vendor/lib.php:3');
  assert.deepEqual(panel.getVariables(), ['$number = 21']);
  assert.equal(await panel.step('step_out'), 'é main #1.php:4');
  assert.deepEqual(panel.getVariables(), ['$total = 42']);
  await panel.finish();

  assert.deepEqual(await script.completion, { exitCode: 0, output: '42' });
});

test('a step with its stack and locals takes three commands', async (context) => {
  const { panel } = await pauseAtCall();
  const sendCommand = context.mock.method(DbgpConnection.prototype, 'sendCommand');

  await panel.step('step_over');

  assert.deepEqual(
    sendCommand.mock.calls.map((call) => call.arguments[0]),
    ['step_over', 'stack_get', 'context_get'],
  );
});

test('a bad expression shows its error, and the session goes on', async () => {
  const { panel } = await pauseAtCall();

  await panel.getSession().evaluateExpression('missing()');

  assert.deepEqual(describeRows(panel.getPause().resultRows), [
    'missing() = Call to undefined function missing()',
  ]);
  assert.equal(await panel.step('step_over'), 'é main #1.php:4');
});

test('only the next script loads Xdebug: neither a lint before it nor a run after it', async () => {
  const project = createProject({ 'a.php': `<?php echo (int) extension_loaded('xdebug');` });
  arm(project, ['other.php:1']);

  await lintFile(project.spawn, 'a.php');
  const first = await project.runCommand(['php', 'a.php']);
  const second = await project.runCommand(['php', 'a.php']);

  assert.deepEqual([first.stdout, second.stdout], ['1', '0']);
});

test('a web request pauses with its superglobals, and then answers', async () => {
  const project = createProject({ 'index.php': `<?php\n$name = $_GET['name'];\necho "Hi $name";` });
  const server = await startServer(project);
  const panel = arm(project);
  const response = server.request('/?name=Ada');

  assert.equal(await panel.waitForPause(), 'index.php:2');
  await panel.expandRows('Superglobals', '$_GET');
  assert.deepEqual(describeRows([panel.findRow('name')]), ["  name = 'Ada'"]);
  await panel.finish();

  assert.equal((await response).body, 'Hi Ada');
});
