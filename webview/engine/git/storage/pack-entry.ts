// One object within a pack, as gitformat-pack describes it: a header, and the compressed content or delta.
import { bytesToHex } from '@noble/hashes/utils.js';
import { unzlibSync, zlibSync } from 'fflate';
import { GitError } from '../../../../src/protocol/git-error';
import { ByteReader, concatenateBytes, encodeSize } from './bytes';
import { type GitObject, type ObjectType, OID_BYTES } from './git-object';

/** By their codes, which start at 1. */
const OBJECT_TYPES: ObjectType[] = ['commit', 'tree', 'blob', 'tag'];
const OFFSET_DELTA_CODE = 6;
const COPY_INSTRUCTION_BIT = 0x80;
const DEFAULT_COPY_LENGTH = 0x10000;

export type EntryHeader = { inflatedSize: number } & (
  | { type: ObjectType }
  /** `base` is the offset or the id of the object that the delta applies to. */
  | { type: 'delta'; base: number | string }
);

/** `offset` is the position of the entry in its pack. */
export function readEntryHeader(reader: ByteReader, offset: number): EntryHeader {
  // Bits 4 to 6 are the type. The others are the size.
  const bits = reader.readSize();
  const typeCode = Math.floor(bits / 16) % 8;
  const inflatedSize = Math.floor(bits / 128) * 16 + (bits % 16);
  const type = OBJECT_TYPES[typeCode - 1];
  if (type) return { type, inflatedSize };
  const base =
    typeCode === OFFSET_DELTA_CODE ? offset - reader.readOffset() : bytesToHex(reader.readBytes(OID_BYTES));
  return { type: 'delta', inflatedSize, base };
}

/** `data` is the content of the object, or its delta. */
export function decodeEntry(bytes: Uint8Array, offset: number): { header: EntryHeader; data: Uint8Array } {
  const reader = new ByteReader(bytes);
  const header = readEntryHeader(reader, offset);
  return { header, data: unzlibSync(reader.readBytes(), { out: new Uint8Array(header.inflatedSize) }) };
}

export function encodeEntry({ type, content }: GitObject): Uint8Array {
  const typeCode = OBJECT_TYPES.indexOf(type) + 1;
  const bits = Math.floor(content.length / 16) * 128 + typeCode * 16 + (content.length % 16);
  return concatenateBytes([encodeSize(bits), zlibSync(content)]);
}

export function applyDelta(base: Uint8Array, delta: Uint8Array): Uint8Array {
  const reader = new ByteReader(delta);
  if (reader.readSize() !== base.length) throw new GitError('A pack of this repository is damaged.');
  const result = new Uint8Array(reader.readSize());
  let writtenCount = 0;
  while (!reader.isAtEnd) {
    const instruction = reader.readByte();
    const part =
      instruction & COPY_INSTRUCTION_BIT
        ? readCopiedPart(reader, instruction, base)
        : reader.readBytes(instruction);
    result.set(part, writtenCount);
    writtenCount += part.length;
  }
  return result;
}

/** Each of the low seven bits of `instruction` says whether one byte of the start or the length follows. */
function readCopiedPart(reader: ByteReader, instruction: number, base: Uint8Array): Uint8Array {
  const readField = (firstBit: number, byteCount: number): number => {
    let value = 0;
    for (let index = 0; index < byteCount; index++) {
      if (instruction & (1 << (firstBit + index))) value += reader.readByte() * 256 ** index;
    }
    return value;
  };
  const start = readField(0, 4);
  return base.subarray(start, start + (readField(4, 3) || DEFAULT_COPY_LENGTH));
}
