import { readFileSync } from 'node:fs';
import { expect, test } from '../support/app-fixture';
import { runSql } from '../support/database-screens';
import { buildSqliteFile } from '../support/sqlite-file';

test('opens a SQLite file from the file tree, edits it, and exports a result', async ({ app, page }) => {
  await app.seedProject('shop', {
    'shop.sqlite': buildSqliteFile(`CREATE TABLE products (id INTEGER PRIMARY KEY, name TEXT);
      INSERT INTO products (name) VALUES ('Tea'), ('Mug')`),
  });
  await app.tapButton('Show files');
  await app.tapButton('shop.sqlite');
  await app.tapButton('products, table');
  await app.tapButton('name: Tea');
  await app.tapButton('Edit row');
  await app.getField('name').fill('=Chai');
  await app.tapButton('Save row');
  await expect(app.getButton('name: =Chai')).toBeVisible();

  await app.tapButton('Back');
  await app.getTab('SQL').tap();
  await runSql(app, 'DELETE FROM products WHERE id = 2; SELECT * FROM products');
  await app.tapButton('Run anyway');
  await expect(app.getText(/^1 row · /)).toBeVisible();

  const download = page.waitForEvent('download');
  await app.tapButton('Export CSV');
  expect(readFileSync(await (await download).path(), 'utf8')).toBe(`id,name\r\n1,'=Chai\r\n`);
});
