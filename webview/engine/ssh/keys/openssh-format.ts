// The "OPENSSH PRIVATE KEY" format, which PROTOCOL.key in OpenSSH's source defines.
import { type BigInt as Mpint, ECDsa, type KeyPair, Rsa, SshDataReader } from '@microsoft/dev-tunnels-ssh';
import { bytesToNumberBE, numberToVarBytesBE } from '@noble/curves/utils.js';
import { pbkdf } from 'bcrypt-pbkdf';
import { Buffer } from 'buffer';
import { KeyImportError } from '../../../../src/protocol/ssh';
import { ED25519_ALGORITHM_NAME, ED25519_SEED_BYTES, Ed25519KeyPair } from '../ed25519';
import { createMpint, encodeStrings } from '../wire-format';
import { findKeyCipher } from './key-ciphers';

export const OPENSSH_PEM_LABEL = 'OPENSSH PRIVATE KEY';
const MAGIC = Buffer.from('openssh-key-v1\0');
const KEY_COUNT_BYTES = 4;

interface KeyFile {
  cipherName: string;
  kdfName: string;
  kdfOptions: Uint8Array;
  keyCount: Uint8Array;
  publicKey: Uint8Array;
  privateSection: Uint8Array;
  authenticationTag: Uint8Array;
}

function parseKeyFile(data: Uint8Array): KeyFile {
  const reader = new SshDataReader(Buffer.from(data.subarray(MAGIC.length)));
  return {
    cipherName: reader.readString('ascii'),
    kdfName: reader.readString('ascii'),
    kdfOptions: reader.readBinary(),
    keyCount: reader.read(KEY_COUNT_BYTES),
    publicKey: reader.readBinary(),
    privateSection: reader.readBinary(),
    authenticationTag: reader.read(reader.available),
  };
}

export function isOpenSshKeyEncrypted(data: Uint8Array): boolean {
  return parseKeyFile(data).cipherName !== 'none';
}

/** Returns the same key file without encryption. */
export function decryptOpenSshKey(data: Uint8Array, passphrase: Uint8Array): Buffer {
  const file = parseKeyFile(data);
  const cipher = findKeyCipher(file.cipherName);
  const kdfReader = new SshDataReader(Buffer.from(file.kdfOptions));
  const salt = kdfReader.readBinary();
  const roundCount = kdfReader.readUInt32();
  const keyAndIv = new Uint8Array(cipher.keyLength + cipher.ivLength);
  pbkdf(passphrase, passphrase.length, salt, salt.length, keyAndIv, keyAndIv.length, roundCount);

  const privateSection = cipher.decrypt(
    keyAndIv.slice(0, cipher.keyLength),
    keyAndIv.slice(cipher.keyLength),
    Buffer.concat([file.privateSection, file.authenticationTag]),
  );
  return Buffer.concat([
    MAGIC,
    encodeStrings('none', 'none', ''),
    file.keyCount,
    encodeStrings(file.publicKey, privateSection),
  ]);
}

export async function loadOpenSshKey(data: Uint8Array): Promise<KeyPair> {
  const reader = new SshDataReader(Buffer.from(parseKeyFile(data).privateSection));
  const checkNumber = reader.readUInt32();
  if (reader.readUInt32() !== checkNumber) throw new Error('The check numbers of the private section differ');

  const algorithmName = reader.readString('ascii');
  if (algorithmName === ED25519_ALGORITHM_NAME) return readEd25519Key(reader);
  if (algorithmName === Rsa.keyAlgorithmName) return readRsaKey(reader);
  if (algorithmName.startsWith('ecdsa-sha2-')) return readEcdsaKey(reader);
  throw new KeyImportError('unreadableKey');
}

function readEd25519Key(reader: SshDataReader): Promise<KeyPair> {
  const fields = { publicKey: reader.readBinary(), seedAndPublicKey: reader.readBinary() };
  return Ed25519KeyPair.fromSeed(fields.seedAndPublicKey.subarray(0, ED25519_SEED_BYTES));
}

async function readRsaKey(reader: SshDataReader): Promise<KeyPair> {
  const fields = {
    modulus: reader.readBigInt(),
    exponent: reader.readBigInt(),
    d: reader.readBigInt(),
    qi: reader.readBigInt(),
    p: reader.readBigInt(),
    q: reader.readBigInt(),
  };
  const keyPair = new Rsa(Rsa.rsaWithSha512, 'SHA2-512').createKeyPair();
  await keyPair.importParameters({
    ...fields,
    dp: computeCrtExponent(fields.d, fields.p),
    dq: computeCrtExponent(fields.d, fields.q),
  });
  return keyPair;
}

/** WebCrypto requires d mod (prime - 1), which the file leaves out. */
function computeCrtExponent(privateExponent: Mpint, prime: Mpint): Mpint {
  const exponent = bytesToNumberBE(privateExponent.toBytes()) % (bytesToNumberBE(prime.toBytes()) - 1n);
  return createMpint(numberToVarBytesBE(exponent));
}

async function readEcdsaKey(reader: SshDataReader): Promise<KeyPair> {
  const curve = { name: reader.readString('ascii') };
  // An uncompressed point is a marker byte, x and y.
  const coordinates = reader.readBinary().subarray(1);
  const keyPair = new ECDsa.KeyPair();
  await keyPair.importParameters({
    curve,
    x: createMpint(coordinates.subarray(0, coordinates.length / 2)),
    y: createMpint(coordinates.subarray(coordinates.length / 2)),
    d: reader.readBigInt(),
  });
  return keyPair;
}
