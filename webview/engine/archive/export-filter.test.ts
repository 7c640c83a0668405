import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isExported } from './export-filter';

const ALL_SWITCHES_OFF = { includesVendor: false, includesGit: false, includesEnv: false };

for (const path of ['vendor', '.git', 'packages/cart/.git', '.env', '.env.local', 'api/.env']) {
  test(`${path} is left out when its switch is off`, () => {
    assert.equal(isExported(path, ALL_SWITCHES_OFF), false);
  });
}

for (const path of ['resources/views/vendor', '.gitignore', '.env.example', '.envrc']) {
  test(`${path} is always exported`, () => {
    assert.equal(isExported(path, ALL_SWITCHES_OFF), true);
  });
}
