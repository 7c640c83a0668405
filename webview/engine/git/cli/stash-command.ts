import { GitError } from '../../../../src/protocol/git-error';
import { listCommitChanges } from '../diff/file-changes';
import {
  listStashes,
  planStash,
  planStashApplication,
  planStashDrop,
  planStashList,
} from '../operations/stash';
import type { Repository } from '../repository';
import { runTransaction } from '../transaction';
import { assertNoOperands, getAllOperands, type ParsedArguments } from './arguments';
import { CHANGE_OPTIONS, findChangeStyle, writeChanges } from './change-output';
import { type Command, defineCommand } from './command';
import { reportMerge } from './merge-commands';
import { combinePathspecs, parsePathspecs } from './pathspecs';

const SAVE_OPTIONS = { untracked: '-u --include-untracked', message: '-m= --message=' };

/** "push" takes paths, and the older "save" takes the words of the message. */
function defineSaveCommand(name: 'push' | 'save'): Command {
  const usage = name === 'push' ? '[push] [-u] [-m <message>] [-- <path>…]' : 'save [-u] [<message>]';
  return defineCommand(usage, SAVE_OPTIONS, async (parsed, { cwd, output, openRepository }) => {
    const repository = await openRepository();
    const operands = getAllOperands(parsed);
    const request = {
      description: name === 'save' && operands.length > 0 ? operands.join(' ') : parsed.getValue('message'),
      includesUntracked: parsed.has('untracked'),
      includesPath: combinePathspecs(parsePathspecs(repository, cwd, name === 'push' ? operands : [])),
    };
    const { message } = await runTransaction(repository, () => planStash(repository, request));
    await output.writeNotice(
      message ? `Saved working directory and index state ${message}` : 'No local changes to save',
    );
  });
}

function defineApplyCommand(name: 'apply' | 'pop'): Command {
  return defineCommand(`${name} [<stash>]`, {}, async (parsed, { output, openRepository }) => {
    const repository = await openRepository();
    const merge = await runTransaction(repository, () =>
      planStashApplication(repository, getStashOid(repository, parsed), { dropsStash: name === 'pop' }),
    );
    return reportMerge(merge, output);
  });
}

const listCommand = defineCommand('list', {}, async (parsed, { output, openRepository }) => {
  assertNoOperands(parsed);
  const stashes = listStashes(await openRepository());
  await output.writeLines(stashes.map(({ message }, index) => `stash@{${index}}: ${message}`));
});

const showCommand = defineCommand(
  'show [-p] [<stash>]',
  CHANGE_OPTIONS,
  async (parsed, { output, openRepository }) => {
    const repository = await openRepository();
    const changes = listCommitChanges(repository, repository.readCommit(getStashOid(repository, parsed)));
    await writeChanges(repository, changes, findChangeStyle(parsed) ?? { format: 'stat' }, output);
  },
);

const dropCommand = defineCommand('drop [<stash>]', {}, async (parsed, { output, openRepository }) => {
  const repository = await openRepository();
  const oid = getStashOid(repository, parsed);
  await runTransaction(repository, () => planStashDrop(repository, oid));
  await output.writeNotice(`Dropped ${oid}`);
});

const clearCommand = defineCommand('clear', {}, async (parsed, { openRepository }) => {
  assertNoOperands(parsed);
  const repository = await openRepository();
  await runTransaction(repository, () => planStashList(repository, []));
});

const SUBCOMMANDS = new Map([
  ['push', defineSaveCommand('push')],
  ['save', defineSaveCommand('save')],
  ['list', listCommand],
  ['show', showCommand],
  ['apply', defineApplyCommand('apply')],
  ['pop', defineApplyCommand('pop')],
  ['drop', dropCommand],
  ['clear', clearCommand],
]);

export const stashCommand: Command = {
  usage: `stash ${Array.from(SUBCOMMANDS.values(), ({ usage }) => usage).join(' | ')}`,
  run: (commandArguments, context) => {
    const hasSubcommand = /^\w/.test(commandArguments[0] ?? '');
    const [name = '', ...subcommandArguments] = hasSubcommand
      ? commandArguments
      : ['push', ...commandArguments];
    const subcommand = SUBCOMMANDS.get(name);
    if (!subcommand) throw new GitError(`Howdah’s Git does not support "stash ${name}".`, 'usage');
    return subcommand.run(subcommandArguments, context);
  },
};

function getStashOid(repository: Repository, parsed: ParsedArguments<never>): string {
  const [name = 'stash@{0}'] = getAllOperands(parsed, 0, 1);
  const stash = listStashes(repository)[Number(name.replace(/^stash@\{(\d+)\}$/, '$1'))];
  if (!stash) throw new GitError(`There is no stash named ${name}.`);
  return stash.oid;
}
