import assert from 'node:assert/strict';
import type { SecretStore } from '../../src/lib/platform/platform';

/** What the adapter makes of expo-secure-store on a phone. */
export function defineSecretStoreContract(test, getStore: () => SecretStore) {
  test('a value larger than a keychain item comes back whole', async () => {
    await getStore().setSecret('rsa-key', 'é'.repeat(3357));

    assert.equal(await getStore().getSecret('rsa-key'), 'é'.repeat(3357));
  });

  test('a short value replaces a long one', async () => {
    await getStore().setSecret('token', 'x'.repeat(5000));

    await getStore().setSecret('token', 'short');

    assert.equal(await getStore().getSecret('token'), 'short');
  });

  test('a deleted secret reads as undefined', async () => {
    await getStore().setSecret('password', 'value');

    await getStore().deleteSecret('password');

    assert.equal(await getStore().getSecret('password'), undefined);
  });

  test('a key with a colon is rejected', async () => {
    await assert.rejects(getStore().setSecret('host:22', 'value'), /Invalid/);
  });
}
