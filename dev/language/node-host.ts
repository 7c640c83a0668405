import { createHash } from 'node:crypto';
import { existsSync, lstatSync, mkdirSync, readdirSync, readFileSync, statSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { buildBuiltInSymbols } from '../../scripts/assets/built-ins/built-in-symbols';
import { loadParser } from '../../scripts/assets/built-ins/load-parser';
import { runPhpInNode } from '../../scripts/assets/built-ins/node-php';
import { writeAtomically } from '../../scripts/assets/write-atomically';
import { BUNDLED_RUNTIME_VERSION } from '../../src/protocol/assets';
import type { DirectoryListing } from '../../src/protocol/files';
import { decodeEntries } from '../../webview/language-server/index/index-entry';
import type { ServerHost } from '../../webview/language-server/server-host';

/** The `initializationOptions` that the server takes in Node. */
interface NodeHostOptions {
  phpVersion?: string;
  /** Where the index is kept between runs. */
  indexDirectory?: string;
}

/** Serves the project at `rootUri` from the machine's file system. It never writes into the project. */
export function createNodeHost(rootUri: string, initializationOptions: unknown): ServerHost {
  const rootDirectory = fileURLToPath(rootUri);
  const rootHash = createHash('sha256').update(rootDirectory).digest('hex');
  const {
    phpVersion = BUNDLED_RUNTIME_VERSION,
    indexDirectory = path.join(os.tmpdir(), 'howdah-index', rootHash),
  } = (initializationOptions ?? {}) as NodeHostOptions;
  const decoder = new TextDecoder();

  return {
    loadParser,
    loadBuiltIns: () => buildBuiltInSymbols(phpVersion).then(decodeEntries),
    async listDirectory(relativePath) {
      await setImmediate();
      const directory = path.join(rootDirectory, relativePath);
      const isDirectory = existsSync(directory) && statSync(directory).isDirectory();
      return isDirectory ? [{ path: relativePath, entries: listEntries(directory), isComplete: true }] : [];
    },
    async readFiles(paths) {
      await setImmediate();
      return new Map(
        readExistingFiles(rootDirectory, paths).map(([name, bytes]) => [name, decoder.decode(bytes)]),
      );
    },
    readIndexShards: async (names) => new Map(readExistingFiles(indexDirectory, names)),
    async writeIndexShard(name, bytes) {
      mkdirSync(indexDirectory, { recursive: true });
      writeAtomically(path.join(indexDirectory, name), bytes);
    },
    isValidPhp: async (text) => runPhpInNode(phpVersion, ['-l'], text).status === 0,
  };
}

function listEntries(directory: string): DirectoryListing['entries'] {
  return readdirSync(directory).map((name) => {
    const stats = lstatSync(path.join(directory, name));
    const type = stats.isDirectory() ? 'directory' : stats.isFile() ? 'file' : 'symlink';
    return [name, { type, size: stats.size, modifiedAtMs: stats.mtimeMs, mode: stats.mode }];
  });
}

function readExistingFiles(directory: string, relativePaths: string[]): [string, Uint8Array][] {
  return relativePaths
    .filter((relativePath) => existsSync(path.join(directory, relativePath)))
    .map((relativePath) => [relativePath, readFileSync(path.join(directory, relativePath))]);
}
