import type { ServerHost } from '../server-host';
import { decodeEntries, encodeEntries, type IndexEntry } from './index-entry';

/** A saved file rewrites one shard, so more shards mean smaller writes. */
const SHARD_COUNT = 32;
const SHARD_NAMES = Array.from({ length: SHARD_COUNT }, (_, index) => `${index}.gz`);

/** Keeps the index between launches. */
export class IndexStore {
  private readonly changedShardNames = new Set<string>();

  constructor(private readonly host: ServerHost) {}

  /** Leaves out a damaged shard. Its files are then indexed again, which replaces it. */
  async loadEntries(): Promise<IndexEntry[]> {
    const shards = await this.host.readIndexShards(SHARD_NAMES);
    const results = await Promise.allSettled([...shards.values()].map(decodeEntries));
    return results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
  }

  markChanged(path: string): void {
    this.changedShardNames.add(getShardName(path));
  }

  async writeChangedShards(entries: Iterable<IndexEntry>): Promise<void> {
    if (this.changedShardNames.size === 0) return;
    const shards = new Map([...this.changedShardNames].map((name) => [name, [] as IndexEntry[]]));
    this.changedShardNames.clear();
    for (const entry of entries) shards.get(getShardName(entry.path))?.push(entry);
    for (const [name, shardEntries] of shards) {
      await this.host.writeIndexShard(name, await encodeEntries(shardEntries));
    }
  }
}

function getShardName(path: string): string {
  let characterSum = 0;
  for (let index = 0; index < path.length; index += 1) characterSum += path.charCodeAt(index);
  return `${characterSum % SHARD_COUNT}.gz`;
}
