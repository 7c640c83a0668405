import type { KeyPair } from '@microsoft/dev-tunnels-ssh';
import { importKey, KeyData, Pkcs8KeyFormatter } from '@microsoft/dev-tunnels-ssh-keys';
import { KeyImportError } from '../../../../src/protocol/ssh';
import { ED25519_SEED_BYTES, Ed25519KeyPair } from '../ed25519';
import { loadOpenSshKey, OPENSSH_PEM_LABEL } from './openssh-format';

export const PKCS8_PEM_LABEL = 'PRIVATE KEY';
const ED25519_OBJECT_IDENTIFIER = '1.3.101.112';
const PRIVATE_KEY_BLOCK = /-----BEGIN ([A-Z ]*PRIVATE KEY)-----[^]*?-----END \1-----/;

/** Ignores the text around the key, such as the parameter block that `openssl ecparam` writes. */
export function parsePem(pemText: string): KeyData {
  const block = PRIVATE_KEY_BLOCK.exec(pemText)?.[0];
  const keyData = block && KeyData.tryDecodePem(block);
  if (!keyData) throw new KeyImportError('notPrivateKey');
  return keyData;
}

/** `privateKey` is unencrypted PEM text. */
export async function loadKeyPair(privateKey: string): Promise<KeyPair> {
  const keyPair = await parseKeyPair(parsePem(privateKey));
  if (!keyPair) throw new KeyImportError('unreadableKey');

  // dev-tunnels-ssh 3.12.42 passes the signature algorithm, which then replaces "ssh-rsa" in the key. RFC 8332
  // forbids that, and only OpenSSH tolerates it.
  const getPublicKeyBytes = keyPair.getPublicKeyBytes.bind(keyPair);
  keyPair.getPublicKeyBytes = (): ReturnType<typeof getPublicKeyBytes> => getPublicKeyBytes();
  return keyPair;
}

function parseKeyPair(keyData: KeyData): Promise<KeyPair | null> {
  if (keyData.keyType === OPENSSH_PEM_LABEL) return loadOpenSshKey(keyData.data);
  if (keyData.keyType !== PKCS8_PEM_LABEL) return importKey(keyData.encodePem());

  const formatter = new Pkcs8KeyFormatter();
  formatter.importers.set(ED25519_OBJECT_IDENTIFIER, (keyBytes: Uint8Array) =>
    Ed25519KeyPair.fromSeed(keyBytes.subarray(-ED25519_SEED_BYTES)),
  );
  return formatter.import(keyData);
}
