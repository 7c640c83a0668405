import { BrokenHandleError } from '../../process/async-streams';
import { Input } from './input';
import type { Stream } from './streams';
import { concatenateBytes } from './text-codec';

const CAPACITY_BYTES = 64 * 1024;

/** A pipe between two subshells. Its data stays in the worker. */
export class MemoryPipe {
  readonly input = new Input(() => this.readBytes());
  readonly writingEnd: Stream = { writeBytes: (bytes) => this.writeBytes(bytes) };
  private readonly chunks: Uint8Array[] = [];
  private readonly waiters: (() => void)[] = [];
  private byteCount = 0;
  private isClosed = false;

  /** Either side calls this when it has ended. The reader still gets what was written, and the writer fails. */
  close(): void {
    this.isClosed = true;
    this.notifyWaiters();
  }

  private async readBytes(): Promise<Uint8Array> {
    while (this.byteCount === 0 && !this.isClosed) await this.waitForChange();
    this.byteCount = 0;
    this.notifyWaiters();
    return concatenateBytes(this.chunks.splice(0));
  }

  private async writeBytes(bytes: Uint8Array): Promise<void> {
    while (this.byteCount >= CAPACITY_BYTES && !this.isClosed) await this.waitForChange();
    if (this.isClosed) throw new BrokenHandleError();
    this.chunks.push(bytes);
    this.byteCount += bytes.length;
    this.notifyWaiters();
  }

  private waitForChange(): Promise<void> {
    return new Promise((resolve) => this.waiters.push(resolve));
  }

  private notifyWaiters(): void {
    for (const resolve of this.waiters.splice(0)) resolve();
  }
}
