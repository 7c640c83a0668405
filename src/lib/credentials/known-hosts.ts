import { createStore } from 'zustand/vanilla';
import { DEFAULT_SSH_PORT, type SshEndpoint, type SshPublicKey } from '../../protocol/ssh';
import { TaskQueue } from '../async/task-queue';
import { type AppDatabase, createInsertStatement } from '../database/app-database';
import type { PromptService } from '../feedback/prompt-service';
import { getKeyType } from './credential';
import { HostKeyChangedError, HostKeyRejectedError } from './errors';

export type KnownHost = SshEndpoint & SshPublicKey;

export function formatEndpoint({ host, port }: SshEndpoint): string {
  return port === DEFAULT_SSH_PORT ? host : `${host}:${port}`;
}

/** The SSH host keys that the user has accepted: one for each host and port. */
export class KnownHosts {
  readonly store = createStore<{ hosts: KnownHost[] }>(() => ({ hosts: [] }));
  /** Two connections to one new host ask once. */
  private readonly verificationQueue = new TaskQueue();

  constructor(
    private readonly database: AppDatabase,
    private readonly prompts: PromptService,
  ) {}

  async loadHosts(): Promise<void> {
    const hosts = await this.database.query<KnownHost>('SELECT * FROM knownHosts ORDER BY host, port');
    this.store.setState({ hosts });
  }

  /** Asks the user on first contact. Rejects with `HostKeyRejectedError` or `HostKeyChangedError`. */
  verifyHostKey({ host, port }: SshEndpoint, { publicKey, fingerprint }: SshPublicKey): Promise<void> {
    const presented = { host: host.toLowerCase(), port, publicKey, fingerprint };
    return this.verificationQueue.enqueue(async () => {
      const stored = this.store
        .getState()
        .hosts.find((knownHost) => knownHost.host === presented.host && knownHost.port === port);
      if (!stored) await this.confirmFirstContact(presented);
      else if (stored.publicKey !== publicKey) await this.refuseChangedKey(stored, presented);
    });
  }

  async forgetHost({ host, port }: KnownHost): Promise<void> {
    await this.database.execute({
      sql: 'DELETE FROM knownHosts WHERE host = ? AND port = ?',
      parameters: [host, port],
    });
    await this.loadHosts();
  }

  private async confirmFirstContact(presented: KnownHost): Promise<void> {
    const answer = await this.prompts.askUser({
      title: `Trust ${formatEndpoint(presented)}?`,
      message:
        'This is your first connection to this server. Accept only if the fingerprint matches the one that its owner publishes.',
      details: [{ label: `${getKeyType(presented)} fingerprint`, text: presented.fingerprint }],
      choices: [{ answer: 'accept', label: 'Accept and connect', variant: 'primary' }],
    });
    if (!answer) throw new HostKeyRejectedError(presented.host);
    await this.database.execute(
      createInsertStatement('knownHosts', ['host', 'port', 'publicKey', 'fingerprint'], [presented]),
    );
    await this.loadHosts();
  }

  /** No answer lets this connection go on. After Forget, the next one is a first contact. */
  private async refuseChangedKey(stored: KnownHost, presented: KnownHost): Promise<never> {
    const answer = await this.prompts.askUser({
      title: `The key of ${formatEndpoint(stored)} has changed`,
      message:
        'Howdah blocked the connection, because someone may be posing as this server. Forget the old key only if the server’s owner confirms the new one.',
      details: [
        { label: 'Key that you accepted', text: stored.fingerprint },
        { label: 'Key sent now', text: presented.fingerprint },
      ],
      choices: [{ answer: 'forget', label: 'Forget the old key', variant: 'destructive' }],
    });
    if (answer) await this.forgetHost(stored);
    throw new HostKeyChangedError(stored.host);
  }
}
