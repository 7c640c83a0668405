import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { createPublicKey, generateKeyPairSync } from 'node:crypto';
import { describe, test } from 'node:test';
import { formatAuthorizedKey } from '../../../src/lib/credentials/credential';
import { setUpEngine } from '../../support/engine-fixture';
import { generateOpenSshKey } from '../../support/ssh-server';

const PASSPHRASE = 'pässphrase';
/** One round of key derivation keeps the tests fast. */
const OPENSSH_FORMAT = ['-a', '1'];
const RSA = ['-t', 'rsa', '-b', '2048'];
const KEY_FILES = {
  'OpenSSH ed25519': [...OPENSSH_FORMAT, '-t', 'ed25519'],
  'OpenSSH RSA': [...OPENSSH_FORMAT, ...RSA, '-Z', 'aes256-cbc'],
  'OpenSSH ECDSA': [...OPENSSH_FORMAT, '-t', 'ecdsa', '-Z', 'aes256-gcm@openssh.com'],
  'PKCS#1 RSA': ['-m', 'PEM', ...RSA],
  'SEC1 ECDSA': ['-m', 'PEM', '-t', 'ecdsa'],
  'PKCS#8 RSA': ['-m', 'PKCS8', ...RSA],
  'PKCS#8 ECDSA': ['-m', 'PKCS8', '-t', 'ecdsa', '-b', '521'],
};

describe('SSH keys', () => {
  const { getApp } = setUpEngine();
  const importKey = (privateKey: string, passphrase = '') =>
    getApp().services.credentials.importSshKey({ label: 'Key', privateKey, passphrase });

  test('a generated key has the fingerprint that ssh-keygen computes', async () => {
    const key = await getApp().services.credentials.generateSshKey({ label: 'Phone key' });
    const output = execFileSync('ssh-keygen', ['-l', '-f', '-'], { input: formatAuthorizedKey(key) });
    assert.equal(output.toString(), `256 ${key.fingerprint} Phone key (ED25519)\n`);
  });

  for (const [formatName, keygenOptions] of Object.entries(KEY_FILES)) {
    test(`imports ${formatName}`, async () => {
      const { privateKey, publicKey } = generateOpenSshKey(keygenOptions);
      assert.equal((await importKey(privateKey)).publicKey, publicKey);
    });

    test(`imports ${formatName} with its passphrase`, async () => {
      const { privateKey, publicKey } = generateOpenSshKey(keygenOptions, PASSPHRASE);
      assert.equal((await importKey(privateKey, PASSPHRASE)).publicKey, publicKey);
    });

    test(`refuses ${formatName} with a wrong passphrase`, async () => {
      const { privateKey } = generateOpenSshKey(keygenOptions, PASSPHRASE);
      await assert.rejects(importKey(privateKey, 'other'), { failure: 'wrongPassphrase' });
    });
  }

  test('imports PKCS#8 ed25519', async () => {
    const { privateKey } = generateKeyPairSync('ed25519');
    const { publicKey } = await importKey(privateKey.export({ type: 'pkcs8', format: 'pem' }));
    const keyBytes = Buffer.from(publicKey.split(' ')[1], 'base64').subarray(-32);
    assert.equal(keyBytes.toString('base64url'), createPublicKey(privateKey).export({ format: 'jwk' }).x);
  });

  test('imports a key with Windows line ends', async () => {
    const { privateKey, publicKey } = generateOpenSshKey();
    assert.equal((await importKey(privateKey.replaceAll('\n', '\r\n'))).publicKey, publicKey);
  });

  test('asks for the passphrase of a protected key', async () => {
    const { privateKey } = generateOpenSshKey(KEY_FILES['OpenSSH ed25519'], PASSPHRASE);
    await assert.rejects(importKey(privateKey), { failure: 'passphraseRequired' });
  });

  test('refuses a public key', async () => {
    await assert.rejects(importKey(generateOpenSshKey().publicKey), { failure: 'notPrivateKey' });
  });

  test('refuses a key that lacks a line', async () => {
    const lines = generateOpenSshKey().privateKey.split('\n');
    await assert.rejects(importKey(lines.toSpliced(3, 1).join('\n')), { failure: 'unreadableKey' });
  });

  test('names a cipher that it lacks, instead of blaming the passphrase', async () => {
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const pemText = privateKey.export({
      type: 'sec1',
      format: 'pem',
      cipher: 'des-ede3-cbc',
      passphrase: PASSPHRASE,
    });
    await assert.rejects(importKey(pemText, PASSPHRASE), { failure: 'unsupportedCipher' });
  });
});
