import { type Handle, STDERR_HANDLE, type TerminalSize } from '../../../../src/protocol/engine';
import type { HandleStreams } from '../../process/handle-streams';
import { ERRNO, FILE_TYPE_BITS, OPEN_FLAGS } from '../abi';
import { type FsStream, type StreamOperations, viewBytes } from '../emscripten';
import type { PhpInstance } from '../php-instance';

/** What a descriptor that can block refers to. A socket has no handles until it connects. */
export interface Channel {
  type: 'pipe' | 'socket' | 'terminal';
  readHandle?: Handle;
  writeHandle?: Handle;
  terminalSize?: TerminalSize;
}

interface TransferOptions {
  isBlocking: boolean;
  /** Leaves the data to be read again. */
  isPeeking?: boolean;
}

const CHANNEL_PERMISSIONS = 0o600;
const FIONBIO = 0x5421;

/** Connects PHP's file descriptors to the process's handles. */
export class DescriptorTable {
  private readonly channels = new WeakMap<FsStream['shared'], Channel>();
  private readonly operations: Partial<StreamOperations> = {
    read: (stream, heap, offset, length) =>
      this.readChannel(stream, viewBytes(heap, offset, length), { isBlocking: isBlocking(stream) }),
    write: (stream, heap, offset, length) =>
      this.writeChannel(stream, viewBytes(heap, offset, length), { isBlocking: isBlocking(stream) }),
    close: (stream) => this.closeChannel(stream),
    getattr: (stream) => ({
      ...this.php.fs.stat('/dev/null'),
      mode: FILE_TYPE_BITS[this.findChannel(stream)?.type ?? 'pipe'] | CHANNEL_PERMISSIONS,
    }),
    ioctl: (stream, request, valueAddress) => {
      if (request !== FIONBIO) throw new this.php.fs.ErrnoError(ERRNO.EINVAL);
      stream.flags &= ~OPEN_FLAGS.O_NONBLOCK;
      if (this.php.heap.readInt32(valueAddress) !== 0) stream.flags |= OPEN_FLAGS.O_NONBLOCK;
      return 0;
    },
  };

  constructor(
    private readonly php: PhpInstance,
    private readonly streams: HandleStreams,
  ) {}

  /** Without `descriptor`, the stream gets the lowest free one. */
  openChannel(channel: Channel, flags: number, descriptor?: number): FsStream {
    const { fs } = this.php;
    const stream = fs.createStream({ ...fs.lookupPath('/dev/null'), flags, position: 0 }, descriptor);
    this.attachChannel(stream, channel);
    return stream;
  }

  /** For a device: turns a stream that is being opened into one of `channel`. */
  attachChannel(stream: FsStream, channel: Channel): void {
    const { terminalSize } = channel;
    this.channels.set(stream.shared, channel);
    stream.stream_ops = this.operations;
    stream.seekable = false;
    stream.tty = terminalSize && {
      ops: { ioctl_tiocgwinsz: () => [terminalSize.rowCount, terminalSize.columnCount] },
    };
  }

  /** Returns undefined for a stream that never blocks, such as a file. */
  findChannel(stream: FsStream | null | undefined): Channel | undefined {
    return stream ? this.channels.get(stream.shared) : undefined;
  }

  readChannel(stream: FsStream, target: Uint8Array, options: TransferOptions): number {
    const handle = this.requireHandle(this.findChannel(stream)?.readHandle);
    if (target.length === 0) return 0;
    if (!this.streams.waitForHandles({ readHandles: [handle] }, getTimeoutMs(options))) {
      throw new this.php.fs.ErrnoError(ERRNO.EAGAIN);
    }
    const bytes = options.isPeeking
      ? this.streams.peekBytes(handle, target.length)
      : this.streams.readBytes(handle, target.length);
    target.set(bytes);
    return bytes.length;
  }

  writeChannel(stream: FsStream, bytes: Uint8Array, options: TransferOptions): number {
    const { streams } = this;
    const handle = this.requireHandle(this.findChannel(stream)?.writeHandle);
    let writtenCount = 0;
    while (
      writtenCount < bytes.length &&
      streams.waitForHandles({ writeHandles: [handle] }, getTimeoutMs(options))
    ) {
      if (streams.isBroken(handle)) throw new this.php.fs.ErrnoError(ERRNO.EPIPE);
      writtenCount += streams.writeBytes(handle, bytes.subarray(writtenCount));
    }
    if (writtenCount === 0 && bytes.length > 0) throw new this.php.fs.ErrnoError(ERRNO.EAGAIN);
    return writtenCount;
  }

  /** The handles of the standard streams stay open, because /dev/stdout and its like can be opened again. */
  private closeChannel(stream: FsStream): void {
    if (hasDuplicate(this.php, stream)) return;
    const channel = this.findChannel(stream);
    for (const handle of new Set([channel?.readHandle, channel?.writeHandle])) {
      if (handle !== undefined && handle > STDERR_HANDLE) this.streams.closeHandle(handle);
    }
  }

  private requireHandle(handle: Handle | undefined): Handle {
    if (handle === undefined) throw new this.php.fs.ErrnoError(ERRNO.ENOTCONN);
    return handle;
  }
}

export function isBlocking(stream: FsStream): boolean {
  return (stream.flags & OPEN_FLAGS.O_NONBLOCK) === 0;
}

/** Whether `dup()` has made another descriptor for `stream` that is still open. */
export function hasDuplicate({ fs }: PhpInstance, stream: FsStream): boolean {
  return fs.streams.some((other) => other !== stream && other?.shared === stream.shared);
}

function getTimeoutMs(options: TransferOptions): number {
  return options.isBlocking ? Infinity : 0;
}
