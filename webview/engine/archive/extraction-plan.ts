import type { Entry } from '@zip.js/zip.js/lib/zip-core-native.js';
import { ArchiveError, MAX_UNPACKED_BYTES } from '../../../src/protocol/archive';
import { DEFAULT_DIRECTORY_MODE, DEFAULT_FILE_MODE } from '../../../src/protocol/files';
import { getParentPath, isPathSegment, isWithin, splitPath } from '../../../src/protocol/paths';
import { COMPRESSION_METHODS } from './zip-format';

export interface PlannedEntry {
  /** Relative to the project directory. */
  path: string;
  /** Absent when the default mode applies. */
  mode?: number;
  entry: Entry;
}

const MAX_NAME_BYTES = 255;
const MAX_LINK_TARGET_BYTES = 4096;
const ABSOLUTE_PATH_PATTERN = /^([a-z]:)?\//i;
/** What macOS adds beside the compressed directory. */
const FINDER_METADATA_PATHS = ['__MACOSX', '.DS_Store'];

/** Plans the import of a project. */
export function planExtraction(entries: Entry[], isVerbatim: boolean): PlannedEntry[] {
  return removeWrapperDirectory(planEntries(entries, isVerbatim));
}

/**
 * Decides where each entry goes, and throws `ArchiveError` for whatever is known to be wrong before a file is written.
 * With `isVerbatim`, for the app's own exports, names and modes are not normalised.
 */
export function planEntries(entries: Entry[], isVerbatim: boolean): PlannedEntry[] {
  entries.forEach(assertReadable);
  const unpackedBytes = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
  if (unpackedBytes > MAX_UNPACKED_BYTES) throw new ArchiveError('unpackedTooLarge');

  // Of two entries with one path the later wins, as it does with `unzip -o`.
  const entriesByPath = new Map<string, PlannedEntry>();
  for (const entry of isVerbatim ? entries : entries.map(markWindowsDirectory)) {
    const path = getSafePath(entry.filename, isVerbatim);
    if (path === '' || FINDER_METADATA_PATHS.some((metadataPath) => isWithin(path, metadataPath))) continue;
    entriesByPath.set(path, { path, mode: getMode(entry, isVerbatim), entry });
  }
  assertNoConflict(entriesByPath);
  return [...entriesByPath.values()];
}

function assertReadable({ filename, encrypted, compressionMethod, symlink, uncompressedSize }: Entry): void {
  if (encrypted) throw new ArchiveError('encrypted', filename);
  if (!Object.values<number>(COMPRESSION_METHODS).includes(compressionMethod)) {
    throw new ArchiveError('unsupportedCompression', filename);
  }
  if (symlink && uncompressedSize > MAX_LINK_TARGET_BYTES) throw new ArchiveError('damaged', filename);
}

/** zip.js takes a name that ends in a backslash for that of a file. */
function markWindowsDirectory(entry: Entry): Entry {
  return entry.filename.endsWith('\\') ? { ...entry, directory: true } : entry;
}

function getSafePath(entryName: string, isVerbatim: boolean): string {
  // Some Windows programs write backslashes, and macOS decomposes accented letters.
  const name = isVerbatim ? entryName : entryName.replaceAll('\\', '/').normalize('NFC');
  const segments = splitPath(name).filter((segment) => segment !== '.');
  if (ABSOLUTE_PATH_PATTERN.test(name) || !segments.every(isPathSegment)) {
    throw new ArchiveError('unsafePath', entryName);
  }
  if (segments.some(isNameTooLong)) throw new ArchiveError('nameTooLong', entryName);
  return segments.join('/');
}

/** One UTF-16 code unit takes at most three bytes, so most names need no encoding. */
function isNameTooLong(name: string): boolean {
  return 3 * name.length > MAX_NAME_BYTES && new TextEncoder().encode(name).length > MAX_NAME_BYTES;
}

/** From another computer's mode only the executable bit matters, as in Git. Each other mode would cost a row. */
function getMode({ unixMode, directory, symlink }: Entry, isVerbatim: boolean): number | undefined {
  if (unixMode === undefined || symlink) return undefined;
  if (!isVerbatim) return !directory && unixMode & 0o100 ? 0o755 : undefined;
  const mode = unixMode & 0o7777;
  return mode === (directory ? DEFAULT_DIRECTORY_MODE : DEFAULT_FILE_MODE) ? undefined : mode;
}

/** No entry may lie below a file or a symlink. */
function assertNoConflict(entriesByPath: Map<string, PlannedEntry>): void {
  for (const { path, entry } of entriesByPath.values()) {
    for (let parentPath = getParentPath(path); parentPath !== ''; parentPath = getParentPath(parentPath)) {
      if (entriesByPath.get(parentPath)?.entry.directory === false) {
        throw new ArchiveError('conflictingPath', entry.filename);
      }
    }
  }
}

/** GitHub, Finder and the app's export put the project in one directory. */
function removeWrapperDirectory(plan: PlannedEntry[]): PlannedEntry[] {
  const [wrapperName = ''] = splitPath(plan[0]?.path ?? '');
  const isWrapped = plan.every(({ path, entry }) =>
    path === wrapperName ? entry.directory : isWithin(path, wrapperName),
  );
  if (!isWrapped || wrapperName === '.git') return plan;
  return plan
    .filter(({ path }) => path !== wrapperName)
    .map((plannedEntry) => ({ ...plannedEntry, path: plannedEntry.path.slice(wrapperName.length + 1) }));
}
