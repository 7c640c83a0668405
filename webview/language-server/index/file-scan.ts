import type { FileStatus } from '../../../src/protocol/files';
import { getBaseName, getParentPath } from '../../../src/protocol/paths';
import type { ServerHost } from '../server-host';
import { isExcludedDirectory, isTrackedFile } from './project-paths';

export interface ProjectFile {
  path: string;
  size: number;
  /** Changes when the file does. */
  stamp: string;
}

const MAX_BATCH_BYTES = 256 * 1024;
const MAX_BATCH_FILE_COUNT = 64;

/** Returns the tracked files that are at or below one of `paths`, by path. Symlinks are not followed. */
export async function scanPaths(host: ServerHost, paths: string[]): Promise<Map<string, ProjectFile>> {
  const files = new Map<string, ProjectFile>();
  const listings = new Map<string, Map<string, FileStatus>>();

  async function listEntries(path: string, isRecursive: boolean): Promise<Map<string, FileStatus>> {
    if (!listings.has(path)) {
      listings.set(path, new Map());
      for (const listing of await host.listDirectory(path, isRecursive)) {
        listings.set(listing.path, new Map(listing.entries));
      }
    }
    return listings.get(path) ?? new Map();
  }

  async function visitDirectory(path: string): Promise<void> {
    for (const [name, status] of await listEntries(path, true)) {
      await visitEntry(path === '' ? name : `${path}/${name}`, status);
    }
  }

  async function visitEntry(path: string, status: FileStatus | undefined): Promise<void> {
    if (status?.type === 'directory' && !isExcludedDirectory(path)) await visitDirectory(path);
    if (status?.type === 'file' && isTrackedFile(path)) {
      files.set(path, { path, size: status.size, stamp: `${status.size}:${status.modifiedAtMs}` });
    }
  }

  const pathSet = new Set(paths);
  for (const path of pathSet) {
    const parentPath = getParentPath(path);
    if (path === '') await visitDirectory(path);
    else if (!isExcludedDirectory(parentPath) && !isWithinAny(parentPath, pathSet)) {
      await visitEntry(path, (await listEntries(parentPath, false)).get(getBaseName(path)));
    }
  }
  return files;
}

export function isWithinAny(path: string, ancestorPaths: ReadonlySet<string>): boolean {
  return ancestorPaths.has(path) || (path !== '' && isWithinAny(getParentPath(path), ancestorPaths));
}

/** Splits `files` into groups that are worth one read, and that take only milliseconds to parse. */
export function splitIntoBatches(files: ProjectFile[]): ProjectFile[][] {
  const batches: ProjectFile[][] = [];
  let byteCount = 0;
  for (const file of files) {
    const batch = batches.at(-1);
    byteCount += file.size;
    if (batch && batch.length < MAX_BATCH_FILE_COUNT && byteCount <= MAX_BATCH_BYTES) {
      batch.push(file);
    } else {
      batches.push([file]);
      byteCount = file.size;
    }
  }
  return batches;
}
