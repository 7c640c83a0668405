import { abbreviateOid } from '../../../../src/protocol/git';
import { GitError } from '../../../../src/protocol/git-error';
import { findRef, findRevision, resolveCommit } from '../history/revisions';
import { createTracking, type Tracking } from '../history/upstream';
import {
  getBranchOid,
  type NewBranch,
  planSwitch,
  planSwitchToNewBranch,
  planSwitchToRemoteBranch,
  readPreviousBranch,
} from '../operations/branches';
import { findRemoteBranch, listRemotes } from '../operations/remotes';
import { planRestore } from '../operations/staging';
import type { Repository } from '../repository';
import { BRANCH_PREFIX } from '../storage/ref-store';
import type { PathFilter, Snapshot } from '../storage/snapshot';
import { runTransaction, type Transaction } from '../transaction';
import { listIndexPaths } from '../work-tree/status';
import { getAllOperands, type ParsedArguments } from './arguments';
import { defineCommand } from './command';
import type { Output } from './output';
import { assertPathspecsMatch, combinePathspecs, parsePathspecs, splitRevisionsAndPaths } from './pathspecs';

const SIDE_OPTIONS = { ours: '--ours', theirs: '--theirs' };

type SwitchArguments = ParsedArguments<'create' | 'detach' | 'track'>;

export const switchCommand = defineCommand(
  'switch (<branch> | - | -c <new-branch> [<start>] | -t <remote>/<branch> | --detach [<commit>])',
  { create: '-c= --create=', detach: '-d --detach', track: '-t --track' },
  async (parsed, { output, openRepository }) => {
    getAllOperands(parsed, parsed.has('create') || parsed.has('detach') ? 0 : 1, 1);
    await runSwitch(await openRepository(), parsed, parsed.has('detach'), output);
  },
);

export const checkoutCommand = defineCommand(
  'checkout (<branch> | - | <commit> | -b <new-branch> [<start>] | [<commit> | --ours | --theirs] [--] <path>…)',
  { create: '-b=', detach: '--detach', track: '-t --track', ...SIDE_OPTIONS },
  async (parsed, { cwd, output, openRepository }) => {
    const repository = await openRepository();
    const isSwitch = parsed.has('create') || parsed.has('detach') || parsed.has('track');
    const operands = getAllOperands(parsed, isSwitch ? 0 : 1, isSwitch ? 1 : Infinity);
    const name = operands.length === 1 ? parsed.operands[0] : undefined;
    if (isSwitch || name === '-' || (name && isBranchName(repository, name)))
      return runSwitch(repository, parsed, parsed.has('detach'), output);
    if (name === 'HEAD') return undefined;
    if (name && findRevision(repository, name)) return runSwitch(repository, parsed, true, output);

    const { revisions, pathspecs } = splitRevisionsAndPaths(repository, cwd, parsed);
    const commitOid = revisions[0] && resolveCommit(repository, revisions[0]);
    if (revisions.length > 1 || pathspecs.length === 0)
      throw new GitError('Name one commit and the files to take from it.', 'usage');
    const isSelected = combinePathspecs(pathspecs);
    await runTransaction(repository, () => {
      const source = commitOid
        ? repository.readSnapshot(commitOid)
        : readIndexSource(repository, parsed, isSelected);
      assertPathspecsMatch(pathspecs, [...source.keys()]);
      // Unlike `git restore`, it removes no file that the source lacks.
      const includesPath: PathFilter = (path) => isSelected(path) && source.has(path);
      return planRestore(repository, {
        source,
        includesPath,
        restoresWorkTree: true,
        restoresIndex: Boolean(commitOid),
      });
    });
    return undefined;
  },
);

