export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

/** One SQLite connection. Transactions are the caller's concern: see `AppDatabase`. */
export interface SqlConnection {
  /** Runs any number of statements, without parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns its rows. */
  query(sql: string, parameters: SqlValue[]): Promise<unknown[]>;
}
