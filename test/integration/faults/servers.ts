import { createHash } from 'node:crypto';
import http from 'node:http';
import { startLocalRepository } from '../../../dev/composer/local-repository';
import { listenOnLoopback } from '../../../dev/node/node-sockets';
import { createRuntimeHandler, RUNTIMES_URL_PATH } from '../../../dev/runtimes/runtime-server';
import { RUNTIME_ABI_VERSION } from '../../../src/lib/runtimes/runtime';
import { RUNTIME_FILE_NAMES } from '../../../src/protocol/runtimes';
import { createZip } from '../../support/archive-fixture';
import { type OriginServer, startOriginServer } from '../../support/git/git-origins';
import { createTemporaryDirectory, type FileMap } from '../../support/temporary-files';

/** Starts the loopback servers of runtimes, Composer packages and Git. */
export async function startServers() {
  const runtimeServer = await startRuntimeServer(
    Object.fromEntries(RUNTIME_FILE_NAMES.map((name) => [name, `content of ${name}`])),
  );
  const packageRepository = await startLocalRepository();
  const gitServer = await startOriginServer();
  return {
    runtimeServer,
    packageRepository,
    gitServer,
    origin: createOrigin(gitServer),
    close: () => [runtimeServer, packageRepository, gitServer].forEach((server) => server.close()),
  };
}

/** Offers `files` as PHP 8.2. */
export async function startRuntimeServer(files: FileMap) {
  const archive = await createZip(files, { level: 0 });
  const entry = {
    version: '8.2',
    abiVersion: RUNTIME_ABI_VERSION,
    url: 'php.zip',
    sizeBytes: archive.length,
    sha256: createHash('sha256').update(archive).digest('hex'),
  };
  const directory = createTemporaryDirectory({
    'php.zip': archive,
    'manifest.json': JSON.stringify({ runtimes: [entry] }),
  });
  const server = http.createServer(createRuntimeHandler(directory));
  const port = await listenOnLoopback(server, 0);
  return {
    manifestUrl: `http://127.0.0.1:${port}${RUNTIMES_URL_PATH}manifest.json`,
    close: () => server.close().closeAllConnections(),
  };
}

export function createOrigin(gitServer: OriginServer) {
  const origin = gitServer.createOrigin({ 'index.php': 'main', 'notes.txt': 'old', item: 'file' });
  origin.commitOnBranch('topic', {
    'index.php': 'topic',
    item: null,
    'item/run': { executableContent: 'tool' },
    link: { linkTarget: 'index.php' },
  });
  origin.pushBranches();
  return origin;
}
