import { ICU_DATA_VERSION } from '../../protocol/runtimes';
import { type AppDatabase, createInsertStatement } from '../database/app-database';
import type { Runtime } from './runtime';

/** Returns the newest PHP first, and the ICU data last. */
export function selectRuntimes(database: AppDatabase): Promise<Runtime[]> {
  return database.query<Runtime>('SELECT * FROM runtimes ORDER BY version = ?, version DESC', [
    ICU_DATA_VERSION,
  ]);
}

export function replaceRuntimes(database: AppDatabase, runtimes: Runtime[]): Promise<void> {
  return database.execute(
    { sql: 'DELETE FROM runtimes' },
    createInsertStatement('runtimes', ['version', 'state', 'sizeBytes', 'installPath'], runtimes),
  );
}
