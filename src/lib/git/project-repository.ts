import { createStore } from 'zustand/vanilla';
import type { ChangeKind, GitFunctions, GitOverview } from '../../protocol/git';
import { getParentPath, isWithin, PROJECT_DIRECTORY, toVolumePath } from '../../protocol/paths';
import { TaskQueue } from '../async/task-queue';
import { createThrottle } from '../async/throttle';
import type { ProgramConnection } from '../engine/program-connection';
import type { SpawnTarget } from '../engine/spawn';
import type { Volume } from '../files/volume';
import type { GitHost } from './git-host';

export interface RepositoryState {
  /** Absent until it is first read, and null for a project without a repository. */
  overview?: GitOverview | null;
  /** Why the last attempt to read the overview failed. */
  error?: unknown;
  /** The change of each file, and 'modified' for each directory that holds one. */
  kindsByPath: ReadonlyMap<string, ChangeKind>;
  /** Counts the refreshes, and those before which `.git` had changed. A view reloads what it shows when they do. */
  fileRevision: number;
  historyRevision: number;
}

const GIT_DIRECTORY = toVolumePath('.git');
const REFRESH_DELAY_MS = 250;

export async function hasGitDirectory(volume: Volume): Promise<boolean> {
  return (await volume.getStatus(GIT_DIRECTORY)) !== undefined;
}

/** Follows the repository of the open project, through one process whose caches make a refresh cheap. */
export class ProjectRepository {
  readonly store = createStore<RepositoryState>(() => ({
    kindsByPath: new Map(),
    fileRevision: 0,
    historyRevision: 0,
  }));
  private readonly callQueue = new TaskQueue();
  private connection: ProgramConnection<GitFunctions> | undefined;
  private queuedRefresh: Promise<void> | undefined;
  private gitDirectoryChangeCount = 0;
  private isClosed = false;

  constructor(
    private readonly host: GitHost,
    private readonly project: SpawnTarget,
    private readonly volume: Volume,
  ) {}

  /** Calls run one at a time. */
  callGit<Result>(makeCall: (git: GitFunctions) => Promise<Result>): Promise<Result> {
    return this.callQueue.enqueue(async () => makeCall(this.getConnection().program));
  }

  /** Never rejects: a failure becomes the state's `error`. Callers share a refresh that has not started yet. */
  refreshOverview(): Promise<void> {
    this.queuedRefresh ??= this.callQueue.enqueue(async () => {
      this.queuedRefresh = undefined;
      const revisions = {
        fileRevision: this.store.getState().fileRevision + 1,
        historyRevision: this.gitDirectoryChangeCount,
      };
      try {
        const overview = (await hasGitDirectory(this.volume))
          ? await this.getConnection().program.getOverview()
          : null;
        this.store.setState({
          ...revisions,
          overview,
          error: undefined,
          kindsByPath: collectKinds(overview),
        });
      } catch (error) {
        this.store.setState({ error });
      }
    });
    return this.queuedRefresh;
  }

  /** Returns a function that stops watching and ends the process. */
  watchVolume(): () => void {
    const throttle = createThrottle(() => void this.refreshOverview(), REFRESH_DELAY_MS);
    const unsubscribe = this.volume.subscribe((records) => {
      // The process caches packs by their paths, which a replaced repository would reuse.
      if (records.some(({ path, isRelinked }) => path === GIT_DIRECTORY && isRelinked)) this.endProcess();
      if (records.some(({ path }) => isWithin(path, GIT_DIRECTORY))) this.gitDirectoryChangeCount += 1;
      if (records.some(({ path }) => isWithin(path, PROJECT_DIRECTORY))) throttle.schedule();
    });
    void this.refreshOverview();
    return () => {
      this.isClosed = true;
      unsubscribe();
      this.endProcess();
    };
  }

  private getConnection(): ProgramConnection<GitFunctions> {
    if (this.connection) return this.connection;
    if (this.isClosed) throw new Error(`The project at ${this.project.rootPath} is closed`);
    const connection = this.host.startProcess(this.project);
    void connection.process.result.then(() => {
      if (this.connection === connection) this.connection = undefined;
    });
    this.connection = connection;
    return connection;
  }

  /** Lets the calls that were already made finish first. */
  private endProcess(): void {
    void this.callQueue.enqueue(async () => {
      this.connection?.process.kill();
      this.connection = undefined;
    });
  }
}

function collectKinds(overview: GitOverview | null): Map<string, ChangeKind> {
  const kindsByPath = new Map<string, ChangeKind>();
  if (!overview) return kindsByPath;
  const conflictedFiles = overview.conflicts.map(({ path }) => ({ path, kind: 'conflicted' as const }));
  for (const { path, kind } of [...overview.unstaged.files, ...overview.staged.files, ...conflictedFiles]) {
    kindsByPath.set(path, kind);
    for (
      let parent = getParentPath(path);
      parent !== '' && !kindsByPath.has(parent);
      parent = getParentPath(parent)
    )
      kindsByPath.set(parent, 'modified');
  }
  return kindsByPath;
}
