import {
  getCompletion,
  openSymbolSheet,
  previewRename,
  SHOP_FILES,
  typeAtEnd,
} from '../support/language-driver';
import { expect, test } from '../support/tour-fixture';

test('symbols and rename', async ({ app, inspectScreen }) => {
  await app.seedProject('shop-api', SHOP_FILES);
  await openSymbolSheet(app, 'getCost');
  await expect(app.getButton('Find usages, 2')).toBeVisible();
  await inspectScreen('language-symbol');

  await app.tapButton('Find usages, 2');
  await expect(app.getText('1 possible match')).toBeVisible();
  await inspectScreen('language-usages');
  await app.tapButton(/^index.php, line 8/);

  await previewRename(app, 'getCost', 'getQuantity');
  await expect(app.getText('“LineItem::getQuantity” already exists.')).toBeVisible();
  await inspectScreen('language-rename-collision');
  await app.getField('New name').fill('getPrice');
  await expect(app.getButton('Apply 2 changes')).toBeEnabled();
  await inspectScreen('language-rename');
  await app.page.getByRole('checkbox', { name: /^Also rename/ }).tap();
  await app.tapButton('Apply 3 changes');
  await expect(app.getButton('Undo rename')).toBeVisible();
  await inspectScreen('language-renamed');
});

test('completion and navigation', async ({ app, inspectScreen }) => {
  await app.seedProject('shop-api', SHOP_FILES);
  // The count of usages shows that the language server is ready.
  await openSymbolSheet(app, 'getCost');
  await expect(app.getButton('Find usages, 2')).toBeVisible();
  await app.tapButton('Close Symbol');
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  await typeAtEnd(app, 'new LineItem($item->g');
  await expect(getCompletion(app, /getCost/)).toBeVisible();
  await expect(app.editorFrame.getByText('How many to buy.')).toBeVisible();
  await inspectScreen('language-completion');
  await app.page.keyboard.press('Escape');

  await app.replaceCode('<?php\nuse App\\LineItem;\n\nclass Cart implements Countable {}\n');
  await openSymbolSheet(app, 'Countable');
  await expect(app.getButton(/^Implement missing methods/)).toBeVisible();
  await inspectScreen('language-quick-fixes');
  await app.tapButton(/^Implement missing methods/);

  await app.tapButton('More actions');
  await app.tapButton('Go to symbol');
  await app.getField('Class, function or member').fill('g');
  await expect(app.getButton(/^getCost, method/)).toBeVisible();
  await inspectScreen('language-go-to-symbol');
  await app.tapButton(/^getCost, method/);

  await app.tapButton('More actions');
  await app.tapButton('Outline');
  await expect(app.getButton('getCost, method, at the caret')).toBeVisible();
  await inspectScreen('language-outline');
});

test('nothing to show', async ({ app, inspectScreen }) => {
  await app.seedProject('shop-api', {
    'index.php': '<?php\nclass User extends Model\n{\n  function boot() {}\n}\n$row->title;\n',
  });
  await previewRename(app, 'boot', 'start');
  await expect(app.getText('This cannot be renamed')).toBeVisible();
  await inspectScreen('language-rename-refused');
  await app.tapButton('Close');

  await openSymbolSheet(app, 'title');
  await expect(app.getText('No known symbol here')).toBeVisible();
  await inspectScreen('language-no-symbol');
});

test('outline and hover @tablet', async ({ app, inspectScreen }) => {
  await app.openDemo();
  await app.openFile('src/Cart/Cart.php');
  await app.tapButton('getSubtotal, method');
  await app.code.getByText('getCost').hover();
  await expect(app.editorFrame.getByText('Unit price times quantity.')).toBeVisible();
  await inspectScreen('language-outline');

  await previewRename(app, 'getSubtotal', 'getNet');
  await expect(app.getButton(/^Apply \d+ changes/)).toBeEnabled();
  await inspectScreen('language-rename');
});
