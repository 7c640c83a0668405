import { createStore } from 'zustand/vanilla';
import type { SshAppFunctions, SshKeyFunctions, SshKeyPair } from '../../protocol/ssh';
import type { AppDatabase } from '../database/app-database';
import type { PromptService } from '../feedback/prompt-service';
import type { Device } from '../platform/platform';
import type { Credential, HttpsToken, SshKey } from './credential';
import {
  GENERATED_KEY_SCHEMA,
  type GeneratedKeyValues,
  IMPORTED_KEY_SCHEMA,
  type ImportedKeyValues,
  TOKEN_SCHEMA,
  type TokenValues,
} from './credential-forms';
import { deleteCredentialRow, insertCredential, selectCredentials } from './credential-table';
import { KnownHosts } from './known-hosts';
import { getTokenHost } from './token-host';

/** Basic authentication needs a user name, and most Git hosts accept any with a token. */
const DEFAULT_TOKEN_USERNAME = 'x-token-auth';

/** HTTPS tokens and SSH keys. A secret leaves secure storage only for the operation that needs it. */
export class CredentialService {
  /** The oldest credential is first. */
  readonly store = createStore<{ credentials: Credential[] }>(() => ({ credentials: [] }));
  readonly knownHosts: KnownHosts;

  constructor(
    private readonly device: Pick<Device, 'secrets' | 'createUuid'>,
    private readonly database: AppDatabase,
    private readonly keyProgram: SshKeyFunctions,
    prompts: PromptService,
  ) {
    this.knownHosts = new KnownHosts(database, prompts);
  }

  async loadCredentials(): Promise<void> {
    this.store.setState({ credentials: await selectCredentials(this.database) });
    await this.knownHosts.loadHosts();
  }

  findCredential(credentialId: string | undefined): Credential | undefined {
    return this.store.getState().credentials.find(({ id }) => id === credentialId);
  }

  async addToken(input: TokenValues): Promise<HttpsToken> {
    const { host, username, token, label } = await TOKEN_SCHEMA.validate(input);
    const credential = {
      ...this.createIdentity(),
      kind: 'httpsToken' as const,
      label: label || host,
      host,
      username,
    };
    await this.storeCredential(credential, token);
    return credential;
  }

  async generateSshKey(input: GeneratedKeyValues): Promise<SshKey> {
    const { label } = await GENERATED_KEY_SCHEMA.validate(input);
    return this.addSshKey(label, await this.keyProgram.generateKey());
  }

  /** Rejects with `KeyImportError`. The key is stored decrypted, and the passphrase is not stored. */
  async importSshKey(input: ImportedKeyValues): Promise<SshKey> {
    const { label, privateKey, passphrase } = await IMPORTED_KEY_SCHEMA.validate(input);
    return this.addSshKey(label, await this.keyProgram.importKey(privateKey, passphrase));
  }

  /** The secret goes first, so that a failure leaves a row from which the user can try again. */
  async deleteCredential({ id, secretRef }: Credential): Promise<void> {
    await this.device.secrets.deleteSecret(secretRef);
    await deleteCredentialRow(this.database, id);
    await this.loadCredentials();
  }

  /**
   * Returns the login for one request. Returns undefined unless the credential is a token for the host of `url`,
   * so call it again after each redirect.
   */
  async readHttpsLogin(
    credentialId: string | undefined,
    url: string,
  ): Promise<{ username: string; password: string } | undefined> {
    const credential = this.findCredential(credentialId);
    if (credential?.kind !== 'httpsToken' || credential.host !== getTokenHost(url)) return undefined;
    const password = await this.device.secrets.getSecret(credential.secretRef);
    if (password === undefined) return undefined;
    return { username: credential.username || DEFAULT_TOKEN_USERNAME, password };
  }

  /** Returns the functions that `connectToProgram` gives a program so that it can use this one key. */
  createSshFunctions(credentialId: string | undefined): SshAppFunctions {
    return {
      verifyHostKey: (endpoint, hostKey) => this.knownHosts.verifyHostKey(endpoint, hostKey),
      getPrivateKey: async () => {
        const credential = this.findCredential(credentialId);
        return credential?.kind === 'sshKey'
          ? this.device.secrets.getSecret(credential.secretRef)
          : undefined;
      },
    };
  }

  private async addSshKey(
    label: string,
    { privateKey, publicKey, fingerprint }: SshKeyPair,
  ): Promise<SshKey> {
    const credential = { ...this.createIdentity(), kind: 'sshKey' as const, label, publicKey, fingerprint };
    await this.storeCredential(credential, privateKey);
    return credential;
  }

  private createIdentity(): Pick<Credential, 'id' | 'secretRef'> {
    const id = this.device.createUuid();
    return { id, secretRef: `credential.${id}` };
  }

  private async storeCredential(credential: Credential, secret: string): Promise<void> {
    await this.device.secrets.setSecret(credential.secretRef, secret);
    try {
      await insertCredential(this.database, credential);
    } catch (error) {
      await this.device.secrets.deleteSecret(credential.secretRef);
      throw error;
    }
    await this.loadCredentials();
  }
}
