import { fromByteArray, toByteArray } from 'base64-js';
import type { GitAppFunctions } from '../../../../src/protocol/git';
import { GitError } from '../../../../src/protocol/git-error';
import { AuthenticationError } from '../../../../src/protocol/ssh';
import { concatenateBytes } from '../storage/bytes';
import type { GitServiceName, Transport } from './transport';

const MAX_REDIRECT_COUNT = 5;
/** The platform's `fetch` takes a request body whole, as text. */
const MAX_REQUEST_MEGABYTES = 50;
/** Some hosts serve Git only to a client whose name starts with "git/". */
const USER_AGENT = 'git/howdah';

type ResponseHead = Awaited<ReturnType<GitAppFunctions['sendHttpRequest']>>;

/** Git's smart HTTP, through the app, which adds the credential. */
export async function openHttpTransport(
  app: GitAppFunctions,
  remoteUrl: string,
  service: GitServiceName,
): Promise<Transport> {
  const repositoryUrl = await requestAdvertisement(app, remoteUrl, service);
  return {
    readChunk: async () => {
      const chunk = await app.readHttpChunk();
      return chunk === null ? undefined : toByteArray(chunk);
    },
    sendRequest: async (bodyParts) => {
      const url = `${repositoryUrl}/${service}`;
      const resultType = `application/x-${service}-result`;
      const headers = {
        'User-Agent': USER_AGENT,
        'Content-Type': `application/x-${service}-request`,
        Accept: resultType,
      };
      const response = await app.sendHttpRequest({
        remoteUrl,
        url,
        method: 'POST',
        headers,
        body: fromByteArray(collectBody(bodyParts)),
      });
      assertSuccess(response, url, resultType);
    },
  };
}

function collectBody(bodyParts: Iterable<Uint8Array>): Uint8Array {
  const parts: Uint8Array[] = [];
  let byteCount = 0;
  for (const part of bodyParts) {
    parts.push(part);
    byteCount += part.length;
    if (byteCount > MAX_REQUEST_MEGABYTES * 1024 * 1024)
      throw new GitError(
        `A push over HTTPS can send up to ${MAX_REQUEST_MEGABYTES} MB. Use SSH for this one.`,
      );
  }
  return concatenateBytes(parts);
}

/** Returns the URL of the repository after any redirects. */
async function requestAdvertisement(
  app: GitAppFunctions,
  remoteUrl: string,
  service: GitServiceName,
): Promise<string> {
  let url = `${remoteUrl.replace(/\/+$/, '')}/info/refs?service=${service}`;
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
    const response = await app.sendHttpRequest({
      remoteUrl,
      url,
      method: 'GET',
      headers: { 'User-Agent': USER_AGENT },
    });
    const { location } = response.headers;
    if (response.status < 300 || response.status >= 400 || location === undefined) {
      assertSuccess(response, url, `application/x-${service}-advertisement`);
      return url.replace(/\/info\/refs(\?.*)?$/, '');
    }
    url = new URL(location, url).href;
  }
  throw new GitError(`${new URL(remoteUrl).host} redirects too many times.`);
}

function assertSuccess({ status, headers }: ResponseHead, url: string, expectedType: string): void {
  const { host } = new URL(url);
  if (status === 401 || status === 403) throw new AuthenticationError(host);
  if (status === 404)
    throw new GitError(
      `${host} has no repository at this URL. Check the URL, and that your credential may read it.`,
    );
  if (status === 413) throw new GitError(`${host} does not accept this much over HTTPS. Use SSH instead.`);
  if (status !== 200) throw new GitError(`${host} answered with error ${status}. Try again later.`);
  if (!headers['content-type']?.startsWith(expectedType))
    throw new GitError(`This URL on ${host} is not a Git repository.`);
}
