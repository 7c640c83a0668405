import http from 'node:http';
import { pipeline } from 'node:stream/promises';
import { text } from 'node:stream/consumers';
import { LOOPBACK_ADDRESS } from '../../src/lib/platform/sockets';
import { listenOnLoopback } from './node-sockets';

const BRIDGE_SCRIPT_PATH = '/web-view-bridge.js';

export interface PageProxy {
  url: string;
  server: http.Server;
  close(): void;
}

/**
 * A WebView defines `window.ReactNativeWebView` before a page's scripts run. A browser cannot do that to a page of
 * another origin, so this proxy serves the page at `pageUrl` with `bridgeScript` added to it.
 */
export async function startPageProxy(pageUrl: string, bridgeScript: string): Promise<PageProxy> {
  const { hostname, port, pathname } = new URL(pageUrl);
  const agent = new http.Agent({ keepAlive: true });

  async function forwardRequest(
    requestPath: string | undefined,
    response: http.ServerResponse,
  ): Promise<void> {
    const upstream = await new Promise<http.IncomingMessage>((resolve, reject) => {
      http.get({ hostname, port, path: requestPath, agent }, resolve).on('error', reject);
    });
    const contentType = upstream.headers['content-type'] ?? 'text/plain';
    response.writeHead(upstream.statusCode ?? 502, {
      'Content-Type': contentType,
      'Cache-Control': 'no-store',
    });
    if (!contentType.startsWith('text/html')) return pipeline(upstream, response);
    response.end(
      (await text(upstream)).replace('</head>', `<script src="${BRIDGE_SCRIPT_PATH}"></script></head>`),
    );
  }

  const server = http.createServer((request, response) => {
    if (request.url === BRIDGE_SCRIPT_PATH)
      response.setHeader('Content-Type', 'text/javascript').end(bridgeScript);
    else forwardRequest(request.url, response).catch(() => response.destroy());
  });
  const proxyPort = await listenOnLoopback(server, 0);

  return {
    url: `http://${LOOPBACK_ADDRESS}:${proxyPort}${pathname}`,
    server,
    close: () => {
      server.close();
      server.closeAllConnections();
      agent.destroy();
    },
  };
}
