import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseServerCommand } from './server-command';

test('options may be short or long, with their values attached or apart', () => {
  const command = ['/usr/bin/php', '-d', 'a=1', '-Slocalhost:8000', '--docroot=public', '-q', 'router.php'];

  assert.deepEqual(parseServerCommand(command), {
    address: 'localhost:8000',
    documentRoot: 'public',
    routerScript: 'router.php',
    iniLines: ['a=1'],
  });
});

test('-S after a script is an argument of that script', () => {
  assert.equal(parseServerCommand(['php', 'tool.php', '-S', 'localhost:8000']), undefined);
});
