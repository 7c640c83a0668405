import type { ConditionVariable } from '../async/condition-variable';
import { getByteLength } from '../encoding/base64';
import type { Endpoint, Reader, Writer } from './endpoint';
import type { OutputChunk, OutputStreamName } from './spawn';

const PIPE_CAPACITY_BYTES = 64 * 1024;

/** A queue of base64 chunks between endpoints. It ends when its last writing end closes. */
export class Pipe {
  private chunks: OutputChunk[] = [];
  private byteCount = 0;
  private readonly readers = new Set<Reader>();
  private readonly writers = new Set<Writer>();

  constructor(private readonly stateChanges: ConditionVariable) {}

  isReady(): boolean {
    return this.chunks.length > 0 || this.writers.size === 0;
  }

  takeChunks(): OutputChunk[] {
    const { chunks } = this;
    this.chunks = [];
    this.byteCount = 0;
    this.stateChanges.notifyAll();
    return chunks;
  }

  openReadingEnd(): Endpoint {
    const reader: Reader = {
      isReady: () => this.isReady(),
      read: () => {
        const chunks = this.takeChunks();
        return chunks.length === 0 ? [{ type: 'end' }] : chunks.map(({ data }) => ({ type: 'data', data }));
      },
    };
    this.readers.add(reader);
    const close = (): void => {
      this.readers.delete(reader);
      this.stateChanges.notifyAll();
    };
    return { reader, close };
  }

  /** `stream` labels this end's chunks, so that one pipe can carry two streams in order. */
  openWritingEnd(stream: OutputStreamName = 'stdout'): Endpoint & { writer: Writer } {
    const writer: Writer = {
      getState: () => {
        if (this.readers.size === 0) return 'broken';
        return this.byteCount < PIPE_CAPACITY_BYTES ? 'writable' : 'full';
      },
      write: (data) => {
        if (data === '' || this.readers.size === 0 || !this.writers.has(writer)) return;
        this.chunks.push({ stream, data });
        this.byteCount += getByteLength(data);
        this.stateChanges.notifyAll();
      },
    };
    this.writers.add(writer);
    const close = (): void => {
      this.writers.delete(writer);
      this.stateChanges.notifyAll();
    };
    return { writer, close };
  }
}
