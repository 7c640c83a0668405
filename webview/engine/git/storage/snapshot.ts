import { getParentPath } from '../../../../src/protocol/paths';

export const MODES = {
  directory: 0o40000,
  file: 0o100644,
  executable: 0o100755,
  symlink: 0o120000,
  submodule: 0o160000,
} as const;

const TYPE_MASK = 0o170000;

export interface FileVersion {
  oid: string;
  mode: number;
}

/** The files of a commit or of the index, by their paths from the root of the repository. */
export type Snapshot = ReadonlyMap<string, FileVersion>;

/** Selects the files that an operation acts on. */
export type PathFilter = (path: string) => boolean;

/** The three versions of a path in a merge. */
export interface MergeSides {
  base?: FileVersion;
  ours?: FileVersion;
  theirs?: FileVersion;
}

export function isSameVersion(first: FileVersion | undefined, second: FileVersion | undefined): boolean {
  return first?.oid === second?.oid && first?.mode === second?.mode;
}

export function isSameType(first: FileVersion, second: FileVersion): boolean {
  return (first.mode & TYPE_MASK) === (second.mode & TYPE_MASK);
}

export function isRegularFile({ mode }: FileVersion): boolean {
  return (mode & TYPE_MASK) === (MODES.file & TYPE_MASK);
}

/** Git stores only whether the owner may execute a file. */
export function getFileMode(permissions: number): number {
  return permissions & 0o100 ? MODES.executable : MODES.file;
}

/** Returns the directories that contain `path`, the innermost first, without the root. */
export function listAncestors(path: string): string[] {
  const parentPath = getParentPath(path);
  return parentPath === '' ? [] : [parentPath, ...listAncestors(parentPath)];
}

export function collectDirectories(paths: Iterable<string>): Set<string> {
  const directories = new Set<string>();
  for (const path of paths) {
    if (directories.has(getParentPath(path))) continue;
    for (const ancestor of listAncestors(path)) directories.add(ancestor);
  }
  return directories;
}

/** Returns the paths that `snapshot` uses both for a file and for a directory. */
export function findPathCollisions(snapshot: Snapshot): string[] {
  return [...collectDirectories(snapshot.keys())].filter((path) => snapshot.has(path));
}

/** Git orders paths by their UTF-8 bytes. That is the order of code points, and not that of UTF-16 units. */
export function comparePaths(first: string, second: string): number {
  let index = 0;
  while (index < first.length && first.charCodeAt(index) === second.charCodeAt(index)) index += 1;
  return (first.codePointAt(index) ?? -1) - (second.codePointAt(index) ?? -1);
}
