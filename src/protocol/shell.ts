import { PROGRAM_BY_COMMAND_NAME } from './commands';
import { PROJECT_DIRECTORY } from './paths';

/** Commands that act on the shell that runs them. */
// prettier-ignore
export const BUILTIN_NAMES = [
  '.', ':', '[', 'alias', 'break', 'cd', 'command', 'continue', 'declare', 'echo', 'eval', 'exec', 'exit', 'export',
  'false', 'help', 'kill', 'local', 'printf', 'pwd', 'read', 'readonly', 'return', 'set', 'shift', 'source', 'test',
  'trap', 'true', 'type', 'unalias', 'unset', 'wait',
] as const;

/** Utilities that are part of the shell's own script. */
// prettier-ignore
export const UTILITY_NAMES = [
  'awk', 'bash', 'cat', 'clear', 'cp', 'cut', 'diff', 'env', 'find', 'grep', 'head', 'ln', 'ls', 'mkdir', 'mv', 'nproc',
  'printenv', 'realpath', 'rm', 'sed', 'seq', 'sh', 'sleep', 'sort', 'stty', 'tac', 'tail', 'tee', 'timeout', 'tr',
  'uname', 'uniq', 'wc', 'which', 'whoami', 'xargs', 'yes',
] as const;

/** Utilities that are loaded on first use, and read all of their input before they write. */
// prettier-ignore
export const BUFFERED_UTILITY_NAMES = [
  'base64', 'basename', 'chmod', 'comm', 'date', 'dirname', 'du', 'expr', 'jq', 'md5sum', 'mktemp', 'nl', 'paste',
  'readlink', 'rev', 'rmdir', 'sha1sum', 'sha256sum', 'stat', 'touch', 'tree',
] as const;

export type BuiltinName = (typeof BUILTIN_NAMES)[number];
export type UtilityName = (typeof UTILITY_NAMES)[number];
export type BufferedUtilityName = (typeof BUFFERED_UTILITY_NAMES)[number];

/** The commands that appear to be files in /usr/bin. */
export const SYSTEM_COMMAND_NAMES: readonly string[] = [
  ...PROGRAM_BY_COMMAND_NAME.keys(),
  ...UTILITY_NAMES,
  ...BUFFERED_UTILITY_NAMES,
  ...(['[', 'echo', 'false', 'kill', 'printf', 'pwd', 'test', 'true'] satisfies BuiltinName[]),
];

export interface ShellVariable {
  /** A scalar has one value, and an unset variable none. */
  readonly values: readonly string[];
  readonly isExported: boolean;
}

/** What one line of a terminal leaves for the next. */
export interface ShellState {
  cwd: string;
  /** Only those that differ from the environment of the process. */
  variables: [name: string, variable: ShellVariable][];
  aliases: [name: string, replacement: string][];
  /** A script that defines the functions. */
  functionSource: string;
  lastExitCode: number;
}

export const INITIAL_SHELL_STATE: ShellState = {
  cwd: PROJECT_DIRECTORY,
  variables: [],
  aliases: [],
  functionSource: '',
  lastExitCode: 0,
};

export const RESUME_OPTION = '--resume';

/** Returns the command that runs `line` in `state`. The shell sends each later `ShellState` as a message. */
export function createResumeCommand(state: ShellState, line: string): string[] {
  return ['sh', RESUME_OPTION, JSON.stringify(state), line];
}
