import { once } from 'node:events';
import net from 'node:net';
import { listenOnLoopback } from '../../dev/node/node-sockets';

export async function findUnusedPort() {
  const server = net.createServer();
  const port = await listenOnLoopback(server, 0);
  await once(server.close(), 'close');
  return port;
}
