import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import serveStaticFile from 'serve-handler';
import { buildRuntimeArchives } from '../../scripts/assets/runtime-archives';
import { createNodeDevice, type NodeDevice } from '../node/node-device';
import { createRuntimeHandler, RUNTIMES_URL_PATH } from '../runtimes/runtime-server';
import { startPreviewHost } from './preview-host';

const SERVE_OPTIONS = {
  public: path.resolve(__dirname, '../dist'),
  rewrites: [{ source: '**', destination: '/index.html' }],
};

export interface ExportedPreview {
  url: string;
  device: NodeDevice;
  /** The app is offered the runtimes that are built into this directory. It starts without any. */
  runtimesDirectory: string;
  close(): void;
}

/** Serves the output of `npm run build:preview` with empty, temporary storage: a fresh install. */
export async function startExportedPreview(): Promise<ExportedPreview> {
  const dataDirectory = mkdtempSync(path.join(os.tmpdir(), 'howdah-data-'));
  const device = createNodeDevice(dataDirectory);
  const runtimesDirectory = path.join(dataDirectory, 'runtime-server');
  await buildRuntimeArchives(runtimesDirectory, []);
  const serveRuntimes = createRuntimeHandler(runtimesDirectory);
  const host = await startPreviewHost({
    device,
    handleRequest: (request, response) => {
      if (request.url?.startsWith(RUNTIMES_URL_PATH)) serveRuntimes(request, response);
      else void serveStaticFile(request, response, SERVE_OPTIONS);
    },
  });
  return {
    url: `http://localhost:${host.port}`,
    device,
    runtimesDirectory,
    close: () => {
      host.close();
      rmSync(dataDirectory, { recursive: true });
    },
  };
}
