import type { ObjectSchema } from 'yup';
import { createStore } from 'zustand/vanilla';
import { BUNDLED_RUNTIME_VERSION } from '../../protocol/assets';
import { getParentPath, toVolumePath } from '../../protocol/paths';
import { createDefaultConfiguration, ICU_DATA_VERSION, type PhpConfiguration } from '../../protocol/runtimes';
import { TaskQueue } from '../async/task-queue';
import type { AppDatabase } from '../database/app-database';
import { RuntimeMissingError } from '../engine/errors';
import type { SpawnTarget } from '../engine/spawn';
import { ignoreFullDisk, isFullDiskError } from '../errors/full-disk';
import { type FileService, getVolumeRootPath } from '../files/file-service';
import type { Device } from '../platform/platform';
import type { RuntimeService } from '../runtimes/runtime-service';
import type { Project, ProjectChanges, ProjectSource } from './project';
import {
  createNameSchema,
  createNewProjectSchema,
  findFreeName,
  type NewProjectValues,
} from './project-form';
import {
  deleteProjectRows,
  insertProject,
  selectProjects,
  selectWasDemoDeleted,
  updateProject,
} from './project-table';
import { type ProjectFiles, readDemoFiles, readTemplateFiles } from './project-templates';
import type { VolumeDisposal } from './volume-disposal';

const DEMO_NAME = 'Demo';
const WRITER_ID = 'projects';

interface ProjectRequest {
  /** Any text. It is shortened when it is too long, and numbered when another project has it. */
  name: string;
  source: ProjectSource;
  /** Defaults to the default runtime. */
  runtimeVersion?: string;
}

interface ProjectsState {
  /** The most recently opened project is first. */
  projects: Project[];
  wasDemoDeleted: boolean;
}

export class ProjectService {
  readonly store = createStore<ProjectsState>(() => ({ projects: [], wasDemoDeleted: false }));
  /** Keeps a double tap from creating a project twice. */
  private readonly creationQueue = new TaskQueue();
  /** Keeps a name free between its choice and its insertion. */
  private readonly insertionQueue = new TaskQueue();
  private storedProjects: Project[] = [];

  constructor(
    private readonly device: Pick<Device, 'assets' | 'createUuid'>,
    private readonly database: AppDatabase,
    private readonly files: FileService,
    private readonly runtimes: RuntimeService,
    private readonly volumeDisposal: VolumeDisposal,
  ) {
    runtimes.store.subscribe(() => this.publishProjects());
  }

  async loadProjects(): Promise<void> {
    this.store.setState({ wasDemoDeleted: await selectWasDemoDeleted(this.database) });
    this.storedProjects = await selectProjects(this.database);
    this.publishProjects();
  }

  /** The engine asks at the start of each process, so a changed setting applies to the next one. */
  getPhpConfiguration({ rootPath, fixedRuntimeVersion }: SpawnTarget): PhpConfiguration {
    if (fixedRuntimeVersion !== undefined) {
      if (!this.runtimes.isInstalled(fixedRuntimeVersion)) throw new RuntimeMissingError(fixedRuntimeVersion);
      return createDefaultConfiguration(fixedRuntimeVersion);
    }
    const project = this.store.getState().projects.find((candidate) => candidate.rootPath === rootPath);
    if (!project) return createDefaultConfiguration(BUNDLED_RUNTIME_VERSION);
    const { runtimeVersion, isIntlEnabled, iniOverrides } = project;
    return { version: runtimeVersion, isIntlEnabled, iniOverrides };
  }

  getNewProjectSchema(): ObjectSchema<NewProjectValues> {
    return createNewProjectSchema(this.getNames(), this.runtimes.store.getState().installedVersions);
  }

  /**
   * Creates a project whose files `fillVolume` writes, itself or through the processes that it spawns. The project
   * is listed only once that resolves. When it rejects, those processes are ended and the volume is removed. After a
   * kill, the next launch removes it.
   */
  async createProject(
    request: ProjectRequest,
    fillVolume: (project: Project) => Promise<void>,
  ): Promise<Project> {
    const { name, source, runtimeVersion = this.runtimes.store.getState().defaultVersion } = request;
    const id = this.device.createUuid();
    const createdAt = Date.now();
    const project: Project = {
      id,
      name,
      rootPath: getVolumeRootPath(id),
      source,
      runtimeVersion,
      isIntlEnabled: false,
      iniOverrides: '',
      createdAt,
      lastOpenedAt: createdAt,
      isDemo: source === 'demo',
    };
    await this.volumeDisposal.markDisposable(project.rootPath);
    try {
      await fillVolume(project);
      return await this.insertUnderFreeName(project);
    } catch (error) {
      // The caller needs the first error. Should the removal fail too, the next launch repeats it.
      await Promise.allSettled([this.volumeDisposal.disposeVolume(project.rootPath)]);
      throw error;
    }
  }

