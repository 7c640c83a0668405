import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStoredProject } from '../../../test/support/storage-fixture';
import { CommandHistory } from './command-history';

/** Returns the lines that `readerProjectId` has after a relaunch. */
async function addAndReload(lines: string[], readerProjectId?: string) {
  const { database, project } = await createStoredProject();
  const history = new CommandHistory(database, project.id);
  for (const line of lines) await history.addLine(line);
  const reloadedHistory = new CommandHistory(database, readerProjectId ?? project.id);
  await reloadedHistory.loadLines();
  return reloadedHistory.lines;
}

test('a repeated line moves to the end', async () => {
  assert.deepEqual(await addAndReload(['ls', 'pwd', 'ls']), ['pwd', 'ls']);
});

test('another project has its own history', async () => {
  assert.deepEqual(await addAndReload(['ls'], 'other-project'), []);
});

test('the credentials of a URL are not stored', async () => {
  assert.deepEqual(await addAndReload(['git clone https://me:secret@example.com/a']), [
    'git clone https://***@example.com/a',
  ]);
});

test('a line that starts with a space is not stored', async () => {
  assert.deepEqual(await addAndReload([' export TOKEN=secret']), []);
});

test('only the last 500 lines are kept', async () => {
  const lines = await addAndReload(Array.from({ length: 502 }, (_, index) => `echo ${index}`));

  assert.deepEqual([lines.length, lines[0]], [500, 'echo 2']);
});
