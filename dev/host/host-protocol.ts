import type { FileStore } from '../../src/lib/platform/file-store';
import type { Assets, HttpRequest, HttpResponse, SecretStore } from '../../src/lib/platform/platform';
import type { SqlConnection } from '../../src/lib/platform/sql-database';
import type { Base64 } from '../../src/protocol/files';
import { REMOTE_CALL_OPTIONS } from '../../src/protocol/remote-calls';

/** An id names an object that stays in the host. The side that creates the object chooses its id. */
export interface SocketFunctions {
  listen(listenerId: string, port: number): Promise<number>;
  closeListener(listenerId: string): Promise<void>;
  connect(socketId: string, host: string, port: number, timeoutMs: number): Promise<void>;
  writeSocket(socketId: string, data: Base64): Promise<void>;
  controlSocket(socketId: string, action: 'pause' | 'resume' | 'close'): Promise<void>;
}

export interface FetchFunctions {
  fetch(responseId: string, request: HttpRequest): Promise<Pick<HttpResponse, 'status' | 'headers'>>;
  readResponseChunk(responseId: string): Promise<Base64 | undefined>;
  cancelResponse(responseId: string): Promise<void>;
}

/** What the preview's tab calls in the Node host. */
export interface HostFunctions
  extends Assets, FileStore, SecretStore, SqlConnection, SocketFunctions, FetchFunctions {
  /** Returns the URL at which an iframe finds the page with `bridgeScript` added. */
  proxyPage(pageUrl: string, bridgeScript: string): Promise<string>;
  /** Returns the origin at which an iframe finds the site on `port`, with `frameScript` in each page. */
  proxySite(port: number, frameScript: string): Promise<string>;
}

/** A request for this path of a site's proxy clears its cookies, as mounting an incognito WebView does. */
export const COOKIE_RESET_PATH = '/howdah-cookie-reset';

/** What the Node host tells the tab. */
export interface TabEvents {
  onConnection(listenerId: string, socketId: string): void;
  onSocketData(socketId: string, data: Base64): void;
  onSocketClose(socketId: string): void;
}

/** The birpc options of both ends of the WebSocket. */
export const RPC_OPTIONS = {
  ...REMOTE_CALL_OPTIONS,
  serialize: (message: object): string => JSON.stringify(REMOTE_CALL_OPTIONS.serialize(message)),
  deserialize: (text: string): object => REMOTE_CALL_OPTIONS.deserialize(JSON.parse(text) as object),
};
