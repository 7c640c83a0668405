/** `failed` is for every failure that no caller treats specially. */
export type GitErrorCode =
  | 'authorUnknown'
  | 'failed'
  | 'incompletePack'
  | 'notARepository'
  | 'packTooLarge'
  | 'pushRejected'
  | 'replayConflict'
  | 'unmergedBranch'
  | 'usage'
  | 'wouldOverwrite';

/** The screens and the `git` command both show `message`, so it is in the user's words. */
export class GitError extends Error {
  constructor(
    message: string,
    readonly code: GitErrorCode = 'failed',
    /** The files that `message` speaks of. */
    readonly paths: string[] = [],
  ) {
    super(message);
    this.name = 'GitError';
  }
}

/** An error that has passed from a program to the app keeps its name and fields, but not its class. */
export function isGitError(error: unknown, code?: GitErrorCode): error is GitError {
  const isOfClass = error instanceof Error && error.name === 'GitError';
  return isOfClass && (code === undefined || (error as GitError).code === code);
}

export function createUnreachableError(host: string): GitError {
  return new GitError(`The connection to ${host} failed. Check the URL and your network, then try again.`);
}
