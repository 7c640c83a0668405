import { createBirpc } from 'birpc';
import type { Device, Network } from '../../src/lib/platform/platform';
import { type HostFunctions, RPC_OPTIONS, type TabEvents } from '../host/host-protocol';
import { createRemoteSockets } from './remote-sockets';

export interface RemoteDevice extends Pick<
  Device,
  'assets' | 'files' | 'secrets' | 'sockets' | 'openDatabase'
> {
  fetch: Network['fetch'];
  proxyPage: HostFunctions['proxyPage'];
  proxySite: HostFunctions['proxySite'];
}

/** The parts of a device that the Node host provides. `socket` is still connecting; calls wait for it. */
export function connectRemoteDevice(socket: WebSocket): RemoteDevice {
  const opened = new Promise((resolve) => socket.addEventListener('open', resolve));
  const { sockets, events } = createRemoteSockets(() => host);
  const host: HostFunctions = createBirpc<HostFunctions, TabEvents>(events, {
    ...RPC_OPTIONS,
    post: (text: string) => opened.then(() => socket.send(text)),
    on: (receiveText) => socket.addEventListener('message', ({ data }) => receiveText(data)),
  });

  return {
    assets: host,
    files: host,
    secrets: host,
    sockets,
    openDatabase: async () => host,
    proxyPage: (pageUrl, bridgeScript) => host.proxyPage(pageUrl, bridgeScript),
    proxySite: (port, frameScript) => host.proxySite(port, frameScript),
    fetch: async (request) => {
      const responseId = crypto.randomUUID();
      return {
        ...(await host.fetch(responseId, request)),
        readChunk: () => host.readResponseChunk(responseId),
        cancel: () => host.cancelResponse(responseId),
      };
    },
  };
}
