import type { Base64 } from '../../protocol/files';
import { getAlignedLength } from '../../protocol/gateway';
import { encodeText, getByteLength } from '../encoding/base64';

export interface BufferedResponse {
  statusCode: keyof typeof REASON_PHRASES;
  /** ASCII only. */
  headers?: Record<string, string>;
  body?: Base64;
}

const REASON_PHRASES = {
  200: 'OK',
  400: 'Bad Request',
  403: 'Forbidden',
  404: 'Not Found',
  413: 'Content Too Large',
  500: 'Internal Server Error',
} as const;

const HEAD_TERMINATOR = '\r\n\r\n';

/** Pads the last header with spaces, so that the body's base64 text follows the head without being decoded. */
export function encodeResponse({ statusCode, headers = {}, body = '' }: BufferedResponse): Base64 {
  const head = [
    `HTTP/1.1 ${statusCode} ${REASON_PHRASES[statusCode]}`,
    ...Object.entries(headers).map(([name, value]) => `${name}: ${value}`),
    `Content-Length: ${getByteLength(body)}`,
    'Cache-Control: no-store',
  ].join('\r\n');
  const paddedLength = getAlignedLength(head.length + HEAD_TERMINATOR.length) - HEAD_TERMINATOR.length;
  return encodeText(head.padEnd(paddedLength) + HEAD_TERMINATOR) + body;
}
