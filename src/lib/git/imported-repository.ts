import { decodeText, encodeText } from '../encoding/base64';
import type { FileStore } from '../platform/file-store';

/**
 * A picked directory arrives without its executable bits. Unless its repository is told so, Git shows `artisan` as
 * modified, and the next commit removes its bit.
 */
export async function disableFileModeTracking(files: FileStore, directoryPath: string): Promise<void> {
  const configPath = `${directoryPath}/.git/config`;
  if (!(await files.exists(configPath))) return;
  const text = decodeText(await files.readFile(configPath));
  await files.writeFile(configPath, encodeText(text.replace(/(filemode\s*=\s*)true/gi, '$1false')));
}
