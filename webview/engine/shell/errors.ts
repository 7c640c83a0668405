import { FileError, type FileErrorCode } from '../../../src/protocol/files';

export const USAGE_EXIT_CODE = 2;
export const CANNOT_EXECUTE_EXIT_CODE = 126;
export const NOT_FOUND_EXIT_CODE = 127;
/** A command that a signal ends exits with this plus the signal's number. */
export const SIGNAL_EXIT_CODE_BASE = 128;
export const SIGNAL_NUMBERS = { HUP: 1, INT: 2, QUIT: 3, KILL: 9, PIPE: 13, TERM: 15 };

/** Fails one command. The script goes on. */
export class CommandError extends Error {
  constructor(
    message: string,
    readonly exitCode: number = 1,
  ) {
    super(message);
  }
}

/** Ends the shell or subshell with a message. */
export class FatalError extends Error {
  constructor(
    message: string,
    readonly exitCode: number = 1,
  ) {
    super(message);
  }
}

export class UnsupportedSyntaxError extends FatalError {
  constructor(syntax: string) {
    super(`${syntax}: not supported by this shell`, USAGE_EXIT_CODE);
  }
}

/** Unwinds to the end of the shell or subshell. */
export class ExitRequest extends Error {
  constructor(readonly exitCode: number) {
    super('exit');
  }
}

/** Unwinds to the end of the function or sourced file. */
export class ReturnRequest extends Error {
  constructor(readonly exitCode: number) {
    super('return');
  }
}

/** Unwinds `loopCount` enclosing loops. */
export class LoopRequest extends Error {
  constructor(
    readonly action: 'break' | 'continue',
    readonly loopCount: number,
  ) {
    super(action);
  }
}

export const FILE_ERROR_MESSAGES: Record<FileErrorCode, string> = {
  EACCES: 'Permission denied',
  EEXIST: 'File exists',
  EFBIG: 'File too large',
  EINVAL: 'Invalid argument',
  EISDIR: 'Is a directory',
  ELOOP: 'Too many levels of symbolic links',
  ENAMETOOLONG: 'File name too long',
  ENOENT: 'No such file or directory',
  ENOTDIR: 'Not a directory',
  ENOTEMPTY: 'Directory not empty',
  ESTALE: 'Stale file handle',
};

/** Rethrows `error` unless it fails only one command. A path under `cwd` is shown as a relative one. */
export function toCommandError(error: unknown, cwd: string): CommandError {
  if (error instanceof CommandError) return error;
  if (!(error instanceof FileError)) throw error;
  const path = error.path.startsWith(`${cwd}/`) ? error.path.slice(cwd.length + 1) : error.path;
  return new CommandError(`${path}: ${FILE_ERROR_MESSAGES[error.code]}`);
}
