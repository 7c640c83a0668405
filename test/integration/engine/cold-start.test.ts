import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpEngine } from '../../support/engine-fixture';
import { waitUntil } from '../../support/wait-until';

const { createProject, gatewayCalls, getApp } = setUpEngine();

/** How often a process synchronises depends on how long it runs. */
const listFileCalls = () =>
  gatewayCalls.map(({ request }) => request.method).filter((method) => method !== 'synchronize');

/** Workers inherit the cache of the latest run, shortly after it has ended. */
async function evictWorkerCache() {
  const otherProject = createProject({ 'a.php': '' });
  await waitUntil(async () => {
    gatewayCalls.length = 0;
    await otherProject.runCommand(['php', 'a.php']);
    return listFileCalls().length === 0;
  });
}

test('a script in a deep directory starts with one look-up and one read', async () => {
  await createProject({ 'a/b/c/d.php': '<?php' }).runCommand(['php', 'a/b/c/d.php']);

  assert.deepEqual(listFileCalls(), ['lookUp', 'readFiles']);
});

test('a cold run fetches the 100 files of its previous run together', async () => {
  const files = Array.from({ length: 100 }, (_, index) => [`vendor/package${index}/src/a.php`, '.']);
  const project = createProject({
    ...Object.fromEntries(files),
    'main.php': '<?php for ($n = 0; $n < 100; $n++) require __DIR__ . "/vendor/package$n/src/a.php";',
  });
  await project.runCommand(['php', 'main.php']);
  await evictWorkerCache();

  const { stdout } = await project.runCommand(['php', 'main.php']);

  assert.deepEqual([stdout.length, listFileCalls().length], [100, 8]);
});

test('the modes and times of 300 files are stored in a few transactions', async (context) => {
  const { database } = getApp().services;
  const project = createProject();
  const execute = context.mock.method(database, 'execute');

  await project.runPhp('for ($n = 0; $n < 300; $n++) { touch($n, 1000); chmod($n, 0755); }');

  const rows = await database.query('SELECT 1 FROM fileMetadata WHERE rootPath = ? AND mode = ?', [
    project.target.rootPath,
    0o755,
  ]);
  assert.equal(rows.length, 300);
  assert.ok(execute.mock.callCount() < 60);
});

test("a directory's explicit time gives way when a child process adds an entry", async () => {
  const { stdout } = await createProject().runPhp(`
    mkdir('a');
    touch('a', 1000);
    exec('echo > a/b');
    var_dump(filemtime('a') > 1000);
  `);

  assert.equal(stdout, 'bool(true)\n');
});
