import { type AppDatabase, createInsertStatement } from '../database/app-database';
import type { Credential } from './credential';

const SHARED_COLUMNS = ['id', 'kind', 'label', 'secretRef'] as const;

/** Returns the oldest credential first. */
export function selectCredentials(database: AppDatabase): Promise<Credential[]> {
  return database.query('SELECT * FROM credentials ORDER BY rowid');
}

export function insertCredential(database: AppDatabase, credential: Credential): Promise<void> {
  return database.execute(
    credential.kind === 'sshKey'
      ? createInsertStatement('credentials', [...SHARED_COLUMNS, 'publicKey', 'fingerprint'], [credential])
      : createInsertStatement('credentials', [...SHARED_COLUMNS, 'host', 'username'], [credential]),
  );
}

export function deleteCredentialRow(database: AppDatabase, credentialId: string): Promise<void> {
  return database.execute({ sql: 'DELETE FROM credentials WHERE id = ?', parameters: [credentialId] });
}
