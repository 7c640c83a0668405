import type { AppDatabase } from '../database/app-database';
import type { Engine } from '../engine/engine';
import type { FileService } from '../files/file-service';
import type { SqlStatement } from '../platform/sql-database';

/** Records that the volume is unfinished or deleted. */
export function createDisposableStatement(rootPath: string): SqlStatement {
  return { sql: 'INSERT OR IGNORE INTO disposableVolumes VALUES (?)', parameters: [rootPath] };
}

export function createRetainStatement(rootPath: string): SqlStatement {
  return { sql: 'DELETE FROM disposableVolumes WHERE rootPath = ?', parameters: [rootPath] };
}

/**
 * Removes the volumes that are recorded as disposable, and no others. A directory that merely has no project row may
 * hold the only copy of someone's work.
 */
export class VolumeDisposal {
  constructor(
    private readonly database: AppDatabase,
    private readonly files: FileService,
    private readonly engine: Pick<Engine, 'stopProcesses'>,
  ) {}

  /** Call it before the first write to the volume. */
  markDisposable(rootPath: string): Promise<void> {
    return this.database.execute(createDisposableStatement(rootPath));
  }

  /** The record stays until the next launch, which removes whatever a failure or a late write has left. */
  async disposeVolume(rootPath: string): Promise<void> {
    await this.engine.stopProcesses(rootPath);
    await this.files.deleteVolume(rootPath);
  }

  /** Call it at launch, before anything marks a volume that is still in use. */
  async disposeRecordedVolumes(): Promise<void> {
    const rows = await this.database.query<{ rootPath: string }>('SELECT rootPath FROM disposableVolumes');
    for (const { rootPath } of rows) {
      await this.files.deleteVolume(rootPath);
      await this.database.execute(createRetainStatement(rootPath));
    }
  }
}
