// isomorphic-git 1.47 can index a pack too, but it keeps the results of deltas in memory, which for a real history is
// many times the size of the pack.
import { sha1 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { buf as computeCrc32 } from 'crc-32';
import { Inflate } from 'pako';
import { GitError } from '../../../../src/protocol/git-error';
import type { GitEnvironment } from '../environment';
import type { BlockBuffer } from '../storage/block-buffer';
import { ByteReader, createView } from '../storage/bytes';
import { type GitObject, hashObjectAsync, OID_BYTES } from '../storage/git-object';
import { applyDelta, decodeEntry, readEntryHeader } from '../storage/pack-entry';
import { encodePackIndex, type IndexedObject } from '../storage/pack-index';

const OBJECT_COUNT_OFFSET = 8;
const PACK_HEADER_BYTES = 12;
const MAX_ENTRY_HEADER_BYTES = 32;
const MAX_INFLATED_CHUNK_BYTES = 64 * 1024;

interface EntryRange {
  offset: number;
  endOffset: number;
  /** For a delta, the offset or the id of the object that it applies to. */
  base?: number | string;
}

/** Verifies `pack`, and returns its `.idx` file. */
export async function createPackIndex(
  pack: BlockBuffer,
  reportProgress: GitEnvironment['reportProgress'],
): Promise<Uint8Array> {
  const packChecksum = verifyChecksum(pack);
  const ranges = listEntryRanges(pack, reportProgress);
  const objects: IndexedObject[] = [];
  for await (const object of resolveEntries(pack, ranges)) {
    objects.push(object);
    reportProgress({ phase: 'resolving', completedCount: objects.length, totalCount: ranges.length });
  }
  if (objects.length !== ranges.length) throw createDamageError();
  return encodePackIndex(objects, packChecksum);
}

function createDamageError(): GitError {
  return new GitError('The download was damaged. Try again.');
}

function verifyChecksum(pack: BlockBuffer): Uint8Array {
  const bodyLength = Math.max(pack.length - OID_BYTES, 0);
  const hash = sha1.create();
  for (const part of pack.iterateParts(0, bodyLength)) hash.update(part);
  const checksum = hash.digest();
  if (bytesToHex(checksum) !== bytesToHex(pack.readRange(bodyLength, pack.length))) throw createDamageError();
  return checksum;
}

function listEntryRanges(pack: BlockBuffer, reportProgress: GitEnvironment['reportProgress']): EntryRange[] {
  const totalCount = createView(pack.readRange(0, PACK_HEADER_BYTES)).getUint32(OBJECT_COUNT_OFFSET);
  const ranges: EntryRange[] = [];
  for (let offset = PACK_HEADER_BYTES; offset < pack.length - OID_BYTES;) {
    const reader = new ByteReader(pack.readRange(offset, offset + MAX_ENTRY_HEADER_BYTES));
    const header = readEntryHeader(reader, offset);
    const endOffset = findStreamEnd(pack, offset + reader.offset, header.inflatedSize);
    ranges.push({ offset, endOffset, base: header.type === 'delta' ? header.base : undefined });
    offset = endOffset;
    reportProgress({ phase: 'indexing', completedCount: ranges.length, totalCount });
  }
  return ranges;
}

/** A pack does not state where a zlib stream ends. pako counts the bytes that it has read, and fflate does not. */
function findStreamEnd(pack: BlockBuffer, start: number, inflatedSize: number): number {
  const inflater = new Inflate({ chunkSize: Math.min(inflatedSize + 1, MAX_INFLATED_CHUNK_BYTES) });
  inflater.onData = (): void => undefined;
  for (const part of pack.iterateParts(start)) {
    inflater.push(part);
    if (inflater.ended) break;
  }
  if (!inflater.ended || inflater.err) throw createDamageError();
  return start + inflater.strm.total_in;
}

/** Goes from each object to the deltas on it, so that an object stays in memory only until those are applied. */
async function* resolveEntries(pack: BlockBuffer, ranges: EntryRange[]): AsyncGenerator<IndexedObject> {
  const rangesByBase = new Map(ranges.map(({ base }): [EntryRange['base'], EntryRange[]] => [base, []]));
  for (const range of ranges) rangesByBase.get(range.base)?.push(range);

  const stack: { range: EntryRange; baseObject?: GitObject }[] = [];
  const pushEntries = (base?: EntryRange['base'], baseObject?: GitObject): void => {
    for (const range of rangesByBase.get(base) ?? []) stack.push({ range, baseObject });
    rangesByBase.delete(base);
  };
  pushEntries();
  for (let next = stack.pop(); next; next = stack.pop()) {
    const { offset, endOffset } = next.range;
    const bytes = pack.readRange(offset, endOffset);
    const object = decodeObject(bytes, offset, next.baseObject);
    const oid = await hashObjectAsync(object);
    pushEntries(offset, object);
    pushEntries(oid, object);
    yield { oid, offset, checksum: computeCrc32(bytes) };
  }
}

function decodeObject(bytes: Uint8Array, offset: number, baseObject: GitObject | undefined): GitObject {
  const { header, data } = decodeEntry(bytes, offset);
  if (header.type !== 'delta') return { type: header.type, content: data };
  if (!baseObject) throw createDamageError();
  return { type: baseObject.type, content: applyDelta(baseObject.content, data) };
}
