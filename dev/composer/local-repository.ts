// A Composer repository on loopback, so that tests can install packages without Packagist.
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { strToU8, zipSync } from 'fflate';
import { SAMPLE_PACKAGES, type SamplePackage } from './sample-packages';

/** What becomes of a request for an archive: it is answered, cut off halfway, or left waiting halfway. */
type DownloadMode = 'serve' | 'drop' | 'stall';

export interface LocalRepository {
  /** The keys of a composer.json that uses this repository and no other. */
  manifestSettings: { repositories: object[]; config: object };
  /** The URL path of each archive that was requested. */
  downloadPaths: string[];
  setDownloadMode(mode: DownloadMode): void;
  close(): void;
}

export async function startLocalRepository(): Promise<LocalRepository> {
  const downloadPaths: string[] = [];
  let downloadMode: DownloadMode = 'serve';

  const server = createServer(({ url = '' }, response) => {
    const requestedPackage = SAMPLE_PACKAGES.find((samplePackage) => getArchivePath(samplePackage) === url);
    if (requestedPackage) {
      downloadPaths.push(url);
      sendArchive(response, createArchive(requestedPackage), downloadMode);
    } else if (url === '/packages.json') {
      response.end(JSON.stringify(createIndex(origin)));
    } else {
      response.writeHead(404).end();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    manifestSettings: {
      repositories: [{ type: 'composer', url: origin }, { 'packagist.org': false }],
      config: { 'secure-http': false },
    },
    downloadPaths,
    setDownloadMode: (mode) => {
      downloadMode = mode;
    },
    close: () => {
      server.close();
      server.closeAllConnections();
    },
  };
}

function getArchivePath({ manifest }: SamplePackage): string {
  return `/dist/${manifest.name}/${manifest.version}.zip`;
}

function createIndex(origin: string): object {
  const packages: Record<string, object> = {};
  for (const samplePackage of SAMPLE_PACKAGES) {
    const { manifest } = samplePackage;
    const dist = { type: 'zip', url: origin + getArchivePath(samplePackage) };
    packages[manifest.name] = { ...packages[manifest.name], [manifest.version]: { ...manifest, dist } };
  }
  return { packages };
}

function createArchive({ manifest, files }: SamplePackage): Uint8Array {
  const entries = Object.entries({ ...files, 'composer.json': JSON.stringify(manifest) });
  return zipSync(Object.fromEntries(entries.map(([path, text]) => [`package/${path}`, strToU8(text)])));
}

function sendArchive(response: ServerResponse, archive: Uint8Array, mode: DownloadMode): void {
  response.writeHead(200, { 'Content-Type': 'application/zip', 'Content-Length': archive.length });
  if (mode === 'serve') return void response.end(archive);
  response.write(archive.subarray(0, archive.length / 2), () => {
    if (mode === 'drop') response.destroy();
  });
}
