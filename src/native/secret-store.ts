import * as SecureStore from 'expo-secure-store';
import { createChunkedSecretStore } from '../lib/platform/chunked-secret-store';
import type { SecretStore } from '../lib/platform/platform';

export function createNativeSecretStore(): SecretStore {
  // "This device only" keeps secrets out of iCloud Keychain and of backups restored elsewhere.
  const options = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };
  return createChunkedSecretStore({
    getSecret: async (key) => (await SecureStore.getItemAsync(key, options)) ?? undefined,
    setSecret: (key, value) => SecureStore.setItemAsync(key, value, options),
    deleteSecret: (key) => SecureStore.deleteItemAsync(key, options),
  });
}
