import { type AppDatabase, createInsertStatement } from '../database/app-database';
import type { Breakpoint } from './breakpoint';
import type { DebugSettingsState } from './debug-settings';

export async function selectDebugSettings(
  database: AppDatabase,
  projectId: string,
): Promise<DebugSettingsState> {
  const breakpointRows = await database.query<Omit<Breakpoint, 'isEnabled'> & { isEnabled: number }>(
    'SELECT id, path, line, isEnabled, condition FROM breakpoints WHERE projectId = ? ORDER BY rowid',
    [projectId],
  );
  const [settingsRow] = await database.query<{ breaksOnExceptions: number; watches: string }>(
    'SELECT breaksOnExceptions, watches FROM debugSettings WHERE projectId = ?',
    [projectId],
  );
  return {
    breakpoints: breakpointRows.map((row) => ({ ...row, isEnabled: row.isEnabled === 1 })),
    breaksOnExceptions: settingsRow?.breaksOnExceptions === 1,
    watches: JSON.parse(settingsRow?.watches ?? '[]') as string[],
  };
}

export function storeDebugSettings(
  database: AppDatabase,
  projectId: string,
  { breakpoints, breaksOnExceptions, watches }: DebugSettingsState,
): Promise<void> {
  return database.execute(
    { sql: 'DELETE FROM breakpoints WHERE projectId = ?', parameters: [projectId] },
    createInsertStatement(
      'breakpoints',
      ['id', 'projectId', 'path', 'line', 'isEnabled', 'condition'],
      breakpoints.map((breakpoint) => ({ ...breakpoint, projectId })),
    ),
    {
      sql: 'REPLACE INTO debugSettings (projectId, breaksOnExceptions, watches) VALUES (?, ?, ?)',
      parameters: [projectId, Number(breaksOnExceptions), JSON.stringify(watches)],
    },
  );
}
