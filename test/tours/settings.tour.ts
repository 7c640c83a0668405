import { expect, test } from '../support/tour-fixture';

test('settings @both', async ({ app, inspectScreen }) => {
  await app.openTab('Settings');
  await inspectScreen('settings-home');

  await app.tapButton(/^Privacy/);
  await inspectScreen('settings-privacy');

  await app.openTab('Settings');
  await app.tapButton(/^Open-source licences/);
  await expect(app.getButton(/^@babel\/runtime/)).toBeVisible();
  await inspectScreen('settings-licenses');

  await app.tapButton(/^@babel\/runtime/);
  await expect(app.getText(/^MIT License/)).toBeVisible();
  await inspectScreen('settings-license-text');
});

test('storage @both', async ({ app, inspectScreen }) => {
  await app.openDemo();
  await app.seedProject('shop-api', {
    'assets.bin': Buffer.alloc(5_000_000),
    '../home/.cache/composer/package.zip': Buffer.alloc(2 * 1024 ** 2),
  });
  await app.openTab('Settings');
  await app.tapButton(/^Storage, /);
  await expect(app.getText('2.0 MB')).toBeVisible();
  await inspectScreen('settings-storage');

  await app.tapButton('Clear caches');
  await expect(app.getText('4.8 MB used')).toBeVisible();
});
