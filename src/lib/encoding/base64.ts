import { fromByteArray, toByteArray } from 'base64-js';
import { Buffer } from 'buffer';
import type { Base64 } from '../../protocol/files';

export function encodeBytes(bytes: Uint8Array): Base64 {
  return fromByteArray(bytes);
}

export function decodeBytes(data: Base64): Uint8Array<ArrayBuffer> {
  return toByteArray(data) as Uint8Array<ArrayBuffer>;
}

export function encodeText(text: string): Base64 {
  return Buffer.from(text, 'utf8').toString('base64');
}

export function decodeText(data: Base64): string {
  return Buffer.from(data, 'base64').toString('utf8');
}

function countPadding(data: Base64): number {
  return data.endsWith('==') ? 2 : data.endsWith('=') ? 1 : 0;
}

export function getByteLength(data: Base64): number {
  return (data.length / 4) * 3 - countPadding(data);
}

/** Appends zero bytes up to a multiple of three, after which more base64 text can be concatenated. */
export function padWithZeros(data: Base64): Base64 {
  const paddingLength = countPadding(data);
  return data.slice(0, data.length - paddingLength) + 'A'.repeat(paddingLength);
}
