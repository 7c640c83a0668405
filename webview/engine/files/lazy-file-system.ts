import {
  DEFAULT_DIRECTORY_MODE,
  DEFAULT_FILE_MODE,
  FileError,
  type FileStatus,
  MAX_WHOLE_FILE_BYTES,
  SYMLINK_MODE,
} from '../../../src/protocol/files';
import { getBaseName, getParentPath, isPathSegment, isVolumePath } from '../../../src/protocol/paths';
import type { HostConnection } from '../process/host-connection';
import { type Entry, getEntryPath, getKnownChildren, isChildUnknown, setChild } from './entry';
import type { EntryTree } from './entry-tree';
import { FileContents } from './file-contents';
import { selectPrefetchedDirectories } from './prefetch-selection';

const MAX_NAME_BYTES = 255;

/**
 * A process's synchronous view of its volume. It fetches what is asked for and no more, applies writes to its cache
 * at once, and sends them on as operations. Callers resolve paths and check permissions.
 */
export class LazyFileSystem {
  readonly contents: FileContents;
  private readonly enumeratedDirectories = new WeakSet<Entry>();

  constructor(
    private readonly host: HostConnection,
    readonly tree: EntryTree,
  ) {
    this.contents = new FileContents(host, tree, this.enumeratedDirectories);
  }

  lookUpChild(directory: Entry, name: string): Entry | undefined {
    this.host.synchronizeIfStale();
    if (isChildUnknown(directory, name) && isPathSegment(name))
      this.lookUpPaths([`${getEntryPath(directory)}/${name}`]);
    return directory.children?.get(name) ?? undefined;
  }

  /** Fetches every unknown level of the normalised `paths` in one request. `lookUpChild` takes one for each level. */
  lookUpAhead(paths: string[]): void {
    const unknownPaths = new Set(paths.flatMap((path) => this.tree.listUnknownLevels(path)));
    if (unknownPaths.size > 0) this.lookUpPaths([...unknownPaths]);
  }

  listChildren(directory: Entry): Entry[] {
    this.host.synchronizeIfStale();
    if (!directory.isListed) {
      // Whoever enumerates a directory and then one of its children is probably scanning the whole subtree.
      const isRecursive = directory.parent !== undefined && this.enumeratedDirectories.has(directory.parent);
      const prefetchPaths = selectPrefetchedDirectories(directory, this.enumeratedDirectories).map(
        getEntryPath,
      );
      const { listings } = this.host.call('list', {
        path: getEntryPath(directory),
        isRecursive,
        prefetchPaths,
      });
      for (const listing of listings) this.tree.applyListing(listing);
    }
    this.enumeratedDirectories.add(directory);
    return getKnownChildren(directory);
  }

  /** Returns a function that closes the file. */
  openFile(entry: Entry, isWritable: boolean): () => void {
    const openFile = { entry, isWritable };
    this.tree.openFiles.add(openFile);
    return () => {
      this.tree.openFiles.delete(openFile);
      if (isWritable) this.host.flushOperations();
    };
  }

  createFile(directory: Entry, name: string): Entry {
    this.host.bufferOperation({ type: 'createFile', path: getNewPath(directory, name) });
    return addEntry(directory, name, { type: 'file', size: 0, mode: DEFAULT_FILE_MODE });
  }

  /** Creates or atomically replaces the file `name`. The app copies the content, which never reaches the worker. */
  copyFile(source: Entry, directory: Entry, name: string): Entry {
    const path = getNewPath(directory, name);
    const sourcePath = getEntryPath(source);
    const { size } = source.status;
    for (let offset = 0; offset < size; offset += MAX_WHOLE_FILE_BYTES) {
      // A stop waits for the operations that were sent, so only one slice is pending at a time.
      if (offset > 0) this.host.call('synchronize', {});
      const length = Math.min(MAX_WHOLE_FILE_BYTES, size - offset);
      this.host.bufferOperation({ type: 'stageCopy', path, sourcePath, offset, length });
    }

    const target = directory.children?.get(name) ?? this.createFile(directory, name);
    target.blocks = undefined;
    target.status = { ...target.status, size, modifiedAtMs: Date.now() };
    this.host.sendOperation({ type: 'replaceFile', path, data: new Uint8Array() });
    return target;
  }

