import type { AssetName } from './assets';

/** Every PHP version that the app can run, newest first. */
export const RUNTIME_VERSIONS: readonly string[] = ['8.5', '8.4', '8.3', '8.2', '8.1', '8.0'];

/** What each runtime consists of. For the bundled version, these are the assets of the same names. */
export const RUNTIME_FILE_NAMES = [
  'intl.so',
  'php-loader.js',
  'php-symbols.gz',
  'php.wasm',
  'xdebug.so',
] as const satisfies AssetName[];

export type RuntimeFileName = (typeof RUNTIME_FILE_NAMES)[number];

/** The locale data of intl. All runtimes share it, and it is downloaded and stored like one, under this version. */
export const ICU_DATA_VERSION = 'icu-74';
export const ICU_DATA_FILE_NAME = 'icudt74l.dat';

export function getRuntimeFileNames(version: string): readonly string[] {
  return version === ICU_DATA_VERSION ? [ICU_DATA_FILE_NAME] : RUNTIME_FILE_NAMES;
}

export const RUNTIMES_DIRECTORY = 'runtimes';

/** The URL at which the gateway serves the file, relative to any page. */
export function getRuntimeFileUrl(version: string, fileName: string): string {
  return `${RUNTIMES_DIRECTORY}/${version}/${fileName}`;
}

/** The PHP that a process runs. */
export interface PhpConfiguration {
  version: string;
  isIntlEnabled: boolean;
  /** Follows the app's php.ini, so its values take precedence. */
  iniOverrides: string;
}

export function createDefaultConfiguration(version: string): PhpConfiguration {
  return { version, isIntlEnabled: false, iniOverrides: '' };
}

export function isSameConfiguration(first: PhpConfiguration, second: PhpConfiguration): boolean {
  return (
    first.version === second.version &&
    first.isIntlEnabled === second.isIntlEnabled &&
    first.iniOverrides === second.iniOverrides
  );
}
