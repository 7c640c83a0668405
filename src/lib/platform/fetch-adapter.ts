import { decodeBytes, encodeBytes } from '../encoding/base64';
import type { Network } from './platform';

/** The part of the Fetch standard that `expo/fetch` and Node share. */
type StreamingFetch = (
  url: string,
  options: {
    method: string;
    headers: Record<string, string>;
    body?: Uint8Array<ArrayBuffer>;
    credentials: 'omit';
    redirect: 'manual';
  },
) => Promise<{
  status: number;
  headers: { forEach(visitHeader: (value: string, name: string) => void): void };
  body: { getReader(): { read(): Promise<{ value?: Uint8Array }>; cancel(): Promise<void> } } | null;
}>;

export function adaptFetch(streamingFetch: StreamingFetch): Network['fetch'] {
  return async ({ url, method, headers: requestHeaders, body }) => {
    const response = await streamingFetch(url, {
      method,
      headers: requestHeaders,
      body: body === undefined ? undefined : decodeBytes(body),
      credentials: 'omit',
      redirect: 'manual',
    });
    const headers: Record<string, string> = {};
    response.headers.forEach((value, name) => {
      headers[name.toLowerCase()] = value;
    });

    const reader = response.body?.getReader();
    return {
      status: response.status,
      headers,
      readChunk: async () => {
        const chunk = (await reader?.read())?.value;
        return chunk && encodeBytes(chunk);
      },
      cancel: async () => reader?.cancel(),
    };
  };
}
