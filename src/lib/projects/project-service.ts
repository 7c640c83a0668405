import type { ObjectSchema } from 'yup';
import { createStore } from 'zustand/vanilla';
import { BUNDLED_RUNTIME_VERSION } from '../../protocol/assets';
import { getParentPath, toVolumePath } from '../../protocol/paths';
import { TaskQueue } from '../async/task-queue';
import type { AppDatabase } from '../database/app-database';
import { type FileService, getVolumeRootPath } from '../files/file-service';
import type { Device } from '../platform/platform';
import type { RuntimeService } from '../runtimes/runtime-service';
import type { Project, ProjectSource } from './project';
import { createNewProjectSchema, findFreeName, type NewProjectValues } from './project-form';
import { insertProject, selectProjects, updateLastOpenedAt } from './project-table';
import { createBlankProjectFiles, type ProjectFiles, readDemoFiles } from './project-templates';

const DEMO_NAME = 'Demo';
const WRITER_ID = 'projects';

export class ProjectService {
  /** The most recently opened project is first. */
  readonly store = createStore<{ projects: Project[] }>(() => ({ projects: [] }));
  /** Keeps a double tap from creating a project twice. */
  private readonly creationQueue = new TaskQueue();

  constructor(
    private readonly device: Pick<Device, 'assets' | 'createUuid'>,
    private readonly database: AppDatabase,
    private readonly files: FileService,
    private readonly runtimes: RuntimeService,
  ) {}

  async loadProjects(): Promise<void> {
    this.store.setState({ projects: await selectProjects(this.database) });
  }

  getNewProjectSchema(): ObjectSchema<NewProjectValues> {
    return createNewProjectSchema(this.getNames(), this.runtimes.store.getState().installedVersions);
  }

  createBlankProject(input: NewProjectValues): Promise<Project> {
    return this.creationQueue.enqueue(async () => {
      const values = await this.getNewProjectSchema().validate(input);
      return this.addProject(values, 'new', createBlankProjectFiles(values.runtimeVersion));
    });
  }

  /** Copies the demo into storage unless it is there already. */
  installDemo(): Promise<Project> {
    return this.creationQueue.enqueue(async () => {
      const installedDemo = this.store.getState().projects.find((project) => project.isDemo);
      if (installedDemo) return installedDemo;
      const values = {
        name: findFreeName(DEMO_NAME, this.getNames()),
        runtimeVersion: BUNDLED_RUNTIME_VERSION,
      };
      return this.addProject(values, 'demo', await readDemoFiles(this.device.assets));
    });
  }

  async markOpened(projectId: string): Promise<void> {
    await updateLastOpenedAt(this.database, projectId, Date.now());
    await this.loadProjects();
  }

  /** The row is written last, so that a project in the list always has all of its files. */
  private async addProject(
    values: NewProjectValues,
    source: ProjectSource,
    files: ProjectFiles,
  ): Promise<Project> {
    const id = this.device.createUuid();
    const createdAt = Date.now();
    const rootPath = getVolumeRootPath(id);
    const project = {
      ...values,
      id,
      rootPath,
      source,
      createdAt,
      lastOpenedAt: createdAt,
      isDemo: source === 'demo',
    };
    try {
      const volume = await this.files.openVolume(rootPath);
      for (const [projectPath, data] of Object.entries(files)) {
        const path = toVolumePath(projectPath);
        await volume.applyOperation({ type: 'createDirectory', path: getParentPath(path) }, WRITER_ID);
        await volume.applyOperation({ type: 'replaceFile', path, data }, WRITER_ID);
      }
      await insertProject(this.database, project);
    } catch (error) {
      await this.files.deleteVolume(rootPath);
      throw error;
    }
    await this.loadProjects();
    return project;
  }

  private getNames(): string[] {
    return this.store.getState().projects.map(({ name }) => name);
  }
}
