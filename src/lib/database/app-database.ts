import { TaskQueue } from '../async/task-queue';
import type { SqlConnection, SqlStatement, SqlValue } from '../platform/sql-database';
import { MIGRATIONS } from './migrations';

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database version ${storedVersion} is newer than the supported version ${supportedVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

/** The on-device database. Calls run one at a time, so no statement joins another caller's transaction. */
export class AppDatabase {
  private readonly queue = new TaskQueue();

  private constructor(private readonly connection: SqlConnection) {}

  static async open(
    connection: SqlConnection,
    migrations: readonly string[] = MIGRATIONS,
  ): Promise<AppDatabase> {
    await connection.executeScript(
      'PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL; PRAGMA foreign_keys = ON;',
    );
    const database = new AppDatabase(connection);
    await database.applyMigrations(migrations);
    return database;
  }

  query<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return this.queue.enqueue(() => this.connection.query(sql, parameters) as Promise<Row[]>);
  }

  /** Applies all of `statements` or none. */
  execute(...statements: SqlStatement[]): Promise<void> {
    return this.runTransaction(async () => {
      for (const { sql, parameters = [] } of statements) await this.connection.query(sql, parameters);
    });
  }

  private async applyMigrations(migrations: readonly string[]): Promise<void> {
    const [row] = await this.query<{ user_version: number }>('PRAGMA user_version');
    const storedVersion = row?.user_version ?? 0;
    if (storedVersion > migrations.length) throw new NewerDatabaseError(storedVersion, migrations.length);

    for (const [index, script] of migrations.entries()) {
      if (index < storedVersion) continue;
      await this.runTransaction(() =>
        this.connection.executeScript(`${script}; PRAGMA user_version = ${index + 1};`),
      );
    }
  }

  private runTransaction(runStatements: () => Promise<void>): Promise<void> {
    return this.queue.enqueue(async () => {
      await this.connection.executeScript('BEGIN');
      try {
        await runStatements();
        await this.connection.executeScript('COMMIT');
      } catch (error) {
        // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails too.
        await Promise.allSettled([this.connection.executeScript('ROLLBACK')]);
        throw error;
      }
    });
  }
}

/**
 * Builds one INSERT for any number of rows, whose property names are column names. `table` and `columns` are
 * identifiers from the source code; the rows travel as one bound JSON parameter.
 */
export function createInsertStatement<Row extends object>(
  table: string,
  columns: readonly (keyof Row & string)[],
  rows: readonly Row[],
): SqlStatement {
  const columnList = columns.map((column) => `"${column}"`).join(', ');
  const valueList = columns.map((column) => `value ->> '${column}'`).join(', ');
  return {
    sql: `INSERT INTO ${table} (${columnList}) SELECT ${valueList} FROM json_each(?)`,
    parameters: [JSON.stringify(rows, [...columns])],
  };
}
