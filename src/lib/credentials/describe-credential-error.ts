import { isAuthenticationError, isKeyImportError, type KeyImportFailure } from '../../protocol/ssh';

const KEY_IMPORT_MESSAGES: Record<KeyImportFailure, string> = {
  notPrivateKey:
    'This is not a private key. Use the whole text from “-----BEGIN” to the last line, not the .pub file.',
  passphraseRequired: 'This key is protected. Enter its passphrase.',
  wrongPassphrase: 'This passphrase does not unlock the key.',
  unsupportedCipher:
    'Howdah cannot unlock this kind of key file. Convert it with “ssh-keygen -p”, then import it again.',
  unreadableKey: 'This key is damaged, or it is not an ed25519, RSA or ECDSA key.',
};

/** Returns undefined for an error of another feature. */
export function describeCredentialError(error: unknown): string | undefined {
  if (isKeyImportError(error)) return KEY_IMPORT_MESSAGES[error.failure];
  if (isAuthenticationError(error)) return 'Authentication failed';
  if (!(error instanceof Error)) return undefined;
  if (error.name === 'HostKeyRejectedError')
    return 'You did not accept the server’s key, so nothing was sent.';
  if (error.name === 'HostKeyChangedError') {
    return 'The server’s key has changed, so Howdah did not connect. Check the new key with the server’s owner.';
  }
  return undefined;
}
