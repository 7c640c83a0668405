import { strFromU8 } from 'fflate';
import type { Base64 } from '../../src/protocol/files';

const IS_LATIN1 = true;

/** For bulk data. base64-js allocates a string for every three bytes, which costs time and memory. */
export function encodeBase64(bytes: Uint8Array): Base64 {
  return btoa(strFromU8(bytes, IS_LATIN1));
}
