import { FileError } from '../../protocol/files';

export class WriteFailedError extends Error {
  constructor(
    readonly path: string,
    cause: unknown,
  ) {
    super(`Write to ${path} failed`, { cause });
    this.name = 'WriteFailedError';
  }
}

/** For `promise.catch`, where the path may have been removed or replaced since the caller saw it. */
export function ignoreFileError(error: unknown): undefined {
  if (!(error instanceof FileError)) throw error;
}
