import { getBaseName } from '../../../../src/protocol/paths';
import { BUFFERED_UTILITY_NAMES, SYSTEM_COMMAND_NAMES, UTILITY_NAMES } from '../../../../src/protocol/shell';
import { runBufferedUtility } from '../buffered/run-buffered-utility';
import { BUILTINS } from '../builtins/builtins';
import type { Invocation } from '../command';
import { CANNOT_EXECUTE_EXIT_CODE, CommandError, NOT_FOUND_EXIT_CODE } from '../errors';
import { runChildProcess } from '../io/child-process';
import { decodeText } from '../io/text-codec';
import type { Shell } from '../shell';
import { UTILITIES } from '../utilities/utilities';
import { findCommandPath, findSystemCommand, isBuiltinName } from './command-lookup';

const NODE_COMMAND_NAMES = ['node', 'npm', 'npx', 'pnpm', 'yarn'];
const SCRIPT_HEADER_BYTES = 256;
const EXECUTABLE_MODE_BITS = 0o111;

/** Runs a builtin, a utility, another program or a script, and reports its failure on standard error. */
export async function runCommand(shell: Shell, command: string[]): Promise<number> {
  let invocation: Invocation;
  try {
    const [name = '', ...args] = resolveCommand(shell, command);
    invocation = { shell, name, args };
  } catch (error) {
    return shell.reportFailure('sh', error);
  }
  return dispatchInvocation(invocation).catch((error: unknown) =>
    shell.reportFailure(invocation.name, error),
  );
}

async function dispatchInvocation(invocation: Invocation): Promise<number> {
  const { shell, name, args } = invocation;
  if (isBuiltinName(name)) return BUILTINS[name](invocation);
  const utilityName = UTILITY_NAMES.find((candidate) => candidate === name);
  if (utilityName) return UTILITIES[utilityName](invocation);
  const bufferedName = BUFFERED_UTILITY_NAMES.find((candidate) => candidate === name);
  return bufferedName
    ? runBufferedUtility(shell, bufferedName, args)
    : runChildProcess(shell, [name, ...args]);
}

/** Returns the equivalent command that starts with the name of a builtin or a system command. */
function resolveCommand(shell: Shell, [name = '', ...args]: string[]): string[] {
  if (isBuiltinName(name)) return [name, ...args];
  const path = name.includes('/') ? name : findCommandPath(shell, name);
  if (path === undefined) throw createNotFoundError(name);
  const systemName = findSystemCommand(path);
  return systemName ? [systemName, ...args] : [...findInterpreter(shell, path), path, ...args];
}

/** A shebang is enough to run a script, because an imported project has no executable bits. */
function findInterpreter(shell: Shell, path: string): string[] {
  const entry = shell.files.findEntry(shell.resolvePath(path));
  if (!entry) throw new CommandError(`${path}: No such file or directory`, NOT_FOUND_EXIT_CODE);
  if (entry.status.type === 'directory')
    throw new CommandError(`${path}: Is a directory`, CANNOT_EXECUTE_EXIT_CODE);

  const bytes = new Uint8Array(SCRIPT_HEADER_BYTES);
  const header = decodeText(bytes.subarray(0, shell.files.entries.contents.readBytes(entry, 0, bytes)));
  const [interpreterPath, ...interpreterArguments] = /^#!(.*)/.exec(header)?.[1]?.match(/\S+/g) ?? [];
  if (interpreterPath) {
    const interpreterName = getBaseName(interpreterPath);
    if (!SYSTEM_COMMAND_NAMES.includes(interpreterName)) throw createNotFoundError(interpreterName);
    return [interpreterName, ...interpreterArguments];
  }

  if (header.includes('\0'))
    throw new CommandError(`${path}: cannot execute binary file`, CANNOT_EXECUTE_EXIT_CODE);
  if ((entry.status.mode & EXECUTABLE_MODE_BITS) === 0) {
    throw new CommandError(`${path}: Permission denied`, CANNOT_EXECUTE_EXIT_CODE);
  }
  return ['sh'];
}

function createNotFoundError(name: string): CommandError {
  const reason = NODE_COMMAND_NAMES.includes(name) ? '\nHowdah has no Node.js.' : '';
  return new CommandError(`${name}: command not found${reason}`, NOT_FOUND_EXIT_CODE);
}
