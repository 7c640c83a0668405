import type { FileDiff, LineCounts } from './diff';
import type { Base64 } from './files';
import type { SshAppFunctions } from './ssh';

/** The command whose process answers `GitFunctions`. */
export const GIT_SERVICE_COMMAND = ['git', '--serve-calls'];

export const CHANGE_LETTERS = {
  added: 'A',
  modified: 'M',
  deleted: 'D',
  renamed: 'R',
  typeChanged: 'T',
  untracked: 'U',
  conflicted: 'C',
} as const;

export type ChangeKind = keyof typeof CHANGE_LETTERS;

/** Paths are relative to the root of the repository. */
export interface ChangedFile {
  path: string;
  previousPath?: string;
  kind: ChangeKind;
  /** Absent for a binary or large file, and far down a long list. */
  lineCounts?: LineCounts;
}

export interface ChangeList {
  /** The first of `totalCount` files. */
  files: ChangedFile[];
  totalCount: number;
}

export interface ConflictedFile {
  path: string;
  /** Git's words, such as "both modified". */
  description: string;
  /** The line of each conflict block that the saved file still holds. */
  blockLines: number[];
}

export interface GitRemote {
  name: string;
  url: string;
}

export interface Upstream {
  /** Such as "origin/main". */
  name: string;
  aheadCount: number;
  behindCount: number;
}

export interface Stash {
  oid: string;
  message: string;
  createdAtMs: number;
}

export interface GitOverview {
  /** Absent when HEAD is detached. */
  branch?: string;
  /** Absent before the first commit. */
  headOid?: string;
  headMessage?: string;
  upstream?: Upstream;
  /** Present during a merge. */
  mergeMessage?: string;
  conflicts: ConflictedFile[];
  staged: ChangeList;
  unstaged: ChangeList;
  remotes: GitRemote[];
  stashes: Stash[];
  isShallow: boolean;
}

export interface GitAuthor {
  name: string;
  email: string;
}

export interface CommitSummary {
  oid: string;
  subject: string;
  authorName: string;
  authoredAtMs: number;
  isMerge: boolean;
  /** The branches and tags that point at the commit. */
  refNames: string[];
}

export interface CommitDetail extends CommitSummary {
  message: string;
  authorEmail: string;
  /** Against the first parent. */
  changes: ChangeList;
}

export interface Branch {
  /** The full name, such as "refs/remotes/origin/main". */
  ref: string;
  name: string;
  isRemote: boolean;
  subject: string;
  upstream?: Upstream;
}

export interface DiffRequest extends Pick<ChangedFile, 'path' | 'previousPath'> {
  /** "staged", "unstaged", or the id of a commit. */
  source: string;
}

export interface GitFileDiff extends FileDiff {
  /** Identifies the two versions that were compared. */
  versionKey: string;
}

export interface CloneRequest {
  url: string;
  branch?: string;
  /** The number of commits to fetch. Absent for the whole history. */
  depth?: number;
}

export type MergeOutcome = 'upToDate' | 'fastForwarded' | 'merged' | 'rebased' | 'staged' | 'conflicted';

/** What the repository refers to but does not hold. */
export interface UnfetchedContent {
  submodulePaths: string[];
  largeFilePaths: string[];
}

/** The work that no remote has. */
export interface LocalWork {
  changedFileCount: number;
  unpushedCommitCount: number;
  stashCount: number;
}

/** The calls that the Git program answers, all on the repository at the project root. */
export interface GitFunctions {
  /** Resolves to null when the project has no repository. */
  getOverview(): Promise<GitOverview | null>;
  getFileDiff(request: DiffRequest): Promise<GitFileDiff>;
  /** Resolves to the file's text at HEAD, or to null when it has none. */
  getCommittedText(path: string): Promise<string | null>;
  listCommits(skippedCount: number, maxCount: number): Promise<CommitSummary[]>;
  getCommit(oid: string): Promise<CommitDetail>;
  listBranches(): Promise<Branch[]>;
  listUnfetchedContent(): Promise<UnfetchedContent>;
  countLocalWork(): Promise<LocalWork>;

  initializeRepository(): Promise<void>;
  /** A path stands for everything within it, so '' is every file. Conflicted files are left as they are. */
  stagePaths(paths: string[]): Promise<void>;
  unstagePaths(paths: string[]): Promise<void>;
  /** Deletes the file when it is untracked. */
  discardFile(path: string): Promise<void>;
  /** Stages a hunk of an unstaged diff, or unstages one of a staged diff. */
  toggleHunk(request: DiffRequest, versionKey: string, hunkIndex: number): Promise<void>;
  resolveConflict(path: string, resolution: 'ours' | 'theirs' | 'workTree'): Promise<void>;
  commitChanges(message: string, isAmend: boolean): Promise<void>;
  /** Also switches to the branch. */
  createBranch(name: string): Promise<void>;
  /** For a remote branch, switches to the local branch that tracks it, and creates that if needed. */
  switchBranch(ref: string): Promise<void>;
  deleteBranch(name: string, isForced: boolean): Promise<void>;
  mergeBranch(ref: string): Promise<MergeOutcome>;
  abortMerge(): Promise<void>;
  stashChanges(): Promise<void>;
  /** Keeps the stash when it conflicts. */
  popStash(oid: string): Promise<MergeOutcome>;
  dropStash(oid: string): Promise<void>;
  saveRemote(remote: GitRemote): Promise<void>;
  removeRemote(name: string): Promise<void>;

  cloneRepository(request: CloneRequest): Promise<void>;
  fetchRemote(options: { remoteName?: string; isUnshallowing?: boolean }): Promise<void>;
  pullBranch(): Promise<MergeOutcome>;
  /** Resolves to false when the remote had every commit. */
  pushBranch(): Promise<boolean>;
}

export interface GitProgress {
  phase: 'connecting' | 'preparing' | 'receiving' | 'indexing' | 'resolving' | 'writingFiles' | 'sending';
  /** Bytes while receiving, and otherwise objects or files. */
  completedCount: number;
  totalCount?: number;
}

export interface GitHttpRequest {
  /** Selects the credential, which the app adds only when it belongs to the host of `url`. */
  remoteUrl: string;
  url: string;
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body?: Base64;
}

/** What every Git process may ask of the app. */
export interface GitAppFunctions extends Pick<SshAppFunctions, 'verifyHostKey'> {
  /** Waits until no other process is changing a repository of the project. The lock ends with the process. */
  lockRepositories: () => Promise<void>;
  unlockRepositories: () => Promise<void>;
  /** The volume paths of the files that have unsaved changes in the editor. */
  listUnsavedPaths: () => Promise<string[]>;
  /** A field that the user has not entered is ''. */
  getAuthor: () => Promise<GitAuthor>;
  setAuthor: (author: GitAuthor) => Promise<void>;
  /** Takes the login that was written inside `remoteUrl`. */
  storeLogin: (remoteUrl: string, login: UrlLogin) => Promise<void>;
  assertOnline: () => Promise<void>;
  /** A process has one response at a time. */
  sendHttpRequest: (request: GitHttpRequest) => Promise<{ status: number; headers: Record<string, string> }>;
  /** Resolves to null at the end of the response. */
  readHttpChunk: () => Promise<Base64 | null>;
  getPrivateKey: (remoteUrl: string) => Promise<string | undefined>;
  reportProgress: (progress: GitProgress) => Promise<void>;
}

export interface UrlLogin {
  username: string;
  token: string;
}

export function abbreviateOid(oid: string): string {
  return oid.slice(0, 7);
}
