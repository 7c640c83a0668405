import { sha1 } from '@noble/hashes/legacy.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { GitError } from '../../../../src/protocol/git-error';
import { concatenateBytes, createView, encodeUint32s } from './bytes';
import { OID_BYTES } from './git-object';

const SIGNATURE = 0xff744f63;
const VERSION = 2;
const FANOUT_OFFSET = 8;
const FANOUT_LENGTH = 256;
const OID_TABLE_OFFSET = FANOUT_OFFSET + FANOUT_LENGTH * 4;
const CRC_BYTES = 4;

export interface IndexedObject {
  oid: string;
  offset: number;
  /** The CRC-32 of the object's bytes in the pack. */
  checksum: number;
}

/** A version 2 `.idx` file, of a pack under 2 GiB. */
export class PackIndex {
  readonly objectCount: number;
  private readonly view: DataView;
  private sortedOffsets: Uint32Array | undefined;

  constructor(private readonly bytes: Uint8Array) {
    this.view = createView(bytes);
    if (this.view.getUint32(0) !== SIGNATURE) throw new GitError('A pack of this repository is damaged.');
    this.objectCount = this.view.getUint32(OID_TABLE_OFFSET - 4);
  }

  findOffset(oid: string): number | undefined {
    const position = this.findFirstPosition(oid);
    return position < this.objectCount && this.getOid(position) === oid
      ? this.getOffset(position)
      : undefined;
  }

  listOids(prefix: string): string[] {
    const oids: string[] = [];
    for (let position = this.findFirstPosition(prefix); position < this.objectCount; position++) {
      if (!this.getOid(position).startsWith(prefix)) break;
      oids.push(this.getOid(position));
    }
    return oids;
  }

  /** Returns undefined for the last object of the pack. */
  findNextOffset(offset: number): number | undefined {
    this.sortedOffsets ??= new Uint32Array(this.objectCount).map((_, index) => this.getOffset(index)).sort();
    const offsets = this.sortedOffsets;
    return offsets[findPartitionPoint(offsets.length, (index) => (offsets[index] ?? Infinity) <= offset)];
  }

  private findFirstPosition(prefix: string): number {
    return findPartitionPoint(this.objectCount, (position) => this.getOid(position) < prefix);
  }

  private getOid(position: number): string {
    const start = OID_TABLE_OFFSET + position * OID_BYTES;
    return bytesToHex(this.bytes.subarray(start, start + OID_BYTES));
  }

  private getOffset(position: number): number {
    return this.view.getUint32(OID_TABLE_OFFSET + this.objectCount * (OID_BYTES + CRC_BYTES) + position * 4);
  }
}

export function encodePackIndex(unsortedObjects: IndexedObject[], packChecksum: Uint8Array): Uint8Array {
  const objects = [...unsortedObjects].sort((first, second) => (first.oid < second.oid ? -1 : 1));
  const oidTable = hexToBytes(objects.map(({ oid }) => oid).join(''));
  const fanout = Array.from({ length: FANOUT_LENGTH }, (_, firstByte) =>
    findPartitionPoint(objects.length, (position) => (oidTable[position * OID_BYTES] ?? 0) <= firstByte),
  );
  const body = concatenateBytes([
    encodeUint32s([SIGNATURE, VERSION, ...fanout]),
    oidTable,
    encodeUint32s(objects.map(({ checksum }) => checksum)),
    encodeUint32s(objects.map(({ offset }) => offset)),
    packChecksum,
  ]);
  return concatenateBytes([body, sha1(body)]);
}

/** A binary search for the first index at which `isBefore` is false. */
function findPartitionPoint(length: number, isBefore: (index: number) => boolean): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}
