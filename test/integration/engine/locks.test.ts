import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpEngine } from '../../support/engine-fixture';
import { waitUntil } from '../../support/wait-until';

const { createProject, gatewayCalls } = setUpEngine();

const INCREMENT_FILE = `file_put_contents('count', file_get_contents('count') + 1);`;

function createSqliteCounter(journalMode) {
  const open = `$db = new PDO('sqlite:a.db');`;
  return {
    create: `${open} $db->exec('PRAGMA journal_mode = ${journalMode}; CREATE TABLE t (n UNIQUE, padding)');`,
    open,
    update: `
      $db->exec('BEGIN IMMEDIATE');
      $next = $db->query('SELECT count(*) FROM t')->fetchColumn() + 1;
      if ($next % 10 === 0) usleep(1000);
      $db->exec("INSERT INTO t VALUES ($next, randomblob(500)); COMMIT");
      usleep(1000);`,
    read: `${open} echo $db->query("SELECT max(n) FROM t, pragma_integrity_check WHERE integrity_check = 'ok'")->fetchColumn();`,
  };
}

const COUNTERS = {
  flock: {
    update: `
      $file = fopen('count', 'c+');
      flock($file, LOCK_EX);
      $next = stream_get_contents($file) + 1;
      rewind($file);
      fwrite($file, $next);
      fclose($file);`,
  },
  'file_put_contents with LOCK_EX': {
    update: `file_put_contents('log', 'x', FILE_APPEND | LOCK_EX);`,
    read: `echo filesize('log');`,
  },
  'a session': {
    open: `ini_set('session.use_cookies', '0'); session_cache_limiter(''); session_id('shared');`,
    update: `session_start(); $_SESSION['n'] = ($_SESSION['n'] ?? 0) + 1; session_write_close();`,
    read: `session_id('shared'); session_start(); echo $_SESSION['n'];`,
  },
  mkdir: { update: `while (!@mkdir('lock')) usleep(1000); ${INCREMENT_FILE} usleep(1000); rmdir('lock');` },
  O_EXCL: {
    update: `while (!@fopen('lock', 'x')) usleep(1000); ${INCREMENT_FILE} usleep(1000); unlink('lock');`,
  },
  'SQLite with a rollback journal': createSqliteCounter('DELETE'),
  'SQLite with a write-ahead log': createSqliteCounter('WAL'),
};

for (const [name, { create = '', open = '', update, read = `readfile('count');` }] of Object.entries(
  COUNTERS,
)) {
  test(`two processes keep all 400 updates under ${name}`, async () => {
    const project = createProject({ count: '0' });
    if (create) await project.runPhp(create);
    const code = `fwrite(STDERR, 'ready'); fgets(STDIN); ${open} for ($n = 0; $n < 200; $n++) { ${update} }`;
    const writers = [project.startPhp(code), project.startPhp(code)];
    await Promise.all(writers.map((writer) => writer.waitForOutput('ready')));

    for (const writer of writers) writer.closeStdin();

    for (const writer of writers) assert.deepEqual(await writer.completion, { exitCode: 0, output: 'ready' });
    assert.equal((await project.runPhp(read)).stdout, '400');
  });
}

async function startHolder(project, code) {
  const holder = project.startPhp(`${code} echo 'locked'; fgets(STDIN);`);
  await holder.waitForOutput('locked');
  return holder;
}

test('LOCK_NB reports that it would block', async () => {
  const project = createProject();
  await startHolder(project, `flock($file = fopen('a', 'c'), LOCK_SH);`);

  const { stdout } = await project.runPhp(
    `echo json_encode([flock(fopen('a', 'c'), LOCK_EX | LOCK_NB, $wouldBlock), $wouldBlock]);`,
  );

  assert.equal(stdout, '[false,1]');
});

test('Stop passes a lock to the process that waits for it', async () => {
  const project = createProject();
  const holder = await startHolder(project, `flock($file = fopen('a', 'c'), LOCK_EX);`);
  const waiter = project.startPhp(`var_dump(flock(fopen('a', 'c'), LOCK_EX));`);
  await waitUntil(() => gatewayCalls.filter(({ request }) => request.method === 'acquireLock').length >= 2);

  holder.kill();

  assert.equal((await waiter.completion).output, 'bool(true)\n');
});

test('an open SQLite transaction makes another writer busy', async () => {
  const project = createProject();
  await startHolder(project, `$db = new SQLite3('a.db'); $db->exec('CREATE TABLE t (n); BEGIN IMMEDIATE');`);

  const { stdout } = await project.runPhp(
    `$db = new SQLite3('a.db'); @$db->exec('INSERT INTO t VALUES (1)'); echo $db->lastErrorMsg();`,
  );

  assert.equal(stdout, 'database is locked');
});

for (const journalMode of ['DELETE', 'WAL']) {
  test(`Stop rolls back a SQLite transaction in journal mode ${journalMode}`, async () => {
    const project = createProject();
    const holder = await startHolder(
      project,
      `$db = new PDO('sqlite:a.db');
      $db->exec('PRAGMA journal_mode = ${journalMode}; PRAGMA cache_size = 1; CREATE TABLE t AS SELECT 1 AS n');
      $db->exec('BEGIN; INSERT INTO t VALUES (randomblob(500000))');`,
    );

    holder.kill();
    await holder.result;

    const { stdout } = await project.runPhp(
      `echo (new PDO('sqlite:a.db'))->query('SELECT count(*) FROM t')->fetchColumn();`,
    );
    assert.equal(stdout, '1');
  });
}

test('a process that computes after a write does not keep the database from others', async () => {
  const project = createProject();
  const writer = project.startPhp(
    `$db = new SQLite3('a.db'); $db->exec('CREATE TABLE t (n)'); echo 'written'; while (1);`,
  );
  await writer.waitForOutput('written');

  const { stdout } = await project.runPhp(`echo (new PDO('sqlite:a.db'))->exec('INSERT INTO t VALUES (1)');`);

  assert.equal(stdout, '1');
});

test("a parent sees its child's writes", async () => {
  const { stdout } = await createProject({ 'a.txt': 'old' }).runPhp(`
    readfile('a.txt');
    proc_close(proc_open(['php', '-r', 'file_put_contents("a.txt", "new"); touch("b.txt");'], [], $pipes));
    echo file_get_contents('a.txt'), json_encode(glob('*'));
  `);

  assert.equal(stdout, 'oldnew["a.txt","b.txt"]');
});

test('a ninth process reads files while eight are blocked', async () => {
  const project = createProject({ 'a.txt': 'content' });
  for (let count = 0; count < 8; count++) await startHolder(project, '');

  const { stdout } = await project.runPhp(`readfile('a.txt');`);

  assert.equal(stdout, 'content');
});
