import type { ExportOptions } from '../../protocol/archive';
import type { Cancellation } from '../async/cancellation';
import type { SpawnFactory } from '../engine/spawn';
import type { Device } from '../platform/platform';
import { removeIfPresent } from '../platform/remove-if-present';
import { withArchiveProgram } from './archive-program';
import type { Project } from './project';
import { createTransferDirectory } from './transfer-files';
import { describeArchiveProgress, type TransferProgress } from './transfer-progress';

export const DEFAULT_EXPORT_OPTIONS: ExportOptions = {
  includesVendor: false,
  includesGit: true,
  includesEnv: false,
};

/** With four bytes to a character and ".zip", the name stays below a file system's 255 bytes. */
const MAX_FILE_NAME_LENGTH = 60;

interface ExportDependencies {
  device: Pick<Device, 'files' | 'createUuid' | 'shareFile'>;
  engine: SpawnFactory;
}

interface ExportRequest {
  project: Project;
  options: ExportOptions;
  cancellation: Cancellation;
  onProgress: (progress: TransferProgress) => void;
}

/** Writes the project as a ZIP and opens the share sheet. The file stays, as the receiving app may read it later. */
export async function exportProject(
  { device, engine }: ExportDependencies,
  { project, options, cancellation, onProgress }: ExportRequest,
): Promise<void> {
  const rootName = getExportName(project.name);
  const transferDirectory = await createTransferDirectory(device);
  const outputPath = `${transferDirectory}/${rootName}.zip`;
  try {
    await withArchiveProgram(
      engine.createSpawn(project),
      {
        cancellation,
        reportProgress: (progress) => onProgress(describeArchiveProgress(progress)),
        appendOutput: (data) => device.files.appendFile(outputPath, data),
      },
      (program) => program.createArchive(rootName, options),
    );
    await device.shareFile(outputPath);
  } catch (error) {
    await removeIfPresent(device.files, transferDirectory);
    throw error;
  }
}

/** Turns a project's name into one that every system accepts for a file. */
export function getExportName(projectName: string): string {
  const characters = [...projectName].slice(0, MAX_FILE_NAME_LENGTH);
  const portableName = characters
    .map((character) => (character < ' ' || '/\\:*?"<>|'.includes(character) ? '-' : character))
    .join('');
  return portableName.replace(/^[-_. ]+|[-. ]+$/g, '') || 'project';
}
