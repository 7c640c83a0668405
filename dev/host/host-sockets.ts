import type { Sockets, TcpListener, TcpSocket } from '../../src/lib/platform/sockets';
import type { SocketFunctions, TabEvents } from './host-protocol';

/** The sockets of one tab. `closeAll` frees their ports, as the end of the app's process would. */
export function createHostSockets(
  sockets: Sockets,
  getTab: () => TabEvents,
): { functions: SocketFunctions; closeAll: () => void } {
  const listeners = new Map<string, TcpListener>();
  const connections = new Map<string, TcpSocket>();

  function registerSocket(socketId: string, socket: TcpSocket): void {
    connections.set(socketId, socket);
    socket.observe({
      onData: (data) => getTab().onSocketData(socketId, data),
      onClose: () => {
        connections.delete(socketId);
        getTab().onSocketClose(socketId);
      },
    });
  }

  const functions: SocketFunctions = {
    listen: async (listenerId, port) => {
      const listener = await sockets.listen(port, (socket) => {
        const socketId = crypto.randomUUID();
        getTab().onConnection(listenerId, socketId);
        registerSocket(socketId, socket);
      });
      listeners.set(listenerId, listener);
      return listener.port;
    },
    closeListener: async (listenerId) => {
      await listeners.get(listenerId)?.close();
      listeners.delete(listenerId);
    },
    connect: async (socketId, host, port, timeoutMs) =>
      registerSocket(socketId, await sockets.connect(host, port, timeoutMs)),
    writeSocket: async (socketId, data) => connections.get(socketId)?.write(data),
    controlSocket: async (socketId, action) => connections.get(socketId)?.[action](),
  };

  const closeAll = (): void => {
    for (const resource of [...listeners.values(), ...connections.values()]) void resource.close();
  };
  return { functions, closeAll };
}
