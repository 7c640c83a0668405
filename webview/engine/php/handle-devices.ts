import {
  type Handle,
  type InheritedHandle,
  STDERR_HANDLE,
  STDIN_HANDLE,
  STDOUT_HANDLE,
} from '../../../src/protocol/engine';
import type { ProcessContext } from '../process/serve-program';
import { ERRNO, OPEN_FLAGS } from './abi';
import { type EmscriptenFs, type FsStream, type StreamOperations, viewBytes } from './emscripten';

const DEVICE_MAJOR_NUMBER = 100;
const O_RDONLY = 0;
const O_WRONLY = 1;

const STANDARD_STREAMS = [
  { handle: STDIN_HANDLE, path: '/dev/stdin', flags: O_RDONLY, aliases: [] },
  // run_cli() reopens its output streams at these aliases.
  { handle: STDOUT_HANDLE, path: '/dev/stdout', flags: O_WRONLY, aliases: ['/request/stdout'] },
  { handle: STDERR_HANDLE, path: '/dev/stderr', flags: O_WRONLY, aliases: ['/request/stderr'] },
];

/** Connects PHP's file descriptors to the process's handles. */
export class HandleDevices {
  private readonly handleByOperations = new Map<Partial<StreamOperations>, Handle>();

  constructor(
    private readonly fs: EmscriptenFs,
    private readonly context: ProcessContext,
  ) {}

  /** Replaces descriptors 0, 1 and 2. */
  openStandardStreams(): void {
    const { fs } = this;
    for (const { handle, path, flags, aliases } of STANDARD_STREAMS) {
      const inherited = this.context.description.inheritedHandles.find(
        (candidate) => candidate.handle === handle,
      );
      const device = fs.makedev(DEVICE_MAJOR_NUMBER, handle);
      fs.registerDevice(device, this.createOperations(inherited ?? { handle }));
      fs.unlink(path);
      fs.mkdev(path, device);
      for (const alias of aliases) {
        fs.unlink(alias);
        fs.symlink(path, alias);
      }

      const defaultStream = fs.getStream(handle);
      if (defaultStream) fs.close(defaultStream);
      fs.open(path, flags);
    }
  }

  /** Returns undefined for a descriptor that never blocks, such as a file. */
  findHandle(descriptor: number): Handle | undefined {
    const stream = this.fs.getStream(descriptor);
    return stream ? this.handleByOperations.get(stream.stream_ops) : undefined;
  }

  private createOperations({ handle, terminalSize }: InheritedHandle): Partial<StreamOperations> {
    const operations: Partial<StreamOperations> = {
      open: (stream) => {
        stream.seekable = false;
        if (!terminalSize) return;
        stream.tty = { ops: { ioctl_tiocgwinsz: () => [terminalSize.rowCount, terminalSize.columnCount] } };
      },
      read: (stream, heap, offset, length) =>
        this.readHandle(handle, stream, viewBytes(heap, offset, length)),
      write: (stream, heap, offset, length) =>
        this.writeHandle(handle, stream, viewBytes(heap, offset, length)),
    };
    this.handleByOperations.set(operations, handle);
    return operations;
  }

  private readHandle(handle: Handle, stream: FsStream, target: Uint8Array): number {
    const { streams } = this.context;
    if (!streams.waitForHandles({ readHandles: [handle] }, getTimeoutMs(stream))) {
      throw new this.fs.ErrnoError(ERRNO.EAGAIN);
    }
    const bytes = streams.readBytes(handle, target.length);
    target.set(bytes);
    return bytes.length;
  }

  private writeHandle(handle: Handle, stream: FsStream, bytes: Uint8Array): number {
    const { streams } = this.context;
    let writtenCount = 0;
    while (
      writtenCount < bytes.length &&
      streams.waitForHandles({ writeHandles: [handle] }, getTimeoutMs(stream))
    ) {
      if (streams.isBroken(handle)) throw new this.fs.ErrnoError(ERRNO.EPIPE);
      writtenCount += streams.writeBytes(handle, bytes.subarray(writtenCount));
    }
    if (writtenCount === 0 && bytes.length > 0) throw new this.fs.ErrnoError(ERRNO.EAGAIN);
    return writtenCount;
  }
}

function getTimeoutMs(stream: FsStream): number {
  return stream.flags & OPEN_FLAGS.O_NONBLOCK ? 0 : Infinity;
}
