import type { AppDatabase } from '../database/app-database';

export interface HistoryEntry {
  script: string;
  ranAt: number;
}

const MAX_ENTRY_COUNT = 50;

/** The scripts that were run in one project's SQL console. */
export class QueryHistory {
  constructor(
    private readonly projectId: string,
    private readonly database: AppDatabase,
  ) {}

  /** Returns the latest entry first. */
  readonly readEntries = (): Promise<HistoryEntry[]> =>
    this.database.query('SELECT script, ranAt FROM queryHistory WHERE projectId = ? ORDER BY rowid DESC', [
      this.projectId,
    ]);

  addEntry(script: string): Promise<void> {
    return this.database.execute(
      {
        sql: 'INSERT OR REPLACE INTO queryHistory VALUES (?, ?, ?)',
        parameters: [this.projectId, script, Date.now()],
      },
      {
        sql: `DELETE FROM queryHistory WHERE rowid IN
              (SELECT rowid FROM queryHistory WHERE projectId = ? ORDER BY rowid DESC LIMIT -1 OFFSET ?)`,
        parameters: [this.projectId, MAX_ENTRY_COUNT],
      },
    );
  }
}
