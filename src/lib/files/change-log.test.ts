import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ChangeLog } from './change-log';

function createLog(records, maxRecordCount?: number) {
  const log = new ChangeLog(maxRecordCount);
  for (const record of records)
    log.append({ isRelinked: false, changedRanges: 'all', writerId: 'other', ...record });
  return log;
}

test('a reader is not told of its own changes', () => {
  assert.deepEqual(createLog([{ path: '/a', writerId: 1 }]).getChangesSince(0, 1), []);
});

test('the changed ranges of one file are reported together', () => {
  const log = createLog([
    { path: '/a', changedRanges: [[0, 1]] },
    { path: '/a', changedRanges: [[8, 9]] },
  ]);

  assert.deepEqual(log.getChangesSince(0, 1), [
    {
      path: '/a',
      isRelinked: false,
      changedRanges: [
        [0, 1],
        [8, 9],
      ],
    },
  ]);
});

test('a change below a directory that the reader has renamed is also reported under the new name', () => {
  const log = createLog([{ path: '/old/a' }, { path: '/new', previousPath: '/old', writerId: 1 }]);

  assert.deepEqual(
    log.getChangesSince(0, 1).map(({ path }) => path),
    ['/old/a', '/new/a'],
  );
});

test('changes are unknown once their records have been discarded', () => {
  assert.equal(
    createLog([{ path: '/a' }, { path: '/b' }, { path: '/c' }], 2).getChangesSince(0, 1),
    'unknown',
  );
});
