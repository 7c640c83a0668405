import { HOME_DIRECTORY, PROJECT_DIRECTORY, TEMPORARY_DIRECTORY } from '../../protocol/paths';
import type { FileService } from '../files/file-service';
import type { FileStore } from '../platform/file-store';
import type { Device } from '../platform/platform';
import type { Project } from '../projects/project';
import type { ProjectService } from '../projects/project-service';
import { removeTransferFiles, TRANSFERS_DIRECTORY } from '../projects/transfer-files';
import type { RuntimeService } from '../runtimes/runtime-service';
import type { SessionService } from '../sessions/session-service';

export interface StorageUsage {
  /** The largest is first. */
  projects: { project: Project; byteCount: number }[];
  projectBytes: number;
  runtimeBytes: number;
  cacheBytes: number;
}

interface StorageDependencies {
  device: Pick<Device, 'files'>;
  files: FileService;
  projects: ProjectService;
  runtimes: RuntimeService;
  sessions: SessionService;
}

/** The directories of a volume whose content a program makes again when it needs it. */
const CACHE_DIRECTORIES = [
  TEMPORARY_DIRECTORY,
  `${HOME_DIRECTORY}/.cache`,
  `${HOME_DIRECTORY}/.composer/cache`,
];
const WRITER_ID = 'storage';

export async function measureStorage({
  device,
  projects,
  runtimes,
}: StorageDependencies): Promise<StorageUsage> {
  const measuredProjects: StorageUsage['projects'] = [];
  let cacheBytes = await measureIfPresent(device.files, TRANSFERS_DIRECTORY);
  for (const project of projects.store.getState().projects) {
    const { rootPath } = project;
    measuredProjects.push({
      project,
      byteCount: await measureIfPresent(device.files, rootPath + PROJECT_DIRECTORY),
    });
    for (const path of CACHE_DIRECTORIES) cacheBytes += await measureIfPresent(device.files, rootPath + path);
  }
  const downloadedRuntimes = runtimes.store.getState().runtimes.filter(({ state }) => state === 'installed');
  return {
    projects: measuredProjects.sort((first, second) => second.byteCount - first.byteCount),
    projectBytes: measuredProjects.reduce((sum, { byteCount }) => sum + byteCount, 0),
    runtimeBytes: downloadedRuntimes.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0),
    cacheBytes,
  };
}

/** Returns the projects that were skipped, because a running session may be using their files. */
export async function clearCaches({
  device,
  files,
  projects,
  sessions,
}: StorageDependencies): Promise<Project[]> {
  await removeTransferFiles(device.files);
  const skippedProjects: Project[] = [];
  for (const project of projects.store.getState().projects) {
    const isRunning = sessions.store
      .getState()
      .activeSessions.some(({ projectId }) => projectId === project.id);
    if (isRunning) skippedProjects.push(project);
    else await clearVolumeCaches(files, project.rootPath);
  }
  return skippedProjects;
}

async function clearVolumeCaches(files: FileService, rootPath: string): Promise<void> {
  const volume = await files.openVolume(rootPath);
  for (const directoryPath of CACHE_DIRECTORIES) {
    if ((await volume.getStatus(directoryPath))?.type !== 'directory') continue;
    for (const [name] of (await volume.listDirectory(directoryPath)).entries) {
      await volume.applyOperation(
        { type: 'remove', path: `${directoryPath}/${name}`, isRecursive: true },
        WRITER_ID,
      );
    }
  }
}

async function measureIfPresent(store: FileStore, directoryPath: string): Promise<number> {
  return (await store.exists(directoryPath)) ? measureDirectory(store, directoryPath) : 0;
}

/** Reads the `FileStore` itself, because a volume would keep the status of every file in memory. */
async function measureDirectory(store: FileStore, directoryPath: string): Promise<number> {
  const entries = await store.listDirectory(directoryPath);
  const filePaths = entries
    .filter(({ isDirectory }) => !isDirectory)
    .map(({ name }) => `${directoryPath}/${name}`);
  let byteCount = (await store.getFileStatuses(filePaths)).reduce((sum, { size }) => sum + size, 0);
  for (const { name, isDirectory } of entries) {
    if (isDirectory) byteCount += await measureDirectory(store, `${directoryPath}/${name}`);
  }
  return byteCount;
}
