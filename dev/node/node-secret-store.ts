import fs from 'node:fs';
import path from 'node:path';
import { createChunkedSecretStore, MAX_SECRET_ITEM_BYTES } from '../../src/lib/platform/chunked-secret-store';
import type { SecretStore } from '../../src/lib/platform/platform';

/** Plain files with the limits of the phone's keychain. Keep only test credentials in it. */
export function createNodeSecretStore(directory: string): SecretStore {
  fs.mkdirSync(directory, { recursive: true, mode: 0o700 });
  const getItemPath = (key: string): string => {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid secret key: ${key}`);
    return path.join(directory, `${key}.secret`);
  };

  return createChunkedSecretStore({
    getSecret: async (key) =>
      fs.existsSync(getItemPath(key)) ? fs.readFileSync(getItemPath(key), 'utf8') : undefined,
    setSecret: async (key, value) => {
      if (Buffer.byteLength(value) > MAX_SECRET_ITEM_BYTES) {
        throw new Error(`The value of ${key} exceeds ${MAX_SECRET_ITEM_BYTES} bytes`);
      }
      fs.writeFileSync(getItemPath(key), value);
    },
    deleteSecret: async (key) => fs.rmSync(getItemPath(key), { force: true }),
  });
}
