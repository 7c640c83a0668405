// The Git program's code in Node, on real files. A command takes a few milliseconds, so tests can run thousands.
import fs from 'node:fs';
import path from 'node:path';
import { TEST_TOKEN } from '../../../dev/git/git-http-server';
import { RemoteAccess } from '../../../src/lib/git/remote-access';
import { adaptFetch } from '../../../src/lib/platform/fetch-adapter';
import { runCommandLine } from '../../../webview/engine/git/cli/command-line';
import { Output } from '../../../webview/engine/git/cli/output';
import { TEST_AUTHOR, toArguments } from './native-git';

function getStatus(filePath: string) {
  if (!fs.existsSync(`${path.dirname(filePath)}/`)) return undefined;
  const stats = fs.lstatSync(filePath, { throwIfNoEntry: false });
  if (!stats) return undefined;
  const status = { size: stats.size, modifiedAtMs: stats.mtimeMs, mode: stats.mode & 0o777 };
  if (stats.isSymbolicLink()) return { ...status, type: 'symlink', linkTarget: fs.readlinkSync(filePath) };
  return { ...status, type: stats.isDirectory() ? 'directory' : 'file' };
}

function createNodeFiles(beforeWrite: () => void) {
  const createParent = (filePath) => fs.mkdirSync(path.dirname(filePath), { recursive: true });
  const writers = {
    writeFile: (filePath, ...parts) => {
      createParent(filePath);
      fs.writeFileSync(filePath, Buffer.concat(parts));
    },
    createSymlink: (filePath, linkTarget) => {
      createParent(filePath);
      fs.symlinkSync(linkTarget, filePath);
    },
    setMode: fs.chmodSync,
    createDirectory: (filePath) => fs.mkdirSync(filePath, { recursive: true }),
    renamePath: fs.renameSync,
    removePath: (filePath) => getStatus(filePath) && fs.rmSync(filePath, { recursive: true }),
  };
  const guardWriter =
    (write) =>
    (...parameters) => {
      beforeWrite();
      write(...parameters);
    };
  return {
    ...Object.fromEntries(Object.entries(writers).map(([name, write]) => [name, guardWriter(write)])),
    getStatus,
    listDirectory: (directory) =>
      getStatus(directory)?.type === 'directory'
        ? fs.readdirSync(directory).map((name) => ({ name, status: getStatus(path.join(directory, name)) }))
        : [],
    readFile: (filePath) => new Uint8Array(fs.readFileSync(filePath)),
    readRange: (filePath, start, end) => new Uint8Array(fs.readFileSync(filePath).subarray(start, end)),
    prefetchFiles: (items) => items,
    synchronize: () => undefined,
    reloadStatuses: () => undefined,
  };
}

/** `beforeWrite` may throw, to stand for a kill. */
export async function runInProcessGit(directory: string, command: string | string[], beforeWrite = () => {}) {
  const access = new RemoteAccess({
    network: { fetch: adaptFetch(fetch) },
    findCredential: async () => undefined,
    credentials: { readHttpsLogin: async () => ({ username: 'developer', password: TEST_TOKEN }) },
  });
  const doNothing = async () => undefined;
  const app = {
    lockRepositories: doNothing,
    unlockRepositories: doNothing,
    assertOnline: doNothing,
    listUnsavedPaths: async () => [],
    getAuthor: async () => TEST_AUTHOR,
    sendHttpRequest: (request) => access.sendHttpRequest(request),
    readHttpChunk: () => access.readHttpChunk(),
  };
  const output = { stdout: '', stderr: '' };
  const exitCode = await runCommandLine(toArguments(command), {
    environment: { app, files: createNodeFiles(beforeWrite), reportProgress: doNothing },
    cwd: directory,
    env: {},
    output: new Output({
      isTerminal: false,
      writeBytes: async (stream, bytes) => {
        output[stream] += Buffer.from(bytes).toString();
      },
    }),
  });
  await access.close();
  return { exitCode, ...output };
}
