// `.git/index`, as gitformat-index describes it. Versions 2 to 4 are read, and version 2 is written.
import { sha1 } from '@noble/hashes/legacy.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { GitError } from '../../../../src/protocol/git-error';
import { ByteReader, concatenateBytes, createView, decodeUtf8, encodeUint32s, encodeUtf8 } from './bytes';
import { OID_BYTES } from './git-object';
import { comparePaths, type FileVersion, type MergeSides, type Snapshot } from './snapshot';
import { assertSafeName } from './trees';

/** A path is in `files` or in `conflicts`, never in both. */
export interface GitIndex {
  files: Snapshot;
  conflicts: ReadonlyMap<string, MergeSides>;
}

/** Says that a work-tree file of this size and time holds the blob `oid`. */
export interface FileStamp {
  oid: string;
  size: number;
  modifiedAtMs: number;
}

export interface StoredIndex extends GitIndex {
  stamps: ReadonlyMap<string, FileStamp>;
  /** The files marked "assume unchanged" or "skip worktree", whose edits are not reported. */
  assumedUnchangedPaths: ReadonlySet<string>;
}

interface IndexEntry {
  path: string;
  version: FileVersion;
  stage: number;
  stamp?: FileStamp;
  isAssumedUnchanged?: boolean;
}

const SIGNATURE = 0x44495243;
const WRITTEN_VERSION = 2;
const HEADER_BYTES = 12;
const FIELD_OFFSETS = { seconds: 8, nanoseconds: 12, mode: 24, size: 36, oid: 40, flags: 60, end: 62 };
const FLAGS = { assumeValid: 0x8000, extended: 0x4000, pathLengthMask: 0xfff };
const EXTENDED_FLAGS = { skipWorkTree: 0x4000, intentToAdd: 0x2000 };
const STAGE_SHIFT = 12;
/** Stages 1, 2 and 3. */
const CONFLICT_SIDES = ['base', 'ours', 'theirs'] as const;

export function decodeIndex(bytes: Uint8Array | undefined): StoredIndex {
  const files = new Map<string, FileVersion>();
  const conflicts = new Map<string, MergeSides>();
  const stamps = new Map<string, FileStamp>();
  const assumedUnchangedPaths = new Set<string>();
  for (const { path, version, stage, stamp, isAssumedUnchanged } of bytes ? decodeEntries(bytes) : []) {
    path.split('/').forEach(assertSafeName);
    const side = CONFLICT_SIDES[stage - 1];
    if (side) conflicts.set(path, { ...conflicts.get(path), [side]: version });
    else files.set(path, version);
    if (stamp && !side) stamps.set(path, stamp);
    if (isAssumedUnchanged) assumedUnchangedPaths.add(path);
  }
  return { files, conflicts, stamps, assumedUnchangedPaths };
}

