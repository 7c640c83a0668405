import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CONNECTION_SCHEMA, DEFAULT_CONNECTION_VALUES, isTlsEnabled } from './connection-form';

const VALUES = { ...DEFAULT_CONNECTION_VALUES, host: 'db.example.com', username: 'shop', database: 'shop' };

function findInvalidFields(changes) {
  return CONNECTION_SCHEMA.validate({ ...VALUES, ...changes }, { abortEarly: false }).then(
    () => [],
    (error) => error.inner.map(({ path }) => path),
  );
}

for (const [description, changes, expected] of [
  ['a remote host', {}, true],
  ['a host name that begins like a loopback address', { host: '127.0.0.1.example.com' }, true],
  ['loopback', { host: 'localhost' }, false],
  ['a tunnel', { sshTunnel: true }, false],
]) {
  test(`TLS is ${expected ? 'on' : 'off'} by default for ${description}`, () => {
    assert.equal(isTlsEnabled({ ...VALUES, ...changes }), expected);
  });
}

test('a host may not hold a port', async () => {
  assert.deepEqual(await findInvalidFields({ host: 'db:3306' }), ['host']);
});

test('a port must be at most 65535', async () => {
  assert.deepEqual(await findInvalidFields({ port: '65536' }), ['port']);
});

test('a tunnel needs a host, a user and a key', async () => {
  assert.deepEqual(await findInvalidFields({ sshTunnel: true }), [
    'sshHost',
    'sshUsername',
    'sshCredentialId',
  ]);
});

test('a SQLite file must be inside the project', async () => {
  assert.deepEqual(await findInvalidFields({ driver: 'sqlite', host: '', database: '../a.db' }), [
    'database',
  ]);
});
