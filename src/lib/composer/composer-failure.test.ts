// The output was captured from Composer 2.11 on a colour terminal of 44 columns.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readFixture } from '../../../test/support/read-fixture';
import { diagnoseFailure } from './composer-failure';

const diagnoseOutput = (name) => diagnoseFailure(readFixture(`composer/${name}.txt`));

test('finds a blocked plugin in a wrapped exception', () => {
  assert.deepEqual(diagnoseOutput('blocked-plugin'), {
    type: 'blockedPlugin',
    pluginName: 'pestphp/pest-plugin',
  });
});

test('finds each extension that the project lacks', () => {
  assert.deepEqual(diagnoseOutput('missing-root-extension'), {
    type: 'missingExtensions',
    extensionNames: ['gmp', 'redis'],
  });
});

test('finds the extension that a required package lacks', () => {
  assert.deepEqual(diagnoseOutput('missing-package-extension'), {
    type: 'missingExtensions',
    extensionNames: ['gmp'],
  });
});

test('joins the wrapped lines of any other exception', () => {
  assert.match(
    diagnoseOutput('unknown-package').message,
    /^Could not find a matching version of package acme\/nothing\. Check the package spelling/,
  );
});
