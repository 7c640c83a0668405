import { type AppDatabase, createInsertStatement } from '../database/app-database';
import { createTab, type EditorTab } from './editor-tab';

const COLUMNS = ['id', 'projectId', 'path', 'cursorLine', 'cursorCol', 'isDirty', 'order'] as const;

export async function selectTabs(database: AppDatabase, projectId: string): Promise<EditorTab[]> {
  const rows = await database.query<{ id: string; path: string; cursorLine: number; cursorCol: number }>(
    'SELECT id, path, cursorLine, cursorCol FROM openFiles WHERE projectId = ? ORDER BY "order"',
    [projectId],
  );
  return rows.map(({ id, path, cursorLine, cursorCol }) =>
    createTab(id, path, { line: cursorLine, column: cursorCol }),
  );
}

export function storeTabs(database: AppDatabase, projectId: string, tabs: EditorTab[]): Promise<void> {
  const rows = tabs.map(({ id, path, cursor, isDirty }, order) => ({
    id,
    projectId,
    path,
    cursorLine: cursor.line,
    cursorCol: cursor.column,
    isDirty,
    order,
  }));
  return database.execute(
    { sql: 'DELETE FROM openFiles WHERE projectId = ?', parameters: [projectId] },
    createInsertStatement('openFiles', COLUMNS, rows),
  );
}
