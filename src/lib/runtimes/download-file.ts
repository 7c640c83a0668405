import type { Base64 } from '../../protocol/files';
import type { Cancellation } from '../async/cancellation';
import { getByteLength } from '../encoding/base64';
import { assertOnline } from '../platform/offline-error';
import type { HttpResponse, Network } from '../platform/platform';
import { DownloadError, type DownloadFault } from './download-error';

interface DownloadRequest {
  url: string;
  /** A longer body is refused as soon as it exceeds this. */
  maxByteCount: number;
  cancellation: Cancellation;
  /** `receivedByteCount` includes `data`. */
  consumeChunk: (data: Base64, receivedByteCount: number) => void | Promise<void>;
}

const MAX_REDIRECT_COUNT = 5;
const IDLE_TIMEOUT_MS = 30_000;
/** As in a browser, loopback counts as secure, since that traffic never leaves the device. */
const SECURE_URL_PATTERN = /^(https:\/\/|http:\/\/(127\.0\.0\.1|localhost)(:\d+)?\/)/i;

/** Streams the body of `url`. Rejects with `OfflineError` when the network is down, before or during the transfer. */
export async function downloadFile(network: Network, request: DownloadRequest): Promise<void> {
  await assertOnline(network);
  const pendingResponse = fetchFollowingRedirects(network, request.url);
  try {
    await readBody(await request.cancellation.race(pendingResponse), request);
  } catch (error) {
    void Promise.allSettled([pendingResponse.then((response) => response.cancel())]);
    if (error instanceof DownloadError) await assertOnline(network);
    throw error;
  }
}

async function fetchFollowingRedirects(network: Network, initialUrl: string): Promise<HttpResponse> {
  let url = initialUrl;
  for (let redirectCount = 0; ; redirectCount++) {
    if (!SECURE_URL_PATTERN.test(url)) throw new DownloadError('insecureUrl', url);
    const response = await awaitNetwork(
      network.fetch({ url, method: 'GET', headers: {} }),
      'unreachable',
      url,
    );
    if (response.status === 200) return response;

    await response.cancel();
    const { location } = response.headers;
    if (location === undefined || redirectCount === MAX_REDIRECT_COUNT) {
      throw new DownloadError('refused', `${url} answered with status ${response.status}`);
    }
    url = new URL(location, url).href;
  }
}

async function readBody(response: HttpResponse, request: DownloadRequest): Promise<void> {
  const { url, maxByteCount, cancellation, consumeChunk } = request;
  let receivedByteCount = 0;
  for (;;) {
    const data = await cancellation.race(awaitNetwork(response.readChunk(), 'interrupted', url));
    if (data === undefined) return;
    receivedByteCount += getByteLength(data);
    if (receivedByteCount > maxByteCount)
      throw new DownloadError('mismatch', `${url} exceeds ${maxByteCount} bytes`);
    await consumeChunk(data, receivedByteCount);
  }
}

/** Rejects with `fault` when `networkCall` fails or stalls. */
function awaitNetwork<Result>(
  networkCall: Promise<Result>,
  fault: DownloadFault,
  url: string,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectWithFault = (cause?: unknown): void => reject(new DownloadError(fault, url, { cause }));
    const timer = setTimeout(rejectWithFault, IDLE_TIMEOUT_MS);
    void networkCall.then(resolve, rejectWithFault).finally(() => clearTimeout(timer));
  });
}
