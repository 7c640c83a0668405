// The commands that, without a path, act on the files below the current directory.
import { GitError } from '../../../../src/protocol/git-error';
import { getParentPath } from '../../../../src/protocol/paths';
import type { Repository } from '../repository';
import { collectDirectories, comparePaths, type PathFilter } from '../storage/snapshot';
import { runTransaction } from '../transaction';
import { listIndexPaths, readWorkTreeStatus } from '../work-tree/status';
import { getAllOperands } from './arguments';
import { defineCommand } from './command';
import { quotePath } from './output';
import { combinePathspecs, parsePathspecs, toRelativePath } from './pathspecs';

function createScopeFilter(repository: Repository, cwd: string, operands: string[]): PathFilter {
  return combinePathspecs(parsePathspecs(repository, cwd, operands.length > 0 ? operands : ['.']));
}

export const cleanCommand = defineCommand(
  'clean (-f | -n) [-d] [<path>…]',
  { force: '-f --force', dryRun: '-n --dry-run', directories: '-d' },
  async (parsed, { cwd, output, openRepository }) => {
    const isDryRun = parsed.has('dryRun');
    if (!isDryRun && !parsed.has('force'))
      throw new GitError('Use -n to list the untracked files, or -f to delete them.', 'usage');
    const repository = await openRepository();
    const operands = getAllOperands(parsed);
    const isRecursive = parsed.has('directories') || operands.length > 0;
    const { paths } = await runTransaction(repository, () => {
      const trackedDirectories = collectDirectories(listIndexPaths(repository.readIndex())).add('');
      const untrackedPaths = readWorkTreeStatus(repository)
        .untrackedPaths.filter(createScopeFilter(repository, cwd, operands))
        .filter((path) => isRecursive || trackedDirectories.has(getParentPath(path)));
      const removals = new Map(untrackedPaths.map((path) => [path, undefined]));
      return { paths: untrackedPaths, workTreeUpdates: isDryRun ? undefined : removals };
    });
    const verb = isDryRun ? 'Would remove' : 'Removing';
    await output.writeNotice(paths.map((path) => `${verb} ${toRelativePath(repository, cwd, path)}`));
  },
);

/** Pint runs it for its `--diff` option. */
export const listFilesCommand = defineCommand(
  'ls-files [-c] [-m] [-o [--exclude-standard]] [-z] [<path>…]',
  {
    cached: '-c --cached',
    modified: '-m --modified',
    others: '-o --others',
    exclude: '--exclude-standard',
    nul: '-z',
  },
  async (parsed, { cwd, output, openRepository }) => {
    const repository = await openRepository();
    const includesIgnored = parsed.has('others') && !parsed.has('exclude');
    const { unstaged, untrackedPaths } = readWorkTreeStatus(repository, { includesIgnored });
    const includesCached = parsed.has('cached') || !(parsed.has('modified') || parsed.has('others'));
    const paths = [
      ...(parsed.has('others') ? untrackedPaths : []),
      ...(includesCached ? listIndexPaths(repository.readIndex()).sort(comparePaths) : []),
      ...(parsed.has('modified') ? unstaged.map(({ path }) => path) : []),
    ]
      .filter(createScopeFilter(repository, cwd, getAllOperands(parsed)))
      .map((path) => toRelativePath(repository, cwd, path));
    if (parsed.has('nul')) await output.writeLines(paths, '\0');
    else await output.writeLines(paths.map((path) => quotePath(path)));
  },
);
