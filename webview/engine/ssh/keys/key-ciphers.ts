import { cbc, ctr, gcm } from '@noble/ciphers/aes.js';
import { KeyImportError } from '../../../../src/protocol/ssh';

export interface KeyCipher {
  keyLength: number;
  ivLength: number;
  /** Leaves the padding in place, because both key formats state their own length. */
  decrypt(key: Uint8Array, iv: Uint8Array, ciphertext: Uint8Array): Uint8Array;
}

const AES_MODES: Record<string, Omit<KeyCipher, 'keyLength'>> = {
  cbc: { ivLength: 16, decrypt: (key, iv, data) => cbc(key, iv, { disablePadding: true }).decrypt(data) },
  ctr: { ivLength: 16, decrypt: (key, iv, data) => ctr(key, iv).decrypt(data) },
  gcm: { ivLength: 12, decrypt: (key, iv, data) => gcm(key, iv).decrypt(data) },
};

/** `cipherName` is OpenSSH's, such as "aes256-ctr", or OpenSSL's, such as "AES-128-CBC". */
export function findKeyCipher(cipherName: string): KeyCipher {
  const [, keyBits, modeName = ''] = /^aes-?(128|192|256)-(cbc|ctr|gcm)/.exec(cipherName.toLowerCase()) ?? [];
  const mode = AES_MODES[modeName];
  if (!mode) throw new KeyImportError('unsupportedCipher');
  return { ...mode, keyLength: Number(keyBits) / 8 };
}
