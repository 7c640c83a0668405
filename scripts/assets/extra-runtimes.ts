import { readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { parseExtraVersions } from '../../src/lib/runtimes/runtime-sources';
import { getRuntimeFileNames } from '../../src/protocol/runtimes';
import { EXTRA_RUNTIME_PREFIX, GENERATED_DIRECTORY, getExtraRuntimePath } from './locations';
import { buildRuntimeFile } from './runtime-files';
import { writeAtomically } from './write-atomically';

export const EXTRA_VERSIONS = parseExtraVersions(process.env.EXPO_PUBLIC_EXTRA_RUNTIMES);

/** Metro ships every extra runtime that it finds, so those of an earlier build are removed. */
export async function buildExtraRuntimes(): Promise<void> {
  for (const name of readdirSync(GENERATED_DIRECTORY)) {
    if (name.startsWith(EXTRA_RUNTIME_PREFIX)) rmSync(path.join(GENERATED_DIRECTORY, name), { force: true });
  }
  for (const version of EXTRA_VERSIONS) {
    for (const fileName of getRuntimeFileNames(version)) {
      writeAtomically(getExtraRuntimePath(version, fileName), await buildRuntimeFile(version, fileName));
    }
  }
}
