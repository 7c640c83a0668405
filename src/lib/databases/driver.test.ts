import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFakeDatabaseDriver } from '../../../test/fakes/fake-database-driver';
import { createFakeTunnel } from '../../../test/fakes/fake-tunnel';
import { AuthenticationError } from '../../protocol/ssh';
import { describeError } from '../errors/describe-error';
import { DEFAULT_CONNECTION_VALUES } from './connection-form';
import { Driver } from './driver';
import { TunnelError } from './errors';

const VALUES = { ...DEFAULT_CONNECTION_VALUES, driver: 'pgsql', host: 'db.example.com', password: 'secret' };
const TUNNEL_VALUES = { ...VALUES, sshTunnel: true, sshHost: 'ssh.example.com' };
const QUERY = { sql: 'SELECT 1' };

test('the password is in no process’s arguments or environment', async () => {
  const fake = createFakeDatabaseDriver();
  await new Driver(VALUES, fake).runQuery(QUERY);
  assert.equal(fake.spawnCalls.length, 2);
  assert.doesNotMatch(JSON.stringify(fake.spawnCalls), /secret/);
});

test('a server that never answers times out', async ({ mock }) => {
  mock.timers.enable({ apis: ['setTimeout'] });
  const fake = createFakeDatabaseDriver(() => void mock.timers.tick(20_000));
  const message = await new Driver(VALUES, fake).runQuery(QUERY).catch(describeError);
  assert.equal(message, 'The database did not answer within 20 seconds.');
});

for (const [error, expectedMessage] of [
  [new AuthenticationError('ssh.example.com'), 'Authentication failed'],
  [new TunnelError(new Error('Network is unreachable')), 'SSH tunnel: Network is unreachable'],
]) {
  test(`a tunnel that fails with “${expectedMessage}” is not replaced by a direct connection`, async () => {
    const fake = createFakeDatabaseDriver();
    const { openTunnel } = createFakeTunnel(() => Promise.reject(error));
    const message = await new Driver(TUNNEL_VALUES, { ...fake, openTunnel })
      .runQuery(QUERY)
      .catch(describeError);
    assert.equal(message, expectedMessage);
    assert.deepEqual(fake.spawnCalls, []);
  });
}

test('a refused login closes the tunnel', async () => {
  const fake = createFakeDatabaseDriver(() => ({ errorMessage: 'Access denied', state: 'disconnected' }));
  const { openTunnel, tunnels } = createFakeTunnel(async () => ({}));
  await assert.rejects(new Driver(TUNNEL_VALUES, { ...fake, openTunnel }).runQuery(QUERY), /Access denied/);
  assert.equal(tunnels[0].isClosed, true);
});
