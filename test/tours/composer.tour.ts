import {
  openTool,
  reportOffline,
  requirePackage,
  setUpRepository,
  SLOW_STEP,
} from '../support/composer-driver';
import { expect, test } from '../support/tour-fixture';

const getRepository = setUpRepository();

test('composer @both', async ({ app, inspectScreen }) => {
  const manifest = {
    ...getRepository().manifestSettings,
    'require-dev': { 'acme/greeter': '^1.0' },
    scripts: { test: 'phpunit --testdox', watch: 'sleep 600' },
  };
  await app.seedProject('shop-api', { 'composer.json': JSON.stringify(manifest) });
  await openTool(app, 'Composer');
  await app.tapButton('Install');
  await expect(app.getButton('Close the output')).toBeVisible(SLOW_STEP);
  await app.tapButton('Close the output');
  await expect(app.getText('composer.json is valid')).toBeVisible();
  await inspectScreen('composer');

  await app.tapButton('Run script watch');
  await expect(app.terminalOutput).toContainText('composer run watch');
  await inspectScreen('composer-running');
  await app.getButton('Stop composer run watch').last().tap();

  await requirePackage(app, 'acme/locales');
  await expect(app.getText('This needs the intl extension')).toBeVisible(SLOW_STEP);
  await inspectScreen('composer-missing-extension');

  await reportOffline(app);
  await requirePackage(app, 'acme/unknown');
  await expect(app.getButton('Try again')).toBeVisible(SLOW_STEP);
  await inspectScreen('composer-offline');
});

test('composer with invalid input', async ({ app, inspectScreen }) => {
  await app.seedProject('shop-api', { 'composer.json': '{\n  "require": {\n    "php": ">=8",\n  }\n}\n' });
  await openTool(app, 'Composer');
  await requirePackage(app, 'monolog');
  await expect(app.getText('Error on line 3 of composer.json')).toBeVisible();
  await inspectScreen('composer-invalid');
});

test('composer without a manifest', async ({ app, inspectScreen }) => {
  await app.seedProject('shop-api', {});
  await openTool(app, 'Composer');
  await expect(app.getText('This project has no composer.json')).toBeVisible();
  await inspectScreen('composer-no-manifest');
});

test('a build without Composer', async ({ app, inspectScreen }) => {
  const { assets } = app.preview.device;
  const { readAsset } = assets;
  assets.readAsset = async (name) => (name.startsWith('composer') ? '' : readAsset(name));
  await app.seedProject('shop-api', { 'composer.json': '{}' });
  await openTool(app, 'Composer');
  await expect(app.getText('Composer is not in this build')).toBeVisible();
  await inspectScreen('composer-not-bundled');
});
