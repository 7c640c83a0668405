import type { AppDatabase } from '../database/app-database';
import { eraseDeletedPasswords } from '../databases/connection-store';
import type { Device } from '../platform/platform';
import type { SessionService } from '../sessions/session-service';
import type { WorkspaceService } from '../workspace/workspace-service';
import type { Project } from './project';
import type { ProjectService } from './project-service';

interface DeletionDependencies {
  device: Pick<Device, 'secrets'>;
  database: AppDatabase;
  projects: ProjectService;
  sessions: SessionService;
  workspaces: WorkspaceService;
}

/** Ends everything that the project runs, then removes its rows, files and secrets. */
export async function deleteProject(dependencies: DeletionDependencies, project: Project): Promise<void> {
  const { device, database, projects, sessions, workspaces } = dependencies;
  const activeSessions = sessions.store
    .getState()
    .activeSessions.filter(({ projectId }) => projectId === project.id);
  await Promise.all(activeSessions.map(({ id }) => sessions.stopSession(id)));
  await workspaces.discardProject(project.id);
  await projects.removeProject(project);
  await eraseDeletedPasswords(database, device.secrets);
}
