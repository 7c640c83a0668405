import { ICU_DATA_VERSION } from '../../protocol/runtimes';
import type { PromptService } from '../feedback/prompt-service';
import type { ProjectService } from '../projects/project-service';
import { formatCount } from '../text/format';
import { getRuntimeName } from './runtime';
import type { RuntimeDownloader } from './runtime-downloader';
import type { RuntimeService } from './runtime-service';

interface DeletionDependencies {
  projects: ProjectService;
  prompts: PromptService;
  runtimes: RuntimeService;
  runtimeDownloader: RuntimeDownloader;
}

/** Says what the deletion does to the projects that use the runtime, and deletes it if the user agrees. */
export async function confirmRuntimeDeletion(
  dependencies: DeletionDependencies,
  version: string,
): Promise<void> {
  const { projects, prompts, runtimes, runtimeDownloader } = dependencies;
  const isIcuData = version === ICU_DATA_VERSION;
  const affectedCount = projects.store
    .getState()
    .projects.filter((project) =>
      isIcuData ? project.isIntlEnabled : project.runtimeVersion === version,
    ).length;
  const consequence = isIcuData ? 'will run without intl' : 'will run on the default version';

  const answer = await prompts.askUser({
    title: `Delete ${getRuntimeName(version)}?`,
    message:
      affectedCount === 0
        ? 'No project uses it. You can download it again.'
        : `${formatCount(affectedCount, 'project')} ${consequence} until you download it again.`,
    choices: [{ answer: 'delete', label: `Delete ${getRuntimeName(version)}`, variant: 'destructive' }],
  });
  if (!answer) return;
  await runtimes.deleteRuntime(version);
  await runtimeDownloader.refreshManifest();
}
