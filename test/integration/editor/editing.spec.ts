import { readFileSync } from 'node:fs';
import { expect, test } from '../../support/app-fixture';
import { expectCode, focusCodeEnd, getKey, runMenuAction } from './editor-steps';

test('a new block is closed and indented with the tabs and line endings of its file', async ({
  app,
  page,
}) => {
  const source = '\ufeff<?php\r\nif (1) {\r\n\tf();\r\n}\r\nif (2) ';
  await app.seedProject('katas', { 'index.php': source });
  await focusCodeEnd(app);

  await page.keyboard.type('{\n1;');
  await expect(app.getText(/^Ln 6, Col 4 · CRLF/)).toBeVisible();
  await app.tapButton('Save');

  await expect.poll(() => app.readProjectFile('katas', 'index.php')).toBe(`${source}{\r\n\t1;\r\n}`);
});

test('a snippet expands, and Tab moves through its fields', async ({ app, page }) => {
  await app.seedProject('katas', { 'index.php': '<?php\n' });
  await focusCodeEnd(app);

  await page.keyboard.type('pubf');
  await app.editorFrame.getByRole('option', { name: /pubf/ }).tap();
  await expect(app.code).toContainText('public function');
  await page.keyboard.insertText('run ');
  await getKey(app, 'Tab').tap();
  await page.keyboard.insertText('...');

  await expectCode(app, '<?php\npublic function run (...): void\n{\n    \n}');
});

test('the menu duplicates, comments and moves a line', async ({ app }) => {
  await app.seedProject('katas', { 'index.php': '<?php\nf();' });
  await focusCodeEnd(app);

  for (const name of ['Duplicate line', 'Toggle comment', 'Move line up']) await runMenuAction(app, name);

  await expectCode(app, '<?php\n// f();\nf();');
});

test('a tap in the gutter folds a block', async ({ app }) => {
  await app.seedProject('katas', { 'index.php': '<?php\nif (1) {\n    f();\n}' });

  await app.editorFrame.locator('.cm-foldMarker.cm-open').filter({ visible: true }).tap();

  await expectCode(app, '<?php\nif (1) {…}');
});

test('a wrapped line continues under its own indentation', async ({ app, page }) => {
  await app.seedProject('katas', { 'index.php': `<?php\n        // ${'word '.repeat(20)}` });
  await app.tapButton('More actions');
  await page.getByRole('switch', { name: 'Word wrap' }).tap();

  const getRowStarts = () =>
    app.code
      .getByText('// word')
      .evaluate((comment) => [...comment.getClientRects()].map(({ x }) => Math.round(x)));
  await expect.poll(async () => (await getRowStarts()).length).toBeGreaterThan(1);
  expect(new Set(await getRowStarts()).size).toBe(1);
});

test('a keystroke in a long file sends only its change to the app', async ({ app, page }) => {
  await app.seedProject('katas', { 'index.php': `<?php\n${'echo 1;\n'.repeat(5000)}` });
  await focusCodeEnd(app);
  const messages = await app.code.evaluateHandle(() => {
    const texts = [];
    const { postMessage } = window.ReactNativeWebView;
    window.ReactNativeWebView.postMessage = (text) => texts.push(text) && postMessage(text);
    return texts;
  });

  await page.keyboard.type(';');
  await expect(app.getButton('index.php, unsaved')).toBeVisible();

  const sentText = (await messages.jsonValue()).join();
  expect(sentText).toContain('"changes":[40006,[0,";"]]');
  expect(sentText).not.toContain('echo 1');
});

test('a line of 2 MB can be edited and saved', async ({ app, page }) => {
  const source = `<?php $a = [${'1, '.repeat(700_000)}]`;
  await app.seedProject('katas', { 'index.php': source });
  await focusCodeEnd(app);

  await page.keyboard.type(';');
  await expect(app.getButton('index.php, unsaved')).toBeVisible();
  await app.tapButton('Save');

  await expect
    .poll(async () => (await app.readProjectFile('katas', 'index.php')) === `${source};`)
    .toBe(true);
});

test('a file that is not UTF-8 is opened and saved in the encoding that the user chooses', async ({
  app,
  page,
}) => {
  const directory = await app.seedProject('katas', { 'index.php': Buffer.from('café', 'latin1') });
  await expect(app.getText('This file is not valid UTF-8')).toBeVisible();

  await app.tapButton('Choose encoding');
  await page.getByRole('radio', { name: /^Windows-1252/ }).tap();
  await focusCodeEnd(app);
  await page.keyboard.insertText('€');
  await expect(app.getButton('index.php, unsaved')).toBeVisible();
  await app.tapButton('Save');

  await expect(app.getButton('index.php, unsaved')).toBeHidden();
  expect(readFileSync(`${directory}/index.php`, 'latin1')).toBe('café\x80');
});

test('a problem is underlined, marked in the gutter and hidden by the filter of another severity', async ({
  app,
}) => {
  await app.seedProject('katas', { 'index.php': '<?php\n\n  $a = ;' });
  await app.tapButton('Save');

  await expect(app.code.locator('.cm-lintRange-error')).toHaveText('$a = ;');
  await expect(app.editorFrame.locator('.cm-lineNumbers .cm-problem-error')).toHaveText('3');
  await app.tapButton(/^Problems: 1 error/);
  await app.getTab('Warnings 0').tap();
  await expect(app.getButton(/^error in index/)).toBeHidden();
});
