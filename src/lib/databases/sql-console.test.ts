import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFakeDatabaseDriver, EMPTY_RESPONSE } from '../../../test/fakes/fake-database-driver';
import { answerPrompts } from '../../../test/support/answer-prompts';
import { createStoredProject } from '../../../test/support/storage-fixture';
import { waitUntil } from '../../../test/support/wait-until';
import { PromptService } from '../feedback/prompt-service';
import { DEFAULT_CONNECTION_VALUES } from './connection-form';
import { OpenDatabase } from './open-database';
import { QueryHistory } from './query-history';

const RESPONSES = {
  BEGIN: { ...EMPTY_RESPONSE, state: 'inTransaction' },
  'SELECT invalid': { errorMessage: 'no such column', state: 'idle' },
  'SELECT disconnected': { errorMessage: 'server has gone away', state: 'disconnected' },
  'SELECT endless': undefined,
};

async function createConsole(answer = 'run') {
  const { database, project } = await createStoredProject();
  const fake = createFakeDatabaseDriver(({ sql }) => (sql in RESPONSES ? RESPONSES[sql] : EMPTY_RESPONSE));
  const prompts = new PromptService();
  answerPrompts(prompts, answer);
  const values = { ...DEFAULT_CONNECTION_VALUES, driver: 'sqlite', database: 'shop.sqlite' };
  const { sqlConsole } = new OpenDatabase(values, fake, new QueryHistory(project.id, database), prompts);
  const runScript = async (script: string) => {
    sqlConsole.setScript(script);
    await sqlConsole.runScript();
    return sqlConsole.store.getState();
  };
  const readHistory = async () => (await sqlConsole.history.readEntries()).map(({ script }) => script);
  return { ...fake, sqlConsole, runScript, readHistory };
}

test('cancelling the question runs no statement at all', async () => {
  const { runScript, receivedSql } = await createConsole('cancel');
  await runScript('SELECT 1; DROP TABLE orders');
  assert.deepEqual(receivedSql, []);
});

test('a script ends at its first error', async () => {
  const { runScript, receivedSql } = await createConsole();
  await runScript('DROP TABLE a; SELECT invalid; DROP TABLE b');
  assert.deepEqual(receivedSql, ['DROP TABLE a', 'SELECT invalid']);
});

test('an SQL error keeps the connection', async () => {
  const { runScript, spawnCalls } = await createConsole();
  await runScript('SELECT invalid');
  await runScript('SELECT 1');
  assert.equal(spawnCalls.length, 1);
});

test('Stop skips the remaining statements', async () => {
  const { runScript, sqlConsole, receivedSql } = await createConsole();
  const run = runScript('SELECT endless; DROP TABLE orders');
  await waitUntil(() => receivedSql.length > 0);
  await sqlConsole.stopScript();
  await run;
  assert.deepEqual(receivedSql, ['SELECT endless']);
});

test('reports that a lost connection took the transaction with it', async () => {
  const { runScript } = await createConsole();
  await runScript('BEGIN');
  assert.equal((await runScript('SELECT disconnected')).failure.isTransactionLost, true);
});

test('the history lists a repeated script once, as the latest', async () => {
  const { runScript, readHistory } = await createConsole();
  for (const script of ['SELECT 1', 'SELECT 2', 'SELECT 1']) await runScript(script);
  assert.deepEqual(await readHistory(), ['SELECT 1', 'SELECT 2']);
});

for (const script of [
  `CREATE USER shop IDENTIFIED BY 'secret'`,
  `SELECT dblink_connect('postgres://shop:secret@db/shop')`,
]) {
  test(`the history leaves out a script with a password: ${script}`, async () => {
    const { runScript, readHistory } = await createConsole();
    await runScript(script);
    assert.deepEqual(await readHistory(), []);
  });
}
