import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import serveStaticFile from 'serve-handler';
import { createNodeDevice, type NodeDevice } from '../node/node-device';
import { startPreviewHost } from './preview-host';

const SERVE_OPTIONS = {
  public: path.resolve(__dirname, '../dist'),
  rewrites: [{ source: '**', destination: '/index.html' }],
};

export interface ExportedPreview {
  url: string;
  device: NodeDevice;
  close(): void;
}

/** Serves the output of `npm run build:preview` with empty, temporary storage: a fresh install. */
export async function startExportedPreview(): Promise<ExportedPreview> {
  const dataDirectory = mkdtempSync(path.join(os.tmpdir(), 'howdah-data-'));
  const device = createNodeDevice(dataDirectory);
  const host = await startPreviewHost({
    device,
    handleRequest: (request, response) => void serveStaticFile(request, response, SERVE_OPTIONS),
  });
  return {
    url: `http://localhost:${host.port}`,
    device,
    close: () => {
      host.close();
      rmSync(dataDirectory, { recursive: true });
    },
  };
}
