import type { KeyPair } from '@microsoft/dev-tunnels-ssh';
import { sha256 } from '@noble/hashes/sha2.js';
import { fromByteArray } from 'base64-js';
import type { SshPublicKey } from '../../../../src/protocol/ssh';

export async function describePublicKey(keyPair: KeyPair): Promise<SshPublicKey> {
  const keyBytes = await keyPair.getPublicKeyBytes();
  if (!keyBytes) throw new Error(`The ${keyPair.keyAlgorithmName} key pair has no public key`);
  return {
    publicKey: `${keyPair.keyAlgorithmName} ${fromByteArray(keyBytes)}`,
    fingerprint: `SHA256:${fromByteArray(sha256(keyBytes)).replaceAll('=', '')}`,
  };
}
