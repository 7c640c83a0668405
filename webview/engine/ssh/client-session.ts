import {
  type CancellationToken,
  ECDsa,
  Encryption,
  SshClientSession,
  type SshMessage,
  SshSessionConfiguration,
} from '@microsoft/dev-tunnels-ssh';
import { Curve25519 } from './curve25519';
import { Ed25519 } from './ed25519';

const SSH_MSG_KEXINIT = 20;
const KEEP_ALIVE_INTERVAL_SECONDS = 20;
const MAX_UNANSWERED_KEEP_ALIVES = 3;

const CIPHERS = {
  GCM: [256, 128].map((keyBits) => new Encryption(`aes${keyBits}-gcm@openssh.com`, 'AES', 'GCM', keyBits)),
  CTR: [256, 128].map((keyBits) => new Encryption(`aes${keyBits}-ctr`, 'AES', 'CTR', keyBits)),
};

export type CipherMode = keyof typeof CIPHERS;

/** dev-tunnels-ssh 3.12.42 disconnects when the server starts a key exchange, instead of joining it. */
class RekeyingClientSession extends SshClientSession {
  protected override async handleMessage(
    message: SshMessage,
    cancellation?: CancellationToken,
  ): Promise<void> {
    if (message.messageType === SSH_MSG_KEXINIT && this.kexService?.exchanging === false) {
      const [initMessage] = await this.kexService.startKeyExchange(false);
      await this.sendMessage(initMessage, cancellation);
    }
    await super.handleMessage(message, cancellation);
  }
}

/** The session closes itself when the server stops answering. */
export function createClientSession(cipherMode: CipherMode): SshClientSession {
  const configuration = new SshSessionConfiguration();
  configuration.keyExchangeAlgorithms.unshift(new Curve25519());
  configuration.publicKeyAlgorithms.unshift(new Ed25519());
  configuration.publicKeyAlgorithms.push(new ECDsa(ECDsa.ecdsaSha2Nistp521, 'SHA2-512'));
  configuration.encryptionAlgorithms.splice(0, Infinity, ...CIPHERS[cipherMode]);
  // The library has no strict key exchange, without which CTR with encrypt-then-MAC is open to CVE-2023-48795.
  if (cipherMode === 'CTR') {
    const safeMacs = configuration.hmacAlgorithms.filter((mac) => !mac?.name.includes('-etm@'));
    configuration.hmacAlgorithms.splice(0, Infinity, ...safeMacs);
  }
  configuration.keepAliveTimeoutInSeconds = KEEP_ALIVE_INTERVAL_SECONDS;

  const session = new RekeyingClientSession(configuration);
  session.onKeepAliveFailed((failureCount) => {
    if (failureCount > MAX_UNANSWERED_KEEP_ALIVES) session.dispose();
  });
  return session;
}