  createFromTemplate(input: NewProjectValues): Promise<Project> {
    return this.creationQueue.enqueue(async () => {
      const { name, runtimeVersion, templateName } = await this.getNewProjectSchema().validate(input);
      const files = await readTemplateFiles(this.device.assets, templateName, runtimeVersion);
      return this.createFromFiles({ name, runtimeVersion, source: 'new' }, files);
    });
  }

  /** Copies the demo into storage unless it is there already. */
  installDemo(): Promise<Project> {
    return this.creationQueue.enqueue(async () => {
      const installedDemo = this.store.getState().projects.find((project) => project.isDemo);
      if (installedDemo) return installedDemo;
      return this.createFromFiles(
        { name: DEMO_NAME, source: 'demo', runtimeVersion: BUNDLED_RUNTIME_VERSION },
        await readDemoFiles(this.device.assets),
      );
    });
  }

  markOpened(projectId: string): Promise<void> {
    return this.updateProject(projectId, { lastOpenedAt: Date.now() }).catch(ignoreFullDisk);
  }

  /** Rejects with a `ValidationError`, whose message is for the user, when the name is invalid or taken. */
  async renameProject(projectId: string, name: string): Promise<void> {
    const takenNames = this.storedProjects
      .filter(({ id }) => id !== projectId)
      .map((project) => project.name);
    await this.updateProject(projectId, { name: await createNameSchema(takenNames).validate(name) });
  }

  async updateProject(projectId: string, changes: ProjectChanges): Promise<void> {
    await updateProject(this.database, projectId, changes);
    await this.loadProjects();
  }

  /** Removes the project's rows, processes and files. The rows go first, so a listed project has all of its files. */
  async removeProject(project: Project): Promise<void> {
    await deleteProjectRows(this.database, project).catch(async (error: unknown) => {
      if (!isFullDiskError(error)) throw error;
      // The database needs space even to delete a row, and only the project's files can provide it.
      await this.volumeDisposal.disposeVolume(project.rootPath);
      await deleteProjectRows(this.database, project);
    });
    try {
      await this.volumeDisposal.disposeVolume(project.rootPath);
    } finally {
      await this.loadProjects();
    }
  }

  private createFromFiles(request: ProjectRequest, files: ProjectFiles): Promise<Project> {
    return this.createProject(request, async ({ rootPath }) => {
      const volume = await this.files.openVolume(rootPath);
      for (const [projectPath, data] of Object.entries(files)) {
        const path = toVolumePath(projectPath);
        await volume.applyOperation({ type: 'createDirectory', path: getParentPath(path) }, WRITER_ID);
        await volume.applyOperation({ type: 'replaceFile', path, data }, WRITER_ID);
      }
    });
  }

  private insertUnderFreeName(unnamedProject: Project): Promise<Project> {
    return this.insertionQueue.enqueue(async () => {
      const project = { ...unnamedProject, name: findFreeName(unnamedProject.name, this.getNames()) };
      await insertProject(this.database, project);
      this.storedProjects = [project, ...this.storedProjects];
      this.publishProjects();
      return project;
    });
  }

  private publishProjects(): void {
    const projects = this.storedProjects.map((project) => applyRuntimeFallback(project, this.runtimes));
    this.store.setState({ projects });
  }

  private getNames(): string[] {
    return this.storedProjects.map(({ name }) => name);
  }
}

/** The row keeps the user's choice, so that it applies again once its download is back. */
function applyRuntimeFallback(project: Project, runtimes: RuntimeService): Project {
  const isIntlEnabled = project.isIntlEnabled && runtimes.isInstalled(ICU_DATA_VERSION);
  if (runtimes.isInstalled(project.runtimeVersion)) return { ...project, isIntlEnabled };
  const { defaultVersion } = runtimes.store.getState();
  return {
    ...project,
    isIntlEnabled,
    runtimeVersion: defaultVersion,
    missingRuntimeVersion: project.runtimeVersion,
  };
}
