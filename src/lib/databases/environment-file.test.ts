import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseEnvironmentValues } from './environment-file';
import { NoDatabaseVariablesError } from './errors';

const EXPECTED = {
  driver: 'pgsql',
  host: 'db.example.com',
  port: '5432',
  username: 'shop',
  password: 'p#ss "1"',
  database: 'shop',
};

test('reads Laravel’s variables', () => {
  const lines = [
    'APP_NAME=shop',
    'DB_CONNECTION=pgsql',
    '# DB_HOST=old.example.com',
    'export DB_HOST=db.example.com # production',
    'DB_PORT=',
    'DB_DATABASE=${APP_NAME}',
    `DB_USERNAME='shop'`,
    'DB_PASSWORD="p#ss \\"1\\""',
  ];
  assert.deepEqual(parseEnvironmentValues(lines.join('\r\n')), EXPECTED);
});

test('reads Symfony’s URL', () => {
  assert.deepEqual(
    parseEnvironmentValues(
      'DATABASE_URL="postgresql://shop:p%23ss%20%221%22@db.example.com/shop?charset=utf8"',
    ),
    EXPECTED,
  );
});

test('finds Symfony’s SQLite file', () => {
  assert.equal(
    parseEnvironmentValues('DATABASE_URL="sqlite:///%kernel.project_dir%/var/data.db"').database,
    'var/data.db',
  );
});

test('knows where Laravel keeps its SQLite file by default', () => {
  assert.equal(parseEnvironmentValues('DB_CONNECTION=sqlite').database, 'database/database.sqlite');
});

test('refuses a driver that the app lacks', () => {
  assert.throws(() => parseEnvironmentValues('DB_CONNECTION=sqlsrv\nDB_HOST=db'), NoDatabaseVariablesError);
});
