import type { VolumeVersion } from '../../protocol/engine';
import {
  type Base64,
  type DirectoryListing,
  type FileChange,
  FileError,
  type FileOperation,
  type FileStatus,
} from '../../protocol/files';
import type { ChangeSet } from '../../protocol/gateway';
import { getParentPath, isVolumePath, VOLUME_DIRECTORIES } from '../../protocol/paths';
import { TaskQueue } from '../async/task-queue';
import { createThrottle } from '../async/throttle';
import type { AppDatabase } from '../database/app-database';
import { ignoreFullDisk } from '../errors/full-disk';
import { getByteLength } from '../encoding/base64';
import type { FileStore } from '../platform/file-store';
import { applyAtomicEdit, type AtomicEdit } from './atomic-edit';
import { ChangeLog, type ChangeRecord, type WriterId } from './change-log';
import { LockTable } from './lock-table';
import { MetadataTable } from './metadata-table';
import { MoveJournal } from './move-journal';
import { ReadHistory } from './read-history';
import { StatusCache } from './status-cache';
import { VolumeWriter, type WriteOperation } from './volume-writer';

/** Receives the records of one operation. */
export type ChangeListener = (records: ChangeRecord[]) => void;

/** Runs before an operation, which waits for it and fails with it. */
type WriteHook = (operation: FileOperation, writerId: WriterId) => Promise<void>;

const METADATA_DELAY_MS = 1000;

export function getOperationPaths(operation: FileOperation): string[] {
  return operation.type === 'rename' ? [operation.path, operation.targetPath] : [operation.path];
}

/**
 * One project's files, with its temporary and home directories. The editor and every process read and write
 * through it, one call at a time, with volume paths. It does not follow symlinks.
 */
export class Volume {
  /** Advisory, as on POSIX: they stop no read or write. */
  readonly locks = new LockTable();
  private readonly queue = new TaskQueue();
  private readonly changeLog = new ChangeLog();
  private readonly listeners = new Set<ChangeListener>();
  private readonly writeHooks = new Set<WriteHook>();
  private readonly cache: StatusCache;
  private readonly writer: VolumeWriter;
  /** After a failure the metadata stays deferred, so the end of its process tries again and reports the error. */
  private readonly metadataThrottle = createThrottle(
    () => void Promise.allSettled([this.storeDeferredMetadata()]),
    METADATA_DELAY_MS,
  );

  private constructor(
    private readonly store: FileStore,
    readonly rootPath: string,
    private readonly metadata: MetadataTable,
    private readonly journal: MoveJournal,
    readonly readHistory: ReadHistory,
  ) {
    this.cache = new StatusCache(store, metadata, rootPath);
    this.writer = new VolumeWriter(store, rootPath, this.cache, metadata, journal);
  }

  /** Creates the volume at `rootPath` when it does not exist, and completes a move that a kill interrupted. */
  static async open(store: FileStore, database: AppDatabase, rootPath: string): Promise<Volume> {
    for (const directory of VOLUME_DIRECTORIES) await store.createDirectory(rootPath + directory);
    const metadata = await MetadataTable.load(database, rootPath);
    const journal = new MoveJournal(store, metadata, `${rootPath}/staging`);
    await journal.recover();
    return new Volume(store, rootPath, metadata, journal, new ReadHistory(database, rootPath));
  }

  get version(): VolumeVersion {
    return { volumeId: this.rootPath, changeSequence: this.changeLog.sequence };
  }

  getStatus(path: string): Promise<FileStatus | undefined> {
    return this.runTask([path], () => this.cache.getStatus(path));
  }

  countEntries(directoryPath: string): Promise<number> {
    return this.runTask([directoryPath], () => this.cache.countEntries(directoryPath));
  }

  listDirectory(path: string): Promise<DirectoryListing> {
    return this.runTask([path], () => this.cache.listDirectory(path));
  }

  /** Rejects with EFBIG, before reading, when the file is larger than `maxByteCount`. */
  readFile(path: string, maxByteCount: number): Promise<Base64> {
    return this.runTask([path], async () => {
      if ((await this.getFileSize(path)) > maxByteCount) throw new FileError('EFBIG', path);
      return this.store.readFile(this.rootPath + path);
    });
  }

  readRange(path: string, offset: number, length: number): Promise<Base64> {
    return this.runTask([path], () => this.readStoredRange(path, offset, length));
  }

  async applyOperation(operation: FileOperation, writerId: WriterId): Promise<void> {
    for (const hook of this.writeHooks) await hook(operation, writerId);
    const paths = getOperationPaths(operation);
    return this.runTask(paths, async () => {
      const isRelinking = operation.type === 'rename' || operation.type === 'remove';
      const mountPath = paths.find((path) => VOLUME_DIRECTORIES.includes(path));
      if (isRelinking && mountPath) throw new FileError('EACCES', mountPath);
      if (operation.type !== 'remove') await this.completeUnfinishedMove();
      // A process commits its work with a rename, as Git does with its index, so its modes must survive a kill too.
      if (operation.type === 'rename' && typeof writerId === 'number')
        await this.metadata.storeDeferredMetadata();

      try {
        const changes = await this.writer.applyOperation(await this.resolveCopy(operation), writerId);
        this.publishRecords(changes.map((change) => ({ ...change, writerId })));
        if (operation.type !== 'setMetadata') return;
        // A process that unpacks an archive sets the mode and time of thousands of files.
        if (typeof writerId === 'number') this.metadataThrottle.schedule();
        else await this.metadata.storeDeferredMetadata();
      } catch (error) {
        if (!(error instanceof FileError)) this.invalidatePaths(paths);
        throw error;
      }
    });
  }

