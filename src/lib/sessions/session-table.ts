import { type AppDatabase, createInsertStatement } from '../database/app-database';
import { redactCredentials } from '../text/redact-credentials';
import type { RunSession } from './run-session';

const COLUMNS = ['id', 'projectId', 'kind', 'command', 'state', 'exitCode', 'startedAt', 'port'] as const;
const MAX_STORED_SESSION_COUNT = 200;

export function storeSession(database: AppDatabase, session: RunSession): Promise<void> {
  return database.execute(
    { sql: 'DELETE FROM runSessions WHERE id = ?', parameters: [session.id] },
    createInsertStatement('runSessions', COLUMNS, [
      { ...session, command: redactCredentials(session.command) },
    ]),
  );
}

/** Call at launch: no process outlives the app. */
export function closeStoredSessions(database: AppDatabase): Promise<void> {
  return database.execute(
    { sql: "UPDATE runSessions SET state = 'stopped' WHERE state IN ('idle', 'starting', 'running')" },
    {
      sql: 'DELETE FROM runSessions WHERE id NOT IN (SELECT id FROM runSessions ORDER BY startedAt DESC LIMIT ?)',
      parameters: [MAX_STORED_SESSION_COUNT],
    },
  );
}
