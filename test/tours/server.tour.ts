import net from 'node:net';
import { listenOnLoopback } from '../../dev/node/node-sockets';
import { enterAddress, getPreviewFrame, openServerScreen } from '../support/preview-driver';
import { expect, test } from '../support/tour-fixture';

/** Holds a port that serves no page. Any other listener could take a port that is merely unused. */
function reserveResettingPort() {
  return listenOnLoopback(net.createServer((socket) => socket.resetAndDestroy()).unref(), 0);
}

test('server @both', async ({ app, inspectScreen }) => {
  await app.openDemo();
  await openServerScreen(app);
  await app.getField('Port').fill('80');
  await app.tapButton('Start server');
  await expect(app.getText('Enter a port from 1024 to 65535.')).toBeVisible();
  await inspectScreen('server-form');

  const reservedPort = await reserveResettingPort();
  await app.getField('Port').fill(String(reservedPort));
  await app.tapButton('Start server');
  await expect(app.getText(`Port ${reservedPort} is in use`)).toBeVisible();
  await inspectScreen('server-port-in-use');

  await app.tapButton(/^Use port/);
  await app.tapButton('Open preview');
  await getPreviewFrame(app).getByRole('button', { name: 'Add · €7.50' }).tap();
  await expect(getPreviewFrame(app).getByRole('button', { name: /^Place order/ })).toBeVisible();
  await inspectScreen('server-preview');

  await enterAddress(app, `localhost:${reservedPort}`);
  await expect(app.getText('The page did not load')).toBeVisible();
  await enterAddress(app, 'example.test');
  await inspectScreen('server-preview-failed');

  await app.tapButton('Back');
  await inspectScreen('server-requests');
});
