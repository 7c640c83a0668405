import { readdirSync } from 'node:fs';
import { expect, test } from '../../support/app-fixture';
import { expectCode } from './editor-steps';

async function runEntryAction(app, entryName, actionName) {
  await app.tapButton(`Actions for ${entryName}`);
  const menu = app.page.getByRole('dialog', { name: entryName, exact: true });
  await menu.getByRole('button', { name: actionName, exact: true }).tap();
  await expect(menu).toBeHidden();
}

async function submitName(app, name) {
  await app.getField('Name').fill(name);
  await app.getField('Name').press('Enter');
}

test('the tree creates a folder, and duplicates, renames and moves a file', async ({ app, page }) => {
  const directory = await app.seedProject('katas', { 'index.php': '<?php' });
  await app.showFiles();

  await app.tapButton('New folder');
  await submitName(app, 'src');
  await runEntryAction(app, 'index.php', 'Duplicate');
  await runEntryAction(app, 'index copy.php', 'Rename');
  await submitName(app, 'Cart.php');
  await runEntryAction(app, 'Cart.php', 'Move');
  await page.getByRole('dialog').getByRole('button', { name: 'src', exact: true }).tap();
  await app.tapButton('Move here');

  await expect
    .poll(() => readdirSync(directory, { recursive: true }).sort())
    .toEqual(['index.php', 'src', 'src/Cart.php']);
});

test('a file that is deleted and created again is empty', async ({ app, page }) => {
  await app.seedProject('katas', { 'index.php': 'old', 'keep.txt': '' });
  await app.replaceCode('unsaved');
  await app.showFiles();

  await runEntryAction(app, 'index.php', 'Delete');
  await expect(app.getText(/with your unsaved changes to index\.php/)).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).tap();
  await expect(app.getButton('Actions for index.php')).toBeHidden();
  await app.tapButton('New file');
  await submitName(app, 'index.php');

  await expect(app.code).toHaveAttribute('aria-label', 'index.php');
  await expectCode(app, '');
});

test('Copy path puts the path on the clipboard', async ({ app, page }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.seedProject('katas', { 'src/Cart.php': '' });
  await app.showFiles();
  await app.tapButton('src folder');

  await runEntryAction(app, 'Cart.php', 'Copy path');

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('src/Cart.php');
});

test('an imported image shows as an image', async ({ app, page }) => {
  await app.seedProject('katas', { 'index.php': '' });
  await app.showFiles();

  const chooser = page.waitForEvent('filechooser');
  await app.tapButton('Import a file');
  await (await chooser).setFiles('assets/icon/icon.png');
  await app.tapFile('icon.png');

  await expect(app.getText(/^1024 × 1024/)).toBeVisible();
});

test('Go to file lists recent files, then opens a fuzzy match at a line', async ({ app }) => {
  await app.seedProject('katas', { 'index.php': '', 'src/CartController.php': 'one\ntwo\nthree' });
  const files = await app.showFiles();

  await app.getField('Go to file').tap();
  await expect(files).toContainText(/Recent.*index\.php/);
  await app.getField('Go to file').fill('crtctl:2');
  await app.tapButton('CartController.php:2, src');

  await expect(app.editorFrame.locator('.cm-activeLine')).toHaveText('two');
});

test('the tree of a large directory renders only the rows near the screen', async ({ app }) => {
  await app.seedProject(
    'katas',
    Object.fromEntries(Array.from({ length: 2000 }, (_, index) => [`${index}.txt`, ''])),
  );
  await app.showFiles();

  await expect(app.getButton('0.txt')).toBeVisible();
  expect(await app.getButton(/^\d+\.txt$/).count()).toBeLessThan(100);
});
