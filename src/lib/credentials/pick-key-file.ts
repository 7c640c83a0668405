import { KeyImportError } from '../../protocol/ssh';
import { decodeText, getByteLength } from '../encoding/base64';
import type { Device } from '../platform/platform';
import { MAX_PRIVATE_KEY_LENGTH } from './credential-forms';

/** The picker can only copy a file. The copy is removed as soon as it is read. */
const PICKED_FILE_PATH = 'picked-key';

/** Returns the text of the file that the user picks, or undefined on Cancel. */
export async function pickKeyFile(device: Pick<Device, 'files' | 'pickers'>): Promise<string | undefined> {
  try {
    if ((await device.pickers.pickFile(PICKED_FILE_PATH)) === undefined) return undefined;
    const data = await device.files.readRange(PICKED_FILE_PATH, 0, MAX_PRIVATE_KEY_LENGTH + 1);
    if (getByteLength(data) > MAX_PRIVATE_KEY_LENGTH) throw new KeyImportError('notPrivateKey');
    return decodeText(data);
  } finally {
    if (await device.files.exists(PICKED_FILE_PATH)) await device.files.remove(PICKED_FILE_PATH);
  }
}
