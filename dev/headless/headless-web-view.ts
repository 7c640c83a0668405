import { WebSocketServer } from 'ws';
import type { PageHostConnection } from '../../src/lib/pages/page-connection';
import { startPageProxy } from '../node/page-proxy';
import { type Browser, type BrowserName, launchBrowser } from './browsers';

/** Delivers the app's messages on `window`, as iOS does. The socket's path holds the page's token. */
const BRIDGE_SCRIPT = `{
  const socket = new WebSocket('ws://' + location.host + location.pathname);
  const opened = new Promise((resolve) => socket.addEventListener('open', resolve));
  socket.addEventListener('message', ({ data }) => window.dispatchEvent(new MessageEvent('message', { data })));
  window.ReactNativeWebView = { postMessage: (text) => void opened.then(() => socket.send(String(text))) };
}`;

export interface HeadlessWebView {
  browser: Browser;
  close(): Promise<void>;
}

/** Shows the current page of `connection` in a browser. Resolves when the page's bridge has connected. */
export async function openHeadlessWebView(
  connection: PageHostConnection,
  browserName: BrowserName,
): Promise<HeadlessWebView> {
  const proxy = await startPageProxy(connection.store.getState().url, BRIDGE_SCRIPT);
  const socketServer = new WebSocketServer({ server: proxy.server, path: new URL(proxy.url).pathname });
  let isClosing = false;

  const connected = new Promise<'connected'>((resolve) => {
    socketServer.once('connection', (socket) => {
      connection.attachWebView({ postMessage: (text) => socket.send(text) });
      socket.on('message', (data: Buffer) => connection.receiveText(data.toString()));
      socket.on('close', () => isClosing || connection.restartPage());
      resolve('connected');
    });
  });

  const browser = launchBrowser(browserName, proxy.url);
  const close = async (): Promise<void> => {
    isClosing = true;
    await browser.close();
    proxy.close();
  };
  if ((await Promise.race([connected, browser.exited])) !== 'connected') {
    await close();
    throw new Error(`${browserName} exited before it loaded the page`);
  }
  return { browser, close };
}
