import type { Base64 } from '../../protocol/files';
import { isPathSegment } from '../../protocol/paths';

export interface StoredEntry {
  name: string;
  isDirectory: boolean;
}

export interface StoredFileStatus {
  size: number;
  modifiedAtMs: number;
}

/**
 * App-private storage. Paths are relative to its root. Like the phone's file API, it has no symlinks, modes,
 * truncation or atomic replacement: the file service builds those on top.
 */
export interface FileStore {
  exists(path: string): Promise<boolean>;
  listDirectory(path: string): Promise<StoredEntry[]>;
  getFileStatuses(paths: string[]): Promise<StoredFileStatus[]>;
  readFile(path: string): Promise<Base64>;
  /** Returns fewer than `length` bytes at the end of the file. */
  readRange(path: string, offset: number, length: number): Promise<Base64>;
  /** Creates or truncates the file. Its directory must exist. */
  writeFile(path: string, data: Base64): Promise<void>;
  /** Creates the file when it does not exist. */
  appendFile(path: string, data: Base64): Promise<void>;
  /** The file must exist. A gap after its end reads as zeros. */
  writeRange(path: string, offset: number, data: Base64): Promise<void>;
  /** Also creates missing ancestors. Does nothing when the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** Rejects when `targetPath` exists. */
  move(path: string, targetPath: string): Promise<void>;
  /** Removes a file, or a directory with its content. Rejects when `path` does not exist. */
  remove(path: string): Promise<void>;
}

/** Splits a `FileStore` path. Throws on a segment such as `..`, which would leave app-private storage. */
export function splitStoragePath(path: string): string[] {
  const segments = path.split('/');
  if (!segments.every(isPathSegment)) throw new Error(`Invalid storage path: ${path}`);
  return segments;
}
