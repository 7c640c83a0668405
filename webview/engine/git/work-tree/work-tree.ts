import { type FileStatus, MAX_WHOLE_FILE_BYTES } from '../../../../src/protocol/files';
import { GitError } from '../../../../src/protocol/git-error';
import type { Repository } from '../repository';
import { decodeUtf8, encodeUtf8 } from '../storage/bytes';
import { isFalseValue } from '../storage/config';
import { type GitFiles, listFilesRecursively, readTextFile } from '../storage/git-files';
import { hashObject } from '../storage/git-object';
import { type FileVersion, getFileMode, isRegularFile, listAncestors, MODES } from '../storage/snapshot';
import { Attributes } from './attributes';
import { FileHashes } from './file-hashes';
import {
  convertToRepository,
  convertToWorkTree,
  findLineEndingRule,
  type LineEndingRule,
} from './line-endings';

/** The limit of GitHub. A file is compressed in memory. */
const MAX_STAGED_FILE_MEGABYTES = 100;
const PERMISSION_MASK = 0o777;
/** Without these filters, a commit would hold a large file whole, or a secret unencrypted. */
const REQUIRED_FILTER_PATTERN = /^lfs$|crypt/;

export interface WorkTreeFile {
  path: string;
  status: FileStatus;
}

/** The user's files, as Git versions. Paths are relative to the root of the repository. */
export class WorkTree {
  readonly attributes = new Attributes((path) => this.readText(path));
  readonly hashes = new FileHashes();
  private readonly files: GitFiles;

  constructor(private readonly repository: Repository) {
    this.files = repository.files;
  }

  getAbsolutePath(path: string): string {
    return path === '' ? this.repository.rootDirectory : `${this.repository.rootDirectory}/${path}`;
  }

  /** A path that leads through a symlink does not exist for Git. */
  getStatus(path: string): FileStatus | undefined {
    const isDirectory = (ancestor: string): boolean =>
      this.files.getStatus(this.getAbsolutePath(ancestor))?.type === 'directory';
    const isReachable = listAncestors(path).reverse().every(isDirectory);
    return isReachable ? this.files.getStatus(this.getAbsolutePath(path)) : undefined;
  }

  /** Returns undefined unless `path` is a file or a symlink. */
  findFile(path: string): WorkTreeFile | undefined {
    const status = this.getStatus(path);
    return status && status.type !== 'directory' ? { path, status } : undefined;
  }

  readText(path: string): string | undefined {
    return readTextFile(this.files, this.getAbsolutePath(path));
  }

  prefetchFiles(paths: string[]): Iterable<string> {
    return this.files.prefetchFiles(paths, (path) => this.getAbsolutePath(path));
  }

  /** Returns the content as the repository would store it. */
  readContent({ path, status }: WorkTreeFile): Uint8Array {
    if (status.linkTarget !== undefined) return encodeUtf8(status.linkTarget);
    return convertToRepository(this.files.readFile(this.getAbsolutePath(path)), this.findRule(path), () => {
      const { files, conflicts } = this.repository.readIndex();
      const version = files.get(path) ?? conflicts.get(path)?.ours;
      const { objects } = this.repository;
      return version && isRegularFile(version) ? objects.readContent(version.oid, 'blob') : new Uint8Array();
    });
  }

  readVersion(path: string): FileVersion | undefined {
    const file = this.findFile(path);
    if (!file) return undefined;
    const { files, stamps } = this.repository.readIndex();
    const oid = this.hashes.findOid(path, file.status, stamps.get(path)) ?? this.hashFile(file);
    return { oid, mode: this.getMode(file.status, files.get(path)) };
  }

  /** Like `readVersion`, and also stores the content as a blob. */
  storeVersion(path: string): FileVersion | undefined {
    const file = this.findFile(path);
    if (!file) return undefined;
    if (file.status.size > MAX_STAGED_FILE_MEGABYTES * 1024 * 1024)
      throw new GitError(`A file over ${MAX_STAGED_FILE_MEGABYTES} MB cannot be added to Git.`, 'failed', [
        path,
      ]);
    if (this.needsFilter(path) && !this.repository.objects.hasObject(this.hashFile(file)))
      throw new GitError(
        'This file must pass through Git LFS, git-crypt or another filter, which Howdah cannot run.',
        'failed',
        [path],
      );
    const oid = this.hashFile(file, (content) => this.repository.objects.writeObject('blob', content));
    return { oid, mode: this.getMode(file.status, this.repository.readIndex().files.get(path)) };
  }

