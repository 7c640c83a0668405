import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CommitGraph } from './commit-graph';

test('a merged branch gets a column until it meets its base', () => {
  const graph = new CommitGraph();
  const history = { merge: ['ours', 'theirs'], theirs: ['base'], ours: ['base'], base: [] };
  const lines = Object.entries(history).flatMap(([oid, parentOids]) =>
    graph.drawCommit({ oid, parentOids }, oid).split('\n'),
  );
  assert.deepEqual(lines, ['*   merge', '|\\', '| * theirs', '* | ours', '|/', '* base']);
});
