import { sha1 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { unzlibSync, zlibSync } from 'fflate';
import { ByteReader, concatenateBytes, decodeUtf8, encodeUtf8 } from './bytes';

export type ObjectType = 'commit' | 'tree' | 'blob' | 'tag';

export interface GitObject {
  type: ObjectType;
  content: Uint8Array;
}

export const OID_BYTES = 20;
export const ZERO_OID = '0'.repeat(2 * OID_BYTES);

const MIN_WEB_CRYPTO_BYTES = 16 * 1024;

export function isOid(text: string): boolean {
  return /^[0-9a-f]{40}$/.test(text);
}

function encodeHeader({ type, content }: GitObject): Uint8Array {
  return encodeUtf8(`${type} ${content.length}\0`);
}

export function hashObject(object: GitObject): string {
  return bytesToHex(sha1.create().update(encodeHeader(object)).update(object.content).digest());
}

/** WebCrypto hashes several times faster than `hashObject`, but each call costs as much as a few KiB do. */
export async function hashObjectAsync(object: GitObject): Promise<string> {
  if (object.content.length < MIN_WEB_CRYPTO_BYTES) return hashObject(object);
  const digest = await crypto.subtle.digest(
    'SHA-1',
    concatenateBytes([encodeHeader(object), object.content]),
  );
  return bytesToHex(new Uint8Array(digest));
}

export function encodeLooseObject(object: GitObject): Uint8Array {
  return zlibSync(concatenateBytes([encodeHeader(object), object.content]), { level: 1 });
}

export function decodeLooseObject(storedBytes: Uint8Array): GitObject {
  const reader = new ByteReader(unzlibSync(storedBytes));
  const [type] = decodeUtf8(reader.readUntil(0)).split(' ');
  return { type: type as ObjectType, content: reader.readBytes() };
}
