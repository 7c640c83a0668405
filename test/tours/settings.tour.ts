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
