import assert from 'node:assert/strict';
import type { SqlConnection } from '../../src/lib/platform/sql-database';

/** What expo-sqlite does on a phone. */
export function defineSqlContract(test, openConnection: () => Promise<SqlConnection>) {
  test('bound text, times and nulls come back as JavaScript values', async () => {
    const connection = await openConnection();

    const [row] = await connection.query('SELECT ? AS text, ? AS time, ? AS absent', [
      "'; --é",
      1_800_000_000_000,
      null,
    ]);

    assert.deepEqual({ ...row }, { text: "'; --é", time: 1_800_000_000_000, absent: null });
  });

  test('a transaction spans calls', async () => {
    const connection = await openConnection();
    await connection.executeScript('CREATE TEMPORARY TABLE items (name); BEGIN');
    await connection.query('INSERT INTO items VALUES (?)', ['a']);

    await connection.executeScript('ROLLBACK');

    assert.equal((await connection.query('SELECT * FROM items', [])).length, 0);
  });

  test('a failure rejects with the message of SQLite', async () => {
    await assert.rejects(
      (await openConnection()).query('SELECT * FROM missing', []),
      /no such table: missing/,
    );
  });
}
