import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import archiveWorker from '../../generated/archive-worker.js.bin';
import caBundle from '../../generated/ca-certificates.crt.bin';
import composerVersion from '../../generated/composer-version.txt.bin';
import composer from '../../generated/composer.phar.bin';
import databaseDriver from '../../generated/database-driver.php.bin';
import demo from '../../generated/demo.json.bin';
import editorFindWorker from '../../generated/editor-find-worker.js.bin';
import editorFont from '../../generated/editor-font.ttf.bin';
import editorScript from '../../generated/editor-page.js.bin';
import editorHtml from '../../generated/editor.html.bin';
import engineScript from '../../generated/engine-page.js.bin';
import engineHtml from '../../generated/engine.html.bin';
import gitWorker from '../../generated/git-worker.js.bin';
import intlExtension from '../../generated/intl.so.bin';
import languageWorker from '../../generated/language-worker.js.bin';
import licenses from '../../generated/licenses.json.bin';
import phpLoader from '../../generated/php-loader.js.bin';
import phpSymbols from '../../generated/php-symbols.gz.bin';
import phpWorker from '../../generated/php-worker.js.bin';
import phpBinary from '../../generated/php.wasm.bin';
import postgresDriverWorker from '../../generated/postgres-driver-worker.js.bin';
import searchWorker from '../../generated/search-worker.js.bin';
import serverWorker from '../../generated/server-worker.js.bin';
import shellUtilities from '../../generated/shell-utilities.js.bin';
import shellWorker from '../../generated/shell-worker.js.bin';
import sshClientWorker from '../../generated/ssh-client-worker.js.bin';
import templates from '../../generated/templates.json.bin';
import parserGrammar from '../../generated/tree-sitter-php.wasm.bin';
import parserRuntime from '../../generated/tree-sitter.wasm.bin';
import unzipWorker from '../../generated/unzip-worker.js.bin';
import xdebugExtension from '../../generated/xdebug.so.bin';
import type { Assets } from '../lib/platform/platform';
import type { AssetName } from '../protocol/assets';
import type { Base64 } from '../protocol/files';
import { getExtraRuntimeAssetId } from './extra-runtimes';

const ASSET_IDS: Record<AssetName, number> = {
  'archive-worker.js': archiveWorker,
  'ca-certificates.crt': caBundle,
  'composer.phar': composer,
  'composer-version.txt': composerVersion,
  'database-driver.php': databaseDriver,
  'demo.json': demo,
  'editor.html': editorHtml,
  'editor-find-worker.js': editorFindWorker,
  'editor-font.ttf': editorFont,
  'editor-page.js': editorScript,
  'engine.html': engineHtml,
  'engine-page.js': engineScript,
  'intl.so': intlExtension,
  'git-worker.js': gitWorker,
  'language-worker.js': languageWorker,
  'licenses.json': licenses,
  'php-loader.js': phpLoader,
  'php-symbols.gz': phpSymbols,
  'php-worker.js': phpWorker,
  'php.wasm': phpBinary,
  'search-worker.js': searchWorker,
  'server-worker.js': serverWorker,
  'shell-utilities.js': shellUtilities,
  'unzip-worker.js': unzipWorker,
  'shell-worker.js': shellWorker,
  'templates.json': templates,
  'tree-sitter.wasm': parserRuntime,
  'tree-sitter-php.wasm': parserGrammar,
  'xdebug.so': xdebugExtension,
  'ssh-client-worker.js': sshClientWorker,
  'postgres-driver-worker.js': postgresDriverWorker,
};

export function createNativeAssets(): Assets {
  return {
    readAsset: (name) => readAssetById(ASSET_IDS[name]),
    readExtraRuntimeFile: (version, fileName) => readAssetById(getExtraRuntimeAssetId(version, fileName)),
  };
}

async function readAssetById(assetId: number): Promise<Base64> {
  const asset = Asset.fromModule(assetId);
  // Android keeps its copy in the cache directory, which it may empty while the app runs.
  if (asset.localUri && !new File(asset.localUri).exists) asset.downloaded = false;
  // In a release build this needs no network: the asset comes from the app's package.
  const { localUri, name } = await asset.downloadAsync();
  if (!localUri) throw new Error(`Asset ${name} has no local file`);
  return new File(localUri).base64();
}
