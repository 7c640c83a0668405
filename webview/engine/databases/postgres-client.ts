import { Client } from '@neondatabase/serverless';
import type { ConnectRequest } from '../../../src/protocol/databases';
import type { Handle } from '../../../src/protocol/engine';
import type { AsyncStreams } from '../process/async-streams';

/** An open socket handle in the shape of a WebSocket, which is the only transport that the client takes. */
class HandleWebSocket extends EventTarget {
  readyState: number = WebSocket.OPEN;
  binaryType = 'arraybuffer';
  private lastWrite = Promise.resolve();

  constructor(
    private readonly streams: AsyncStreams,
    private readonly handle: Handle,
  ) {
    super();
    // The client adds its listeners after the constructor returns.
    queueMicrotask(() => void this.dispatchEvents());
  }

  send(bytes: Uint8Array): void {
    this.lastWrite = this.lastWrite
      .then(() => this.streams.writeBytes(this.handle, bytes))
      .catch(() => this.close());
  }

  close(): void {
    this.streams.closeHandle(this.handle);
  }

  private async dispatchEvents(): Promise<void> {
    this.dispatchEvent(new Event('open'));
    for (;;) {
      const bytes = await this.streams.readBytes(this.handle);
      if (bytes.length === 0) break;
      this.dispatchEvent(new MessageEvent('message', { data: bytes.slice().buffer }));
    }
    this.readyState = WebSocket.CLOSED;
    this.dispatchEvent(new Event('close'));
  }
}

/** Speaks plain PostgreSQL. For TLS, the app connects this process's socket to the relay in php/. */
export async function connectPostgres(streams: AsyncStreams, request: ConnectRequest): Promise<Client> {
  const { host, port, username, password, database, timeoutSeconds } = request;
  const handle = await streams.connectSocket(host, port, timeoutSeconds * 1000);
  const client = new Client({
    host,
    port,
    user: username,
    password: () => password,
    database,
    application_name: 'Howdah',
  });
  Object.assign(client.neonConfig, {
    webSocketConstructor: HandleWebSocket.bind(undefined, streams, handle),
    // Pipelining sends the password in clear text before the server has asked for it.
    pipelineConnect: false,
    disableWarningInBrowsers: true,
  });
  await client.connect();
  return client;
}
