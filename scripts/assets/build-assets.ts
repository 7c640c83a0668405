import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { rootCertificates } from 'node:tls';
import { type AssetName, BUNDLED_RUNTIME_VERSION } from '../../src/protocol/assets';
import { readParserGrammar, readParserRuntime } from './built-ins/load-parser';
import { buildDatabaseDriver } from './database-driver';
import { buildDemoArchive, buildTemplateArchive } from './demo-archive';
import { buildExtraRuntimes, EXTRA_VERSIONS } from './extra-runtimes';
import { listFiles } from './list-files';
import { GENERATED_DIRECTORY, getAssetPath, REPOSITORY_DIRECTORY } from './locations';
import { buildMonoFont } from './mono-font';
import { collectPackageLicenses } from './package-licenses';
import { bundlePageScript, NODE_POLYFILLS } from './page-bundles';
import {
  arePhpPackagesInstalled,
  buildFromPhpPackages,
  installPhpPackages,
  listPhpPackages,
  PhpPackageInstallError,
  readComposerPhar,
} from './php-packages';
import { buildRuntimeFile } from './runtime-files';
import { writeAtomically } from './write-atomically';

type AssetContent = string | Uint8Array;

/** What a build does when the PHP packages, Composer among them, cannot be installed. */
type MissingPackagePolicy = 'warn' | 'fail' | 'ignore';

const INPUT_DIRECTORIES = ['assets/demo', 'assets/templates', 'scripts/assets', 'src/protocol', 'webview'];
const INPUT_HASH_PATH = path.join(GENERATED_DIRECTORY, 'input-hash.txt');

const readSource = (relativePath: string): Buffer =>
  readFileSync(path.join(REPOSITORY_DIRECTORY, relativePath));

const ASSET_BUILDERS: Record<AssetName, () => AssetContent | Promise<AssetContent>> = {
  'archive-worker.js': () => bundlePageScript('webview/engine/archive/worker.ts'),
  // Node's built-in copy of Mozilla's list, without the certificates that the build machine adds.
  'ca-certificates.crt': () => `${rootCertificates.join('\n')}\n`,
  'composer.phar': () => buildFromPhpPackages(readComposerPhar),
  'composer-version.txt': () =>
    listPhpPackages().find(({ name }) => name === 'composer/composer')?.version ?? '',
  'database-driver.php': buildDatabaseDriver,
  'demo.json': () => JSON.stringify(buildDemoArchive()),
  'editor.html': () => readSource('webview/editor/editor.html'),
  'editor-find-worker.js': () => bundlePageScript('webview/editor/find/worker.ts'),
  'editor-font.ttf': buildMonoFont,
  'editor-page.js': () => bundlePageScript('webview/editor/main.ts'),
  'engine.html': () => readSource('webview/engine/page/engine.html'),
  'engine-page.js': () => bundlePageScript('webview/engine/page/main.ts'),
  'intl.so': () => buildRuntimeFile(BUNDLED_RUNTIME_VERSION, 'intl.so'),
  'git-worker.js': () => bundlePageScript('webview/engine/git/worker.ts', NODE_POLYFILLS),
  // web-tree-sitter imports the external modules only when it runs in Node.
  'language-worker.js': () =>
    bundlePageScript('webview/language-server/worker.ts', {
      external: ['fs/promises', 'module'],
      define: { 'import.meta.url': 'location.href' },
    }),
  'licenses.json': () => JSON.stringify(collectPackageLicenses()),
  'php-loader.js': () => buildRuntimeFile(BUNDLED_RUNTIME_VERSION, 'php-loader.js'),
  'server-worker.js': () => bundlePageScript('webview/engine/server/worker.ts'),
  'php-symbols.gz': () => buildRuntimeFile(BUNDLED_RUNTIME_VERSION, 'php-symbols.gz'),
  'php-worker.js': () => bundlePageScript('webview/engine/php/worker.ts'),
  'php.wasm': () => buildRuntimeFile(BUNDLED_RUNTIME_VERSION, 'php.wasm'),
  'search-worker.js': () => bundlePageScript('webview/engine/search/worker.ts'),
  'shell-utilities.js': () =>
    bundlePageScript('webview/engine/shell/buffered/main.ts', {
      alias: { 'node:zlib': './webview/engine/shell/buffered/missing-zlib.ts' },
    }),
  'unzip-worker.js': () => bundlePageScript('webview/engine/unzip/worker.ts'),
  'shell-worker.js': () => bundlePageScript('webview/engine/shell/worker.ts'),
  'templates.json': () => JSON.stringify(buildTemplateArchive()),
  'tree-sitter.wasm': readParserRuntime,
  'tree-sitter-php.wasm': readParserGrammar,
  'xdebug.so': () => buildRuntimeFile(BUNDLED_RUNTIME_VERSION, 'xdebug.so'),
  'ssh-client-worker.js': () => bundlePageScript('webview/engine/ssh/worker.ts', NODE_POLYFILLS),
  'postgres-driver-worker.js': () => bundlePageScript('webview/engine/databases/worker.ts'),
};

/** Writes the assets to `generated/`, unless their inputs are unchanged. Several builds may run at once. */
export async function buildAssets(missingPackagePolicy: MissingPackagePolicy = 'warn'): Promise<void> {
  preparePhpPackages(missingPackagePolicy);
  const inputHash = hashInputs();
  if (existsSync(INPUT_HASH_PATH) && readFileSync(INPUT_HASH_PATH, 'utf8') === inputHash) return;

  mkdirSync(GENERATED_DIRECTORY, { recursive: true });
  await Promise.all(
    Object.entries(ASSET_BUILDERS).map(async ([name, buildAsset]) => {
      writeAtomically(getAssetPath(name as AssetName), await buildAsset());
    }),
  );
  // expo-font needs the extension.
  writeAtomically(path.join(GENERATED_DIRECTORY, 'mono-font.ttf'), buildMonoFont());
  await buildExtraRuntimes();
  writeAtomically(INPUT_HASH_PATH, inputHash);
}

function preparePhpPackages(missingPackagePolicy: MissingPackagePolicy): void {
  try {
    installPhpPackages();
  } catch (error) {
    if (!(error instanceof PhpPackageInstallError)) throw error;
    const message = `Composer and the PHP stubs cannot be bundled (${error.message}). That needs PHP 8, Composer 2 and access to Packagist.`;
    if (missingPackagePolicy === 'fail') throw new Error(message, { cause: error });
    if (missingPackagePolicy === 'warn') console.warn(message);
  }
}

function hashInputs(): string {
  const hash = createHash('sha256').update(readSource('package-lock.json')).update(EXTRA_VERSIONS.join());
  hash.update(String(arePhpPackagesInstalled()));
  for (const filePath of INPUT_DIRECTORIES.flatMap((directory) =>
    listFiles(path.join(REPOSITORY_DIRECTORY, directory)),
  )) {
    hash.update(filePath).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}
