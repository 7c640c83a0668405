import type { AppDatabase } from '../database/app-database';
import { redactCredentials } from '../text/redact-credentials';

const MAX_LINE_COUNT = 500;

/** The command lines of one project. It never holds the credentials of a URL. */
export class CommandHistory {
  /** The oldest is first, and none occurs twice. */
  lines: readonly string[] = [];

  constructor(
    private readonly database: AppDatabase,
    private readonly projectId: string,
  ) {}

  async loadLines(): Promise<void> {
    const rows = await this.database.query<{ line: string }>(
      'SELECT line FROM commandHistory WHERE projectId = ? ORDER BY id',
      [this.projectId],
    );
    this.lines = rows.map(({ line }) => line);
  }

  /** As in bash, a line that starts with a space is not recorded. */
  async addLine(typedLine: string): Promise<void> {
    if (typedLine.startsWith(' ')) return;
    const line = redactCredentials(typedLine.trimEnd());
    const { projectId } = this;
    this.lines = [...this.lines.filter((otherLine) => otherLine !== line), line].slice(-MAX_LINE_COUNT);
    await this.database.execute(
      {
        sql: 'INSERT OR REPLACE INTO commandHistory (projectId, line) VALUES (?, ?)',
        parameters: [projectId, line],
      },
      {
        sql: `DELETE FROM commandHistory WHERE id IN
              (SELECT id FROM commandHistory WHERE projectId = ? ORDER BY id DESC LIMIT -1 OFFSET ?)`,
        parameters: [projectId, MAX_LINE_COUNT],
      },
    );
  }
}
