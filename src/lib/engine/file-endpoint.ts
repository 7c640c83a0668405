import type { ConditionVariable } from '../async/condition-variable';
import { getByteLength } from '../encoding/base64';
import { applyWrite } from '../files/apply-write';
import type { Volume } from '../files/volume';
import type { Endpoint, ReadResult } from './endpoint';

const READ_CHUNK_BYTES = 64 * 1024;
/** Not the id of the writing process, whose cache has not seen these writes either. */
const WRITER_ID = 'redirection';

/** A file as a child's standard stream. Reading starts at `offset`, and writing appends. */
export function createFileEndpoint(
  volume: Volume,
  { path, offset }: { path: string; offset: number },
  stateChanges: ConditionVariable,
): Endpoint {
  let position = offset;
  let isFetching = false;
  let fetchedResults: ReadResult[] = [];

  async function fetchChunk(): Promise<void> {
    isFetching = true;
    // A file that has been removed ends the stream.
    const data = await volume.readRange(path, position, READ_CHUNK_BYTES).catch(() => '');
    position += getByteLength(data);
    fetchedResults = [data === '' ? { type: 'end' } : { type: 'data', data }];
    isFetching = false;
    stateChanges.notifyAll();
  }

  return {
    reader: {
      isReady: () => {
        if (fetchedResults.length === 0 && !isFetching) void fetchChunk();
        return fetchedResults.length > 0;
      },
      read: () => fetchedResults.splice(0),
    },
    writer: {
      getState: () => 'writable',
      write: (data) => applyWrite(volume, { type: 'append', path, data }, WRITER_ID),
    },
    close: () => undefined,
  };
}
