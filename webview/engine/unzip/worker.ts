// `unzip`, which Composer prefers to PHP's zip extension. That extension loses executable bits and symlinks, and it
// sets the time of every file, which costs a database row each.
import { configure } from '@zip.js/zip.js/lib/zip-core-native.js';
import { STDERR_HANDLE } from '../../../src/protocol/engine';
import { FileError } from '../../../src/protocol/files';
import { resolvePath, splitPath } from '../../../src/protocol/paths';
import { readPlan, writeEntries } from '../archive/extract-archive';
import { planEntries } from '../archive/extraction-plan';
import { RangeReader } from '../archive/range-reader';
import { getEntryPath } from '../files/entry';
import { PathFileSystem } from '../files/path-file-system';
import { AsyncStreams } from '../process/async-streams';
import { type ProcessContext, serveProgram } from '../process/serve-program';

const USAGE = 'usage: unzip [-q] <archive> [-d <directory>]';

/** Never overwrites: it refuses an archive whose top-level names exist in the directory. */
async function extractArchive({
  description: { command, cwd },
  host,
  files: entries,
}: ProcessContext): Promise<void> {
  const operands = command.slice(1).filter((argument) => !/^-q+$/.test(argument));
  const optionIndex = operands.indexOf('-d');
  const directoryOperand = optionIndex < 0 ? '.' : operands.splice(optionIndex, 2)[1];
  const [archiveOperand, ...otherOperands] = operands;
  if (!archiveOperand || !directoryOperand || otherOperands.length > 0) throw new Error(USAGE);

  const files = new PathFileSystem(entries);
  const archivePath = resolvePath(cwd, archiveOperand);
  const directoryPath = resolvePath(cwd, directoryOperand);
  entries.lookUpAhead([archivePath, directoryPath]);
  const archive = files.getEntry(archivePath);
  const reader = new RangeReader(host, getEntryPath(archive), archive.status.size);
  const plan = await readPlan(reader, planEntries);

  const directory = getEntryPath(files.createDirectory(directoryPath));
  for (const name of new Set(plan.map(({ path }) => splitPath(path)[0]))) {
    const path = `${directory}/${name}`;
    if (files.findEntry(path, { followsLink: false })) throw new FileError('EEXIST', path);
  }
  await writeEntries(plan, directory, reader, host);
}

async function runUnzip(context: ProcessContext): Promise<number> {
  try {
    await extractArchive(context);
    return 0;
  } catch (error) {
    if (!(error instanceof Error)) throw error;
    await new AsyncStreams(context.streams).writeBytes(
      STDERR_HANDLE,
      new TextEncoder().encode(`unzip: ${error.message}\n`),
    );
    return 1;
  }
}

configure({ useWebWorkers: false });
serveProgram(async () => runUnzip);
