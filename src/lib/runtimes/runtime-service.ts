import { createStore } from 'zustand/vanilla';
import { BUNDLED_RUNTIME_VERSION, isAssetName } from '../../protocol/assets';
import type { Base64 } from '../../protocol/files';
import { getRuntimeFileNames, ICU_DATA_VERSION } from '../../protocol/runtimes';
import { TaskQueue } from '../async/task-queue';
import type { AppDatabase } from '../database/app-database';
import { RuntimeMissingError } from '../engine/errors';
import { ignoreFullDisk } from '../errors/full-disk';
import type { Device } from '../platform/platform';
import type { SettingsService } from '../settings/settings-service';
import { isRuntimeUsable, KNOWN_VERSIONS, type Runtime } from './runtime';
import { removeUnusedRuntimeFiles, storeRuntimeFiles } from './runtime-storage';
import { replaceRuntimes, selectRuntimes } from './runtime-table';

type RuntimesUpdate = (runtimes: Runtime[]) => Runtime[];
type RuntimeDevice = Pick<Device, 'assets' | 'files' | 'runtimeSources'>;

interface RuntimesState {
  /** Newest first. */
  runtimes: Runtime[];
  /** The PHP versions that can run now. */
  installedVersions: string[];
  /** One of `installedVersions`, whatever the setting says. */
  defaultVersion: string;
}

/** Knows the state of each runtime, and reads its files, whether the build ships it or the user has downloaded it. */
export class RuntimeService {
  readonly store = createStore<RuntimesState>(() => ({
    runtimes: [],
    installedVersions: [],
    defaultVersion: BUNDLED_RUNTIME_VERSION,
  }));
  private readonly updateQueue = new TaskQueue();
  /** Keeps one installation or deletion from removing the files of another, which has no row yet. */
  private readonly fileQueue = new TaskQueue();

  private constructor(
    private readonly device: RuntimeDevice,
    private readonly database: AppDatabase,
    private readonly settings: SettingsService,
  ) {
    settings.store.subscribe(() => this.publishRuntimes(this.store.getState().runtimes));
  }

  /** The build decides what is bundled, and a download that a kill has interrupted has failed. */
  static async load(
    device: RuntimeDevice,
    database: AppDatabase,
    settings: SettingsService,
  ): Promise<RuntimeService> {
    const bundledVersions = [BUNDLED_RUNTIME_VERSION, ...device.runtimeSources.extraVersions];
    const storedRuntimes = (await selectRuntimes(database)).filter(
      ({ version, state }) => state !== 'bundled' && !bundledVersions.includes(version),
    );
    const service = new RuntimeService(device, database, settings);
    await service.updateDerivedState(() => [
      ...bundledVersions.map((version): Runtime => ({
        version,
        state: 'bundled',
        sizeBytes: 0,
        installPath: null,
      })),
      ...storedRuntimes.map((runtime): Runtime =>
        runtime.state === 'downloading' ? { ...runtime, state: 'failed' } : runtime,
      ),
    ]);
    await service.removeUnusedFiles();
    return service;
  }

  findRuntime(version: string): Runtime | undefined {
    return this.store.getState().runtimes.find((runtime) => runtime.version === version);
  }

  isInstalled(version: string): boolean {
    const runtime = this.findRuntime(version);
    return runtime !== undefined && isRuntimeUsable(runtime);
  }

  async hasExtension(version: string, name: 'intl' | 'xdebug'): Promise<boolean> {
    const installPath = this.findRuntime(version)?.installPath;
    return installPath ? this.device.files.exists(`${installPath}/${name}.so`) : this.isInstalled(version);
  }

  async readFile(version: string, fileName: string): Promise<Base64> {
    const { assets, files } = this.device;
    if (!this.isInstalled(version)) throw new RuntimeMissingError(version);
    if (!getRuntimeFileNames(version).includes(fileName)) {
      throw new Error(`Runtime ${version} has no file named ${fileName}`);
    }
    if (version === BUNDLED_RUNTIME_VERSION && isAssetName(fileName)) return assets.readAsset(fileName);
    const installPath = this.findRuntime(version)?.installPath;
    return installPath
      ? files.readFile(`${installPath}/${fileName}`)
      : assets.readExtraRuntimeFile(version, fileName);
  }

