import { existsSync, readdirSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import type { NodeDevice } from '../../dev/node/node-device';
import { createDeferred } from '../../src/lib/async/deferred';

/** A call that changes a file, or the commit of a database transaction that has changed a row. */
interface StorageWrite {
  /** Negative for a write that frees space. */
  blockCount: number;
  applyWhole: () => Promise<void>;
  /** Absent for an atomic write. */
  applyPart?: (fraction: number) => unknown;
}

const BLOCK_BYTES = 4096;
const COMMIT_BLOCK_COUNT = 2;

/**
 * Wraps the files and the database of `realDevice`. A position counts writes from the call that sets it: at 3.25, three
 * writes and a quarter of the fourth are stored.
 */
export function createFaultyStorage(realDevice: NodeDevice) {
  const kill = createDeferred();
  let fault: { type: 'kill' | 'fullDisk'; position: number } | undefined;
  let writeCount = 0;
  let freeBlockCount = Infinity;
  let isKilled = false;

  function killApp() {
    isKilled = true;
    kill.resolve();
  }

  async function applyWrite({ blockCount, applyWhole, applyPart }: StorageWrite) {
    const storedFraction = (fault?.position ?? Infinity) - writeCount++;
    if (!isKilled && storedFraction < 1 && fault.type === 'kill') {
      killApp();
      await applyPart?.(storedFraction);
    }
    if (isKilled) return createDeferred().promise;
    if (storedFraction < 1) {
      fault = undefined;
      freeBlockCount = 0;
    }
    if (blockCount > freeBlockCount) {
      await applyPart?.(storedFraction < 1 ? storedFraction : 0);
      throw new Error('ENOSPC: no space left on device');
    }
    freeBlockCount -= blockCount;
    return applyWhole();
  }

  /** After a kill no call settles, so the app can neither write nor run its error handling. */
  function stopAfterKill<Methods extends object>(methods: Methods) {
    const entries = Object.entries(methods).map(([name, method]) => [
      name,
      (...values) => (isKilled ? createDeferred().promise : method(...values)),
    ]);
    return Object.fromEntries(entries) as Methods;
  }

  const device: NodeDevice = {
    ...realDevice,
    files: stopAfterKill(interceptFileWrites(realDevice, applyWrite)),
    openDatabase: async () => stopAfterKill(await interceptCommits(realDevice, applyWrite)),
  };
  return {
    device,
    killed: kill.promise,
    killApp,
    getWriteCount: () => writeCount,
    killAtPosition: (position: number) => (fault = { type: 'kill', position: writeCount + position }),
    fillDisk: (position = 0) => (fault = { type: 'fullDisk', position: writeCount + position }),
    freeDisk: () => {
      fault = undefined;
      freeBlockCount = Infinity;
    },
  };
}

function interceptFileWrites({ files, filesDirectory }: NodeDevice, applyWrite) {
  const writeData = (data: string, storeData: (data: string) => Promise<void>) => {
    const bytes = Buffer.from(data, 'base64');
    return applyWrite({
      blockCount: countBlocks(bytes.length),
      applyWhole: () => storeData(data),
      applyPart: (fraction) => storeData(bytes.toString('base64', 0, Math.floor(fraction * bytes.length))),
    });
  };
  return {
    ...files,
    writeFile: (filePath, data) => writeData(data, (part) => files.writeFile(filePath, part)),
    appendFile: (filePath, data) => writeData(data, (part) => files.appendFile(filePath, part)),
    writeRange: (filePath, offset, data) =>
      writeData(data, (part) => files.writeRange(filePath, offset, part)),
    createDirectory: (directoryPath) =>
      applyWrite({
        blockCount: existsSync(path.join(filesDirectory, directoryPath)) ? 0 : 1,
        applyWhole: () => files.createDirectory(directoryPath),
      }),
    move: (sourcePath, targetPath) =>
      applyWrite({ blockCount: 0, applyWhole: () => files.move(sourcePath, targetPath) }),
    remove: async (entryPath) => {
      const removedPaths = listChildrenFirst(path.join(filesDirectory, entryPath));
      return applyWrite({
        blockCount: -removedPaths.reduce(
          (sum, removedPath) => sum + countBlocks(statSync(removedPath).size),
          0,
        ),
        applyWhole: () => files.remove(entryPath),
        applyPart: (fraction) => {
          for (const removedPath of removedPaths.slice(0, fraction * removedPaths.length))
            rmSync(removedPath, { recursive: true });
        },
      });
    },
  };
}

async function interceptCommits(realDevice: NodeDevice, applyWrite) {
  const { executeScript, query } = await realDevice.openDatabase();
  const countChanges = async () => (await query('SELECT total_changes() AS changeCount', []))[0].changeCount;
  let changeCountAtBegin;
  return {
    query,
    executeScript: async (sql) => {
      if (sql === 'BEGIN') changeCountAtBegin = await countChanges();
      if (sql !== 'COMMIT' || (await countChanges()) === changeCountAtBegin) return executeScript(sql);
      return applyWrite({ blockCount: COMMIT_BLOCK_COUNT, applyWhole: () => executeScript(sql) });
    },
  };
}

function countBlocks(byteCount: number) {
  return Math.ceil(byteCount / BLOCK_BYTES);
}

function listChildrenFirst(entryPath: string): string[] {
  const childNames = statSync(entryPath).isDirectory() ? readdirSync(entryPath) : [];
  return [...childNames.flatMap((name) => listChildrenFirst(path.join(entryPath, name))), entryPath];
}
