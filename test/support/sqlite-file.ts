import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Database } from 'node-sqlite3-wasm';
import { createTemporaryDirectory } from './temporary-files';

/** Runs `script` outside the engine, on the SQLite file at `filePath`. */
export function runSqliteScript(filePath: string, script: string): void {
  const database = new Database(filePath);
  database.exec(script);
  database.close();
}

/** Returns the content of a new SQLite file. */
export function buildSqliteFile(script: string): Buffer {
  const filePath = path.join(createTemporaryDirectory(), 'built.sqlite');
  runSqliteScript(filePath, script);
  return readFileSync(filePath);
}
