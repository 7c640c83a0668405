import type { FileEntry } from '@zip.js/zip.js/lib/zip-core-native.js';
import { buf as computeCrc32 } from 'crc-32';
import { inflateSync } from 'fflate';
import { ArchiveError } from '../../../src/protocol/archive';
import type { RangeReader } from './range-reader';
import { leaveStreamCallback } from './stream-callback';
import { COMPRESSION_METHODS, LOCAL_HEADER } from './zip-format';

/** zip.js builds a pipeline of web streams for each entry, which costs far more than inflating this much. */
const MAX_SMALL_ENTRY_BYTES = 256 * 1024;

/** Passes the content of `entry` to `consumeChunk` in bounded chunks, and rejects when its checksum is wrong. */
export async function readEntryContent(
  reader: RangeReader,
  entry: FileEntry,
  consumeChunk: (chunk: Uint8Array) => void,
): Promise<void> {
  const isSmall = Math.max(entry.compressedSize, entry.uncompressedSize) <= MAX_SMALL_ENTRY_BYTES;
  try {
    if (isSmall && entry.compressionMethod !== COMPRESSION_METHODS.deflate64) {
      consumeChunk(readSmallEntry(reader, entry));
    } else {
      const write = (chunk: Uint8Array): Promise<void> =>
        leaveStreamCallback().then(() => consumeChunk(chunk));
      await entry.getData(new WritableStream({ write }), { checkCrc32: true });
    }
  } catch (cause) {
    throw new ArchiveError('damaged', entry.filename, { cause });
  }
}

function readSmallEntry(reader: RangeReader, entry: FileEntry): Uint8Array {
  const header = new DataView(reader.readBytes(entry.offset, LOCAL_HEADER.byteCount).buffer);
  const dataOffset =
    entry.offset +
    LOCAL_HEADER.byteCount +
    header.getUint16(LOCAL_HEADER.nameLengthOffset, true) +
    header.getUint16(LOCAL_HEADER.extraLengthOffset, true);
  const data = reader.readBytes(dataOffset, entry.compressedSize);

  // The spare byte reveals content that is longer than the entry declares.
  const content =
    entry.compressionMethod === COMPRESSION_METHODS.deflate && data.length > 0
      ? inflateSync(data, { out: new Uint8Array(entry.uncompressedSize + 1) })
      : data;
  if (content.length !== entry.uncompressedSize || computeCrc32(content) >>> 0 !== entry.crc32) {
    throw new Error(`The size or CRC-32 of ${entry.filename} differs from its directory record`);
  }
  return content;
}
