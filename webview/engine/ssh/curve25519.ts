import { type KeyExchange, KeyExchangeAlgorithm } from '@microsoft/dev-tunnels-ssh';
import { x25519 } from '@noble/curves/ed25519.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { Buffer } from 'buffer';
import { createMpint, encodeStrings } from './wire-format';

const KEY_SIZE_BITS = 256;

/** The key exchange of RFC 8731. */
export class Curve25519 extends KeyExchangeAlgorithm {
  constructor() {
    super('curve25519-sha256', KEY_SIZE_BITS, 'SHA2-256', sha256.outputLen);
  }

  createKeyExchange(): KeyExchange {
    return new Curve25519Exchange();
  }
}

class Curve25519Exchange implements KeyExchange {
  readonly digestLength = sha256.outputLen;
  private readonly clientKey = x25519.keygen();
  /** Set from the server's reply until the exchange hash is computed. */
  private reply: { serverPublicKey: Uint8Array; sharedSecret: Uint8Array } | undefined;

  async startKeyExchange(): Promise<Buffer> {
    return Buffer.from(this.clientKey.publicKey);
  }

  async decryptKeyExchange(exchangeValue: Uint8Array): Promise<Buffer> {
    const serverPublicKey = Uint8Array.from(exchangeValue);
    const sharedSecret = createMpint(x25519.getSharedSecret(this.clientKey.secretKey, serverPublicKey));
    this.reply = { serverPublicKey, sharedSecret: sharedSecret.toBytes() };
    return Buffer.from(sharedSecret.toBytes());
  }

  /** The first call computes the exchange hash, and the later ones derive the session keys. */
  async sign(data: Uint8Array): Promise<Buffer> {
    const hashInput = this.correctHashInput(data);
    this.reply = undefined;
    return Buffer.from(sha256(hashInput));
  }

  dispose(): void {
    this.clientKey.secretKey.fill(0);
  }

  /**
   * The input of the exchange hash ends with both public keys and the shared secret. dev-tunnels-ssh 3.12.42
   * encodes the public keys as `mpint`, and the RFC requires `string`.
   */
  private correctHashInput(data: Uint8Array): Uint8Array {
    if (!this.reply) return data;
    const { serverPublicKey, sharedSecret } = this.reply;
    const publicKeys = [this.clientKey.publicKey, serverPublicKey];
    const wrongSuffix = encodeStrings(...publicKeys.map((key) => createMpint(key).toBytes()), sharedSecret);
    return Buffer.concat([data.subarray(0, -wrongSuffix.length), encodeStrings(...publicKeys, sharedSecret)]);
  }
}
