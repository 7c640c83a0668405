import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync } from 'node:fs';
import path from 'node:path';
import { transform } from 'esbuild';
import { getPackagePath } from './locations';

const PATCH_SCRIPT_PATH = path.join(__dirname, 'patch-php-binary.mts');
const CACHE_DIRECTORY = getPackagePath('.cache', 'howdah');
/** The loader's code above this declaration imports Node's built-in modules. */
const LOADER_START_MARKER = 'const phpVersionString';

export function getRuntimePackageName(version: string): string {
  return `@php-wasm/node-${version.replace('.', '-')}`;
}

/** The `jspi` build is the one without Asyncify. The worker replaces its suspending imports with blocking ones. */
export function findRuntimeFile(version: string, extension: string): string {
  const buildDirectory = getPackagePath(getRuntimePackageName(version), 'jspi');
  const fileName = `php_${version.replace('.', '_')}.${extension}`;
  const relativePath = readdirSync(buildDirectory, { recursive: true, encoding: 'utf8' }).find(
    (candidate) => path.basename(candidate) === fileName,
  );
  if (!relativePath) throw new Error(`${buildDirectory} does not contain ${fileName}`);
  return path.join(buildDirectory, relativePath);
}

/** Patching takes about 20 s, so the result is cached under the hash of the binary and the patch script. */
export function buildPhpBinary(version: string): Buffer {
  const inputPath = findRuntimeFile(version, 'wasm');
  const hash = createHash('sha256').update(readFileSync(inputPath)).update(readFileSync(PATCH_SCRIPT_PATH));
  const cachePath = path.join(CACHE_DIRECTORY, `${hash.digest('hex')}.wasm`);
  if (!existsSync(cachePath)) {
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    const temporaryPath = `${cachePath}.${process.pid}`;
    execFileSync(process.execPath, ['--import', 'tsx', PATCH_SCRIPT_PATH, inputPath, temporaryPath]);
    renameSync(temporaryPath, cachePath);
  }
  return readFileSync(cachePath);
}

/** Returns a classic script that defines the global `phpLoader`. */
export async function buildPhpLoader(version: string, target: string[]): Promise<string> {
  const loaderPath = findRuntimeFile(version, 'js');
  const source = readFileSync(loaderPath, 'utf8');
  const startIndex = source.indexOf(LOADER_START_MARKER);
  if (startIndex < 0) throw new Error(`${loaderPath} does not contain "${LOADER_START_MARKER}"`);

  const options = { format: 'iife', globalName: 'phpLoader', minifyWhitespace: true, target } as const;
  return (await transform(source.slice(startIndex), options)).code;
}
