// The signature algorithm of RFC 8709. WebCrypto has it only from iOS 17.
import {
  type KeyPair,
  PublicKeyAlgorithm,
  type Signer,
  SshDataReader,
  type Verifier,
} from '@microsoft/dev-tunnels-ssh';
import { ed25519 } from '@noble/curves/ed25519.js';
import { Buffer } from 'buffer';
import { encodeStrings } from './wire-format';

export const ED25519_ALGORITHM_NAME = 'ssh-ed25519';
export const ED25519_SEED_BYTES = 32;
const SIGNATURE_BYTES = 64;

export class Ed25519KeyPair implements KeyPair, Signer, Verifier {
  readonly keyAlgorithmName = ED25519_ALGORITHM_NAME;
  readonly digestLength = SIGNATURE_BYTES;
  comment: string | null = null;
  private seed: Uint8Array = new Uint8Array();
  private publicKey: Uint8Array = new Uint8Array();

  static async fromSeed(seed: Uint8Array): Promise<Ed25519KeyPair> {
    const keyPair = new Ed25519KeyPair();
    await keyPair.importParameters({ seed });
    return keyPair;
  }

  get hasPublicKey(): boolean {
    return this.publicKey.length > 0;
  }

  get hasPrivateKey(): boolean {
    return this.seed.length > 0;
  }

  async setPublicKeyBytes(keyBytes: Uint8Array): Promise<void> {
    const reader = new SshDataReader(Buffer.from(keyBytes));
    const algorithmName = reader.readString('ascii');
    if (algorithmName !== ED25519_ALGORITHM_NAME) throw new Error(`Unexpected key type ${algorithmName}`);
    this.publicKey = reader.readBinary();
  }

  async getPublicKeyBytes(): Promise<Buffer> {
    return encodeStrings(ED25519_ALGORITHM_NAME, this.publicKey);
  }

  generate(): Promise<void> {
    return this.importParameters({ seed: ed25519.utils.randomSecretKey() });
  }

  async importParameters({ seed }: { seed: Uint8Array }): Promise<void> {
    this.seed = Uint8Array.from(seed);
    this.publicKey = ed25519.getPublicKey(this.seed);
  }

  async exportParameters(): Promise<{ seed: Uint8Array }> {
    return { seed: this.seed };
  }

  async sign(data: Uint8Array): Promise<Buffer> {
    return Buffer.from(ed25519.sign(data, this.seed));
  }

  async verify(data: Uint8Array, signature: Uint8Array): Promise<boolean> {
    return ed25519.verify(signature, data, this.publicKey);
  }

  dispose(): void {
    this.seed.fill(0);
  }
}

export class Ed25519 extends PublicKeyAlgorithm {
  constructor() {
    super(ED25519_ALGORITHM_NAME, ED25519_ALGORITHM_NAME, 'SHA2-512');
  }

  createKeyPair(): Ed25519KeyPair {
    return new Ed25519KeyPair();
  }

  async generateKeyPair(): Promise<Ed25519KeyPair> {
    const keyPair = new Ed25519KeyPair();
    await keyPair.generate();
    return keyPair;
  }

  createSigner(keyPair: Ed25519KeyPair): Signer {
    return keyPair;
  }

  createVerifier(keyPair: Ed25519KeyPair): Verifier {
    return keyPair;
  }
}
