import { createStore } from 'zustand/vanilla';
import { type AppDatabase, createInsertStatement } from '../database/app-database';
import type { Finding, Problem } from './problem';

const COLUMNS = ['id', 'projectId', 'file', 'line', 'column', 'severity', 'source', 'message'] as const;

/** The problems that a report replaces: those of one tool, in one file or in all. */
export interface ProblemScope {
  source: string;
  file?: string;
}

/** The problems of one project, ordered by file and position. */
export class ProblemList {
  readonly store = createStore<{ problems: Problem[] }>(() => ({ problems: [] }));

  constructor(
    private readonly projectId: string,
    private readonly database: AppDatabase,
    private readonly createUuid: () => string,
  ) {}

  async loadProblems(): Promise<void> {
    const problems = await this.database.query<Problem>(
      'SELECT * FROM problems WHERE projectId = ? ORDER BY file, line, "column"',
      [this.projectId],
    );
    this.store.setState({ problems });
  }

  async replaceProblems({ source, file }: ProblemScope, findings: Finding[]): Promise<void> {
    const { projectId } = this;
    const problems = findings.map((finding) => ({ ...finding, id: this.createUuid(), projectId, source }));
    await this.database.execute(
      {
        sql: 'DELETE FROM problems WHERE projectId = ? AND source = ? AND file = coalesce(?, file)',
        parameters: [projectId, source, file ?? null],
      },
      createInsertStatement('problems', COLUMNS, problems),
    );
    await this.loadProblems();
  }

  async clearProblems(): Promise<void> {
    await this.database.execute({
      sql: 'DELETE FROM problems WHERE projectId = ?',
      parameters: [this.projectId],
    });
    await this.loadProblems();
  }
}
