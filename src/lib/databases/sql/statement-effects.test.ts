import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDestructive } from './statement-effects';
import { splitStatements } from './statements';

const DRIVERS = ['sqlite', 'mysql', 'pgsql'];

function findDriversThatAsk(script: string) {
  return DRIVERS.filter((driver) => splitStatements(script, driver).some(isDestructive));
}

for (const script of [
  'drop table t',
  'DELETE FROM t',
  'UPDATE t SET a = 1',
  'TRUNCATE t',
  'ALTER TABLE t ADD a INT',
  'REPLACE INTO t VALUES (1)',
  'INSERT OR REPLACE INTO t VALUES (1)',
  'INSERT INTO t VALUES (1) ON CONFLICT (a) DO UPDATE SET a = 2',
  'INSERT INTO t VALUES (1) ON DUPLICATE KEY UPDATE a = 2',
  'CREATE OR REPLACE TABLE t (a INT)',
  '/* SELECT */ DELETE FROM t',
  '-- SELECT\nDELETE FROM t',
  'WITH old AS (SELECT 1) DELETE FROM t',
  'WITH gone AS (DELETE FROM t RETURNING *) SELECT * FROM gone',
  'SELECT 1; DROP TABLE t',
  'EXPLAIN ANALYZE DELETE FROM t',
  'CALL purge()',
  'PRAGMA user_version = 3',
  'VACUUM',
]) {
  test(`asks before ${JSON.stringify(script)}`, () => {
    assert.deepEqual(findDriversThatAsk(script), DRIVERS);
  });
}

for (const script of [
  `SELECT 'DROP TABLE t; DELETE FROM t'`,
  'SELECT "update", updated_at FROM t',
  'SELECT 1 -- ; DROP TABLE t',
  `SELECT replace(name, 'a', 'b') FROM t`,
  'SELECT * FROM t FOR UPDATE',
  '(SELECT 1) UNION (SELECT 2)',
  'WITH recent AS (SELECT 1) SELECT * FROM recent',
  `INSERT INTO t VALUES ('delete')`,
  'CREATE TABLE t (a INT REFERENCES u ON DELETE CASCADE)',
  'PRAGMA table_info(t)',
  'BEGIN; COMMIT',
]) {
  test(`does not ask before ${script}`, () => {
    assert.deepEqual(findDriversThatAsk(script), []);
  });
}

test('asks before a comment that only MySQL runs', () => {
  assert.deepEqual(findDriversThatAsk('/*!50000 DROP TABLE t */'), ['mysql']);
});

test('a backslash hides the next statement only where it escapes a quote', () => {
  assert.deepEqual(findDriversThatAsk(`SELECT '\\'; DROP TABLE t; -- '`), ['sqlite', 'pgsql']);
});
