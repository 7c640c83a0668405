import type { ChangedFile } from '../../../../src/protocol/git';
import { type FileChange, listChanges } from '../diff/file-changes';
import type { Repository } from '../repository';
import type { GitIndex } from '../storage/index-file';
import { collectDirectories, comparePaths, isSameType, type MergeSides, MODES } from '../storage/snapshot';
import { IgnoreRules } from './ignore-rules';
import type { WorkTreeFile } from './work-tree';

/** How the work tree differs from the index, in order of path. Neither list holds a conflicted file. */
export interface WorkTreeStatus {
  unstaged: ChangedFile[];
  untrackedPaths: string[];
}

export function listStagedChanges(repository: Repository): FileChange[] {
  const { files, conflicts } = repository.readIndex();
  return listChanges(
    repository.objects,
    repository.readHeadSnapshot(),
    files,
    (path) => !conflicts.has(path),
  );
}

export function listIndexPaths({ files, conflicts }: GitIndex): string[] {
  return [...files.keys(), ...conflicts.keys()];
}

export function readWorkTreeStatus(repository: Repository, { includesIgnored = false } = {}): WorkTreeStatus {
  const { workTree } = repository;
  const { files, assumedUnchangedPaths } = repository.readIndex();
  const { trackedFiles, untrackedPaths } = scanWorkTree(repository, includesIgnored);

  const unstaged = workTree.selectModifiedFiles(trackedFiles).map(({ path, status }): ChangedFile => {
    const staged = files.get(path);
    const hasSameType = staged && isSameType(staged, { ...staged, mode: workTree.getMode(status, staged) });
    return { path, kind: hasSameType ? 'modified' : 'typeChanged' };
  });
  if (trackedFiles.length < files.size) {
    const presentPaths = new Set(trackedFiles.map(({ path }) => path));
    for (const [path, { mode }] of files) {
      // A submodule is never fetched, so its directory may well be missing. Its link stays.
      if (!presentPaths.has(path) && mode !== MODES.submodule) unstaged.push({ path, kind: 'deleted' });
    }
  }
  return {
    unstaged: sortByPath(unstaged.filter(({ path }) => !assumedUnchangedPaths.has(path))),
    untrackedPaths: untrackedPaths.sort(comparePaths),
  };
}

export function sortByPath<Item extends { path: string }>(items: Item[]): Item[] {
  return items.sort((first, second) => comparePaths(first.path, second.path));
}

/** Opens no ignored directory and no nested repository, unless it holds tracked files. */
function scanWorkTree(
  repository: Repository,
  includesIgnored: boolean,
): { trackedFiles: WorkTreeFile[]; untrackedPaths: string[] } {
  const { files, workTree } = repository;
  const index = repository.readIndex();
  const trackedDirectories = collectDirectories(listIndexPaths(index));
  const ignoreRules = new IgnoreRules(repository);
  const trackedFiles: WorkTreeFile[] = [];
  const untrackedPaths: string[] = [];

  const isVisible = (path: string, isDirectory: boolean): boolean =>
    !index.conflicts.has(path) && (includesIgnored || !ignoreRules.isIgnored(path, isDirectory));
  const isOtherRepository = (path: string): boolean =>
    index.files.get(path)?.mode === MODES.submodule || workTree.getStatus(`${path}/.git`) !== undefined;

  const scanDirectory = (directory: string): void => {
    for (const { name, status } of files.listDirectory(workTree.getAbsolutePath(directory))) {
      const path = directory === '' ? name : `${directory}/${name}`;
      if (name.toLowerCase() === '.git') continue;
      if (status.type === 'directory') {
        if (trackedDirectories.has(path) || (isVisible(path, true) && !isOtherRepository(path)))
          scanDirectory(path);
      } else if (index.files.has(path)) trackedFiles.push({ path, status });
      else if (isVisible(path, false)) untrackedPaths.push(path);
    }
  };
  scanDirectory('');
  return { trackedFiles, untrackedPaths };
}

/** Returns the two letters of `git status --short`, and the words of `git status`. */
export function describeConflict({ base, ours, theirs }: MergeSides): { code: string; description: string } {
  if (ours && theirs)
    return base ? { code: 'UU', description: 'both modified' } : { code: 'AA', description: 'both added' };
  if (ours)
    return base ? { code: 'UD', description: 'deleted by them' } : { code: 'AU', description: 'added by us' };
  if (theirs)
    return base ? { code: 'DU', description: 'deleted by us' } : { code: 'UA', description: 'added by them' };
  return { code: 'DD', description: 'both deleted' };
}
