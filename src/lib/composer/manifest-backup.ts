import type { Base64 } from '../../protocol/files';
import { applyWrite } from '../files/apply-write';
import type { Volume } from '../files/volume';
import { INSTALLED_FILE_SUFFIX, LOCK_FILE, MANIFEST_FILE, MAX_MANIFEST_BYTES } from './composer-project';

export interface ManifestBackup {
  stopWatching(): { hasInstalledPackages: boolean };
  /** Undoes what processes have done to the manifests. One that the user has saved since is left as it is. */
  restoreManifests(): Promise<void>;
}

const WRITER_ID = 'composer';

/** Remembers the composer.json and composer.lock of `directory`, and watches who changes them. */
export async function backUpManifests(volume: Volume, directory: string): Promise<ManifestBackup> {
  const contentsByPath = new Map<string, Base64 | undefined>();
  for (const path of [`${directory}/${MANIFEST_FILE}`, `${directory}/${LOCK_FILE}`]) {
    const status = await volume.getStatus(path);
    contentsByPath.set(path, status && (await volume.readFile(path, MAX_MANIFEST_BYTES)));
  }

  const changedPaths = new Set<string>();
  let hasInstalledPackages = false;
  const unsubscribe = volume.subscribe((records) => {
    for (const { path, writerId } of records) {
      hasInstalledPackages ||= path.endsWith(INSTALLED_FILE_SUFFIX);
      if (typeof writerId !== 'number') contentsByPath.delete(path);
      else if (contentsByPath.has(path)) changedPaths.add(path);
    }
  });

  return {
    stopWatching: () => {
      unsubscribe();
      return { hasInstalledPackages };
    },
    restoreManifests: async () => {
      for (const [path, data] of [...contentsByPath]) {
        if (!changedPaths.has(path)) continue;
        await applyWrite(
          volume,
          data === undefined
            ? { type: 'remove', path, isRecursive: false }
            : { type: 'replaceFile', path, data },
          WRITER_ID,
        );
      }
    },
  };
}