  createDirectory(directory: Entry, name: string): Entry {
    this.host.sendOperation({ type: 'createDirectory', path: getNewPath(directory, name) });
    const entry = addEntry(directory, name, { type: 'directory', size: 0, mode: DEFAULT_DIRECTORY_MODE });
    entry.isListed = true;
    return entry;
  }

  createSymlink(directory: Entry, name: string, linkTarget: string): Entry {
    this.host.sendOperation({ type: 'createSymlink', path: getNewPath(directory, name), linkTarget });
    const size = new TextEncoder().encode(linkTarget).length;
    return addEntry(directory, name, { type: 'symlink', size, mode: SYMLINK_MODE, linkTarget });
  }

  setMode(entry: Entry, mode: number): void {
    if (mode === entry.status.mode) return;
    if (!entry.isUnlinked) this.host.sendOperation({ type: 'setMetadata', path: getEntryPath(entry), mode });
    entry.status.mode = mode;
  }

  setModificationTime(entry: Entry, modifiedAtMs: number): void {
    if (!entry.isUnlinked)
      this.host.sendOperation({ type: 'setMetadata', path: getEntryPath(entry), modifiedAtMs });
    entry.status.modifiedAtMs = modifiedAtMs;
  }

  renameEntry(entry: Entry, targetDirectory: Entry, targetName: string): void {
    const replacedEntry = this.lookUpChild(targetDirectory, targetName);
    if (replacedEntry) this.prepareRemoval(replacedEntry);
    const targetPath = getNewPath(targetDirectory, targetName);
    this.host.sendOperation({ type: 'rename', path: getEntryPath(entry), targetPath });
    if (replacedEntry) replacedEntry.isUnlinked = true;
    detachEntry(entry);
    setChild(targetDirectory, targetName, entry);
    targetDirectory.status.modifiedAtMs = Date.now();
  }

  removeEntry(entry: Entry): void {
    this.prepareRemoval(entry);
    this.host.sendOperation({ type: 'remove', path: getEntryPath(entry), isRecursive: false });
    entry.isUnlinked = true;
    detachEntry(entry);
  }

  /** Removes a directory in one operation, without listing it. */
  removeSubtree(entry: Entry): void {
    this.host.sendOperation({ type: 'remove', path: getEntryPath(entry), isRecursive: true });
    detachEntry(entry);
  }

  private lookUpPaths(paths: string[]): void {
    for (const listing of this.host.call('lookUp', { paths }).listings) this.tree.applyListing(listing);
    for (const path of paths) {
      const directory = this.tree.findEntry(getParentPath(path));
      if (directory && isChildUnknown(directory, getBaseName(path)))
        setChild(directory, getBaseName(path), null);
    }
  }

  private prepareRemoval(entry: Entry): void {
    if (entry.status.type === 'directory' && this.listChildren(entry).length > 0) {
      throw new FileError('ENOTEMPTY', getEntryPath(entry));
    }
    if (this.tree.isOpen(entry)) this.contents.loadAllBlocks(entry);
  }
}

/** The app would reject these paths only later, when the program can no longer be told. */
function getNewPath(directory: Entry, name: string): string {
  const path = `${getEntryPath(directory)}/${name}`;
  if (!isVolumePath(path)) throw new FileError('EACCES', path);
  if (new TextEncoder().encode(name).length > MAX_NAME_BYTES) throw new FileError('ENAMETOOLONG', path);
  return path;
}

function addEntry(directory: Entry, name: string, status: Omit<FileStatus, 'modifiedAtMs'>): Entry {
  const entry: Entry = { name, status: { ...status, modifiedAtMs: Date.now() } };
  setChild(directory, name, entry);
  directory.status.modifiedAtMs = Date.now();
  return entry;
}

function detachEntry({ parent, name }: Entry): void {
  if (!parent) return;
  setChild(parent, name, null);
  parent.status.modifiedAtMs = Date.now();
}
