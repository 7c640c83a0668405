import { createHash } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import { RUNTIME_ABI_VERSION } from '../../src/lib/runtimes/runtime';
import type { RuntimeManifest } from '../../src/lib/runtimes/runtime-manifest';
import { BUNDLED_RUNTIME_VERSION } from '../../src/protocol/assets';
import { getRuntimeFileNames, ICU_DATA_VERSION, RUNTIME_VERSIONS } from '../../src/protocol/runtimes';
import { buildRuntimeFile } from './runtime-files';
import { writeAtomically } from './write-atomically';

/** The ICU data is last, because only it needs the network. */
export const DOWNLOADABLE_VERSIONS = [
  ...RUNTIME_VERSIONS.filter((version) => version !== BUNDLED_RUNTIME_VERSION),
  ICU_DATA_VERSION,
];

export const MANIFEST_FILE_NAME = 'manifest.json';

/** With fixed times, the same files give the same archive and the same hash. */
const REPRODUCIBLE_OPTIONS = { lastModDate: new Date(2020, 0, 1), extendedTimestamp: false };

/** Writes an archive for each of `versions`. The manifest lists each one as soon as it is complete. */
export async function buildRuntimeArchives(
  outputDirectory: string,
  versions: readonly string[],
): Promise<void> {
  const manifest: RuntimeManifest = { runtimes: [] };
  const writeManifest = (): void =>
    writeAtomically(path.join(outputDirectory, MANIFEST_FILE_NAME), `${JSON.stringify(manifest, null, 2)}\n`);
  mkdirSync(outputDirectory, { recursive: true });
  writeManifest();

  for (const version of versions) {
    const archive = await buildArchive(version);
    const fileName = version === ICU_DATA_VERSION ? `${version}.zip` : `php-${version}.zip`;
    const sha256 = createHash('sha256').update(archive).digest('hex');
    writeAtomically(path.join(outputDirectory, fileName), archive);
    manifest.runtimes.push({
      version,
      abiVersion: RUNTIME_ABI_VERSION,
      url: fileName,
      sizeBytes: archive.length,
      sha256,
    });
    writeManifest();
  }
}

async function buildArchive(version: string): Promise<Uint8Array> {
  const zipWriter = new ZipWriter(new Uint8ArrayWriter(), REPRODUCIBLE_OPTIONS);
  for (const fileName of getRuntimeFileNames(version)) {
    await zipWriter.add(fileName, new Uint8ArrayReader(await buildRuntimeFile(version, fileName)));
  }
  return zipWriter.close();
}
