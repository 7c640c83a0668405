import { PortInUseError, type Sockets } from '../platform/sockets';
import { MAX_PORT, MIN_PORT } from './server-command';

const MAX_PROBE_COUNT = 100;

/** Returns `firstPort`, or the next port that neither this app nor another holds. */
export async function findFreePort(sockets: Sockets, firstPort: number): Promise<number> {
  for (let offset = 0; offset < MAX_PROBE_COUNT; offset++) {
    const port = MIN_PORT + ((firstPort + offset - MIN_PORT) % (MAX_PORT - MIN_PORT + 1));
    try {
      const listener = await sockets.listen(port, (socket) => socket.close());
      await listener.close();
      return port;
    } catch (error) {
      if (!(error instanceof PortInUseError)) throw error;
    }
  }
  throw new PortInUseError(firstPort);
}
