import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { GitError } from '../../../../src/protocol/git-error';
import { getBaseName, getParentPath, isPathSegment } from '../../../../src/protocol/paths';
import { ByteReader, concatenateBytes, decodeUtf8, encodeUtf8, REPLACEMENT_CHARACTER } from './bytes';
import { OID_BYTES } from './git-object';
import type { ObjectStore } from './object-store';
import {
  collectDirectories,
  comparePaths,
  type FileVersion,
  getFileMode,
  isRegularFile,
  isSameVersion,
  MODES,
  type Snapshot,
} from './snapshot';

const SPACE = 0x20;
const MAX_NAME_BYTES = 255;
const MAX_UTF8_BYTES_PER_UNIT = 3;

/** Refuses a name that would lead a checkout out of the work tree or into `.git`, or that cannot be stored. */
export function assertSafeName(name: string): void {
  if (!isPathSegment(name) || name.toLowerCase() === '.git')
    throw new GitError(`This repository holds a file named “${name}”, which is not safe to check out.`);
  if (name.length * MAX_UTF8_BYTES_PER_UNIT > MAX_NAME_BYTES && encodeUtf8(name).length > MAX_NAME_BYTES)
    throw new GitError(`This repository holds a file whose name is too long: “${name}”.`);
  if (name.includes(REPLACEMENT_CHARACTER))
    throw new GitError(`This repository holds a file whose name is not UTF-8: “${name}”.`);
}

/** Returns the entries of one tree by name. */
export function readTree(objects: ObjectStore, oid: string | undefined): Map<string, FileVersion> {
  const entries = new Map<string, FileVersion>();
  const reader = new ByteReader(oid === undefined ? new Uint8Array() : objects.readContent(oid, 'tree'));
  while (!reader.isAtEnd) {
    const mode = parseInt(decodeUtf8(reader.readUntil(SPACE)), 8);
    const name = decodeUtf8(reader.readUntil(0));
    const entry = { mode, oid: bytesToHex(reader.readBytes(OID_BYTES)) };
    assertSafeName(name);
    if (entries.has(name)) throw new GitError(`This repository holds “${name}” twice in one folder.`);
    entries.set(name, isRegularFile(entry) ? { ...entry, mode: getFileMode(mode) } : entry);
  }
  return entries;
}

/** Returns the files that differ between two trees. It does not open a subtree that both share. */
export function readDifferingFiles(
  objects: ObjectStore,
  beforeTreeOid: string | undefined,
  afterTreeOid: string | undefined,
): { before: Snapshot; after: Snapshot } {
  const before = new Map<string, FileVersion>();
  const after = new Map<string, FileVersion>();
  const visitTrees = (prefix: string, beforeOid?: string, afterOid?: string): void => {
    if (beforeOid === afterOid) return;
    const beforeEntries = readTree(objects, beforeOid);
    const afterEntries = readTree(objects, afterOid);
    for (const name of new Set([...beforeEntries.keys(), ...afterEntries.keys()])) {
      const beforeEntry = beforeEntries.get(name);
      const afterEntry = afterEntries.get(name);
      if (isSameVersion(beforeEntry, afterEntry)) continue;
      if (beforeEntry && beforeEntry.mode !== MODES.directory) before.set(prefix + name, beforeEntry);
      if (afterEntry && afterEntry.mode !== MODES.directory) after.set(prefix + name, afterEntry);
      visitTrees(`${prefix}${name}/`, getSubtreeOid(beforeEntry), getSubtreeOid(afterEntry));
    }
  };
  visitTrees('', beforeTreeOid, afterTreeOid);
  return { before, after };
}

function getSubtreeOid(entry: FileVersion | undefined): string | undefined {
  return entry?.mode === MODES.directory ? entry.oid : undefined;
}

/** Stores the trees of `snapshot`, and returns the id of the root. */
export function writeTrees(objects: ObjectStore, snapshot: Snapshot): string {
  const directories = collectDirectories(snapshot.keys());
  const childPaths = new Map(['', ...directories].map((directory): [string, string[]] => [directory, []]));
  for (const path of snapshot.keys()) {
    if (directories.has(path)) throw new GitError(`“${path}” is staged both as a file and as a folder.`);
    childPaths.get(getParentPath(path))?.push(path);
  }
  for (const path of directories) childPaths.get(getParentPath(path))?.push(path);

  const getSortKey = (path: string): string => (directories.has(path) ? `${path}/` : path);
  const writeTree = (directory: string): string => {
    const paths = childPaths.get(directory) ?? [];
    paths.sort((first, second) => comparePaths(getSortKey(first), getSortKey(second)));
    const parts = paths.flatMap((path) => {
      const { mode, oid } = snapshot.get(path) ?? { mode: MODES.directory, oid: writeTree(path) };
      return [encodeUtf8(`${mode.toString(8)} ${getBaseName(path)}\0`), hexToBytes(oid)];
    });
    return objects.writeObject('tree', concatenateBytes(parts));
  };
  return writeTree('');
}
