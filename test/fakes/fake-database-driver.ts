import { PassThrough } from 'node:stream';
import { decodeText, encodeText } from '../../src/lib/encoding/base64';
import type { Spawn } from '../../src/lib/engine/spawn';
import type { ConnectRequest, DriverResponse, Query } from '../../src/protocol/databases';
import { createFakeSpawn } from './fake-spawn';

export const EMPTY_RESPONSE = {
  result: { columnNames: [], rows: [], isTruncated: false, affectedRowCount: 0 },
  state: 'idle',
};

/** Driver processes that answer with what `getResponse` returns, and stay silent when it returns nothing. */
export function createFakeDatabaseDriver(
  getResponse: (request: Partial<ConnectRequest & Query>) => DriverResponse | undefined = () =>
    EMPTY_RESPONSE,
) {
  const { spawn: spawnIdleProcess } = createFakeSpawn(() => ({ isEndless: true }));
  const spawnCalls: Parameters<Spawn>[] = [];
  const receivedSql: string[] = [];

  const spawn: Spawn = (...spawnArguments) => {
    spawnCalls.push(spawnArguments);
    const process = spawnIdleProcess(...spawnArguments);
    const output = new PassThrough({ objectMode: true });
    void process.result.then(() => output.end());
    const writeStdin = async (data: string) => {
      const request = JSON.parse(decodeText(data));
      if (request.sql) receivedSql.push(request.sql);
      const response = getResponse(request);
      if (response) output.write({ stream: 'stdout', data: encodeText(`${JSON.stringify(response)}\n`) });
    };
    return { ...process, output: output[Symbol.asyncIterator](), writeStdin };
  };
  return { spawn, assets: { readAsset: async () => '' }, spawnCalls, receivedSql };
}
