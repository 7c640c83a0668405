import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openNodeDatabase } from '../../../dev/node/node-database';
import { AppDatabase, NewerDatabaseError } from './app-database';

const CREATE_TABLE = "CREATE TABLE items (name TEXT UNIQUE); INSERT INTO items VALUES ('a')";

test('only the migrations after the stored version run', async () => {
  const connection = openNodeDatabase();
  await AppDatabase.open(connection, [CREATE_TABLE]);

  const database = await AppDatabase.open(connection, [CREATE_TABLE, 'ALTER TABLE items ADD size DEFAULT 1']);

  assert.deepEqual(await database.query('SELECT * FROM items'), [{ name: 'a', size: 1 }]);
});

test('a migration that fails changes nothing', async () => {
  const connection = openNodeDatabase();

  await assert.rejects(AppDatabase.open(connection, [CREATE_TABLE, 'DELETE FROM items; NOT SQL']));

  assert.deepEqual(await connection.query('SELECT * FROM items, pragma_user_version', []), [
    { name: 'a', user_version: 1 },
  ]);
});

test('a database of a newer app is not opened', async () => {
  const connection = openNodeDatabase();
  await AppDatabase.open(connection, [CREATE_TABLE]);

  await assert.rejects(AppDatabase.open(connection, []), NewerDatabaseError);
});

test('a failed transaction does not undo a concurrent one', async () => {
  const database = await AppDatabase.open(openNodeDatabase(), [CREATE_TABLE]);
  const insertName = (name) => ({ sql: 'INSERT INTO items VALUES (?)', parameters: [name] });

  await Promise.allSettled([
    database.execute(insertName('b'), insertName('a')),
    database.execute(insertName('c')),
  ]);

  assert.deepEqual(await database.query('SELECT * FROM items'), [{ name: 'a' }, { name: 'c' }]);
});
