import type { FileOperation } from '../../protocol/files';
import type { WriterId } from './change-log';
import { WriteFailedError } from './errors';
import type { Volume } from './volume';

/** Applies `operation`, and rejects with a `WriteFailedError` that names its file. */
export async function applyWrite(
  volume: Volume,
  operation: FileOperation,
  writerId: WriterId,
): Promise<void> {
  try {
    await volume.applyOperation(operation, writerId);
  } catch (cause) {
    throw new WriteFailedError(operation.path, cause);
  }
}
