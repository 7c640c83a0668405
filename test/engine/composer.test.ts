// Composer itself is tested in test/integration/, because `npm test` also runs on a build that lacks it.
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { strToU8, zipSync } from 'fflate';
import { setUpEngine } from '../support/engine-fixture';

const engine = setUpEngine();
const UNIX_SYSTEM = 3;

test('unzip keeps the top directory and the executable bits, which Composer expects', async () => {
  const archive = zipSync({
    'package/bin/tool': [strToU8('code'), { os: UNIX_SYSTEM, attrs: 0o100755 << 16 }],
  });
  const project = engine.createProject({ 'a.zip': archive });
  await project.runCommand(['unzip', '-qq', 'a.zip', '-d', 'out']);

  const { stdout } = await project.runPhp(
    '$path = "out/package/bin/tool"; printf("%s %o", file_get_contents($path), fileperms($path));',
  );
  assert.equal(stdout, 'code 100755');
});

test('unzip overwrites nothing', async () => {
  const project = engine.createProject({ 'a.zip': zipSync({ 'a.txt': strToU8('new') }), 'a.txt': 'old' });
  const { exitCode } = await project.runCommand(['unzip', 'a.zip']);
  assert.deepEqual([exitCode, project.readFile('a.txt')], [1, 'old']);
});

test('unzip refuses a path that leaves the directory', async () => {
  const project = engine.createProject({ 'a.zip': zipSync({ '../a.txt': strToU8('new') }) });
  const { exitCode } = await project.runCommand(['unzip', 'a.zip', '-d', 'out']);
  assert.deepEqual([exitCode, readdirSync(project.directory)], [1, ['a.zip']]);
});

test('diff takes the labels that PHP_CodeSniffer passes', async () => {
  const project = engine.createProject({ old: 'a\nb\n', new: 'a\nc\n' });
  const { stdout } = await project.runCommand(['diff', '-u', '-Lfirst', '-Lsecond', 'old', 'new']);
  assert.equal(stdout, '--- first\n+++ second\n@@ -1,2 +1,2 @@\n a\n-b\n+c\n');
});
