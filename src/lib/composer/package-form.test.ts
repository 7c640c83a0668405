import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getRequireArguments, PACKAGE_SCHEMA } from './package-form';

const validate = (name, constraint = '') => PACKAGE_SCHEMA.validateSync({ name, constraint, isDev: false });

for (const name of ['squizlabs/php_codesniffer', 'a.b/c--d', 'ext-intl']) {
  test(`accepts the name ${name}`, () => {
    assert.equal(validate(name).name, name);
  });
}

for (const name of [
  'monolog',
  '--working-dir=/x',
  '-a/b',
  'a/b c/d',
  'a/b;rm',
  'a/b/c',
  `${'a'.repeat(5000)}!`,
]) {
  test(`rejects the name ${name.slice(0, 20)}`, () => {
    assert.throws(() => validate(name), /vendor\/package/);
  });
}

test('trims and lowercases a name', () => {
  assert.equal(validate(' Psr/Log ').name, 'psr/log');
});

test('rejects a constraint that looks like an option', () => {
  assert.throws(() => validate('psr/log', '--no-update'), /such as \^3\.0/);
});

test('the name and the constraint form one argument', () => {
  const values = { ...validate('psr/log', '>=1.1 <3 || dev-main'), isDev: true };
  assert.deepEqual(getRequireArguments(values), ['require', '--dev', 'psr/log:>=1.1 <3 || dev-main']);
});
