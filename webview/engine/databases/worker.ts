// The `postgres-driver` program. PHP, which runs the other drivers, has no PostgreSQL extension.
import type { Client } from '@neondatabase/serverless';
import type { ConnectRequest, DriverResponse, Query } from '../../../src/protocol/databases';
import { STDIN_HANDLE, STDOUT_HANDLE } from '../../../src/protocol/engine';
import { AsyncStreams } from '../process/async-streams';
import { serveProgram } from '../process/serve-program';
import { connectPostgres } from './postgres-client';
import { createEmptyResult, PostgresQuery } from './postgres-query';

class PostgresDriver {
  private client: Client | undefined;
  private disconnectionMessage = 'Received a query before the connect request';

  constructor(private readonly streams: AsyncStreams) {}

  connect(request: ConnectRequest): Promise<DriverResponse> {
    return connectPostgres(this.streams, request).then(
      (client) => this.adoptClient(client),
      ({ message }: Error) => ({ errorMessage: message, state: 'disconnected' }),
    );
  }

  async runQuery(query: Query): Promise<DriverResponse> {
    const { client } = this;
    if (!client) return { errorMessage: this.disconnectionMessage, state: 'disconnected' };
    return new Promise((resolve) => client.query(new PostgresQuery(query, resolve)));
  }

  private adoptClient(client: Client): DriverResponse {
    this.client = client;
    client.on('error', ({ message }: Error) => {
      // The first error holds the server's reason.
      if (this.client) this.disconnectionMessage = message;
      this.client = undefined;
    });
    return { result: createEmptyResult(), state: 'idle' };
  }
}

/** The app waits for each response, so a line feed is always the last byte that has arrived. */
async function readRequest(streams: AsyncStreams): Promise<ConnectRequest | Query | undefined> {
  const decoder = new TextDecoder();
  let line = '';
  while (!line.endsWith('\n')) {
    const bytes = await streams.readBytes(STDIN_HANDLE);
    if (bytes.length === 0) return undefined;
    line += decoder.decode(bytes, { stream: true });
  }
  return JSON.parse(line) as ConnectRequest | Query;
}

serveProgram(async () => async (context) => {
  const streams = new AsyncStreams(context.streams);
  const driver = new PostgresDriver(streams);
  for (let request = await readRequest(streams); request; request = await readRequest(streams)) {
    const response = 'sql' in request ? await driver.runQuery(request) : await driver.connect(request);
    await streams.writeBytes(STDOUT_HANDLE, new TextEncoder().encode(`${JSON.stringify(response)}\n`));
  }
  return 0;
});
