import { GitError } from '../../../src/protocol/git-error';
import { getParentPath } from '../../../src/protocol/paths';
import type { GitEnvironment } from './environment';
import { decodeUtf8 } from './storage/bytes';
import { type Commit, readCommit } from './storage/commits';
import { type ConfigValues, parseConfig } from './storage/config';
import { type GitFiles, readTextFile } from './storage/git-files';
import { decodeIndex, type StoredIndex } from './storage/index-file';
import { ObjectStore } from './storage/object-store';
import { cacheParsedFile } from './storage/parsed-file';
import { RefStore } from './storage/ref-store';
import type { Snapshot } from './storage/snapshot';
import { readDifferingFiles } from './storage/trees';
import { selectReliableStamps } from './work-tree/file-hashes';
import { WorkTree } from './work-tree/work-tree';

const MAX_CACHED_COMMIT_COUNT = 20_000;

/** Reads one repository, and caches what it has parsed. Only `runTransaction` changes its refs, index and files. */
export class Repository {
  readonly files: GitFiles;
  readonly gitDirectory: string;
  readonly objects: ObjectStore;
  readonly refs: RefStore;
  readonly workTree: WorkTree;
  readonly readIndex: () => StoredIndex;
  /** The commits whose parents a shallow clone has left out. */
  readonly readShallowOids: () => ReadonlySet<string>;
  /** As of the last `loadSettings`. */
  config: ConfigValues = new Map();
  private readonly readConfig: () => Promise<ConfigValues>;
  private readonly commitsByOid = new Map<string, Commit>();
  private headSnapshot: { oid?: string; files: Snapshot } = { files: new Map() };

  /** `configOverrides` are those of `git -c`. */
  constructor(
    readonly environment: GitEnvironment,
    readonly rootDirectory: string,
    private readonly configOverrides: ConfigValues = new Map(),
  ) {
    const { files } = environment;
    const gitDirectory = `${rootDirectory}/.git`;
    this.files = files;
    this.gitDirectory = gitDirectory;
    this.objects = new ObjectStore(files, `${gitDirectory}/objects`);
    this.refs = new RefStore(files, gitDirectory);
    this.readIndex = cacheParsedFile(files, `${gitDirectory}/index`, (content, status) => {
      const index = decodeIndex(content);
      return { ...index, stamps: selectReliableStamps(index.stamps, status?.modifiedAtMs ?? 0) };
    });
    this.readShallowOids = cacheParsedFile(
      files,
      `${gitDirectory}/shallow`,
      (content) => new Set(content && decodeUtf8(content).match(/\w+/g)),
    );
    this.readConfig = cacheParsedFile(files, `${gitDirectory}/config`, (content) =>
      parseConfig(content ? decodeUtf8(content) : ''),
    );
    this.workTree = new WorkTree(this);
  }

  /** Reads the config and the attributes again. Each command starts with this. */
  async loadSettings(): Promise<void> {
    this.config = new Map([...(await this.readConfig()), ...this.configOverrides]);
    this.workTree.attributes.forgetRules();
    const format = this.config.get('extensions.objectformat') ?? 'sha1';
    const refStorage = this.config.get('extensions.refstorage') ?? 'files';
    if (format !== 'sha1' || refStorage !== 'files')
      throw new GitError('This repository uses SHA-256 or reftable, which Howdah cannot read.');
  }

  /** Reads a file such as MERGE_HEAD. */
  readStateFile(name: string): string | undefined {
    return readTextFile(this.files, `${this.gitDirectory}/${name}`);
  }

  /** At the edge of a shallow clone, a commit has no parents. */
  readCommit(oid: string): Commit {
    const commit = this.commitsByOid.get(oid) ?? readCommit(this.objects, oid);
    if (this.commitsByOid.size >= MAX_CACHED_COMMIT_COUNT) this.commitsByOid.clear();
    this.commitsByOid.set(oid, commit);
    return this.readShallowOids().has(oid) ? { ...commit, parentOids: [] } : commit;
  }

  /** Without a commit, the snapshot is empty. */
  readSnapshot(commitOid: string | undefined): Snapshot {
    if (commitOid === this.headSnapshot.oid) return this.headSnapshot.files;
    return readDifferingFiles(this.objects, undefined, commitOid && this.readCommit(commitOid).treeOid).after;
  }

  readHeadSnapshot(): Snapshot {
    const { oid } = this.refs.readHead();
    this.headSnapshot = { oid, files: this.readSnapshot(oid) };
    return this.headSnapshot.files;
  }
}

export function hasRepository(files: GitFiles, directory: string): boolean {
  return files.getStatus(`${directory}/.git/HEAD`) !== undefined;
}

/** Returns the nearest of `directory` and its ancestors that has a repository. */
export function findRootDirectory(files: GitFiles, directory: string): string {
  if (directory === '')
    throw new GitError('not a git repository (or any of the parent directories): .git', 'notARepository');
  if (files.getStatus(`${directory}/.git`)?.type === 'file')
    throw new GitError('This folder is a submodule or a linked work tree, which Howdah cannot open.');
  return hasRepository(files, directory) ? directory : findRootDirectory(files, getParentPath(directory));
}
