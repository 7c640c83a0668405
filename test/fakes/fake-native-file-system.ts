// The native half of expo-file-system 57 on Node's file system. Where iOS and Android differ, it follows the stricter.
import { EventEmitter } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';
import { createTemporaryDirectory } from '../support/temporary-files';

export const STORAGE_DIRECTORY = createTemporaryDirectory();

/** Emits `call` each time that the JavaScript thread waits for the file system. */
export const blockingCalls = new EventEmitter();

const MAX_INT32 = 2 ** 31 - 1;

function parseUri(uri: string) {
  if (/[[\]|^ ]/.test(uri)) throw new Error(`java.net.URISyntaxException: Illegal character in path: ${uri}`);
  return decodeURIComponent(uri.slice('file://'.length));
}

function toFilePath(uri: string) {
  blockingCalls.emit('call');
  return parseUri(uri);
}

function toUri(filePath: string) {
  return `file://${filePath.split('/').map(encodeURIComponent).join('/')}`;
}

function describePath(uri: string) {
  const status = fs.statSync(toFilePath(uri), { throwIfNoEntry: false });
  return { exists: status !== undefined, isDirectory: status?.isDirectory() ?? null };
}

class FileSystemPath {
  constructor(public uri: string) {}

  validatePath() {
    toFilePath(this.uri);
  }

  /** As on iOS, this keeps a symlink. */
  async copy(destination: FileSystemPath) {
    fs.cpSync(parseUri(this.uri), parseUri(destination.uri), { verbatimSymlinks: true });
  }

  moveSync(destination: FileSystemPath) {
    const sourcePath = toFilePath(this.uri);
    const nameInDirectory = describePath(destination.uri).isDirectory ? path.basename(sourcePath) : '';
    const targetPath = path.join(toFilePath(destination.uri), nameInDirectory);
    if (fs.existsSync(targetPath)) throw new Error('Destination already exists');
    fs.renameSync(sourcePath, targetPath);
  }
}

class FileSystemFile extends FileSystemPath {
  get exists() {
    return describePath(this.uri).isDirectory === false;
  }

  /** As on iOS, this does not follow a symlink. */
  info() {
    const status = fs.lstatSync(toFilePath(this.uri), { throwIfNoEntry: false });
    return status
      ? { exists: true, size: status.size, modificationTime: Math.floor(status.mtimeMs) }
      : { exists: false };
  }

  get size() {
    return this.info().size ?? null;
  }

  async base64() {
    return fs.readFileSync(parseUri(this.uri), 'base64');
  }

  write(content: string | Uint8Array, { encoding, append } = {}) {
    if (nativeModule.availableDiskSpace === 0) {
      const isCrash = Platform.OS === 'ios' && append && this.exists;
      throw new Error(isCrash ? 'Uncaught NSFileHandleOperationException' : 'write failed: ENOSPC');
    }
    fs.writeFileSync(toFilePath(this.uri), content, { encoding, flag: append ? 'a' : 'w' });
  }

  open(mode: string) {
    const { O_CREAT, O_RDONLY, O_RDWR } = fs.constants;
    const descriptor = fs.openSync(toFilePath(this.uri), mode === 'r' ? O_RDONLY : O_RDWR | O_CREAT);
    return {
      offset: 0,
      size: fs.fstatSync(descriptor).size,
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        const readCount = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += readCount;
        return bytes.slice(0, readCount);
      },
      writeBytes(bytes: Uint8Array) {
        blockingCalls.emit('call');
        this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

class FileSystemDirectory extends FileSystemPath {
  create({ intermediates = false, idempotent = false } = {}) {
    if (describePath(this.uri).exists && !idempotent) throw new Error('Unable to create: it already exists');
    fs.mkdirSync(toFilePath(this.uri), { recursive: intermediates });
  }

  listAsRecords() {
    return fs.readdirSync(toFilePath(this.uri), { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: toUri(path.join(entry.parentPath, entry.name)) + (entry.isDirectory() ? '/' : ''),
    }));
  }
}

const nativeModule = {
  FileSystemFile,
  FileSystemDirectory,
  documentDirectory: `${toUri(STORAGE_DIRECTORY)}/`,
  availableDiskSpace: Number.MAX_SAFE_INTEGER,
  info: describePath,
};

export default nativeModule;

/** The native half of `expo-file-system/legacy`, which works on another thread. */
export const legacyModule = {
  readDirectoryAsync: (uri: string) => fs.promises.readdir(parseUri(uri)),
  deleteAsync: (uri: string) => fs.promises.rm(parseUri(uri), { recursive: true }),
  async readAsStringAsync(uri: string, { encoding, position, length }) {
    const file = await fs.promises.open(parseUri(uri));
    const { buffer, bytesRead } = await file.read(
      Buffer.alloc(length),
      0,
      length,
      Math.min(position, MAX_INT32),
    );
    await file.close();
    return buffer.toString(encoding, 0, bytesRead);
  },
};
