import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStoredProject } from '../../../test/support/storage-fixture';
import { findFileLinks, locateLinkedFile } from './file-links';

const findLinks = (text: string) => findFileLinks(text).map(({ link }) => `${link.path}@${link.line}`);

for (const [text, expected] of [
  ['tests/CartTest.php:41', ['tests/CartTest.php@41']],
  ['Warning: Undefined variable $a in /project/index.php on line 7', ['/project/index.php@7']],
  ['#0 /project/src/Cart.php(12): add()', ['/project/src/Cart.php@12']],
  ['thrown in /project/my app/a.php on line 3', ['/project/my app/a.php@3']],
  ['at (pages/[id].php:2) and "b.js:9"', ['pages/[id].php@2', 'b.js@9']],
  ['/project/a.php includes /project/b.php:5', ['/project/b.php@5']],
  ['http://example.com:443 and 127.0.0.1:8080', []],
  ['in /tmp/cache.php on line 3', []],
] as const) {
  test(`the links of: ${text}`, () => {
    assert.deepEqual(findLinks(text), expected);
  });
}

test('a relative path is looked up in the working directory before the root', async () => {
  const { volume } = await createStoredProject({ 'a.php': '', 'b.php': '', 'src/a.php': '' });

  assert.equal(await locateLinkedFile(volume, { path: 'a.php', line: 1 }, '/project/src'), 'src/a.php');
  assert.equal(await locateLinkedFile(volume, { path: 'b.php', line: 1 }, '/project/src'), 'b.php');
});

test('a link that leads out of the project names no file', async () => {
  const { volume } = await createStoredProject();

  await assert.rejects(locateLinkedFile(volume, { path: '../../a.php', line: 1 }, '/project'), {
    code: 'ENOENT',
  });
});
