import { GitError } from '../../../../src/protocol/git-error';
import { getBaseName, getParentPath, isWithin } from '../../../../src/protocol/paths';
import { assertNoConflicts } from '../operations/merge-state';
import { planRemoval, stagePaths, updateIndex } from '../operations/staging';
import type { Repository } from '../repository';
import type { FileVersion } from '../storage/snapshot';
import { assertSafeName } from '../storage/trees';
import { runTransaction, type Transaction } from '../transaction';
import { listIndexPaths, readWorkTreeStatus, type WorkTreeStatus } from '../work-tree/status';
import { getAllOperands } from './arguments';
import { defineCommand } from './command';
import {
  assertPathspecsMatch,
  combinePathspecs,
  parsePathspecs,
  type Pathspec,
  toRepositoryPath,
} from './pathspecs';

export function listChangedTrackedPaths(repository: Repository, { unstaged }: WorkTreeStatus): string[] {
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
    await output.writeNotice(removedPaths.map((path) => `rm '${path}'`));
  },
);

export const moveCommand = defineCommand(
  'mv <source> <destination>',
  {},
  async (parsed, { cwd, openRepository }) => {
    const repository = await openRepository();
    const { files, workTree } = repository;
    const [sourceText = '', destinationText = ''] = getAllOperands(parsed, 2, 2);
    const isDirectory = (path: string): boolean => workTree.getStatus(path)?.type === 'directory';
    const source = toRepositoryPath(repository, cwd, sourceText);
    const destination = toRepositoryPath(repository, cwd, destinationText);
    const target = isDirectory(destination)
      ? toRepositoryPath(repository, cwd, `${destinationText}/${getBaseName(source)}`)
      : destination;
    if (workTree.getStatus(target)) throw new GitError(`'${target}' already exists.`);
    if (
      !workTree.getStatus(source) ||
      source === '' ||
      isWithin(target, source) ||
      !isDirectory(getParentPath(target))
    )
      throw new GitError(`cannot move '${sourceText}' to '${destinationText}'`);
    target.split('/').forEach(assertSafeName);

    await runTransaction(repository, () => planStagedMove(repository, source, target));
    files.renamePath(workTree.getAbsolutePath(source), workTree.getAbsolutePath(target));
  },
);

function planStagedMove(repository: Repository, source: string, target: string): Transaction {
  assertNoConflicts(repository);
  const index = repository.readIndex();
  const movedFiles = [...index.files].filter(([path]) => isWithin(path, source));
  if (movedFiles.length === 0) throw new GitError(`'${source}' is not under version control.`);
  const versions = new Map<string, FileVersion | undefined>();
  for (const [path, version] of movedFiles) {
    versions.set(path, undefined);
    versions.set(target + path.slice(source.length), version);
  }
  return { index: updateIndex(index, versions) };
}
