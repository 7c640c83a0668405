import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test as appTest, expect } from '../support/app-fixture';
import { type Origin, startOriginServer } from '../support/git/git-origins';
import {
  cloneWithToken,
  makeFirstCommit,
  openGitScreen,
  saveCode,
  submitClone,
} from '../support/git/git-screens';
import { runNativeGit } from '../support/git/native-git';

const test = appTest.extend<{ origin: Origin }>({
  origin: async ({ app }, runTest) => {
    const server = await startOriginServer();
    app.page.once('close', server.close);
    await runTest(server.createOrigin({ 'index.php': '<?php\necho "old";\n' }, 'shop'));
  },
});

async function stageEditInClone(app, origin: Origin) {
  await cloneWithToken(app, origin.url);
  await saveCode(app, '<?php\necho "mine";\n');
  await openGitScreen(app);
  await app.page.getByRole('checkbox', { name: 'Stage index.php' }).tap();
}

test('acceptance 7: a staged file is committed', async ({ app, origin }) => {
  await stageEditInClone(app, origin);
  await makeFirstCommit(app, 'fix');

  await expect(app.getText('No changes')).toBeVisible();
  await app.getTab('History').tap();
  await expect(app.getText('fix')).toBeVisible();
  expect(runNativeGit(await app.getProjectDirectory('shop'), 'status --porcelain')).toBe('');
});

test('acceptance 8: an empty commit message is blocked', async ({ app, origin }) => {
  await stageEditInClone(app, origin);
  await app.tapButton('Commit 1 file');

  await expect(app.getText('Enter a commit message.')).toBeVisible();
  expect(runNativeGit(await app.getProjectDirectory('shop'), 'rev-list --count HEAD')).toBe('1');
});

test('acceptance 9: a clone without a network creates no project', async ({ app, origin, context }) => {
  await context.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await app.launch();
  await app.tapButton('Clone');
  await submitClone(app, origin.url);

  await expect(app.getText('No network connection')).toBeVisible();
  await expect(app.getProjectDirectory('shop')).rejects.toThrow('No project is named shop');
  const volumesDirectory = path.join(app.preview.device.filesDirectory, 'projects');
  expect(existsSync(volumesDirectory) ? readdirSync(volumesDirectory) : []).toEqual([]);
});

test('a rejected push leads through a pull and its conflict to a push', async ({ app, origin }) => {
  await stageEditInClone(app, origin);
  await makeFirstCommit(app, 'fix');
  origin.pushFiles({ 'index.php': '<?php\necho "theirs";\n' });

  await app.tapButton('Push 1');
  await app.tapButton('Pull now');
  await expect(app.getButton('Resolve conflicts to commit')).toBeDisabled();

  await app.tapButton(/^index.php, conflicted/);
  await app.editorFrame.getByRole('button', { name: 'Use both' }).tap();
  await app.tapButton('Save');
  await app.openTab('Tools');
  await app.tapButton('Resolve index.php');
  await app.tapButton('Mark as resolved');
  await app.tapButton('Commit merge');
  await app.tapButton('Push 2');

  await expect
    .poll(() => origin.runBareGit('show main:index.php'))
    .toBe('<?php\necho "mine";\necho "theirs";');
});
