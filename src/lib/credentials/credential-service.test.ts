import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { openNodeDatabase } from '../../../dev/node/node-database';
import { createFakeSecretStore } from '../../../test/fakes/fake-secret-store';
import { AppDatabase } from '../database/app-database';
import { PromptService } from '../feedback/prompt-service';
import { CredentialService } from './credential-service';

const TOKEN = { host: 'git.example.com', username: 'ana', token: 'secret-token', label: '' };
const KEY_PAIR = { privateKey: 'secret-key', publicKey: 'ssh-ed25519 AAAA', fingerprint: 'SHA256:abc' };

async function createService() {
  const database = await AppDatabase.open(openNodeDatabase());
  const secrets = createFakeSecretStore();
  const keyProgram = { generateKey: async () => KEY_PAIR, importKey: async () => KEY_PAIR };
  const service = new CredentialService(
    { secrets, createUuid: randomUUID },
    database,
    keyProgram,
    new PromptService(),
  );
  return { service, database, secrets };
}

test('a token is given to a request for its own host', async () => {
  const { service } = await createService();
  const { id } = await service.addToken(TOKEN);
  const login = await service.readHttpsLogin(id, 'https://GIT.example.com:443/shop.git');
  assert.deepEqual(login, { username: 'ana', password: 'secret-token' });
});

for (const url of [
  'https://example.com/shop.git',
  'https://git.example.com.example.org/shop.git',
  'https://git.example.com@example.org/shop.git',
  'https://git.example.com:8443/shop.git',
  'http://git.example.com/shop.git',
]) {
  test(`a token for git.example.com is withheld from ${url}`, async () => {
    const { service } = await createService();
    const { id } = await service.addToken(TOKEN);
    assert.equal(await service.readHttpsLogin(id, url), undefined);
  });
}

test('a token may travel unencrypted within the device', async () => {
  const { service } = await createService();
  const { id } = await service.addToken({ ...TOKEN, host: 'localhost:9418' });
  assert.equal(
    (await service.readHttpsLogin(id, 'http://localhost:9418/shop.git'))?.password,
    'secret-token',
  );
});

test('a pasted URL is reduced to its host', async () => {
  const { service } = await createService();
  const { host } = await service.addToken({ ...TOKEN, host: ' https://Git.Example.com/acme/shop.git' });
  assert.equal(host, 'git.example.com');
});

test('text that is no host name is refused', async () => {
  const { service } = await createService();
  await assert.rejects(service.addToken({ ...TOKEN, host: 'my server' }), /Enter a host name/);
});

test('no secret is stored in the database', async () => {
  const { service, database } = await createService();
  await service.addToken(TOKEN);
  await service.generateSshKey({ label: 'Phone key' });
  assert.doesNotMatch(JSON.stringify(await database.query('SELECT * FROM credentials')), /secret-/);
});

test('deleting a credential erases its secret', async () => {
  const { service, secrets } = await createService();
  await service.deleteCredential(await service.addToken(TOKEN));
  assert.deepEqual(secrets.getValues(), []);
});

test('a credential whose row cannot be written leaves no secret', async () => {
  const { service, database, secrets } = await createService();
  await database.query('PRAGMA query_only = ON');
  await assert.rejects(service.addToken(TOKEN), /readonly/);
  assert.deepEqual(secrets.getValues(), []);
});

test('a token is never given to an SSH connection', async () => {
  const { service } = await createService();
  const { id } = await service.addToken(TOKEN);
  assert.equal(await service.createSshFunctions(id).getPrivateKey(), undefined);
});
