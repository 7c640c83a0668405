import { abbreviateOid } from '../../../../src/protocol/git';
import { GitError } from '../../../../src/protocol/git-error';
import { planCommit } from '../operations/commit';
import { readMergeMessage } from '../operations/merge-state';
import { planRemoval, stagePaths } from '../operations/staging';
import type { Repository } from '../repository';
import { getSubject } from '../storage/commits';
import { runTransaction } from '../transaction';
import { listIndexPaths, readWorkTreeStatus, type WorkTreeStatus } from '../work-tree/status';
import { getAllOperands } from './arguments';
import { defineCommand } from './command';
import { assertPathspecsMatch, combinePathspecs, parsePathspecs, type Pathspec } from './pathspecs';

function listChangedTrackedPaths(repository: Repository, { unstaged }: WorkTreeStatus): string[] {
  return [...unstaged.map(({ path }) => path), ...repository.readIndex().conflicts.keys()];
}

export const addCommand = defineCommand(
  'add [-A | -u] [-f] [<path>…]',
  { all: '-A --all', update: '-u --update', force: '-f --force' },
  async (parsed, { cwd, openRepository }) => {
    const repository = await openRepository();
    const pathspecs = parsePathspecs(
      repository,
      cwd,
      getAllOperands(parsed, parsed.has('all') || parsed.has('update') ? 0 : 1),
    );
    await runTransaction(repository, () => {
      const status = readWorkTreeStatus(repository, { includesIgnored: parsed.has('force') });
      assertAddable(repository, pathspecs, [
        ...listIndexPaths(repository.readIndex()),
        ...status.untrackedPaths,
      ]);
      const paths = [
        ...listChangedTrackedPaths(repository, status),
        ...(parsed.has('update') ? [] : status.untrackedPaths),
      ];
      return { index: stagePaths(repository, paths.filter(combinePathspecs(pathspecs))) };
    });
  },
);

function assertAddable({ files, workTree }: Repository, pathspecs: Pathspec[], knownPaths: string[]): void {
  const unmatchedPathspecs = pathspecs.filter(
    ({ path, matchesPath }) => path !== '' && !knownPaths.some(matchesPath),
  );
  assertPathspecsMatch(
    unmatchedPathspecs.filter(({ path }) => !workTree.getStatus(path)),
    [],
  );
  const hiddenPaths = unmatchedPathspecs
    .map(({ path }) => path)
    .filter(
      (path) =>
        workTree.findFile(path) !== undefined ||
        files.listDirectory(workTree.getAbsolutePath(path)).length > 0,
    );
  if (hiddenPaths.length > 0)
    throw new GitError(
      'These paths are ignored, or are repositories of their own. Use -f to add ignored files.',
      'failed',
      hiddenPaths,
    );
}

export const removeCommand = defineCommand(
  'rm [--cached] [-r] [-f] <path>…',
  { cached: '--cached', recursive: '-r', force: '-f --force' },
  async (parsed, { cwd, output, openRepository }) => {
    const repository = await openRepository();
    const pathspecs = parsePathspecs(repository, cwd, getAllOperands(parsed, 1));
    const { removedPaths } = await runTransaction(repository, () => {
      const paths = listIndexPaths(repository.readIndex()).filter(combinePathspecs(pathspecs));
      assertPathspecsMatch(pathspecs, paths);
      const directory = pathspecs.find(
        ({ path }) => path === '' || paths.some((other) => other.startsWith(`${path}/`)),
      );
      if (directory && !parsed.has('recursive'))
        throw new GitError(`not removing '${directory.text}' recursively without -r`);
      const options = { keepsFiles: parsed.has('cached'), isForced: parsed.has('force') };
      return { ...planRemoval(repository, paths, options), removedPaths: paths };
    });
    await output.writeNotice(removedPaths.map((path) => `rm '${path}'`).join('\n'));
  },
);

export const commitCommand = defineCommand(
  'commit [-a] [--amend] [--allow-empty] (-m <message> | --no-edit)',
  {
    all: '-a --all',
    amend: '--amend',
    allowEmpty: '--allow-empty',
    message: '-m= --message=',
    // There is no editor to open and no hook to run.
    alwaysOn: '--no-edit -n --no-verify --no-gpg-sign',
  },
  async (parsed, { output, openRepository }) => {
    getAllOperands(parsed, 0, 0);
    const repository = await openRepository();
    const isAmend = parsed.has('amend');
    const { oid } = await runTransaction(repository, () => {
      const message = parsed.has('message')
        ? parsed.getValues('message').join('\n\n')
        : getPreparedMessage(repository, isAmend);
      const index = parsed.has('all')
        ? stagePaths(repository, listChangedTrackedPaths(repository, readWorkTreeStatus(repository)))
        : undefined;
      return planCommit(repository, { message, index, isAmend, allowsEmpty: parsed.has('allowEmpty') });
    });
    const { branch = 'detached HEAD' } = repository.refs.readHead();
    await output.writeNotice(`[${branch} ${abbreviateOid(oid)}] ${getSubject(repository.readCommit(oid))}`);
  },
);

function getPreparedMessage(repository: Repository, isAmend: boolean): string {
  const { oid } = repository.refs.readHead();
  const message = isAmend && oid ? repository.readCommit(oid).message : readMergeMessage(repository);
  if (message === undefined) throw new GitError('Give the commit a message with -m.', 'usage');
  return message;
}
