import { GitError } from '../../../../src/protocol/git-error';
import { listCommitChanges } from '../diff/file-changes';
import { groupRefNames, resolveCommit } from '../history/revisions';
import type { Repository } from '../repository';
import { encodeUtf8 } from '../storage/bytes';
import type { Commit } from '../storage/commits';
import type { ParsedArguments } from './arguments';
import { CHANGE_OPTIONS, type ChangeStyle, findChangeStyle, writeChanges } from './change-output';
import { type Command, defineCommand } from './command';
import { formatCommit } from './commit-format';
import { CommitGraph } from './commit-graph';
import { isFiltered, selectCommits, SELECTION_OPTIONS } from './commit-selection';
import type { Output } from './output';
import { combinePathspecs, type Pathspec, splitRevisionsAndPaths } from './pathspecs';

const FORMAT_OPTIONS = {
  format: '--format= --pretty=',
  oneline: '--oneline',
  decorate: '--decorate',
  alwaysOn: '--no-show-signature',
};

/** Lets "-3" stand for "-n3". */
function acceptCountOption(command: Command): Command {
  const expandCount = (argument: string): string => argument.replace(/^-(\d+)$/, '-n$1');
  return {
    ...command,
    run: (commandArguments, context) => command.run(commandArguments.map(expandCount), context),
  };
}

export const logCommand = acceptCountOption(
  defineCommand(
    'log [-n <count>] [--oneline | --format=<format>] [-p | --stat | --graph] [--author=<pattern>] [--grep=<pattern>] [--all] [<commit> | <a>..<b>] [-- <path>…]',
    { ...SELECTION_OPTIONS, ...FORMAT_OPTIONS, ...CHANGE_OPTIONS, graph: '--graph' },
    async (parsed, { cwd, output, openRepository }) => {
      const repository = await openRepository();
      const { revisions, pathspecs } = splitRevisionsAndPaths(repository, cwd, parsed);
      const graph = parsed.has('graph') ? new CommitGraph() : undefined;
      if (graph && (isFiltered(parsed, pathspecs) || findChangeStyle(parsed)))
        throw new GitError('Howdah’s Git draws a graph only without filters, paths and diffs.', 'usage');
      const writeCommit = createCommitWriter(repository, parsed, pathspecs, output, graph);
      for (const commit of selectCommits(repository, parsed, revisions, pathspecs))
        await writeCommit(commit, commit.parentOids.length > 1 ? undefined : findChangeStyle(parsed));
    },
  ),
);

/** Composer runs it to find the commit of the project, and the branch that a feature branch came from. */
export const revListCommand = acceptCountOption(
  defineCommand(
    'rev-list [-n <count>] [--count] [--format=<format>] [--all] (<commit> | <a>..<b>)',
    {
      ...SELECTION_OPTIONS,
      count: '--count',
      format: FORMAT_OPTIONS.format,
      noHeader: '--no-commit-header',
      alwaysOn: FORMAT_OPTIONS.alwaysOn,
    },
    async (parsed, { cwd, output, openRepository }) => {
      const repository = await openRepository();
      const { revisions, pathspecs } = splitRevisionsAndPaths(repository, cwd, parsed);
      const commits = [...selectCommits(repository, parsed, revisions, pathspecs)];
      const header = parsed.has('format') && !parsed.has('noHeader') ? 'commit %H%n' : '';
      const format = header + (parsed.getValue('format') ?? '%H');
      await output.writeLines(
        parsed.has('count')
          ? [String(commits.length)]
          : commits.map((commit) => formatCommit(commit, format, [], output)),
      );
    },
  ),
);

export const showCommand = defineCommand(
  'show [-s | --stat | --name-only | --name-status] [--format=<format>] [<commit>… | <commit>:<path>]',
  { ...FORMAT_OPTIONS, ...CHANGE_OPTIONS, noPatch: '-s --no-patch' },
  async (parsed, { cwd, output, openRepository }) => {
    const repository = await openRepository();
    const [, fileRevision, path] = /^([^:]*):(.+)$/.exec(parsed.operands[0] ?? '') ?? [];
    if (path !== undefined) return output.writeBytes(readFileAt(repository, fileRevision, path));

    const { revisions, pathspecs } = splitRevisionsAndPaths(repository, cwd, parsed);
    const writeCommit = createCommitWriter(repository, parsed, pathspecs, output);
    const style: ChangeStyle = findChangeStyle(parsed) ?? { format: 'patch' };
    for (const revision of revisions.length > 0 ? revisions : ['HEAD'])
      await writeCommit(
        repository.readCommit(resolveCommit(repository, revision)),
        parsed.has('noPatch') || output.isQuiet ? undefined : style,
      );
    return undefined;
  },
);

/** Without a revision, it reads the staged version. */
function readFileAt(repository: Repository, revision: string | undefined, path: string): Uint8Array {
  const snapshot = revision
    ? repository.readSnapshot(resolveCommit(repository, revision))
    : repository.readIndex().files;
  const version = snapshot.get(path);
  if (!version) throw new GitError(`path '${path}' does not exist in '${revision || 'the index'}'`);
  return repository.objects.readContent(version.oid, 'blob');
}

function createCommitWriter(
  repository: Repository,
  parsed: ParsedArguments<keyof typeof FORMAT_OPTIONS>,
  pathspecs: Pathspec[],
  output: Output,
  graph?: CommitGraph,
): (commit: Commit, style: ChangeStyle | undefined) => Promise<void> {
  const formatOption = parsed.getValue('format') ?? 'medium';
  const isDecorated = parsed.has('decorate') || output.usesColor || /%d/i.test(formatOption);
  const refNamesByOid = isDecorated ? groupRefNames(repository) : undefined;
  const format = parsed.has('oneline')
    ? `${output.applyStyle('yellow', '%h%d')} %s`
    : formatOption.replace(/^t?format:/, '');
  // "format:" puts line breaks between commits, where the other formats end each commit with one.
  const terminator = formatOption.startsWith('format:') || format === '' ? '' : '\n';
  let separator = '';

  return async (commit, style) => {
    const text = formatCommit(commit, format, refNamesByOid?.get(commit.oid) ?? [], output);
    if (graph) return output.writeLines([graph.drawCommit(commit, format === 'medium' ? `${text}\n` : text)]);
    const changes = style ? listCommitChanges(repository, commit, combinePathspecs(pathspecs)) : [];
    const gap = changes.length > 0 && text !== '' && !parsed.has('oneline') ? '\n' : '';
    await output.writeBytes(encodeUtf8(separator + text + terminator + gap));
    if (style) await writeChanges(repository, changes, style, output);
    separator = format === 'medium' || formatOption.startsWith('format:') ? '\n' : '';
    return undefined;
  };
}
