import { MAX_WHOLE_FILE_BYTES } from '../../../src/protocol/files';
import type { HostConnection } from '../process/host-connection';
import { type Entry, findEntryPath } from './entry';
import type { LazyFileSystem } from './lazy-file-system';

/** A warm run misses only the files that were just edited, and so never asks. */
const MISSES_BEFORE_PREFETCH = 3;
const MISSES_BEFORE_STORE = 8;
const MAX_FILE_COUNT = 3000;
const MAX_TOTAL_BYTES = 24 * 1024 * 1024;

/** Fetches the files that a program read last time in a few large requests, as soon as its cache proves cold. */
export class ReadPredictor {
  private readonly pathByEntry = new Map<Entry, string>();
  private byteCount = 0;
  private missCount = 0;
  private storedMissCount = 0;

  constructor(
    private readonly host: HostConnection,
    private readonly files: LazyFileSystem,
  ) {}

  /** Call before reading from `entry`. */
  noteRead(entry: Entry): void {
    const { size } = entry.status;
    const isFull = this.pathByEntry.size >= MAX_FILE_COUNT || this.byteCount >= MAX_TOTAL_BYTES;
    if (isFull || size > MAX_WHOLE_FILE_BYTES || this.pathByEntry.has(entry)) return;
    const path = findEntryPath(entry);
    if (path === undefined) return;

    this.pathByEntry.set(entry, path);
    this.byteCount += size;
    if (!entry.blocks && ++this.missCount === MISSES_BEFORE_PREFETCH) this.prefetchFiles();
  }

  /** Replaces the program's history, unless that has predicted this run well enough. */
  storeHistory(): void {
    if (this.missCount - this.storedMissCount < MISSES_BEFORE_STORE) return;
    this.storedMissCount = this.missCount;
    const [firstPath = '', ...paths] = new Set(this.pathByEntry.values());
    this.host.bufferOperation({ type: 'storeReadHistory', firstPath, paths });
  }

  private prefetchFiles(): void {
    const { files } = this;
    const [firstPath = ''] = this.pathByEntry.values();
    const { paths } = this.host.call('getReadHistory', { firstPath });
    files.lookUpAhead(paths);
    Array.from(files.contents.prefetchAhead(paths.flatMap((path) => files.tree.findEntry(path) ?? [])));
  }
}
