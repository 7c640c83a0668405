/** The files that `scripts/build-assets.ts` generates and the app ships, with their media types. */
export const ASSET_MEDIA_TYPES = {
  'archive-worker.js': 'text/javascript; charset=utf-8',
  'ca-certificates.crt': 'application/x-pem-file',
  'composer.phar': 'application/octet-stream',
  'composer-version.txt': 'text/plain; charset=utf-8',
  'database-driver.php': 'text/plain; charset=utf-8',
  'demo.json': 'application/json',
  'editor.html': 'text/html; charset=utf-8',
  'editor-find-worker.js': 'text/javascript; charset=utf-8',
  'editor-font.ttf': 'font/ttf',
  'editor-page.js': 'text/javascript; charset=utf-8',
  'engine.html': 'text/html; charset=utf-8',
  'engine-page.js': 'text/javascript; charset=utf-8',
  'intl.so': 'application/wasm',
  'git-worker.js': 'text/javascript; charset=utf-8',
  'language-worker.js': 'text/javascript; charset=utf-8',
  'licenses.json': 'application/json',
  'php-loader.js': 'text/javascript; charset=utf-8',
  'php-symbols.gz': 'application/gzip',
  'php-worker.js': 'text/javascript; charset=utf-8',
  'php.wasm': 'application/wasm',
  'search-worker.js': 'text/javascript; charset=utf-8',
  'shell-utilities.js': 'text/javascript; charset=utf-8',
  'unzip-worker.js': 'text/javascript; charset=utf-8',
  'shell-worker.js': 'text/javascript; charset=utf-8',
  'templates.json': 'application/json',
  'tree-sitter.wasm': 'application/wasm',
  'tree-sitter-php.wasm': 'application/wasm',
  'xdebug.so': 'application/wasm',
  'ssh-client-worker.js': 'text/javascript; charset=utf-8',
  'server-worker.js': 'text/javascript; charset=utf-8',
  'postgres-driver-worker.js': 'text/javascript; charset=utf-8',
} as const;

export type AssetName = keyof typeof ASSET_MEDIA_TYPES;

export function isAssetName(name: string): name is AssetName {
  return Object.hasOwn(ASSET_MEDIA_TYPES, name);
}

export const BUNDLED_RUNTIME_VERSION = '8.3';

/** Mozilla's list of certificate authorities. */
export const CA_BUNDLE_FILE_NAME: AssetName = 'ca-certificates.crt';

/** Content of `demo.json`: the base64 content of each file, keyed by its path in the project. */
export type DemoArchive = Record<string, string>;

/** Content of `templates.json`. */
export type TemplateArchive = Record<'library' | 'web-app', DemoArchive>;

/** One element of `licenses.json`. */
export interface PackageLicense {
  name: string;
  version: string;
  /** SPDX expression. */
  license: string;
  text: string;
}
