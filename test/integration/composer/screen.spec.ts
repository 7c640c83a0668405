import { existsSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '../../support/app-fixture';
import { openTool, requirePackage, setUpRepository, SLOW_STEP } from '../../support/composer-driver';

const getRepository = setUpRepository();

async function openComposer(app, manifest = {}) {
  const directory = await app.seedProject('shop', {
    'composer.json': JSON.stringify({ ...getRepository().manifestSettings, ...manifest }),
  });
  await openTool(app, 'Composer');
  return directory;
}

async function readManifest(app) {
  return JSON.parse(await app.readProjectFile('shop', 'composer.json'));
}

/** The form is cleared when its action has succeeded. */
async function waitForSuccess(app) {
  await expect(app.getField('Package')).toHaveValue('', SLOW_STEP);
}

test('acceptance 6: Require adds the package to composer.json and creates vendor/', async ({ app }) => {
  const directory = await openComposer(app);
  await requirePackage(app, 'acme/greeter');
  await waitForSuccess(app);

  await expect(app.page.getByRole('group', { name: 'acme/greeter, 2.0.0' })).toBeVisible();
  expect((await readManifest(app)).require).toEqual({ 'acme/greeter': '^2.0' });
  expect(existsSync(path.join(directory, 'vendor/acme/greeter/src/Greeter.php'))).toBe(true);
});

test('a package that was required with a constraint and --dev can be removed', async ({ app }) => {
  const directory = await openComposer(app);
  await app.getField('Version').fill('>=1 <2');
  await app.page.getByRole('checkbox', { name: 'For development only' }).tap();
  await requirePackage(app, 'acme/greeter');
  await waitForSuccess(app);
  expect((await readManifest(app))['require-dev']).toEqual({ 'acme/greeter': '>=1 <2' });

  await app.getField('Package').fill('acme/greeter');
  await app.tapButton('Remove');
  await app.tapButton('Remove package');
  await waitForSuccess(app);
  expect(existsSync(path.join(directory, 'vendor/acme/greeter'))).toBe(false);
});

test('a plugin is installed once the user trusts it', async ({ app }) => {
  await openComposer(app);
  await requirePackage(app, 'acme/plugin');
  await app.tapButton('Trust and continue');
  await waitForSuccess(app);

  expect(await readManifest(app)).toMatchObject({
    require: { 'acme/plugin': '^1.0' },
    config: { 'allow-plugins': { 'acme/plugin': true } },
  });
});

test('Install anyway gets past an extension that PHP lacks', async ({ app }) => {
  await openComposer(app, { require: { 'ext-gmp': '*', 'acme/greeter': '^1.0' } });
  await app.tapButton('Install');
  await app.tapButton('Install anyway');
  await expect(app.page.getByRole('group', { name: 'acme/greeter, 1.0.0' })).toBeVisible(SLOW_STEP);
});
