import type { ChangedFile, ChangeKind } from '../../../../src/protocol/git';
import type { Repository } from '../repository';
import { encodeUtf8, isBinary } from '../storage/bytes';
import type { Commit } from '../storage/commits';
import type { ObjectStore } from '../storage/object-store';
import {
  comparePaths,
  type FileVersion,
  isSameType,
  isSameVersion,
  MODES,
  type PathFilter,
  type Snapshot,
} from '../storage/snapshot';
import { readDifferingFiles } from '../storage/trees';
import { findRenames } from './renames';

export interface FileChange extends ChangedFile {
  before?: FileVersion;
  after?: FileVersion;
  /** Whether `after` is the file in the work tree, whose content the repository may not hold. */
  isInWorkTree?: boolean;
}

export interface ChangeContents {
  oldContent: Uint8Array;
  newContent: Uint8Array;
  isText: boolean;
}

export function createChange(path: string, before?: FileVersion, after?: FileVersion): FileChange {
  return { path, before, after, kind: getChangeKind(before, after) };
}

function getChangeKind(before?: FileVersion, after?: FileVersion): ChangeKind {
  if (!before || !after) return after ? 'added' : 'deleted';
  return isSameType(before, after) ? 'modified' : 'typeChanged';
}

export function createWorkTreeChange(
  { workTree }: Repository,
  path: string,
  before?: FileVersion,
): FileChange {
  return { ...createChange(path, before, workTree.readVersion(path)), isInWorkTree: true };
}

/** Returns the changes in order of path, with renames. */
export function listChanges(
  objects: ObjectStore,
  before: Snapshot,
  after: Snapshot,
  includesPath: PathFilter = () => true,
): FileChange[] {
  const selectDiffering = (snapshot: Snapshot, other: Snapshot): Snapshot => {
    const differingFiles = new Map<string, FileVersion>();
    for (const [path, version] of snapshot) {
      if (!isSameVersion(version, other.get(path)) && includesPath(path)) differingFiles.set(path, version);
    }
    return differingFiles;
  };
  const oldFiles = selectDiffering(before, after);
  const newFiles = selectDiffering(after, before);
  const renames = findRenames(objects, oldFiles, newFiles);
  const previousPaths = new Map([...renames].map(([previousPath, path]) => [path, previousPath]));

  const paths = [...new Set([...oldFiles.keys(), ...newFiles.keys()])].filter((path) => !renames.has(path));
  return paths.sort(comparePaths).map((path) => {
    const previousPath = previousPaths.get(path);
    const change = createChange(path, oldFiles.get(previousPath ?? path), newFiles.get(path));
    return previousPath === undefined ? change : { ...change, previousPath, kind: 'renamed' };
  });
}

/** Compares the commit with its first parent. */
export function listCommitChanges(
  repository: Repository,
  commit: Commit,
  includesPath?: PathFilter,
): FileChange[] {
  const [parentOid] = commit.parentOids;
  const parentTreeOid = parentOid && repository.readCommit(parentOid).treeOid;
  const { before, after } = readDifferingFiles(repository.objects, parentTreeOid, commit.treeOid);
  return listChanges(repository.objects, before, after, includesPath);
}

export function readChangeContents({ objects, workTree }: Repository, change: FileChange): ChangeContents {
  const workTreeFile = change.isInWorkTree ? workTree.findFile(change.path) : undefined;
  const oldContent = readVersionContent(objects, change.before);
  const newContent = workTreeFile
    ? workTree.readContent(workTreeFile)
    : readVersionContent(objects, change.after);
  const isDiffable = workTree.attributes.getValues(change.path).diff !== false;
  return { oldContent, newContent, isText: isDiffable && !isBinary(oldContent) && !isBinary(newContent) };
}

function readVersionContent(objects: ObjectStore, version: FileVersion | undefined): Uint8Array {
  if (!version) return new Uint8Array();
  if (version.mode === MODES.submodule) return encodeUtf8(`Subproject commit ${version.oid}\n`);
  return objects.readContent(version.oid, 'blob');
}
