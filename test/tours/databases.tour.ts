import { openDatabases, runSql } from '../support/database-screens';
import { getServerValues, readServerCa } from '../support/database-servers';
import { buildSqliteFile } from '../support/sqlite-file';
import { startSshServer } from '../support/ssh-server';
import { expect, test } from '../support/tour-fixture';

const COUNTER = 'WITH RECURSIVE counter (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM counter)';
const SHOP_SCRIPT = `
  CREATE TABLE coupons (code TEXT PRIMARY KEY, percent INTEGER NOT NULL DEFAULT 10);
  CREATE TABLE orders (id INTEGER PRIMARY KEY, email TEXT NOT NULL, total INTEGER,
    coupon TEXT REFERENCES coupons (code), details TEXT, receipt BLOB);
  CREATE INDEX orders_by_email ON orders (email);
  CREATE VIEW large_orders AS SELECT * FROM orders WHERE total > 5000;
  INSERT INTO coupons VALUES ('WINTER', 15);
  INSERT INTO orders ${COUNTER} SELECT n, 'user' || n || '@example.com', n * 1373 % 9000, iif(n % 3, NULL, 'WINTER'),
    json_object('gift', n = 1, 'items', json_array('TEA-01', 'MUG-01')), zeroblob(40) FROM counter LIMIT 128`;

async function openShop(app) {
  await app.seedProject('shop-api', {
    'database/shop.sqlite': buildSqliteFile(SHOP_SCRIPT),
    'notes.db': 'These are notes.',
  });
  await openDatabases(app);
}

test('table browser @both', async ({ app, page, inspectScreen }) => {
  await openShop(app);
  await expect(app.getText('SQLite files')).toBeVisible();
  await inspectScreen('databases-files');
  await app.tapButton(/^notes\.db, /);
  await expect(app.getText(/file is not a database/)).toBeVisible();
  await inspectScreen('databases-not-a-database');
  await app.tapButton('Back');

  await app.tapButton(/^shop\.sqlite, /);
  await expect(app.getButton('large_orders, view')).toBeVisible();
  await inspectScreen('databases-tables');

  await app.tapButton('orders, table');
  await app.tapButton('Sort by id');
  await app.tapButton('Sorted by id, ascending');
  await expect(app.getButton('id: 128')).toBeVisible();
  await inspectScreen('databases-rows');

  await app.tapButton('Filter');
  await app.getField('Value').fill('128');
  await inspectScreen('databases-filter');
  await app.tapButton('Apply');
  await expect(app.getText('1–1')).toBeVisible();

  await app.tapButton(/^details: /);
  await expect(app.getButton('Edit row')).toBeInViewport();
  await inspectScreen('databases-cell');
  await app.tapButton('Edit row');
  await app.getField('coupon').fill('UNKNOWN');
  await app.tapButton('Save row');
  await expect(app.getText(/FOREIGN KEY constraint failed/)).toBeVisible();
  await inspectScreen('databases-row-form');
  await page.getByRole('checkbox', { name: 'coupon is NULL' }).tap();
  await app.tapButton('Save row');

  await app.tapButton('id: 128');
  await app.tapButton('Delete row');
  await app.tapButton('Delete');
  await expect(app.getText('No rows match this filter.')).toBeVisible();
  await inspectScreen('databases-no-rows');

  await app.tapButton('Insert row');
  await app.getField('email').fill('new@example.com');
  await app.tapButton('Save row');
  await expect(app.getButton('email: new@example.com')).toBeVisible();

  await app.getTab('Structure').tap();
  await expect(app.getText('orders_by_email')).toBeVisible();
  await inspectScreen('databases-structure');

  await app.tapButton('Back');
  await app.tapButton('large_orders, view');
  await app
    .getButton(/^receipt: /)
    .first()
    .tap();
  await expect(app.getText(/^This row has no primary key/)).toBeInViewport();
  await inspectScreen('databases-read-only-blob');
});

