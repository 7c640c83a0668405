import { decodeText } from '../encoding/base64';
import type { Volume } from './volume';

/** Returns the UTF-8 text of the file at `path`, or undefined when no file is there. */
export async function readOptionalText(
  volume: Volume,
  path: string,
  maxByteCount: number,
): Promise<string | undefined> {
  const status = await volume.getStatus(path);
  return status?.type === 'file' ? decodeText(await volume.readFile(path, maxByteCount)) : undefined;
}
