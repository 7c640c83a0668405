import { bytesToHex } from '@noble/hashes/utils.js';
import { GitError } from '../../../../src/protocol/git-error';
import { createView } from './bytes';
import { OID_BYTES } from './git-object';

const SIGNATURE = 0xff744f63;
const FANOUT_OFFSET = 8;
const OID_TABLE_OFFSET = FANOUT_OFFSET + 256 * 4;
const CRC_BYTES = 4;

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
