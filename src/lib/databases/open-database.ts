import { createStore } from 'zustand/vanilla';
import type { PromptService } from '../feedback/prompt-service';
import { type ConnectionValues, getDatabaseName } from './connection-form';
import { DatabaseConnection } from './database-connection';
import type { DriverDependencies } from './driver';
import type { QueryHistory } from './query-history';
import { readTables, type Table } from './schema';
import { SqlConsole } from './sql-console';
import { TableBrowser } from './table-browser';

interface OpenDatabaseState {
  /** Absent until the first connection has succeeded. */
  tables?: Table[];
  /** Why the tables did not load. */
  error?: unknown;
}

/** The database on screen. Its table browser and its console share one connection. */
export class OpenDatabase {
  readonly store = createStore<OpenDatabaseState>(() => ({}));
  readonly name: string;
  readonly connection: DatabaseConnection;
  readonly sqlConsole: SqlConsole;
  /** Of the table that was opened last. */
  browser: TableBrowser | undefined;

  constructor(
    readonly values: ConnectionValues,
    dependencies: DriverDependencies,
    history: QueryHistory,
    private readonly prompts: PromptService,
  ) {
    this.name = getDatabaseName(values);
    this.connection = new DatabaseConnection(values, dependencies);
    this.sqlConsole = new SqlConsole(this.connection, this.name, history, prompts);
  }

  /** Reports a failure in the store. */
  async loadTables(): Promise<void> {
    this.store.setState({ error: undefined });
    try {
      this.store.setState({ tables: await readTables(this.connection), error: undefined });
    } catch (error) {
      this.store.setState({ error });
    }
  }

  /** Sets `browser` at once, and resolves when its first page has loaded or failed. */
  async openTable(table: Table): Promise<TableBrowser> {
    const browser = new TableBrowser(this.connection, table);
    this.browser = browser;
    await browser.reloadPage();
    return browser;
  }

  /** Resolves to false when the user wants to keep an open transaction. */
  async confirmDisconnection(): Promise<boolean> {
    if (!this.connection.store.getState().isInTransaction) return true;
    const answer = await this.prompts.askUser({
      title: 'Roll back the open transaction?',
      message: `Its changes to “${this.name}” will be lost. To keep them, run COMMIT first.`,
      choices: [{ answer: 'rollBack', label: 'Roll back', variant: 'destructive' }],
    });
    return answer !== undefined;
  }
}
