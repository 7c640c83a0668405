import http from 'node:http';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { LOOPBACK_ADDRESS } from '../../src/lib/platform/sockets';
import { COOKIE_RESET_PATH } from '../host/host-protocol';
import { listenOnLoopback } from './node-sockets';

export interface SiteProxy {
  url: string;
  close(): void;
}

const DROPPED_HEADERS = ['content-length', 'content-security-policy', 'x-frame-options'];

/**
 * An iframe cannot report its navigation or ignore `X-Frame-Options`, as a WebView can. This proxy serves the site on
 * loopback port `sitePort` without those headers, and with `frameScript` in each page. The site sees only its own
 * address. The proxy is on `localhost`, like the preview itself, so that the browser keeps the site's cookies.
 */
export async function startSiteProxy(sitePort: number, frameScript: string): Promise<SiteProxy> {
  const server = http.createServer((request, response) => {
    if (request.url === COOKIE_RESET_PATH) response.writeHead(204, { 'Clear-Site-Data': '"cookies"' }).end();
    else forwardRequest(request, response).catch((error: unknown) => reportFailure(response, error));
  });
  const siteHost = `localhost:${sitePort}`;
  const proxyHost = `localhost:${await listenOnLoopback(server, 0)}`;

  async function forwardRequest(request: http.IncomingMessage, response: http.ServerResponse): Promise<void> {
    const headers = {
      ...replaceInHeaders(request.headers, proxyHost, siteHost),
      'accept-encoding': 'identity',
    };
    const upstream = await new Promise<http.IncomingMessage>((resolve, reject) => {
      const options = {
        host: LOOPBACK_ADDRESS,
        port: sitePort,
        method: request.method,
        path: request.url,
        headers,
      };
      request.pipe(http.request({ ...options, agent: false }, resolve).on('error', reject));
    });
    const responseHeaders = replaceInHeaders(upstream.headers, siteHost, proxyHost);
    for (const name of DROPPED_HEADERS) delete responseHeaders[name];
    response.writeHead(upstream.statusCode ?? 502, responseHeaders);
    if (!upstream.headers['content-type']?.startsWith('text/html')) return pipeline(upstream, response);

    const html = (await buffer(upstream)).toString('latin1').replaceAll(`/${siteHost}`, `/${proxyHost}`);
    response.end(
      html.replace(/^(\s*<!doctype[^>]*>)?/i, (doctype) => `${doctype}<script>${frameScript}</script>`),
      'latin1',
    );
  }

  function reportFailure(response: http.ServerResponse, error: unknown): void {
    if (response.headersSent) return void response.destroy();
    const script = `<script>window.loadFailure = ${JSON.stringify(String(error))}; ${frameScript}</script>`;
    response.writeHead(502, { 'Content-Type': 'text/html' }).end(script);
  }

  return { url: `http://${proxyHost}`, close: () => server.close().closeAllConnections() };
}

function replaceInHeaders(
  headers: http.IncomingHttpHeaders,
  text: string,
  replacement: string,
): http.IncomingHttpHeaders {
  return JSON.parse(JSON.stringify(headers).replaceAll(text, replacement)) as http.IncomingHttpHeaders;
}
