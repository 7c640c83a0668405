import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createStoredProject } from '../../../test/support/storage-fixture';
import { LINT_SOURCE } from './php-lint';
import { ProblemList } from './problem-list';

/** Gives `src/a.php` and `src2/b.php` a problem each, and returns the files with problems after `operation`. */
async function getFilesAfter(operation) {
  const files = { 'src/a.php': '', 'src2/b.php': '' };
  const { project, database, volume } = await createStoredProject(files);
  const list = new ProblemList(project.id, database, randomUUID);
  const findings = Object.keys(files).map((file) => ({
    file,
    line: 1,
    column: 1,
    severity: 'error',
    message: '',
  }));
  await list.replaceProblems({ source: LINT_SOURCE }, findings);
  list.watchVolume(volume, assert.ifError);

  const nextState = new Promise((resolve) => list.store.subscribe(resolve));
  await volume.applyOperation(operation, 'test');
  return (await nextState).problems.map(({ file }) => file);
}

test('problems follow a renamed directory', async () => {
  const files = await getFilesAfter({ type: 'rename', path: '/project/src', targetPath: '/project/lib' });
  assert.deepEqual(files, ['lib/a.php', 'src2/b.php']);
});

test('the syntax error of a file that something else has rewritten is removed', async () => {
  const files = await getFilesAfter({ type: 'replaceFile', path: '/project/src/a.php', data: '' });
  assert.deepEqual(files, ['src2/b.php']);
});

test('the problems of a deleted file are removed', async () => {
  assert.deepEqual(await getFilesAfter({ type: 'remove', path: '/project/src/a.php' }), ['src2/b.php']);
});
