import http from 'node:http';
import { WebSocketServer } from 'ws';
import type { NodeDevice } from '../node/node-device';
import { listenOnLoopback } from '../node/node-sockets';
import { serveTab } from './serve-tab';

export interface PreviewHostOptions {
  device: NodeDevice;
  /** The port that the preview's page comes from. Defaults to the host's own. */
  pagePort?: number;
  /** Answers plain HTTP requests, for a host that serves the page itself. */
  handleRequest?: http.RequestListener;
}

export interface PreviewHost {
  port: number;
  close(): void;
}

/** Gives the browser preview real files, sockets and SQLite. It serves one tab: a newer one replaces it. */
export async function startPreviewHost({
  device,
  pagePort,
  handleRequest,
}: PreviewHostOptions): Promise<PreviewHost> {
  const server = http.createServer(
    handleRequest ?? ((_, response): void => void response.writeHead(404).end()),
  );
  const port = await listenOnLoopback(server, 0);
  const allowedOrigins = ['localhost', '127.0.0.1'].map(
    (hostname) => `http://${hostname}:${pagePort ?? port}`,
  );
  const verifyClient = ({ origin }: { origin: string }): boolean => allowedOrigins.includes(origin);

  let releaseCurrentTab: (() => void) | undefined;
  new WebSocketServer({ server, verifyClient }).on('connection', (socket) => {
    releaseCurrentTab?.();
    const releaseTab = serveTab(socket, device);
    releaseCurrentTab = releaseTab;
    socket.on('close', () => releaseCurrentTab === releaseTab && releaseTab());
  });

  return {
    port,
    close: () => {
      releaseCurrentTab?.();
      server.close();
      server.closeAllConnections();
    },
  };
}
