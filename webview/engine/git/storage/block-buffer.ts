import { concatenateBytes } from './bytes';

const BLOCK_BYTES = 1024 * 1024;

/** Collects bytes of unknown length. It grows without copying them, so it never needs twice their size. */
export class BlockBuffer {
  length = 0;
  private readonly blocks: Uint8Array[] = [];

  appendBytes(bytes: Uint8Array): void {
    const offset = this.length % BLOCK_BYTES;
    const part = bytes.subarray(0, BLOCK_BYTES - offset);
    if (part.length === 0) return;
    if (offset === 0) this.blocks.push(new Uint8Array(BLOCK_BYTES));
    this.blocks.at(-1)?.set(part, offset);
    this.length += part.length;
    this.appendBytes(bytes.subarray(part.length));
  }

  /** Yields views of the bytes from `start` up to `end`. */
  *iterateParts(start: number = 0, end: number = this.length): Generator<Uint8Array> {
    const lastEnd = Math.min(end, this.length);
    for (let offset = start; offset < lastEnd;) {
      const blockStart = offset - (offset % BLOCK_BYTES);
      const block = this.blocks[blockStart / BLOCK_BYTES] ?? new Uint8Array();
      yield block.subarray(offset - blockStart, lastEnd - blockStart);
      offset = blockStart + BLOCK_BYTES;
    }
  }

  readonly readRange = (start: number, end: number): Uint8Array =>
    concatenateBytes([...this.iterateParts(start, end)]);
}
