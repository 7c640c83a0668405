import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findConditionError } from '../../../src/lib/debug/check-condition';
import { RUNTIME_VERSIONS } from '../../../src/protocol/runtimes';
import { armDebugger, describeRows } from '../../support/debug-fixture';
import { setUpEngine } from '../../support/engine-fixture';
import { startServer } from '../../support/server-fixture';
import { waitUntil } from '../../support/wait-until';

const { createProject, gatewayCalls, getApp } = setUpEngine({
  extraVersions: RUNTIME_VERSIONS.filter((version) => version !== '8.3'),
});

const TAKE_LOCK = `flock($file = fopen('lock', 'c'), LOCK_EX | LOCK_NB)`;

function arm(project, locations?) {
  return armDebugger(getApp().services.debuggers.getDebugger(project.target.rootPath), locations);
}

/** Runs `before`, and pauses ahead of `after`. */
async function pauseBetween(before, after = 'echo "end";', version?) {
  const project = createProject({ 'a.php': `<?php ${before}\n${after}` }, version);
  const panel = arm(project, ['a.php:2']);
  const script = project.startCommand(['php', 'a.php']);
  await panel.waitForPause();
  return { project, panel, script };
}

for (const version of RUNTIME_VERSIONS) {
  test(`PHP ${version} pauses, steps and reads variables`, async () => {
    const { panel } = await pauseBetween(
      '',
      `$version = PHP_MAJOR_VERSION . '.' . PHP_MINOR_VERSION;\necho 1;`,
      version,
    );

    assert.equal(await panel.step('step_over'), 'a.php:3');
    assert.deepEqual(panel.getVariables(), [`$version = '${version}'`]);
  });
}

test('three taps reach the last of 100,000 items', async () => {
  const { panel } = await pauseBetween('$items = range(1, 100_000);');

  await panel.expandRows('$items', '[97500 … 99999]', '[99950 … 99999]');

  assert.equal(panel.getVariables().at(-1), '   99999 = 100000');
  assert.equal(panel.getVariables().length, 191);
});

test('a recursive object expands one level at a time', async () => {
  const { panel } = await pauseBetween('$node = new stdClass; $node->self = $node;');

  await panel.expandRows('$node', 'self', 'self');

  assert.deepEqual(panel.getVariables(), [
    '$node = stdClass',
    ' self = stdClass',
    '  self = stdClass',
    '   self = stdClass',
  ]);
});

test('an array expands under a key with quotes, a NUL and a stray byte', async () => {
  const { panel } = await pauseBetween(String.raw`$map = ["é \"\\\0\xff" => [7]];`);
  await panel.expandRows('$map');

  await panel.getSession().toggleRow(panel.getPause().variableRows[1]);

  assert.equal(panel.getVariables()[2], '  0 = 7');
});

test('a binary string shows its bytes', async () => {
  const { panel } = await pauseBetween(String.raw`$png = "\x89PNG\r\n\0";`);

  assert.deepEqual(panel.getVariables(), [String.raw`$png = "\x89PNG\r\n\x00"`]);
});

test('a 10 MB string opens with its size and its start', async () => {
  const { panel } = await pauseBetween(`$text = str_repeat('é', 5 * 1024 * 1024);`);

  await panel.getSession().openString(panel.findRow('$text'));

  const { byteCount, content } = panel.getPause().openedString;
  assert.deepEqual([byteCount, content.length], [10_485_760, 16_384]);
});

test('locals that exceed the write window of a socket arrive whole', async () => {
  const assignments = Array.from(
    { length: 20 },
    (_, index) => `$v${index} = array_fill(0, 50, str_repeat('x', 200));`,
  );

  const { panel } = await pauseBetween(assignments.join(' '));

  assert.equal(panel.getVariables().length, 20);
});

test('the result of a watch expands to any depth', async () => {
  const { panel } = await pauseBetween('$count = 2;');
  panel.debug.settings.addWatch(`['a' => [$count + 1]]`);
  await waitUntil(() => panel.getPause().watchRows.length > 0);

  await panel.expandRows(`['a' => [$count + 1]]`, 'a');

  assert.deepEqual(describeRows(panel.getPause().watchRows).slice(1), [' a = array(1)', '  0 = 3']);
});

