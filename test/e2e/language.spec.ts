import { expect, test } from '../support/app-fixture';
import {
  expectCaret,
  getCompletion,
  openSymbolSheet,
  previewRename,
  SHOP_FILES,
  typeAtEnd,
} from '../support/language-driver';

test('acceptance 11: tapping the second class in the Outline moves the caret to it @tablet', async ({
  app,
}) => {
  await app.seedProject('shapes', { 'index.php': '<?php\n\nclass Circle {}\n\nclass Square {}\n' });

  await app.page
    .getByRole('complementary', { name: 'Outline' })
    .getByRole('button', { name: 'Square, class' })
    .tap();

  await expect(app.getText(/^Ln 5, Col 7 /)).toBeVisible();
  await expect(app.getButton('Square, class, at the caret')).toBeVisible();
});

test('a method is completed, read, followed, found and renamed by touch', async ({ app }) => {
  await app.seedProject('shop', SHOP_FILES);

  await test.step('completion', async () => {
    await typeAtEnd(app, 'echo $item->g');
    await getCompletion(app, /getQuantity/).tap();
    await app.page.keyboard.type(';');
    await expect(app.code).toContainText('echo $item->getQuantity();');
  });
  await test.step('PHPDoc', async () => {
    await openSymbolSheet(app, 'getCost');
    await expect(app.getText('Unit price times quantity, before tax.')).toBeVisible();
  });
  await test.step('definition', async () => {
    await app.tapButton('Go to definition, LineItem.php:17');
    await expectCaret(app, 'src/LineItem.php', 17);
  });
  await test.step('usages', async () => {
    await openSymbolSheet(app, 'getCost');
    await app.tapButton('Find usages, 2');
    await app.tapButton(/^index.php, line 8/);
    await expectCaret(app, 'index.php', 8);
  });
  await test.step('rename', async () => {
    await previewRename(app, 'getCost', 'getPrice');
    await app.tapButton('Apply 2 changes');
    await expect(app.code).toContainText('echo $item->getPrice();');
    await expect.poll(() => app.readProjectFile('shop', 'src/LineItem.php')).toContain('function getPrice()');
  });
});
