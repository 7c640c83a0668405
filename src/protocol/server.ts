import type { Base64 } from './files';

/** The command of a PHP worker of the web server. Its arguments are php.ini lines. */
export const SERVER_WORKER_COMMAND = 'php-server-worker';

/** One request for a PHP worker. The response body arrives on its standard output, and PHP's log on its standard error. */
export interface PhpRequest {
  method: string;
  target: string;
  /** With the names as the client spelled them. */
  headers: [name: string, value: string][];
  body: Base64;
  serverVariables: Record<string, string>;
  /** Absent when the target is a static file or does not exist, so that only the router runs. */
  scriptPath?: string;
  routerPath?: string;
  /** What was renamed or removed since the worker's last request. OPcache's own check compares only times. */
  relinkedPaths: string[];
}

export interface ResponseHead {
  statusCode: number;
  /** Each character stands for one byte. */
  headerLines: string[];
}

export type PhpResponseMessage =
  /** It may follow the start of the body, which must wait for it. */
  | { type: 'head'; head: ResponseHead }
  /** Without a `head` before it, the router has returned false and there is no script. */
  | { type: 'end'; bodyByteCount: number; memoryByteCount: number };
