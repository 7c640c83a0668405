import { FileError } from '../../protocol/files';
import { decodeText, getByteLength } from '../encoding/base64';
import type { Device } from './platform';
import { removeIfPresent } from './remove-if-present';

/** The picker can only copy a file. The copy may hold a secret, so it is removed as soon as it is read. */
const PICKED_FILE_PATH = 'picked-text';

/** Returns the text of the file that the user picks, or undefined on Cancel. */
export async function pickTextFile(
  { files, pickers }: Pick<Device, 'files' | 'pickers'>,
  maxByteCount: number,
): Promise<string | undefined> {
  try {
    const fileName = await pickers.pickFile(PICKED_FILE_PATH);
    if (fileName === undefined) return undefined;
    const data = await files.readRange(PICKED_FILE_PATH, 0, maxByteCount + 1);
    if (getByteLength(data) > maxByteCount) throw new FileError('EFBIG', fileName);
    return decodeText(data);
  } finally {
    await removeIfPresent(files, PICKED_FILE_PATH);
  }
}
