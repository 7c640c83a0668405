import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpEngine } from '../../support/engine-fixture';

const { createProject } = setUpEngine();
const terminalSize = { columnCount: 47, rowCount: 19 };

async function getOutput(code, options?) {
  const { stdout, stderr, error } = await createProject().runPhp(code, options);
  assert.ifError(error);
  return stdout + stderr;
}

test('proc_open connects three pipes and returns the exit code', async () => {
  const output = await getOutput(`
    $code = 'echo strtoupper(fgets(STDIN)); fwrite(STDERR, "e"); exit(128);';
    $child = proc_open([PHP_BINARY, '-r', $code], [['pipe', 'r'], ['pipe', 'w'], ['pipe', 'w']], $pipes);
    fwrite($pipes[0], 'abc');
    fclose($pipes[0]);
    echo stream_get_contents($pipes[1]), stream_get_contents($pipes[2]), proc_close($child);
  `);

  assert.equal(output, 'ABCe128');
});

test('a child inherits the working directory and the changed environment', async () => {
  const output = await getOutput(
    `chdir('/tmp'); putenv('ADDED=é=1'); putenv('REMOVED');
    proc_close(proc_open(['php', '-r', 'echo getcwd(), getenv("ADDED"), getenv("REMOVED");'], [], $pipes));`,
    { env: { REMOVED: 'x' } },
  );

  assert.equal(output, '/tmpé=1');
});

test('a child gets exactly the environment that it is given', async () => {
  const output = await getOutput(
    `proc_close(proc_open(['php', '-r', 'echo json_encode(getenv());'], [], $pipes, null, ['A' => 'b']));`,
  );

  assert.equal(output, '{"A":"b"}');
});

test('a child reads and writes the files that it is given', async () => {
  const output = await getOutput(`
    file_put_contents('in.txt', 'abc');
    $files = [['file', 'in.txt', 'r'], ['file', 'out.txt', 'w']];
    proc_close(proc_open(['php', '-r', 'echo strrev(fgets(STDIN));'], $files, $pipes));
    readfile('out.txt');
  `);

  assert.equal(output, 'cba');
});

test('a child writes to a descriptor above the standard ones', async () => {
  const output = await getOutput(`
    $child = proc_open(['php', '-r', 'file_put_contents("php://fd/3", "x");'], [3 => ['pipe', 'w']], $pipes);
    echo stream_get_contents($pipes[3]);
  `);

  assert.equal(output, 'x');
});

test('stream_select reports only the pipe that has data', async () => {
  const output = await getOutput(`
    $child = proc_open(['php', '-r', 'fwrite(STDERR, "e"); sleep(600);'], [1 => ['pipe', 'w'], ['pipe', 'w']], $pipes);
    stream_select($pipes, $none, $none, null);
    echo json_encode(array_keys($pipes));
  `);

  assert.equal(output, '[2]');
});

test('stream_select notices output while another pipe stays writable', async () => {
  const output = await getOutput(`
    $child = proc_open(['php', '-r', 'echo "x"; sleep(600);'], [['pipe', 'r'], ['pipe', 'w']], $pipes);
    do {
      [$write, $read] = [[$pipes[0]], [$pipes[1]]];
      stream_select($read, $write, $none, null);
    } while (!$read);
    echo fread($pipes[1], 1);
  `);

  assert.equal(output, 'x');
});

test('proc_terminate ends a child, whose status names the signal', async () => {
  const output = await getOutput(`
    $child = proc_open(['php', '-r', 'sleep(600);'], [], $pipes);
    proc_terminate($child);
    do $status = proc_get_status($child); while ($status['running']);
    echo json_encode([$status['signaled'], $status['termsig'], $status['stopped'], $status['exitcode']]);
  `);

  assert.equal(output, '[true,15,false,-1]');
});

for (const item of ["['pty']", "['socket']", "['file', 'missing.txt', 'r']", "['redirect', 9]"]) {
  test(`proc_open refuses the descriptor ${item} without crashing`, async () => {
    const output = await getOutput(
      `var_dump(@proc_open(['php', '-v'], [${item}, ${item}, ${item}], $pipes));`,
    );

    assert.equal(output, 'bool(false)\n');
  });
}

test('proc_open throws for a malformed descriptor', async () => {
  const output = await getOutput(`proc_open('true', [5], $pipes);`);

  assert.match(output, /Uncaught ValueError: .* must only contain arrays and streams/);
});

test('proc_open throws for a NUL in an argument', async () => {
  const output = await getOutput(`proc_open(['echo', chr(0), 'a'], [], $pipes);`);

  assert.match(output, /Uncaught ValueError: Command array element 2 contains a null byte/);
});

test('a child inherits the terminal through /dev/tty', async () => {
  const output = await getOutput(
    `proc_close(proc_open(['php', '-r', 'var_dump(stream_isatty(STDOUT));'], [1 => ['file', '/dev/tty', 'w']], $pipes));`,
    { terminalSize },
  );

  assert.equal(output, 'bool(true)\n');
});

test('exec runs a command line in the shell', async () => {
  const output = await getOutput(
    `exec('echo a; echo b | cat; exit 3', $lines, $code); echo json_encode([$lines, $code]);`,
  );

  assert.equal(output, '[["a","b"],3]');
});

test('popen reads from a shell command while it runs', async () => {
  const script = createProject().startPhp(
    `$child = popen("php -r 'echo 1; fgets(STDIN); exit(4);'", 'r'); echo fread($child, 1), pclose($child);`,
  );
  await script.waitForOutput('1');

  script.closeStdin();

  assert.equal((await script.completion).output, '14');
});

test('popen writes to a shell command, which inherits the output', async () => {
  const output = await getOutput(`$child = popen('cat', 'w'); fwrite($child, 'abc'); echo pclose($child);`);

  assert.equal(output, 'abc0');
});

test('a fork bomb meets the process limit', async () => {
  const project = createProject({
    'bomb.php': `<?php exit(proc_close(proc_open(['php', 'bomb.php'], [], $pipes)));`,
  });

  const result = await project.runCommand(['php', 'bomb.php']);

  assert.deepEqual(result, {
    exitCode: 126,
    stdout: '',
    stderr: 'No more than 24 processes can run at once.\n',
  });
});
