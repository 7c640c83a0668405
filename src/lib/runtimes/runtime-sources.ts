import { BUNDLED_RUNTIME_VERSION } from '../../protocol/assets';
import { KNOWN_VERSIONS } from './runtime';

/** The build settings that say where runtimes other than the bundled one come from. */
export interface RuntimeSources {
  manifestUrl?: string;
  /** The further versions that the build ships. */
  extraVersions: readonly string[];
}

/** Parses the value of EXPO_PUBLIC_EXTRA_RUNTIMES, such as "8.2,8.4". */
export function parseExtraVersions(setting = ''): string[] {
  const versions = setting.match(/[^\s,]+/g) ?? [];
  const unknownVersion = versions.find((version) => !KNOWN_VERSIONS.includes(version));
  if (unknownVersion) {
    throw new Error(`Unknown runtime ${unknownVersion}: expected one of ${KNOWN_VERSIONS.join(', ')}`);
  }
  return versions.filter((version) => version !== BUNDLED_RUNTIME_VERSION);
}
