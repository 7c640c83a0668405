import { expect, test } from '../support/app-fixture';

const HOUR_MS = 60 * 60 * 1000;

test('text typed before the app is killed is there an hour later, still unsaved', async ({ app, page }) => {
  await app.seedProject('katas', { 'index.php': '<?php' });
  await app.replaceCode('<?php // half a thought ');
  await app.editorFrame.getByRole('button', { name: '$', exact: true }).tap();
  const database = await app.preview.device.openDatabase();
  await expect
    .poll(async () => JSON.stringify(await database.query('SELECT json FROM drafts', [])))
    .toContain('thought $');

  await page.goto('about:blank');
  await page.clock.setSystemTime(Date.now() + HOUR_MS);
  await app.launch();
  await app.openTab('Editor');

  await expect(app.code).toHaveText('<?php // half a thought $');
  await expect(app.getButton('index.php, unsaved')).toBeVisible();
  expect(await app.readProjectFile('katas', 'index.php')).toBe('<?php');
});
