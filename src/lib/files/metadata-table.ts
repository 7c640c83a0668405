import type { FileStatus } from '../../protocol/files';
import { isWithin } from '../../protocol/paths';
import { type AppDatabase, createInsertStatement } from '../database/app-database';
import { isFullDiskError } from '../errors/full-disk';

export type FileMetadata = Partial<Pick<FileStatus, 'mode' | 'modifiedAtMs' | 'linkTarget'>>;

/** Sets the metadata of each path; null removes it. Applying an update twice has the same result as once. */
export type MetadataUpdate = [path: string, metadata: FileMetadata | null][];

/** The symlinks, modes and explicit modification times of one volume, which the `FileStore` cannot hold. */
export class MetadataTable {
  private deferredUpdate: MetadataUpdate = [];

  private constructor(
    private readonly database: AppDatabase,
    private readonly rootPath: string,
    private readonly metadataByPath: Map<string, FileMetadata>,
  ) {}

  static async load(database: AppDatabase, rootPath: string): Promise<MetadataTable> {
    const rows = await database.query<{
      path: string;
      mode: number | null;
      modifiedAtMs: number | null;
      linkTarget: string | null;
    }>('SELECT path, mode, modifiedAtMs, linkTarget FROM fileMetadata WHERE rootPath = ?', [rootPath]);
    const entries = rows.map(({ path, mode, modifiedAtMs, linkTarget }): [string, FileMetadata] => [
      path,
      {
        mode: mode ?? undefined,
        modifiedAtMs: modifiedAtMs ?? undefined,
        linkTarget: linkTarget ?? undefined,
      },
    ]);
    return new MetadataTable(database, rootPath, new Map(entries));
  }

  getMetadata(path: string): FileMetadata | undefined {
    return this.metadataByPath.get(path);
  }

  planRemoval(path: string, isDirectory: boolean): MetadataUpdate {
    return this.findEntries(path, isDirectory).map(([entryPath]) => [entryPath, null]);
  }

  planRename(path: string, targetPath: string, isDirectory: boolean): MetadataUpdate {
    const movedEntries: MetadataUpdate = this.findEntries(path, isDirectory).map(([entryPath, metadata]) => [
      targetPath + entryPath.slice(path.length),
      metadata,
    ]);
    return [
      ...this.planRemoval(path, isDirectory),
      ...this.planRemoval(targetPath, isDirectory),
      ...movedEntries,
    ];
  }

  /** A write, or a change to a directory's entries, keeps the mode and discards the explicit modification time. */
  planWrite(path: string): MetadataUpdate {
    const { mode, modifiedAtMs } = this.getMetadata(path) ?? {};
    if (modifiedAtMs === undefined) return [];
    return [[path, mode === undefined ? null : { mode }]];
  }

  /** Takes effect at once, and is stored with the next `applyUpdate` or `storeDeferredMetadata`. */
  deferMetadata(path: string, metadata: FileMetadata | null): void {
    this.cacheMetadata(path, metadata);
    this.deferredUpdate.push([path, metadata]);
  }

  storeDeferredMetadata(): Promise<void> {
    return this.storeUpdate(this.deferredUpdate);
  }

  /** A full disk defers an update that only removes metadata, so that files can still be deleted. */
  async applyUpdate(update: MetadataUpdate): Promise<void> {
    try {
      await this.storeUpdate(update);
    } catch (error) {
      if (!isFullDiskError(error) || update.some(([, metadata]) => metadata)) throw error;
      for (const [path] of update) this.deferMetadata(path, null);
    }
  }

  private async storeUpdate(update: MetadataUpdate): Promise<void> {
    if (update.length === 0) return;
    const finalMetadata = new Map([...this.deferredUpdate, ...update]);
    const rows = [...finalMetadata].flatMap(([path, metadata]) =>
      metadata ? [{ rootPath: this.rootPath, path, ...metadata }] : [],
    );
    await this.database.execute(
      {
        sql: 'DELETE FROM fileMetadata WHERE rootPath = ? AND path IN (SELECT value FROM json_each(?))',
        parameters: [this.rootPath, JSON.stringify([...finalMetadata.keys()])],
      },
      createInsertStatement('fileMetadata', ['rootPath', 'path', 'mode', 'modifiedAtMs', 'linkTarget'], rows),
    );
    this.deferredUpdate = [];
    for (const [path, metadata] of finalMetadata) this.cacheMetadata(path, metadata);
  }

  private cacheMetadata(path: string, metadata: FileMetadata | null): void {
    if (metadata) this.metadataByPath.set(path, metadata);
    else this.metadataByPath.delete(path);
  }

  private findEntries(path: string, isDirectory: boolean): [string, FileMetadata][] {
    if (isDirectory) return [...this.metadataByPath].filter(([entryPath]) => isWithin(entryPath, path));
    const metadata = this.getMetadata(path);
    return metadata ? [[path, metadata]] : [];
  }
}
