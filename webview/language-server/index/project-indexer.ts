import { MAX_WHOLE_FILE_BYTES } from '../../../src/protocol/files';
import { type IndexProgress, isPhpPath } from '../../../src/protocol/language';
import { getBaseName } from '../../../src/protocol/paths';
import { getShortName, type Import } from '../declarations/name-scope';
import { createSourceFile } from '../declarations/source-file';
import type { ServerHost } from '../server-host';
import type { PhpParser } from '../syntax/php-parser';
import { isWithinAny, type ProjectFile, scanPaths, splitIntoBatches } from './file-scan';
import { createIndexEntry, ENTRY_FORMAT_VERSION, type IndexEntry } from './index-entry';
import { IndexStore } from './index-store';
import type { SymbolIndex } from './symbol-index';

export type RequiredName = Pick<Import, 'group' | 'name'>;

export interface IndexObserver {
  onProgress(progress: IndexProgress): void;
  onError(error: unknown): void;
}

const STAMP_PREFIX = `${ENTRY_FORMAT_VERSION}:`;
/** A run of changes, such as `composer install`, is stored once, after its end. */
const STORE_DELAY_MS = 2000;
/** Functions and constants are not autoloaded, so packages keep them in files with such names. */
const FUNCTION_FILE_PATTERN = /(helpers?|functions?|constants)\.php$/i;

/** Keeps the saved entries of a `SymbolIndex` equal to the project's files, in the background. */
export class ProjectIndexer {
  private readonly store: IndexStore;
  private readonly files = new Map<string, ProjectFile>();
  /** The PHP files whose entry is missing or out of date. */
  private readonly staleFiles = new Map<string, ProjectFile>();
  /** The paths that have changed since they were scanned. */
  private readonly changedPaths = new Set<string>();
  private storeTimer: ReturnType<typeof setTimeout> | undefined;
  private foregroundWork: Promise<void> = Promise.resolve();
  private scanning: Promise<void> = Promise.resolve();
  private indexing: Promise<void> = Promise.resolve();

  constructor(
    private readonly host: ServerHost,
    private readonly parser: PhpParser,
    private readonly index: SymbolIndex,
    private readonly observer: IndexObserver,
  ) {
    this.store = new IndexStore(host);
  }

  /** Resolves when the stored index is usable. The comparison with the files goes on in the background. */
  async start(): Promise<void> {
    for (const entry of await this.store.loadEntries()) {
      if (entry.stamp.startsWith(STAMP_PREFIX)) this.index.setSavedEntry(entry.path, entry);
    }
    this.refreshPaths(['']);
  }

  /** Takes note that the files or directories at `paths` were created, changed or removed. */
  refreshPaths(paths: string[]): void {
    for (const path of paths) this.changedPaths.add(path);
    this.updateIndex().catch((error) => this.observer.onError(error));
  }

  /** Resolves when the index is complete. Work that failed earlier is tried again. */
  updateIndex(): Promise<void> {
    const scanning = Promise.allSettled([this.scanning]).then(() => this.scanChangedPaths());
    this.scanning = scanning;
    this.indexing = Promise.allSettled([this.indexing, scanning])
      .then(() => scanning)
      .then(() => this.indexStaleFiles());
    return this.indexing;
  }

  /** Indexes, ahead of the others, the files that probably declare `names`. */
  async indexNamesFirst(names: RequiredName[]): Promise<void> {
    // Until the first scan has ended, a stored index answers alone.
    const reliesOnStoredIndex = this.files.size === 0 && this.index.getSavedEntries().size > 0;
    if (names.length === 0 || reliesOnStoredIndex) return;
    await this.scanning;
    const fileNames = new Set(names.map(({ name }) => `${getShortName(name)}.php`));
    const needsFunctions = names.some(({ group }) => group !== 'class');
    const files = [...this.staleFiles.values()].filter(
      ({ path }) => fileNames.has(getBaseName(path)) || (needsFunctions && FUNCTION_FILE_PATTERN.test(path)),
    );
    await Promise.all(splitIntoBatches(files).map((batch) => this.indexBatch(batch)));
  }

  /** Holds background indexing until `work` has ended. `work` must not wait for `updateIndex`. */
  pauseDuring<Result>(work: Promise<Result>): Promise<Result> {
    this.foregroundWork = Promise.allSettled([this.foregroundWork, work]).then(() => undefined);
    return work;
  }

  storeIndex(): Promise<void> {
    return this.store.writeChangedShards(this.index.getSavedEntries().values());
  }

  getFiles(): ReadonlyMap<string, ProjectFile> {
    return this.files;
  }

  getProgress(): IndexProgress {
    return { indexedCount: this.files.size - this.staleFiles.size, totalCount: this.files.size };
  }

  private async scanChangedPaths(): Promise<void> {
    const paths = new Set(this.changedPaths);
    if (paths.size === 0) return;
    this.changedPaths.clear();
    try {
      this.applyScan(paths, await scanPaths(this.host, [...paths]));
    } catch (error) {
      for (const path of paths) this.changedPaths.add(path);
      throw error;
    }
  }

  private applyScan(scannedPaths: Set<string>, foundFiles: Map<string, ProjectFile>): void {
    const savedEntries = this.index.getSavedEntries();
    for (const path of new Set([...this.files.keys(), ...savedEntries.keys()])) {
      if (foundFiles.has(path) || !isWithinAny(path, scannedPaths)) continue;
      this.files.delete(path);
      this.saveEntry(path, undefined);
    }
    for (const [path, file] of foundFiles) {
      this.files.set(path, file);
      // Two quick writes can leave the same stamp, so a file that was reported by name is always read.
      const isStale = scannedPaths.has(path) || savedEntries.get(path)?.stamp !== STAMP_PREFIX + file.stamp;
      if (!isPhpPath(path) || file.size > MAX_WHOLE_FILE_BYTES) this.saveEntry(path, undefined);
      else if (isStale) this.staleFiles.set(path, file);
    }
    this.observer.onProgress(this.getProgress());
  }

  private async indexStaleFiles(): Promise<void> {
    const batches = splitIntoBatches([...this.staleFiles.values()]).values();
    const indexRemainingBatches = async (): Promise<void> => {
      for (const batch of batches) {
        await this.foregroundWork;
        await this.indexBatch(batch);
      }
    };
    // Two loops share the iterator, so one parses while the other waits for its read.
    await Promise.all([indexRemainingBatches(), indexRemainingBatches()]);
    clearTimeout(this.storeTimer);
    this.storeTimer = setTimeout(
      () => void this.storeIndex().catch((error) => this.observer.onError(error)),
      STORE_DELAY_MS,
    );
  }

  private async indexBatch(batch: ProjectFile[]): Promise<void> {
    const isStillStale = (file: ProjectFile): boolean => this.staleFiles.get(file.path) === file;
    const texts = await this.host.readFiles(batch.filter(isStillStale).map(({ path }) => path));
    for (const { path, stamp } of batch.filter(isStillStale)) {
      const text = texts.get(path);
      const file =
        text === undefined ? undefined : createSourceFile(path, this.parser.parseDeclarations(text));
      this.saveEntry(path, file && createIndexEntry(file, STAMP_PREFIX + stamp));
    }
    this.observer.onProgress(this.getProgress());
  }

  private saveEntry(path: string, entry: IndexEntry | undefined): void {
    this.staleFiles.delete(path);
    if (entry === this.index.getSavedEntries().get(path)) return;
    this.index.setSavedEntry(path, entry);
    this.store.markChanged(path);
  }
}
