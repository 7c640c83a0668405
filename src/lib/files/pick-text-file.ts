import { FileError } from '../../protocol/files';
import { decodeText, getByteLength } from '../encoding/base64';
import type { Device } from '../platform/platform';
import { createTransferDirectory } from '../projects/transfer-files';

export type PickingDevice = Pick<Device, 'files' | 'pickers' | 'createUuid'>;

/** Returns the text of the file that the user picks, or undefined on Cancel. No copy of the file remains. */
export async function pickTextFile(device: PickingDevice, maxByteCount: number): Promise<string | undefined> {
  const transferDirectory = await createTransferDirectory(device);
  const pickedPath = `${transferDirectory}/text`;
  try {
    const fileName = await device.pickers.pickFile(pickedPath);
    if (fileName === undefined) return undefined;
    const data = await device.files.readRange(pickedPath, 0, maxByteCount + 1);
    if (getByteLength(data) > maxByteCount) throw new FileError('EFBIG', fileName);
    return decodeText(data);
  } finally {
    await device.files.remove(transferDirectory);
  }
}
