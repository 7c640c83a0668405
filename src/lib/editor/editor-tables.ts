import { type AppDatabase, createInsertStatement } from '../database/app-database';
import type { SqlStatement } from '../platform/sql-database';
import type { Draft } from './draft';
import { createTab } from './editor-tab';
import type { EditorState } from './tab-list';
import type { Encoding } from './text-encoding';

interface OpenFileRow {
  id: string;
  path: string;
  cursorLine: number;
  cursorCol: number;
  encoding: Encoding | null;
}

export interface StoredEditor extends Omit<EditorState, 'activePath'> {
  draftsByTabId: Map<string, Draft>;
}

const OPEN_FILE_COLUMNS = [
  'id',
  'projectId',
  'path',
  'cursorLine',
  'cursorCol',
  'isDirty',
  'order',
  'encoding',
] as const;

export async function selectStoredEditor(database: AppDatabase, projectId: string): Promise<StoredEditor> {
  const selectRows = <Row>(sql: string): Promise<Row[]> => database.query<Row>(sql, [projectId]);
  const [openFiles, recentFiles, drafts] = await Promise.all([
    selectRows<OpenFileRow>('SELECT * FROM openFiles WHERE projectId = ? ORDER BY "order"'),
    selectRows<{ path: string }>('SELECT path FROM recentFiles WHERE projectId = ? ORDER BY "order"'),
    selectRows<{ tabId: string; json: string }>('SELECT tabId, json FROM drafts WHERE projectId = ?'),
  ]);
  return {
    tabs: openFiles.map(({ id, path, cursorLine, cursorCol, encoding }) => ({
      ...createTab(id, path, { line: cursorLine, column: cursorCol }),
      chosenEncoding: encoding ?? undefined,
    })),
    recentPaths: recentFiles.map(({ path }) => path),
    draftsByTabId: new Map(drafts.map(({ tabId, json }) => [tabId, JSON.parse(json) as Draft])),
  };
}

/** Writes the drafts in `draftsByTabId`, keeps the other drafts of dirty tabs, and deletes the rest. */
export function storeEditor(
  database: AppDatabase,
  projectId: string,
  { tabs, recentPaths, draftsByTabId }: StoredEditor,
): Promise<void> {
  const openFiles = tabs.map(({ id, path, cursor, isDirty, chosenEncoding }, order) => ({
    id,
    projectId,
    path,
    cursorLine: cursor.line,
    cursorCol: cursor.column,
    isDirty,
    order,
    encoding: chosenEncoding,
  }));
  const recentFiles = recentPaths.map((path, order) => ({ projectId, path, order }));
  const dirtyTabIds = tabs.flatMap(({ id, isDirty }) => (isDirty ? [id] : []));
  const draftWrites = [...draftsByTabId].map(([tabId, draft]): SqlStatement => ({
    sql: 'INSERT OR REPLACE INTO drafts (tabId, projectId, json) VALUES (?, ?, ?)',
    parameters: [tabId, projectId, JSON.stringify(draft)],
  }));

  return database.execute(
    { sql: 'DELETE FROM openFiles WHERE projectId = ?', parameters: [projectId] },
    createInsertStatement('openFiles', OPEN_FILE_COLUMNS, openFiles),
    { sql: 'DELETE FROM recentFiles WHERE projectId = ?', parameters: [projectId] },
    createInsertStatement('recentFiles', ['projectId', 'path', 'order'], recentFiles),
    {
      sql: 'DELETE FROM drafts WHERE projectId = ? AND tabId NOT IN (SELECT value FROM json_each(?))',
      parameters: [projectId, JSON.stringify(dirtyTabIds)],
    },
    ...draftWrites,
  );
}
