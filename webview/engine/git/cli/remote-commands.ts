import { abbreviateOid } from '../../../../src/protocol/git';
import { GitError } from '../../../../src/protocol/git-error';
import { getRepositoryName } from '../../../../src/protocol/git-names';
import { resolvePath } from '../../../../src/protocol/paths';
import { cloneRepository, findNamedRef, initializeRepository } from '../operations/create-repository';
import { fetchRemote, UNLIMITED_DEPTH } from '../operations/fetch';
import {
  acceptUrl,
  getDefaultRemoteName,
  getRemote,
  listRemotes,
  planRemoteRemoval,
  saveRemote,
} from '../operations/remotes';
import { hasRepository } from '../repository';
import { shortenRefName } from '../storage/ref-store';
import { runTransaction } from '../transaction';
import { listUnfetchedContent } from '../work-tree/unfetched-content';
import { getAllOperands, parseCount } from './arguments';
import { defineCommand } from './command';

export const initCommand = defineCommand(
  'init [-b <branch>] [<directory>]',
  { branch: '-b= --initial-branch=' },
  async (parsed, { environment, cwd, output }) => {
    const directory = resolvePath(cwd, getAllOperands(parsed, 0, 1)[0] ?? '.');
    const verb = hasRepository(environment.files, directory) ? 'Reinitialized existing' : 'Initialized empty';
    const { gitDirectory } = initializeRepository(environment, directory, parsed.getValue('branch'));
    await output.writeNotice(`${verb} Git repository in ${gitDirectory}/`);
  },
);

export const cloneCommand = defineCommand(
  'clone [-b <branch>] [--depth <count>] <url> [<directory>]',
  { branch: '-b= --branch=', depth: '--depth=' },
  async (parsed, { environment, cwd, output }) => {
    const [url = '', directoryOperand] = getAllOperands(parsed, 1, 2);
    const depth = parseCount(parsed.getValue('depth'));
    if (depth === 0) throw new GitError('The depth must be 1 or more.', 'usage');
    const location = await acceptUrl(environment, url);
    const directory = directoryOperand ?? getRepositoryName(location);
    await output.writeNotice(`Cloning into '${directory}'...`);
    const request = { url: location.url, branch: parsed.getValue('branch'), depth };
    const { submodulePaths, largeFilePaths } = listUnfetchedContent(
      await cloneRepository(environment, resolvePath(cwd, directory), request),
    );
    await output.writeErrorLines([
      ...submodulePaths.map((path) => `warning: submodule not fetched: ${path}`),
      ...largeFilePaths.map((path) => `warning: LFS file not fetched: ${path}`),
    ]);
  },
);

export const remoteCommand = defineCommand(
  'remote [-v] | (add | set-url) <name> <url> | (get-url | remove) <name>',
  { verbose: '-v --verbose' },
  async (parsed, { output, openRepository }) => {
    const repository = await openRepository();
    const remotes = listRemotes(repository);
    const [action, name = '', url = ''] = getAllOperands(parsed, 0, 3);
    switch (action) {
      case undefined:
        return output.writeLines(
          remotes.flatMap((remote) =>
            parsed.has('verbose')
              ? ['fetch', 'push'].map((use) => `${remote.name}\t${remote.url} (${use})`)
              : remote.name,
          ),
        );
      case 'add':
        if (remotes.some((remote) => remote.name === name))
          throw new GitError(`remote ${name} already exists.`);
        return saveRemote(repository, { name, url });
      case 'set-url':
        return saveRemote(repository, { ...getRemote(repository, name), url });
      case 'get-url':
        return output.writeLines([getRemote(repository, name).url]);
      case 'remove':
      case 'rm':
        await runTransaction(repository, () => planRemoteRemoval(repository, name));
        return undefined;
      default:
        throw new GitError(`Howdah’s Git does not support "remote ${action}".`, 'usage');
    }
  },
);

export const fetchCommand = defineCommand(
  'fetch [--prune] [--unshallow] [--all | <remote> [<branch>]]',
  { prune: '-p --prune', unshallow: '--unshallow', all: '--all', alwaysOn: '-t --tags' },
  async (parsed, { output, openRepository }) => {
    const repository = await openRepository();
    const [remoteName, branch] = getAllOperands(parsed, 0, 2);
    const remoteNames = parsed.has('all')
      ? listRemotes(repository).map(({ name }) => name)
      : [remoteName ?? getDefaultRemoteName(repository)];
    for (const name of remoteNames) {
      const { refs } = await fetchRemote(repository, name, {
        isPruning: parsed.has('prune'),
        depth: parsed.has('unshallow') ? UNLIMITED_DEPTH : undefined,
        selectRequiredRef: (advertisement) => branch && findNamedRef(advertisement, branch),
      });
      for (const [ref, oid] of Object.entries(refs))
        await output.writeNotice(` ${oid ? abbreviateOid(oid) : 'deleted'}  ${shortenRefName(ref)}`);
    }
  },
);
