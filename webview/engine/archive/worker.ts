// The worker that hashes files, and reads and writes ZIP archives. It runs until the app kills it.
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { configure } from '@zip.js/zip.js/lib/zip-core-native.js';
import type { ArchiveAppFunctions, ArchiveFunctions } from '../../../src/protocol/archive';
import { MAX_WHOLE_FILE_BYTES } from '../../../src/protocol/files';
import { PathFileSystem } from '../files/path-file-system';
import { serveCalls } from '../process/serve-calls';
import { type ProcessContext, serveProgram } from '../process/serve-program';
import { createArchive } from './create-archive';
import { extractArchive } from './extract-archive';
import { ProgressReporter } from './progress-reporter';
import { RangeReader } from './range-reader';

function hashFile(reader: RangeReader): string {
  const hash = sha256.create();
  for (let offset = 0; offset < reader.size; offset += MAX_WHOLE_FILE_BYTES) {
    hash.update(reader.readBytes(offset, MAX_WHOLE_FILE_BYTES));
  }
  return bytesToHex(hash.digest());
}

function serveArchiveCalls(context: ProcessContext): Promise<never> {
  const { host } = context;
  const files = new PathFileSystem(context.files);
  const openFile = (path: string): RangeReader =>
    new RangeReader(host, path, files.getEntry(path).status.size);
  const progress = new ProgressReporter((state) => void app.reportProgress(state));

  const functions: ArchiveFunctions = {
    hashFile: (path) => hashFile(openFile(path)),
    extractArchive: (archivePath) => extractArchive(openFile(archivePath), host, progress),
    createArchive: (rootName, options) =>
      createArchive({ files, rootName, options, progress, appendOutput: app.appendOutput }),
  };
  const app = serveCalls<ArchiveAppFunctions>(context, functions);
  return new Promise(() => undefined);
}

configure({ useWebWorkers: false });
serveProgram(async () => serveArchiveCalls);
