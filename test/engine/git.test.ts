import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ProjectRepository } from '../../src/lib/git/project-repository';
import { setUpEngine } from '../support/engine-fixture';
import { editVolume } from '../support/git/git-sandboxes';
import { createLines, createNativeRepository, type FileEdits, TEST_AUTHOR } from '../support/git/native-git';
import { waitUntil } from '../support/wait-until';

const engine = setUpEngine();

/** Opens a repository as the workspace does. It has the branches main and topic. */
async function openRepository(
  context,
  topicEdits: FileEdits = { 'a.txt': createLines('a', { 10: 'topic' }) },
) {
  const native = createNativeRepository({ 'a.txt': createLines('a'), 'src/b.txt': 'b\n' });
  native.commitOnBranch('topic', topicEdits);
  const app = engine.getApp();
  const target = app.linkProject(native.directory);
  const volume = await app.services.files.openVolume(target.rootPath);
  const repository = new ProjectRepository(app.services.gitHost, target, volume);
  context.after(repository.watchVolume());
  await repository.refreshOverview();
  return { native, target, volume, repository, saveFiles: (edits: FileEdits) => editVolume(volume, edits) };
}

test('the overview follows a save, with line counts', async (context) => {
  const { repository, saveFiles } = await openRepository(context);
  await saveFiles({ 'a.txt': createLines('a', { 1: 'one\ntwo' }) });
  await waitUntil(() => repository.store.getState().kindsByPath.get('a.txt') === 'modified');
  assert.deepEqual(repository.store.getState().overview.unstaged.files, [
    { path: 'a.txt', kind: 'modified', lineCounts: { addedCount: 2, removedCount: 1 } },
  ]);
});

test('each of several immediate edits of the same size is staged', async (context) => {
  const { native, repository, saveFiles } = await openRepository(context);
  for (const text of ['c', 'd', 'e', 'f']) {
    await saveFiles({ 'src/b.txt': `${text}\n` });
    await repository.callGit((git) => git.stagePaths(['']));
    assert.equal(native.runGit('show :src/b.txt'), text);
  }
});

for (const [source, expectedEdits] of [
  ['unstaged', { 19: 'last' }],
  ['staged', { 2: 'first' }],
]) {
  test(`one hunk of the ${source} diff moves alone`, async (context) => {
    const { native, repository, saveFiles } = await openRepository(context);
    await saveFiles({ 'a.txt': createLines('a', { 2: 'first', 19: 'last' }) });
    await repository.callGit(async (git) => {
      if (source === 'staged') await git.stagePaths(['a.txt']);
      const { versionKey } = await git.getFileDiff({ source, path: 'a.txt' });
      await git.toggleHunk({ source, path: 'a.txt' }, versionKey, 1);
    });
    assert.equal(native.runGit('show :a.txt'), createLines('a', expectedEdits).trimEnd());
  });
}

test('a hunk of an outdated diff is refused', async (context) => {
  const { repository, saveFiles } = await openRepository(context);
  const request = { source: 'unstaged', path: 'src/b.txt' };
  await saveFiles({ 'src/b.txt': 'shown\n' });
  const { versionKey } = await repository.callGit((git) => git.getFileDiff(request));
  await saveFiles({ 'src/b.txt': 'never shown\n' });
  await assert.rejects(
    repository.callGit((git) => git.toggleHunk(request, versionKey, 0)),
    /has changed since/,
  );
});

test('a switch refuses to overwrite a file that has unsaved changes', async (context) => {
  const { target, repository } = await openRepository(context);
  engine.getApp().services.gitHost.protectUnsavedFiles(target, () => ['a.txt', 'src/b.txt']);
  await assert.rejects(
    repository.callGit((git) => git.switchBranch('refs/heads/topic')),
    { code: 'wouldOverwrite', paths: ['a.txt'] },
  );
});

test('processes that stage at the same time lose no file', async (context) => {
  const { native, target, saveFiles } = await openRepository(context);
  const paths = Array.from({ length: 12 }, (_, index) => `new-${index}.txt`);
  await saveFiles(Object.fromEntries(paths.map((path) => [path, path])));
  const stageInNewProcess = (remainder: number) =>
    engine.getApp().services.gitHost.runInNewProcess(target, {}, async (git) => {
      for (const path of paths.filter((_, index) => index % 3 === remainder)) await git.stagePaths([path]);
    });

  await Promise.all([0, 1, 2].map(stageInNewProcess));

  assert.deepEqual(native.runGit('diff --cached --name-only').split('\n'), paths.toSorted());
});

test('a switch whose process is killed halfway is completed by the next refresh', async (context) => {
  // More than a process may write before it must wait for the app, so that the kill comes first.
  const topicEdits = Object.fromEntries(
    Array.from({ length: 30 }, (_, index) => [`${index}.txt`, 'x'.repeat(100_000)]),
  );
  const { native, target, volume, repository } = await openRepository(context, topicEdits);
  const { program, process } = engine.getApp().services.gitHost.startProcess(target);
  volume.subscribe((records) => records.some(({ path }) => path === '/project/0.txt') && process.kill());
  await assert.rejects(program.switchBranch('refs/heads/topic'), { name: 'ProgramEndedError' });

  await repository.refreshOverview();

  assert.equal(native.runGit('status --short --branch'), '## topic');
});

test('an amendment replaces the last commit', async (context) => {
  const { native, repository } = await openRepository(context);
  await engine.getApp().services.gitHost.author.saveAuthor(TEST_AUTHOR);
  await repository.callGit((git) => git.commitChanges('Reworded', true));
  assert.equal(native.runGit('log --format=%s'), 'Reworded');
});

test('the work that no remote has is counted', async (context) => {
  const { repository, saveFiles } = await openRepository(context);
  await saveFiles({ 'a.txt': 'edited\n', 'new.txt': 'new\n' });
  assert.deepEqual(await repository.callGit((git) => git.countLocalWork()), {
    changedFileCount: 2,
    unpushedCommitCount: 2,
    stashCount: 0,
  });
});
