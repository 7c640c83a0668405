import { expect, test } from '../support/tour-fixture';

test('tools @both', async ({ app, inspectScreen }) => {
  await app.seedProject('shop-api', { 'index.php': '<?php sleep(600);' });
  await app.tapButton('Run');
  await expect(app.getText('Running')).toBeVisible();
  await app.openTab('Tools');
  await inspectScreen('tools-home');

  await app.tapButton(/^PHP, /);
  await expect(app.getText('pdo_sqlite')).toBeVisible();
  await inspectScreen('tools-php');
});
