import type { Base64 } from '../../protocol/files';
import { decodeBytes } from './base64';

/** The most that is transcoded in one step. A multiple of three, so that each slice is whole base64 groups. */
export const SLICE_BYTES = 48 * 1024;
/** The longest that a batch of steps keeps the JavaScript thread from the screens. */
export const SLICE_DURATION_MS = 8;

const SLICE_LENGTH = (SLICE_BYTES / 3) * 4;

export function* splitBase64(data: Base64): Generator<Base64> {
  for (let start = 0; start < data.length; start += SLICE_LENGTH)
    yield data.slice(start, start + SLICE_LENGTH);
}

/** Passes the bytes of `data` to `consumeSlice` in order, and lets the event loop turn in between. */
export async function decodeInSlices(
  data: Base64,
  consumeSlice: (bytes: Uint8Array, offset: number) => void,
): Promise<void> {
  let offset = 0;
  let resumedAtMs = Date.now();
  for (const slice of splitBase64(data)) {
    if (Date.now() - resumedAtMs >= SLICE_DURATION_MS) {
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
      resumedAtMs = Date.now();
    }
    consumeSlice(decodeBytes(slice), offset);
    offset += SLICE_BYTES;
  }
}
