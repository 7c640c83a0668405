import { Buffer } from 'buffer';
import type { BufferEncoding, FileContent, FsStat, IFileSystem } from 'just-bash/browser';
import { FileError } from '../../../../src/protocol/files';
import { isVolumePath, resolvePath } from '../../../../src/protocol/paths';
import { type Entry, getEntryPath } from '../../files/entry';
import type { PathFileSystem } from '../../files/path-file-system';
import { MAX_BUFFERED_BYTES } from '../io/input';
import { decodeText, encodeText } from '../io/text-codec';
import { copyPath } from '../utilities/copy-path';

type EncodingOption = BufferEncoding | { encoding?: BufferEncoding | null } | undefined;

/** The volume as just-bash's commands expect it. */
export function createFileSystemAdapter(files: PathFileSystem): IFileSystem {
  const readBytes = (path: string): Uint8Array => {
    if (files.getEntry(path).status.size > MAX_BUFFERED_BYTES) throw new FileError('EFBIG', path);
    return files.readFile(path);
  };
  const getWritableEntry = (path: string): Entry => {
    const entry = files.getEntry(path);
    if (!isVolumePath(getEntryPath(entry))) throw new FileError('EACCES', path);
    return entry;
  };

  return {
    readFile: async (path, options) =>
      isBinaryEncoding(options)
        ? Buffer.from(readBytes(path)).toString('latin1')
        : decodeText(readBytes(path)),
    readFileBuffer: async (path) => readBytes(path),
    writeFile: async (path, content, options) => void files.writeFile(path, encodeContent(content, options)),
    appendFile: async (path, content, options) => files.appendFile(path, encodeContent(content, options)),
    exists: async (path) => files.findEntry(path) !== undefined,
    stat: async (path) => toStat(files.getEntry(path)),
    lstat: async (path) => toStat(files.getEntry(path, { followsLink: false })),
    realpath: async (path) => getEntryPath(files.getEntry(path)) || '/',
    readdir: async (path) =>
      files
        .listDirectory(path)
        .map(({ name }) => name)
        .sort(),
    mkdir: async (path) => void files.createDirectory(path),
    createExclusive: async (path, { mode, directory }) => {
      if (files.findEntry(path, { followsLink: false })) throw new FileError('EEXIST', path);
      files.entries.setMode(
        directory ? files.createDirectory(path) : files.writeFile(path, new Uint8Array()),
        mode,
      );
    },
    rm: async (path, options) => {
      if (options?.force && !files.findEntry(path, { followsLink: false })) return;
      files.removePath(path, { isRecursive: options?.recursive });
    },
    cp: async (path, targetPath, options) =>
      copyPath(files, path, targetPath, { isRecursive: options?.recursive }),
    mv: async (path, targetPath) => files.renamePath(path, targetPath),
    chmod: async (path, mode) => files.entries.setMode(getWritableEntry(path), mode & 0o777),
    utimes: async (path, _accessTime, modificationTime) =>
      files.entries.setModificationTime(getWritableEntry(path), modificationTime.getTime()),
    symlink: async (linkTarget, path) => void files.createSymlink(path, linkTarget),
    link: () => Promise.reject(new Error('A volume has no hard links')),
    readlink: async (path) => {
      const { linkTarget } = files.getEntry(path, { followsLink: false }).status;
      if (linkTarget === undefined) throw new FileError('EINVAL', path);
      return linkTarget;
    },
    resolvePath,
    // Only just-bash's own globbing calls this, and the shell has expanded every pattern already.
    getAllPaths: () => [],
  };
}

function isBinaryEncoding(options: EncodingOption): boolean {
  const encoding = typeof options === 'string' ? options : options?.encoding;
  return encoding === 'binary' || encoding === 'latin1';
}

function encodeContent(content: FileContent, options: EncodingOption): Uint8Array {
  if (typeof content !== 'string') return content;
  return isBinaryEncoding(options) ? new Uint8Array(Buffer.from(content, 'latin1')) : encodeText(content);
}

function toStat(entry: Entry): FsStat {
  const { type, mode, size, modifiedAtMs } = entry.status;
  return {
    isFile: type === 'file',
    isDirectory: type === 'directory',
    isSymbolicLink: type === 'symlink',
    mode,
    size,
    mtime: new Date(modifiedAtMs),
    identity: getEntryPath(entry) || '/',
  };
}
