import { createStore } from 'zustand/vanilla';
import { PROJECT_DIRECTORY, TEMPORARY_DIRECTORY } from '../../protocol/paths';
import { Cancellation, CancelledError } from '../async/cancellation';
import type { SpawnFactory } from '../engine/spawn';
import type { FileService } from '../files/file-service';
import { disableFileModeTracking } from '../git/imported-repository';
import type { Device } from '../platform/platform';
import { removeIfPresent } from '../platform/remove-if-present';
import { withArchiveProgram } from './archive-program';
import type { Project } from './project';
import type { ProjectService } from './project-service';
import { TRANSFERS_DIRECTORY } from './transfer-files';
import { describeArchiveProgress, type TransferProgress } from './transfer-progress';

export type ImportSource = 'folder' | 'zip';

export type ImportState =
  | { status: 'idle' }
  | { status: 'picking'; source: ImportSource }
  | { status: 'copying'; name: string; progress?: TransferProgress }
  | { status: 'cancelling'; name: string }
  | { status: 'failed'; error: unknown };

interface ImporterDependencies {
  device: Pick<Device, 'files' | 'pickers' | 'createUuid'>;
  files: FileService;
  engine: SpawnFactory;
  projects: ProjectService;
}

const ARCHIVE_PATH = `${TEMPORARY_DIRECTORY}/import.zip`;

/** Copies a folder or a ZIP file that the user picks into a new project, one at a time. */
export class ProjectImporter {
  readonly store = createStore<ImportState>(() => ({ status: 'idle' }));
  private cancellation: Cancellation | undefined;

  constructor(private readonly dependencies: ImporterDependencies) {}

  /** Resolves to undefined when the user cancels, or when the import fails, which the store then shows. */
  async importProject(source: ImportSource): Promise<Project | undefined> {
    if (this.cancellation) return undefined;
    const cancellation = new Cancellation();
    this.cancellation = cancellation;
    this.store.setState({ status: 'picking', source }, true);
    try {
      const project = await (source === 'zip'
        ? this.importZip(cancellation)
        : this.importDirectory(cancellation));
      this.store.setState({ status: 'idle' }, true);
      return project;
    } catch (error) {
      this.store.setState(
        error instanceof CancelledError ? { status: 'idle' } : { status: 'failed', error },
        true,
      );
      return undefined;
    } finally {
      this.cancellation = undefined;
    }
  }

  readonly cancelImport = (): void => {
    const state = this.store.getState();
    if (state.status !== 'copying') return;
    this.store.setState({ status: 'cancelling', name: state.name }, true);
    this.cancellation?.cancel();
  };

  readonly dismissFailure = (): void => {
    this.store.setState({ status: 'idle' }, true);
  };

  private async importDirectory(cancellation: Cancellation): Promise<Project | undefined> {
    const { device, projects } = this.dependencies;
    const directory = await device.pickers.pickDirectory();
    if (!directory) return undefined;

    const { name, items } = directory;
    this.store.setState({ status: 'copying', name }, true);
    // The volume is not open yet, so it has cached nothing that these writes could make stale.
    return projects.createProject({ name, source: 'folder' }, async ({ rootPath }) => {
      await device.files.createDirectory(rootPath + PROJECT_DIRECTORY);
      for (const [index, item] of items.entries()) {
        this.showProgress({ fraction: index / items.length, summary: `${index} of ${items.length} items` });
        await item.copyInto(rootPath + PROJECT_DIRECTORY);
        cancellation.throwIfCancelled();
      }
      await disableFileModeTracking(device.files, rootPath + PROJECT_DIRECTORY);
    });
  }

  private async importZip(cancellation: Cancellation): Promise<Project | undefined> {
    const { device, projects } = this.dependencies;
    const pickedPath = `${TRANSFERS_DIRECTORY}/${device.createUuid()}`;
    try {
      const fileName = await device.pickers.pickFile(pickedPath);
      if (fileName === undefined) return undefined;

      this.store.setState({ status: 'copying', name: fileName }, true);
      return await projects.createProject(
        { name: fileName.replace(/\.zip$/i, ''), source: 'zip' },
        (project) => this.extractZip(pickedPath, project, cancellation),
      );
    } finally {
      await removeIfPresent(device.files, pickedPath);
    }
  }

  private async extractZip(pickedPath: string, project: Project, cancellation: Cancellation): Promise<void> {
    const { device, files, engine } = this.dependencies;
    await device.files.createDirectory(project.rootPath + TEMPORARY_DIRECTORY);
    await device.files.move(pickedPath, project.rootPath + ARCHIVE_PATH);
    const volume = await files.openVolume(project.rootPath);
    await withArchiveProgram(
      engine.createSpawn(project),
      { cancellation, reportProgress: (progress) => this.showProgress(describeArchiveProgress(progress)) },
      (program) => program.extractArchive(ARCHIVE_PATH),
    );
    await volume.applyOperation({ type: 'remove', path: ARCHIVE_PATH, isRecursive: false }, 'import');
  }

  private showProgress(progress: TransferProgress): void {
    const state = this.store.getState();
    if (state.status === 'copying') this.store.setState({ ...state, progress }, true);
  }
}
