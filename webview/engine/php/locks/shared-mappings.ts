import { type Entry, findEntryPath } from '../../files/entry';
import type { ProcessContext } from '../../process/serve-program';
import type { Heap } from '../heap';

interface Mapping {
  entry: Entry;
  fileOffset: number;
  address: number;
  /** The content when it was last stored or loaded. */
  baseline: Int32Array<ArrayBuffer>;
}

const WORD_BYTES = Int32Array.BYTES_PER_ELEMENT;

/**
 * Writable `MAP_SHARED` mappings, which SQLite uses for the index of a write-ahead log. Workers share no memory, so
 * each has a copy: its changes are stored when the process publishes its locks, and it is reloaded with each lease.
 */
export class SharedMappings {
  private mappings: Mapping[] = [];

  constructor(
    private readonly heap: Heap,
    private readonly context: ProcessContext,
  ) {}

  addMapping(entry: Entry, fileOffset: number, address: number, length: number): void {
    const baseline = this.viewWords(address, Math.floor(length / WORD_BYTES)).slice();
    this.mappings.push({ entry, fileOffset, address, baseline });
    // The mapped content may refer to writes, such as frames of the log, that the process has not heard of.
    this.context.host.expireCache();
  }

  removeMapping(address: number): void {
    const mapping = this.mappings.find((candidate) => candidate.address === address);
    if (!mapping) return;
    this.storeMappings(mapping.entry);
    this.mappings = this.mappings.filter((candidate) => candidate !== mapping);
  }

  /** Writes from the end of the file to its start, so that nobody sees a header before the data that it counts. */
  storeMappings(entry: Entry): void {
    for (const mapping of this.findMappings(entry).reverse()) {
      const { fileOffset, address, baseline } = mapping;
      const words = this.viewWords(address, baseline.length);
      // Only the changed words: other processes own the rest.
      for (const [start, end] of findChangedRuns(baseline, words).reverse()) {
        const bytes = this.heap.viewBytes(address + start * WORD_BYTES, (end - start) * WORD_BYTES);
        this.context.files.contents.writeBytes(entry, fileOffset + start * WORD_BYTES, bytes);
      }
      baseline.set(words);
    }
  }

  /** Afterwards, the process's view of every other file is at least as new as the mappings. */
  reloadMappings(entry: Entry): void {
    this.storeMappings(entry);
    while (this.findMappings(entry).filter((mapping) => this.loadMapping(mapping)).length > 0) {
      this.context.host.call('synchronize', {});
    }
  }

  /** Returns whether the content has changed. */
  private loadMapping({ entry, fileOffset, address, baseline }: Mapping): boolean {
    const content = new Int32Array(baseline.length);
    this.context.files.contents.readBytes(entry, fileOffset, new Uint8Array(content.buffer));
    const hasChanged = findChangedRuns(baseline, content).length > 0;
    baseline.set(content);
    this.viewWords(address, content.length).set(content);
    return hasChanged;
  }

  /** The mappings of a removed file are private. */
  private findMappings(entry: Entry): Mapping[] {
    if (findEntryPath(entry) === undefined) return [];
    return this.mappings.filter((mapping) => mapping.entry === entry);
  }

  private viewWords(address: number, wordCount: number): Int32Array {
    return new Int32Array(this.heap.viewBytes(0).buffer, address, wordCount);
  }
}

function findChangedRuns(before: Int32Array, after: Int32Array): [start: number, end: number][] {
  const runs: [start: number, end: number][] = [];
  for (let index = 0; index < before.length; index++) {
    if (before[index] === after[index]) continue;
    const lastRun = runs.at(-1);
    if (lastRun?.[1] === index) lastRun[1] += 1;
    else runs.push([index, index + 1]);
  }
  return runs;
}
