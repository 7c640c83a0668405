import {
  type GatewayRequest,
  type GatewayResponseHeader,
  getAlignedLength,
  MAX_WAIT_MS,
} from '../../../src/protocol/gateway';

export interface GatewayResponse extends GatewayResponseHeader {
  blobs: Uint8Array[];
}

const LINE_FEED = 0x0a;
const REQUEST_TIMEOUT_MS = MAX_WAIT_MS + 20_000;
const RETRY_DELAY_MS = 20;

/** Blocks the worker until the response arrives. Returns undefined when the connection failed. */
export function sendBlockingRequest(url: string, request: GatewayRequest): GatewayResponse | undefined {
  const httpRequest = new XMLHttpRequest();
  httpRequest.open('POST', url, false);
  httpRequest.responseType = 'arraybuffer';
  httpRequest.timeout = REQUEST_TIMEOUT_MS;
  try {
    // A string body is text/plain, which needs no CORS preflight.
    httpRequest.send(JSON.stringify(request));
  } catch (error) {
    if (!(error instanceof DOMException)) throw error;
    spinFor(RETRY_DELAY_MS);
    return undefined;
  }
  return decodeResponse(httpRequest.status, new Uint8Array(httpRequest.response as ArrayBuffer));
}

/** Resolves to undefined when the connection failed. */
export async function sendAsyncRequest(
  url: string,
  request: GatewayRequest,
): Promise<GatewayResponse | undefined> {
  try {
    const response = await fetch(url, { method: 'POST', body: JSON.stringify(request) });
    return decodeResponse(response.status, new Uint8Array(await response.arrayBuffer()));
  } catch (error) {
    if (!(error instanceof TypeError)) throw error;
    await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    return undefined;
  }
}

function decodeResponse(statusCode: number, body: Uint8Array): GatewayResponse {
  if (statusCode !== 200)
    throw new Error(`The gateway answered ${statusCode}: ${new TextDecoder().decode(body)}`);

  const headerLength = body.indexOf(LINE_FEED) + 1;
  const header = JSON.parse(
    new TextDecoder().decode(body.subarray(0, headerLength)),
  ) as GatewayResponseHeader;
  const blobs: Uint8Array[] = [];
  let offset = getAlignedLength(headerLength);
  for (const length of header.blobLengths) {
    blobs.push(body.subarray(offset, offset + length));
    offset += getAlignedLength(length);
  }
  return { ...header, blobs };
}

/** Without `SharedArrayBuffer`, which Android's WebView lacks, a blocked worker has no way to sleep. */
function spinFor(durationMs: number): void {
  const deadline = performance.now() + durationMs;
  while (performance.now() < deadline) continue;
}
