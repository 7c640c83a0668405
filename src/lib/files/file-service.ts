import type { AppDatabase } from '../database/app-database';
import type { FileStore } from '../platform/file-store';
import { Volume } from './volume';

const VOLUMES_DIRECTORY = 'projects';

export function getVolumeRootPath(projectId: string): string {
  return `${VOLUMES_DIRECTORY}/${projectId}`;
}

/** Owns the volumes, so that each project has exactly one writer. */
export class FileService {
  private readonly volumes = new Map<string, Promise<Volume>>();

  constructor(
    private readonly store: FileStore,
    private readonly database: AppDatabase,
  ) {}

  async openVolume(rootPath: string): Promise<Volume> {
    const volume = this.volumes.get(rootPath) ?? Volume.open(this.store, this.database, rootPath);
    this.volumes.set(rootPath, volume);
    try {
      return await volume;
    } catch (error) {
      this.volumes.delete(rootPath);
      throw error;
    }
  }

  async deleteVolume(rootPath: string): Promise<void> {
    this.volumes.delete(rootPath);
    if (await this.store.exists(rootPath)) await this.store.remove(rootPath);
    await this.database.execute({
      sql: 'DELETE FROM fileMetadata WHERE rootPath = ?',
      parameters: [rootPath],
    });
  }
}
