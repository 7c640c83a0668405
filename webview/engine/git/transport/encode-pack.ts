import { sha1 } from '@noble/hashes/legacy.js';
import type { Repository } from '../repository';
import { concatenateBytes, encodeUint32s } from '../storage/bytes';
import { encodeEntry } from '../storage/pack-entry';

const SIGNATURE = 0x5041434b;
const VERSION = 2;
/** Each part costs a round trip to the app. */
const MIN_PART_BYTES = 256 * 1024;

/** Yields a pack without deltas in parts, and reads each object only when its part is asked for. */
export function* encodePack({ objects, environment }: Repository, oids: string[]): Generator<Uint8Array> {
  const header = encodeUint32s([SIGNATURE, VERSION, oids.length]);
  const hash = sha1.create().update(header);
  const unsentBytes = [header];
  let unsentByteCount = 0;
  for (const [completedCount, oid] of oids.entries()) {
    environment.reportProgress({ phase: 'preparing', completedCount, totalCount: oids.length });
    const entry = encodeEntry(objects.readObject(oid));
    hash.update(entry);
    unsentBytes.push(entry);
    unsentByteCount += entry.length;
    if (unsentByteCount < MIN_PART_BYTES) continue;
    yield concatenateBytes(unsentBytes.splice(0));
    unsentByteCount = 0;
  }
  environment.reportProgress({ phase: 'sending', completedCount: 0 });
  yield concatenateBytes([...unsentBytes, hash.digest()]);
}
