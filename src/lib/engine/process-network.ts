import type { SocketObserver, Sockets, TcpSocket } from '../platform/sockets';
import type { EngineProcess } from './engine-process';

/** Serves one connection that `process` has made. It must observe `socket` before it returns. */
export type VirtualHost = (socket: TcpSocket, process: EngineProcess) => void;

/** Where the connections of processes lead. A virtual host is served by the app itself, without a listening port. */
export class ProcessNetwork {
  private readonly virtualHosts = new Map<string, VirtualHost>();

  constructor(private readonly sockets: Sockets) {}

  registerVirtualHost(hostName: string, acceptConnection: VirtualHost): void {
    this.virtualHosts.set(hostName, acceptConnection);
  }

  async connectSocket(
    process: EngineProcess,
    host: string,
    port: number,
    timeoutMs: number,
  ): Promise<TcpSocket> {
    const acceptConnection = this.virtualHosts.get(host);
    if (!acceptConnection) return this.sockets.connect(host, port, timeoutMs);
    const [processEnd, hostEnd] = createSocketPair();
    acceptConnection(hostEnd, process);
    return processEnd;
  }
}

/** Two connected sockets in memory. They have no flow control, so they suit protocols of requests and responses. */
export function createSocketPair(): [TcpSocket, TcpSocket] {
  const observers = new Map<TcpSocket, SocketObserver>();
  const createEnd = (): TcpSocket => {
    const socket: TcpSocket = {
      observe: (observer) => void observers.set(socket, observer),
      write: async (data) => {
        for (const [end, observer] of observers) if (end !== socket) observer.onData(data);
      },
      pause: () => undefined,
      resume: () => undefined,
      close: () => {
        const closedObservers = [...observers.values()];
        observers.clear();
        for (const observer of closedObservers) observer.onClose();
      },
    };
    return socket;
  };
  return [createEnd(), createEnd()];
}
