import type { FileStatus } from '../../../../src/protocol/files';
import type { GitFiles } from './git-files';

/** Returns a function that parses the file again only after it has changed. A missing file has no content. */
export function cacheParsedFile<Value>(
  files: GitFiles,
  path: string,
  parseFile: (content?: Uint8Array, status?: FileStatus) => Value,
): () => Value {
  let cached: { status?: FileStatus; value: Value } | undefined;
  return () => {
    const status = files.getStatus(path);
    if (!cached || cached.status !== status)
      cached = { status, value: status ? parseFile(files.readFile(path), status) : parseFile() };
    return cached.value;
  };
}
