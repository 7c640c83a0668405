import { describeError } from '../errors/describe-error';
import { MalformedRequestError, type ParsedRequest, RequestParser } from '../http/request-parser';
import type { TcpSocket } from '../platform/sockets';
import { ResponseWriter } from './response-writer';

const MAX_BODY_MEGABYTES = 32;
/** Closing a socket with unread input resets it, so a refused client gets this long to read the answer and leave. */
const LINGER_MS = 1000;

const REFUSAL_MESSAGES = {
  400: 'The request is malformed.',
  413: `A request may carry at most ${MAX_BODY_MEGABYTES} MB.`,
  431: 'The headers of the request are too large.',
} as const;

/** Serves the first request of `socket`, and closes it. Resolves when the connection has closed. */
export function serveConnection(
  socket: TcpSocket,
  handleRequest: (request: ParsedRequest, response: ResponseWriter) => Promise<void>,
): Promise<void> {
  const parser = new RequestParser(MAX_BODY_MEGABYTES * 1024 * 1024);
  const response = new ResponseWriter(socket);
  let isReading = true;

  async function answerRequest(request: ParsedRequest): Promise<void> {
    isReading = false;
    response.omitsBody = request.method === 'HEAD';
    await handleRequest(request, response);
    await response.endResponse();
  }

  function refuseRequest(error: unknown): void {
    isReading = false;
    if (error instanceof MalformedRequestError)
      void response.sendErrorPage(error.statusCode, REFUSAL_MESSAGES[error.statusCode]);
    else void response.sendErrorPage(500, describeError(error));
    setTimeout(() => socket.close(), LINGER_MS);
  }

  return new Promise((resolve) => {
    socket.observe({
      onData: (data) => {
        try {
          const [request] = isReading ? parser.parseData(data) : [];
          if (request) void answerRequest(request);
        } catch (error) {
          refuseRequest(error);
        }
      },
      onClose: () => {
        response.isClientConnected = false;
        resolve();
      },
    });
  });
}
