/** Binary data as base64 text: the form in which it crosses the React Native bridge. */
export type Base64 = string;

export const DEFAULT_FILE_MODE = 0o644;
export const DEFAULT_DIRECTORY_MODE = 0o755;
export const SYMLINK_MODE = 0o777;

/** A larger file is read in blocks. It is also the largest range that one request may read. */
export const MAX_WHOLE_FILE_BYTES = 1024 * 1024;

export interface FileStatus {
  type: 'file' | 'directory' | 'symlink';
  size: number;
  modifiedAtMs: number;
  /** Permission bits only. */
  mode: number;
  linkTarget?: string;
}

export interface DirectoryListing {
  path: string;
  entries: [name: string, status: FileStatus][];
  /** False when `entries` holds only the requested name, because the directory is large. */
  isComplete: boolean;
}

export type ByteRange = [start: number, end: number];

export interface FileChange {
  path: string;
  /** Absent when nothing exists at `path` any more. */
  status?: FileStatus;
  /** The time of the directory that holds `path`, which changes with its entries. */
  parentModifiedAtMs?: number;
  /** Whether `path` was removed or renamed, so that it no longer names the same file. */
  isRelinked: boolean;
  changedRanges: ByteRange[] | 'all';
}

/** `Data` is `Uint8Array` in a worker and `Base64` from the engine page onwards. */
export type FileOperation<Data = Base64> =
  /** Does nothing when the file exists. */
  | { type: 'createFile'; path: string }
  /** Holds back the start of a large body until the same writer's next `replaceFile` of `path`. */
  | { type: 'stageChunk'; path: string; data: Data }
  /** Like `stageChunk`, with `length` bytes of the file at `sourcePath` as the data. */
  | { type: 'stageCopy'; path: string; sourcePath: string; offset: number; length: number }
  | { type: 'replaceFile'; path: string; data: Data }
  | { type: 'writeRange'; path: string; offset: number; data: Data }
  | { type: 'append'; path: string; data: Data }
  | { type: 'resize'; path: string; size: number }
  /** Also creates missing ancestors. Does nothing when the directory exists. */
  | { type: 'createDirectory'; path: string }
  | { type: 'createSymlink'; path: string; linkTarget: string }
  | { type: 'setMetadata'; path: string; mode?: number; modifiedAtMs?: number }
  /** Replaces a file or an empty directory at `targetPath`. */
  | { type: 'rename'; path: string; targetPath: string }
  /** Does nothing when `path` does not exist. */
  | { type: 'remove'; path: string; isRecursive: boolean };

export type FileErrorCode =
  | 'EACCES'
  | 'EEXIST'
  | 'EFBIG'
  | 'EINVAL'
  | 'EISDIR'
  | 'ELOOP'
  | 'ENAMETOOLONG'
  | 'ENOENT'
  | 'ENOTDIR'
  | 'ENOTEMPTY'
  | 'ESTALE';

export class FileError extends Error {
  constructor(
    readonly code: FileErrorCode,
    readonly path: string,
  ) {
    super(`${code}: ${path}`);
    this.name = 'FileError';
  }
}
