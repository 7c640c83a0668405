import { createBirpc } from 'birpc';
import type { WebSocket } from 'ws';
import type { HttpResponse, Network } from '../../src/lib/platform/platform';
import type { NodeDevice } from '../node/node-device';
import { type PageProxy, startPageProxy } from '../node/page-proxy';
import { startSiteProxy } from '../node/site-proxy';
import { type FetchFunctions, type HostFunctions, RPC_OPTIONS, type TabEvents } from './host-protocol';
import { createHostSockets } from './host-sockets';

type StartedProxy = Pick<PageProxy, 'url' | 'close'>;

/** Offers `device` to the tab behind `socket`. Returns a function that releases everything the tab holds. */
export function serveTab(socket: WebSocket, device: NodeDevice): () => void {
  const proxies = new Map<string | number, Promise<StartedProxy>>();
  const getProxyUrl = async (
    key: string | number,
    startProxy: () => Promise<StartedProxy>,
  ): Promise<string> => {
    const proxy = proxies.get(key) ?? startProxy();
    proxies.set(key, proxy);
    return (await proxy).url;
  };
  const hostSockets = createHostSockets(device.sockets, () => tab);

  const functions: HostFunctions = {
    ...device.assets,
    ...device.files,
    ...device.secrets,
    ...hostSockets.functions,
    ...createFetchFunctions(device.network),
    executeScript: async (sql) => (await device.openDatabase()).executeScript(sql),
    query: async (sql, parameters) => (await device.openDatabase()).query(sql, parameters),
    proxyPage: (pageUrl, bridgeScript) => getProxyUrl(pageUrl, () => startPageProxy(pageUrl, bridgeScript)),
    proxySite: (port, frameScript) => getProxyUrl(port, () => startSiteProxy(port, frameScript)),
  };
  const tab: TabEvents = createBirpc<TabEvents, HostFunctions>(functions, {
    ...RPC_OPTIONS,
    eventNames: ['onConnection', 'onSocketData', 'onSocketClose'],
    post: (text: string) => socket.send(text),
    on: (receiveText) => socket.on('message', (data: Buffer) => receiveText(data.toString())),
  });

  return () => {
    socket.removeAllListeners('message').close();
    hostSockets.closeAll();
    for (const proxy of proxies.values()) void proxy.then((startedProxy) => startedProxy.close());
    // This rolls back a transaction that the tab has left open.
    device.closeDatabase();
  };
}

function createFetchFunctions(network: Network): FetchFunctions {
  const responses = new Map<string, HttpResponse>();
  return {
    fetch: async (responseId, request) => {
      const response = await network.fetch(request);
      responses.set(responseId, response);
      return { status: response.status, headers: response.headers };
    },
    readResponseChunk: async (responseId) => {
      const chunk = await responses.get(responseId)?.readChunk();
      if (chunk === undefined) responses.delete(responseId);
      return chunk;
    },
    cancelResponse: async (responseId) => {
      await responses.get(responseId)?.cancel();
      responses.delete(responseId);
    },
  };
}
