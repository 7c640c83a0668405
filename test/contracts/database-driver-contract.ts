import assert from 'node:assert/strict';
import { test } from 'node:test';
import { QueryError, RowNotFoundError } from '../../src/lib/databases/errors';
import { readTables } from '../../src/lib/databases/schema';
import { RESULT_LIMITS } from '../../src/protocol/databases';

const BINARY_TYPES = { sqlite: 'BLOB', mysql: 'VARBINARY(16)', pgsql: 'bytea' };
const DIGITS = `(SELECT 0 AS n ${[1, 2, 3, 4, 5, 6, 7, 8, 9].map((digit) => `UNION ALL SELECT ${digit}`).join(' ')})`;
const SCHEMA = `
  DROP VIEW IF EXISTS item_names;
  DROP TABLE IF EXISTS extra;
  DROP TABLE IF EXISTS items;
  CREATE TABLE items (id BIGINT PRIMARY KEY, name VARCHAR(40) DEFAULT 'unnamed');
  INSERT INTO items VALUES (1, 'Tea'), (2, '100% cocoa'), (3, NULL)`;

const createText = (text: string) => ({ type: 'text', text });
const createNumber = (text: string) => ({ type: 'number', text });

/** What every driver does alike. `openDatabase` is that of `setUpDatabases`, bound to one database. */
export function testDatabaseDriver(driver, openDatabase) {
  async function openItems() {
    const database = await openDatabase();
    await database.runScript(SCHEMA);
    return database;
  }

  test('tells NULL from the empty string', async () => {
    const { runScript } = await openDatabase();
    assert.deepEqual((await runScript(`SELECT NULL, ''`)).rows, [[null, createText('')]]);
  });

  test('keeps every digit of a 64-bit integer', async () => {
    const { runScript } = await openDatabase();
    assert.deepEqual((await runScript('SELECT 9223372036854775807')).rows, [
      [createNumber('9223372036854775807')],
    ]);
  });

  test('keeps columns of the same name apart', async () => {
    const { runScript } = await openDatabase();
    const { columnNames, rows } = await runScript(`SELECT 'é' AS a, '🐘' AS a`);
    assert.deepEqual([columnNames, rows], [['a', 'a'], [[createText('é'), createText('🐘')]]]);
  });

  test('cuts a result at the row limit, and says so', async () => {
    const { runScript } = await openDatabase();
    const { rows, isTruncated } = await runScript(
      `SELECT a.n FROM ${DIGITS} a, ${DIGITS} b, ${DIGITS} c, ${DIGITS} d`,
    );
    assert.deepEqual([rows.length, isTruncated], [RESULT_LIMITS.maxRowCount, true]);
  });

  test('cuts a long value between two characters, and gives its full size', async () => {
    const { runScript } = await openDatabase();
    const { rows } = await runScript(`SELECT '${'€'.repeat(30_000)}' AS long_text`);
    assert.deepEqual(rows, [[{ ...createText('€'.repeat(21_845)), fullByteCount: 90_000 }]]);
  });

  test('reports an SQL error in the database’s words', async () => {
    const { runScript } = await openDatabase();
    await assert.rejects(
      runScript('SELECT * FROM missing_table'),
      (error) => error instanceof QueryError && /missing_table/.test(error.message),
    );
  });

  test('a transaction spans several runs', async () => {
    const { runScript, selectTexts } = await openItems();
    await runScript('BEGIN');
    assert.equal((await runScript('DELETE FROM items')).affectedRowCount, 3);
    await runScript('ROLLBACK');
    assert.deepEqual(await selectTexts('SELECT count(*) FROM items'), [['3']]);
  });

  test('knows when a transaction is open', async () => {
    const { runScript, connection } = await openDatabase();
    const states = [];
    for (const sql of ['SELECT 1', 'BEGIN', 'SELECT missing_column', 'ROLLBACK']) {
      await Promise.allSettled([runScript(sql)]);
      states.push(connection.store.getState().isInTransaction);
    }
    assert.deepEqual(states, [false, true, true, false]);
  });

  test('lists tables and views', async () => {
    const { runScript, connection } = await openItems();
    await runScript('CREATE VIEW item_names AS SELECT name FROM items');
    const tables = (await readTables(connection)).filter(({ name }) => name.startsWith('item'));
    assert.deepEqual(Object.fromEntries(tables.map(({ label, isView }) => [label, isView])), {
      item_names: true,
      items: false,
    });
  });

  test('reads columns, indexes and foreign keys', async () => {
    const { runScript, openTable } = await openItems();
    await runScript(`
      CREATE TABLE extra (id INTEGER PRIMARY KEY, item_id BIGINT, quantity INTEGER NOT NULL DEFAULT 1,
        FOREIGN KEY (item_id) REFERENCES items (id));
      CREATE UNIQUE INDEX by_item ON extra (item_id, quantity)`);
    const { columns, indexes, foreignKeys } = await (await openTable('extra')).browser.readStructure();

    assert.deepEqual(
      columns.map(({ name, isPrimaryKey, isNullable, defaultValue }) => [
        name,
        isPrimaryKey,
        isNullable,
        defaultValue,
      ]),
      [
        ['id', true, false, ''],
        ['item_id', false, true, ''],
        ['quantity', false, false, '1'],
      ],
    );
    assert.deepEqual(indexes[0], { name: 'by_item', isUnique: true, columnList: 'item_id, quantity' });
    assert.deepEqual(foreignKeys, [
      { columnList: 'item_id', referencedTable: 'items', referencedColumnList: 'id' },
    ]);
  });

  test('the next page continues where the first ended', async () => {
    const { runScript, openTable } = await openItems();
    await runScript(`INSERT INTO items SELECT 4 + a.n * 10 + b.n, 'x' FROM ${DIGITS} a, ${DIGITS} b`);
    const { browser, getPageTexts } = await openTable('items');
    await browser.showNextPage();
    assert.deepEqual(
      getPageTexts().map(([id]) => id),
      ['101', '102', '103'],
    );
  });

  test('a second tap on a column sorts it descending', async () => {
    const { browser, getPageTexts } = await (await openItems()).openTable('items');
    await browser.toggleOrder('id');
    await browser.toggleOrder('id');
    assert.deepEqual(
      getPageTexts().map(([id]) => id),
      ['3', '2', '1'],
    );
  });

  test('a filter takes % literally', async () => {
    const { browser, getPageTexts } = await (await openItems()).openTable('items');
    await browser.setFilter({ columnName: 'name', operator: 'contains', text: '%' });
    assert.deepEqual(getPageTexts(), [['2', '100% cocoa']]);
  });

  test('an inserted row gets the defaults of the columns left out', async () => {
    const { browser, getPageTexts } = await (await openItems()).openTable('items');
    await browser.insertRow([['id', createText('4')]]);
    assert.deepEqual(getPageTexts().at(-1), ['4', 'unnamed']);
  });

  test('deletes one row, even when a double cannot tell its key from another', async () => {
    const { runScript, openTable } = await openItems();
    await runScript(`INSERT INTO items VALUES (9007199254740992, 'kept'), (9007199254740993, 'deleted')`);
    const { browser, getPage, getPageTexts } = await openTable('items');
    await browser.deleteRow(browser.findRowKey(getPage().rows.at(-1)));
    assert.deepEqual(getPageTexts().at(-1), ['9007199254740992', 'kept']);
  });

  test('reports an edit of a row that is gone', async () => {
    const { browser } = await (await openItems()).openTable('items');
    await assert.rejects(browser.updateRow([['id', createNumber('9')]], [['name', null]]), RowNotFoundError);
  });

  test('edits a row by a binary key', async () => {
    const { runScript, openTable } = await openItems();
    await runScript(`CREATE TABLE extra (id ${BINARY_TYPES[driver]} PRIMARY KEY, note TEXT)`);
    const { browser, getPage } = await openTable('extra');
    const id = { type: 'blob', text: '00ff5c27' };
    await browser.insertRow([['id', id]]);
    await browser.updateRow(browser.findRowKey(getPage().rows[0]), [['note', createText('edited')]]);
    assert.deepEqual(getPage().rows, [[id, createText('edited')]]);
  });

  test('names and values may hold quotes, spaces and placeholders', async () => {
    const name = 'it\'s "a" `b` ? :c $1';
    const quotedName = driver === 'mysql' ? '`it\'s "a" ``b`` ? :c $1`' : '"it\'s ""a"" `b` ? :c $1"';
    const value = "\\'; DROP TABLE items; --";
    const { runScript, openTable } = await openDatabase();
    await runScript(`
      DROP TABLE IF EXISTS ${quotedName};
      CREATE TABLE ${quotedName} (${quotedName} VARCHAR(40) PRIMARY KEY);
      INSERT INTO ${quotedName} VALUES ('old')`);
    const { browser, getPage, getPageTexts } = await openTable(name);
    await browser.updateRow(browser.findRowKey(getPage().rows[0]), [[name, createText(value)]]);
    assert.deepEqual(getPageTexts(), [[value]]);
  });
}
