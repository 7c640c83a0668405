import { createStore } from 'zustand/vanilla';
import { toVolumePath } from '../../protocol/paths';
import { TaskQueue } from '../async/task-queue';
import { createThrottle } from '../async/throttle';
import { EngineUnavailableError } from '../engine/errors';
import type { Spawn } from '../engine/spawn';
import type { Volume } from '../files/volume';
import type { Finding } from '../problems/problem';
import type { ProblemList } from '../problems/problem-list';
import { ComposerMissingError } from './bundled-composer';
import {
  type ComposerProject,
  INSTALLED_FILE_SUFFIX,
  MANIFEST_FILE,
  readComposerProject,
  readManifestText,
} from './composer-project';
import { COMPOSER_SOURCE, findManifestErrors } from './manifest-check';

export interface ManifestState {
  /** Absent until it has been read. */
  project?: ComposerProject;
  /** Absent until Composer has checked composer.json. */
  errors?: Finding[];
}

const MANIFEST_PATH = toVolumePath(MANIFEST_FILE);
const VENDOR_PATH = toVolumePath('vendor');
const REFRESH_DELAY_MS = 200;

/** Keeps the scripts, the packages and the problems of composer.json current. */
export class ManifestWatcher {
  readonly store = createStore<ManifestState>(() => ({}));
  /** One check at a time, so that an older verdict never replaces a newer one. */
  private readonly checkQueue = new TaskQueue();

  constructor(
    private readonly volume: Volume,
    private readonly spawn: Spawn,
    private readonly problems: ProblemList,
  ) {}

  /** Returns a function that stops watching. */
  watchVolume(reportError: (error: unknown) => void): () => void {
    const loadProject = (): void => void this.loadProject().catch(reportError);
    const loadThrottle = createThrottle(loadProject, REFRESH_DELAY_MS);
    const checkThrottle = createThrottle(
      () => void this.checkManifest().catch(reportError),
      REFRESH_DELAY_MS,
    );
    loadProject();
    return this.volume.subscribe((records) => {
      for (const { path } of records) {
        if (path === MANIFEST_PATH) checkThrottle.schedule();
        if (path === MANIFEST_PATH || path === VENDOR_PATH || path.endsWith(INSTALLED_FILE_SUFFIX))
          loadThrottle.schedule();
      }
    });
  }

  checkManifest(): Promise<void> {
    return this.checkQueue.enqueue(async () => {
      const manifestText = await readManifestText(this.volume);
      try {
        const errors = manifestText === undefined ? [] : await findManifestErrors(this.spawn, manifestText);
        await this.problems.replaceProblems({ source: COMPOSER_SOURCE }, errors);
        this.store.setState({ errors });
      } catch (error) {
        const isShownOnScreen =
          error instanceof ComposerMissingError || error instanceof EngineUnavailableError;
        if (!isShownOnScreen) throw error;
      }
    });
  }

  async loadProject(): Promise<void> {
    this.store.setState({ project: await readComposerProject(this.volume) });
  }
}
