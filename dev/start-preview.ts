// `npm run dev`: builds the assets, then starts the Node host, the Git server, Metro and the build of the other runtimes.
import path from 'node:path';
import { buildAssets } from '../scripts/assets/build-assets';
import { getPackagePath, REPOSITORY_DIRECTORY } from '../scripts/assets/locations';
import { runExpo } from '../scripts/run-expo';
import { serveSampleRepository } from './git/sample-repository';
import { startPreviewHost } from './host/preview-host';
import { createNodeDevice } from './node/node-device';
import { createRuntimeHandler, startRuntimeBuild } from './runtimes/runtime-server';

/** Metro's usual 8081 is left free for the app's PHP servers. */
const PREVIEW_PORT = 8090;
const RUNTIMES_DIRECTORY = getPackagePath('.cache', 'howdah', 'runtime-server');

async function startPreview(): Promise<void> {
  console.log('Building the engine. The first build takes about half a minute.');
  await buildAssets();

  const dataDirectory = path.resolve(
    REPOSITORY_DIRECTORY,
    process.env.HOWDAH_DATA_DIRECTORY ?? '.howdah-data',
  );
  const host = await startPreviewHost({
    device: createNodeDevice(dataDirectory),
    pagePort: PREVIEW_PORT,
    handleRequest: createRuntimeHandler(RUNTIMES_DIRECTORY),
  });
  const stopRuntimeBuild = startRuntimeBuild(RUNTIMES_DIRECTORY);
  const gitServer = await serveSampleRepository(path.join(dataDirectory, 'git-server'));
  console.log(`The preview is at http://localhost:${PREVIEW_PORT} and keeps its data in ${dataDirectory}`);
  try {
    await runExpo(__dirname, ['start', '--localhost', '--port', String(PREVIEW_PORT)], {
      EXPO_PUBLIC_HOWDAH_HOST_URL: `ws://127.0.0.1:${host.port}`,
    });
  } finally {
    stopRuntimeBuild();
    gitServer?.close();
    host.close();
  }
}

void startPreview();
