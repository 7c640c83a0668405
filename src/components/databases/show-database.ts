import { router } from 'expo-router';
import type { OpenDatabase } from '../../lib/databases/open-database';
import { isSqlitePath } from '../../lib/databases/sqlite-files';
import type { FileHandler } from '../editor/slots/file-handlers';

/** Takes the result of opening a database, which is undefined when the user has cancelled. */
export function showDatabase(database: OpenDatabase | undefined): void {
  if (database) router.navigate('/tools/databases/browse', { withAnchor: true });
}

export const openSqliteFile: FileHandler = async ({ workspace, path }) => {
  if (!isSqlitePath(path)) return false;
  showDatabase(await workspace.databases.openFile(path));
  return true;
};
