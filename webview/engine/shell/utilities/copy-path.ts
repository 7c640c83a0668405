import { MAX_WHOLE_FILE_BYTES } from '../../../../src/protocol/files';
import type { Entry } from '../../files/entry';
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
  for (const entry of files.entries.contents.prefetchAhead(targetPaths.keys())) {
    copyEntry(files, entry, targetPaths.get(entry) ?? targetPath, preservesMetadata);
  }
}

function copyEntry(
  files: PathFileSystem,
  entry: Entry,
  targetPath: string,
  preservesMetadata: boolean,
): void {
  const { type, linkTarget, size, mode, modifiedAtMs } = entry.status;
  if (type === 'directory') return void files.createDirectory(targetPath);
  const isNew = !files.findEntry(targetPath, { followsLink: false });
  if (linkTarget !== undefined) {
    if (!isNew) files.removePath(targetPath);
    return void files.createSymlink(targetPath, linkTarget);
  }

  const { contents } = files.entries;
  const chunk = new Uint8Array(Math.min(size, MAX_WHOLE_FILE_BYTES));
  const readChunk = (offset: number): Uint8Array => chunk.slice(0, contents.readBytes(entry, offset, chunk));
  const target = files.writeFile(targetPath, readChunk(0));
  for (let offset = chunk.length; offset < size; offset += chunk.length)
    contents.writeBytes(target, offset, readChunk(offset));
  if (isNew || preservesMetadata) files.entries.setMode(target, mode);
  if (preservesMetadata) files.entries.setModificationTime(target, modifiedAtMs);
}
