import { type AppDatabase, createInsertStatement } from '../database/app-database';
import { type Runtime, RUNTIME_ABI_VERSION } from './runtime';

const COLUMNS = ['version', 'state', 'sizeBytes', 'installPath'] as const;

/** Leaves out the runtimes that were built for another engine. */
export function selectRuntimes(database: AppDatabase): Promise<Runtime[]> {
  return database.query<Runtime>(`SELECT ${COLUMNS.join(', ')} FROM runtimes WHERE abiVersion = ?`, [
    RUNTIME_ABI_VERSION,
  ]);
}

export function replaceRuntimes(database: AppDatabase, runtimes: Runtime[]): Promise<void> {
  const rows = runtimes.map((runtime) => ({ ...runtime, abiVersion: RUNTIME_ABI_VERSION }));
  return database.execute(
    { sql: 'DELETE FROM runtimes' },
    createInsertStatement('runtimes', [...COLUMNS, 'abiVersion'], rows),
  );
}
