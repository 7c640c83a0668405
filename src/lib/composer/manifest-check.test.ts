// Each output was captured from `composer validate` 2.11, run on the manifest beside it.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFakeSpawn } from '../../../test/fakes/fake-spawn';
import { readFixture } from '../../../test/support/read-fixture';
import { findManifestErrors } from './manifest-check';

const CASES = [
  [
    'trailing-comma',
    '{\n  "require": {\n    "php": ">=8",\n  }\n}\n',
    3,
    /^Invalid JSON\. .*trailing comma$/,
  ],
  ['invalid-name', '{\n  "license": "MIT",\n  "name": "Bad Name"\n}\n', 3, /^name : Does not match/],
  ['invalid-constraint', '{\n  "require": {\n    "psr/log": "banana"\n  }\n}\n', 3, /got "banana"$/],
  [
    'invalid-namespace',
    '{\n  "autoload": {\n    "psr-4": { "App": "src" }\n  }\n}\n',
    3,
    /must end with a namespace/,
  ],
];

for (const [fixtureName, manifestText, expectedLine, messagePattern] of CASES) {
  test(`${fixtureName} is one error, on its line`, async () => {
    const { spawn } = createFakeSpawn(() => ({
      exitCode: 1,
      stderr: readFixture(`composer/${fixtureName}.txt`),
    }));
    const errors = await findManifestErrors(spawn, manifestText);
    assert.deepEqual(
      errors.map(({ line }) => line),
      [expectedLine],
    );
    assert.match(errors[0].message, messagePattern);
  });
}

test('a failure in an unknown format is still an error', async () => {
  const { spawn } = createFakeSpawn(() => ({ exitCode: 3, stderr: './composer.json is not readable.\n' }));
  assert.equal((await findManifestErrors(spawn, '{}'))[0].message, './composer.json is not readable.');
});
