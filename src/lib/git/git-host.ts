import {
  GIT_SERVICE_COMMAND,
  type GitAppFunctions,
  type GitFunctions,
  type GitProgress,
} from '../../protocol/git';
import { GitError } from '../../protocol/git-error';
import { toVolumePath } from '../../protocol/paths';
import type { Cancellation } from '../async/cancellation';
import { createDeferred } from '../async/deferred';
import { TaskQueue } from '../async/task-queue';
import type { Credential } from '../credentials/credential';
import type { CredentialService } from '../credentials/credential-service';
import type { AppDatabase } from '../database/app-database';
import { connectToProgram, type ProgramConnection } from '../engine/program-connection';
import type { HostedProcess } from '../engine/program-host';
import type { SpawnFactory, SpawnTarget } from '../engine/spawn';
import type { PromptService } from '../feedback/prompt-service';
import { assertOnline } from '../platform/offline-error';
import type { Network } from '../platform/platform';
import { GitAuthorSetting } from './git-author';
import { RemoteAccess } from './remote-access';
import { findRemoteCredential } from './remote-credentials';

interface Dependencies {
  network: Network;
  database: AppDatabase;
  engine: SpawnFactory;
  credentials: CredentialService;
  prompts: PromptService;
}

export interface GitProcessOptions {
  /** Replaces the look-up of the remote's credential. */
  findCredential?: (remoteUrl: string) => Promise<Credential | undefined>;
  onProgress?: (progress: GitProgress) => void;
}

/** The app's side of every Git process, whoever has started it. */
export class GitHost {
  readonly author: GitAuthorSetting;
  private readonly lockQueuesByRootPath = new Map<string, TaskQueue>();
  private readonly unsavedPathSources = new Map<string, () => string[]>();

  constructor(private readonly dependencies: Dependencies) {
    this.author = new GitAuthorSetting(dependencies.database);
  }

  /** Keeps Git from overwriting the files that `getUnsavedPaths` names. Returns a function that ends this. */
  protectUnsavedFiles({ rootPath }: SpawnTarget, getUnsavedPaths: () => string[]): () => void {
    this.unsavedPathSources.set(rootPath, getUnsavedPaths);
    return () => this.unsavedPathSources.delete(rootPath);
  }

  /** Starts a process that answers calls until it is killed. */
  startProcess(project: SpawnTarget, options?: GitProcessOptions): ProgramConnection<GitFunctions> {
    const end = createDeferred<unknown>();
    const appFunctions = this.createAppFunctions(
      { project, ancestorPrograms: [], ended: end.promise },
      options,
    );
    const connection = connectToProgram<GitFunctions>(
      this.dependencies.engine.createSpawn(project),
      GIT_SERVICE_COMMAND,
      appFunctions,
    );
    void connection.process.result.then(end.resolve);
    return connection;
  }

  /** Makes calls in a process of their own, so that Cancel can end them and their memory is freed afterwards. */
  async runInNewProcess<Result>(
    project: SpawnTarget,
    options: GitProcessOptions & { cancellation?: Cancellation },
    callGit: (git: GitFunctions) => Promise<Result>,
  ): Promise<Result> {
    const { program, process } = this.startProcess(project, options);
    try {
      const result = callGit(program);
      return await (options.cancellation?.race(result) ?? result);
    } finally {
      process.kill();
      await process.result;
    }
  }

  createAppFunctions(process: HostedProcess, options: GitProcessOptions = {}): GitAppFunctions {
    const { network, credentials } = this.dependencies;
    const { rootPath } = process.project;
    const { findCredential = (url) => findRemoteCredential(this.dependencies, rootPath, url) } = options;
    const isTrusted = process.ancestorPrograms.every((program) => program === 'shell');
    const access = new RemoteAccess({ ...this.dependencies, findCredential, isTrusted });
    void process.ended.then(() => access.close());

    return {
      ...this.createLockFunctions(process),
      listUnsavedPaths: async () => this.unsavedPathSources.get(rootPath)?.().map(toVolumePath) ?? [],
      getAuthor: async () => this.author.store.getState(),
      setAuthor: async (author) => {
        if (!isTrusted) throw new GitError('A PHP program cannot change your Git name or email.');
        await this.author.saveAuthor(author);
      },
      storeLogin: (remoteUrl, login) => access.storeLogin(remoteUrl, login),
      assertOnline: () => assertOnline(network),
      sendHttpRequest: (request) => access.sendHttpRequest(request),
      readHttpChunk: () => access.readHttpChunk(),
      verifyHostKey: (endpoint, hostKey) => credentials.knownHosts.verifyHostKey(endpoint, hostKey),
      getPrivateKey: (remoteUrl) => access.getPrivateKey(remoteUrl),
      reportProgress: async (progress) => options.onProgress?.(progress),
    };
  }

  /** The lock is not a file, so that no kill can leave it behind. */
  private createLockFunctions({
    project,
    ended,
  }: HostedProcess): Pick<GitAppFunctions, 'lockRepositories' | 'unlockRepositories'> {
    const queue = this.lockQueuesByRootPath.get(project.rootPath) ?? new TaskQueue();
    this.lockQueuesByRootPath.set(project.rootPath, queue);
    let release = createDeferred();
    return {
      lockRepositories: () =>
        new Promise((grantLock) => {
          void queue.enqueue(() => {
            release = createDeferred();
            grantLock();
            return Promise.race([release.promise, ended]);
          });
        }),
      unlockRepositories: async () => release.resolve(),
    };
  }
}