  /** Returns those of `trackedFiles` that differ from the index. It reads only those that it must, in batches. */
  selectModifiedFiles(trackedFiles: WorkTreeFile[]): WorkTreeFile[] {
    const { files, stamps } = this.repository.readIndex();
    const modifiedFiles: WorkTreeFile[] = [];
    const unknownFiles: WorkTreeFile[] = [];
    for (const file of trackedFiles) {
      const { path, status } = file;
      const stagedVersion = files.get(path);
      const stamp = stamps.get(path);
      const oid = this.hashes.findOid(path, status, stamp);
      // A small file is read even so, because its size also changes with its line endings.
      const isLargeAndResized = status.size > MAX_WHOLE_FILE_BYTES && stamp && stamp.size !== status.size;
      if (this.getMode(status, stagedVersion) !== stagedVersion?.mode) modifiedFiles.push(file);
      else if (oid === undefined && !isLargeAndResized) unknownFiles.push(file);
      else if (oid !== stagedVersion.oid) modifiedFiles.push(file);
    }
    for (const file of this.files.prefetchFiles(unknownFiles, ({ path }) => this.getAbsolutePath(path))) {
      if (this.hashFile(file) !== files.get(file.path)?.oid) modifiedFiles.push(file);
    }
    return modifiedFiles;
  }

  /** A repository from a system without executable bits or symlinks says so in its config, and keeps the staged mode. */
  getMode(status: FileStatus, stagedVersion: FileVersion | undefined): number {
    if (status.type === 'symlink') return MODES.symlink;
    const mode = getFileMode(status.mode);
    if (!stagedVersion || stagedVersion.mode === mode || stagedVersion.mode === MODES.submodule) return mode;
    const configKey = stagedVersion.mode === MODES.symlink ? 'core.symlinks' : 'core.filemode';
    return isFalseValue(this.repository.config.get(configKey)) ? stagedVersion.mode : mode;
  }

  /** Replaces whatever is at `path`, so the caller must have checked it with `findBlockingPaths`. */
  writeVersion(path: string, version: FileVersion): void {
    const absolutePath = this.getAbsolutePath(path);
    const isSubmodule = version.mode === MODES.submodule;
    const content = isSubmodule ? undefined : this.repository.objects.readContent(version.oid, 'blob');
    const currentType = this.files.getStatus(absolutePath)?.type;
    const isReusable = isSubmodule
      ? currentType === 'directory'
      : currentType === 'file' && isRegularFile(version);
    if (!isReusable) this.files.removePath(absolutePath);

    if (!content) return this.files.createDirectory(absolutePath);
    if (version.mode === MODES.symlink) {
      this.files.createSymlink(absolutePath, decodeUtf8(content));
    } else {
      this.files.writeFile(absolutePath, convertToWorkTree(content, this.findRule(path)));
      this.files.setMode(absolutePath, version.mode & PERMISSION_MASK);
    }
    const status = this.files.getStatus(absolutePath);
    if (status) this.hashes.recordOid(path, status, version.oid);
  }

  /** Also removes the directories that this leaves empty. A directory with content stays. */
  removeFile(path: string): void {
    if (this.findFile(path)) this.files.removePath(this.getAbsolutePath(path));
    for (const directory of [path, ...listAncestors(path)]) {
      const absolutePath = this.getAbsolutePath(directory);
      if (this.getStatus(directory)?.type !== 'directory') continue;
      if (this.files.listDirectory(absolutePath).length > 0) return;
      this.files.removePath(absolutePath);
    }
  }

  /** Learns the stored times of the files that this process has written, so that the next one need not read them. */
  stampWrittenFiles(paths: string[]): void {
    this.files.synchronize();
    const verifiedAtMs = Date.now();
    this.files.synchronize();
    const oids = paths.map((path) => {
      const status = this.files.getStatus(this.getAbsolutePath(path));
      return status && this.hashes.findOid(path, status, undefined);
    });

    this.files.reloadStatuses();
    // A scan fetches many directories with each request, where look-ups would fetch one.
    listFilesRecursively(this.files, this.repository.rootDirectory);
    for (const [index, path] of paths.entries()) {
      const status = this.files.getStatus(this.getAbsolutePath(path));
      const oid = oids[index];
      if (status && oid) this.hashes.recordStamp(path, status, oid, verifiedAtMs);
    }
  }

  private hashFile(file: WorkTreeFile, getOid: (content: Uint8Array) => string = hashBlob): string {
    const verifiedAtMs = Date.now();
    const oid = getOid(this.readContent(file));
    this.hashes.recordOid(file.path, file.status, oid);
    this.hashes.recordStamp(file.path, file.status, oid, verifiedAtMs);
    return oid;
  }

  private needsFilter(path: string): boolean {
    const { filter } = this.attributes.getValues(path);
    if (typeof filter !== 'string') return false;
    return REQUIRED_FILTER_PATTERN.test(filter) || this.repository.config.has(`filter.${filter}.clean`);
  }

  private findRule(path: string): LineEndingRule | undefined {
    return findLineEndingRule(this.attributes.getValues(path), this.repository.config);
  }
}

function hashBlob(content: Uint8Array): string {
  return hashObject({ type: 'blob', content });
}
