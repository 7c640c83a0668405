import type { AppDatabase } from '../database/app-database';
import { ignoreFullDisk } from '../errors/full-disk';
import type { Project } from '../projects/project';
import type { RuntimeService } from '../runtimes/runtime-service';

/** Returns whether the project's runtime has the extension, and stores that as the tool's status. */
export async function detectXdebug(
  { database, runtimes }: { database: AppDatabase; runtimes: Pick<RuntimeService, 'hasExtension'> },
  project: Pick<Project, 'id' | 'runtimeVersion'>,
): Promise<boolean> {
  const isAvailable = await runtimes.hasExtension(project.runtimeVersion, 'xdebug');
  await database
    .execute({
      sql: "REPLACE INTO toolStatuses (projectId, tool, available) VALUES (?, 'xdebug', ?)",
      parameters: [project.id, Number(isAvailable)],
    })
    .catch(ignoreFullDisk);
  return isAvailable;
}
