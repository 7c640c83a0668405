// The native half of react-native-tcp-socket 6.4.7, as patched, on Node's sockets, following its Android source.
import net from 'node:net';
import { DeviceEventEmitter } from 'react-native';

/** Android closes a server on another thread, some time after the call. */
const CLOSE_DELAY_MS = 30;

const resources = new Map();
let lastAcceptedId = 0;

const emitEvent = (name, event) => DeviceEventEmitter.emit(name, event);

/** Avoids `Buffer.from`, so that a test can tell whether the library's JavaScript half has decoded anything. */
const decodeNatively = (data) => Buffer.alloc(Buffer.byteLength(data, 'base64'), data, 'base64');

function registerSocket(id, socket) {
  resources.set(id, socket);
  socket.on('data', (data) => emitEvent('data', { id, data: data.toString('base64') }));
  socket.on('end', () => emitEvent('end', { id }));
  socket.on('error', ({ message }) => emitEvent('error', { id, error: message }));
  socket.on('close', () => emitEvent('close', { id }));
}

export const fakeNativeSockets = {
  addListener: () => undefined,
  removeListeners: () => undefined,
  listen(id, { host, port }) {
    const server = net.createServer({ allowHalfOpen: true }, (socket) => {
      lastAcceptedId -= 1;
      registerSocket(lastAcceptedId, socket);
      emitEvent('connection', { id, info: { id: lastAcceptedId, connection: {} } });
    });
    server.on('error', () =>
      emitEvent('error', { id, error: 'bind failed: EADDRINUSE (Address already in use)' }),
    );
    server.listen(port, host, () => {
      resources.set(id, server);
      emitEvent('listening', { id, connection: { localAddress: host, localPort: server.address().port } });
    });
  },
  close(id) {
    const server = resources.get(id);
    if (!resources.delete(id))
      throw new Error(`java.lang.IllegalArgumentException: No server socket with id ${id}`);
    setTimeout(() => server.close(), CLOSE_DELAY_MS);
  },
  connect(id, host, port) {
    registerSocket(
      id,
      net.connect({ host, port, allowHalfOpen: true }, () => emitEvent('connect', { id, connection: {} })),
    );
  },
  write: (id, data, msgId) =>
    resources.get(id).write(decodeNatively(data), (error) => error || emitEvent('written', { id, msgId })),
  end: (id) => resources.get(id).destroy(),
  destroy: (id) => resources.get(id).destroy(),
  setNoDelay: (id, isEnabled) => resources.get(id).setNoDelay(isEnabled),
  pause: (id) => resources.get(id).pause(),
  resume: (id) => resources.get(id).resume(),
};
