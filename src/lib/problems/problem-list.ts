import { createStore } from 'zustand/vanilla';
import { isWithin, toProjectPath } from '../../protocol/paths';
import { type AppDatabase, createInsertStatement } from '../database/app-database';
import { EDITOR_WRITER_ID } from '../editor/buffer-storage';
import type { ChangeRecord } from '../files/change-log';
import type { Volume } from '../files/volume';
import { LINT_SOURCE } from './php-lint';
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

  /** Keeps the problems in step with their files. Returns a function that stops it. */
  watchVolume(volume: Volume, reportError: (error: unknown) => void): () => void {
    return volume.subscribe((records) => {
      for (const record of records) this.followChange(record, records).catch(reportError);
    });
  }

  async clearProblems(): Promise<void> {
    await this.database.execute({
      sql: 'DELETE FROM problems WHERE projectId = ?',
      parameters: [this.projectId],
    });
    await this.loadProblems();
  }

  /** Problems follow a renamed file and go with a deleted one. A syntax error goes when another writer changes its file. */
  private async followChange(record: ChangeRecord, operationRecords: ChangeRecord[]): Promise<void> {
    const path = toProjectPath(record.path);
    if (!path) return;
    const problems = this.store.getState().problems.filter(({ file }) => isWithin(file, path));
    if (record.isRelinked && !record.previousPath && problems.length > 0) {
      const renameTarget = operationRecords.find(({ previousPath }) => previousPath === record.path);
      await this.moveProblems(path, renameTarget && toProjectPath(renameTarget.path));
    } else if (
      record.writerId !== EDITOR_WRITER_ID &&
      problems.some(({ source }) => source === LINT_SOURCE)
    ) {
      await this.replaceProblems({ source: LINT_SOURCE, file: path }, []);
    }
  }

  /** Without `newPath`, the problems at or under `oldPath` are removed. */
  private async moveProblems(oldPath: string, newPath: string | undefined): Promise<void> {
    const condition = "projectId = ? AND instr(file || '/', ? || '/') = 1";
    await this.database.execute(
      newPath === undefined
        ? { sql: `DELETE FROM problems WHERE ${condition}`, parameters: [this.projectId, oldPath] }
        : {
            sql: `UPDATE problems SET file = ? || substr(file, length(?) + 1) WHERE ${condition}`,
            parameters: [newPath, oldPath, this.projectId, oldPath],
          },
    );
    await this.loadProblems();
  }
}
