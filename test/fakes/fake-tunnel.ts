import type { OpenTunnel, TunnelRequest } from '../../src/lib/databases/tunnel';
import type { TcpSocket } from '../../src/lib/platform/sockets';

/** A tunnel without SSH. Its socket, or its refusal, is whatever `connect` gives. */
export function createFakeTunnel(connect: () => Promise<TcpSocket>) {
  const tunnels: { request: TunnelRequest; isClosed: boolean }[] = [];
  const openTunnel: OpenTunnel = (request) => {
    const tunnel = { request, isClosed: false };
    tunnels.push(tunnel);
    return { socket: connect(), close: () => void (tunnel.isClosed = true) };
  };
  return { openTunnel, tunnels };
}
