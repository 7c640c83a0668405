import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planExtraction } from './extraction-plan';

const createEntry = (filename, fields = {}) => ({
  filename,
  directory: filename.endsWith('/'),
  compressionMethod: 8,
  uncompressedSize: 0,
  ...fields,
});
const planPaths = (names) =>
  planExtraction(
    names.map((name) => createEntry(name)),
    false,
  ).map(({ path }) => path);

for (const [behaviour, names, expectedPaths] of [
  ['a wrapper directory is removed', ['shop-main/', 'shop-main/src/a.php'], ['src/a.php']],
  ['two top-level directories stay', ['src/a.php', 'tests/b.php'], ['src/a.php', 'tests/b.php']],
  ['a single file is no wrapper', ['index.php'], ['index.php']],
  ['.git is no wrapper', ['.git/HEAD'], ['.git/HEAD']],
  ["Finder's metadata is dropped", ['shop/a.php', '__MACOSX/shop/._a.php', '.DS_Store'], ['a.php']],
  ['backslashes separate segments', ['src\\a.php', 'b.php'], ['src/a.php', 'b.php']],
  ['"." segments are dropped', ['./', './a.php'], ['a.php']],
  ['dots inside a name are allowed', ['a..b.php', '..c'], ['a..b.php', '..c']],
  ['decomposed letters are composed', ['cafe\u0301.php'], ['café.php']],
  ['a repeated name is written once', ['a.php', 'a.php'], ['a.php']],
]) {
  test(behaviour, () => {
    assert.deepEqual(planPaths(names), expectedPaths);
  });
}

for (const name of ['../a', 'a/../b', '..\\a', '/etc/a', '\\a', 'C:\\a', '__MACOSX/../a']) {
  test(`the path ${name} is unsafe`, () => {
    assert.throws(() => planPaths([name]), { fault: 'unsafePath', entryName: name });
  });
}

for (const [description, entries, fault] of [
  ['an entry below a symlink', [createEntry('a', { symlink: true }), createEntry('a/b')], 'conflictingPath'],
  ['a name of 256 bytes', [createEntry('é'.repeat(128))], 'nameTooLong'],
  ['more than 2 GB of content', [createEntry('a', { uncompressedSize: 2 ** 31 + 1 })], 'unpackedTooLarge'],
  ['bzip2', [createEntry('a', { compressionMethod: 12 })], 'unsupportedCompression'],
]) {
  test(`${description} is refused`, () => {
    assert.throws(() => planExtraction(entries, false), { fault });
  });
}

test("of another program's modes, only the executable bit is kept", () => {
  const entries = [createEntry('a', { unixMode: 0o100775 }), createEntry('b', { unixMode: 0o100444 })];

  assert.deepEqual(
    planExtraction(entries, false).map(({ mode }) => mode),
    [0o755, undefined],
  );
});
