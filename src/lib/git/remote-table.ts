// The credential of each remote. The remotes themselves are those of `.git/config`.
import type { GitRemote } from '../../protocol/git';
import type { AppDatabase } from '../database/app-database';

/** A row counts only while its URL is the remote's, so that an edited config cannot redirect a credential. */
export async function selectCredentialId(
  database: AppDatabase,
  rootPath: string,
  url: string,
): Promise<string | undefined> {
  const [row] = await database.query<{ credentialId: string }>(
    `SELECT credentialId FROM gitRemotes JOIN projects ON projects.id = projectId
     WHERE rootPath = ? AND url = ? AND credentialId IS NOT NULL`,
    [rootPath, url],
  );
  return row?.credentialId;
}

export function storeRemote(
  database: AppDatabase,
  projectId: string,
  { name, url }: GitRemote,
  credentialId: string | undefined,
): Promise<void> {
  return database.execute({
    sql: 'INSERT OR REPLACE INTO gitRemotes VALUES (?, ?, ?, (SELECT id FROM credentials WHERE id = ?))',
    parameters: [projectId, name, url, credentialId ?? null],
  });
}

export function deleteRemote(database: AppDatabase, projectId: string, name: string): Promise<void> {
  return database.execute({
    sql: 'DELETE FROM gitRemotes WHERE projectId = ? AND name = ?',
    parameters: [projectId, name],
  });
}
