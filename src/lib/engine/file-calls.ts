import { type Base64, type DirectoryListing, MAX_WHOLE_FILE_BYTES } from '../../protocol/files';
import type { GatewayCall } from '../../protocol/gateway';
import { getBaseName, getParentPath } from '../../protocol/paths';
import { ignoreFileError } from '../files/errors';
import type { Volume } from '../files/volume';

export type FileCall = Exclude<GatewayCall, { method: 'poll' | 'acquireLock' }>;

export interface CallResult {
  result: object;
  blobs: Base64[];
}

/** A look-up in a larger directory returns one entry, so that its cost does not grow with the directory. */
const MAX_LOOKUP_ENTRY_COUNT = 500;
const MAX_PREFETCHED_ENTRY_COUNT = 2000;

/** Answers the gateway calls that read from `volume`. */
export async function answerFileCall(volume: Volume, { method, parameters }: FileCall): Promise<CallResult> {
  switch (method) {
    case 'synchronize':
      return { result: {}, blobs: [] };
    case 'lookUp':
      return { result: { listings: await lookUpPaths(volume, parameters.paths) }, blobs: [] };
    case 'getReadHistory':
      return { result: { paths: await volume.readHistory.getPaths(parameters.firstPath) }, blobs: [] };
    case 'list': {
      const { path, isRecursive, prefetchPaths = [] } = parameters;
      const listings = isRecursive
        ? await listSubtrees(volume, path, prefetchPaths)
        : [await volume.listDirectory(path)];
      return { result: { listings }, blobs: [] };
    }
    case 'readFiles':
      return readFiles(volume, parameters.path, parameters.prefetchPaths);
    case 'readRange': {
      const { path, offset, length } = parameters;
      return {
        result: {},
        blobs: [await volume.readRange(path, offset, Math.min(length, MAX_WHOLE_FILE_BYTES))],
      };
    }
  }
}

async function lookUpPaths(volume: Volume, paths: string[]): Promise<DirectoryListing[]> {
  const listings: DirectoryListing[] = [];
  const listedPaths = new Set<string>();
  for (const path of paths) {
    if (listedPaths.has(getParentPath(path))) continue;
    const listing = await lookUpPath(volume, path).catch(ignoreFileError);
    if (listing) listings.push(listing);
    if (listing?.isComplete) listedPaths.add(listing.path);
  }
  return listings;
}

async function lookUpPath(volume: Volume, path: string): Promise<DirectoryListing> {
  const directoryPath = getParentPath(path);
  if ((await volume.countEntries(directoryPath)) <= MAX_LOOKUP_ENTRY_COUNT) {
    return volume.listDirectory(directoryPath);
  }
  const status = await volume.getStatus(path);
  return { path: directoryPath, entries: status ? [[getBaseName(path), status]] : [], isComplete: false };
}

/** Lists `path`, then as many of its descendants and of the other subtrees as the budget allows, breadth first. */
async function listSubtrees(
  volume: Volume,
  path: string,
  prefetchPaths: string[],
): Promise<DirectoryListing[]> {
  const firstListing = await volume.listDirectory(path);
  const listings = [firstListing];
  let remainingEntryCount = MAX_PREFETCHED_ENTRY_COUNT;
  for (const pendingPaths of [getSubdirectoryPaths(firstListing), ...prefetchPaths.map((root) => [root])]) {
    for (const directoryPath of pendingPaths) {
      if (remainingEntryCount <= 0) return listings;
      const listing = await volume.listDirectory(directoryPath).catch(ignoreFileError);
      if (!listing) continue;
      listings.push(listing);
      remainingEntryCount -= listing.entries.length + 1;
      if (remainingEntryCount > 0) pendingPaths.push(...getSubdirectoryPaths(listing));
    }
  }
  return listings;
}

function getSubdirectoryPaths({ path, entries }: DirectoryListing): string[] {
  return entries.flatMap(([name, { type }]) => (type === 'directory' ? [`${path}/${name}`] : []));
}

async function readFiles(volume: Volume, path: string, prefetchPaths: string[]): Promise<CallResult> {
  const readPaths = [path];
  const blobs = [await volume.readFile(path, MAX_WHOLE_FILE_BYTES)];
  for (const prefetchPath of prefetchPaths) {
    const data = await volume.readFile(prefetchPath, MAX_WHOLE_FILE_BYTES).catch(ignoreFileError);
    if (data === undefined) continue;
    readPaths.push(prefetchPath);
    blobs.push(data);
  }
  return { result: { readPaths }, blobs };
}
