import { expect, test } from '../../support/app-fixture';
import { expectCode, focusCodeEnd, getLines, runMenuAction } from './editor-steps';

const LONG_FILE = `${'\n'.repeat(300)}last`;

test('a tab keeps its scroll position and its undo history', async ({ app, page }) => {
  await app.seedProject('katas', { 'index.php': LONG_FILE, 'other.txt': 'other' });
  await focusCodeEnd(app);
  await page.keyboard.type('!');
  await app.openFile('other.txt');

  await app.tapButton('index.php, unsaved');
  await expect(getLines(app).getByText('last!')).toBeInViewport();
  await app.tapButton('Undo');

  await expect(app.getButton('index.php, unsaved')).toBeHidden();
});

test('the active tab and its caret return after a restart', async ({ app }) => {
  await app.seedProject('katas', { 'index.php': '', 'long.txt': LONG_FILE });
  await app.openFile('long.txt');
  await runMenuAction(app, 'Go to line');
  await app.getField('Line').fill('250');
  await app.tapButton('Go');
  const database = await app.preview.device.openDatabase();
  await expect
    .poll(() => database.query('SELECT path FROM openFiles WHERE cursorLine = 250', []))
    .toHaveLength(1);

  await app.launch();
  await app.openTab('Editor');

  await expect(app.code).toHaveAttribute('aria-label', 'long.txt');
  await expect(app.editorFrame.locator('.cm-lineNumbers .cm-activeLineGutter')).toHaveText('250');
});

test('changes discarded on switching project do not come back', async ({ app, page }) => {
  await app.seedProject('first', { 'index.php': 'first' });
  await app.seedProject('second', { 'index.php': 'second' });
  await app.replaceCode('unsaved');

  await app.openTab('Projects');
  await app.tapButton(/^first,/);
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).tap();
  await expect(app.code).toHaveText('first');
  await app.openTab('Projects');
  await app.tapButton(/^second,/);

  await expect(app.code).toHaveText('second');
});

test('a clean tab reloads when a script changes its file @tablet', async ({ app }) => {
  await app.seedProject('katas', { 'index.php': '<?php file_put_contents(__FILE__, "rewritten");' });

  await app.tapButton('Run');

  await expectCode(app, 'rewritten');
});

test('a dirty tab asks when a script changes its file @tablet', async ({ app }) => {
  const script = '<?php for ($n = 0; ; $n++) { file_put_contents("log.txt", "tick $n"); usleep(300_000); }';
  await app.seedProject('katas', { 'index.php': script, 'log.txt': '' });
  await app.tapButton('Run');
  await app.openFile('log.txt');
  await expect(app.code).toContainText('tick');

  await app.replaceCode('mine');
  await expect(app.getText(/^This file was changed outside the editor/)).toBeVisible();
  await expect(app.code).toContainText('mine');
  await app.tapButton('Reload');

  await expect(app.code).toHaveText(/^tick \d+$/);
});

test('hardware keys go to a file, find, save and run it beside the tree @tablet', async ({ app, page }) => {
  await app.seedProject('katas', { 'index.php': '', 'src/answer.php': '<?php echo 6 * 8;' });
  await focusCodeEnd(app);

  await page.keyboard.press('ControlOrMeta+p');
  await expect(app.getField('Go to file')).toBeFocused();
  await page.keyboard.type('answr\n');
  await expect(app.code).toHaveAttribute('aria-label', 'src/answer.php');
  await expect(app.code).toBeFocused();

  await page.keyboard.press('ControlOrMeta+f');
  await expect(app.getField('Find')).toBeFocused();
  await page.keyboard.type('8');
  await expect(app.getText('1 of 1')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(app.code).toBeFocused();

  await page.keyboard.type('7');
  await page.keyboard.press('ControlOrMeta+s');
  await expect.poll(() => app.readProjectFile('katas', 'src/answer.php')).toBe('<?php echo 6 * 7;');
  await page.keyboard.press('ControlOrMeta+r');

  await expect(app.terminalOutput).toContainText('42');
  await expect(page.getByRole('navigation', { name: 'Files' })).toBeInViewport();
  await expect(app.code).toBeInViewport();
});
