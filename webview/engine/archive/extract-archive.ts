import { concatBytes } from '@noble/hashes/utils.js';
import { type Entry, type FileEntry, ZipReader } from '@zip.js/zip.js/lib/zip-core-native.js';
import { ArchiveError, MAX_ARCHIVE_BYTES, MAX_ARCHIVE_ENTRY_COUNT } from '../../../src/protocol/archive';
import { getParentPath, PROJECT_DIRECTORY, resolvePath } from '../../../src/protocol/paths';
import type { HostConnection } from '../process/host-connection';
import { readEntryContent } from './entry-content';
import { planExtraction, type PlannedEntry } from './extraction-plan';
import type { ProgressReporter } from './progress-reporter';
import type { RangeReader } from './range-reader';
import { EXPORT_COMMENT } from './zip-format';

/**
 * The volume is discarded unless this succeeds, and nothing reads it meanwhile. So files are appended in place, without
 * the staging of an atomic replacement, and without a copy in the worker's cache.
 */
export async function extractArchive(
  reader: RangeReader,
  host: HostConnection,
  progress: ProgressReporter,
): Promise<void> {
  const plan = await readPlan(reader, planExtraction);
  progress.startCounting(plan.flatMap(({ entry }) => (entry.directory ? [] : [entry.uncompressedSize])));
  await writeEntries(plan, PROJECT_DIRECTORY, reader, host, progress);
}

/** No path of `plan` may exist in `directory`. The writes bypass the worker's cache, which must not be shared. */
export async function writeEntries(
  plan: PlannedEntry[],
  directory: string,
  reader: RangeReader,
  host: HostConnection,
  progress?: ProgressReporter,
): Promise<void> {
  const directoryPaths = new Set(
    plan.map(({ path, entry }) => (entry.directory ? path : getParentPath(path))),
  );
  for (const path of directoryPaths)
    host.bufferOperation({ type: 'createDirectory', path: resolvePath(directory, path) });

  for (const { path: projectPath, mode, entry } of plan) {
    const path = resolvePath(directory, projectPath);
    if (!entry.directory) {
      if (entry.symlink) {
        host.bufferOperation({
          type: 'createSymlink',
          path,
          linkTarget: await readLinkTarget(reader, entry),
        });
      } else if (entry.uncompressedSize === 0) {
        host.bufferOperation({ type: 'createFile', path });
      } else {
        await readEntryContent(reader, entry, (data) => {
          host.bufferOperation({ type: 'append', path, data });
          progress?.countBytes(data.length);
        });
      }
      progress?.countFile();
    }
    if (mode !== undefined) host.bufferOperation({ type: 'setMetadata', path, mode });
  }
}

export async function readPlan(
  reader: RangeReader,
  createPlan: typeof planExtraction,
): Promise<PlannedEntry[]> {
  if (reader.size > MAX_ARCHIVE_BYTES) throw new ArchiveError('tooLarge');
  // `createPlan` validates the names, after it has normalised them.
  const zipReader = new ZipReader(reader, { filenameValidation: 'tolerant' });
  const entries = await readEntries(zipReader);
  const plan = createPlan(entries, new TextDecoder().decode(zipReader.comment) === EXPORT_COMMENT);
  // In this order the reader's window only moves forward.
  return plan.sort((first, second) => first.entry.offset - second.entry.offset);
}

async function readEntries(zipReader: ZipReader<undefined>): Promise<Entry[]> {
  const entries: Entry[] = [];
  try {
    for await (const entry of zipReader.getEntriesGenerator()) {
      entries.push(entry);
      if (entries.length > MAX_ARCHIVE_ENTRY_COUNT) throw new ArchiveError('tooManyEntries');
    }
  } catch (cause) {
    throw cause instanceof ArchiveError ? cause : new ArchiveError('notZip', '', { cause });
  }
  return entries;
}

async function readLinkTarget(reader: RangeReader, entry: FileEntry): Promise<string> {
  const chunks: Uint8Array[] = [];
  await readEntryContent(reader, entry, (chunk) => chunks.push(chunk));
  return new TextDecoder().decode(concatBytes(...chunks));
}
