import { ICU_DATA_VERSION } from '../../protocol/runtimes';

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
