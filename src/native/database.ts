import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../lib/platform/sql-database';

export async function openNativeDatabase(): Promise<SqlConnection> {
  const database = await openDatabaseAsync('howdah.db');
  return {
    executeScript: (sql) => database.execAsync(sql),
    query: (sql, parameters) => database.getAllAsync(sql, parameters),
  };
}
