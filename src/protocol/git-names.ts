import type { UrlLogin } from './git';
import { DEFAULT_SSH_PORT, type SshTarget } from './ssh';

/** `url` holds no secret. */
export type RemoteLocation = { url: string; host: string; path: string } & (
  { protocol: 'http'; login?: UrlLogin } | ({ protocol: 'ssh' } & SshTarget)
);

const SCP_LIKE_PATTERN = /^([\w.-]+)@(\w[\w.-]*):(.+)$/;
/** Before Chrome 130, `URL` finds no host in an ssh:// URL. */
const SSH_URL_PATTERN = /^ssh:\/\/(?:([^:/]+)@)?(\w[\w.-]*|\[[\da-f:.]+\])(?::(\d+))?(\/.+)$/i;
const HTTP_URL_PATTERN = /^https?:\/\/[^/?#]+\/[^?#]+$/i;
const DEFAULT_SSH_USERNAME = 'git';
const MAX_PORT = 65_535;

/** Accepts http(s)://, ssh:// and user@host:path. Returns undefined for anything else. */
export function parseRemoteUrl(url: string): RemoteLocation | undefined {
  if (/\s/.test(url)) return undefined;
  const [, username, host, path] = SCP_LIKE_PATTERN.exec(url) ?? [];
  if (username && host && path) return { protocol: 'ssh', url, username, host, port: DEFAULT_SSH_PORT, path };
  try {
    return HTTP_URL_PATTERN.test(url) ? parseHttpUrl(new URL(url)) : parseSshUrl(url);
  } catch (error) {
    if (error instanceof TypeError || error instanceof URIError) return undefined;
    throw error;
  }
}

function parseHttpUrl({ origin, host, pathname, username, password }: URL): RemoteLocation {
  const login = findLogin(decodeURIComponent(username), decodeURIComponent(password));
  return { protocol: 'http', url: origin + pathname, host, path: decodeURIComponent(pathname), login };
}

function parseSshUrl(url: string): RemoteLocation | undefined {
  const [, username = DEFAULT_SSH_USERNAME, host, port = DEFAULT_SSH_PORT, path] =
    SSH_URL_PATTERN.exec(url) ?? [];
  if (!host || !path || Number(port) > MAX_PORT) return undefined;
  return {
    protocol: 'ssh',
    url,
    username: decodeURIComponent(username),
    host: host.replace(/^\[(.*)\]$/, '$1'),
    port: Number(port),
    path: decodeURIComponent(path).replace(/^\/~/, '~'),
  };
}

/** The length of GitHub's shortest token. Bitbucket's and Azure's URLs hold a shorter account name in its position. */
const MIN_TOKEN_LENGTH = 40;
/** The password with which GitHub takes the user name as the token. */
const PLACEHOLDER_PASSWORD = 'x-oauth-basic';

function findLogin(username: string, password: string): UrlLogin | undefined {
  if (password && password !== PLACEHOLDER_PASSWORD) return { username, token: password };
  const isToken = password === PLACEHOLDER_PASSWORD || username.length >= MIN_TOKEN_LENGTH;
  return isToken ? { username: '', token: username } : undefined;
}

/** Returns the directory name that `git clone` would choose. */
export function getRepositoryName({ path, host }: RemoteLocation): string {
  const name = path
    .replace(/(\/?\.git)?\/*$/, '')
    .split('/')
    .at(-1);
  return name && !/^\.+$/.test(name) ? name : host;
}

const INVALID_REF_PATTERN = /[^!-~\u0080-\uffff]|[~^:?*[\\]|\.\.|@\{|\/\/|(^|\/)\.|\.lock(\/|$)|^\/|[/.]$/;

/** The rules of git-check-ref-format. */
export function isValidRefName(name: string): boolean {
  return name !== '' && !INVALID_REF_PATTERN.test(name);
}

/** Also for the name of a remote. Both become part of a config key, which cannot hold a quote. */
export function isValidBranchName(name: string): boolean {
  return isValidRefName(name) && !/^-|^HEAD$|^@$|"/.test(name);
}
