import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pipeline } from 'node:stream/promises';

export const TEST_TOKEN = 'howdah-test-token';

interface GitServerOptions {
  /** Holds the bare repositories. */
  directory: string;
  port?: number;
  /** Sees each request first, and returns true when it has answered it. */
  interceptRequest?: (request: IncomingMessage, response: ServerResponse) => boolean;
}

export interface GitServer {
  origin: string;
  close(): void;
}

/** Serves real `git http-backend` on loopback. A push needs `TEST_TOKEN`, and so does any path with "private" in it. */
export async function startGitServer({
  directory,
  port = 0,
  interceptRequest,
}: GitServerOptions): Promise<GitServer> {
  const server = createServer((request, response) => {
    // A test that blocks the event loop would let an idle connection time out just as it is reused.
    response.setHeader('Connection', 'close');
    if (interceptRequest?.(request, response)) return;
    if (/private|git-receive-pack/.test(request.url ?? '') && !hasTestToken(request))
      response.writeHead(401, { 'WWW-Authenticate': 'Basic realm="Git"' }).end();
    else runBackend(directory, request, response);
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}

function hasTestToken({ headers }: IncomingMessage): boolean {
  const login = Buffer.from(headers.authorization?.replace('Basic ', '') ?? '', 'base64').toString();
  return login.endsWith(`:${TEST_TOKEN}`);
}

function runBackend(directory: string, request: IncomingMessage, response: ServerResponse): void {
  const { pathname, search } = new URL(request.url ?? '', 'http://127.0.0.1');
  const backend = spawn('git', ['http-backend'], {
    stdio: ['pipe', 'pipe', 'ignore'],
    env: {
      ...process.env,
      CONTENT_TYPE: request.headers['content-type'],
      GIT_HTTP_EXPORT_ALL: '1',
      GIT_PROJECT_ROOT: directory,
      HTTP_CONTENT_ENCODING: request.headers['content-encoding'],
      PATH_INFO: decodeURIComponent(pathname),
      QUERY_STRING: search.slice(1),
      REMOTE_USER: 'developer',
      REQUEST_METHOD: request.method,
    },
  });

  /** A CGI program's output starts with its headers and an empty line. */
  async function* forwardOutput(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
    let head = Buffer.alloc(0);
    for await (const chunk of chunks) {
      if (response.headersSent) {
        yield chunk;
        continue;
      }
      head = Buffer.concat([head, chunk]);
      const headLength = head.indexOf('\r\n\r\n');
      if (headLength === -1) continue;
      const lines = head.subarray(0, headLength).toString().split('\r\n');
      const { Status = '200', ...headers } = Object.fromEntries(
        lines.map((line) => line.split(': ', 2) as [string, string]),
      );
      response.writeHead(parseInt(Status), headers);
      yield head.subarray(headLength + 4);
    }
  }
  // Either side may hang up early, which the client sees for itself.
  void Promise.allSettled([
    pipeline(request, backend.stdin),
    pipeline(backend.stdout, forwardOutput, response),
  ]);
}
