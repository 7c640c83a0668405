import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export type FileMap = Record<string, string | Uint8Array>;

let processDirectory: string | undefined;

/** Returns a new directory that holds `files`. It is removed when the process exits. */
export function createTemporaryDirectory(files: FileMap = {}) {
  if (!processDirectory) {
    processDirectory = mkdtempSync(path.join(os.tmpdir(), 'howdah-test-'));
    process.once('exit', removeTemporaryDirectories);
  }
  const directory = mkdtempSync(path.join(processDirectory, 'directory-'));
  writeFiles(directory, files);
  return directory;
}

export function removeTemporaryDirectories() {
  if (processDirectory) rmSync(processDirectory, { recursive: true, force: true });
}

export function writeFiles(directory: string, files: FileMap) {
  mkdirSync(directory, { recursive: true });
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(directory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }
}
