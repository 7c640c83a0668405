import { bytesToHex } from '@noble/hashes/utils.js';
import { unzlibSync } from 'fflate';
import { GitError } from '../../../../src/protocol/git-error';
import { ByteReader } from './bytes';
import { type GitObject, type ObjectType, OID_BYTES } from './git-object';
import type { PackIndex } from './pack-index';

const TYPE_BY_CODE: Record<number, ObjectType> = { 1: 'commit', 2: 'tree', 3: 'blob', 4: 'tag' };
const OFFSET_DELTA_CODE = 6;
const COPY_INSTRUCTION_BIT = 0x80;
const DEFAULT_COPY_LENGTH = 0x10000;
const MAX_CACHED_BASE_BYTES = 16 * 1024 * 1024;

/**
 * Reads single objects from a pack, as gitformat-pack describes. isomorphic-git 1.47 loads a whole pack to read one
 * object, which would move all of it across the bridge for each command.
 */
export class PackFile {
  private readonly basesByOffset = new Map<number, GitObject>();
  private cachedByteCount = 0;

  constructor(
    readonly index: PackIndex,
    private readonly size: number,
    private readonly readRange: (start: number, end: number) => Uint8Array,
  ) {}

  findObject(oid: string): GitObject | undefined {
    const offset = this.index.findOffset(oid);
    return offset === undefined ? undefined : (this.basesByOffset.get(offset) ?? this.readObjectAt(offset));
  }

  private readObjectAt(offset: number): GitObject {
    const endOffset = this.index.findNextOffset(offset) ?? this.size - OID_BYTES;
    const reader = new ByteReader(this.readRange(offset, endOffset));
    // Bits 4 to 6 of the header are the type. The others are the size.
    const header = reader.readSize();
    const typeCode = Math.floor(header / 16) % 8;
    const size = Math.floor(header / 128) * 16 + (header % 16);
    const inflateData = (): Uint8Array => unzlibSync(reader.readBytes(), { out: new Uint8Array(size) });

    const type = TYPE_BY_CODE[typeCode];
    if (type) return { type, content: inflateData() };

    const baseOffset =
      typeCode === OFFSET_DELTA_CODE
        ? offset - reader.readOffset()
        : this.index.findOffset(bytesToHex(reader.readBytes(OID_BYTES)));
    if (baseOffset === undefined) throw new GitError('A pack of this repository is damaged.');
    const base = this.readBaseAt(baseOffset);
    return { type: base.type, content: applyDelta(base.content, inflateData()) };
  }

  private readBaseAt(offset: number): GitObject {
    const cachedBase = this.basesByOffset.get(offset);
    if (cachedBase) return cachedBase;

    const base = this.readObjectAt(offset);
    if (this.cachedByteCount > MAX_CACHED_BASE_BYTES) {
      this.basesByOffset.clear();
      this.cachedByteCount = 0;
    }
    this.basesByOffset.set(offset, base);
    this.cachedByteCount += base.content.length;
    return base;
  }
}

function applyDelta(base: Uint8Array, delta: Uint8Array): Uint8Array {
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
