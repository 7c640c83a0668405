import { KeyData, Pkcs8KeyFormatter } from '@microsoft/dev-tunnels-ssh-keys';
import { md5 } from '@noble/hashes/legacy.js';
import { Buffer } from 'buffer';
import { KeyImportError } from '../../../../src/protocol/ssh';
import { findKeyCipher } from './key-ciphers';
import { decryptOpenSshKey, isOpenSshKeyEncrypted, OPENSSH_PEM_LABEL } from './openssh-format';

const ENCRYPTED_PKCS8_PEM_LABEL = 'ENCRYPTED PRIVATE KEY';
const CIPHER_HEADER = 'DEK-Info';
const LEGACY_SALT_BYTES = 8;

export function isKeyEncrypted({ keyType, headers, data }: KeyData): boolean {
  if (keyType === OPENSSH_PEM_LABEL) return isOpenSshKeyEncrypted(data);
  return keyType === ENCRYPTED_PKCS8_PEM_LABEL || headers.has(CIPHER_HEADER);
}

/** With a wrong passphrase, it either rejects or returns a key that cannot be loaded. */
export async function decryptKey(keyData: KeyData, passphrase: string): Promise<KeyData> {
  switch (keyData.keyType) {
    case OPENSSH_PEM_LABEL:
      return new KeyData(keyData.keyType, decryptOpenSshKey(keyData.data, Buffer.from(passphrase)));
    case ENCRYPTED_PKCS8_PEM_LABEL:
      return decryptPkcs8Key(keyData, passphrase);
    default:
      return new KeyData(keyData.keyType, decryptLegacyKey(keyData, Buffer.from(passphrase)));
  }
}

async function decryptPkcs8Key(keyData: KeyData, passphrase: string): Promise<KeyData> {
  try {
    return (await new Pkcs8KeyFormatter().decrypt(keyData, passphrase)) ?? keyData;
  } catch (error) {
    // The library's errors differ only in their text.
    const failure = /incorrect passphrase/.test(String(error)) ? 'wrongPassphrase' : 'unsupportedCipher';
    throw new KeyImportError(failure, { cause: error });
  }
}

/** OpenSSL's traditional encryption, which dev-tunnels-ssh-keys 3.12.12 implements only for Node. */
function decryptLegacyKey({ headers, data }: KeyData, passphrase: Uint8Array): Buffer {
  const [cipherName = '', ivHex = ''] = headers.get(CIPHER_HEADER)?.split(',') ?? [];
  const cipher = findKeyCipher(cipherName);
  const iv = Buffer.from(ivHex, 'hex');

  // EVP_BytesToKey with MD5 and one round. Two blocks cover the longest AES key.
  const saltedPassphrase = Buffer.concat([passphrase, iv.subarray(0, LEGACY_SALT_BYTES)]);
  const firstBlock = md5(saltedPassphrase);
  const secondBlock = md5(Buffer.concat([firstBlock, saltedPassphrase]));
  const key = Buffer.concat([firstBlock, secondBlock]).subarray(0, cipher.keyLength);
  return Buffer.from(cipher.decrypt(key, iv, data));
}
