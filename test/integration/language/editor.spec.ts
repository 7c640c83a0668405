import { readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '../../support/app-fixture';
import {
  expectCaret,
  getCompletion,
  openSymbolSheet,
  previewRename,
  SHOP_FILES,
} from '../../support/language-driver';

test('a class rename moves its file, and Undo restores everything', async ({ app }) => {
  const directory = await app.seedProject('shop', SHOP_FILES);
  await previewRename(app, 'LineItem', 'CartLine');
  await app.tapButton('Apply 4 changes');
  await expect(app.getButton('Undo rename')).toBeVisible();
  expect(readdirSync(path.join(directory, 'src'))).toEqual(['CartLine.php']);

  await app.tapButton('Undo rename');

  await expect(app.getText('Rename undone')).toBeVisible();
  for (const [filePath, text] of Object.entries(SHOP_FILES))
    expect(await app.readProjectFile('shop', filePath)).toBe(text);
});

test('a rename reaches an unsaved buffer that the restarted editor has not shown', async ({ app }) => {
  await app.seedProject('shop', SHOP_FILES);
  await app.openFile('views/cart.php');
  await app.replaceCode('<?php (new App\\LineItem(1))->getCost();');
  await app.tapButton('index.php');
  await app.terminateWebView('Code editor');

  await previewRename(app, 'getCost', 'getPrice');
  await app.tapButton('Apply 3 changes');

  await app.tapButton('cart.php, unsaved');
  await expect(app.code).toContainText('(new App\\LineItem(1))->getPrice();');
});

test('a rename is refused when PHP rejects an affected file', async ({ app }) => {
  await app.seedProject('shop', { ...SHOP_FILES, 'views/cart.php': '<?php $row->getCost(' });
  await previewRename(app, 'getCost', 'getPrice');
  await expect(app.getText('“views/cart.php” has a syntax error. Fix it first.')).toBeVisible();
});

test('a class that a script has written completes with its import', async ({ app }) => {
  await app.seedProject('shop', {
    'index.php':
      "<?php\nfile_put_contents('a.php', '<?php namespace Made; class Gizmo {}');\necho 'written';\n",
  });
  await app.tapButton(/^Run/);
  await expect(app.terminalOutput).toContainText('written');
  await app.openTab('Editor');

  await expect(async () => {
    await app.replaceCode('<?php\nnew Giz');
    await expect(getCompletion(app, /Gizmo/)).toBeVisible({ timeout: 2000 });
  }).toPass();
  await getCompletion(app, /Gizmo/).tap();

  await expect(app.code).toContainText('use Made\\Gizmo;new Gizmo');
});

test('a hover shows markup in PHPDoc as text @tablet', async ({ app }) => {
  await app.seedProject('markup', {
    'index.php': '<?php\n\n\n\n/** <img src=x onerror="alert(1)"> */\nfunction greet() {}',
  });
  await app.code.getByText('greet').hover();
  await expect(app.editorFrame.locator('.cm-tooltip-hover')).toContainText('<img src=x onerror="alert(1)">');
});

test('Go to symbol jumps, and Back and Forward retrace the jump', async ({ app }) => {
  await app.seedProject('shop', SHOP_FILES);
  await app.tapButton('More actions');
  await app.tapButton('Go to symbol');
  await app.getField('Class, function or member').fill('gQ');
  await app.tapButton(/^getQuantity, method/);
  await expectCaret(app, 'src/LineItem.php', 22);

  await app.tapButton('Jump back');
  await expectCaret(app, 'index.php', 1);
  await app.tapButton('Jump forward');
  await expectCaret(app, 'src/LineItem.php', 22);
});

test('a quick fix imports a class', async ({ app }) => {
  await app.seedProject('shop', { ...SHOP_FILES, 'index.php': '<?php\nnew LineItem(1);' });
  await openSymbolSheet(app, 'LineItem');
  await app.tapButton('Import class, App\\LineItem');
  await expect(app.code).toContainText('use App\\LineItem;');
});