function* decodeEntries(bytes: Uint8Array): Generator<IndexEntry> {
  const view = createView(bytes);
  if (bytes.length < HEADER_BYTES + OID_BYTES || view.getUint32(0) !== SIGNATURE)
    throw new GitError('The index of this repository is damaged. Delete .git/index, then unstage all files.');
  const hasCompressedPaths = view.getUint32(4) === 4;
  const reader = new ByteReader(bytes, HEADER_BYTES);
  let pathBytes: Uint8Array = new Uint8Array();

  for (let remainingCount = view.getUint32(8); remainingCount > 0; remainingCount--) {
    const start = reader.offset;
    const readField = (name: keyof typeof FIELD_OFFSETS): number =>
      view.getUint32(start + FIELD_OFFSETS[name]);
    const oid = bytesToHex(
      reader.readBytes(FIELD_OFFSETS.end).subarray(FIELD_OFFSETS.oid, FIELD_OFFSETS.flags),
    );
    const flags = view.getUint16(start + FIELD_OFFSETS.flags);
    const extendedFlags = flags & FLAGS.extended ? createView(reader.readBytes(2)).getUint16(0) : 0;
    if (hasCompressedPaths) {
      const sharedPrefix = pathBytes.subarray(0, pathBytes.length - reader.readOffset());
      pathBytes = concatenateBytes([sharedPrefix, reader.readUntil(0)]);
    } else {
      pathBytes = reader.readUntil(0);
      reader.offset = start + getPaddedLength(reader.offset - start);
    }
    // Such an entry has no content yet. Without it, its file is untracked.
    if (extendedFlags & EXTENDED_FLAGS.intentToAdd) continue;

    const modifiedAtMs = readField('seconds') * 1000 + Math.floor(readField('nanoseconds') / 1e6);
    const size = readField('size');
    yield {
      path: decodeUtf8(pathBytes),
      version: { oid, mode: readField('mode') },
      stage: (flags >> STAGE_SHIFT) & 3,
      // Git writes a size of 0 for a file that must be read again.
      stamp: size > 0 ? { oid, size, modifiedAtMs } : undefined,
      isAssumedUnchanged: Boolean(flags & FLAGS.assumeValid || extendedFlags & EXTENDED_FLAGS.skipWorkTree),
    };
  }
  assertOptionalExtensions(new ByteReader(bytes.subarray(reader.offset, -OID_BYTES)));
}

/** An extension whose name is in lower case changes the meaning of the entries. */
function assertOptionalExtensions(reader: ByteReader): void {
  while (!reader.isAtEnd) {
    if (/^[a-z]/.test(decodeUtf8(reader.readBytes(4))))
      throw new GitError('This repository uses a split or sparse index, which Howdah cannot read.');
    reader.readBytes(createView(reader.readBytes(4)).getUint32(0));
  }
}

export function encodeIndex({ files, conflicts, stamps, assumedUnchangedPaths }: StoredIndex): Uint8Array {
  const entries = [...files].map(([path, version]): IndexEntry => {
    const stamp = stamps.get(path)?.oid === version.oid ? stamps.get(path) : undefined;
    return { path, version, stage: 0, stamp, isAssumedUnchanged: assumedUnchangedPaths.has(path) };
  });
  for (const [path, sides] of conflicts) {
    for (const [index, side] of CONFLICT_SIDES.entries()) {
      if (sides[side]) entries.push({ path, version: sides[side], stage: index + 1 });
    }
  }
  entries.sort((first, second) => comparePaths(first.path, second.path));

  const header = encodeUint32s([SIGNATURE, WRITTEN_VERSION, entries.length]);
  const body = concatenateBytes([header, ...entries.map(encodeEntry)]);
  return concatenateBytes([body, sha1(body)]);
}

function encodeEntry({ path, version, stage, stamp, isAssumedUnchanged }: IndexEntry): Uint8Array {
  const pathBytes = encodeUtf8(path);
  const bytes = new Uint8Array(getPaddedLength(FIELD_OFFSETS.end + pathBytes.length + 1));
  const view = createView(bytes);
  if (stamp) {
    view.setUint32(FIELD_OFFSETS.seconds, Math.floor(stamp.modifiedAtMs / 1000));
    view.setUint32(FIELD_OFFSETS.nanoseconds, (stamp.modifiedAtMs % 1000) * 1e6);
    view.setUint32(FIELD_OFFSETS.size, stamp.size);
  }
  const flags = (isAssumedUnchanged ? FLAGS.assumeValid : 0) | (stage << STAGE_SHIFT);
  view.setUint32(FIELD_OFFSETS.mode, version.mode);
  view.setUint16(FIELD_OFFSETS.flags, flags | Math.min(pathBytes.length, FLAGS.pathLengthMask));
  bytes.set(hexToBytes(version.oid), FIELD_OFFSETS.oid);
  bytes.set(pathBytes, FIELD_OFFSETS.end);
  return bytes;
}

function getPaddedLength(entryLength: number): number {
  return Math.ceil(entryLength / 8) * 8;
}
