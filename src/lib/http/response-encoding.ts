import statuses from 'statuses';
import type { Base64 } from '../../protocol/files';
import { getAlignedLength } from '../../protocol/gateway';
import { encodeText, getByteLength } from '../encoding/base64';

export interface BufferedResponse {
  statusCode: number;
  /** ASCII only. */
  headers?: Record<string, string>;
  body?: Base64;
}

const HEAD_TERMINATOR = '\r\n\r\n';

/** Pads the last header with spaces, so that the body's base64 text follows the head without being decoded. */
export function encodeResponse({ statusCode, headers = {}, body = '' }: BufferedResponse): Base64 {
  const head = [
    `HTTP/1.1 ${statusCode} ${statuses.message[statusCode]}`,
    ...Object.entries(headers).map(([name, value]) => `${name}: ${value}`),
    `Content-Length: ${getByteLength(body)}`,
    'Cache-Control: no-store',
  ].join('\r\n');
  const paddedLength = getAlignedLength(head.length + HEAD_TERMINATOR.length) - HEAD_TERMINATOR.length;
  return encodeText(head.padEnd(paddedLength) + HEAD_TERMINATOR) + body;
}
