import { resolvePath } from '../../../src/protocol/paths';
import { getKnownChildren } from '../files/entry';
import type { LazyFileSystem } from '../files/lazy-file-system';
import { DEFAULT_CREATION_MODE, ERRNO, OPEN_FLAGS } from './abi';
import type { EmscriptenFs, FsNode, FsStream } from './emscripten';
import type { PhpInstance } from './php-instance';
import type { VolumeBackend, VolumeObserver } from './volume-backend';

const WRITE_PERMISSION_BITS = 0o222;

/**
 * Makes the volume's directories children of Emscripten's root. They are not mounts, so that a rename between two
 * of them is not a cross-device error. Call it last: afterwards nothing can be created outside the volume.
 */
export function mountVolume(
  { fs }: PhpInstance,
  files: LazyFileSystem,
  backend: VolumeBackend,
  observer: VolumeObserver,
): void {
  for (const path of ['/tmp', '/home/web_user', '/home']) fs.rmdir(path);
  removeWritePermission(fs, fs.root);
  for (const entry of getKnownChildren(files.tree.root)) {
    const node = backend.getNode(fs.root, entry);
    fs.root.contents = { ...fs.root.contents, [entry.name]: node };
    fs.hashAddNode(node);
  }

  const { hashAddNode, lookupPath, mkdir, open } = fs;
  // Emscripten never revalidates its name table, so the backend's nodes stay out of it.
  fs.hashAddNode = (node): void => {
    if (!backend.findEntry(node)) hashAddNode(node);
  };
  fs.lookupPath = (path, options): ReturnType<typeof lookupPath> => {
    const node = options?.parent ? undefined : backend.findCachedNode(path);
    if (node) return { path, node };
    files.lookUpAhead([resolvePath(fs.cwd(), path)]);
    return lookupPath(path, options);
  };
  // Emscripten applies no umask, and skips O_TRUNC for a file that it believes to be new.
  fs.open = (path, flags, mode = DEFAULT_CREATION_MODE): FsStream => {
    if (flags & OPEN_FLAGS.O_EXCL) observer.onExclusiveCreation();
    const stream = open(path, flags & ~OPEN_FLAGS.O_TRUNC, mode & ~backend.umask);
    const entry = backend.findEntry(stream.node);
    if (entry && flags & OPEN_FLAGS.O_TRUNC) files.contents.resizeFile(entry, 0);
    return stream;
  };
  fs.mkdir = (path, mode): FsNode => {
    observer.onExclusiveCreation();
    return mkdir(path, mode);
  };
  enforceTrailingSlashes(fs, backend);
}

/** Emscripten ignores a trailing slash. On POSIX it follows a symlink, and requires a directory. */
function enforceTrailingSlashes(fs: EmscriptenFs, backend: VolumeBackend): void {
  const { lookupPath, rename } = fs;
  const assertNotFile = (node: FsNode): void => {
    if (backend.findEntry(node)?.status.type === 'file') throw new fs.ErrnoError(ERRNO.ENOTDIR);
  };
  fs.lookupPath = (path, options): ReturnType<typeof lookupPath> => {
    if (!path.endsWith('/')) return lookupPath(path, options);
    const result = lookupPath(path, { ...options, follow: true });
    assertNotFile(result.node);
    return result;
  };
  fs.rename = (path, targetPath): void => {
    if (path.endsWith('/') || targetPath.endsWith('/')) assertNotFile(lookupPath(path).node);
    rename(path, targetPath);
  };
}

/** A file written to an in-memory directory would vanish with the process, so PHP must see that write fail. */
function removeWritePermission(fs: EmscriptenFs, node: FsNode): void {
  if (!fs.isDir(node.mode)) return;
  node.mode &= ~WRITE_PERMISSION_BITS;
  for (const child of Object.values(node.contents ?? {})) removeWritePermission(fs, child);
}
