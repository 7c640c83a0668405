import { rmSync } from 'node:fs';
import { Database } from 'node-sqlite3-wasm';
import type { SqlConnection } from '../../src/lib/platform/sql-database';

export interface NodeSqlConnection extends SqlConnection {
  close(): void;
}

/** Without `databasePath`, the database is in memory. */
export function openNodeDatabase(databasePath?: string): NodeSqlConnection {
  // node-sqlite3-wasm 0.8 locks with a directory, which a killed process leaves behind.
  if (databasePath) rmSync(`${databasePath}.lock`, { recursive: true, force: true });
  const database = new Database(databasePath);
  // It has no shared memory either, so WAL mode needs an exclusive lock.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  return {
    executeScript: async (sql) => database.exec(sql),
    query: async (sql, parameters) => database.all(sql, parameters),
    close: () => database.close(),
  };
}
