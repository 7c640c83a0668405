import { readFile } from 'node:fs/promises';
import { getAssetPath } from '../../scripts/assets/locations';
import { type AssetName, CA_BUNDLE_FILE_NAME } from '../../src/protocol/assets';
import type { Base64 } from '../../src/protocol/files';

/** On a developer's computer, PHP trusts the CA file that the other programs there trust, such as that of a proxy. */
export function readNodeAsset(name: AssetName): Promise<Base64> {
  const overridePath = name === CA_BUNDLE_FILE_NAME ? process.env.SSL_CERT_FILE : undefined;
  return readFile(overridePath || getAssetPath(name), 'base64');
}