  /** Replaces what can be downloaded. A runtime that is usable or downloading stays as it is. */
  offerDownloads(downloads: Pick<Runtime, 'version' | 'sizeBytes'>[]): Promise<void> {
    return this.updateDerivedState((runtimes) => {
      const keptRuntimes = runtimes.filter(
        (runtime) => isRuntimeUsable(runtime) || runtime.state === 'downloading',
      );
      const offeredRuntimes = downloads
        .filter(({ version }) => !keptRuntimes.some((runtime) => runtime.version === version))
        .map(({ version, sizeBytes }): Runtime => {
          const state = this.findRuntime(version)?.state ?? 'available';
          return { version, state, sizeBytes, installPath: null };
        });
      return [...keptRuntimes, ...offeredRuntimes];
    });
  }

  setDownloadState(version: string, state: 'available' | 'downloading' | 'failed'): Promise<void> {
    return this.updateDerivedState(changeRuntime(version, { state }));
  }

  /** `sourcePath` is the directory of the unpacked files in the `FileStore`. */
  installRuntime(version: string, sourcePath: string): Promise<void> {
    const installation = this.fileQueue.enqueue(async () => {
      const storedFiles = await storeRuntimeFiles(this.device.files, version, sourcePath);
      await this.updateRuntimes(changeRuntime(version, { state: 'installed', ...storedFiles }));
    });
    return installation.finally(() => this.removeUnusedFiles());
  }

  /** The row goes first, so that a kill never leaves an installed runtime without its files. */
  async deleteRuntime(version: string): Promise<void> {
    const installPath = this.findRuntime(version)?.installPath;
    if (!installPath) throw new Error(`Runtime ${version} was not downloaded, so it cannot be deleted`);
    if (this.store.getState().defaultVersion === version) {
      await this.settings.updateSettings({ defaultRuntime: BUNDLED_RUNTIME_VERSION });
    }
    await this.updateRuntimes((runtimes) => runtimes.filter((runtime) => runtime.version !== version));
    await this.removeUnusedFiles();
  }

  private removeUnusedFiles(): Promise<void> {
    return this.fileQueue.enqueue(() =>
      removeUnusedRuntimeFiles(this.device.files, this.store.getState().runtimes),
    );
  }

  /** For what the next launch or manifest yields again. It takes effect even when a full disk cannot store it. */
  private updateDerivedState(update: RuntimesUpdate): Promise<void> {
    return this.updateRuntimes(update, ignoreFullDisk);
  }

  private updateRuntimes(
    update: RuntimesUpdate,
    handleStorageError?: (error: unknown) => void,
  ): Promise<void> {
    return this.updateQueue.enqueue(async () => {
      const runtimes = update(this.store.getState().runtimes);
      await replaceRuntimes(this.database, runtimes).catch(handleStorageError);
      this.publishRuntimes(runtimes);
    });
  }

  private publishRuntimes(unsortedRuntimes: Runtime[]): void {
    const runtimes = KNOWN_VERSIONS.flatMap((version) =>
      unsortedRuntimes.filter((runtime) => runtime.version === version),
    );
    const installedVersions = runtimes
      .filter((runtime) => isRuntimeUsable(runtime) && runtime.version !== ICU_DATA_VERSION)
      .map(({ version }) => version);
    const { defaultRuntime } = this.settings.store.getState();
    const defaultVersion = installedVersions.includes(defaultRuntime)
      ? defaultRuntime
      : BUNDLED_RUNTIME_VERSION;
    this.store.setState({ runtimes, installedVersions, defaultVersion });
  }
}

function changeRuntime(version: string, changes: Partial<Runtime>): RuntimesUpdate {
  return (runtimes) =>
    runtimes.map((runtime) => (runtime.version === version ? { ...runtime, ...changes } : runtime));
}
