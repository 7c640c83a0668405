import { abbreviateOid } from '../../../../src/protocol/git';
import { GitError } from '../../../../src/protocol/git-error';
import { findRef } from '../history/revisions';
import { compareWithUpstream, findTracking, planTracking } from '../history/upstream';
import { getBranchOid, planBranchCreation, planBranchDeletion } from '../operations/branches';
import { findRemoteBranch } from '../operations/remotes';
import type { Repository } from '../repository';
import { getSubject } from '../storage/commits';
import { BRANCH_PREFIX, formatSymbolicRef, REMOTE_PREFIX, shortenRefName } from '../storage/ref-store';
import { runTransaction, type Transaction } from '../transaction';
import { getAllOperands, type ParsedArguments } from './arguments';
import { describeNewBranch } from './checkout-commands';
import { defineCommand } from './command';
import type { Output } from './output';
import { formatDivergence } from './status-command';

const LIST_OPTIONS = {
  all: '-a --all',
  remotes: '-r --remotes',
  list: '-l --list',
  verbose: '-v --verbose',
  fullOids: '--no-abbrev',
};

export const branchCommand = defineCommand(
  'branch [-a | -r] [-v | -vv] | <name> [<start>] | (-d | -D) <name>… | -m [<old>] <new> | -u <upstream> | --show-current',
  {
    ...LIST_OPTIONS,
    delete: '-d --delete',
    forceDelete: '-D',
    rename: '-m -M --move',
    upstream: '-u= --set-upstream-to=',
    showCurrent: '--show-current',
  },
  async (parsed, { output, openRepository }) => {
    const repository = await openRepository();
    const isListing = parsed.has('all') || parsed.has('remotes') || parsed.has('list');
    const names = getAllOperands(parsed, 0, isListing ? 0 : Infinity);
    const { branch: currentBranch } = repository.refs.readHead();
    const upstream = parsed.getValue('upstream');

    if (parsed.has('showCurrent')) {
      await output.writeLines(currentBranch === undefined ? [] : [currentBranch]);
    } else if (parsed.has('delete') || parsed.has('forceDelete')) {
      for (const name of getAllOperands(parsed, 1)) {
        const { oid } = await runTransaction(repository, () =>
          planBranchDeletion(repository, name, parsed.has('forceDelete')),
        );
        await output.writeNotice(`Deleted branch ${name} (was ${abbreviateOid(oid)}).`);
      }
    } else if (parsed.has('rename')) {
      const [newName = '', oldName = currentBranch ?? 'HEAD'] = getAllOperands(parsed, 1, 2).reverse();
      await runTransaction(repository, () => planRename(repository, oldName, newName));
    } else if (upstream !== undefined) {
      await runTransaction(repository, () =>
        planUpstream(repository, names[0] ?? currentBranch ?? 'HEAD', upstream),
      );
    } else if (names.length > 0) {
      const [name = '', start = 'HEAD'] = getAllOperands(parsed, 1, 2);
      await runTransaction(repository, () =>
        planBranchCreation(repository, describeNewBranch(repository, name, start)),
      );
    } else {
      await output.writeLines(formatBranches(repository, parsed, output));
    }
  },
);

function planRename(repository: Repository, oldName: string, newName: string): Transaction {
  if (oldName === newName) return {};
  const head = repository.refs.readHead();
  const isCurrent = head.branch === oldName;
  const oid = isCurrent ? head.oid : getBranchOid(repository, oldName);
  const { refs, config } = planBranchCreation(repository, {
    name: newName,
    oid,
    tracking: findTracking(repository, oldName),
  });
  return {
    refs: { ...refs, [BRANCH_PREFIX + oldName]: null },
    config: { ...config, removedSection: ['branch', oldName] },
    stateFiles: isCurrent ? { HEAD: formatSymbolicRef(BRANCH_PREFIX + newName) } : undefined,
  };
}

function planUpstream(repository: Repository, branch: string, upstream: string): Transaction {
  getBranchOid(repository, branch);
  const tracking = findRemoteBranch(repository, findRef(repository, upstream));
  if (!tracking) throw new GitError(`“${upstream}” is not a branch of a remote.`);
  return { config: planTracking(branch, tracking) };
}

/** Composer reads the project's version from the verbose form. */
function formatBranches(
  repository: Repository,
  parsed: ParsedArguments<keyof typeof LIST_OPTIONS>,
  output: Output,
): string[] {
  const head = repository.refs.readHead();
  const listRows = (prefix: string, labelPrefix: string): { ref: string; oid: string; label: string }[] =>
    [...repository.refs.listRefs(prefix)].map(([ref, oid]) => ({
      ref,
      oid,
      label: labelPrefix + shortenRefName(ref),
    }));
  const detachedRows =
    head.branch === undefined && head.oid
      ? [{ ref: head.ref, oid: head.oid, label: `(HEAD detached at ${abbreviateOid(head.oid)})` }]
      : [];
  const rows = parsed.has('remotes')
    ? listRows(REMOTE_PREFIX, '')
    : [
        ...detachedRows,
        ...listRows(BRANCH_PREFIX, ''),
        ...(parsed.has('all') ? listRows(REMOTE_PREFIX, 'remotes/') : []),
      ];
  const labelWidth = parsed.has('verbose') ? Math.max(...rows.map(({ label }) => label.length)) : 0;

  return rows.map(({ ref, oid, label }) => {
    const paddedLabel = label.padEnd(labelWidth);
    const name = ref === head.ref ? `* ${output.applyStyle('green', paddedLabel)}` : `  ${paddedLabel}`;
    if (!parsed.has('verbose')) return name;
    const upstream = ref.startsWith(BRANCH_PREFIX) ? compareWithUpstream(repository, label, oid) : undefined;
    const namesUpstream = parsed.getValues('verbose').length > 1;
    const divergence = [namesUpstream && upstream?.name, upstream && formatDivergence(upstream)]
      .filter(Boolean)
      .join(': ');
    const subject = getSubject(repository.readCommit(oid));
    return `${name} ${parsed.has('fullOids') ? oid : abbreviateOid(oid)} ${divergence && `[${divergence}] `}${subject}`;
  });
}
