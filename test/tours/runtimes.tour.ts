import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildRuntimeArchives, MANIFEST_FILE_NAME } from '../../scripts/assets/runtime-archives';
import { createDeferred } from '../../src/lib/async/deferred';
import {
  chooseMenuItem,
  downloadRuntime,
  openRuntimes,
  selectProjectRuntime,
} from '../support/project-steps';
import { expect, test } from '../support/tour-fixture';

/** Offers the real 8.2, an 8.4 whose hash is wrong, and an 8.5 whose download stalls halfway. */
async function offerRuntimes({ runtimesDirectory, device }) {
  await buildRuntimeArchives(runtimesDirectory, ['8.2']);
  const manifestPath = path.join(runtimesDirectory, MANIFEST_FILE_NAME);
  const [entry] = JSON.parse(readFileSync(manifestPath, 'utf8')).runtimes;
  const runtimes = [
    entry,
    { ...entry, version: '8.4', sha256: '0'.repeat(64) },
    { ...entry, version: '8.5', url: 'stalled.zip' },
  ];
  writeFileSync(manifestPath, JSON.stringify({ runtimes }));

  const chunks = [Buffer.alloc(Math.floor(entry.sizeBytes / 2)).toString('base64')];
  const stalledResponse = {
    status: 200,
    headers: {},
    readChunk: async () => chunks.pop() ?? createDeferred().promise,
    cancel: () => Promise.resolve(),
  };
  const { fetch } = device.network;
  device.network.fetch = async (request) =>
    request.url.endsWith('stalled.zip') ? stalledResponse : fetch(request);
}

const setOnline = (page, value) =>
  page.evaluate(
    (isOnline) => Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true }),
    value,
  );

test('runtimes @both', async ({ app, inspectScreen }) => {
  await offerRuntimes(app.preview);
  await app.createProject('shop-api');
  await setOnline(app.page, false);
  await openRuntimes(app);
  await expect(app.getText('No network connection')).toBeVisible();
  await inspectScreen('runtimes-offline');

  await setOnline(app.page, true);
  await app.tapButton('Try again');
  await app.tapButton('Download PHP 8.5');
  await app.tapButton('Download PHP 8.4');
  await expect(app.getButton('Retry PHP 8.4')).toBeVisible();
  await inspectScreen('runtimes-downloading');

  await app.tapButton('Cancel the download of PHP 8.5');
  await downloadRuntime(app, '8.2');
  await chooseMenuItem(app, 'PHP 8.2', 'Set as default');
  await expect(app.getButton('Menu of PHP 8.3')).toBeVisible();
  await inspectScreen('runtimes-installed');

  await selectProjectRuntime(app, '8.2');
  await app.openTab('Settings');
  await chooseMenuItem(app, 'PHP 8.2', 'Delete');
  await inspectScreen('runtimes-delete');

  await app.tapButton('Delete PHP 8.2');
  await app.openTab('Editor');
  await expect(app.getText('PHP 8.2 was removed')).toBeVisible();
  await inspectScreen('runtimes-fallback');

  await app.tapButton('Choose a version');
  await app.tapButton('Keep PHP 8.3');
  await expect(app.getText('PHP 8.2 was removed')).toHaveCount(0);
});

test('project settings @both', async ({ app, inspectScreen }) => {
  await app.createProject('shop-api');
  await selectProjectRuntime(app, '8.3');
  await app.tapButton(/^php\.ini overrides/);
  await app.getField('Directives').fill('memory_limit = 256M\na = b = c');
  await app.tapButton('Save overrides');
  await expect(app.getText(/on line 2\.$/)).toBeVisible();
  await inspectScreen('runtimes-ini-refused');

  await app.getField('Directives').fill('memory_limit = 256M\ndate.timezone = Nowhere');
  await app.tapButton('Save overrides');
  await expect(app.getText('Memory limit 256M')).toBeVisible();
  await inspectScreen('runtimes-project-settings');

  await app.tapButton('Get more versions');
  await expect(app.getText('There is nothing more to download.')).toBeVisible();
  await inspectScreen('runtimes-nothing-offered');
});
