import type { AssetName } from '../../../src/protocol/assets';
import { COMPOSER_PATH } from '../../../src/protocol/commands';
import type { EmscriptenFs } from './emscripten';

const COMPOSER_ASSET_NAME: AssetName = 'composer.phar';

/** Composer is 6 MB, so only a process whose `command` names it gets its content. */
export async function loadComposerFile(fs: EmscriptenFs, command: string[]): Promise<void> {
  if (!command.includes(COMPOSER_PATH)) return;
  const response = await fetch(COMPOSER_ASSET_NAME);
  if (!response.ok) throw new Error(`The gateway answered ${response.status} for ${COMPOSER_ASSET_NAME}`);
  fs.unlink(COMPOSER_PATH);
  fs.writeFile(COMPOSER_PATH, new Uint8Array(await response.arrayBuffer()), { mode: 0o555 });
}
