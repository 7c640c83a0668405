import type { AppDatabase } from '../database/app-database';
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

/** Ends everything that the project runs, then removes its secrets, rows and files. */
export async function deleteProject(dependencies: DeletionDependencies, project: Project): Promise<void> {
  const { device, database, projects, sessions, workspaces } = dependencies;
  const activeSessions = sessions.store
    .getState()
    .activeSessions.filter(({ projectId }) => projectId === project.id);
  await Promise.all(activeSessions.map(({ id }) => sessions.stopSession(id)));
  await workspaces.discardProject(project.id);

  // The rows hold the only references to these secrets, so the secrets go first.
  const connections = await database.query<{ passwordRef: string }>(
    'SELECT passwordRef FROM dbConnections WHERE projectId = ? AND passwordRef IS NOT NULL',
    [project.id],
  );
  for (const { passwordRef } of connections) await device.secrets.deleteSecret(passwordRef);
  await projects.removeProject(project);
}
