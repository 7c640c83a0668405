import type { Handle } from './engine';
import type { DirectoryListing, FileChange, FileErrorCode } from './files';
import type { LockRequest, LockResponse } from './locks';

/** WKWebView ends a request after 60 s, so a longer wait is a series of requests. */
export const MAX_WAIT_MS = 20_000;

/** A `data` event's bytes are the next blob of the response. */
export type HandleEvent = { handle: Handle } & (
  | { type: 'data' }
  /** The handle of a child ends with its exit code. */
  | { type: 'end'; exitCode?: number }
  | { type: 'writable' }
  /** Nothing reads from the handle any more, or its connection failed with `errorMessage`. */
  | { type: 'broken'; errorMessage?: string }
);

/** Every call is idempotent, so a worker repeats it when the connection fails. */
export interface GatewayCalls {
  /** Only passes the barrier and fetches changes. */
  synchronize: { parameters: object; result: object };
  /** Answers with what the parent directory of each path holds, where that directory exists. */
  lookUp: { parameters: { paths: string[] }; result: { listings: DirectoryListing[] } };
  /** A recursive listing goes on to the subtrees of `prefetchPaths` while its budget lasts. */
  list: {
    parameters: { path: string; isRecursive: boolean; prefetchPaths?: string[] };
    result: { listings: DirectoryListing[] };
  };
  /** Answers with one blob for each of `readPaths`. Only `path` is required to be readable. */
  readFiles: { parameters: { path: string; prefetchPaths: string[] }; result: { readPaths: string[] } };
  /** Answers with one blob. */
  readRange: { parameters: { path: string; offset: number; length: number }; result: object };
  getReadHistory: { parameters: { firstPath: string }; result: { paths: string[] } };
  acquireLock: { parameters: LockRequest; result: LockResponse };
  /** Events are numbered from 1, and are sent again until `receivedEventCount` covers them. */
  poll: {
    parameters: {
      readHandles: Handle[];
      writeHandles: Handle[];
      timeoutMs: number;
      receivedEventCount: number;
    };
    result: { events: HandleEvent[] };
  };
}

export type GatewayMethod = keyof GatewayCalls;

export type GatewayCall = {
  [Method in GatewayMethod]: { method: Method; parameters: GatewayCalls[Method]['parameters'] };
}[GatewayMethod];

export type GatewayRequest = GatewayCall & {
  /** The barrier: the app answers after it has applied this many operations of the process. */
  operationCount: number;
  changeSequence: number;
};

export interface ChangeSet {
  changeSequence: number;
  /** 'unknown' when the change log no longer reaches back to the requested sequence number. */
  changes: FileChange[] | 'unknown';
}

/**
 * A response body is the JSON of this header, a line feed, and the blobs. The header and each blob are padded to
 * a multiple of `FRAME_ALIGNMENT_BYTES`, so that the app can concatenate base64 text without decoding it.
 */
export interface GatewayResponseHeader<Result = object> extends ChangeSet {
  outcome: { result: Result } | { errorCode: FileErrorCode; path: string };
  blobLengths: number[];
}

export const FRAME_ALIGNMENT_BYTES = 3;

export function getAlignedLength(byteCount: number): number {
  return Math.ceil(byteCount / FRAME_ALIGNMENT_BYTES) * FRAME_ALIGNMENT_BYTES;
}
