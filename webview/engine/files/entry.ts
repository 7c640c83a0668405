import { FileError, type FileStatus } from '../../../src/protocol/files';
import type { Blocks } from './blocks';

/** A process's knowledge of one file, directory or symlink. It is plain data, so that it can pass between workers. */
export interface Entry {
  name: string;
  /** Absent for the root, and for an entry that has left the tree. */
  parent?: Entry;
  status: FileStatus;
  /** Null records that a name does not exist. */
  children?: Map<string, Entry | null>;
  /** Whether `children` holds every name of the directory. */
  isListed?: boolean;
  blocks?: Blocks;
  /** Whether this process removed the file while it was open. Its content then exists only in `blocks`. */
  isUnlinked?: boolean;
}

export const ROOT_NAME = '';

/** Returns undefined when the entry or one of its ancestors has left the tree. */
export function findEntryPath(entry: Entry): string | undefined {
  if (!entry.parent) return entry.name === ROOT_NAME ? '' : undefined;
  const parentPath = findEntryPath(entry.parent);
  return parentPath === undefined ? undefined : `${parentPath}/${entry.name}`;
}

/** Throws ESTALE when another writer has removed or renamed the entry or one of its ancestors. */
export function getEntryPath(entry: Entry): string {
  const path = findEntryPath(entry);
  if (path === undefined) throw new FileError('ESTALE', entry.name);
  return path;
}

export function getBlocks(entry: Entry): Blocks {
  entry.blocks ??= new Map();
  return entry.blocks;
}

export function getKnownChildren(directory: Entry): Entry[] {
  return [...(directory.children?.values() ?? [])].filter((child) => child !== null);
}

export function isChildUnknown(directory: Entry, name: string): boolean {
  return !directory.isListed && !directory.children?.has(name);
}

/** Puts `entry` into `directory` under `name`, or records that the name does not exist. */
export function setChild(directory: Entry, name: string, entry: Entry | null): void {
  directory.children ??= new Map();
  const previous = directory.children.get(name);
  if (previous) previous.parent = undefined;
  if (entry) {
    entry.name = name;
    entry.parent = directory;
  }
  if (entry || !directory.isListed) directory.children.set(name, entry);
  else directory.children.delete(name);
}

export function* walkEntries(entry: Entry): Generator<Entry> {
  yield entry;
  for (const child of getKnownChildren(entry)) yield* walkEntries(child);
}
