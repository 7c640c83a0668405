import type { Base64 } from '../../protocol/files';
import type { ConditionVariable } from '../async/condition-variable';
import { getByteLength } from '../encoding/base64';
import { toError } from '../errors/to-error';
import type { TcpSocket } from '../platform/sockets';
import type { Endpoint, Reader, ReadResult, Writer } from './endpoint';

/** In each direction. */
const MAX_BUFFERED_BYTES = 512 * 1024;

/** A TCP connection as a handle, with backpressure in both directions. */
export function createSocketEndpoint(
  connection: Promise<TcpSocket>,
  stateChanges: ConditionVariable,
): Endpoint {
  const stream = new SocketStream(connection, stateChanges);
  return { reader: stream, writer: stream, close: () => stream.close() };
}

class SocketStream implements Reader, Writer {
  errorMessage: string | undefined;
  private socket: TcpSocket | undefined;
  private receivedChunks: Base64[] = [];
  private receivedByteCount = 0;
  private unsentByteCount = 0;
  private hasEnded = false;
  private isCloseRequested = false;

  constructor(
    connection: Promise<TcpSocket>,
    private readonly stateChanges: ConditionVariable,
  ) {
    connection.then(
      (socket) => this.attachSocket(socket),
      (error: unknown) => {
        this.errorMessage = toError(error).message;
        this.markEnded();
      },
    );
  }

  isReady(): boolean {
    return this.receivedChunks.length > 0 || this.hasEnded;
  }

  read(): ReadResult[] {
    if (this.receivedChunks.length === 0) return [{ type: 'end' }];
    if (this.receivedByteCount >= MAX_BUFFERED_BYTES) this.socket?.resume();
    this.receivedByteCount = 0;
    return this.receivedChunks.splice(0).map((data) => ({ type: 'data', data }));
  }

  getState(): 'writable' | 'full' | 'broken' {
    if (this.hasEnded) return 'broken';
    return this.socket && this.unsentByteCount < MAX_BUFFERED_BYTES ? 'writable' : 'full';
  }

  write(data: Base64): void {
    if (!this.socket) return;
    this.unsentByteCount += getByteLength(data);
    void this.socket.write(data).then(() => {
      this.unsentByteCount -= getByteLength(data);
      this.publishState();
    });
  }

  close(): void {
    this.isCloseRequested = true;
    this.publishState();
  }

  private attachSocket(socket: TcpSocket): void {
    this.socket = socket;
    socket.observe({
      onData: (data) => {
        this.receivedChunks.push(data);
        this.receivedByteCount += getByteLength(data);
        if (this.receivedByteCount >= MAX_BUFFERED_BYTES) socket.pause();
        this.publishState();
      },
      onClose: () => this.markEnded(),
    });
    this.publishState();
  }

  private markEnded(): void {
    this.hasEnded = true;
    this.stateChanges.notifyAll();
  }

  /** Closing a socket discards its unsent data, so a requested close waits for that. */
  private publishState(): void {
    if (this.isCloseRequested && this.unsentByteCount === 0) this.socket?.close();
    this.stateChanges.notifyAll();
  }
}
