import assert from 'node:assert/strict';
import { test } from 'node:test';
import { splitStatements } from './statements';

const splitScript = (script: string, driver = 'sqlite') =>
  splitStatements(script, driver).map(({ sql }) => sql);

test('leaves out empty statements and the comments between statements', () => {
  assert.deepEqual(splitScript('-- first;\nSELECT 1;; /* ; */ SELECT 2; -- last'), ['SELECT 1', 'SELECT 2']);
});

for (const [description, driver, sql] of [
  ['a string with a doubled quote', 'sqlite', `SELECT 'it''s;'`],
  ['a string that ends in a backslash', 'sqlite', `SELECT ';\\'`],
  ['a name in brackets', 'sqlite', 'SELECT [a;b] FROM t'],
  [
    'a trigger',
    'sqlite',
    'CREATE TRIGGER t AFTER INSERT ON a BEGIN SELECT CASE WHEN NEW.end THEN 1 END; END',
  ],
  [
    'a trigger on a column named begin',
    'sqlite',
    'CREATE TRIGGER t AFTER INSERT ON a BEGIN SELECT begin FROM a; END',
  ],
  ['a table named event', 'sqlite', 'CREATE TABLE event (begin TEXT)'],
  ['BEGIN', 'sqlite', 'BEGIN'],
  ['a string with an escaped quote', 'mysql', `SELECT 'it\\'s;', "\\";"`],
  ['a # comment', 'mysql', `SELECT 1 # it's;\n, 2`],
  ['two minus signs', 'mysql', 'SELECT 1--1'],
  [
    'a procedure',
    'mysql',
    'CREATE PROCEDURE p() BEGIN IF a THEN DO 1; END IF; CASE b WHEN 1 THEN DO 2; END CASE; END',
  ],
  ['a dollar-quoted body', 'pgsql', `DO $body$ BEGIN PERFORM $$;$$; END $body$`],
  ['an escape string', 'pgsql', `SELECT E'a''b\\';'`],
  ['a nested comment', 'pgsql', `SELECT /* a /* b */ ; */ 1`],
  ['a name with dollar signs', 'pgsql', 'SELECT a$b$ FROM t'],
]) {
  test(`${driver}: finds the end of a statement with ${description}`, () => {
    assert.deepEqual(splitScript(`${sql}; SELECT 0`, driver), [sql, 'SELECT 0']);
  });
}

test('an unclosed string takes the rest of the script', () => {
  assert.deepEqual(splitScript(`SELECT 'a; DROP TABLE t`), [`SELECT 'a; DROP TABLE t`]);
});
