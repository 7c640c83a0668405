import { FileError, MAX_WHOLE_FILE_BYTES } from '../../../src/protocol/files';
import { type HostConnection, MESSAGE_DATA_BYTES } from '../process/host-connection';
import {
  BLOCK_BYTES,
  copyFromBlock,
  getBlockIndex,
  storeBlocks,
  truncateBlocks,
  writeToBlocks,
} from './blocks';
import { type Entry, getBlocks, getEntryPath } from './entry';
import type { EntryTree } from './entry-tree';
import { isUnreadSmallFile, SCAN_BUDGET, selectPrefetchedFiles } from './prefetch-selection';

const MAX_CACHED_BYTES = 96 * 1024 * 1024;

/** Reads and writes the content of files through the block cache. */
export class FileContents {
  private cachedByteCount = 0;
  /** Where the last ranged read ended. A read that continues there fetches twice as much. */
  private lastRange: { entry: Entry; endOffset: number; length: number } | undefined;

  constructor(
    private readonly host: HostConnection,
    private readonly tree: EntryTree,
    private readonly enumeratedDirectories: WeakSet<Entry>,
  ) {}

  /** Returns the number of bytes copied into `target`. */
  readBytes(entry: Entry, offset: number, target: Uint8Array): number {
    this.host.synchronizeIfStale();
    let position = offset;
    while (position < Math.min(offset + target.length, entry.status.size)) {
      const block = getBlocks(entry).get(getBlockIndex(position));
      if (block)
        position += copyFromBlock(
          block,
          position,
          target.subarray(position - offset, entry.status.size - offset),
        );
      else this.fetchBlock(entry, getBlockIndex(position) * BLOCK_BYTES);
    }
    return position - offset;
  }

  /** With `offset` 'end', the app appends, so that concurrent writers do not overwrite each other. */
  writeBytes(entry: Entry, offset: number | 'end', bytes: Uint8Array): void {
    const path = entry.isUnlinked ? undefined : getEntryPath(entry);
    for (let start = 0; start < bytes.length; start += MESSAGE_DATA_BYTES) {
      const data = bytes.subarray(start, start + MESSAGE_DATA_BYTES);
      const position = offset === 'end' ? entry.status.size : offset + start;
      this.reserveCache(data.length);
      writeToBlocks(getBlocks(entry), entry.isUnlinked ? 0 : entry.status.size, position, data);
      setSize(entry, Math.max(entry.status.size, position + data.length));
      if (path === undefined) continue;
      this.host.bufferOperation(
        offset === 'end'
          ? { type: 'append', path, data }
          : { type: 'writeRange', path, offset: position, data },
      );
    }
  }

  resizeFile(entry: Entry, size: number): void {
    const path = entry.isUnlinked ? undefined : getEntryPath(entry);
    truncateBlocks(getBlocks(entry), Math.min(size, entry.status.size));
    setSize(entry, size);
    if (path === undefined) return;
    // The writes that follow a truncation merge into its replacement, which makes the whole save atomic.
    if (size === 0) this.host.bufferOperation({ type: 'replaceFile', path, data: new Uint8Array() });
    else this.host.sendOperation({ type: 'resize', path, size });
  }

  readAllBytes(entry: Entry): Uint8Array<ArrayBuffer> {
    let content: Uint8Array<ArrayBuffer>;
    // Reading can reveal that another writer has changed the size.
    do {
      content = new Uint8Array(entry.status.size);
      this.readBytes(entry, 0, content);
    } while (content.length !== entry.status.size);
    return content;
  }

  /** Reads every block of a file that is about to leave storage. */
  loadAllBlocks(entry: Entry): void {
    const content = this.readAllBytes(entry);
    storeBlocks(getBlocks(entry), 0, content);
  }

  /** Yields `entries` in order, and fetches the small files among them in batches just ahead of the caller. */
  *prefetchAhead(entries: Iterable<Entry>): Generator<Entry> {
    let batch: Entry[] = [];
    let batchByteCount = 0;
    for (const entry of entries) {
      batch.push(entry);
      if (isUnreadSmallFile(entry)) batchByteCount += entry.status.size;
      if (batchByteCount < SCAN_BUDGET.byteCount && batch.length < SCAN_BUDGET.fileCount) continue;
      yield* this.fetchBatch(batch);
      batch = [];
      batchByteCount = 0;
    }
    yield* this.fetchBatch(batch);
  }

  private fetchBatch(batch: Entry[]): Entry[] {
    const [firstEntry, ...otherEntries] = batch.filter(isUnreadSmallFile);
    try {
      if (firstEntry) this.fetchWholeFile(firstEntry, otherEntries);
    } catch (error) {
      // The caller meets this error again when it reads the file.
      if (!(error instanceof FileError)) throw error;
    }
    return batch;
  }

  private fetchBlock(entry: Entry, offset: number): void {
    if (entry.isUnlinked) getBlocks(entry).set(getBlockIndex(offset), new Uint8Array());
    else if (entry.status.size > MAX_WHOLE_FILE_BYTES) this.fetchRange(entry, offset);
    else this.fetchWholeFile(entry, selectPrefetchedFiles(entry, this.enumeratedDirectories));
  }

  private fetchWholeFile(entry: Entry, prefetchedEntries: Entry[]): void {
    const path = getEntryPath(entry);
    try {
      const prefetchPaths = prefetchedEntries.map(getEntryPath);
      const { readPaths, blobs } = this.host.call('readFiles', { path, prefetchPaths });
      this.reserveCache(blobs.reduce((byteCount, blob) => byteCount + blob.length, 0));
      for (const [index, readPath] of readPaths.entries()) {
        const readEntry = readPath === path ? entry : this.tree.findEntry(readPath);
        const content = blobs[index];
        if (!readEntry || !content) continue;
        readEntry.status.size = content.length;
        readEntry.blocks = new Map();
        storeBlocks(readEntry.blocks, 0, content);
      }
    } catch (error) {
      if (!(error instanceof FileError && error.code === 'EFBIG')) throw error;
      // Another writer has grown the file. The caller tries again with its new size.
      this.host.call('synchronize', {});
    }
  }

  private fetchRange(entry: Entry, offset: number): void {
    const { lastRange } = this;
    const isSequential = lastRange?.entry === entry && lastRange.endOffset === offset;
    const length = isSequential ? Math.min(2 * lastRange.length, MAX_WHOLE_FILE_BYTES) : BLOCK_BYTES;
    this.lastRange = { entry, endOffset: offset + length, length };

    const [bytes = new Uint8Array()] = this.host.call('readRange', {
      path: getEntryPath(entry),
      offset,
      length,
    }).blobs;
    this.reserveCache(bytes.length);
    storeBlocks(getBlocks(entry), offset, bytes);
    if (bytes.length < length) entry.status.size = Math.min(entry.status.size, offset + bytes.length);
  }

  private reserveCache(byteCount: number): void {
    this.cachedByteCount += byteCount;
    if (this.cachedByteCount <= MAX_CACHED_BYTES) return;
    this.tree.dropContent();
    this.cachedByteCount = byteCount;
  }
}

function setSize(entry: Entry, size: number): void {
  entry.status.size = size;
  entry.status.modifiedAtMs = Date.now();
}
