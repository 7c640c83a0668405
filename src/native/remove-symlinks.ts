import { Directory, File, FileMode } from 'expo-file-system';
import { createTimeSlicer } from './time-slice';

/**
 * iOS copies a symlink as a symlink, through which a project could reach the rest of the app's storage. This removes
 * every symlink at or below `entry`. `delete()` refuses a dangling one, so they leave inside `trashDirectory`.
 */
export async function removeSymlinks(entry: File | Directory, trashDirectory: Directory): Promise<void> {
  const yieldIfDue = createTimeSlicer();
  const entries = [entry];
  trashDirectory.create({ idempotent: true });
  for (const [index, current] of entries.entries()) {
    await yieldIfDue();
    if (current instanceof Directory) current.list().forEach((child) => entries.push(child));
    else if (isSymlink(current)) current.moveSync(new File(trashDirectory, String(index)));
  }
  trashDirectory.delete();
}

/** expo-file-system 57 lists every symlink as a file. Its `info()` describes the link, and all else the target. */
function isSymlink(file: File): boolean {
  if (!file.exists) return true;
  const handle = file.open(FileMode.ReadOnly);
  const targetSize = handle.size;
  handle.close();
  return targetSize !== file.info().size;
}
