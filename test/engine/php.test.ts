import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeError } from '../../src/lib/errors/describe-error';
import { setUpEngine } from '../support/engine-fixture';

const { createProject, gatewayCalls } = setUpEngine();
const hasJspi = process.env.HOWDAH_BROWSER !== 'webkit';

const countCalls = (method) => gatewayCalls.filter(({ request }) => request.method === method).length;

test('readline prompts, returns the line, and returns false at the end of the input', async () => {
  const script = createProject().startPhp(`echo json_encode([readline('Name? '), readline()]);`);
  await script.waitForOutput('Name? ');

  await script.writeText('Ada\n');
  script.closeStdin();

  assert.equal((await script.completion).output, 'Name? ["Ada",false]');
});

test('the readline history survives in a file', async () => {
  const { stdout } = await createProject().runPhp(`
    readline_add_history('é');
    readline_write_history('history');
    readline_clear_history();
    readline_read_history('history');
    echo implode(',', readline_list_history());
  `);

  assert.equal(stdout, 'é');
});

test('a Fiber runs where the browser has JSPI, and throws a catchable Error elsewhere', async () => {
  const { stdout } = await createProject().runPhp(`
    try {
      $fiber = new Fiber(fn () => print Fiber::suspend('a'));
      echo $fiber->start();
      $fiber->resume('b');
    } catch (Error $error) {
      echo $error->getMessage();
    }
  `);

  assert.match(stdout, hasJspi ? /^ab$/ : /^(ab$|Fibers are not available on this device)/);
});

test('set_time_limit ends an endless loop', async () => {
  const { exitCode, stdout } = await createProject().runPhp('set_time_limit(1); while (1);');

  assert.equal(exitCode, 255);
  assert.match(stdout, /Maximum execution time of 1 second exceeded/);
});

test('endless recursion through a built-in function ends with a readable message', async () => {
  const { exitCode, error } = await createProject().runPhp('function f() { array_map("f", [1]); } f();');

  assert.deepEqual(
    [exitCode, describeError(error)],
    [134, 'PHP ran out of stack space. Look for endless recursion.'],
  );
});

test('recursion that needs 2 MB of C stack corrupts no memory', async () => {
  const { stdout, error } = await createProject().runPhp(`
    class Endless { function __toString() { return "$this"; } }
    try { echo new Endless; } catch (Error) {}
    echo get_resource_type(STDIN);
  `);

  // Whether PHP's limit or the browser's comes first depends on how far the browser has optimised the code.
  assert.match(error ? describeError(error) : stdout, /^(stream$|PHP ran out of stack space)/);
});

test('an allocation beyond the memory of WebAssembly is a fatal error', async () => {
  const { exitCode, stdout } = await createProject().runPhp(
    `ini_set('memory_limit', '-1'); str_repeat('x', 2_140_000_000);`,
  );

  assert.equal(exitCode, 255);
  assert.match(stdout, /Out of memory/);
});

test('umask applies to new files', async () => {
  const { stdout } = await createProject().runPhp(
    `umask(0077); touch('a'); echo decoct(fileperms('a') & 0777);`,
  );

  assert.equal(stdout, '600');
});

test('sleep returns 0, and time_nanosleep waits without spinning', async () => {
  const { stdout } = await createProject().runPhp('echo json_encode([sleep(1), time_nanosleep(0, 1000)]);');

  assert.equal(stdout, '[0,true]');
  assert.ok(countCalls('poll') >= 2);
});

test('a trailing slash requires a directory', async () => {
  const { stdout } = await createProject({ a: '' }).runPhp(
    `echo json_encode([file_exists('a/'), @rename('a', 'b/')]);`,
  );

  assert.equal(stdout, '[false,false]');
});

test('no symlink or .. leads out of the volume', async () => {
  const { stdout } = await createProject().runPhp(`
    symlink('../../../../../../..', 'up');
    echo json_encode([realpath('up'), file_exists('up/etc/passwd'), file_exists('../staging'), @mkdir('up/a')]);
  `);

  assert.equal(stdout, '["\\/",false,false,false]');
});

test('a parent reads what its child has written under a lock', async () => {
  const { stdout } = await createProject().runPhp(
    `exec("php -r 'file_put_contents(\\"a\\", \\"child\\", LOCK_EX);'"); readfile('a');`,
  );

  assert.equal(stdout, 'child');
});

test('SQLite transactions take fewer lock requests than there are transactions', async () => {
  await createProject().runPhp(`
    $db = new PDO('sqlite:a.db');
    $db->exec('CREATE TABLE t (n)');
    for ($n = 0; $n < 500; $n++) $db->exec('INSERT INTO t VALUES (1)');
  `);

  assert.ok(countCalls('acquireLock') > 0 && countCalls('acquireLock') < 500);
});
