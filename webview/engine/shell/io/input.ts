import { CommandError } from '../errors';
import { raceAbort } from './abort';
import { concatenateBytes, decodeText } from './text-codec';

export const LINE_FEED = 0x0a;

export const MAX_BUFFERED_MEBIBYTES = 32;
/** The most that a command may hold of an input that it cannot process piece by piece. */
export const MAX_BUFFERED_BYTES = MAX_BUFFERED_MEBIBYTES * 1024 * 1024;

export function assertBufferSize(byteCount: number): void {
  if (byteCount > MAX_BUFFERED_BYTES)
    throw new CommandError(`data is larger than ${MAX_BUFFERED_MEBIBYTES} MiB`);
}

/** The reading side of a stream. What one command leaves unread stays for the next. */
export class Input {
  private readonly chunks: Uint8Array[] = [];
  private pendingFetch: Promise<void> | undefined;

  /** `fetchChunk` resolves to no bytes at the end of the stream, and on every call after it. */
  constructor(private readonly fetchChunk: () => Promise<Uint8Array>) {}

  get hasReadAhead(): boolean {
    return this.chunks.length > 0 || this.pendingFetch !== undefined;
  }

  unreadBytes(bytes: Uint8Array): void {
    if (bytes.length > 0) this.chunks.unshift(bytes);
  }

  /** An abort loses no data. */
  async *readChunks(signal: AbortSignal): AsyncGenerator<Uint8Array> {
    for (;;) {
      signal.throwIfAborted();
      const chunk = this.chunks.shift();
      if (chunk?.length === 0) return;
      if (chunk) yield chunk;
      else await raceAbort(this.fetchNextChunk(), signal);
    }
  }

  readAllBytes(signal: AbortSignal): Promise<Uint8Array> {
    return this.readThrough(() => -1, signal);
  }

  /** The result includes `delimiter`, unless the stream ended before one. */
  async readLine(signal: AbortSignal, delimiter: number = LINE_FEED): Promise<string> {
    return decodeText(await this.readThrough((chunk) => chunk.indexOf(delimiter), signal));
  }

  /** Yields the text of the lines that have arrived. Only the last line of the stream may lack its line feed. */
  async *readWholeLines(signal: AbortSignal): AsyncGenerator<string> {
    for (;;) {
      const bytes = await this.readThrough((chunk) => chunk.lastIndexOf(LINE_FEED), signal);
      if (bytes.length === 0) return;
      yield decodeText(bytes);
    }
  }

  /** Yields the lines that have arrived, without their line feeds. */
  async *readLineBatches(signal: AbortSignal): AsyncGenerator<string[]> {
    for await (const text of this.readWholeLines(signal))
      yield (text.endsWith('\n') ? text.slice(0, -1) : text).split('\n');
  }

  /** Reads up to and including the first index that `findLastIndex` returns for a chunk, or else to the end. */
  private async readThrough(
    findLastIndex: (chunk: Uint8Array) => number,
    signal: AbortSignal,
  ): Promise<Uint8Array> {
    const pieces: Uint8Array[] = [];
    let byteCount = 0;
    for await (const chunk of this.readChunks(signal)) {
      const length = findLastIndex(chunk) + 1;
      if (length > 0) {
        pieces.push(chunk.subarray(0, length));
        this.unreadBytes(chunk.subarray(length));
        break;
      }
      pieces.push(chunk);
      byteCount += chunk.length;
      assertBufferSize(byteCount);
    }
    return concatenateBytes(pieces);
  }

  private fetchNextChunk(): Promise<void> {
    this.pendingFetch ??= this.fetchChunk()
      .then((chunk) => void this.chunks.push(chunk))
      .finally(() => (this.pendingFetch = undefined));
    return this.pendingFetch;
  }
}
