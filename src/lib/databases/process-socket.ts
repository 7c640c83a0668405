import { createDeferred, type Deferred } from '../async/deferred';
import type { SpawnedProcess } from '../engine/spawn';
import type { SocketObserver, TcpSocket } from '../platform/sockets';

/** The standard input and output of a process that relays a connection, as a socket. */
export function createProcessSocket(process: SpawnedProcess): TcpSocket {
  let resumption: Deferred<void> | undefined;

  async function forwardOutput(observer: SocketObserver): Promise<void> {
    for await (const { stream, data } of process.output) {
      if (stream === 'stdout') observer.onData(data);
      await resumption?.promise;
    }
    observer.onClose();
  }

  function resume(): void {
    resumption?.resolve();
    resumption = undefined;
  }

  return {
    observe: (observer) => void forwardOutput(observer),
    write: (data) => process.writeStdin(data),
    pause: () => {
      resumption ??= createDeferred();
    },
    resume,
    close: () => {
      process.kill();
      resume();
    },
  };
}
