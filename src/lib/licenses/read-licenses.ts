import type { PackageLicense } from '../../protocol/assets';
import { decodeText } from '../encoding/base64';
import type { Assets } from '../platform/platform';

export async function readLicenses(assets: Assets): Promise<PackageLicense[]> {
  return JSON.parse(decodeText(await assets.readAsset('licenses.json'))) as PackageLicense[];
}
