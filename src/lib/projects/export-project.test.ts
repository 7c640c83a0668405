import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getExportName } from './export-project';

for (const [projectName, expectedName] of [
  ['Café shop', 'Café shop'],
  ['../a/b: "c"', 'a-b- -c'],
  ['..', 'project'],
  ['.git', 'git'],
  ['🐘'.repeat(64), '🐘'.repeat(60)],
]) {
  test(`the project ${projectName.slice(0, 12)} is exported under a portable name`, () => {
    assert.equal(getExportName(projectName), expectedName);
  });
}
