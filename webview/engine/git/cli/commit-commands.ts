import { abbreviateOid } from '../../../../src/protocol/git';
import { GitError } from '../../../../src/protocol/git-error';
import { resolveCommit } from '../history/revisions';
import { planCommit } from '../operations/commit';
import { assertNotMerging, readMergeMessage } from '../operations/merge-state';
import { planReset, RESET_MODES } from '../operations/reset';
import { planRestore, stagePaths, updateIndex } from '../operations/staging';
import type { Repository } from '../repository';
import { getSubject } from '../storage/commits';
import type { GitIndex } from '../storage/index-file';
import type { Snapshot } from '../storage/snapshot';
import { runTransaction } from '../transaction';
import { readWorkTreeStatus } from '../work-tree/status';
import { getAllOperands } from './arguments';
import { defineCommand } from './command';
import {
  assertPathspecsMatch,
  combinePathspecs,
  parsePathspecs,
  type Pathspec,
  splitRevisionsAndPaths,
} from './pathspecs';
import { listChangedTrackedPaths } from './staging-commands';

export const commitCommand = defineCommand(
  'commit [--amend] [--allow-empty] (-m <message> | --no-edit) [-a | <path>…]',
  {
    all: '-a --all',
    amend: '--amend',
    allowEmpty: '--allow-empty',
    message: '-m= --message=',
    // There is no editor to open and no hook to run.
    alwaysOn: '--no-edit -n --no-verify --no-gpg-sign',
  },
  async (parsed, { cwd, output, openRepository }) => {
    const repository = await openRepository();
    const pathspecs = parsePathspecs(
      repository,
      cwd,
      getAllOperands(parsed, 0, parsed.has('all') ? 0 : Infinity),
    );
    const isAmend = parsed.has('amend');
    await runTransaction(repository, () => {
      const message = parsed.has('message')
        ? parsed.getValues('message').join('\n\n')
        : getPreparedMessage(repository, isAmend);
      const index =
        parsed.has('all') || pathspecs.length > 0 ? stageTrackedFiles(repository, pathspecs) : undefined;
      const files =
        index && pathspecs.length > 0 ? selectCommittedFiles(repository, index, pathspecs) : undefined;
      return planCommit(repository, {
        message,
        index,
        files,
        isAmend,
        allowsEmpty: parsed.has('allowEmpty'),
      });
    });
    await output.writeNotice(formatHeadCommit(repository));
  },
);

export const resetCommand = defineCommand(
  'reset [--soft | --mixed | --hard] [<commit>] | [<commit>] [--] <path>…',
  { soft: '--soft', mixed: '--mixed', hard: '--hard' },
  async (parsed, { cwd, output, openRepository }) => {
    const repository = await openRepository();
    const { revisions, pathspecs } = splitRevisionsAndPaths(repository, cwd, parsed);
    const mode = RESET_MODES.find(parsed.has) ?? 'mixed';
    if (revisions.length > 1 || (pathspecs.length > 0 && mode !== 'mixed'))
      throw new GitError('Name one commit, and paths only without --soft or --hard.', 'usage');
    await runTransaction(repository, () => {
      const oid = revisions[0] ? resolveCommit(repository, revisions[0]) : repository.refs.readHead().oid;
      if (pathspecs.length === 0) return planReset(repository, oid, mode);
      const source = repository.readSnapshot(oid);
      return planRestore(repository, {
        source,
        includesPath: combinePathspecs(pathspecs),
        restoresIndex: true,
      });
    });
    if (revisions.length > 0 && pathspecs.length === 0)
      await output.writeNotice(`HEAD is now at ${formatHeadCommit(repository)}`);
  },
);

export function formatHeadCommit(repository: Repository): string {
  const { branch = 'detached HEAD', oid = '' } = repository.refs.readHead();
  return `[${branch} ${abbreviateOid(oid)}] ${getSubject(repository.readCommit(oid))}`;
}

function stageTrackedFiles(repository: Repository, pathspecs: Pathspec[]): GitIndex {
  const paths = listChangedTrackedPaths(repository, readWorkTreeStatus(repository));
  return stagePaths(repository, paths.filter(combinePathspecs(pathspecs)));
}

/** Returns the files of HEAD, with those that `pathspecs` match as `index` has them. */
function selectCommittedFiles(repository: Repository, index: GitIndex, pathspecs: Pathspec[]): Snapshot {
  assertNotMerging(repository);
  const headFiles = repository.readHeadSnapshot();
  const paths = [...headFiles.keys(), ...index.files.keys()].filter(combinePathspecs(pathspecs));
  assertPathspecsMatch(pathspecs, paths);
  return updateIndex(
    { ...index, files: headFiles },
    paths.map((path) => [path, index.files.get(path)]),
  ).files;
}

function getPreparedMessage(repository: Repository, isAmend: boolean): string {
  const { oid } = repository.refs.readHead();
  const message = isAmend && oid ? repository.readCommit(oid).message : readMergeMessage(repository);
  if (message === undefined) throw new GitError('Give the commit a message with -m.', 'usage');
  return message;
}
