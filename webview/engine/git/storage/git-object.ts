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

export function isOid(text: string): boolean {
  return /^[0-9a-f]{40}$/.test(text);
}

function encodeHeader({ type, content }: GitObject): Uint8Array {
  return encodeUtf8(`${type} ${content.length}\0`);
}

export function hashObject(object: GitObject): string {
  return bytesToHex(sha1.create().update(encodeHeader(object)).update(object.content).digest());
}

export function encodeLooseObject(object: GitObject, compressionLevel: 0 | 1): Uint8Array {
  return zlibSync(concatenateBytes([encodeHeader(object), object.content]), { level: compressionLevel });
}

export function decodeLooseObject(storedBytes: Uint8Array): GitObject {
  const reader = new ByteReader(unzlibSync(storedBytes));
  const [type] = decodeUtf8(reader.readUntil(0)).split(' ');
  return { type: type as ObjectType, content: reader.readBytes() };
}
