import { enterAddress, getPreviewFrame, openServerScreen } from '../support/preview-driver';
import { findUnusedPort } from '../support/find-unused-port';
import { expect, test } from '../support/tour-fixture';

test('server @both', async ({ app, inspectScreen }) => {
  await app.openDemo();
  await openServerScreen(app);
  await app.getField('Port').fill('80');
  await app.tapButton('Start server');
  await expect(app.getText('Enter a port from 1024 to 65535.')).toBeVisible();
  await inspectScreen('server-form');

  await app.getField('Port').fill(String(await findUnusedPort()));
  await app.tapButton('Start server');
  await app.tapButton('Open preview');
  await getPreviewFrame(app).getByRole('button', { name: 'Add · €7.50' }).tap();
  await expect(getPreviewFrame(app).getByRole('button', { name: /^Place order/ })).toBeVisible();
  await inspectScreen('server-preview');

  await enterAddress(app, `localhost:${await findUnusedPort()}`);
  await expect(app.getText('The page did not load')).toBeVisible();
  await enterAddress(app, 'example.test');
  await inspectScreen('server-preview-failed');

  await app.tapButton('Back');
  await inspectScreen('server-requests');
});