test('SQL console @both', async ({ app, inspectScreen }) => {
  await openShop(app);
  await app.tapButton(/^shop\.sqlite, /);
  await app.getTab('SQL').tap();
  await inspectScreen('databases-console-empty');

  await runSql(app, 'SELECT id, email, total, coupon\nFROM orders ORDER BY id DESC');
  await expect(app.getText(/^128 rows · /)).toBeVisible();
  await inspectScreen('databases-console');

  await runSql(
    app,
    'BEGIN;\nDELETE FROM orders WHERE id > 100;\nSELECT a.id, b.email FROM orders a, orders b',
  );
  await expect(app.getButton('Run anyway')).toBeVisible();
  await inspectScreen('databases-console-question');
  await app.tapButton('Run anyway');
  await expect(app.getText(/^The result was cut/)).toBeVisible();
  await inspectScreen('databases-console-cut');

  await app.tapButton('Back');
  await expect(app.getText('Roll back the open transaction?')).toBeVisible();
  await app.tapButton('Cancel');

  await runSql(app, `${COUNTER} SELECT count(*) FROM counter`);
  await app.tapButton('Stop SQL');
  await expect(app.getText(/was rolled back/)).toBeVisible();
  await inspectScreen('databases-console-stopped');

  await app.tapButton('History');
  await expect(app.getButton(/^WITH RECURSIVE/)).toBeInViewport();
  await inspectScreen('databases-history');
  await app.tapButton(/^SELECT id, email/);
  await app.tapButton('Run SQL');
  await expect(app.getText(/^128 rows · /)).toBeVisible();
});

test('connection through a tunnel', async ({ app, page, inspectScreen }) => {
  const { host, port, username, password, database } = getServerValues('pgsql');
  const sshServer = await startSshServer();
  await app.seedProject('shop-api', {
    '.env': `DATABASE_URL=postgres://${username}@${host}:${port}/${database}`,
  });
  await openDatabases(app);
  await expect(app.getText('No databases yet')).toBeVisible();
  await inspectScreen('databases-empty');

  await app.tapButton('Add connection');
  await app.tapButton('Save');
  await expect(app.getText('Enter the database name.')).toBeVisible();
  await inspectScreen('databases-form');

  await app.tapButton('Fill from .env');
  await expect(app.getField('Port')).toHaveValue(port);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('switch', { name: /^TLS/ }).tap();
  const fileChooser = page.waitForEvent('filechooser');
  await app.tapButton('Choose CA file');
  await (
    await fileChooser
  ).setFiles({ name: 'ca.pem', mimeType: 'text/plain', buffer: Buffer.from(readServerCa()) });
  await expect(app.getButton('Remove CA file')).toBeVisible();

  await page.getByRole('switch', { name: /^SSH tunnel/ }).tap();
  await app.getField('SSH host').fill(sshServer.host);
  await app.getField('SSH port').fill(String(sshServer.port));
  await app.getField('SSH user').fill(sshServer.username);
  await page.getByRole('radio', { name: 'SSH key' }).tap();
  await inspectScreen('credentials-chooser');
  await app.tapButton('Generate key');
  await app.getField('Name').fill('Phone key');
  await app.tapButton('Generate');
  const publicKey = await app.getText(/^ssh-ed25519 /).textContent();
  await app.tapButton('Done');

  await app.tapButton('Test connection');
  await expect(app.getText(sshServer.fingerprint)).toBeVisible();
  await inspectScreen('credentials-first-contact');
  await app.tapButton('Accept and connect');
  await expect(app.getText('Authentication failed')).toBeVisible();
  await inspectScreen('databases-form-refused');

  await app.tapButton('Open Credentials');
  await expect(app.getButton(/^Forget /)).toBeVisible();
  await inspectScreen('credentials-known-host');
  await app.tapButton('Close');

  sshServer.authorizeKey(publicKey);
  await app.tapButton('Test connection');
  await expect(app.getText('The connection works')).toBeVisible();
  await app.tapButton('Save');
  await expect(app.getButton(`Edit ${database}`)).toBeVisible();
  await inspectScreen('databases-list');

  sshServer.replaceHostKey();
  await app.tapButton(/, PostgreSQL · /);
  await expect(app.getButton('Forget the old key')).toBeVisible();
  await inspectScreen('credentials-changed-key');
  await app.tapButton('Cancel');
  await expect(app.getText(/^SSH tunnel: The server’s key has changed/)).toBeVisible();
  await app.tapButton('Back');

  await app.tapButton(`Edit ${database}`);
  await app.tapButton('Delete connection');
  await app.tapButton('Delete');
  await expect(app.getText('No databases yet')).toBeVisible();
  sshServer.close();
});