  /** Applies all of `edit` or none of it, also across a kill or a full disk. */
  async applyEdit(edit: AtomicEdit, writerId: WriterId): Promise<void> {
    const operations = [
      ...edit.replacements.map((replacement): FileOperation => ({ type: 'replaceFile', ...replacement })),
      ...edit.renames.map((rename): FileOperation => ({ type: 'rename', ...rename })),
    ];
    for (const hook of this.writeHooks) for (const operation of operations) await hook(operation, writerId);
    const paths = operations.flatMap(getOperationPaths);
    return this.runTask(paths, async () => {
      await this.completeUnfinishedMove();
      const { store, rootPath, cache, metadata, journal } = this;
      try {
        const changes = await applyAtomicEdit({ store, rootPath, cache, metadata, journal }, edit);
        this.publishRecords(changes.map((change) => ({ ...change, writerId })));
      } catch (error) {
        if (!(error instanceof FileError)) this.invalidatePaths(paths);
        throw error;
      }
    });
  }

  /** Returns a function that removes the hook. */
  addWriteHook(hook: WriteHook): () => void {
    this.writeHooks.add(hook);
    return () => this.writeHooks.delete(hook);
  }

  /** The modes and times that processes set are otherwise stored within `METADATA_DELAY_MS`. */
  storeDeferredMetadata(): Promise<void> {
    return this.queue.enqueue(() => this.metadata.storeDeferredMetadata());
  }

  /** Removes the chunks of a replacement that `writerId` will not finish. */
  discardStagedChunks(writerId: WriterId): Promise<void> {
    return this.runTask([], () => this.writer.discardStagedChunks(writerId));
  }

  /** Returns what writers other than `readerId` have changed after `sequence`. */
  getChangesSince(sequence: number, readerId: WriterId): Promise<ChangeSet> {
    return this.runTask([], async () => {
      const changeSequence = this.changeLog.sequence;
      const pathChanges = this.changeLog.getChangesSince(sequence, readerId);
      if (pathChanges === 'unknown') return { changeSequence, changes: 'unknown' };

      const changes: FileChange[] = [];
      for (const change of pathChanges) {
        const status = await this.cache.getStatus(change.path);
        const parentStatus = await this.cache.getStatus(getParentPath(change.path));
        changes.push({ ...change, status, parentModifiedAtMs: parentStatus?.modifiedAtMs });
      }
      return { changeSequence, changes };
    });
  }

  /** Returns a function that ends the subscription. */
  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private publishRecords(records: ChangeRecord[]): void {
    if (records.length === 0) return;
    for (const record of records) this.changeLog.append(record);
    for (const listener of this.listeners) listener(records);
  }

  /** Storage failed partway through an operation, so no cached state of `paths` can be trusted. */
  private invalidatePaths(paths: string[]): void {
    this.cache.clear();
    this.publishRecords(
      paths.map((path) => ({ path, isRelinked: true, changedRanges: 'all', writerId: 'storage' })),
    );
  }

  private runTask<Result>(paths: string[], task: () => Promise<Result>): Promise<Result> {
    return this.queue.enqueue(async () => {
      const foreignPath = paths.find((path) => !isVolumePath(path));
      if (foreignPath !== undefined) throw new FileError('EACCES', foreignPath);
      // A full disk holds back only the metadata of a move, and must not stop a read or a removal.
      await this.completeUnfinishedMove().catch(ignoreFullDisk);
      return task();
    });
  }

  private async completeUnfinishedMove(): Promise<void> {
    if (await this.journal.completeUnfinishedMove()) this.cache.clear();
  }

  private async resolveCopy(operation: FileOperation): Promise<WriteOperation> {
    if (operation.type !== 'stageCopy') return operation;
    const { path, sourcePath, offset, length } = operation;
    if (!isVolumePath(sourcePath)) throw new FileError('EACCES', sourcePath);
    const data = await this.readStoredRange(sourcePath, offset, length);
    if (getByteLength(data) < length) throw new FileError('ESTALE', sourcePath);
    return { type: 'stageChunk', path, data };
  }

  private async readStoredRange(path: string, offset: number, length: number): Promise<Base64> {
    const size = await this.getFileSize(path);
    if (offset >= size) return '';
    // The phone encodes a whole file natively.
    if (offset === 0 && length >= size) return this.store.readFile(this.rootPath + path);
    return this.store.readRange(this.rootPath + path, offset, length);
  }

  private async getFileSize(path: string): Promise<number> {
    const status = await this.cache.getStatus(path);
    if (!status) throw new FileError('ENOENT', path);
    if (status.type === 'directory') throw new FileError('EISDIR', path);
    return status.size;
  }
}
