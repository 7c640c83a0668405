import type { VolumeVersion } from '../../../src/protocol/engine';
import { DEFAULT_DIRECTORY_MODE, type DirectoryListing, type FileChange } from '../../../src/protocol/files';
import { getBaseName, getParentPath, splitPath, VOLUME_DIRECTORIES } from '../../../src/protocol/paths';
import { dropBlocks } from './blocks';
import {
  type Entry,
  getBlocks,
  getEntryPath,
  getKnownChildren,
  isChildUnknown,
  ROOT_NAME,
  setChild,
  walkEntries,
} from './entry';

export interface CacheSnapshot {
  version: VolumeVersion;
  root: Entry;
}

export interface OpenFile {
  entry: Entry;
  isWritable: boolean;
}

const MAX_SNAPSHOT_BYTES = 32 * 1024 * 1024;
/** An estimate of the memory that one entry takes. */
const ENTRY_BYTES = 512;

/** A process's cache of its volume. It does no I/O. */
export class EntryTree {
  readonly root: Entry;
  readonly version: VolumeVersion;
  readonly openFiles = new Set<OpenFile>();

  /** Starts from `snapshot` when it belongs to the same volume. */
  constructor(currentVersion: VolumeVersion, snapshot?: CacheSnapshot) {
    const isReusable = snapshot?.version.volumeId === currentVersion.volumeId;
    this.root = isReusable ? snapshot.root : createRoot();
    this.version = isReusable ? snapshot.version : { ...currentVersion };
  }

  findEntry(path: string): Entry | undefined {
    return splitPath(path).reduce<Entry | undefined>(
      (entry, name) => entry?.children?.get(name) ?? undefined,
      this.root,
    );
  }

  /** Returns `path` and those of its ancestors that may exist but are not cached, outermost first. */
  listUnknownLevels(path: string): string[] {
    const names = splitPath(path);
    let directory: Entry | null | undefined = this.root;
    for (const [depth, name] of names.entries()) {
      if (directory?.status.type !== 'directory') break;
      if (isChildUnknown(directory, name))
        return names.map((_, index) => `/${names.slice(0, index + 1).join('/')}`).slice(depth);
      directory = directory.children?.get(name);
    }
    return [];
  }

  /** Keeps the entries that are known already: the change log, not a listing, is what updates them. */
  applyListing({ path, entries, isComplete }: DirectoryListing): void {
    const directory = this.findEntry(path);
    if (!directory) return;
    for (const [name, status] of entries) {
      if (!directory.children?.get(name)) setChild(directory, name, { name, status });
    }
    directory.isListed ||= isComplete;
  }

  applyChange({ path, status, parentModifiedAtMs, isRelinked, changedRanges }: FileChange): void {
    const directory = this.findEntry(getParentPath(path));
    if (!directory) return;
    if (parentModifiedAtMs !== undefined) directory.status.modifiedAtMs = parentModifiedAtMs;
    const name = getBaseName(path);
    const entry = directory.children?.get(name);

    // A reader keeps the file that it opened, as on POSIX. A writer follows the path, because its writes do.
    const isSameFile =
      entry && entry.status.type === status?.type && (!isRelinked || this.isOpenForWriting(entry));
    if (!isSameFile) return setChild(directory, name, status ? { name, status } : null);

    entry.status = status;
    if (changedRanges === 'all') entry.blocks = undefined;
    else for (const range of changedRanges) dropBlocks(getBlocks(entry), range);
  }

  /** For when the changes are unknown. Returns the paths of the open files, which the caller must refresh. */
  forgetAllButOpenFiles(): string[] {
    const openEntries = [...walkEntries(this.root)].filter((entry) => this.isOpen(entry));
    const keptEntries = new Set(getKnownChildren(this.root));
    for (const openEntry of openEntries) {
      for (let entry = openEntry; entry.parent; entry = entry.parent) keptEntries.add(entry);
    }
    for (const directory of keptEntries) {
      directory.isListed = false;
      for (const [name, child] of directory.children ?? []) {
        if (!child || !keptEntries.has(child)) directory.children?.delete(name);
      }
    }
    return openEntries.map(getEntryPath);
  }

  /** Frees memory. Content is read again when it is needed. */
  dropContent(): void {
    for (const entry of walkEntries(this.root)) entry.blocks = undefined;
  }

  /** Discards whatever exceeds `MAX_SNAPSHOT_BYTES`, so the tree must not be used afterwards. */
  createSnapshot(): CacheSnapshot {
    const countedBuffers = new Set<ArrayBufferLike>();
    let remainingBytes = MAX_SNAPSHOT_BYTES;
    for (const entry of walkEntries(this.root)) {
      remainingBytes -= (entry.children?.size ?? 0) * ENTRY_BYTES;
      for (const { buffer } of entry.blocks?.values() ?? []) {
        if (!countedBuffers.has(buffer)) remainingBytes -= buffer.byteLength;
        countedBuffers.add(buffer);
      }
      if (remainingBytes < 0)
        Object.assign(entry, { blocks: undefined, children: undefined, isListed: false });
    }
    return { version: this.version, root: this.root };
  }

  isOpen(entry: Entry): boolean {
    return [...this.openFiles].some((openFile) => openFile.entry === entry);
  }

  private isOpenForWriting(entry: Entry): boolean {
    return [...this.openFiles].some((openFile) => openFile.entry === entry && openFile.isWritable);
  }
}

function createRoot(): Entry {
  const createDirectory = (name: string): Entry => ({
    name,
    status: { type: 'directory', size: 0, modifiedAtMs: Date.now(), mode: DEFAULT_DIRECTORY_MODE },
  });
  const root = { ...createDirectory(ROOT_NAME), isListed: true };
  for (const name of VOLUME_DIRECTORIES.map(getBaseName)) setChild(root, name, createDirectory(name));
  return root;
}
