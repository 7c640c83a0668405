import type { PromptService } from '../feedback/prompt-service';
import type { FileService } from '../files/file-service';
import type { GitHost } from '../git/git-host';
import { describeLocalWork } from '../git/local-work';
import { hasGitDirectory } from '../git/project-repository';
import type { SessionService } from '../sessions/session-service';
import { formatCount } from '../text/format';
import type { WorkspaceService } from '../workspace/workspace-service';
import type { Project } from './project';

interface PromptDependencies {
  files: FileService;
  gitHost: GitHost;
  prompts: PromptService;
  sessions: SessionService;
  workspaces: WorkspaceService;
}

/** Names what deleting `project` would lose. Resolves to undefined when the user cancels. */
export async function askAboutDeletion(
  dependencies: PromptDependencies,
  project: Project,
): Promise<'export' | 'delete' | undefined> {
  const { prompts, sessions, workspaces } = dependencies;
  const { workspace } = workspaces.store.getState();
  const unsavedFileCount = workspace?.project.id === project.id ? workspace.editor.getDirtyPaths().length : 0;
  const sessionCount = sessions.store
    .getState()
    .activeSessions.filter(({ projectId }) => projectId === project.id).length;

  const sentences = [await describeStoredWork(dependencies, project)];
  if (unsavedFileCount > 0)
    sentences.push(`Unsaved changes in ${formatCount(unsavedFileCount, 'file')} will be lost.`);
  if (sessionCount > 0) sentences.push(`${formatCount(sessionCount, 'running session')} will stop.`);
  return prompts.askUser({
    title: `Delete “${project.name}”?`,
    message: sentences.join(' '),
    choices: [
      { answer: 'delete', label: 'Delete project', variant: 'destructive' },
      { answer: 'export', label: 'Export first', variant: 'secondary' },
    ],
  });
}

async function describeStoredWork({ files, gitHost }: PromptDependencies, project: Project): Promise<string> {
  if (project.isDemo) return 'Your changes to it will be lost. “Restore demo” brings back the original.';
  const volume = await files.openVolume(project.rootPath);
  return (await hasGitDirectory(volume))
    ? describeLocalWork(gitHost, project)
    : 'Your work in it exists only on this device, and will be lost for good.';
}
