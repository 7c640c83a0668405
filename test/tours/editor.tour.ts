import { expect, test } from '../support/tour-fixture';

test('editor @both', async ({ app, inspectScreen }) => {
  await app.openDemo();
  await app.openFile('src/Cart/Cart.php');
  await inspectScreen('editor-file');

  await app.replaceCode('<?php\n\necho "a"\necho "b";\n');
  await app.tapButton('Close Cart.php');
  await inspectScreen('editor-unsaved-dialog');

  await app.page.getByRole('dialog').getByRole('button', { name: 'Save' }).tap();
  await app.tapButton(/^Problems: 1 error/);
  await expect(app.getButton(/^error in src/)).toBeVisible();
  await inspectScreen('editor-problems');
});

test('file drawer', async ({ app, inspectScreen }) => {
  await app.openDemo();
  await app.openFile('src/Cart/Cart.php');
  await app.tapButton('Show files');
  await inspectScreen('editor-drawer');
});
