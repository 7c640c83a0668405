import { readFileSync } from 'node:fs';
import { ICU_DATA_FILE_NAME, type RuntimeFileName } from '../../src/protocol/runtimes';
import { buildBuiltInSymbols } from './built-ins/built-in-symbols';
import { fetchIcuData } from './icu-data';
import { getPackagePath } from './locations';
import { WEB_VIEW_TARGETS } from './page-bundles';
import { buildPhpBinary, buildPhpLoader, getRuntimePackageName } from './php-runtime';

type FileContent = string | Uint8Array;
type FileBuilder = (version: string) => FileContent | Promise<FileContent>;

const FILE_BUILDERS: Record<string, FileBuilder> = {
  'intl.so': (version) => readExtension(version, 'intl'),
  'php-loader.js': (version) => buildPhpLoader(version, WEB_VIEW_TARGETS),
  'php-symbols.gz': buildBuiltInSymbols,
  'php.wasm': buildPhpBinary,
  'xdebug.so': (version) => readExtension(version, 'xdebug'),
  [ICU_DATA_FILE_NAME]: fetchIcuData,
} satisfies Record<RuntimeFileName | typeof ICU_DATA_FILE_NAME, FileBuilder>;

/** Builds one of the files that `getRuntimeFileNames(version)` lists. */
export async function buildRuntimeFile(version: string, fileName: string): Promise<Buffer> {
  const buildFile = FILE_BUILDERS[fileName];
  if (!buildFile) throw new Error(`Runtime ${version} has no file named ${fileName}`);
  return Buffer.from(await buildFile(version));
}

function readExtension(version: string, name: string): Buffer {
  return readFileSync(getPackagePath(getRuntimePackageName(version), 'jspi/extensions', name, `${name}.so`));
}
