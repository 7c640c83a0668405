import type { InheritedHandle } from '../../../../src/protocol/engine';
import { FileError } from '../../../../src/protocol/files';
import { getEntryPath } from '../../files/entry';
import type { PathFileSystem } from '../../files/path-file-system';
import type { AsyncStreams } from '../../process/async-streams';
import { Input } from './input';

/** What a file descriptor of the shell refers to. */
export interface Stream {
  input?: Input;
  writeBytes?: (bytes: Uint8Array) => Promise<void>;
  /** Present when the stream is a handle that the process inherited. */
  inherited?: InheritedHandle;
  /** Present when writing appends to a file. */
  outputPath?: string;
}

export const FILE_CHUNK_BYTES = 64 * 1024;

export const NULL_STREAM: Stream = {
  input: new Input(async () => new Uint8Array()),
  writeBytes: async () => undefined,
};

export function createInheritedStream(asyncStreams: AsyncStreams, inherited: InheritedHandle): Stream {
  return {
    inherited,
    input: new Input(() => asyncStreams.readBytes(inherited.handle)),
    writeBytes: (bytes) => asyncStreams.writeBytes(inherited.handle, bytes),
  };
}

export function createBytesInput(bytes: Uint8Array): Input {
  const input = new Input(async () => new Uint8Array());
  input.unreadBytes(bytes);
  return input;
}

/** Ends at the size that the file has now, so that `cat log >> log` ends too. */
export function createFileInput(files: PathFileSystem, path: string, startOffset: number = 0): Input {
  const entry = files.getEntry(path);
  const { type, size } = entry.status;
  if (type === 'directory') throw new FileError('EISDIR', path);
  let offset = Math.min(startOffset, size);
  return new Input(async () => {
    const chunk = new Uint8Array(Math.min(FILE_CHUNK_BYTES, size - offset));
    const byteCount = files.entries.contents.readBytes(entry, offset, chunk);
    offset += byteCount;
    return chunk.subarray(0, byteCount);
  });
}

export function createFileOutput(files: PathFileSystem, path: string, mode: 'truncate' | 'append'): Stream {
  if (mode === 'truncate') files.writeFile(path, new Uint8Array());
  else files.appendFile(path, new Uint8Array());
  const outputPath = getEntryPath(files.getEntry(path));
  return { outputPath, writeBytes: async (bytes) => files.appendFile(outputPath, bytes) };
}
