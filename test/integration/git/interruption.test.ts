import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { createInProcessSandbox, readSandboxState } from '../../support/git/git-sandboxes';
import { runInProcessGit } from '../../support/git/in-process-git';
import { createLines, createNativeRepository, editFiles, runNativeGit } from '../../support/git/native-git';
import { createTemporaryDirectory } from '../../support/temporary-files';

const template = createNativeRepository({
  'a.txt': createLines('a'),
  'b.txt': 'b\n',
  item: 'file\n',
  'mine.txt': 'old\n',
});
template.commitOnBranch('topic', {
  'a.txt': createLines('a', { 18: 'topic' }),
  'b.txt': { executableContent: 'topic\n' },
  item: null,
  'item/x': 'x\n',
});
template.commitOnBranch('conflicting', { 'a.txt': createLines('a', { 2: 'theirs' }), 'new.txt': 'new\n' });
template.commitFiles({ 'a.txt': createLines('a', { 2: 'ours' }) });
editFiles(template.directory, { 'mine.txt': 'uncommitted\n', 'untracked.txt': 'untracked\n' });

function copyTemplate() {
  const directory = createTemporaryDirectory();
  cpSync(template.directory, directory, { recursive: true });
  return directory;
}

const readState = (directory: string) => readSandboxState(createInProcessSandbox(directory));

/** Resolves to whether the kill came before the command had finished. */
async function runUntilKilled(directory: string, command: string, isKilled: (writeCount: number) => boolean) {
  let writeCount = 0;
  const { stderr } = await runInProcessGit(directory, command, () => {
    if (isKilled(writeCount++)) throw new Error('Killed');
  });
  return stderr.includes('Killed');
}

for (const command of ['switch topic', 'merge topic', 'merge conflicting', 'commit -am mine', 'stash -u']) {
  test(`a kill after any write of "git ${command}" leaves the state before it or after it`, async () => {
    const completedDirectory = copyTemplate();
    await runInProcessGit(completedDirectory, command);
    const stateBefore = await readState(template.directory);
    const stateAfter = await readState(completedDirectory);
    assert.notDeepEqual(stateAfter, stateBefore);

    for (let allowedCount = 0; ; allowedCount++) {
      const directory = copyTemplate();
      if (!(await runUntilKilled(directory, command, (writeCount) => writeCount >= allowedCount))) break;
      await runInProcessGit(directory, 'status');
      const state = await readState(directory);
      if (!isDeepStrictEqual(state, stateBefore)) assert.deepEqual(state, stateAfter);
      runNativeGit(directory, 'fsck --strict');
    }
  });
}

test('an edit made between a kill and the recovery is kept', async () => {
  const directory = copyTemplate();
  await runUntilKilled(directory, 'switch topic', () => existsSync(`${directory}/.git/howdah-journal`));
  editFiles(directory, { 'a.txt': 'typed after the kill\n' });

  const { stdout } = await runInProcessGit(directory, 'status --short --branch a.txt');

  assert.equal(stdout, '## topic\n M a.txt\n');
  assert.equal(readFileSync(`${directory}/a.txt`, 'utf8'), 'typed after the kill\n');
});
