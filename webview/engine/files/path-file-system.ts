import { FileError } from '../../../src/protocol/files';
import { getParentPath, splitPath, VOLUME_DIRECTORIES } from '../../../src/protocol/paths';
import { type Entry, getEntryPath } from './entry';
import type { LazyFileSystem } from './lazy-file-system';

const MAX_SYMLINK_COUNT = 40;

/** Where a path leads. `entry` is absent when only its last segment does not exist. */
interface Location {
  directory: Entry;
  name: string;
  entry?: Entry;
}

/**
 * The volume by absolute path, for a program written in TypeScript. Paths may hold `.`, `..` and symlinks, none of
 * which leads out of the volume. Every method is synchronous and throws `FileError`. Modes are not enforced.
 */
export class PathFileSystem {
  constructor(readonly entries: LazyFileSystem) {}

  findEntry(path: string, { followsLink = true } = {}): Entry | undefined {
    try {
      return this.locatePath(path, followsLink).entry;
    } catch (error) {
      if (error instanceof FileError && (error.code === 'ENOENT' || error.code === 'ENOTDIR'))
        return undefined;
      throw error;
    }
  }

  getEntry(path: string, { followsLink = true } = {}): Entry {
    const { entry } = this.locatePath(path, followsLink);
    if (!entry) throw new FileError('ENOENT', path);
    return entry;
  }

  listDirectory(path: string): Entry[] {
    const entry = this.getEntry(path);
    if (entry.status.type !== 'directory') throw new FileError('ENOTDIR', path);
    return this.entries.listChildren(entry);
  }

  readFile(path: string): Uint8Array<ArrayBuffer> {
    return this.entries.contents.readAllBytes(requireFile(this.getEntry(path), path));
  }

  /** Creates or atomically replaces the file. Its directory must exist. */
  writeFile(path: string, bytes: Uint8Array): Entry {
    const entry = this.ensureFile(path);
    this.entries.contents.resizeFile(entry, 0);
    this.entries.contents.writeBytes(entry, 0, bytes);
    return entry;
  }

  /** Like `writeFile`, with the content of the file at `path`. */
  copyFile(path: string, targetPath: string): Entry {
    const source = requireFile(this.getEntry(path), path);
    const { directory, name, entry } = this.locatePath(targetPath, true);
    if (entry) requireFile(entry, targetPath);
    return this.entries.copyFile(source, directory, name);
  }

  appendFile(path: string, bytes: Uint8Array): void {
    this.entries.contents.writeBytes(this.ensureFile(path), 'end', bytes);
  }

  /** Also creates missing ancestors. Does nothing when the directory exists. */
  createDirectory(path: string): Entry {
    const parentPath = getParentPath(path.replace(/\/+$/, ''));
    if (!this.findEntry(parentPath)) this.createDirectory(parentPath);
    const { directory, name, entry } = this.locatePath(path, true);
    if (entry && entry.status.type !== 'directory') throw new FileError('EEXIST', path);
    return entry ?? this.entries.createDirectory(directory, name);
  }

  createSymlink(path: string, linkTarget: string): Entry {
    const { directory, name, entry } = this.locatePath(path, false);
    if (entry) throw new FileError('EEXIST', path);
    return this.entries.createSymlink(directory, name, linkTarget);
  }

  /** Replaces a file or an empty directory at `targetPath`. */
  renamePath(path: string, targetPath: string): void {
    const entry = this.getRemovableEntry(path);
    const target = this.locatePath(targetPath, false);
    if (target.entry === entry) return;

    const isDirectory = entry.status.type === 'directory';
    if (target.entry && isDirectory !== (this.getRemovableEntry(targetPath).status.type === 'directory')) {
      throw new FileError(isDirectory ? 'ENOTDIR' : 'EISDIR', targetPath);
    }
    for (let ancestor: Entry | undefined = target.directory; ancestor; ancestor = ancestor.parent) {
      if (ancestor === entry) throw new FileError('EINVAL', targetPath);
    }
    this.entries.renameEntry(entry, target.directory, target.name);
  }

  removePath(path: string, { isRecursive = false } = {}): void {
    const entry = this.getRemovableEntry(path);
    if (isRecursive) this.entries.removeSubtree(entry);
    else this.entries.removeEntry(entry);
  }

  private getRemovableEntry(path: string): Entry {
    const entry = this.getEntry(path, { followsLink: false });
    if (!entry.parent || VOLUME_DIRECTORIES.includes(getEntryPath(entry)))
      throw new FileError('EACCES', path);
    return entry;
  }

  private ensureFile(path: string): Entry {
    const { directory, name, entry } = this.locatePath(path, true);
    return entry ? requireFile(entry, path) : this.entries.createFile(directory, name);
  }

  private locatePath(path: string, followsLink: boolean): Location {
    const { root } = this.entries.tree;
    const segments = splitPath(path);
    let current = root;
    let symlinkCount = 0;

    for (let name = segments.shift(); name !== undefined; name = segments.shift()) {
      if (current.status.type !== 'directory') throw new FileError('ENOTDIR', path);
      if (name === '..') current = current.parent ?? root;
      if (name === '.' || name === '..') continue;

      const child = this.entries.lookUpChild(current, name);
      if (!child && segments.length === 0) return { directory: current, name };
      if (!child) throw new FileError('ENOENT', path);

      const { linkTarget } = child.status;
      if (linkTarget === undefined || (segments.length === 0 && !followsLink)) {
        current = child;
        continue;
      }
      if (++symlinkCount > MAX_SYMLINK_COUNT) throw new FileError('ELOOP', path);
      if (linkTarget.startsWith('/')) current = root;
      segments.unshift(...splitPath(linkTarget));
    }
    return { directory: current.parent ?? root, name: current.name, entry: current };
  }
}

function requireFile(entry: Entry, path: string): Entry {
  if (entry.status.type === 'directory') throw new FileError('EISDIR', path);
  return entry;
}
