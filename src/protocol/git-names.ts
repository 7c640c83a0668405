import type { UrlLogin } from './git';
import { DEFAULT_SSH_PORT, type SshTarget } from './ssh';

/** `url` holds no secret. */
export type RemoteLocation = { url: string; host: string; path: string } & (
  { protocol: 'http'; login?: UrlLogin } | ({ protocol: 'ssh' } & SshTarget)
);

const SCP_LIKE_PATTERN = /^([\w.-]+)@(\w[\w.-]*):(.+)$/;
const DEFAULT_SSH_USERNAME = 'git';

/** Accepts http(s)://, ssh:// and user@host:path. Returns undefined for anything else. */
export function parseRemoteUrl(url: string): RemoteLocation | undefined {
  if (/\s/.test(url)) return undefined;
  const [, username, host, path] = SCP_LIKE_PATTERN.exec(url) ?? [];
  if (username && host && path) return { protocol: 'ssh', url, username, host, port: DEFAULT_SSH_PORT, path };
  try {
    return /^(https?|ssh):\/\/[^/?#]+\/[^?#]+$/i.test(url) ? locateUrl(new URL(url)) : undefined;
  } catch (error) {
    if (error instanceof TypeError || error instanceof URIError) return undefined;
    throw error;
  }
}

function locateUrl(url: URL): RemoteLocation | undefined {
  const path = decodeURIComponent(url.pathname);
  const username = decodeURIComponent(url.username);
  const password = decodeURIComponent(url.password);
  if (url.protocol !== 'ssh:') {
    const login = findLogin(username, password);
    return { protocol: 'http', url: url.origin + url.pathname, host: url.host, path, login };
  }
  if (password) return undefined;
  return {
    protocol: 'ssh',
    url: url.href,
    username: username || DEFAULT_SSH_USERNAME,
    host: url.hostname.replace(/^\[(.*)\]$/, '$1'),
    port: Number(url.port || DEFAULT_SSH_PORT),
    path: path.replace(/^\/~/, '~'),
  };
}

/** GitHub takes a token in place of the user name, while Bitbucket's URLs hold a real user name there. */
const MIN_TOKEN_LENGTH = 20;

function findLogin(username: string, password: string): UrlLogin | undefined {
  if (password) return { username, token: password };
  return username.length >= MIN_TOKEN_LENGTH ? { username: '', token: username } : undefined;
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
