import { createStore } from 'zustand/vanilla';
import type { AppDatabase } from '../database/app-database';
import type { Device, SecretStore } from '../platform/platform';
import { CONNECTION_SCHEMA, type ConnectionValues } from './connection-form';

export interface SavedConnection extends Omit<ConnectionValues, 'password'> {
  id: string;
  /** The key of the password in secure storage. */
  passwordRef: string;
}

type ConnectionRow = Omit<SavedConnection, 'port' | 'sshPort' | 'sshTunnel' | 'sshCredentialId'> & {
  port: number | '';
  sshPort: number | '';
  sshTunnel: number;
  sshCredentialId: string | null;
};

/** A trigger records the password of each deleted connection, also when its project is deleted. */
export async function eraseDeletedPasswords(database: AppDatabase, secrets: SecretStore): Promise<void> {
  const rows = await database.query<{ passwordRef: string }>('SELECT passwordRef FROM deletedPasswords');
  for (const { passwordRef } of rows) {
    await secrets.deleteSecret(passwordRef);
    await database.execute({
      sql: 'DELETE FROM deletedPasswords WHERE passwordRef = ?',
      parameters: [passwordRef],
    });
  }
}

/** The saved connections of one project. */
export class ConnectionStore {
  readonly store = createStore<{ connections: SavedConnection[] }>(() => ({ connections: [] }));

  constructor(
    private readonly projectId: string,
    private readonly database: AppDatabase,
    private readonly device: Pick<Device, 'secrets' | 'createUuid'>,
  ) {}

  async loadConnections(): Promise<void> {
    const rows = await this.database.query<ConnectionRow>(
      'SELECT * FROM dbConnections WHERE projectId = ? ORDER BY "database", host',
      [this.projectId],
    );
    const connections = rows.map((row) => ({
      ...row,
      port: String(row.port),
      sshPort: String(row.sshPort),
      sshTunnel: row.sshTunnel === 1,
      sshCredentialId: row.sshCredentialId ?? '',
    }));
    this.store.setState({ connections });
  }

  async readValues(connection: SavedConnection): Promise<ConnectionValues> {
    const password = (await this.device.secrets.getSecret(connection.passwordRef)) ?? '';
    return CONNECTION_SCHEMA.cast({ ...connection, password }, { stripUnknown: true });
  }

  /** Without `id`, adds a connection. The row is written first, so that no password is stored without one. */
  async saveConnection(input: ConnectionValues, id: string = this.device.createUuid()): Promise<void> {
    const { password, ...values } = await CONNECTION_SCHEMA.validate(input, { stripUnknown: true });
    const row = {
      ...values,
      id,
      projectId: this.projectId,
      passwordRef: `database.${id}`,
      sshTunnel: Number(values.sshTunnel),
      sshCredentialId: values.sshCredentialId || null,
    };
    const columns = Object.keys(row).map((column) => `"${column}"`);
    const placeholders = columns.map((_, index) => `?${index + 1}`).join(', ');
    await this.database.execute({
      sql: `INSERT INTO dbConnections (${columns.join(', ')}) VALUES (${placeholders})
            ON CONFLICT (id) DO UPDATE SET (${columns.join(', ')}) = (${placeholders})`,
      parameters: Object.values(row),
    });
    await this.device.secrets.setSecret(row.passwordRef, password);
    await this.loadConnections();
  }

  async deleteConnection(id: string): Promise<void> {
    await this.database.execute({ sql: 'DELETE FROM dbConnections WHERE id = ?', parameters: [id] });
    await this.loadConnections();
    await eraseDeletedPasswords(this.database, this.device.secrets);
  }
}
