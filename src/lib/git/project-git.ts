import type { CredentialService } from '../credentials/credential-service';
import type { Volume } from '../files/volume';
import { CommitDraft } from './commit-draft';
import { showGitInEditor } from './editor-marks';
import { type GitActionDependencies, GitActions } from './git-actions';
import { GitActivity } from './git-activity';
import type { GitHost } from './git-host';
import { ProjectRepository } from './project-repository';

/** Git in the open project. */
export interface ProjectGit {
  repository: ProjectRepository;
  activity: GitActivity;
  actions: GitActions;
  draft: CommitDraft;
  /** Starts following the project. Returns a function that stops it. */
  watchProject: () => () => void;
}

interface Dependencies extends GitActionDependencies {
  gitHost: GitHost;
  volume: Volume;
  credentials: CredentialService;
}

export function createProjectGit(dependencies: Dependencies): ProjectGit {
  const { gitHost, project, volume, editor, toasts } = dependencies;
  const repository = new ProjectRepository(gitHost, project, volume);
  const activity = new GitActivity({ ...dependencies, repository });
  return {
    repository,
    activity,
    actions: new GitActions(repository, activity, dependencies),
    draft: new CommitDraft(activity, toasts),
    watchProject: () => {
      const subscriptions = [
        gitHost.protectUnsavedFiles(project, () => editor.getDirtyPaths()),
        showGitInEditor(repository, editor),
        repository.watchVolume(),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
