// The native half of expo-file-system 57 on Node's file system, following its Android source.
import fs from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory } from '../support/temporary-files';

function toFilePath(uri: string) {
  if (/[[\]|^ ]/.test(uri)) throw new Error(`java.net.URISyntaxException: Illegal character in path: ${uri}`);
  return decodeURIComponent(uri.slice('file://'.length));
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

  delete() {
    fs.rmSync(toFilePath(this.uri), { recursive: true });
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

  async base64() {
    return fs.readFileSync(toFilePath(this.uri), 'base64');
  }

  write(content: string, { encoding, append }) {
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

export default {
  FileSystemFile,
  FileSystemDirectory,
  documentDirectory: `${toUri(createTemporaryDirectory())}/`,
  info: describePath,
};
