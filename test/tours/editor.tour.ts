import { readFileSync } from 'node:fs';
import { expect, test } from '../support/tour-fixture';

test('editor @both', async ({ app, inspectScreen }) => {
  await app.openDemo();
  await app.openFile('src/Cart/Cart.php');
  await inspectScreen('editor-file');

  await app.code.getByText('final').tap();
  await inspectScreen('editor-key-row');

  await app.tapButton('Find and replace');
  await app.getField('Find').fill('item');
  await app.page.getByRole('checkbox', { name: 'Replace' }).tap();
  await expect(app.getText(/^\d+ of \d+$/)).toBeVisible();
  await inspectScreen('editor-find');
  await app.tapButton('Close find');

  await app.tapButton('More actions');
  await app.page.getByRole('switch', { name: 'Word wrap' }).waitFor();
  await inspectScreen('editor-menu');
  await app.tapButton('Go to line');
  await app.tapButton('Go');
  await inspectScreen('editor-go-to-line');
});

test('unsaved changes and problems @both', async ({ app, inspectScreen }) => {
  await app.seedProject('katas', { 'index.php': '<?php' });
  await app.replaceCode('<?php\n\necho "a"\necho "b";');
  await app.tapButton('Close index.php');
  await inspectScreen('editor-unsaved-dialog');

  await app.tapButton('Cancel');
  await app.page.getByRole('dialog').waitFor({ state: 'detached' });
  await app.tapButton('Save');
  await app.tapButton(/^Problems: 1 error/);
  await expect(app.getButton(/^error in index/)).toBeVisible();
  await inspectScreen('editor-problems');
  await app.tapButton(/^error in index/);
  await inspectScreen('editor-problem-marks');

  await app.tapButton('Close index.php');
  await expect(app.getText('No file open')).toBeVisible();
  await inspectScreen('editor-no-file');

  await app.openTab('Tools');
  await app.tapButton(/^Problems, 1 error/);
  await expect(app.getButton(/^error in index/)).toBeVisible();
  await inspectScreen('tools-problems');
});

test('a file changed by a script', async ({ app, inspectScreen }) => {
  const script = '<?php for ($n = 0; ; $n++) { file_put_contents("log.txt", "tick $n"); sleep(1); }';
  await app.seedProject('katas', { 'index.php': script, 'log.txt': '' });
  await app.tapButton('Run');
  await expect(app.terminalOutput).toBeVisible();
  await app.openTab('Editor');
  await app.openFile('log.txt');
  await app.replaceCode('My own note');
  await expect(app.getButton('Keep mine')).toBeVisible();
  await inspectScreen('editor-conflict');
});

test('file drawer', async ({ app, inspectScreen }) => {
  await app.openDemo();
  await app.openFile('src/Cart/Cart.php');
  await app.showFiles();
  await inspectScreen('files-tree');

  await app.getField('Go to file').fill('cat');
  await expect(app.getButton('Catalog.php, src/Catalog')).toBeVisible();
  await inspectScreen('files-go-to');
  await app.tapButton('Back to the file tree');

  await app.tapButton('Actions for Cart');
  await expect(app.getButton('Rename')).toBeVisible();
  await inspectScreen('files-menu');
  await app.tapButton('Rename');
  await app.getField('Name').fill('Catalog');
  await app.getField('Name').press('Enter');
  await expect(app.getText('“src/Catalog” already exists.')).toBeVisible();
  await inspectScreen('files-rename');
  await app.tapButton('Cancel');

  await app.tapButton('Actions for Cart');
  await app.tapButton('Move');
  await expect(app.getButton('Parent folder')).toBeVisible();
  await inspectScreen('files-move');
});

test('project search @both', async ({ app, inspectScreen }) => {
  await app.openDemo();
  await app.tapButton('Find and replace');
  await app.tapButton('In project');
  await inspectScreen('search-empty');

  await app.getField('Search in project').fill('Invoice');
  await expect(app.getText('No matches')).toBeVisible();
  await inspectScreen('search-no-matches');

  await app.getField('Search in project').fill('LineItem');
  await expect(app.getText(/^\d+ matches in/)).toBeVisible();
  await inspectScreen('search-results');

  await app.tapButton('Replace');
  await app.getField('Replace with').fill('CartLine');
  await expect(app.getButton(/becomes .*CartLine/).first()).toBeVisible();
  await inspectScreen('search-replace');
  await app.tapButton(/^Replace \d+ matches/);
  await expect(app.getButton('Undo replace')).toBeVisible();
  await inspectScreen('search-replaced');
});

test('files that are not plain PHP', async ({ app, inspectScreen }) => {
  await app.seedProject('legacy', {
    'page.blade.php':
      '{{-- The cart --}}\n@extends(\'layout\')\n<ul class="items">\n  @foreach ($cart->items() as $item)\n    <li>{{ $item->name }}</li>\n  @endforeach\n</ul>',
    'page.twig':
      '{# The cart #}\n{% for item in items %}\n  <li class="row">{{ item.name|upper }}</li>\n{% endfor %}',
    'latin.php': Buffer.from('<?php // café', 'latin1'),
    'logo.png': readFileSync('assets/icon/icon.png'),
    'site.zip': Buffer.alloc(48_000),
    'access.log': 'GET /products.svg 200\n'.repeat(250_000),
  });
  await app.tapFile('logo.png');
  await expect(app.getText(/^1024 × 1024/)).toBeVisible();
  await inspectScreen('editor-image');
  await app.tapFile('site.zip');
  await expect(app.getText('Archive')).toBeVisible();
  await inspectScreen('editor-binary');

  await app.tapFile('latin.php');
  await expect(app.getButton('Choose encoding')).toBeVisible();
  await inspectScreen('editor-not-utf8');
  await app.tapButton('Choose encoding');
  await inspectScreen('editor-encodings');
  await app.page.getByRole('radio', { name: /^Windows-1252/ }).tap();

  await app.openFile('page.blade.php');
  await inspectScreen('editor-blade');
  await app.openFile('page.twig');
  await inspectScreen('editor-twig');

  await app.tapFile('access.log');
  await expect(app.getText(/^Read-only: over 5 MB/)).toBeVisible();
  await inspectScreen('editor-read-only');
});
