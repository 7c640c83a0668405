import { MAX_WHOLE_FILE_BYTES } from '../../../src/protocol/files';
import { BLOCK_BYTES } from './blocks';
import { type Entry, getKnownChildren, walkEntries } from './entry';

interface PrefetchBudget {
  byteCount: number;
  fileCount: number;
}

const SIBLING_BUDGET: PrefetchBudget = { byteCount: 256 * 1024, fileCount: 64 };
export const SCAN_BUDGET: PrefetchBudget = { byteCount: MAX_WHOLE_FILE_BYTES, fileCount: 256 };

export function isUnreadSmallFile({ status, blocks }: Entry): boolean {
  return status.type === 'file' && status.size <= MAX_WHOLE_FILE_BYTES && !blocks;
}

/**
 * Selects the PHP files to fetch along with `entry`. An autoloader that needs one class of a directory usually needs
 * its siblings soon. A program that has enumerated the directory is scanning, and goes on to the next directories.
 */
export function selectPrefetchedFiles(entry: Entry, enumeratedDirectories: WeakSet<Entry>): Entry[] {
  const { parent } = entry;
  if (!parent || !entry.name.endsWith('.php')) return [];
  return enumeratedDirectories.has(parent)
    ? takePhpFiles(walkScanOrder(parent, enumeratedDirectories), entry, SCAN_BUDGET)
    : takePhpFiles(getKnownChildren(parent), entry, SIBLING_BUDGET);
}

/** Selects the directories to list along with `directory`: its siblings, once a scan has entered one of them. */
export function selectPrefetchedDirectories(
  directory: Entry,
  enumeratedDirectories: WeakSet<Entry>,
): Entry[] {
  const siblings = directory.parent ? getKnownChildren(directory.parent) : [];
  if (!siblings.some((sibling) => enumeratedDirectories.has(sibling))) return [];
  return siblings
    .filter((sibling) => sibling !== directory && sibling.status.type === 'directory' && !sibling.isListed)
    .slice(0, SCAN_BUDGET.fileCount);
}

/** Yields the subtree of `directory`, then what follows it in each enumerated ancestor, depth first. */
function* walkScanOrder(directory: Entry, enumeratedDirectories: WeakSet<Entry>): Generator<Entry> {
  yield* walkEntries(directory);
  for (let child = directory; child.parent && enumeratedDirectories.has(child.parent); child = child.parent) {
    const siblings = getKnownChildren(child.parent);
    for (const sibling of siblings.slice(siblings.indexOf(child) + 1)) yield* walkEntries(sibling);
  }
}

function takePhpFiles(candidates: Iterable<Entry>, requestedEntry: Entry, budget: PrefetchBudget): Entry[] {
  const files: Entry[] = [];
  let remainingBytes = budget.byteCount;
  for (const candidate of candidates) {
    const { size } = candidate.status;
    const isUnreadPhpFile = isUnreadSmallFile(candidate) && candidate.name.endsWith('.php');
    if (candidate === requestedEntry || !isUnreadPhpFile || size > BLOCK_BYTES) continue;
    if (size > remainingBytes || files.length === budget.fileCount) break;
    remainingBytes -= size;
    files.push(candidate);
  }
  return files;
}
