// The files of the downloaded runtimes. A directory counts only while an installed runtime has it as `installPath`.
import { RUNTIMES_DIRECTORY } from '../../protocol/runtimes';
import type { FileStore } from '../platform/file-store';
import type { Runtime } from './runtime';

/** Moves the unpacked files at `sourcePath` to the directory of `version`. */
export async function storeRuntimeFiles(
  store: FileStore,
  version: string,
  sourcePath: string,
): Promise<Pick<Runtime, 'installPath' | 'sizeBytes'>> {
  const entries = await store.listDirectory(sourcePath);
  const statuses = await store.getFileStatuses(
    entries.flatMap(({ name, isDirectory }) => (isDirectory ? [] : `${sourcePath}/${name}`)),
  );
  const installPath = `${RUNTIMES_DIRECTORY}/${version}`;
  await store.createDirectory(RUNTIMES_DIRECTORY);
  await store.move(sourcePath, installPath);
  return { installPath, sizeBytes: statuses.reduce((sum, { size }) => sum + size, 0) };
}

export async function removeUnusedRuntimeFiles(store: FileStore, runtimes: Runtime[]): Promise<void> {
  if (!(await store.exists(RUNTIMES_DIRECTORY))) return;
  for (const { name } of await store.listDirectory(RUNTIMES_DIRECTORY)) {
    const path = `${RUNTIMES_DIRECTORY}/${name}`;
    if (!runtimes.some(({ installPath }) => installPath === path)) await store.remove(path);
  }
}
