import type { Base64 } from '../../protocol/files';
import type { GatewayResponseHeader } from '../../protocol/gateway';
import { encodeText, getByteLength, padWithZeros } from '../encoding/base64';

/** See `GatewayResponseHeader` for the format. */
export function encodeResponseFrame(
  header: Omit<GatewayResponseHeader, 'blobLengths'>,
  blobs: Base64[],
): Base64 {
  const completeHeader: GatewayResponseHeader = { ...header, blobLengths: blobs.map(getByteLength) };
  return [encodeText(`${JSON.stringify(completeHeader)}\n`), ...blobs].map(padWithZeros).join('');
}
