import type { Base64 } from '../../protocol/files';
import { encodeBytes, getByteLength } from '../encoding/base64';
import { decodeInSlices } from '../encoding/base64-slices';
import type { HttpResponse, Network } from './platform';

interface BodyReader {
  read(): Promise<{ value?: Uint8Array }>;
  cancel(): Promise<void>;
}

/** The part of the Fetch standard that `expo/fetch` and Node share. */
type StreamingFetch = (
  url: string,
  options: {
    method: string;
    headers: Record<string, string>;
    body?: Uint8Array<ArrayBuffer>;
    credentials: 'omit';
    redirect: 'manual';
    signal: AbortSignal;
  },
) => Promise<{
  status: number;
  headers: { forEach(visitHeader: (value: string, name: string) => void): void };
  body: { getReader(): BodyReader } | null;
}>;

/** `expo/fetch` delivers all that has arrived before the first read as one chunk, which may be the whole body. */
const MAX_CHUNK_BYTES = 192 * 1024;

export function adaptFetch(streamingFetch: StreamingFetch): Network['fetch'] {
  return async ({ url, method, headers: requestHeaders, body }) => {
    const abortController = new AbortController();
    const response = await streamingFetch(url, {
      method,
      // The system's HTTP cache would keep a private repository's answers on disk.
      headers: { ...requestHeaders, 'Cache-Control': 'no-store' },
      body: body === undefined ? undefined : await decodeBody(body),
      credentials: 'omit',
      redirect: 'manual',
      signal: abortController.signal,
    });
    const headers: Record<string, string> = {};
    response.headers.forEach((value, name) => {
      headers[name.toLowerCase()] = value;
    });

    const reader = response.body?.getReader();
    return {
      status: response.status,
      headers,
      readChunk: createChunkReader(reader),
      cancel: async () => {
        await reader?.cancel();
        // Expo 57 goes on downloading a cancelled body.
        abortController.abort();
      },
    };
  };
}

async function decodeBody(data: Base64): Promise<Uint8Array<ArrayBuffer>> {
  const body = new Uint8Array(getByteLength(data));
  await decodeInSlices(data, (bytes, offset) => body.set(bytes, offset));
  return body;
}

function createChunkReader(reader: BodyReader | undefined): HttpResponse['readChunk'] {
  let unreadBytes: Uint8Array | undefined = new Uint8Array();
  return async () => {
    while (unreadBytes?.length === 0) unreadBytes = (await reader?.read())?.value;
    const chunk = unreadBytes?.subarray(0, MAX_CHUNK_BYTES);
    unreadBytes = unreadBytes?.subarray(MAX_CHUNK_BYTES);
    return chunk && encodeBytes(chunk);
  };
}
