import { type Entry, getEntryPath } from '../../files/entry';
import type { PathFileSystem } from '../../files/path-file-system';

/** A recursive copy keeps symlinks, and a plain one copies the file that a symlink leads to. */
export function copyPath(
  files: PathFileSystem,
  path: string,
  targetPath: string,
  { isRecursive = false, preservesMetadata = false },
): void {
  // The whole source is listed first, so that a target inside it cannot make the copy endless.
  const source = files.getEntry(path, { followsLink: !isRecursive || path.endsWith('/') });
  const targetPaths = new Map([[source, targetPath]]);
  for (const [entry, entryTargetPath] of targetPaths) {
    if (entry.status.type !== 'directory') continue;
    for (const child of files.entries.listChildren(entry))
      targetPaths.set(child, `${entryTargetPath}/${child.name}`);
  }
  for (const [entry, entryTargetPath] of targetPaths)
    copyEntry(files, entry, entryTargetPath, preservesMetadata);
}

function copyEntry(
  files: PathFileSystem,
  entry: Entry,
  targetPath: string,
  preservesMetadata: boolean,
): void {
  const { type, linkTarget, mode, modifiedAtMs } = entry.status;
  if (type === 'directory') return void files.createDirectory(targetPath);
  const isNew = !files.findEntry(targetPath, { followsLink: false });
  if (linkTarget !== undefined) {
    if (!isNew) files.removePath(targetPath);
    return void files.createSymlink(targetPath, linkTarget);
  }

  const target = files.copyFile(getEntryPath(entry), targetPath);
  if (isNew || preservesMetadata) files.entries.setMode(target, mode);
  if (preservesMetadata) files.entries.setModificationTime(target, modifiedAtMs);
}
