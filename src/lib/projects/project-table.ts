import { type AppDatabase, createInsertStatement } from '../database/app-database';
import type { Project, ProjectChanges } from './project';
import { createDisposableStatement, createRetainStatement } from './volume-disposal';

const INSERTED_COLUMNS = [
  'id',
  'name',
  'rootPath',
  'source',
  'runtimeVersion',
  'createdAt',
  'lastOpenedAt',
  'isDemo',
] as const;

const UPDATED_COLUMNS = ['name', 'runtimeVersion', 'isIntlEnabled', 'iniOverrides', 'lastOpenedAt'] as const;

type BooleanColumn = 'isDemo' | 'isIntlEnabled';

/** Returns the most recently opened project first. */
export async function selectProjects(database: AppDatabase): Promise<Project[]> {
  const rows = await database.query<Omit<Project, BooleanColumn> & Record<BooleanColumn, number>>(
    'SELECT * FROM projects ORDER BY lastOpenedAt DESC',
  );
  return rows.map((row) => ({ ...row, isDemo: row.isDemo === 1, isIntlEnabled: row.isIntlEnabled === 1 }));
}

/** In the same transaction, the project's volume stops being disposable. */
export function insertProject(database: AppDatabase, project: Project): Promise<void> {
  return database.execute(
    createInsertStatement('projects', INSERTED_COLUMNS, [project]),
    createRetainStatement(project.rootPath),
  );
}

export function updateProject(
  database: AppDatabase,
  projectId: string,
  changes: ProjectChanges,
): Promise<void> {
  const assignments = UPDATED_COLUMNS.map((column) => `${column} = coalesce(?1 ->> '${column}', ${column})`);
  return database.execute({
    sql: `UPDATE projects SET ${assignments.join(', ')} WHERE id = ?2`,
    parameters: [JSON.stringify(changes), projectId],
  });
}

/** In the same transaction, the project's other rows go by cascade, and its volume becomes disposable. */
export function deleteProjectRows(database: AppDatabase, { id, rootPath, isDemo }: Project): Promise<void> {
  return database.execute(
    { sql: 'DELETE FROM projects WHERE id = ?', parameters: [id] },
    createDisposableStatement(rootPath),
    ...(isDemo ? [{ sql: 'UPDATE settings SET wasDemoDeleted = 1' }] : []),
  );
}

export async function selectWasDemoDeleted(database: AppDatabase): Promise<boolean> {
  return (await database.query('SELECT 1 FROM settings WHERE wasDemoDeleted')).length > 0;
}
