// This relies on patches/react-native-tcp-socket+6.4.7.patch, which docs/development.md describes.
import TcpSockets from 'react-native-tcp-socket';
import {
  classifyListenError,
  LOOPBACK_ADDRESS,
  PortInUseError,
  type Sockets,
  type TcpListener,
  type TcpSocket,
} from '../lib/platform/sockets';

type NativeSocket = InstanceType<typeof TcpSockets.Socket>;

/** The library closes a listener on another thread and does not say when it has. */
const CLOSE_SETTLING_MS = 1000;
const REBIND_DELAY_MS = 25;

export function createNativeSockets(): Sockets {
  const closedAtMsByPort = new Map<number, number>();

  async function listen(port: number, onConnection: (socket: TcpSocket) => void): Promise<TcpListener> {
    try {
      return await openListener(port, onConnection, (closedPort) =>
        closedAtMsByPort.set(closedPort, Date.now()),
      );
    } catch (error) {
      const isStillClosing = Date.now() - (closedAtMsByPort.get(port) ?? 0) < CLOSE_SETTLING_MS;
      if (!(error instanceof PortInUseError && isStillClosing)) throw error;
      await new Promise<void>((resolve) => setTimeout(resolve, REBIND_DELAY_MS));
      return listen(port, onConnection);
    }
  }

  return {
    listen,
    connect: (host, port, timeoutMs) =>
      new Promise((resolve, reject) => {
        const socket = TcpSockets.createConnection({ host, port, connectTimeout: timeoutMs }, () =>
          resolve(wrapSocket(socket)),
        );
        socket.once('error', reject);
      }),
  };
}

function openListener(
  port: number,
  onConnection: (socket: TcpSocket) => void,
  onClose: (port: number) => void,
): Promise<TcpListener> {
  return new Promise((resolve, reject) => {
    const server = TcpSockets.createServer((socket) => onConnection(wrapSocket(socket)));
    server.on('error', (error) => reject(classifyListenError(error, port)));
    server.listen({ port, host: LOOPBACK_ADDRESS, reuseAddress: true }, () => {
      const boundPort = server.address()?.port ?? port;
      const close = async (): Promise<void> => {
        // Closing a server twice crashes Android.
        if (server.listening) server.close();
        onClose(boundPort);
      };
      resolve({ port: boundPort, close });
    });
  });
}

function wrapSocket(socket: NativeSocket): TcpSocket {
  const pendingWrites = new Set<() => void>();
  let notifyClose: (() => void) | undefined;
  let isClosed = false;

  const close = (): void => {
    if (isClosed) return;
    isClosed = true;
    socket.destroy();
    for (const resolveWrite of pendingWrites) resolveWrite();
    notifyClose?.();
  };
  socket.setNoDelay(true).setEncoding('base64');
  socket.on('error', close).on('end', close).on('close', close);

  return {
    observe: (observer) => {
      socket.on('data', (data) => observer.onData(data.toString()));
      notifyClose = (): void => observer.onClose();
    },
    write: (data) =>
      new Promise((resolve) => {
        // iOS never calls back for an empty write.
        if (isClosed || data === '') return resolve();
        pendingWrites.add(resolve);
        socket.write(data, 'base64', () => {
          pendingWrites.delete(resolve);
          resolve();
        });
      }),
    pause: () => {
      if (!isClosed) socket.pause();
    },
    resume: () => {
      if (!isClosed) socket.resume();
    },
    close,
  };
}
