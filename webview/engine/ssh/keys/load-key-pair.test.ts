import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import { test } from 'node:test';
import { SshDataReader } from '@microsoft/dev-tunnels-ssh';
import { loadKeyPair } from './load-key-pair';

test('an RSA key keeps the type ssh-rsa whichever algorithm signs with it', async () => {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 1024 });
  const keyPair = await loadKeyPair(privateKey.export({ type: 'pkcs8', format: 'pem' }));
  const keyBytes = await keyPair.getPublicKeyBytes('rsa-sha2-512');
  assert.equal(new SshDataReader(keyBytes).readString('ascii'), 'ssh-rsa');
});
