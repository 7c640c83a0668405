import type { Handle } from '../../../src/protocol/engine';
import type { HandleStreams, PollInterest } from './handle-streams';

interface Waiter {
  interest: PollInterest;
  resolve: () => void;
  reject: (error: unknown) => void;
}

export class BrokenHandleError extends Error {
  constructor(message: string = 'Broken pipe') {
    super(message);
    this.name = 'BrokenHandleError';
  }
}

/** The process's handles for a program written in TypeScript, which waits without blocking. Create one per process. */
export class AsyncStreams {
  private readonly waiters = new Set<Waiter>();
  private latestPollId = 0;

  constructor(private readonly streams: HandleStreams) {}

  /** Resolves to no bytes at the end of the stream. */
  async readBytes(handle: Handle, maxLength: number = Infinity): Promise<Uint8Array> {
    while (!this.streams.isReadable(handle)) await this.waitForHandles({ readHandles: [handle] });
    return this.streams.readBytes(handle, maxLength);
  }

  /** Rejects with `BrokenHandleError` when nothing reads from `handle`. */
  async writeBytes(handle: Handle, bytes: Uint8Array): Promise<void> {
    let writtenCount = 0;
    while (writtenCount < bytes.length) {
      if (!this.streams.isWritable(handle)) await this.waitForHandles({ writeHandles: [handle] });
      this.assertUnbroken(handle);
      writtenCount += this.streams.writeBytes(handle, bytes.subarray(writtenCount));
    }
  }

  /** Rejects with a `BrokenHandleError` that holds the system's message. */
  async connectSocket(host: string, port: number, timeoutMs: number): Promise<Handle> {
    const handle = this.streams.connectSocket(host, port, timeoutMs);
    await this.waitForHandles({ writeHandles: [handle] });
    if (this.streams.getErrorMessage(handle) !== undefined) this.assertUnbroken(handle);
    return handle;
  }

  async waitForExit(childHandle: Handle): Promise<number> {
    await this.waitForHandles({ readHandles: [childHandle] });
    const exitCode = this.streams.getExitCode(childHandle);
    if (exitCode === undefined) throw new Error(`Handle ${childHandle} was closed or is not a child`);
    return exitCode;
  }

  /** Also ends the waits for `handle`. */
  closeHandle(handle: Handle): void {
    this.streams.closeHandle(handle);
    this.resolveReadyWaiters();
  }

  private assertUnbroken(handle: Handle): void {
    if (this.streams.isBroken(handle)) throw new BrokenHandleError(this.streams.getErrorMessage(handle));
  }

  private waitForHandles(interest: PollInterest): Promise<void> {
    if (this.streams.isAnyReady(interest)) return Promise.resolve();
    return new Promise((resolve, reject) => {
      this.waiters.add({ interest, resolve, reject });
      this.pollForWaiters().catch((error: unknown) => this.waiters.forEach((waiter) => waiter.reject(error)));
    });
  }

  /** One poll covers all waiters. A new waiter starts a new loop, which ends this one. */
  private async pollForWaiters(): Promise<void> {
    const pollId = ++this.latestPollId;
    // Waiters that arrive in the same turn share a request.
    await Promise.resolve();
    while (pollId === this.latestPollId && this.waiters.size > 0) {
      const interests = [...this.waiters].map(({ interest }) => interest);
      await this.streams.pollAsync({
        readHandles: [...new Set(interests.flatMap(({ readHandles = [] }) => readHandles))],
        writeHandles: [...new Set(interests.flatMap(({ writeHandles = [] }) => writeHandles))],
      });
      this.resolveReadyWaiters();
    }
  }

  private resolveReadyWaiters(): void {
    for (const waiter of this.waiters) {
      if (!this.streams.isAnyReady(waiter.interest)) continue;
      this.waiters.delete(waiter);
      waiter.resolve();
    }
  }
}
