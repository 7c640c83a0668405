import { getParentPath } from '../../../../src/protocol/paths';
import type { Entry } from '../../files/entry';
import { PathFileSystem } from '../../files/path-file-system';
import type { ProcessContext } from '../../process/serve-program';
import type { GitFiles } from './git-files';

/** A process caches what it writes, and Git seldom reads that again. */
const MAX_CACHED_WRITTEN_BYTES = 8 * 1024 * 1024;

/** The files of a process's volume. */
export function createVolumeFiles({ files: entries, host }: ProcessContext): GitFiles {
  const paths = new PathFileSystem(entries);
  const findEntry = (path: string): Entry | undefined => paths.findEntry(path, { followsLink: false });
  // The change log replaces a status when another writer changes the file. This process's writes edit it in place.
  const renewStatus = (entry: Entry): void => {
    entry.status = { ...entry.status };
  };
  let cachedByteCount = 0;
  const appendPart = (entry: Entry, part: Uint8Array): void => {
    entries.contents.writeBytes(entry, entry.status.size, part);
    cachedByteCount += part.length;
    if (cachedByteCount < MAX_CACHED_WRITTEN_BYTES) return;
    entries.tree.dropContent();
    cachedByteCount = 0;
  };

  return {
    getStatus: (path) => findEntry(path)?.status,
    listDirectory: (path) => {
      const entry = paths.findEntry(path);
      return entry?.status.type === 'directory' ? entries.listChildren(entry) : [];
    },
    readFile: (path) => paths.readFile(path),
    readRange: (path, start, end) => {
      const bytes = new Uint8Array(end - start);
      return bytes.subarray(0, entries.contents.readBytes(paths.getEntry(path), start, bytes));
    },
    *prefetchFiles(items, getPath) {
      const itemEntries = items.map((item) => findEntry(getPath(item)) ?? entries.tree.root);
      const prefetcher = entries.contents.prefetchAhead(itemEntries);
      for (const item of items) {
        prefetcher.next();
        yield item;
      }
    },
    writeFile: (path, ...parts) => {
      paths.createDirectory(getParentPath(path));
      const entry = paths.writeFile(path, new Uint8Array());
      for (const part of parts) appendPart(entry, part);
      renewStatus(entry);
    },
    setMode: (path, mode) => {
      const entry = paths.getEntry(path);
      entries.setMode(entry, mode);
      renewStatus(entry);
    },
    createSymlink: (path, linkTarget) => {
      paths.createDirectory(getParentPath(path));
      paths.createSymlink(path, linkTarget);
    },
    createDirectory: (path) => paths.createDirectory(path),
    renamePath: (path, targetPath) => paths.renamePath(path, targetPath),
    removePath: (path) => {
      if (findEntry(path)) paths.removePath(path, { isRecursive: true });
    },
    synchronize: () => host.call('synchronize', {}),
    reloadStatuses: () => entries.tree.forgetAllButOpenFiles(),
  };
}
