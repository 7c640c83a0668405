import { GitError, type GitErrorCode, isGitError } from '../../../../src/protocol/git-error';
import { resolvePath } from '../../../../src/protocol/paths';
import { isAuthenticationError } from '../../../../src/protocol/ssh';
import { findRootDirectory, Repository } from '../repository';
import { normalizeConfigKey } from '../storage/config';
import { prepareRepository } from '../transaction';
import { branchCommand } from './branch-command';
import { checkoutCommand, restoreCommand, switchCommand } from './checkout-commands';
import type { Command, CommandContext } from './command';
import { commitCommand, resetCommand } from './commit-commands';
import { configCommand } from './config-command';
import { diffCommand } from './diff-command';
import { cleanCommand, listFilesCommand } from './file-commands';
import { logCommand, revListCommand, showCommand } from './log-commands';
import { cherryPickCommand, mergeCommand, pullCommand, rebaseCommand, revertCommand } from './merge-commands';
import { type Output, OutputClosedError } from './output';
import { pushCommand } from './push-command';
import { cloneCommand, fetchCommand, initCommand, remoteCommand } from './remote-commands';
import { revParseCommand } from './rev-parse-command';
import { addCommand, moveCommand, removeCommand } from './staging-commands';
import { stashCommand } from './stash-command';
import { statusCommand } from './status-command';
import { describeCommand, tagCommand } from './tag-commands';

const COMMANDS = new Map<string, Command>(
  Object.entries({
    add: addCommand,
    branch: branchCommand,
    checkout: checkoutCommand,
    'cherry-pick': cherryPickCommand,
    clean: cleanCommand,
    clone: cloneCommand,
    commit: commitCommand,
    config: configCommand,
    describe: describeCommand,
    diff: diffCommand,
    fetch: fetchCommand,
    init: initCommand,
    log: logCommand,
    'ls-files': listFilesCommand,
    merge: mergeCommand,
    mv: moveCommand,
    pull: pullCommand,
    push: pushCommand,
    rebase: rebaseCommand,
    remote: remoteCommand,
    reset: resetCommand,
    restore: restoreCommand,
    'rev-list': revListCommand,
    'rev-parse': revParseCommand,
    revert: revertCommand,
    rm: removeCommand,
    show: showCommand,
    stash: stashCommand,
    status: statusCommand,
    switch: switchCommand,
    tag: tagCommand,
  }),
);

/** Composer chooses its options by this number. It is the version whose behaviour the tests compare. */
const VERSION_LINE = 'git version 2.39.0 (Howdah)';
const COMMAND_LIST_LINE = `Howdah’s Git has these commands: ${[...COMMANDS.keys()].join(', ')}.`;
const EXIT_CODES = { unknownCommand: 1, fatal: 128, usage: 129, brokenPipe: 141 };
const CONFIG_KEYS_BY_VARIABLE = { GIT_AUTHOR_NAME: 'user.name', GIT_AUTHOR_EMAIL: 'user.email' };

const HINTS: Partial<Record<GitErrorCode, string>> = {
  authorUnknown: 'Run git config --global user.name "Your Name", and the same for user.email.',
  packTooLarge: 'A shallow clone is smaller: git clone --depth 1 <url>',
  replayConflict: 'To resolve the conflicts, merge instead of rebasing, or pick or revert with --no-commit.',
  unmergedBranch: 'Use -D to delete it anyway.',
};

interface Invocation extends Omit<CommandContext, 'openRepository'> {
  env: Record<string, string>;
}

/** Runs `git` with `commandLine` as its arguments, and returns the exit code. */
export async function runCommandLine(commandLine: string[], invocation: Invocation): Promise<number> {
  const { output } = invocation;
  let command: Command | undefined;
  try {
    const remainingArguments = [...commandLine];
    const context = createContext(remainingArguments, invocation);
    const [name = 'help', ...commandArguments] = remainingArguments;
    command = COMMANDS.get(name);
    if (!command) return await answerWithoutCommand(name, output);
    if (['-h', '--help'].includes(commandArguments[0] ?? '')) throw new GitError('', 'usage');
    return (await command.run(commandArguments, context)) ?? 0;
  } catch (error) {
    if (error instanceof OutputClosedError) return EXIT_CODES.brokenPipe;
    const isUsageError = isGitError(error, 'usage');
    await output.writeErrorLines([
      ...describeFailure(error),
      ...(isUsageError && command ? [`usage: git ${command.usage}`] : []),
    ]);
    return isUsageError ? EXIT_CODES.usage : EXIT_CODES.fatal;
  }
}

/** Takes the options that precede the command out of `remainingArguments`. */
function createContext(remainingArguments: string[], invocation: Invocation): CommandContext {
  const { environment, env, output } = invocation;
  const configOverrides = new Map<string, string>();
  for (const [variable, key] of Object.entries(CONFIG_KEYS_BY_VARIABLE)) {
    if (env[variable]) configOverrides.set(key, env[variable]);
  }
  let { cwd } = invocation;
  while (['-C', '-c', '--no-pager', '--no-optional-locks'].includes(remainingArguments[0] ?? '')) {
    const option = remainingArguments.shift();
    if (option === '-C') cwd = resolvePath(cwd, remainingArguments.shift() ?? '');
    if (option !== '-c') continue;
    const [key = '', ...valueParts] = (remainingArguments.shift() ?? '').split('=');
    configOverrides.set(normalizeConfigKey(key), valueParts.join('='));
  }
  if (!environment.files.getStatus(cwd))
    throw new GitError(`cannot change to '${cwd}': No such file or directory`);

  const openRepository = async (): Promise<Repository> => {
    const repository = new Repository(
      environment,
      findRootDirectory(environment.files, cwd),
      configOverrides,
    );
    await prepareRepository(repository);
    return repository;
  };
  return { environment, cwd, output, openRepository };
}

async function answerWithoutCommand(name: string, output: Output): Promise<number> {
  const topic = name.replace(/^--/, '');
  if (topic !== 'version' && topic !== 'help') {
    await output.writeErrorLines([`git: '${name}' is not supported.`, COMMAND_LIST_LINE]);
    return EXIT_CODES.unknownCommand;
  }
  await output.writeLines(
    topic === 'version' ? [VERSION_LINE] : [COMMAND_LIST_LINE, 'Run git <command> -h for its options.'],
  );
  return 0;
}

function describeFailure(error: unknown): string[] {
  if (isAuthenticationError(error))
    return [
      `fatal: Authentication failed for '${error.host}'`,
      'hint: Check your token or key in Settings › Credentials.',
    ];
  if (!isGitError(error)) return [`fatal: ${error instanceof Error ? error.message : String(error)}`];
  const hint = HINTS[error.code];
  return [
    ...(error.message ? [`fatal: ${error.message}`] : []),
    ...error.paths.map((path) => `\t${path}`),
    ...(hint ? [`hint: ${hint}`] : []),
  ];
}
