import { getExtension, toVolumePath } from '../../protocol/paths';
import type { Volume } from '../files/volume';

export interface SqliteFile {
  /** Relative to the project root. */
  path: string;
  size: number;
}

const SQLITE_EXTENSIONS = ['sqlite', 'sqlite3', 'db', 'db3'];
const SKIPPED_DIRECTORIES = ['.git', 'node_modules', 'vendor'];

export function isSqlitePath(path: string): boolean {
  return SQLITE_EXTENSIONS.includes(getExtension(path));
}

export async function findSqliteFiles(volume: Volume): Promise<SqliteFile[]> {
  const files: SqliteFile[] = [];
  const directoryPaths = [''];
  for (const directoryPath of directoryPaths) {
    for (const [name, { type, size }] of (await volume.listDirectory(toVolumePath(directoryPath))).entries) {
      const path = directoryPath ? `${directoryPath}/${name}` : name;
      if (type === 'directory' && !SKIPPED_DIRECTORIES.includes(name)) directoryPaths.push(path);
      if (type === 'file' && isSqlitePath(name)) files.push({ path, size });
    }
  }
  return files.sort((first, second) => first.path.localeCompare(second.path));
}
