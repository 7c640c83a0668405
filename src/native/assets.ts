import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import composer from '../../generated/composer.phar.bin';
import demo from '../../generated/demo.json.bin';
import editorFont from '../../generated/editor-font.ttf.bin';
import editorScript from '../../generated/editor-page.js.bin';
import editorHtml from '../../generated/editor.html.bin';
import engineScript from '../../generated/engine-page.js.bin';
import engineHtml from '../../generated/engine.html.bin';
import licenses from '../../generated/licenses.json.bin';
import phpLoader from '../../generated/php-loader.js.bin';
import phpWorker from '../../generated/php-worker.js.bin';
import phpBinary from '../../generated/php.wasm.bin';
import type { AssetName } from '../protocol/assets';
import type { Base64 } from '../protocol/files';

const ASSET_IDS: Record<AssetName, number> = {
  'composer.phar': composer,
  'demo.json': demo,
  'editor.html': editorHtml,
  'editor-font.ttf': editorFont,
  'editor-page.js': editorScript,
  'engine.html': engineHtml,
  'engine-page.js': engineScript,
  'licenses.json': licenses,
  'php-loader.js': phpLoader,
  'php-worker.js': phpWorker,
  'php.wasm': phpBinary,
};

export async function readNativeAsset(name: AssetName): Promise<Base64> {
  // In a release build this needs no network: on Android it copies the asset from the package to the cache.
  const { localUri } = await Asset.fromModule(ASSET_IDS[name]).downloadAsync();
  if (!localUri) throw new Error(`Asset ${name} has no local file`);
  return new File(localUri).base64();
}
