import type { ByteRange } from '../../../src/protocol/files';

export const BLOCK_BYTES = 64 * 1024;

/** The cached parts of one file, by block index. A block shorter than `BLOCK_BYTES` continues with zeros. */
export type Blocks = Map<number, Uint8Array>;

export function getBlockIndex(offset: number): number {
  return Math.floor(offset / BLOCK_BYTES);
}

/** `offset` is the start of a block. */
export function storeBlocks(blocks: Blocks, offset: number, bytes: Uint8Array): void {
  for (let start = 0; start < bytes.length; start += BLOCK_BYTES) {
    blocks.set(getBlockIndex(offset + start), bytes.subarray(start, start + BLOCK_BYTES));
  }
}

export function dropBlocks(blocks: Blocks, [start, end]: ByteRange): void {
  for (const index of blocks.keys()) {
    if (index >= getBlockIndex(start) && index <= getBlockIndex(end)) blocks.delete(index);
  }
}

/** Copies from the block that holds `offset` into `target`, up to the end of that block. Returns the count. */
export function copyFromBlock(block: Uint8Array, offset: number, target: Uint8Array): number {
  const start = offset % BLOCK_BYTES;
  const length = Math.min(target.length, BLOCK_BYTES - start);
  const storedBytes = block.subarray(start, start + length);
  target.set(storedBytes);
  target.fill(0, storedBytes.length, length);
  return length;
}

/** Updates the blocks that are cached or that start past `fileSize`. Any other block is read when it is needed. */
export function writeToBlocks(blocks: Blocks, fileSize: number, offset: number, bytes: Uint8Array): void {
  for (let index = getBlockIndex(offset); index * BLOCK_BYTES < offset + bytes.length; index++) {
    const blockOffset = index * BLOCK_BYTES;
    let block = blocks.get(index) ?? (blockOffset >= fileSize ? new Uint8Array() : undefined);
    if (!block) continue;

    const start = Math.max(0, offset - blockOffset);
    const part = bytes.subarray(blockOffset + start - offset, blockOffset + BLOCK_BYTES - offset);
    if (block.length < start + part.length) {
      const grownBlock = new Uint8Array(
        Math.min(BLOCK_BYTES, Math.max(start + part.length, 2 * block.length)),
      );
      grownBlock.set(block);
      block = grownBlock;
    }
    block.set(part, start);
    blocks.set(index, block);
  }
}

export function truncateBlocks(blocks: Blocks, size: number): void {
  for (const [index, block] of blocks) {
    const keptLength = size - index * BLOCK_BYTES;
    if (keptLength <= 0) blocks.delete(index);
    else blocks.set(index, block.subarray(0, keptLength));
  }
}
