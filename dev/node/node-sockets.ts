import net from 'node:net';
import {
  classifyListenError,
  LOOPBACK_ADDRESS,
  type Sockets,
  type TcpSocket,
} from '../../src/lib/platform/sockets';

export function createNodeSockets(): Sockets {
  return {
    listen: async (port, onConnection) => {
      const server = net.createServer({ noDelay: true }, (socket) => onConnection(wrapSocket(socket)));
      return { port: await listenOnLoopback(server, port), close: async () => void server.close() };
    },

    connect: (host, port, timeoutMs) =>
      new Promise((resolve, reject) => {
        const socket = net.connect({ host, port, noDelay: true, timeout: timeoutMs });
        socket.once('timeout', () => socket.destroy(new Error(`Connection to ${host}:${port} timed out`)));
        socket.once('error', reject);
        socket.once('connect', () => resolve(wrapSocket(socket.setTimeout(0))));
      }),
  };
}

/** Returns the port, which the system chooses when `port` is 0. */
export function listenOnLoopback(server: net.Server, port: number): Promise<number> {
  return new Promise((resolve, reject) => {
    server.once('error', (error) => reject(classifyListenError(error, port)));
    server.listen(port, LOOPBACK_ADDRESS, () => resolve((server.address() as net.AddressInfo).port));
  });
}

function wrapSocket(socket: net.Socket): TcpSocket {
  // As on Android, the only sign of a failure is that the connection closes.
  socket.on('error', () => socket.destroy());
  socket.on('end', () => socket.destroy());
  return {
    observe: (observer) => {
      socket.on('data', (data) => observer.onData(data.toString('base64')));
      socket.once('close', () => observer.onClose());
    },
    write: (data) => new Promise((resolve) => socket.write(data, 'base64', () => resolve())),
    pause: () => socket.pause(),
    resume: () => socket.resume(),
    close: () => socket.destroy(),
  };
}
