import type { PromiseFsClient } from 'isomorphic-git';
import { FileError } from '../../../../src/protocol/files';

/** The repository that isomorphic-git is told of. It exists only in `createLibraryFiles`. */
export const LIBRARY_DIRECTORY = '/library';

interface LibraryFileHandlers {
  /** `path` is relative to `LIBRARY_DIRECTORY`. */
  readFile: (path: string) => ArrayBuffer | Uint8Array | string | undefined;
  writeFile?: (content: Uint8Array) => void;
}

/** isomorphic-git takes its input and gives its output as files. This passes both in memory, away from user data. */
export function createLibraryFiles({ readFile, writeFile }: LibraryFileHandlers): PromiseFsClient {
  const rejectAsMissing = (path: string): Promise<never> => Promise.reject(new FileError('ENOENT', path));
  return {
    promises: {
      readFile: async (path: string = '') =>
        readFile(path.slice(LIBRARY_DIRECTORY.length + 1)) ?? rejectAsMissing(path),
      writeFile: async (_path: string, content: Uint8Array) => writeFile?.(content),
      lstat: rejectAsMissing,
      mkdir: rejectAsMissing,
      readdir: rejectAsMissing,
      readlink: rejectAsMissing,
      rmdir: rejectAsMissing,
      stat: rejectAsMissing,
      symlink: rejectAsMissing,
      unlink: rejectAsMissing,
    },
  };
}
