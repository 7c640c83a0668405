import assert from 'node:assert/strict';
import { decodeText, encodeText } from '../../src/lib/encoding/base64';
import { PortInUseError, type Sockets, type TcpSocket } from '../../src/lib/platform/sockets';

const CONNECT_TIMEOUT_MS = 10_000;

function readUntilClose(socket: TcpSocket) {
  let text = '';
  return new Promise((resolve) => {
    socket.observe({ onData: (data) => (text += decodeText(data)), onClose: () => resolve(text) });
  });
}

/** What the adapter makes of react-native-tcp-socket on a phone. */
export function defineSocketsContract(test, getSockets: () => Sockets) {
  const closeSocket = (socket: TcpSocket) => socket.close();

  test('everything written before a close arrives, once the write has resolved', async () => {
    const sockets = getSockets();
    const text = 'x'.repeat(500_000);
    const listener = await sockets.listen(0, (socket) =>
      socket.write(encodeText(text)).then(() => socket.close()),
    );

    const client = await sockets.connect('127.0.0.1', listener.port, CONNECT_TIMEOUT_MS);

    assert.equal(await readUntilClose(client), text);
    await listener.close();
  });

  test('a call on a closed socket does nothing', async () => {
    const sockets = getSockets();
    const listener = await sockets.listen(0, closeSocket);
    const client = await sockets.connect('127.0.0.1', listener.port, CONNECT_TIMEOUT_MS);
    await readUntilClose(client);

    await assert.doesNotReject(async () => {
      client.pause();
      client.resume();
      client.close();
      await client.write(encodeText('late'));
    });
    await listener.close();
  });

  test('a taken port is reported as in use', async () => {
    const sockets = getSockets();
    const listener = await sockets.listen(0, closeSocket);

    await assert.rejects(sockets.listen(listener.port, closeSocket), PortInUseError);
    await listener.close();
  });

  test('a port can be bound again right after its listener was closed twice', async () => {
    const sockets = getSockets();
    const listener = await sockets.listen(0, closeSocket);
    await listener.close();
    await listener.close();

    const nextListener = await sockets.listen(listener.port, closeSocket);

    assert.equal(nextListener.port, listener.port);
    await nextListener.close();
  });
}
