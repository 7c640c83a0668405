import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { startGitServer } from '../../../dev/git/git-http-server';
import { createTemporaryDirectory } from '../temporary-files';
import { createNativeRepository, type FileEdits, runNativeGit } from './native-git';

/** Starts real `git http-backend`, on which `createOrigin` publishes repositories. */
export async function startOriginServer() {
  const serverDirectory = createTemporaryDirectory();
  const requests: IncomingMessage[] = [];
  const hooks: { interceptRequest?: (request: IncomingMessage, response: ServerResponse) => boolean } = {};
  const server = await startGitServer({
    directory: serverDirectory,
    interceptRequest: (request, response) => {
      requests.push(request);
      return hooks.interceptRequest?.(request, response) ?? false;
    },
  });
  let originCount = 0;

  /** Returns a teammate's work tree. Reading a repository whose name has "private" in it needs the test token. */
  function createOrigin(files: FileEdits, name = `repository-${++originCount}`) {
    const repository = createNativeRepository(files);
    const bareDirectory = path.join(serverDirectory, `${name}.git`);
    runNativeGit(serverDirectory, ['init', '--bare', bareDirectory]);
    const pushBranches = () => repository.runGit(['push', bareDirectory, 'refs/heads/*', 'refs/tags/*']);
    pushBranches();
    return {
      ...repository,
      bareDirectory,
      url: `${server.origin}/${name}.git`,
      pushBranches,
      pushFiles: (edits: FileEdits, message?: string) => {
        repository.commitFiles(edits, message);
        pushBranches();
      },
      runBareGit: (command: string | string[]) => runNativeGit(bareDirectory, command),
    };
  }

  return { ...server, host: new URL(server.origin).host, requests, hooks, createOrigin };
}

export type OriginServer = Awaited<ReturnType<typeof startOriginServer>>;
export type Origin = ReturnType<OriginServer['createOrigin']>;