export const restoreCommand = defineCommand(
  'restore [--staged] [--worktree] [--source <commit> | --ours | --theirs] <path>…',
  { staged: '-S --staged', workTree: '-W --worktree', source: '-s= --source=', ...SIDE_OPTIONS },
  async (parsed, { cwd, openRepository }) => {
    const repository = await openRepository();
    const pathspecs = parsePathspecs(repository, cwd, getAllOperands(parsed, 1));
    const includesPath = combinePathspecs(pathspecs);
    const restoresIndex = parsed.has('staged');
    const revision = parsed.getValue('source');
    const readSource = (): Snapshot => {
      if (revision !== undefined) return repository.readSnapshot(resolveCommit(repository, revision));
      return restoresIndex
        ? repository.readHeadSnapshot()
        : readIndexSource(repository, parsed, includesPath);
    };
    await runTransaction(repository, () => {
      const source = readSource();
      const unmergedPath = [...repository.readIndex().conflicts.keys()].find(
        (path) => includesPath(path) && !source.has(path),
      );
      if (unmergedPath !== undefined) throw new GitError(`path '${unmergedPath}' is unmerged`);
      assertPathspecsMatch(pathspecs, [...source.keys(), ...listIndexPaths(repository.readIndex())]);
      return planRestore(repository, {
        source,
        includesPath,
        restoresIndex,
        restoresWorkTree: parsed.has('workTree') || !restoresIndex,
      });
    });
  },
);

/** Returns the staged versions, with the chosen side of each selected file that has a conflict. */
function readIndexSource(
  repository: Repository,
  parsed: ParsedArguments<'ours' | 'theirs'>,
  includesPath: PathFilter,
): Snapshot {
  const { files, conflicts } = repository.readIndex();
  const side = (['ours', 'theirs'] as const).find(parsed.has);
  const source = new Map(files);
  for (const [path, sides] of [...conflicts].filter(([conflictedPath]) => includesPath(conflictedPath))) {
    const version = side && sides[side];
    if (!version)
      throw new GitError(side ? `'${path}' does not exist in that version.` : `path '${path}' is unmerged`);
    source.set(path, version);
  }
  return source;
}

/** A branch that starts at a remote branch follows it. */
export function describeNewBranch(
  repository: Repository,
  name: string,
  start: string | undefined,
): NewBranch {
  if (start === undefined) return { name, oid: repository.refs.readHead().oid };
  return {
    name,
    oid: resolveCommit(repository, start),
    tracking: findRemoteBranch(repository, findRef(repository, start)),
  };
}

/** Returns the branch named `name` when no local branch and exactly one remote has it. */
function guessRemoteBranch(repository: Repository, name: string): Tracking | undefined {
  const candidates = listRemotes(repository)
    .map((remote) => createTracking(remote.name, BRANCH_PREFIX + name))
    .filter(({ trackingRef }) => repository.refs.resolveRef(trackingRef));
  return candidates.length === 1 && name !== 'HEAD' && !repository.refs.resolveRef(BRANCH_PREFIX + name)
    ? candidates[0]
    : undefined;
}

function isBranchName(repository: Repository, name: string): boolean {
  return (
    (repository.refs.resolveRef(BRANCH_PREFIX + name) ?? guessRemoteBranch(repository, name)) !== undefined
  );
}

async function runSwitch(
  repository: Repository,
  parsed: SwitchArguments,
  isDetaching: boolean,
  output: Output,
): Promise<void> {
  await runTransaction(repository, () => planRequestedSwitch(repository, parsed, isDetaching));
  const { branch, oid = '' } = repository.refs.readHead();
  await output.writeNotice(
    branch === undefined ? `HEAD is now at ${abbreviateOid(oid)}` : `Switched to branch '${branch}'`,
  );
}

function planRequestedSwitch(
  repository: Repository,
  parsed: SwitchArguments,
  isDetaching: boolean,
): Transaction {
  const [operand] = getAllOperands(parsed);
  const newName = parsed.getValue('create');
  if (newName !== undefined)
    return planSwitchToNewBranch(repository, describeNewBranch(repository, newName, operand));
  const name = operand === '-' ? readPreviousBranch(repository) : (operand ?? 'HEAD');
  if (isDetaching) return planSwitch(repository, resolveCommit(repository, name));
  const tracking = parsed.has('track')
    ? findRemoteBranch(repository, findRef(repository, name))
    : guessRemoteBranch(repository, name);
  return tracking
    ? planSwitchToRemoteBranch(repository, tracking)
    : planSwitch(repository, getBranchOid(repository, name), name);
}
