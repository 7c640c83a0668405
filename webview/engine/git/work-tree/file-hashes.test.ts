import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FileHashes, selectReliableStamps } from './file-hashes';

const STAMP = { oid: 'first', size: 5, modifiedAtMs: 1000 };

const listReliablePaths = (stamps, indexTimeMs) => [
  ...selectReliableStamps(new Map(Object.entries(stamps)), indexTimeMs).keys(),
];

test('a stamp from the millisecond in which the index was written is not trusted', () => {
  assert.deepEqual(listReliablePaths({ older: { ...STAMP, modifiedAtMs: 999 }, racy: STAMP }, 1000), [
    'older',
  ]);
});

test('files that differ only in content are not trusted, because a rename could swap them', () => {
  assert.deepEqual(
    listReliablePaths({ a: STAMP, b: { ...STAMP, oid: 'second' }, c: { ...STAMP, size: 6 } }, 2000),
    ['c'],
  );
});

test('a file that was seen to change is not trusted, although its size and time are the same', () => {
  const hashes = new FileHashes();
  const findOid = () => hashes.findOid('a', { size: 5, modifiedAtMs: 1000 }, STAMP);
  assert.deepEqual([findOid(), findOid()], ['first', undefined]);
});
