import { GitError } from '../../../../src/protocol/git-error';
import { type GitObject, OID_BYTES } from './git-object';
import { applyDelta, decodeEntry } from './pack-entry';
import type { PackIndex } from './pack-index';

const MAX_CACHED_BASE_BYTES = 16 * 1024 * 1024;

/**
 * Reads single objects from a pack. isomorphic-git 1.47 loads a whole pack to read one object, which
 * would move all of it across the bridge for each command.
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
    const { header, data } = decodeEntry(this.readRange(offset, endOffset), offset);
    if (header.type !== 'delta') return { type: header.type, content: data };

    const baseOffset = typeof header.base === 'number' ? header.base : this.index.findOffset(header.base);
    if (baseOffset === undefined) throw new GitError('A pack of this repository is damaged.');
    const base = this.readBaseAt(baseOffset);
    return { type: base.type, content: applyDelta(base.content, data) };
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