test('an evaluated object is destroyed when the script drops it', async () => {
  const { panel, script } = await pauseBetween(
    `$object = new class { function __destruct() { echo 'destroyed '; } };`,
    `unset($object);\necho 'end';`,
  );
  await panel.getSession().evaluateExpression('$object');

  await panel.finish();

  assert.equal((await script.completion).output, 'destroyed end');
});

test('an evaluated assignment changes the variable', async () => {
  const { panel } = await pauseBetween('$count = 2;');

  await panel.getSession().evaluateExpression('$count = 5;');

  assert.deepEqual(panel.getVariables(), ['$count = 5']);
});

test('an outer frame shows its own variables and watches', async () => {
  const { panel } = await pauseBetween('$count = 2; inner(); function inner($count = 9) {', 'echo 1;\n}');
  panel.debug.settings.addWatch('$count');

  await panel.getSession().selectFrame(panel.getPause().frames[1]);

  assert.deepEqual(
    [panel.getVariables(), describeRows(panel.getPause().watchRows)],
    [['$count = 2'], ['$count = 2']],
  );
});

test('a conditional breakpoint pauses when its condition holds', async () => {
  const project = createProject({ 'a.php': '<?php foreach (range(1, 9) as $n) {\necho $n;\n}' });
  const panel = arm(project);
  panel.debug.settings.setBreakpoint('a.php', 2, { condition: '$n === 7' });

  project.startCommand(['php', 'a.php']);

  await panel.waitForPause();
  assert.deepEqual(panel.getVariables(), ['$n = 7']);
});

test('a condition with a syntax error is refused', async () => {
  assert.equal(await findConditionError(createProject().spawn, '$n >'), 'Syntax error, unexpected end');
});

test('a caught exception pauses when "break on exceptions" is on, and a warning does not', async () => {
  const project = createProject({
    'a.php': `<?php echo $unset;\ntry { throw new RangeException('tôo far'); } catch (Exception) {}`,
  });
  const panel = arm(project);
  panel.debug.settings.setBreaksOnExceptions(true);

  project.startCommand(['php', 'a.php']);

  assert.equal(await panel.waitForPause(), 'a.php:2');
  assert.deepEqual(panel.getPause().exception, { className: 'RangeException', message: 'tôo far' });
});

test('a PHP child of a debugged script hits breakpoints too', async () => {
  const project = createProject({ 'a.php': `<?php passthru('php b.php');`, 'b.php': '<?php echo 1;' });
  const panel = arm(project, ['b.php:1']);

  project.startCommand(['php', 'a.php']);

  assert.equal(await panel.waitForPause(), 'b.php:1');
});

test('a debugged script may use a Fiber', async () => {
  const { panel, script } = await pauseBetween(
    '',
    `echo 1;\ntry { (new Fiber(fn () => Fiber::suspend()))->start(); } catch (Error) {}`,
  );

  await panel.finish();

  assert.deepEqual(await script.completion, { exitCode: 0, output: '1' });
});

const ENDINGS = {
  Stop: (panel) => panel.getSession().stopScript(),
  'a fatal error': (panel) => panel.finish(),
  'an engine crash': async () => (await getApp().getBrowser()).close(),
};
for (const [name, endScript] of Object.entries(ENDINGS)) {
  test(`${name} ends a paused session and frees its lock`, async () => {
    const { project, panel } = await pauseBetween(`${TAKE_LOCK};`, 'missing();');

    await endScript(panel);

    await waitUntil(() => !panel.getSession());
    assert.equal((await project.runPhp(`echo (int) ${TAKE_LOCK};`)).stdout, '1');
    assert.equal(getApp().services.toasts.store.getState().toast, undefined);
  });
}

test('a paused request outlasts its time limit and the longest poll, while other requests are served', async () => {
  const project = createProject({
    'index.php': `<?php set_time_limit(1);\nfor ($n = 0; $n < 1e5; $n++);\necho 'done';`,
    'b.php': 'other',
  });
  const server = await startServer(project, ['-d', 'max_execution_time=1']);
  const panel = arm(project);
  const response = server.request('/');
  await panel.waitForPause();
  assert.equal((await server.request('/b.php')).body, 'other');

  gatewayCalls.length = 0;
  await waitUntil(() => gatewayCalls.some(({ request }) => request.method === 'poll'));
  await panel.finish();

  assert.equal((await response).body, 'done');
});
