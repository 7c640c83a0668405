import type { UrlLogin } from '../../protocol/git';
import { parseRemoteUrl } from '../../protocol/git-names';
import type { Credential } from '../credentials/credential';
import type { CredentialService } from '../credentials/credential-service';
import type { AppDatabase } from '../database/app-database';
import { selectCredentialId } from './remote-table';

/** The newest is first. */
function listUsableCredentials(credentials: CredentialService, url: string): Credential[] {
  const location = parseRemoteUrl(url);
  const isUsable = (credential: Credential): boolean =>
    credential.kind === 'sshKey'
      ? location?.protocol === 'ssh'
      : location?.protocol === 'http' && credential.host === location.host;
  return credentials.store.getState().credentials.filter(isUsable).reverse();
}

/** Returns the credential that was chosen for the remote, or else the newest token for its host or SSH key. */
export async function findRemoteCredential(
  { credentials, database }: { credentials: CredentialService; database: AppDatabase },
  rootPath: string,
  url: string,
): Promise<Credential | undefined> {
  const chosenId = await selectCredentialId(database, rootPath, url);
  return credentials.findCredential(chosenId) ?? listUsableCredentials(credentials, url)[0];
}

/** Puts a token that was written inside `url` into secure storage, unless it is there already. */
export async function storeUrlLogin(
  credentials: CredentialService,
  url: string,
  login: UrlLogin,
): Promise<Credential> {
  for (const credential of listUsableCredentials(credentials, url)) {
    const storedLogin = await credentials.readHttpsLogin(credential.id, url);
    if (storedLogin?.password === login.token && [storedLogin.username, ''].includes(login.username))
      return credential;
  }
  return credentials.addToken({ ...login, host: new URL(url).host, label: '' });
}

/** Returns the values of a form without a token in their URL, and with that token as their credential. */
export async function extractUrlLogin<Values extends { url: string; credentialId?: string }>(
  credentials: CredentialService,
  values: Values,
): Promise<Values> {
  const location = parseRemoteUrl(values.url);
  if (location?.protocol !== 'http' || !location.login)
    return { ...values, url: location?.url ?? values.url };
  const { id } = await storeUrlLogin(credentials, location.url, location.login);
  return { ...values, url: location.url, credentialId: id };
}
