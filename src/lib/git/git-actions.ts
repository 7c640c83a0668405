import type { Branch, ChangedFile, DiffRequest, GitRemote, MergeOutcome, Stash } from '../../protocol/git';
import { isGitError } from '../../protocol/git-error';
import { getBaseName } from '../../protocol/paths';
import type { AppDatabase } from '../database/app-database';
import type { EditorActions } from '../editor/editor-actions';
import type { EditorService } from '../editor/editor-service';
import type { PromptService } from '../feedback/prompt-service';
import type { ToastService } from '../feedback/toast-service';
import type { Project } from '../projects/project';
import type { GitActivity } from './git-activity';
import type { ProjectRepository } from './project-repository';
import { deleteRemote, storeRemote } from './remote-table';

export interface GitActionDependencies {
  project: Project;
  database: AppDatabase;
  editor: EditorService;
  editorActions: EditorActions;
  prompts: PromptService;
  toasts: ToastService;
}

type FileName = Pick<ChangedFile, 'path' | 'previousPath'>;

/** The path that stands for every file. */
export const ALL_FILES: FileName = { path: '' };

/** What the buttons of the Git screens do. Whatever destroys work asks first. Each resolves to whether it was done. */
export class GitActions {
  constructor(
    private readonly repository: ProjectRepository,
    private readonly activity: GitActivity,
    private readonly dependencies: GitActionDependencies,
  ) {}

  initializeRepository(): Promise<boolean> {
    return this.activity.runOperation('Could not create the repository', (git) => git.initializeRepository());
  }

  stageFile({ path }: FileName): Promise<boolean> {
    return this.activity.runOperation('Could not stage', (git) => git.stagePaths([path]));
  }

  unstageFile({ path, previousPath = path }: FileName): Promise<boolean> {
    return this.activity.runOperation('Could not unstage', (git) => git.unstagePaths([path, previousPath]));
  }

  toggleHunk(request: DiffRequest, versionKey: string, hunkIndex: number): Promise<boolean> {
    return this.activity.runOperation('Could not move the hunk', (git) =>
      git.toggleHunk(request, versionKey, hunkIndex),
    );
  }

  async discardFile({ path, kind }: ChangedFile): Promise<boolean> {
    const name = getBaseName(path);
    const isConfirmed = await (kind === 'untracked'
      ? this.confirmAction(
          `Delete ${name}?`,
          'Git has no copy of this new file, so it cannot be brought back.',
          'Delete file',
        )
      : this.confirmAction(
          `Discard changes to ${name}?`,
          'The changes that are not staged will be lost.',
          'Discard changes',
        ));
    return isConfirmed && this.activity.runOperation('Could not discard', (git) => git.discardFile(path));
  }

  async markResolved(path: string): Promise<boolean> {
    const { editor, editorActions } = this.dependencies;
    const isSaved = await editorActions.resolveUnsavedChanges(
      editor.getDirtyPaths().filter((dirtyPath) => dirtyPath === path),
    );
    return (
      isSaved &&
      this.activity.runOperation('Not resolved yet', (git) => git.resolveConflict(path, 'workTree'))
    );
  }

  async takeSide(path: string, side: 'ours' | 'theirs'): Promise<boolean> {
    const message =
      'The other side’s changes to this file, and your edits since the merge, will be left out.';
    const isConfirmed = await this.confirmAction(
      `Use ${side} for all of ${getBaseName(path)}?`,
      message,
      `Use ${side}`,
    );
    return (
      isConfirmed && this.activity.runOperation('Could not resolve', (git) => git.resolveConflict(path, side))
    );
  }

  async abortMerge(): Promise<boolean> {
    const message =
      'Your files return to how they were before the merge. The conflicts that you resolved will be lost.';
    const isConfirmed = await this.confirmAction('Abort the merge?', message, 'Abort and restore');
    return isConfirmed && this.activity.runOperation('Could not abort', (git) => git.abortMerge());
  }

