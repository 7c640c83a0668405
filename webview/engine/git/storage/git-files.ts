import type { FileStatus } from '../../../../src/protocol/files';

/** Files by absolute path. Writes reach storage in the order in which they are made. */
export interface GitFiles {
  /** Does not follow a symlink in the last segment. Returns the same object again only for an unchanged file. */
  getStatus(path: string): FileStatus | undefined;
  /** Returns nothing unless `path` is a directory. */
  listDirectory(path: string): { name: string; status: FileStatus }[];
  readFile(path: string): Uint8Array;
  readRange(path: string, start: number, end: number): Uint8Array;
  /** Yields `items`, and reads their files in batches ahead of the caller. */
  prefetchFiles<Item>(items: Item[], getPath: (item: Item) => string): Iterable<Item>;
  /** Replaces the file atomically with `parts` in order, and creates its directory if needed. */
  writeFile(path: string, ...parts: Uint8Array[]): void;
  setMode(path: string, mode: number): void;
  createSymlink(path: string, linkTarget: string): void;
  createDirectory(path: string): void;
  renamePath(path: string, targetPath: string): void;
  /** Removes a directory with its content. Does nothing when `path` does not exist. */
  removePath(path: string): void;
  /** Waits until the earlier writes are stored, and learns what others have written. */
  synchronize(): void;
  /** After a write, a status holds an estimate of the file's time. This makes it the stored time. */
  reloadStatuses(): void;
}

export function readTextFile(files: GitFiles, path: string): string | undefined {
  return files.getStatus(path)?.type === 'file' ? new TextDecoder().decode(files.readFile(path)) : undefined;
}

/** Returns the paths, relative to `directoryPath`, of everything within it that is not a directory. */
export function listFilesRecursively(files: GitFiles, directoryPath: string): string[] {
  return files
    .listDirectory(directoryPath)
    .flatMap(({ name, status }) =>
      status.type === 'directory'
        ? listFilesRecursively(files, `${directoryPath}/${name}`).map((path) => `${name}/${path}`)
        : [name],
    );
}
