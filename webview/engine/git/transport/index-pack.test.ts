import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { createLines, createNativeRepository } from '../../../../test/support/git/native-git';
import { BlockBuffer } from '../storage/block-buffer';
import { createPackIndex } from './index-pack';

// The large file spans blocks, and the edits become deltas.
const { directory, runGit, commitFiles } = createNativeRepository({
  empty: '',
  large: randomBytes(1_500_000),
});
for (const lineNumber of [1, 2, 3]) commitFiles({ 'a.txt': createLines('a', { [lineNumber]: 'edited' }) });

function indexBytes(bytes: Uint8Array) {
  const pack = new BlockBuffer();
  pack.appendBytes(bytes);
  return createPackIndex(pack, () => {});
}

for (const [baseKind, option] of [
  ['offset', '--delta-base-offset'],
  ['id', '--no-delta-base-offset'],
]) {
  test(`a pack whose deltas name their base by ${baseKind} gets the index that native git writes`, async () => {
    const basePath = `${directory}/pack-${runGit(`pack-objects --all ${option} pack`, '')}`;
    const index = await indexBytes(readFileSync(`${basePath}.pack`));
    assert.deepEqual(Buffer.from(index), readFileSync(`${basePath}.idx`));
  });
}

test('a pack with a wrong checksum is refused', async () => {
  await assert.rejects(indexBytes(new Uint8Array(32)), /damaged/);
});
