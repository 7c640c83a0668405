import { type AppDatabase, createInsertStatement } from '../database/app-database';
import type { Project } from './project';

const COLUMNS = [
  'id',
  'name',
  'rootPath',
  'source',
  'runtimeVersion',
  'createdAt',
  'lastOpenedAt',
  'isDemo',
] as const;

/** Returns the most recently opened project first. */
export async function selectProjects(database: AppDatabase): Promise<Project[]> {
  const rows = await database.query<Omit<Project, 'isDemo'> & { isDemo: number }>(
    'SELECT * FROM projects ORDER BY lastOpenedAt DESC',
  );
  return rows.map((row) => ({ ...row, isDemo: row.isDemo === 1 }));
}

export function insertProject(database: AppDatabase, project: Project): Promise<void> {
  return database.execute(createInsertStatement('projects', COLUMNS, [project]));
}

export function updateLastOpenedAt(
  database: AppDatabase,
  projectId: string,
  lastOpenedAt: number,
): Promise<void> {
  return database.execute({
    sql: 'UPDATE projects SET lastOpenedAt = ? WHERE id = ?',
    parameters: [lastOpenedAt, projectId],
  });
}
