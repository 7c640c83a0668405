import { FileError } from '../../protocol/files';
import { PROJECT_DIRECTORY } from '../../protocol/paths';
import type { AppDatabase } from '../database/app-database';
import type { FileStore } from '../platform/file-store';
import { removeIfPresent } from '../platform/remove-if-present';
import { Volume } from './volume';

const VOLUMES_DIRECTORY = 'projects';

export function getVolumeRootPath(projectId: string): string {
  return `${VOLUMES_DIRECTORY}/${projectId}`;
}

/** Owns the volumes, so that each project has exactly one writer. */
export class FileService {
  private readonly volumes = new Map<string, Promise<Volume>>();
  /** Opening one of these would create it again. */
  private readonly deletedRootPaths = new Set<string>();

  constructor(
    private readonly store: FileStore,
    private readonly database: AppDatabase,
    /** Repairs what a kill has left in a volume, before anything else uses it. */
    private readonly recoverVolume: (volume: Volume) => Promise<void>,
  ) {}

  async openVolume(rootPath: string): Promise<Volume> {
    if (this.deletedRootPaths.has(rootPath)) throw new FileError('ESTALE', PROJECT_DIRECTORY);
    const volume = this.volumes.get(rootPath) ?? this.loadVolume(rootPath);
    this.volumes.set(rootPath, volume);
    try {
      return await volume;
    } catch (error) {
      this.volumes.delete(rootPath);
      throw error;
    }
  }

  async deleteVolume(rootPath: string): Promise<void> {
    this.deletedRootPaths.add(rootPath);
    this.volumes.delete(rootPath);
    await removeIfPresent(this.store, rootPath);
    await this.database.execute(
      { sql: 'DELETE FROM fileMetadata WHERE rootPath = ?', parameters: [rootPath] },
      { sql: 'DELETE FROM readHistory WHERE rootPath = ?', parameters: [rootPath] },
    );
  }

  private async loadVolume(rootPath: string): Promise<Volume> {
    const volume = await Volume.open(this.store, this.database, rootPath);
    await this.recoverVolume(volume);
    return volume;
  }
}
