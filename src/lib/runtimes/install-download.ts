import { PROJECT_DIRECTORY, TEMPORARY_DIRECTORY } from '../../protocol/paths';
import { getRuntimeFileNames, type RuntimeFileName } from '../../protocol/runtimes';
import type { Cancellation } from '../async/cancellation';
import type { SpawnFactory } from '../engine/spawn';
import { type FileService, getVolumeRootPath } from '../files/file-service';
import type { Device } from '../platform/platform';
import { withArchiveProgram } from '../projects/archive-program';
import type { VolumeDisposal } from '../projects/volume-disposal';
import { DownloadError } from './download-error';
import { downloadFile } from './download-file';
import type { ManifestEntry } from './runtime-manifest';
import type { RuntimeService } from './runtime-service';

export interface DownloadDependencies {
  device: Pick<Device, 'createUuid' | 'network' | 'runtimeSources'>;
  files: FileService;
  engine: SpawnFactory;
  runtimes: RuntimeService;
  volumeDisposal: VolumeDisposal;
}

export interface DownloadProgress {
  receivedBytes: number;
  totalBytes: number;
}

interface InstallRequest {
  entry: ManifestEntry;
  cancellation: Cancellation;
  onProgress: (progress: DownloadProgress) => void;
}

const ARCHIVE_PATH = `${TEMPORARY_DIRECTORY}/runtime.zip`;
const OPTIONAL_FILE_NAME: RuntimeFileName = 'xdebug.so';
const WRITER_ID = 'runtimes';

/** Downloads, verifies and unpacks a runtime in a disposable volume. Only a complete one is installed. */
export async function installDownload(
  dependencies: DownloadDependencies,
  request: InstallRequest,
): Promise<void> {
  const { device, runtimes, volumeDisposal } = dependencies;
  const rootPath = getVolumeRootPath(device.createUuid());
  await volumeDisposal.markDisposable(rootPath);
  try {
    await downloadArchive(dependencies, rootPath, request);
    await unpackArchive(dependencies, rootPath, request);
    await runtimes.installRuntime(request.entry.version, rootPath + PROJECT_DIRECTORY);
  } finally {
    // Should the removal fail, the next launch repeats it.
    await Promise.allSettled([volumeDisposal.disposeVolume(rootPath)]);
  }
}

async function downloadArchive(
  { device, files }: DownloadDependencies,
  rootPath: string,
  { entry: { url, sizeBytes }, cancellation, onProgress }: InstallRequest,
): Promise<void> {
  const volume = await files.openVolume(rootPath);
  await downloadFile(device.network, {
    url,
    maxByteCount: sizeBytes,
    cancellation,
    consumeChunk: async (data, receivedByteCount) => {
      await volume.applyOperation({ type: 'append', path: ARCHIVE_PATH, data }, WRITER_ID);
      onProgress({ receivedBytes: receivedByteCount, totalBytes: sizeBytes });
    },
  });
  if ((await volume.getStatus(ARCHIVE_PATH))?.size !== sizeBytes) {
    throw new DownloadError('interrupted', `${url} is shorter than ${sizeBytes} bytes`);
  }
}

async function unpackArchive(
  { engine, files }: DownloadDependencies,
  rootPath: string,
  { entry: { version, url, sha256 }, cancellation }: InstallRequest,
): Promise<void> {
  await withArchiveProgram(engine.createSpawn({ rootPath }), { cancellation }, async (program) => {
    const digest = await program.hashFile(ARCHIVE_PATH);
    if (digest !== sha256)
      throw new DownloadError('mismatch', `${url} has SHA-256 ${digest}, expected ${sha256}`);
    await program.extractArchive(ARCHIVE_PATH);
  });

  const volume = await files.openVolume(rootPath);
  const unpackedFiles = new Map((await volume.listDirectory(PROJECT_DIRECTORY)).entries);
  const missingName = getRuntimeFileNames(version).find(
    (name) => name !== OPTIONAL_FILE_NAME && !unpackedFiles.has(name),
  );
  if (missingName) throw new DownloadError('mismatch', `${url} does not contain ${missingName}`);
}
