import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStoredProject } from '../../../test/support/storage-fixture';
import { readComposerProject } from './composer-project';

async function readProject(jsonByPath) {
  const files = Object.entries(jsonByPath).map(([path, json]) => [
    path,
    typeof json === 'string' ? json : JSON.stringify(json),
  ]);
  return readComposerProject((await createStoredProject(Object.fromEntries(files))).volume);
}

test('lists the scripts that are not event handlers', async () => {
  const { scripts } = await readProject({
    'composer.json': {
      scripts: {
        test: ['@lint', 'phpunit'],
        'pre-commit': 'phpcs',
        'post-autoload-dump': 'x',
        'post-update-cmd': 'x',
      },
      'scripts-descriptions': { 'pre-commit': 'Checks the style' },
    },
  });
  assert.deepEqual(scripts, [
    { name: 'test', summary: '@lint && phpunit' },
    { name: 'pre-commit', summary: 'Checks the style' },
  ]);
});

test('lists the requirements, then the other packages of the vendor directory', async () => {
  const { packages } = await readProject({
    'composer.json': {
      require: { php: '^8', 'z/app': '^2' },
      'require-dev': { 'z/tool': '*' },
      config: { 'vendor-dir': './lib/' },
    },
    'lib/composer/installed.json': {
      packages: [
        { name: 'a/base', version: '1.0.0' },
        { name: 'z/app', version: 'v2.1.0' },
      ],
      'dev-package-names': ['a/base'],
    },
  });
  assert.deepEqual(packages, [
    { name: 'z/app', version: '2.1.0', constraint: '^2', isDev: false },
    { name: 'z/tool', version: undefined, constraint: '*', isDev: true },
    { name: 'a/base', version: '1.0.0', constraint: undefined, isDev: true },
  ]);
});

test('a package whose directory is missing is not installed', async () => {
  const { packages } = await readProject({
    'composer.json': { require: { 'z/app': '^2' } },
    'vendor/composer/installed.json': {
      packages: [{ name: 'z/app', version: '2.1.0', 'install-path': '../z/app' }],
    },
  });
  assert.deepEqual(packages, [{ name: 'z/app', version: undefined, constraint: '^2', isDev: false }]);
});

test('a syntax error makes the manifest malformed', async () => {
  assert.equal((await readProject({ 'composer.json': '{,}' })).manifestStatus, 'malformed');
});

test('values of the wrong type are left out', async () => {
  const project = await readProject({
    'composer.json': { require: 5, scripts: null, autoload: 'src', config: { 'vendor-dir': 1 } },
  });
  assert.deepEqual(project, { manifestStatus: 'parsed', scripts: [], packages: [], autoloadPaths: [] });
});
