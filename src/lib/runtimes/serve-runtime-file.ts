import { ASSET_MEDIA_TYPES, isAssetName } from '../../protocol/assets';
import type { BufferedResponse } from '../http/response-encoding';
import type { RuntimeService } from './runtime-service';

/** The gateway's answer to a URL from `getRuntimeFileUrl`. */
export async function serveRuntimeFile(
  runtimes: RuntimeService,
  [version = '', fileName = '']: string[],
): Promise<BufferedResponse> {
  const isAbsent =
    fileName === 'xdebug.so' &&
    runtimes.isInstalled(version) &&
    !(await runtimes.hasExtension(version, 'xdebug'));
  if (isAbsent) return { statusCode: 404 };
  const mediaType = isAssetName(fileName) ? ASSET_MEDIA_TYPES[fileName] : 'application/octet-stream';
  const body = await runtimes.readFile(version, fileName);
  return { statusCode: 200, headers: { 'Content-Type': mediaType }, body };
}
