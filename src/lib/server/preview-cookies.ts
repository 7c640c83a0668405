import { getParentPath } from '../../protocol/paths';
import type { ResponseHead } from '../../protocol/server';
import type { ParsedRequest } from '../http/request-parser';
import { getServerUrl } from './local-address';

/** Its value is the token. It tells the preview's requests from those of other clients, such as PHP itself. */
const MARKER_COOKIE_NAME = 'howdah_preview';
const MAX_COOKIE_COUNT = 150;

/**
 * Cookies ignore ports, so each preview starts without any, and none passes between projects. This keeps the cookies
 * that one project's server has sent to its preview, and sets them again when the next preview opens.
 */
export class PreviewCookies {
  /** By cookie name and path. The oldest is first. */
  private readonly headerLinesByKey = new Map<string, string>();

  /** `token` is random, because other apps on the device can reach the server. */
  constructor(private readonly token: string) {}

  /** Returns an address that restores the cookies and redirects to `url`, when that is on `port`. */
  createEntryUrl(url: string, port: number): string {
    const serverUrl = getServerUrl(port);
    return url.startsWith(serverUrl)
      ? getServerUrl(port, this.entryPrefix + url.slice(serverUrl.length))
      : url;
  }

  /** The inverse of `createEntryUrl`. */
  toPageUrl(url: string): string {
    return url.replace(this.entryPrefix, '/');
  }

  /** Returns undefined unless `target` is that of an entry URL. */
  answerEntryRequest(target: string, port: number): ResponseHead | undefined {
    if (!target.startsWith(this.entryPrefix)) return undefined;
    return {
      statusCode: 302,
      headerLines: [
        `Location: ${getServerUrl(port, this.toPageUrl(target))}`,
        `Set-Cookie: ${this.markerCookie}; Path=/; HttpOnly`,
        ...this.headerLinesByKey.values(),
      ],
    };
  }

  /** Returns `request` as PHP is to see it, or undefined when it is not from the preview. */
  removeMarker(request: ParsedRequest): ParsedRequest | undefined {
    const cookies = request.headers.get('cookie')?.split(/; */) ?? [];
    if (!cookies.includes(this.markerCookie)) return undefined;
    const cookieText = cookies.filter((cookie) => cookie !== this.markerCookie).join('; ');
    const rawHeaders = request.rawHeaders.filter(([name]) => name.toLowerCase() !== 'cookie');
    if (cookieText !== '') rawHeaders.push(['Cookie', cookieText]);
    return {
      ...request,
      rawHeaders,
      headers: new Map(rawHeaders.map(([name, value]) => [name.toLowerCase(), value])),
    };
  }

  /** Takes the head of the response to the preview's request for `target`. */
  recordCookies(target: string, { headerLines }: ResponseHead): void {
    const { headerLinesByKey } = this;
    for (const line of headerLines) {
      const name = /^set-cookie: *([^=;]*)/i.exec(line)?.[1];
      if (name === undefined) continue;
      // The default path and Max-Age depend on the address and the time of the response, so both are made explicit.
      const path = /; *path=(\/[^;]*)/i.exec(line)?.[1] ?? (getParentPath(target.replace(/\?.*/, '')) || '/');
      const absoluteLine = line.replace(
        /; *max-age=(-?\d+)/i,
        (_attribute, seconds: string) =>
          `; Expires=${new Date(Date.now() + Number(seconds) * 1000).toUTCString()}`,
      );
      const key = `${name};${path}`;
      headerLinesByKey.delete(key);
      headerLinesByKey.set(key, `${absoluteLine}; Path=${path}`);
    }
    for (const key of [...headerLinesByKey.keys()].slice(0, -MAX_COOKIE_COUNT)) headerLinesByKey.delete(key);
  }

  private get entryPrefix(): string {
    return `/howdah-preview-${this.token}/`;
  }

  private get markerCookie(): string {
    return `${MARKER_COOKIE_NAME}=${this.token}`;
  }
}
