import type { MergeOutcome } from '../../../../src/protocol/git';
import { GitError } from '../../../../src/protocol/git-error';
import { resolveCommit } from '../history/revisions';
import { createTracking } from '../history/upstream';
import { assertHasParents } from '../operations/commit';
import { type MergeSettings, planMerge, planMergeAbort, type PlannedMerge } from '../operations/merge';
import { getPullSource, pullBranch } from '../operations/pull';
import {
  createPickStep,
  createRevertStep,
  planRebase,
  planReplay,
  planUncommittedStep,
  type ReplayStep,
} from '../operations/replay';
import type { Commit } from '../storage/commits';
import { type ConfigValues, isFalseValue } from '../storage/config';
import { BRANCH_PREFIX } from '../storage/ref-store';
import { runTransaction } from '../transaction';
import { describeConflict } from '../work-tree/status';
import { getAllOperands, type ParsedArguments } from './arguments';
import { type Command, defineCommand } from './command';
import { commitCommand, formatHeadCommit } from './commit-commands';
import type { Output } from './output';

const MERGE_OPTIONS = {
  only: '--ff-only',
  never: '--no-ff',
  squash: '--squash',
  unrelated: '--allow-unrelated-histories',
  alwaysOn: '--ff --no-edit',
};
const PULL_OPTIONS = { ...MERGE_OPTIONS, rebase: '-r --rebase', noRebase: '--no-rebase' };

const OUTCOME_MESSAGES: Record<MergeOutcome, string> = {
  upToDate: 'Already up to date.',
  fastForwarded: 'Fast-forward',
  merged: 'Merged without conflicts.',
  rebased: 'Rebased without conflicts.',
  staged: 'The changes are staged, and not committed yet.',
  conflicted: 'Automatic merge failed; fix the conflicts, then stage the files.',
};

function readMergeSettings(parsed: ParsedArguments<keyof typeof MERGE_OPTIONS>): MergeSettings {
  return {
    fastForward: (['only', 'never'] as const).find(parsed.has),
    isSquash: parsed.has('squash'),
    allowsUnrelatedHistories: parsed.has('unrelated'),
  };
}

function isRebasingPull(parsed: ParsedArguments<keyof typeof PULL_OPTIONS>, config: ConfigValues): boolean {
  if (parsed.has('noRebase') || parsed.has('only')) return false;
  return parsed.has('rebase') || !isFalseValue(config.get('pull.rebase') ?? 'false');
}

/** Returns the exit code. */
export async function reportMerge({ outcome, index }: PlannedMerge, output: Output): Promise<number> {
  const conflicts = [...(index?.conflicts ?? [])];
  await output.writeLines(
    conflicts.map(([path, sides]) => `CONFLICT (${describeConflict(sides).description}): ${path}`),
  );
  await output.writeNotice(OUTCOME_MESSAGES[outcome]);
  return outcome === 'conflicted' ? 1 : 0;
}

export const mergeCommand = defineCommand(
  'merge [--ff-only | --no-ff | --squash] [--allow-unrelated-histories] [-m <message>] [<commit>] | --abort | --continue',
  { ...MERGE_OPTIONS, message: '-m= --message=', abort: '--abort', continue: '--continue' },
  async (parsed, context) => {
    if (parsed.has('continue')) return commitCommand.run([], context);
    const repository = await context.openRepository();
    if (parsed.has('abort')) {
      await runTransaction(repository, () => planMergeAbort(repository));
      return 0;
    }
    const [revision = '@{upstream}'] = getAllOperands(parsed, 0, 1);
    const settings = { ...readMergeSettings(parsed), message: parsed.getValue('message') };
    return reportMerge(
      await runTransaction(repository, () => planMerge(repository, revision, settings)),
      context.output,
    );
  },
);

export const pullCommand = defineCommand(
  'pull [--ff-only | --no-ff | --rebase] [--allow-unrelated-histories] [<remote> [<branch>]]',
  PULL_OPTIONS,
  async (parsed, { output, openRepository }) => {
    const repository = await openRepository();
    const [remoteName, branch] = getAllOperands(parsed, 0, 2);
    const tracking =
      remoteName && branch ? createTracking(remoteName, BRANCH_PREFIX + branch) : getPullSource(repository);
    if (remoteName && tracking.remoteName !== remoteName)
      throw new GitError(`Name the branch to pull from ${remoteName}.`, 'usage');
    const settings = { ...readMergeSettings(parsed), isRebase: isRebasingPull(parsed, repository.config) };
    return reportMerge(await pullBranch(repository, tracking, settings), output);
  },
);

export const rebaseCommand = defineCommand(
  'rebase [<upstream>]',
  {},
  async (parsed, { output, openRepository }) => {
    const repository = await openRepository();
    const [revision = '@{upstream}'] = getAllOperands(parsed, 0, 1);
    return reportMerge(await runTransaction(repository, () => planRebase(repository, revision)), output);
  },
);

export const cherryPickCommand = defineReplayCommand('cherry-pick', createPickStep);
export const revertCommand = defineReplayCommand('revert', createRevertStep);

function defineReplayCommand(name: string, createStep: (commit: Commit) => ReplayStep): Command {
  return defineCommand(
    `${name} (<commit>… | --no-commit <commit>)`,
    { noCommit: '-n --no-commit', alwaysOn: '--no-edit' },
    async (parsed, { output, openRepository }) => {
      const repository = await openRepository();
      const steps = getAllOperands(parsed, 1, parsed.has('noCommit') ? 1 : Infinity).map((revision) => {
        const oid = resolveCommit(repository, revision);
        assertHasParents(repository, oid);
        return createStep(repository.readCommit(oid));
      });
      const [firstStep] = steps;
      if (firstStep && parsed.has('noCommit'))
        return reportMerge(
          await runTransaction(repository, () => planUncommittedStep(repository, firstStep)),
          output,
        );

      await runTransaction(repository, async () => {
        const headOid = resolveCommit(repository, 'HEAD');
        const transaction = await planReplay(repository, headOid, steps);
        if (transaction.oid === headOid) throw new GitError(`The ${name} would change nothing.`);
        return transaction;
      });
      return output.writeNotice(formatHeadCommit(repository));
    },
  );
}
