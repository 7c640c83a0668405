import { createStore } from 'zustand/vanilla';
import type { GitFunctions, GitProgress } from '../../protocol/git';
import { isGitError } from '../../protocol/git-error';
import { Cancellation, CancelledError } from '../async/cancellation';
import type { CredentialService } from '../credentials/credential-service';
import type { AppDatabase } from '../database/app-database';
import type { SpawnTarget } from '../engine/spawn';
import type { GitHost, GitProcessOptions } from './git-host';
import type { ProjectRepository } from './project-repository';
import { findRemoteCredential } from './remote-credentials';

export type TransferKind = 'fetch' | 'pull' | 'push';

export interface GitFailure {
  /** What did not happen, such as "Could not pull". */
  title: string;
  error: unknown;
  /** The credential that the operation used. */
  credentialId?: string;
}

interface ActivityState {
  transfer?: { kind: TransferKind; progress?: GitProgress; cancel: () => void };
  failure?: GitFailure;
  /** Present while an operation waits for the user to enter a name and an email. */
  finishAuthorRequest?: (isSaved: boolean) => void;
}

interface Dependencies {
  gitHost: GitHost;
  project: SpawnTarget;
  repository: ProjectRepository;
  credentials: CredentialService;
  database: AppDatabase;
}

type Operation = (git: GitFunctions) => Promise<unknown>;

/** Runs the user's operations, and holds what the Git screen shows of them. Each resolves to whether it succeeded. */
export class GitActivity {
  readonly store = createStore<ActivityState>(() => ({}));

  constructor(private readonly dependencies: Dependencies) {}

  readonly dismissFailure = (): void => {
    this.store.setState({ failure: undefined });
  };

  runOperation(failureTitle: string, operation: Operation): Promise<boolean> {
    return this.attemptTask({ title: failureTitle }, () => this.dependencies.repository.callGit(operation));
  }

  /** One transfer runs at a time. */
  async runTransfer(kind: TransferKind, operation: Operation): Promise<boolean> {
    if (this.store.getState().transfer) return false;
    const { gitHost, project } = this.dependencies;
    const cancellation = new Cancellation();
    const context: Omit<GitFailure, 'error'> = { title: `Could not ${kind}` };
    const showProgress = (progress?: GitProgress): void =>
      this.store.setState({ transfer: { kind, progress, cancel: cancellation.cancel } });
    const findCredential: GitProcessOptions['findCredential'] = async (url) => {
      const credential = await findRemoteCredential(this.dependencies, project.rootPath, url);
      context.credentialId = credential?.id;
      return credential;
    };

    showProgress();
    const isDone = await this.attemptTask(context, () =>
      gitHost.runInNewProcess(project, { cancellation, findCredential, onProgress: showProgress }, operation),
    );
    this.store.setState({ transfer: undefined });
    return isDone;
  }

  private async attemptTask(
    context: Omit<GitFailure, 'error'>,
    runTask: () => Promise<unknown>,
  ): Promise<boolean> {
    this.dismissFailure();
    try {
      await runTask();
      return true;
    } catch (error) {
      if (isGitError(error, 'authorUnknown'))
        return (await this.askForAuthor()) && (await this.attemptTask(context, runTask));
      if (!(error instanceof CancelledError)) this.store.setState({ failure: { ...context, error } });
      return false;
    } finally {
      await this.dependencies.repository.refreshOverview();
    }
  }

  private async askForAuthor(): Promise<boolean> {
    const isSaved = await new Promise<boolean>((resolve) =>
      this.store.setState({ finishAuthorRequest: resolve }),
    );
    this.store.setState({ finishAuthorRequest: undefined });
    return isSaved;
  }
}
