import type { AppDatabase } from '../database/app-database';

const MAX_PROGRAM_COUNT = 16;

/** The files that each of a volume's programs read when it last ran. A program is named by the first file it reads. */
export class ReadHistory {
  constructor(
    private readonly database: AppDatabase,
    private readonly rootPath: string,
  ) {}

  async getPaths(firstPath: string): Promise<string[]> {
    const [row] = await this.database.query<{ paths: string }>(
      'SELECT paths FROM readHistory WHERE rootPath = ? AND firstPath = ?',
      [this.rootPath, firstPath],
    );
    return row ? (JSON.parse(row.paths) as string[]) : [];
  }

  storePaths(firstPath: string, paths: string[]): Promise<void> {
    return this.database.execute(
      {
        sql: 'REPLACE INTO readHistory (rootPath, firstPath, paths) VALUES (?, ?, ?)',
        parameters: [this.rootPath, firstPath, JSON.stringify(paths)],
      },
      {
        sql: `DELETE FROM readHistory WHERE rowid IN
          (SELECT rowid FROM readHistory WHERE rootPath = ? ORDER BY rowid DESC LIMIT -1 OFFSET ?)`,
        parameters: [this.rootPath, MAX_PROGRAM_COUNT],
      },
    );
  }
}
