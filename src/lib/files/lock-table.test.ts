import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LockTable } from './lock-table';

const lock = { kind: 'file', path: '/project/a.lock', ownerId: 1 } as const;
const range = { start: 0, end: 1, isExclusive: true };

function acquire(table, processId, { isExclusive = true, timeoutMs = 0, isAbandoned = () => false } = {}) {
  return table.acquireLock(processId, { lock, isExclusive, timeoutMs }, isAbandoned);
}

test('two processes share a shared lock', async () => {
  const table = new LockTable();
  await acquire(table, 1, { isExclusive: false });

  assert.equal((await acquire(table, 2, { isExclusive: false })).isGranted, true);
});

test('a shared lock excludes an exclusive one', async () => {
  const table = new LockTable();
  await acquire(table, 1, { isExclusive: false });

  assert.equal((await acquire(table, 2)).isGranted, false);
});

test('a repeated request is granted again', async () => {
  const table = new LockTable();
  await acquire(table, 1);

  assert.equal((await acquire(table, 1)).isGranted, true);
});

test('a waiter gets the lock before its former holder can take it back', async () => {
  const table = new LockTable();
  await acquire(table, 1);
  const waiter = acquire(table, 2, { timeoutMs: Infinity });

  table.releaseLock(1, lock, []);

  assert.deepEqual([(await acquire(table, 1)).isGranted, (await waiter).isGranted], [false, true]);
});

test('an abandoned request is not granted', async () => {
  const table = new LockTable();
  let isAbandoned = false;
  await acquire(table, 1);
  void acquire(table, 2, { timeoutMs: Infinity, isAbandoned: () => isAbandoned });

  isAbandoned = true;
  table.releaseLock(1, lock, []);

  assert.equal((await acquire(table, 3)).isGranted, true);
});

test('the next holder learns which ranges stay locked', async () => {
  const table = new LockTable();
  table.releaseLock(1, lock, [range]);

  assert.deepEqual(await acquire(table, 2), { isGranted: true, foreignRanges: [range] });
});

test('the end of a process unlocks its ranges', async () => {
  const table = new LockTable();
  table.releaseLock(1, lock, [range]);

  table.releaseAllLocks(1);

  assert.deepEqual((await acquire(table, 2)).foreignRanges, []);
});
