import { createStore } from 'zustand/vanilla';
import { Cancellation, CancelledError } from '../async/cancellation';
import { OfflineError } from '../platform/offline-error';
import { DownloadError } from './download-error';
import { type DownloadDependencies, type DownloadProgress, installDownload } from './install-download';
import { fetchManifestEntries, type ManifestEntry } from './runtime-manifest';

export type ManifestState = { status: 'loading' | 'loaded' } | { status: 'failed'; error: unknown };

export interface ActiveDownload {
  status: 'active';
  /** Absent until the first data arrives. */
  progress?: DownloadProgress;
  cancel: () => void;
}

export type DownloadAttempt = ActiveDownload | { status: 'failed'; error: unknown };

interface DownloadsState {
  manifest: ManifestState;
  /** By version. */
  attempts: Partial<Record<string, DownloadAttempt>>;
}

/** Takes runtimes from the owner's manifest through available → downloading → installed or failed. */
export class RuntimeDownloader {
  readonly store = createStore<DownloadsState>(() => ({ manifest: { status: 'loading' }, attempts: {} }));

  constructor(private readonly dependencies: DownloadDependencies) {}

  /** Never rejects: the store holds the outcome. */
  readonly refreshManifest = async (): Promise<void> => {
    this.store.setState({ manifest: { status: 'loading' } });
    try {
      await this.loadManifest(new Cancellation());
    } catch (error) {
      this.store.setState({ manifest: { status: 'failed', error } });
    }
  };

  /** Resolves to false when the user cancels. Then, and when the network is down, the runtime's state is unchanged. */
  async downloadRuntime(version: string): Promise<boolean> {
    if (this.store.getState().attempts[version]?.status === 'active') return false;
    if (this.dependencies.runtimes.isInstalled(version)) return true;

    const cancellation = new Cancellation();
    const onProgress = (progress?: DownloadProgress): void =>
      this.setAttempt(version, { status: 'active', progress, cancel: cancellation.cancel });
    onProgress();
    try {
      // The owner may have replaced the archive, and so its hash, since the list was shown.
      const entry = (await this.loadManifest(cancellation)).find(
        (candidate) => candidate.version === version,
      );
      if (!entry) throw new DownloadError('notOffered', `The manifest does not list ${version}`);
      await this.trackState(version, () =>
        installDownload(this.dependencies, { entry, cancellation, onProgress }),
      );
      this.setAttempt(version, undefined);
      return true;
    } catch (error) {
      this.setAttempt(version, isAbandoned(error) ? undefined : { status: 'failed', error });
      if (error instanceof CancelledError) return false;
      throw error;
    }
  }

  private async trackState(version: string, runDownload: () => Promise<void>): Promise<void> {
    const { runtimes } = this.dependencies;
    const previousState = runtimes.findRuntime(version)?.state === 'failed' ? 'failed' : 'available';
    await runtimes.setDownloadState(version, 'downloading');
    try {
      await runDownload();
    } catch (error) {
      await runtimes.setDownloadState(version, isAbandoned(error) ? previousState : 'failed');
      throw error;
    }
  }

  private async loadManifest(cancellation: Cancellation): Promise<ManifestEntry[]> {
    const { device, runtimes } = this.dependencies;
    const { manifestUrl } = device.runtimeSources;
    if (!manifestUrl) throw new DownloadError('noManifestUrl', 'EXPO_PUBLIC_RUNTIME_MANIFEST_URL is not set');
    const entries = await fetchManifestEntries(device.network, manifestUrl, cancellation);
    await runtimes.offerDownloads(entries);
    this.store.setState({ manifest: { status: 'loaded' } });
    return entries;
  }

  private setAttempt(version: string, attempt: DownloadAttempt | undefined): void {
    this.store.setState(({ attempts }) => ({ attempts: { ...attempts, [version]: attempt } }));
  }
}

/** Whether the download ended for a reason that says nothing about the runtime or its server. */
function isAbandoned(error: unknown): boolean {
  return error instanceof CancelledError || error instanceof OfflineError;
}
