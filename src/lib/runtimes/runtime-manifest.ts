import { Buffer } from 'buffer';
import { array, type InferType, number, object, string } from 'yup';
import type { Cancellation } from '../async/cancellation';
import { decodeBytes } from '../encoding/base64';
import type { Network } from '../platform/platform';
import { DownloadError } from './download-error';
import { downloadFile } from './download-file';
import { KNOWN_VERSIONS, RUNTIME_ABI_VERSION } from './runtime';

const MAX_MANIFEST_BYTES = 256 * 1024;

const ENTRY_SCHEMA = object({
  version: string().required(),
  abiVersion: number().integer().default(1),
  /** Absolute, or relative to the manifest. */
  url: string().required(),
  sizeBytes: number().required().integer().positive(),
  sha256: string()
    .required()
    .lowercase()
    .matches(/^[\da-f]{64}$/),
});
const MANIFEST_SCHEMA = object({ runtimes: array(ENTRY_SCHEMA).required() });

export type ManifestEntry = InferType<typeof ENTRY_SCHEMA>;
export type RuntimeManifest = InferType<typeof MANIFEST_SCHEMA>;

/** Returns one entry, with an absolute URL, for each version that is offered and that this app can run. */
export async function fetchManifestEntries(
  network: Network,
  manifestUrl: string,
  cancellation: Cancellation,
): Promise<ManifestEntry[]> {
  const chunks: Uint8Array[] = [];
  await downloadFile(network, {
    url: manifestUrl,
    maxByteCount: MAX_MANIFEST_BYTES,
    cancellation,
    consumeChunk: (data) => void chunks.push(decodeBytes(data)),
  });

  try {
    const { runtimes } = await MANIFEST_SCHEMA.validate(JSON.parse(Buffer.concat(chunks).toString('utf8')));
    const runnableEntries = runtimes.filter(({ abiVersion }) => abiVersion === RUNTIME_ABI_VERSION);
    return KNOWN_VERSIONS.flatMap(
      (version) => runnableEntries.find((entry) => entry.version === version) ?? [],
    ).map((entry) => ({ ...entry, url: new URL(entry.url, manifestUrl).href }));
  } catch (cause) {
    throw new DownloadError('invalidManifest', manifestUrl, { cause });
  }
}
