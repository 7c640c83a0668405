import { existsSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '../support/app-fixture';
import { chooseMenuItem, pickForImport } from '../support/project-steps';
import { createTemporaryDirectory } from '../support/temporary-files';

test('acceptance 12: a deleted project leaves the list and storage', async ({ app }) => {
  await app.createProject('katas');
  const volumeDirectory = path.dirname(await app.getProjectDirectory('katas'));
  await app.openTab('Projects');

  await app.getButton(/^katas, /).hover();
  await app.page.mouse.down();
  await expect(app.getButton('Delete')).toBeVisible();
  await app.page.mouse.up();
  await app.tapButton('Delete');
  await app.tapButton('Delete project');

  await expect(app.getButton('Open demo')).toBeVisible();
  await expect(app.getButton(/^katas, /)).toHaveCount(0);
  expect(existsSync(volumeDirectory)).toBe(false);
});

test('an imported folder is exported as a ZIP, which imports and runs', async ({ app }) => {
  const directory = createTemporaryDirectory({
    'shop/index.php': '<?php require "src/greeting.php";',
    'shop/src/greeting.php': '<?php echo "Welcome back";',
  });
  await pickForImport(app, 'Import folder', path.join(directory, 'shop'));
  await expect(app.code).toContainText('greeting.php');

  await app.openTab('Projects');
  await chooseMenuItem(app, 'shop', 'Export as ZIP');
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tapButton('Export')]);
  const zipPath = path.join(directory, download.suggestedFilename());
  await download.saveAs(zipPath);

  await pickForImport(app, 'Import ZIP', zipPath);
  await expect(app.page.getByRole('heading', { name: 'shop 2' }).first()).toBeVisible();
  await app.tapButton('Run');
  await expect(app.terminalOutput).toContainText('Welcome back');
});

test('a name that looks like a path is only a name', async ({ app }) => {
  await app.createProject('../é/<b>: "x"');

  await app.tapButton('Run');

  await expect(app.terminalOutput).toContainText('Hello, world');
});

test('a project is listed after a relaunch', async ({ app }) => {
  await app.createProject('katas');

  await app.launch();

  await expect(app.getButton(/^katas, New · .*, PHP 8\.3$/)).toBeVisible();
});
