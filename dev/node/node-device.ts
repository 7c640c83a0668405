import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { version } from '../../package.json';
import { getExtraRuntimePath } from '../../scripts/assets/locations';
import { adaptFetch } from '../../src/lib/platform/fetch-adapter';
import type { AppActivity, Device } from '../../src/lib/platform/platform';
import { readNodeAsset } from './node-assets';
import { type NodeSqlConnection, openNodeDatabase } from './node-database';
import { createNodeFileStore } from './node-file-store';
import { createNodeSecretStore } from './node-secret-store';
import { createNodeSockets } from './node-sockets';

export interface NodeDevice extends Device {
  /** The directory behind `files`. */
  filesDirectory: string;
  /** Acts as if the user had left the app or returned to it. */
  setActivity(activity: AppActivity): void;
  closeDatabase(): void;
}

/** A device without a screen, whose storage is `dataDirectory`. */
export function createNodeDevice(dataDirectory: string): NodeDevice {
  const filesDirectory = path.join(dataDirectory, 'files');
  const activityListeners = new Set<(activity: AppActivity) => void>();
  let connection: NodeSqlConnection | undefined;
  const rejectInteraction = (): Promise<never> =>
    Promise.reject(new Error('A Node device has no user interface'));

  return {
    appVersion: version,
    runtimeSources: { extraVersions: [] },
    assets: {
      readAsset: readNodeAsset,
      readExtraRuntimeFile: (runtimeVersion, fileName) =>
        readFile(getExtraRuntimePath(runtimeVersion, fileName), 'base64'),
    },
    files: createNodeFileStore(filesDirectory),
    filesDirectory,
    sockets: createNodeSockets(),
    secrets: createNodeSecretStore(path.join(dataDirectory, 'secrets')),
    network: { isOnline: async () => true, fetch: adaptFetch((url, options) => fetch(url, options)) },
    pickers: { pickFile: rejectInteraction, pickDirectory: rejectInteraction },
    openDatabase: async () => (connection ??= openNodeDatabase(path.join(dataDirectory, 'howdah.db'))),
    closeDatabase: () => {
      connection?.close();
      connection = undefined;
    },
    createUuid: () => randomUUID(),
    shareFile: rejectInteraction,
    copyText: rejectInteraction,
    playSuccessHaptic: () => Promise.resolve(),
    subscribeToActivity: (listener) => {
      activityListeners.add(listener);
      return () => activityListeners.delete(listener);
    },
    setActivity: (activity) => activityListeners.forEach((listener) => listener(activity)),
  };
}
