import type { Base64 } from '../../protocol/files';
import type { GitHttpRequest, UrlLogin } from '../../protocol/git';
import { createUnreachableError, GitError } from '../../protocol/git-error';
import type { Credential } from '../credentials/credential';
import type { CredentialService } from '../credentials/credential-service';
import { getTokenHost } from '../credentials/token-host';
import { encodeText } from '../encoding/base64';
import type { PromptService } from '../feedback/prompt-service';
import { assertOnline } from '../platform/offline-error';
import type { HttpResponse, Network } from '../platform/platform';
import { storeUrlLogin } from './remote-credentials';

interface Dependencies {
  network: Network;
  credentials: CredentialService;
  prompts: PromptService;
  findCredential: (remoteUrl: string) => Promise<Credential | undefined>;
  /** False when the project's own code has started the process. */
  isTrusted: boolean;
}

const UNAUTHORIZED_STATUS = 401;

/** The network and the credentials of one Git process. A token never enters the process. */
export class RemoteAccess {
  private readonly credentialIdsByRemoteUrl = new Map<string, string | undefined>();
  /** The hosts that have asked for a login. No other gets one. */
  private readonly challengingHosts = new Set<string>();
  /** The logins that project code has put into URLs. They are its own, so they are used but not stored. */
  private readonly unstoredLoginsByHost = new Map<string, UrlLogin>();
  private openResponse: { host: string; response: HttpResponse } | undefined;
  private isClosed = false;

  constructor(private readonly dependencies: Dependencies) {}

  async storeLogin(remoteUrl: string, login: UrlLogin): Promise<void> {
    const { credentials, isTrusted } = this.dependencies;
    if (isTrusted)
      this.credentialIdsByRemoteUrl.set(remoteUrl, (await storeUrlLogin(credentials, remoteUrl, login)).id);
    else this.unstoredLoginsByHost.set(new URL(remoteUrl).host, login);
  }

  async getPrivateKey(remoteUrl: string): Promise<string | undefined> {
    return this.dependencies.credentials
      .createSshFunctions(await this.obtainCredentialId(remoteUrl))
      .getPrivateKey();
  }

  async sendHttpRequest(request: GitHttpRequest): Promise<Pick<HttpResponse, 'status' | 'headers'>> {
    const host = getTokenHost(request.url);
    if (host === undefined)
      throw new GitError('Git needs an https:// address, because http:// is not encrypted.');
    await this.cancelResponse();

    const hasChallenged = this.challengingHosts.has(host);
    const headers = {
      ...request.headers,
      ...(hasChallenged && (await this.createLoginHeader(request, host))),
    };
    const response = await this.dependencies.network
      .fetch({ ...request, headers })
      .catch(() => this.rejectAsUnreachable(host));
    this.openResponse = { host, response };
    if (this.isClosed) {
      await this.cancelResponse();
    } else if (response.status === UNAUTHORIZED_STATUS && !hasChallenged) {
      this.challengingHosts.add(host);
      return this.sendHttpRequest(request);
    }
    return { status: response.status, headers: response.headers };
  }

  async readHttpChunk(): Promise<Base64 | null> {
    if (!this.openResponse) return null;
    const { host, response } = this.openResponse;
    return (await response.readChunk().catch(() => this.rejectAsUnreachable(host))) ?? null;
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.cancelResponse();
  }

  private async rejectAsUnreachable(host: string): Promise<never> {
    await assertOnline(this.dependencies.network);
    throw createUnreachableError(host);
  }

  /** Cancelling fails only for a response that has failed already. */
  private async cancelResponse(): Promise<void> {
    await Promise.allSettled([this.openResponse?.response.cancel()]);
    this.openResponse = undefined;
  }

  private async createLoginHeader(
    { remoteUrl, url }: GitHttpRequest,
    host: string,
  ): Promise<Record<string, string>> {
    const unstoredLogin = this.unstoredLoginsByHost.get(host);
    const login = unstoredLogin
      ? { username: unstoredLogin.username, password: unstoredLogin.token }
      : await this.dependencies.credentials.readHttpsLogin(await this.obtainCredentialId(remoteUrl), url);
    return login ? { Authorization: `Basic ${encodeText(`${login.username}:${login.password}`)}` } : {};
  }

  private async obtainCredentialId(remoteUrl: string): Promise<string | undefined> {
    if (!this.credentialIdsByRemoteUrl.has(remoteUrl)) {
      const credential = await this.dependencies.findCredential(remoteUrl);
      const isPermitted =
        credential && (this.dependencies.isTrusted || (await this.askPermission(credential, remoteUrl)));
      this.credentialIdsByRemoteUrl.set(remoteUrl, isPermitted ? credential.id : undefined);
    }
    return this.credentialIdsByRemoteUrl.get(remoteUrl);
  }

  private async askPermission({ label }: Credential, remoteUrl: string): Promise<boolean> {
    const answer = await this.dependencies.prompts.askUser({
      title: `Let a PHP program use “${label}”?`,
      message:
        'A PHP program has started Git, which needs your credential to read or change this repository.',
      details: [{ label: 'Repository', text: remoteUrl }],
      choices: [{ answer: 'allow', label: 'Allow once', variant: 'primary' }],
    });
    return answer !== undefined;
  }
}
