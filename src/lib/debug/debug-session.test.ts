import assert from 'node:assert/strict';
import { test } from 'node:test';
// Captured from Xdebug 3.4.8, without the XML declarations and namespace attributes.
import PACKETS from '../../../test/fixtures/xdebug-packets.json';
import { describeRows } from '../../../test/support/debug-fixture';
import { waitUntil } from '../../../test/support/wait-until';
import { createSocketPair } from '../engine/process-network';
import { ProjectDebugger } from './project-debugger';

const PACKET_BY_COMMAND = {
  run: PACKETS.pause,
  step_into: PACKETS.pause,
  step_over: PACKETS.exception,
  stack_get: PACKETS.stack,
  context_get: PACKETS.locals,
  eval: PACKETS.syntaxError,
};
/** Splits packets inside their lengths and their characters. */
const CHUNK_BYTES = 3;

/** Returns a debugger that has paused on an engine that replays the captured packets. */
async function pauseOnReplay(configure = (settings) => settings.toggleBreakpoint('é cart.php', 7)) {
  const [engineEnd, appEnd] = createSocketPair();
  const commands = [];
  const sendPacket = (xml) => {
    const bytes = Buffer.from(`${Buffer.byteLength(xml)}\0${xml}\0`);
    for (let start = 0; start < bytes.length; start += CHUNK_BYTES)
      void engineEnd.write(bytes.toString('base64', start, start + CHUNK_BYTES));
  };
  const answerCommand = (data) => {
    const [, name, transactionId, options] = /^(\w+) -i (\d+)(.*)\0$/.exec(atob(data));
    commands.push(name + options);
    sendPacket(
      (PACKET_BY_COMMAND[name] ?? PACKETS.breakpointSet).replace(/(?<=transaction_id=")\d+/, transactionId),
    );
  };
  engineEnd.observe({ onData: answerCommand, onClose: () => undefined });

  const debug = new ProjectDebugger(() => crypto.randomUUID(), assert.ifError);
  configure(debug.settings);
  debug.startSession(appEnd, 'script', () => engineEnd.close());
  sendPacket(PACKETS.greeting);
  await waitUntil(() => debug.store.getState().pause);
  return {
    debug,
    commands,
    session: debug.store.getState().session,
    getPause: () => debug.store.getState().pause,
  };
}

test('a breakpoint is sent as a percent-encoded URI, with its condition in base64', async () => {
  const { commands } = await pauseOnReplay((settings) =>
    settings.setBreakpoint('é cart.php', 7, { condition: '$a' }),
  );

  assert.ok(
    commands.includes('breakpoint_set -t "conditional" -f "file:///project/%C3%A9%20cart.php" -n 7 -- JGE='),
  );
});

test('with only a disabled breakpoint, the script pauses at its first line', async () => {
  const { commands } = await pauseOnReplay((settings) =>
    settings.setBreakpoint('a.php', 1, { isEnabled: false }),
  );

  assert.equal(commands.filter((command) => !command.startsWith('feature_set'))[0], 'step_into');
});

test('a pause has the frames of the stack', async () => {
  const { getPause } = await pauseOnReplay();

  assert.deepEqual(getPause().frames, [
    { level: 0, functionName: 'total', filePath: '/project/é cart.php', line: 7 },
    { level: 1, functionName: '{main}', filePath: '/project/é cart.php', line: 11 },
  ]);
});

test('each type of value is shown as PHP would write it', async () => {
  const { getPause } = await pauseOnReplay();

  assert.deepEqual(describeRows(getPause().variableRows), [
    "$file = resource id='1' type='(null)'",
    '$item = Item',
    `$long = 200 B '${'é'.repeat(15)}…`,
    '$none = null',
    '$prices = array(7)',
    '$ratio = 1.5',
    '$size = Size::Small',
    '$sum = 26',
    String.raw`$text = "\xc3\xa9\xff\x00"`,
    '$yes = true',
    'Superglobals',
  ]);
});

test('an expanded row stays expanded after a step', async () => {
  const { session, getPause } = await pauseOnReplay();
  await session.toggleRow(getPause().variableRows[1]);

  await session.resumeScript('step_into');

  assert.deepEqual(describeRows(getPause().variableRows).slice(2, 6), [
    ' count = 1',
    ' self = Item',
    ' quantity = 2',
    " sku = 'MUG-01'",
  ]);
});

test('a pause on an exception has its class and message', async () => {
  const { session, getPause } = await pauseOnReplay();

  await session.resumeScript('step_over');

  assert.deepEqual(getPause().exception, { className: 'RangeException', message: 'too é' });
});

test('a refused expression becomes a row with its error', async () => {
  const { session, getPause } = await pauseOnReplay();

  await session.evaluateExpression('$item->');

  assert.match(getPause().resultRows[0].errorMessage, /^syntax error, unexpected token ";"/);
});

test('a breakpoint that is removed during a pause is removed before the script goes on', async () => {
  const { debug, session, commands } = await pauseOnReplay();
  debug.settings.removeAllBreakpoints();
  commands.length = 0;

  await session.resumeScript('run');

  assert.deepEqual(commands.slice(0, 2), ['breakpoint_remove -d "1030001"', 'run']);
});

test('a second tap on Continue does not skip the next pause', async () => {
  const { session, commands } = await pauseOnReplay();
  commands.length = 0;

  await Promise.all([session.resumeScript('run'), session.resumeScript('run')]);

  assert.equal(commands.filter((command) => command === 'run').length, 1);
});

test('a closed connection ends the pause', async () => {
  const { debug, session } = await pauseOnReplay();

  session.stopScript();
  await session.ended;

  assert.deepEqual(debug.store.getState(), {
    isArmed: false,
    session: undefined,
    pause: undefined,
    endedTarget: 'script',
  });
});
