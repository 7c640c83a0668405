import { ICU_DATA_VERSION, RUNTIME_VERSIONS } from '../../protocol/runtimes';

/** The newest PHP is first, and the ICU data last. */
export const KNOWN_VERSIONS = [...RUNTIME_VERSIONS, ICU_DATA_VERSION];

/**
 * Increase it when the engine can no longer run the runtimes that were built before, as after a change to the patch of
 * php.wasm or to `RUNTIME_FILE_NAMES`. The app then removes those, and offers only downloads with the new number.
 */
export const RUNTIME_ABI_VERSION = 1;

export interface Runtime {
  /** A PHP version such as "8.2", or `ICU_DATA_VERSION`. */
  version: string;
  state: 'bundled' | 'available' | 'downloading' | 'installed' | 'failed';
  /** Of the unpacked files when the runtime is installed, and otherwise of its download. */
  sizeBytes: number;
  /** The directory of an installed runtime in the `FileStore`. */
  installPath: string | null;
}

export function isRuntimeUsable({ state }: Runtime): boolean {
  return state === 'bundled' || state === 'installed';
}

export function getRuntimeName(version: string): string {
  return version === ICU_DATA_VERSION ? 'Data for intl' : `PHP ${version}`;
}
