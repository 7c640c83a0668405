import { Reader } from '@zip.js/zip.js/lib/zip-core-native.js';
import { FileError, MAX_WHOLE_FILE_BYTES } from '../../../src/protocol/files';
import type { HostConnection } from '../process/host-connection';
import { leaveStreamCallback } from './stream-callback';

/** Reads a file of any size through one window. It bypasses the block cache, which would keep 96 MiB of it. */
export class RangeReader extends Reader<undefined> {
  private windowOffset = 0;
  private windowBytes: Uint8Array = new Uint8Array();

  constructor(
    private readonly host: HostConnection,
    private readonly path: string,
    size: number,
  ) {
    super();
    this.size = size;
  }

  override async readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    await leaveStreamCallback();
    return this.readBytes(offset, length);
  }

  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(offset: number, length: number): Uint8Array {
    const bytes = new Uint8Array(Math.max(0, Math.min(length, this.size - offset)));
    let copiedCount = 0;
    while (copiedCount < bytes.length) {
      const slice = this.viewFrom(offset + copiedCount).subarray(0, bytes.length - copiedCount);
      bytes.set(slice, copiedCount);
      copiedCount += slice.length;
    }
    return bytes;
  }

  private viewFrom(offset: number): Uint8Array {
    if (offset < this.windowOffset || offset >= this.windowOffset + this.windowBytes.length) {
      // The last window is a whole one, so that a small archive, whose directory is read first, takes one request.
      const windowOffset = Math.max(0, Math.min(offset, this.size - MAX_WHOLE_FILE_BYTES));
      const range = { path: this.path, offset: windowOffset, length: MAX_WHOLE_FILE_BYTES };
      const [bytes] = this.host.call('readRange', range).blobs;
      if (!bytes || windowOffset + bytes.length <= offset) throw new FileError('ESTALE', this.path);
      this.windowOffset = windowOffset;
      this.windowBytes = bytes;
    }
    return this.windowBytes.subarray(offset - this.windowOffset);
  }
}
