import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { createTemporaryDirectory } from '../support/temporary-files';

function runEngineCommand(commandLine, input = '') {
  const { status, stdout, stderr } = spawnSync('npm', ['run', '-s', 'engine', '--', ...commandLine], {
    input,
    encoding: 'utf8',
  });
  return { status, stdout, stderr };
}

test('npm run engine passes the streams and the exit code through, and prints nothing of its own', () => {
  const directory = createTemporaryDirectory({
    'a.php': '<?php echo strrev(fgets(STDIN)); fwrite(STDERR, $argv[1]); exit(7);',
  });
  const browserName = process.env.HOWDAH_BROWSER ?? 'chromium';

  const result = runEngineCommand(['--browser', browserName, directory, 'php', 'a.php', '--php'], 'abc');

  assert.deepEqual(result, { status: 7, stdout: 'cba', stderr: '--php' });
});

test('npm run engine without a command prints its usage', () => {
  const { status, stderr } = runEngineCommand(['.']);

  assert.equal(status, 2);
  assert.match(stderr, /^Usage: /);
});
