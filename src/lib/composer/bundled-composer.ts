import { decodeText } from '../encoding/base64';
import type { Assets } from '../platform/platform';

export const BUNDLING_ADVICE =
  'Install PHP 8 and Composer 2 on the computer that builds Howdah, then build it again while online.';

export class ComposerMissingError extends Error {
  constructor() {
    super(`Composer is not in this build. ${BUNDLING_ADVICE}`);
    this.name = 'ComposerMissingError';
  }
}

/** Returns undefined when the asset build could not install Composer, which only a development build tolerates. */
export async function readComposerVersion(assets: Pick<Assets, 'readAsset'>): Promise<string | undefined> {
  return decodeText(await assets.readAsset('composer-version.txt')) || undefined;
}
