import { concatBytes } from '@noble/hashes/utils.js';
import { Reader, Uint8ArrayReader, ZipWriter } from '@zip.js/zip.js/lib/zip-core-native.js';
import type { ArchiveAppFunctions, ExportOptions } from '../../../src/protocol/archive';
import { FileError } from '../../../src/protocol/files';
import { PROJECT_DIRECTORY, toProjectPath } from '../../../src/protocol/paths';
import { encodeBase64 } from '../../bridge/encode-base64';
import { type Entry, getEntryPath } from '../files/entry';
import type { PathFileSystem } from '../files/path-file-system';
import { FILE_TYPE_BITS } from '../php/abi';
import { MESSAGE_DATA_BYTES } from '../process/host-connection';
import { isExported } from './export-filter';
import type { ProgressReporter } from './progress-reporter';
import { leaveStreamCallback } from './stream-callback';
import { EXPORT_COMMENT } from './zip-format';

interface ExportJob extends Pick<ArchiveAppFunctions, 'appendOutput'> {
  files: PathFileSystem;
  rootName: string;
  options: ExportOptions;
  progress: ProgressReporter;
}

export async function createArchive(job: ExportJob): Promise<void> {
  const { files, rootName, progress } = job;
  const entries = listExportedEntries(job, files.getEntry(PROJECT_DIRECTORY));
  progress.startCounting(entries.flatMap(({ status }) => (status.type === 'file' ? [status.size] : [])));

  const zipWriter = new ZipWriter(createOutputStream(job));
  for (const entry of files.entries.contents.prefetchAhead(entries)) {
    const { type, mode, modifiedAtMs } = entry.status;
    await zipWriter.add(`${rootName}/${getProjectPath(entry)}`, openEntry(job, entry), {
      directory: type === 'directory',
      unixMode: FILE_TYPE_BITS[type] | mode,
      lastModDate: new Date(modifiedAtMs),
    });
    if (type === 'file') progress.countFile();
  }
  await zipWriter.close(new TextEncoder().encode(EXPORT_COMMENT));
}

function getProjectPath(entry: Entry): string {
  return toProjectPath(getEntryPath(entry)) ?? '';
}

function listExportedEntries(job: ExportJob, entry: Entry): Entry[] {
  if (!isExported(getProjectPath(entry), job.options)) return [];
  const children = entry.status.type === 'directory' ? job.files.entries.listChildren(entry) : [];
  return [entry, ...children.flatMap((child) => listExportedEntries(job, child))];
}

function openEntry(job: ExportJob, entry: Entry): Reader<unknown> | undefined {
  const { type, linkTarget } = entry.status;
  if (type === 'symlink') return new Uint8ArrayReader(new TextEncoder().encode(linkTarget));
  return type === 'file' ? new EntryReader(job, entry) : undefined;
}

class EntryReader extends Reader<undefined> {
  constructor(
    private readonly job: ExportJob,
    private readonly entry: Entry,
  ) {
    super();
    this.size = entry.status.size;
  }

  override async readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    await leaveStreamCallback();
    const { job, entry } = this;
    const bytes = new Uint8Array(Math.min(length, this.size - offset));
    job.files.entries.contents.readBytes(entry, offset, bytes);
    // A running process has shortened the file, so `bytes` may end in zeros that it never held.
    if (entry.status.size < this.size) throw new FileError('ESTALE', getEntryPath(entry));
    job.progress.countBytes(bytes.length);
    return bytes;
  }
}

/** Joins the writer's many small chunks into messages, and waits for the app to store each one. */
function createOutputStream({ appendOutput }: ExportJob): WritableStream<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  const flushChunks = async (): Promise<void> => {
    await leaveStreamCallback();
    byteCount = 0;
    return appendOutput(encodeBase64(concatBytes(...chunks.splice(0))));
  };
  return new WritableStream({
    write: async (chunk): Promise<void> => {
      chunks.push(chunk);
      byteCount += chunk.length;
      if (byteCount >= MESSAGE_DATA_BYTES) await flushChunks();
    },
    close: flushChunks,
  });
}
