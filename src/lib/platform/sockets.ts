import type { Base64 } from '../../protocol/files';

export const LOOPBACK_ADDRESS = '127.0.0.1';

export interface SocketObserver {
  onData(data: Base64): void;
  /** Called once, when either side has closed the connection. There is no half-open state. */
  onClose(): void;
}

/** Every method may be called after the connection has closed, and then does nothing. */
export interface TcpSocket {
  /** Must be called before the event loop turns, or early data is lost. */
  observe(observer: SocketObserver): void;
  /** Resolves when the system has taken `data` or the connection has closed. */
  write(data: Base64): Promise<void>;
  pause(): void;
  resume(): void;
  /** Discards the writes that have not resolved. */
  close(): void;
}

export interface TcpListener {
  port: number;
  /** Stops accepting connections; those already accepted stay open. May be called twice. */
  close(): Promise<void>;
}

export interface Sockets {
  /** Listens on loopback only. Port 0 selects a free port. Rejects with `PortInUseError` when it is taken. */
  listen(port: number, onConnection: (socket: TcpSocket) => void): Promise<TcpListener>;
  connect(host: string, port: number, timeoutMs: number): Promise<TcpSocket>;
}

export class PortInUseError extends Error {
  constructor(readonly port: number) {
    super(`Port ${port} is already in use`);
    this.name = 'PortInUseError';
  }
}

/** react-native-tcp-socket 6.4.7 gives a listen error no code, so the message is all there is to match. */
export function classifyListenError(error: Error, port: number): Error {
  return /EADDRINUSE|already in use/i.test(error.message) ? new PortInUseError(port) : error;
}
