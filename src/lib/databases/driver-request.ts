import type { ConnectRequest, DriverResponse, Query, QueryResult } from '../../protocol/databases';
import { decodeBytes, decodeText, encodeText } from '../encoding/base64';
import { ProgramEndedError } from '../engine/errors';
import type { SpawnedProcess } from '../engine/spawn';
import { DatabaseConnectionError, QueryError } from './errors';

/** Sends one request to a driver process, which must have answered the one before. */
export async function sendDriverRequest(
  process: SpawnedProcess,
  request: ConnectRequest | Query,
): Promise<DriverResponse> {
  await process.writeStdin(encodeText(`${JSON.stringify(request)}\n`));
  return JSON.parse(await readLine(process)) as DriverResponse;
}

export function unwrapResult(response: DriverResponse): QueryResult {
  if (response.state === 'disconnected') {
    throw new DatabaseConnectionError(
      'errorMessage' in response ? response.errorMessage : 'The connection was lost.',
    );
  }
  if ('errorMessage' in response) throw new QueryError(response.errorMessage);
  return response.result;
}

/** Leaving a `for await` loop early would close the output, so this steps the iterator itself. */
async function readLine(process: SpawnedProcess): Promise<string> {
  const chunks = process.output[Symbol.asyncIterator]();
  const decoder = new TextDecoder();
  let line = '';
  let errorOutput = '';
  for (let next = await chunks.next(); !next.done; next = await chunks.next()) {
    const { stream, data } = next.value;
    if (stream === 'stderr') errorOutput += decodeText(data);
    else line += decoder.decode(decodeBytes(data), { stream: true });
    if (line.endsWith('\n')) return line;
  }

  const { error, exitCode } = await process.result;
  throw (
    error ?? (errorOutput ? new DatabaseConnectionError(errorOutput.trim()) : new ProgramEndedError(exitCode))
  );
}
