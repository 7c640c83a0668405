// What the phone's pickers, share sheet and clipboard do, checked on their stand-ins in Chromium.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { chromium } from '@playwright/test';
import { build } from 'esbuild';
import { startPreviewHost } from '../../dev/host/preview-host';
import { createNodeDevice } from '../../dev/node/node-device';
import { TOUCH_BROWSER_OPTIONS } from '../support/playwright-options';
import { createTemporaryDirectory, writeFiles } from '../support/temporary-files';

const device = createNodeDevice(createTemporaryDirectory());
const readStoredFile = (storagePath) => readFileSync(path.join(device.filesDirectory, storagePath), 'utf8');
let browser, host, page;

before(async () => {
  host = await startPreviewHost({
    device,
    handleRequest: (_, response) => response.setHeader('Content-Type', 'text/html').end(),
  });
  const entryPoints = [path.join(__dirname, '../../dev/preview/preview-platform.ts')];
  const { outputFiles } = await build({ entryPoints, bundle: true, write: false, globalName: 'preview' });
  browser = await chromium.launch(TOUCH_BROWSER_OPTIONS.launchOptions);
  page = await browser.newPage({ permissions: ['clipboard-read', 'clipboard-write'] });
  await page.goto(`http://localhost:${host.port}`);
  await page.addScriptTag({
    content: `${outputFiles[0].text}; var platform = preview.createPreviewPlatform('ws://' + location.host);`,
  });
});
after(async () => {
  await browser.close();
  host.close();
});

async function runPicker(expression, answerChooser) {
  const [, name] = await Promise.all([
    page.waitForEvent('filechooser').then(answerChooser),
    page.evaluate(expression),
  ]);
  return name;
}

test('a picked file is copied into storage, and its name is returned', async () => {
  const filePath = path.join(createTemporaryDirectory({ 'shop.zip': 'bytes' }), 'shop.zip');

  const name = await runPicker("platform.pickers.pickFile('picked-file')", (chooser) =>
    chooser.setFiles(filePath),
  );

  assert.deepEqual([name, readStoredFile('picked-file')], ['shop.zip', 'bytes']);
});

test('a picked directory is copied with its subdirectories', async () => {
  const directory = path.join(createTemporaryDirectory({ 'shop/src/a.php': 'code' }), 'shop');
  const copyPickedDirectory = `platform.pickers.pickDirectory().then(async ({ name, items }) => {
    for (const item of items) await item.copyInto('picked');
    return name;
  })`;

  const name = await runPicker(copyPickedDirectory, (chooser) => chooser.setFiles(directory));

  assert.deepEqual([name, readStoredFile('picked/src/a.php')], ['shop', 'code']);
});

test('a cancelled picker returns undefined', async () => {
  const name = await runPicker("platform.pickers.pickFile('none')", (chooser) =>
    chooser.element().dispatchEvent('cancel'),
  );

  assert.equal(name, undefined);
});

test('a shared file leaves with its name and content', async () => {
  writeFiles(device.filesDirectory, { 'exports/shop.zip': 'bytes' });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.evaluate("platform.shareFile('exports/shop.zip')"),
  ]);

  assert.deepEqual(
    [download.suggestedFilename(), readFileSync(await download.path(), 'utf8')],
    ['shop.zip', 'bytes'],
  );
});

test('copied text reaches the clipboard', async () => {
  await page.evaluate("platform.copyText('ssh-ed25519 AAAA')");

  assert.equal(await page.evaluate('navigator.clipboard.readText()'), 'ssh-ed25519 AAAA');
});
