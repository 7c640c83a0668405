import path from 'node:path';
import type { AssetName } from '../../src/protocol/assets';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
export const GENERATED_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'generated');

/** Every asset ends in `.bin`, because Metro would bundle a `.js` or `.json` file as a module. */
export function getAssetPath(name: AssetName): string {
  return path.join(GENERATED_DIRECTORY, `${name}.bin`);
}

export const EXTRA_RUNTIME_PREFIX = 'runtime-';

export function getExtraRuntimePath(version: string, fileName: string): string {
  return path.join(GENERATED_DIRECTORY, `${EXTRA_RUNTIME_PREFIX}${version}-${fileName}.bin`);
}

export function getPackagePath(packageName: string, ...segments: string[]): string {
  return path.join(REPOSITORY_DIRECTORY, 'node_modules', packageName, ...segments);
}
