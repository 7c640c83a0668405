import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { chmodSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { setUpEngine } from '../../support/engine-fixture';
import { createTemporaryDirectory } from '../../support/temporary-files';

const { createProject } = setUpEngine();

const SCRIPTS = {
  'script.sh': '#!/bin/sh\nfor argument; do echo "$0: $argument"; done\nexit 4\n',
  'vendor/bin/tool': '#!/usr/bin/env php\n<?php echo "tool $argv[1]\\n";',
};
const FILES = {
  ...SCRIPTS,
  '.hidden': '',
  'README.md': '# Shop\n',
  'bytes.bin': new Uint8Array([0xff, 0x00, 0xc8, 0x0a, 0xc3, 0xa9]),
  'fruits.txt': 'banana\napple\nCherry\nbanana\ndate\n',
  'latin1.dat': Buffer.from('thé vert\ncafé noir\n', 'latin1'),
  'people.csv': 'name,age,city\nAda,36,London\nLinus,28,St. Paul\n',
  'settings.sh': 'SETTING=loaded\n',
  'src/Cart.php': '<?php\nclass Cart {\n  function add($item) { $this->items[] = $item; }\n}\n',
  'src/Tax/Rate.php': '<?php\nclass Rate {}\n',
  'stock.txt': 'mug 12\npen 3\nlamp 101\n',
  'with space.txt': 'spaced\n',
};

const COMMAND_LINES = readFileSync(path.join(__dirname, 'command-lines.txt'), 'utf8')
  .split('\n')
  .filter((line) => line !== '' && !line.startsWith('#'));

function runInBash(script: string) {
  const cwd = createTemporaryDirectory(FILES);
  for (const scriptPath of Object.keys(SCRIPTS)) chmodSync(path.join(cwd, scriptPath), 0o755);
  const env = { PATH: process.env.PATH, HOME: cwd, LC_ALL: 'C.UTF-8' };
  const { stdout, status } = spawnSync('bash', ['--norc', '-c', script], {
    cwd,
    env,
    input: '',
    encoding: 'utf8',
  });
  return { stdout, exitCode: status };
}

for (const line of COMMAND_LINES) {
  test(`as in bash: ${line}`, { timeout: 60_000 }, async () => {
    const script = line.replaceAll('⏎', '\n');

    const { stdout, exitCode } = await createProject(FILES).runCommand(['sh', '-c', script]);

    assert.deepEqual({ stdout, exitCode }, runInBash(script));
  });
}