  createBranch(name: string): Promise<boolean> {
    return this.activity.runOperation('Could not create the branch', (git) => git.createBranch(name));
  }

  switchBranch({ ref }: Branch): Promise<boolean> {
    return this.activity.runOperation('Could not switch', (git) => git.switchBranch(ref));
  }

  mergeBranch({ ref, name }: Branch): Promise<boolean> {
    return this.activity.runOperation('Could not merge', async (git) =>
      this.announceMerge(await git.mergeBranch(ref), `Merged ${name}`),
    );
  }

  /** Asks only when the branch has commits that no other has. */
  deleteBranch({ name }: Branch): Promise<boolean> {
    return this.activity.runOperation('Could not delete the branch', (git) =>
      git.deleteBranch(name, false).catch(async (error: unknown) => {
        if (!isGitError(error, 'unmergedBranch')) throw error;
        if (
          await this.confirmAction(`Delete ${name}?`, `${error.message} They will be lost.`, 'Delete branch')
        )
          await git.deleteBranch(name, true);
      }),
    );
  }

  stashChanges(): Promise<boolean> {
    return this.activity.runOperation('Could not stash', (git) => git.stashChanges());
  }

  popStash({ oid }: Stash): Promise<boolean> {
    return this.activity.runOperation('Could not restore the stash', async (git) =>
      this.announceMerge(await git.popStash(oid), 'Changes restored'),
    );
  }

  async dropStash({ oid }: Stash): Promise<boolean> {
    const isConfirmed = await this.confirmAction(
      'Delete this stash?',
      'The changes in it will be lost.',
      'Delete stash',
    );
    return (
      isConfirmed && this.activity.runOperation('Could not delete the stash', (git) => git.dropStash(oid))
    );
  }

  fetchRemote(options: { remoteName?: string; isUnshallowing?: boolean } = {}): Promise<boolean> {
    return this.activity.runTransfer('fetch', async (git) => {
      await git.fetchRemote(options);
      this.dependencies.toasts.showSuccess('Fetched');
    });
  }

  pullBranch(): Promise<boolean> {
    return this.activity.runTransfer('pull', async (git) =>
      this.announceMerge(await git.pullBranch(), 'Pulled'),
    );
  }

  pushBranch(): Promise<boolean> {
    return this.activity.runTransfer('push', async (git) => {
      this.dependencies.toasts.showSuccess((await git.pushBranch()) ? 'Pushed' : 'Nothing to push');
    });
  }

  /** Rejects on failure, because the form shows it. */
  async saveRemote(remote: GitRemote, credentialId: string | undefined): Promise<void> {
    await this.repository.callGit((git) => git.saveRemote(remote));
    await storeRemote(this.dependencies.database, this.dependencies.project.id, remote, credentialId);
    await this.repository.refreshOverview();
  }

  async removeRemote({ name }: GitRemote): Promise<boolean> {
    const message =
      'Its branches leave this project. Your own branches and the repository on the server stay.';
    if (!(await this.confirmAction(`Remove ${name}?`, message, 'Remove remote'))) return false;
    return this.activity.runOperation('Could not remove the remote', async (git) => {
      await git.removeRemote(name);
      await deleteRemote(this.dependencies.database, this.dependencies.project.id, name);
    });
  }

  /** The screen itself shows conflicts. */
  private announceMerge(outcome: MergeOutcome, successMessage: string): void {
    if (outcome !== 'conflicted')
      this.dependencies.toasts.showSuccess(outcome === 'upToDate' ? 'Already up to date' : successMessage);
  }

  private async confirmAction(title: string, message: string, label: string): Promise<boolean> {
    const answer = await this.dependencies.prompts.askUser({
      title,
      message,
      choices: [{ answer: 'confirm', label, variant: 'destructive' }],
    });
    return answer !== undefined;
  }
}
