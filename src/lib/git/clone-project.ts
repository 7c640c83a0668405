import type { GitProgress, UnfetchedContent } from '../../protocol/git';
import { getRepositoryName, parseRemoteUrl } from '../../protocol/git-names';
import type { Cancellation } from '../async/cancellation';
import type { CredentialService } from '../credentials/credential-service';
import type { AppDatabase } from '../database/app-database';
import type { Project } from '../projects/project';
import type { ProjectService } from '../projects/project-service';
import type { CloneValues } from './git-forms';
import type { GitHost, GitProcessOptions } from './git-host';
import { storeRemote } from './remote-table';

interface Dependencies {
  credentials: CredentialService;
  database: AppDatabase;
  gitHost: GitHost;
  projects: ProjectService;
}

interface CloneOptions {
  cancellation: Cancellation;
  onProgress?: (progress: GitProgress) => void;
}

/** `url` has passed `extractUrlLogin`. A clone that fails or is cancelled leaves no project. */
export async function cloneProject(
  { credentials, database, gitHost, projects }: Dependencies,
  { url, branch, credentialId, isShallow }: CloneValues,
  options: CloneOptions,
): Promise<{ project: Project; unfetchedContent?: UnfetchedContent }> {
  const location = parseRemoteUrl(url);
  if (!location) throw new Error('url is not the URL of a repository');
  const findCredential: GitProcessOptions['findCredential'] = async () =>
    credentials.findCredential(credentialId);

  let unfetchedContent: UnfetchedContent | undefined;
  const project = await projects.createProject(
    { name: getRepositoryName(location), source: 'clone' },
    (target) =>
      gitHost.runInNewProcess(target, { ...options, findCredential }, async (git) => {
        await git.cloneRepository({ url, branch: branch || undefined, depth: isShallow ? 1 : undefined });
        unfetchedContent = await git.listUnfetchedContent();
      }),
  );
  await storeRemote(database, project.id, { name: 'origin', url: location.url }, credentialId);
  return { project, unfetchedContent };
}
