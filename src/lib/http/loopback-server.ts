import { ConditionVariable } from '../async/condition-variable';
import { TaskQueue } from '../async/task-queue';
import {
  LOOPBACK_ADDRESS,
  PortInUseError,
  type Sockets,
  type TcpListener,
  type TcpSocket,
} from '../platform/sockets';
import { MalformedRequestError, type ParsedRequest, RequestParser } from './request-parser';
import { type BufferedResponse, encodeResponse } from './response-encoding';

/** Must not reject. */
export type RequestHandler = (request: ParsedRequest) => Promise<BufferedResponse>;

const MAX_REQUEST_BODY_BYTES = 1024 * 1024;
/** A multiple of four, so that each slice is valid base64. */
const WRITE_SLICE_LENGTH = 1024 * 1024;
const PROBE_TIMEOUT_MS = 1000;

/** An HTTP server on a free loopback port. It refuses any `Host` but its own, which defeats DNS rebinding. */
export class LoopbackServer {
  private readonly connections = new Set<TcpSocket>();
  private readonly acceptances = new ConditionVariable();
  private listener: TcpListener | undefined;
  private port = 0;
  private acceptedCount = 0;

  constructor(
    private readonly sockets: Sockets,
    private readonly handleRequest: RequestHandler,
  ) {}

  get origin(): string {
    return `http://${this.host}`;
  }

  private get host(): string {
    return `${LOOPBACK_ADDRESS}:${this.port}`;
  }

  /**
   * Listens on the port that the server had before, if any. A listener that still works is kept, and with it the
   * responses under way. Returns false when another app has taken the port, and the server has moved to a new one.
   */
  async ensureListening(): Promise<boolean> {
    if (this.listener && (await this.probeListener())) return true;
    await this.close();
    try {
      await this.openListener(this.port);
      return true;
    } catch (error) {
      if (!(error instanceof PortInUseError)) throw error;
      await this.openListener(0);
      return false;
    }
  }

  async close(): Promise<void> {
    for (const socket of this.connections) socket.close();
    await this.listener?.close();
    this.listener = undefined;
  }

  private async openListener(port: number): Promise<void> {
    this.listener = await this.sockets.listen(port, (socket) => this.serveConnection(socket));
    this.port = this.listener.port;
  }

  /** Returns whether a connection to the port arrives at this server. */
  private async probeListener(): Promise<boolean> {
    const previousCount = this.acceptedCount;
    const probe = await this.sockets
      .connect(LOOPBACK_ADDRESS, this.port, PROBE_TIMEOUT_MS)
      .catch(() => undefined);
    if (!probe) return false;
    const hasArrived = await this.acceptances.waitUntil(
      () => this.acceptedCount > previousCount,
      PROBE_TIMEOUT_MS,
    );
    probe.close();
    return hasArrived;
  }

  private serveConnection(socket: TcpSocket): void {
    const parser = new RequestParser(MAX_REQUEST_BODY_BYTES);
    const responseQueue = new TaskQueue();
    let isMalformed = false;

    this.connections.add(socket);
    this.acceptedCount += 1;
    this.acceptances.notifyAll();
    socket.observe({
      onData: (data) => {
        if (isMalformed) return;
        try {
          for (const request of parser.parseData(data)) {
            void responseQueue.enqueue(async () => sendResponse(socket, await this.createResponse(request)));
          }
        } catch (error) {
          if (!(error instanceof MalformedRequestError)) throw error;
          isMalformed = true;
          void responseQueue.enqueue(() => sendResponse(socket, { statusCode: error.statusCode }));
        }
      },
      onClose: () => this.connections.delete(socket),
    });
  }

  private async createResponse(request: ParsedRequest): Promise<BufferedResponse> {
    return request.headers.get('host') === this.host ? this.handleRequest(request) : { statusCode: 403 };
  }
}

/** A refusal also ends the connection. */
async function sendResponse(socket: TcpSocket, response: BufferedResponse): Promise<void> {
  const isRefusal = response.statusCode !== 200;
  const headers = isRefusal ? { ...response.headers, Connection: 'close' } : response.headers;
  const data = encodeResponse({ ...response, headers });
  for (let offset = 0; offset < data.length; offset += WRITE_SLICE_LENGTH) {
    await socket.write(data.slice(offset, offset + WRITE_SLICE_LENGTH));
  }
  if (isRefusal) socket.close();
}
