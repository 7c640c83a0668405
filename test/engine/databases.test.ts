import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import { DEFAULT_CONNECTION_VALUES } from '../../src/lib/databases/connection-form';
import { ConnectionStore } from '../../src/lib/databases/connection-store';
import { QueryStoppedError } from '../../src/lib/databases/errors';
import { testDatabaseDriver } from '../contracts/database-driver-contract';
import { setUpDatabases } from '../support/database-fixture';
import { buildSqliteFile } from '../support/sqlite-file';
import { waitUntil } from '../support/wait-until';

const VALUES = { driver: 'sqlite', database: 'test.sqlite' };
const COUNTER = 'WITH RECURSIVE counter (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM counter)';

describe('SQLite', () => {
  const { openDatabase, createProject, gatewayCalls, getApp } = setUpDatabases();

  testDatabaseDriver('sqlite', () => openDatabase(VALUES));

  test('shows a float with all of its digits', async () => {
    const { selectTexts } = await openDatabase(VALUES);
    assert.deepEqual(await selectTexts('SELECT 0.1 + 0.2, 2.0'), [['0.30000000000000004', '2.0']]);
  });

  test('filters a column without a type by number', async () => {
    const { runScript, openTable } = await openDatabase(VALUES);
    await runScript('CREATE TABLE readings (value); INSERT INTO readings VALUES (1), (2.5)');
    const { browser, getPageTexts } = await openTable('readings');
    await browser.setFilter({ columnName: 'value', operator: '>', text: '1.5' });
    assert.deepEqual(getPageTexts(), [['2.5']]);
  });

  test('deletes the row whose key is infinite, and not that whose key is 0', async () => {
    const { runScript, openTable } = await openDatabase(VALUES);
    await runScript('CREATE TABLE tiers (minimum REAL PRIMARY KEY); INSERT INTO tiers VALUES (-9e999), (0)');
    const { browser, getPage, getPageTexts } = await openTable('tiers');
    await browser.deleteRow(browser.findRowKey(getPage().rows[0]));
    assert.deepEqual(getPageTexts(), [['0.0']]);
  });

  test('says that a file is not a database, and leaves it unchanged', async () => {
    const project = createProject({ 'test.sqlite': 'These are my notes.' });
    const { runScript } = await openDatabase(VALUES, project);
    await assert.rejects(runScript('CREATE TABLE notes (id)'), /file is not a database/);
    assert.equal(project.readFile('test.sqlite'), 'These are my notes.');
  });

  test('does not create a missing file', async () => {
    const { runScript, project } = await openDatabase(VALUES, createProject());
    await assert.rejects(runScript('SELECT 1'), /unable to open database file/);
    assert.equal(existsSync(path.join(project.directory, 'test.sqlite')), false);
  });

  test('Stop ends an endless query and rolls its transaction back', async () => {
    const { runScript, selectTexts, connection } = await openDatabase(VALUES);
    await runScript('CREATE TABLE notes (id); BEGIN; INSERT INTO notes VALUES (1)');
    const rejection = assert.rejects(runScript(`${COUNTER} SELECT count(*) FROM counter`), QueryStoppedError);
    await connection.stopQueries();
    await rejection;
    assert.deepEqual(await selectTexts('SELECT count(*) FROM notes'), [['0']]);
  });

  for (const journalMode of ['DELETE', 'WAL']) {
    test(`sees only whole transactions of a process that is writing, in ${journalMode} mode`, async () => {
      const { runScript, selectTexts, project } = await openDatabase(VALUES);
      await runScript(`PRAGMA journal_mode = ${journalMode}; CREATE TABLE ledger (amount)`);
      const writer = project.startPhp(`$database = new PDO('sqlite:test.sqlite');
        $database->exec('BEGIN IMMEDIATE; INSERT INTO ledger VALUES (5)');
        echo 'halfway';
        fgets(STDIN);
        $database->exec('INSERT INTO ledger VALUES (-5); COMMIT');`);
      await writer.waitForOutput('halfway');
      assert.deepEqual(await selectTexts('SELECT * FROM ledger'), []);
      await writer.writeText('\n');
      await writer.completion;
      assert.deepEqual(await selectTexts('SELECT * FROM ledger'), [['5'], ['-5']]);
    });
  }

  test('a result that was cut leaves no lock behind', async () => {
    const { runScript, project } = await openDatabase(VALUES);
    await runScript(
      `CREATE TABLE numbers AS ${COUNTER} SELECT n FROM counter LIMIT 6000; SELECT * FROM numbers`,
    );
    const { stdout } =
      await project.runPhp(`$database = new PDO('sqlite:test.sqlite', options: [PDO::ATTR_TIMEOUT => 5]);
      echo $database->exec('DELETE FROM numbers');`);
    assert.equal(stdout, '6000');
  });

  test('reads only a small part of a large file for its first page', async () => {
    const content = buildSqliteFile(`CREATE TABLE events (id INTEGER PRIMARY KEY, body);
      INSERT INTO events ${COUNTER} SELECT n, zeroblob(400) FROM counter LIMIT 10000`);
    const { openTable } = await openDatabase(VALUES, createProject({ 'test.sqlite': content }));

    assert.equal((await openTable('events')).getPage().rows.length, 100);
    const fileReads = gatewayCalls.filter(({ request }) => request.method.startsWith('read'));
    assert.ok(fileReads.reduce((sum, call) => sum + call.responseByteCount, 0) < 1024 * 1024);
  });

  test('deleting a project erases the passwords of its connections', async () => {
    const { projects, database, device } = getApp().services;
    const project = await projects.installDemo();
    const connections = new ConnectionStore(project.id, database, device);
    await connections.saveConnection({ ...DEFAULT_CONNECTION_VALUES, ...VALUES, password: 'secret' });
    const readPassword = () =>
      device.secrets.getSecret(connections.store.getState().connections[0].passwordRef);
    assert.equal(await readPassword(), 'secret');

    await projects.removeProject(project);
    await waitUntil(async () => (await readPassword()) === undefined);
  });
});
