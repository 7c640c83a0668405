import { randomBytes } from 'node:crypto';
import { createDeferred } from '../../src/lib/async/deferred';
import { createZip, saveZip } from '../support/archive-fixture';
import { chooseMenuItem, pickForImport } from '../support/project-steps';
import { expect, test } from '../support/tour-fixture';

test('projects @both', async ({ app, inspectScreen }) => {
  await inspectScreen('projects-first-launch');
  for (const tabName of ['Editor', 'Terminal', 'Tools'] as const) {
    await app.openTab(tabName);
    await inspectScreen(`${tabName.toLowerCase()}-no-project`);
  }

  await app.openTab('Projects');
  await app.openDemo();
  await app.createProject('A project whose name is far too long for one line of any phone');
  await app.submitNewProject('Demo');
  await expect(app.getText('Another project has this name.')).toBeVisible();
  await inspectScreen('projects-new-refused');

  await app.tapButton('Close');
  await app.tapButton('Discard');
  await expect(app.getButton('Discard')).toBeHidden();
  await inspectScreen('projects-list');
});

test('managing projects @both', async ({ app, inspectScreen }) => {
  await app.openDemo();
  await app.seedProject('shop-api', { 'index.php': '<?php sleep(600);' });
  await app.tapButton('Run');
  await expect(app.getText('Running')).toBeVisible();
  await app.openTab('Projects');
  await expect(app.getText('Running · 1 of 3')).toBeVisible();
  await app.tapButton('Menu of shop-api');
  await inspectScreen('projects-menu');

  await app.tapButton('Rename');
  await app.getField('Name').fill('Demo');
  await app.tapButton('Save name');
  await expect(app.getText('Another project has this name.')).toBeVisible();
  await inspectScreen('projects-rename-refused');

  await app.getField('Name').fill('shop');
  await app.tapButton('Save name');
  await chooseMenuItem(app, 'shop', 'Delete');
  await expect(app.getText(/1 running session will stop\.$/)).toBeVisible();
  await inspectScreen('projects-delete');

  await app.tapButton('Cancel');
  await chooseMenuItem(app, 'Demo', 'Delete');
  await app.tapButton('Delete project');
  await expect(app.getButton('Restore demo')).toBeVisible();
  await inspectScreen('projects-restore-demo');

  await app.tapButton('Restore demo');
  await expect(app.code).toContainText('new Cart()');
  await app.openTab('Projects');
  await app.tapButton('Search projects');
  await app.getField('Project name').fill('sho');
  await expect(app.getButton(/^Menu of /)).toHaveCount(1);
  await inspectScreen('projects-search');

  await app.getField('Project name').fill('blog');
  await inspectScreen('projects-search-empty');
});

test('importing and exporting @both', async ({ app, inspectScreen }) => {
  // Writes wait for `storageReady`, which holds a transfer at its start.
  let storageReady = createDeferred();
  const { files } = app.preview.device;
  const { appendFile } = files;
  files.appendFile = async (path, data) => {
    const isPickedFile = /^transfers\/[^/]+$/.test(path);
    if (!isPickedFile) await storageReady.promise;
    return appendFile(path, data);
  };
  await app.launch();

  await pickForImport(app, 'Import ZIP', saveZip(await createZip({ '../index.php': '' })));
  await expect(app.getText('Nothing was imported')).toBeVisible();
  await inspectScreen('projects-import-refused');

  const archive = await createZip({ 'index.php': '<?php // theme', 'logo.bin': randomBytes(500_000) });
  await pickForImport(app, 'Import ZIP', saveZip(archive, 'client-theme.zip'));
  await expect(app.getText('0 of 2 files')).toBeVisible();
  await inspectScreen('projects-importing');

  storageReady.resolve();
  await expect(app.code).toContainText('theme');
  await app.replaceCode('<?php // edited');
  await app.openTab('Projects');
  await chooseMenuItem(app, 'client-theme', 'Export as ZIP');
  await inspectScreen('projects-export');

  storageReady = createDeferred();
  await app.tapButton('Export');
  await expect(app.getText(/ of 2 files$/)).toBeVisible();
  await inspectScreen('projects-exporting');

  await app.tapButton('Cancel');
  storageReady.resolve();
  await expect(app.getButton('Export')).toBeEnabled();
});
