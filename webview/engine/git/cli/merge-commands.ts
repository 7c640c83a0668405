import type { MergeOutcome } from '../../../../src/protocol/git';
import { GitError } from '../../../../src/protocol/git-error';
import { listCommitChanges } from '../diff/file-changes';
import { createTracking } from '../history/upstream';
import {
  getPullSource,
  type MergeSettings,
  planMerge,
  planMergeAbort,
  type PlannedMerge,
  pullBranch,
} from '../operations/merge';
import { listStashes, planStash, planStashApplication, planStashDrop } from '../operations/stash';
import type { Repository } from '../repository';
import { BRANCH_PREFIX } from '../storage/ref-store';
import { runTransaction } from '../transaction';
import { describeConflict } from '../work-tree/status';
import { getAllOperands, type ParsedArguments } from './arguments';
import { CHANGE_OPTIONS, findChangeStyle, writeChanges } from './change-output';
import { defineCommand } from './command';
import type { Output } from './output';
import { commitCommand } from './staging-commands';

const FAST_FORWARD_OPTIONS = { only: '--ff-only', never: '--no-ff', alwaysOn: '--ff --no-edit --no-rebase' };

const OUTCOME_MESSAGES: Record<MergeOutcome, string> = {
  upToDate: 'Already up to date.',
  fastForwarded: 'Fast-forward',
  merged: 'Merged without conflicts.',
  conflicted: 'Automatic merge failed; fix the conflicts, then stage the files.',
};

function readSettings(parsed: ParsedArguments<'only' | 'never'>): MergeSettings {
  return { fastForward: (['only', 'never'] as const).find(parsed.has) };
}

/** Returns the exit code. */
async function reportMerge({ outcome, index }: PlannedMerge, output: Output): Promise<number> {
  const conflicts = [...(index?.conflicts ?? [])];
  await output.writeLines(
    conflicts.map(([path, sides]) => `CONFLICT (${describeConflict(sides).description}): ${path}`),
  );
  await output.writeNotice(OUTCOME_MESSAGES[outcome]);
  return outcome === 'conflicted' ? 1 : 0;
}

export const mergeCommand = defineCommand(
  'merge [--ff-only | --no-ff] [-m <message>] [<commit>] | --abort | --continue',
  { ...FAST_FORWARD_OPTIONS, message: '-m= --message=', abort: '--abort', continue: '--continue' },
  async (parsed, context) => {
    if (parsed.has('continue')) return commitCommand.run([], context);
    const repository = await context.openRepository();
    if (parsed.has('abort')) {
      await runTransaction(repository, () => planMergeAbort(repository));
      return 0;
    }
    const [revision = '@{upstream}'] = getAllOperands(parsed, 0, 1);
    const settings = { ...readSettings(parsed), message: parsed.getValue('message') };
    return reportMerge(
      await runTransaction(repository, () => planMerge(repository, revision, settings)),
      context.output,
    );
  },
);

export const pullCommand = defineCommand(
  'pull [--ff-only | --no-ff] [<remote> [<branch>]]',
  FAST_FORWARD_OPTIONS,
  async (parsed, { output, openRepository }) => {
    const repository = await openRepository();
    const [remoteName, branch] = getAllOperands(parsed, 0, 2);
    const tracking =
      remoteName && branch ? createTracking(remoteName, BRANCH_PREFIX + branch) : getPullSource(repository);
    if (remoteName && tracking.remoteName !== remoteName)
      throw new GitError(`Name the branch to pull from ${remoteName}.`, 'usage');
    return reportMerge(await pullBranch(repository, tracking, readSettings(parsed)), output);
  },
);

export const stashCommand = defineCommand(
  'stash [push] [-u] [-m <message>] | list | (show [-p] | apply | pop | drop) [stash@{<n>}]',
  { ...CHANGE_OPTIONS, untracked: '-u --include-untracked', message: '-m= --message=' },
  async (parsed, { output, openRepository }) => {
    const repository = await openRepository();
    const [action = 'push'] = parsed.operands;
    const [, stashName] = getAllOperands(
      parsed,
      0,
      ['push', 'list'].includes(action) ? Math.min(parsed.operands.length, 1) : 2,
    );
    const style = findChangeStyle(parsed);
    if (style && action !== 'show')
      throw new GitError(`Only "git stash show" takes the options of a diff.`, 'usage');

    switch (action) {
      case 'push': {
        const options = {
          description: parsed.getValue('message'),
          includesUntracked: parsed.has('untracked'),
        };
        const { message } = await runTransaction(repository, () => planStash(repository, options));
        return output.writeNotice(
          message ? `Saved working directory and index state ${message}` : 'No local changes to save',
        );
      }
      case 'list':
        return output.writeLines(
          listStashes(repository).map(({ message }, index) => `stash@{${index}}: ${message}`),
        );
      case 'show': {
        const changes = listCommitChanges(
          repository,
          repository.readCommit(getStashOid(repository, stashName)),
        );
        return writeChanges(repository, changes, style ?? { format: 'stat' }, output);
      }
      case 'apply':
      case 'pop': {
        const oid = getStashOid(repository, stashName);
        return reportMerge(
          await runTransaction(repository, () =>
            planStashApplication(repository, oid, { dropsStash: action === 'pop' }),
          ),
          output,
        );
      }
      case 'drop': {
        const oid = getStashOid(repository, stashName);
        await runTransaction(repository, () => planStashDrop(repository, oid));
        return output.writeNotice(`Dropped ${oid}`);
      }
      default:
        throw new GitError(`Howdah’s Git does not support "stash ${action}".`, 'usage');
    }
  },
);

function getStashOid(repository: Repository, name: string = 'stash@{0}'): string {
  const stash = listStashes(repository)[Number(name.replace(/^stash@\{(\d+)\}$/, '$1'))];
  if (!stash) throw new GitError(`There is no stash named ${name}.`);
  return stash.oid;
}
