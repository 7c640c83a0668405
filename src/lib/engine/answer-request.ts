import { type Base64, FileError } from '../../protocol/files';
import type { ChangeSet, GatewayRequest } from '../../protocol/gateway';
import { encodeResponseFrame } from '../gateway/response-frame';
import type { EngineProcess } from './engine-process';
import { answerFileCall } from './file-calls';

/** Answers a gateway request that has passed its barrier. `isAbandoned` tells whether the process has stopped waiting. */
export async function answerRequest(
  process: EngineProcess,
  request: GatewayRequest,
  isAbandoned: () => boolean,
): Promise<Base64> {
  const volume = await process.volume;
  const collectChanges = (): Promise<ChangeSet> => volume.getChangesSince(request.changeSequence, process.id);

  // After a wait, changes are collected last, so that an event or a lock never overtakes the writes before it.
  if (request.method === 'poll') {
    const events = await process.handles.pollEvents(request.parameters);
    const outcome = { result: { events: events.map(({ event }) => event) } };
    const blobs = events.flatMap(({ data }) => data ?? []);
    return encodeResponseFrame({ ...(await collectChanges()), outcome }, blobs);
  }
  if (request.method === 'acquireLock') {
    const result = await volume.locks.acquireLock(process.id, request.parameters, isAbandoned);
    return encodeResponseFrame({ ...(await collectChanges()), outcome: { result } }, []);
  }

  // Before a read, changes are collected first, so that what is read is at least as new as they are.
  const changeSet = await collectChanges();
  try {
    const { result, blobs } = await answerFileCall(volume, request);
    return encodeResponseFrame({ ...changeSet, outcome: { result } }, blobs);
  } catch (error) {
    if (!(error instanceof FileError)) throw error;
    return encodeResponseFrame({ ...changeSet, outcome: { errorCode: error.code, path: error.path } }, []);
  }
}
