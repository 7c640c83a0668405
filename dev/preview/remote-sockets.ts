import {
  classifyListenError,
  type SocketObserver,
  type Sockets,
  type TcpSocket,
} from '../../src/lib/platform/sockets';
import type { SocketFunctions, TabEvents } from '../host/host-protocol';

/** `Sockets` whose connections live in the Node host, and the handlers of that host's events. */
export function createRemoteSockets(getHost: () => SocketFunctions): { sockets: Sockets; events: TabEvents } {
  const connectionHandlers = new Map<string, (socket: TcpSocket) => void>();
  const observers = new Map<string, SocketObserver>();

  const createSocket = (socketId: string): TcpSocket => ({
    observe: (observer) => observers.set(socketId, observer),
    write: (data) => getHost().writeSocket(socketId, data),
    pause: () => void getHost().controlSocket(socketId, 'pause'),
    resume: () => void getHost().controlSocket(socketId, 'resume'),
    close: () => void getHost().controlSocket(socketId, 'close'),
  });

  return {
    sockets: {
      listen: async (requestedPort, onConnection) => {
        const listenerId = crypto.randomUUID();
        connectionHandlers.set(listenerId, onConnection);
        const port = await getHost()
          .listen(listenerId, requestedPort)
          .catch((error: Error) => Promise.reject(classifyListenError(error, requestedPort)));
        return { port, close: () => getHost().closeListener(listenerId) };
      },
      connect: async (host, port, timeoutMs) => {
        const socketId = crypto.randomUUID();
        await getHost().connect(socketId, host, port, timeoutMs);
        return createSocket(socketId);
      },
    },
    events: {
      onConnection: (listenerId, socketId) => connectionHandlers.get(listenerId)?.(createSocket(socketId)),
      onSocketData: (socketId, data) => observers.get(socketId)?.onData(data),
      onSocketClose: (socketId) => {
        observers.get(socketId)?.onClose();
        observers.delete(socketId);
      },
    },
  };
}
