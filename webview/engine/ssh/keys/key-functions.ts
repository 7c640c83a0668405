import { KeyData } from '@microsoft/dev-tunnels-ssh-keys';
import { Buffer } from 'buffer';
import {
  KeyImportError,
  type KeyImportFailure,
  type SshKeyFunctions,
  type SshKeyPair,
} from '../../../../src/protocol/ssh';
import { Ed25519 } from '../ed25519';
import { decryptKey, isKeyEncrypted } from './decrypt-key';
import { loadKeyPair, parsePem, PKCS8_PEM_LABEL } from './load-key-pair';
import { describePublicKey } from './public-key';

/** The DER encoding of an Ed25519 private key is this prefix and the seed (RFC 8410, section 7). */
const ED25519_PKCS8_PREFIX = Buffer.from('302e020100300506032b657004220420', 'hex');

export const KEY_FUNCTIONS: SshKeyFunctions = { generateKey, importKey };

async function generateKey(): Promise<SshKeyPair> {
  const keyPair = await new Ed25519().generateKeyPair();
  const { seed } = await keyPair.exportParameters();
  return describeKeyPair(new KeyData(PKCS8_PEM_LABEL, Buffer.concat([ED25519_PKCS8_PREFIX, seed])));
}

function importKey(pemText: string, passphrase: string): Promise<SshKeyPair> {
  return reportErrorsAs('unreadableKey', async () => {
    const keyData = parsePem(pemText);
    if (!isKeyEncrypted(keyData)) return describeKeyPair(keyData);
    if (passphrase === '') throw new KeyImportError('passphraseRequired');
    return reportErrorsAs('wrongPassphrase', async () =>
      describeKeyPair(await decryptKey(keyData, passphrase)),
    );
  });
}

async function describeKeyPair(keyData: KeyData): Promise<SshKeyPair> {
  const privateKey = keyData.encodePem();
  return { privateKey, ...(await describePublicKey(await loadKeyPair(privateKey))) };
}

/** Gives `failure` to every error of `readKey` that has no failure yet. */
async function reportErrorsAs(
  failure: KeyImportFailure,
  readKey: () => Promise<SshKeyPair>,
): Promise<SshKeyPair> {
  try {
    return await readKey();
  } catch (error) {
    throw error instanceof KeyImportError ? error : new KeyImportError(failure, { cause: error });
  }
}
