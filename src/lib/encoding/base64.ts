// Hermes has no JIT, but implements `btoa`, `atob` and `TextEncoder` natively. `Buffer` is plain JavaScript there.
import type { Base64 } from '../../protocol/files';

/** Each argument of a call takes a slot on the stack. */
const MAX_ARGUMENT_COUNT = 8192;

export function encodeBytes(bytes: Uint8Array): Base64 {
  const parts: string[] = [];
  for (let start = 0; start < bytes.length; start += MAX_ARGUMENT_COUNT) {
    parts.push(
      Reflect.apply(String.fromCharCode, null, bytes.subarray(start, start + MAX_ARGUMENT_COUNT)) as string,
    );
  }
  return btoa(parts.join(''));
}

export function decodeBytes(data: Base64): Uint8Array<ArrayBuffer> {
  const binaryText = atob(data);
  const bytes = new Uint8Array(binaryText.length);
  for (let index = 0; index < binaryText.length; index++) bytes[index] = binaryText.charCodeAt(index);
  return bytes;
}

export function encodeText(text: string): Base64 {
  return encodeBytes(new TextEncoder().encode(text));
}

export function decodeText(data: Base64): string {
  return new TextDecoder('utf-8', { ignoreBOM: true }).decode(decodeBytes(data));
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
