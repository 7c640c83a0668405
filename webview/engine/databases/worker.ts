// The `postgres-driver` program. PHP, which runs the other drivers, has no PostgreSQL extension.
import { type Client, DatabaseError } from '@neondatabase/serverless';
import type { ConnectRequest, DriverResponse, Query, QueryResult } from '../../../src/protocol/databases';
import { STDIN_HANDLE, STDOUT_HANDLE } from '../../../src/protocol/engine';
import { AsyncStreams } from '../process/async-streams';
import { serveProgram } from '../process/serve-program';
import { connectPostgres } from './postgres-client';
import { createEmptyResult, PostgresQuery } from './postgres-query';

/** The SQLSTATE codes with which the server ends a connection. */
const DISCONNECTION_CODE = /^(08(?!P01)|57P|25P03)/;

class PostgresDriver {
  private client: Client | undefined;
  /** Why the connection ended between two queries. */
  private idleError: Error | undefined;

  constructor(private readonly streams: AsyncStreams) {}

  async answerRequest(request: ConnectRequest | Query): Promise<DriverResponse> {
    try {
      return { result: 'sql' in request ? await this.runQuery(request) : await this.connect(request) };
    } catch (error) {
      if (!(error instanceof Error)) throw error;
      if (!(error instanceof DatabaseError)) return { errorMessage: error.message, isConnected: false };
      return {
        errorMessage: [error.message, error.detail, error.hint].filter(Boolean).join('\n'),
        isConnected: !DISCONNECTION_CODE.test(error.code ?? ''),
      };
    }
  }

  private async connect(request: ConnectRequest): Promise<QueryResult> {
    this.client = await connectPostgres(this.streams, request);
    this.client.on('error', (error: Error) => (this.idleError ??= error));
    return createEmptyResult();
  }

  private runQuery(query: Query): Promise<QueryResult> {
    const { client, idleError } = this;
    if (idleError) throw idleError;
    if (!client) throw new Error('Received a query before the connect request');
    return new Promise((resolve, reject) => client.query(new PostgresQuery(query, resolve, reject)));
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
    const response = await driver.answerRequest(request);
    await streams.writeBytes(STDOUT_HANDLE, new TextEncoder().encode(`${JSON.stringify(response)}\n`));
  }
  return 0;
});
