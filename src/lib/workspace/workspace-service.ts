import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { TaskQueue } from '../async/task-queue';
import type { Project } from '../projects/project';
import type { ProjectService } from '../projects/project-service';
import { TerminalService } from '../terminal/terminal-service';
import { openWorkspace, type Workspace, type WorkspaceDependencies } from './workspace';

/** Holds the one project that is open. */
export class WorkspaceService {
  readonly store = createStore<{ workspace?: Workspace }>(() => ({}));
  private readonly switchQueue = new TaskQueue();
  /** A terminal outlives its workspace, because its sessions keep running while another project is open. */
  private readonly terminalsByProjectId = new Map<string, TerminalService>();

  constructor(
    private readonly dependencies: WorkspaceDependencies,
    private readonly projects: ProjectService,
  ) {
    projects.store.subscribe(() => this.refreshProject());
  }

  /** Returns false when the user chooses to keep the unsaved changes or the transaction of the open project. */
  openProject(project: Project): Promise<boolean> {
    return this.switchQueue.enqueue(async () => {
      const { workspace } = this.store.getState();
      if (workspace?.project.id !== project.id) {
        if (workspace && !(await confirmClose(workspace))) return false;
        await this.replaceWorkspace(project);
      }
      await this.projects.markOpened(project.id);
      return true;
    });
  }

  async restoreLastProject(): Promise<void> {
    const [lastProject] = this.projects.store.getState().projects;
    if (lastProject) await this.replaceWorkspace(lastProject);
  }

  /** Closes the project if it is open, whatever its unsaved changes, and forgets its terminal. */
  discardProject(projectId: string): Promise<void> {
    return this.switchQueue.enqueue(async () => {
      this.terminalsByProjectId.delete(projectId);
      const { workspace } = this.store.getState();
      if (workspace?.project.id !== projectId) return;
      workspace.close();
      this.store.setState({ workspace: undefined });
    });
  }

  private refreshProject(): void {
    const { workspace } = this.store.getState();
    const project = this.projects.store.getState().projects.find(({ id }) => id === workspace?.project.id);
    if (workspace && project && !shallow(project, workspace.project)) {
      this.store.setState({ workspace: { ...workspace, project } });
      workspace.intelligence.server.sendConfiguration();
    }
  }

  private async replaceWorkspace(project: Project): Promise<void> {
    const terminal =
      this.terminalsByProjectId.get(project.id) ?? new TerminalService(project, this.dependencies);
    this.terminalsByProjectId.set(project.id, terminal);

    const workspace = await openWorkspace(project, terminal, this.dependencies);
    this.store.getState().workspace?.close();
    this.store.setState({ workspace });
  }
}

async function confirmClose({ databases, editor, editorActions }: Workspace): Promise<boolean> {
  return (
    (await databases.confirmDisconnection()) && editorActions.resolveUnsavedChanges(editor.getDirtyPaths())
  );
}
