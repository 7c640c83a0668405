import type { GitRemote } from '../../../../src/protocol/git';
import { GitError } from '../../../../src/protocol/git-error';
import { isValidBranchName, parseRemoteUrl, type RemoteLocation } from '../../../../src/protocol/git-names';
import type { GitEnvironment } from '../environment';
import { createTracking, findTracking, type Tracking } from '../history/upstream';
import type { Repository } from '../repository';
import { BRANCH_PREFIX, REMOTE_PREFIX } from '../storage/ref-store';
import { runTransaction, type Transaction } from '../transaction';

export const DEFAULT_REMOTE_NAME = 'origin';

export function listRemotes({ config }: Repository): GitRemote[] {
  return [...config].flatMap(([key, url]) => {
    const name = /^remote\.(.+)\.url$/.exec(key)?.[1];
    return name === undefined ? [] : [{ name, url: parseRemoteUrl(url)?.url ?? url }];
  });
}

export function getRemote(repository: Repository, name: string): GitRemote {
  const remote = listRemotes(repository).find((candidate) => candidate.name === name);
  if (!remote) throw new GitError(`This repository has no remote named “${name}”.`);
  return remote;
}

/** The remote of the current branch, or else "origin", or else the first one. */
export function getDefaultRemoteName(repository: Repository): string {
  const names = listRemotes(repository).map(({ name }) => name);
  const name =
    findTracking(repository)?.remoteName ??
    (names.includes(DEFAULT_REMOTE_NAME) ? DEFAULT_REMOTE_NAME : names[0]);
  if (name === undefined) throw new GitError('This repository has no remote. Add one first.');
  return name;
}

/** Returns the remote branch that a ref such as "refs/remotes/origin/main" is the copy of. */
export function findRemoteBranch(repository: Repository, ref: string | undefined): Tracking | undefined {
  for (const { name } of listRemotes(repository)) {
    const prefix = `${REMOTE_PREFIX}${name}/`;
    if (ref?.startsWith(prefix)) return createTracking(name, BRANCH_PREFIX + ref.slice(prefix.length));
  }
  return undefined;
}

/** Moves a token inside `url` to secure storage. */
export async function acceptUrl({ app }: GitEnvironment, url: string): Promise<RemoteLocation> {
  const location = parseRemoteUrl(url);
  if (!location) throw new GitError('A repository URL starts with https://, ssh:// or git@host:.');
  if (location.protocol === 'http' && location.login) await app.storeLogin(location.url, location.login);
  return location;
}

/** Also takes a token out of a URL that was written to the config by other means. */
export async function locateRemote(
  repository: Repository,
  name: string,
  { isPush = false } = {},
): Promise<RemoteLocation> {
  const { config, environment } = repository;
  const key =
    isPush && config.has(`remote.${name}.pushurl`) ? `remote.${name}.pushurl` : `remote.${name}.url`;
  const location = await acceptUrl(environment, config.get(key) ?? getRemote(repository, name).url);
  if (location.protocol === 'http' && location.login)
    await runTransaction(repository, () => ({ config: { values: { [key]: location.url } } }));
  return location;
}

/** Adds the remote, or changes its URL. */
export async function saveRemote(repository: Repository, { name, url }: GitRemote): Promise<void> {
  if (!isValidBranchName(name)) throw new GitError(`“${name}” is not a valid name for a remote.`);
  const location = await acceptUrl(repository.environment, url);
  await runTransaction(repository, () => {
    const refspec =
      repository.config.get(`remote.${name}.fetch`) ?? `+${BRANCH_PREFIX}*:${REMOTE_PREFIX}${name}/*`;
    return {
      config: { values: { [`remote.${name}.fetch`]: refspec, [`remote.${name}.url`]: location.url } },
    };
  });
}

export function planRemoteRemoval(repository: Repository, remoteName: string): Transaction {
  const { name } = getRemote(repository, remoteName);
  const trackingRefs = [
    ...repository.refs.listRefs(`${REMOTE_PREFIX}${name}/`).keys(),
    `${REMOTE_PREFIX}${name}/HEAD`,
  ];
  const trackingKeys = [...repository.config]
    .filter(([key, value]) => /^branch\..+\.remote$/.test(key) && value === name)
    .flatMap(([key]) => [key, key.replace(/remote$/, 'merge')]);
  const mapToNull = (keys: string[]): Record<string, null> =>
    Object.fromEntries(keys.map((key) => [key, null]));
  return {
    refs: mapToNull(trackingRefs),
    config: { removedSection: ['remote', name], values: mapToNull(trackingKeys) },
  };
}
