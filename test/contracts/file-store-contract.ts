import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { decodeText, encodeText } from '../../src/lib/encoding/base64';
import type { FileStore } from '../../src/lib/platform/file-store';

/** What expo-file-system does on a phone. `test` is the test function of Node or of Jest. */
export function defineFileStoreContract(test, getStore: () => FileStore) {
  async function createDirectory(files: Record<string, string> = {}) {
    const store = getStore();
    const directory = randomUUID();
    await store.createDirectory(directory);
    for (const [name, text] of Object.entries(files))
      await store.writeFile(`${directory}/${name}`, encodeText(text));
    const readText = async (name) => decodeText(await store.readFile(`${directory}/${name}`));
    return { store, directory, readText };
  }

  for (const name of ['[id].php', 'a|b.php', 'é #1.php', '100%25?.php']) {
    test(`a file named ${name} is listed under that name`, async () => {
      const { store, directory } = await createDirectory({ [name]: '' });

      assert.deepEqual([...(await store.listDirectory(directory))], [{ name, isDirectory: false }]);
    });
  }

  test('a path with a ".." segment is rejected', async () => {
    await assert.rejects(getStore().writeFile('a/../../escaped.txt', ''), /Invalid storage path/);
  });

  test('a status has the size, and the time in whole milliseconds', async () => {
    const { store, directory } = await createDirectory({ a: 'abc' });

    const [{ size, modifiedAtMs }] = await store.getFileStatuses([`${directory}/a`]);

    assert.equal(size, 3);
    assert.match(String(modifiedAtMs), /^\d{13}$/);
  });

  test('a write into a missing directory is rejected', async () => {
    await assert.rejects(getStore().writeFile('missing/a', ''));
  });

  test('an append creates the file', async () => {
    const { store, directory, readText } = await createDirectory();

    await store.appendFile(`${directory}/a`, encodeText('x'));
    await store.appendFile(`${directory}/a`, encodeText('y'));

    assert.equal(await readText('a'), 'xy');
  });

  test('a ranged read ends at the end of the file', async () => {
    const { store, directory } = await createDirectory({ a: `start${'x'.repeat(100_000)}` });

    assert.equal(decodeText(await store.readRange(`${directory}/a`, 5, 200_000)), 'x'.repeat(100_000));
  });

  test('a ranged write past the end leaves zeros between', async () => {
    const { store, directory, readText } = await createDirectory({ a: 'ab' });

    await store.writeRange(`${directory}/a`, 4, encodeText('z'.repeat(100_000)));

    assert.equal(await readText('a'), `ab\0\0${'z'.repeat(100_000)}`);
  });

  test('a ranged write to a missing file is rejected', async () => {
    const { store, directory } = await createDirectory();

    await assert.rejects(store.writeRange(`${directory}/a`, 0, encodeText('z')));
  });

  test('a move does not replace a file', async () => {
    const { store, directory, readText } = await createDirectory({ a: 'source', b: 'target' });

    await assert.rejects(store.move(`${directory}/a`, `${directory}/b`));

    assert.equal(await readText('b'), 'target');
  });

  test('a move onto a directory is rejected', async () => {
    const source = await createDirectory();
    const target = await createDirectory();

    await assert.rejects(source.store.move(source.directory, target.directory));
  });

  test('a directory moves with its content', async () => {
    const { store, directory } = await createDirectory({ a: '' });

    await store.move(directory, `${directory}-moved`);

    assert.equal(await store.exists(`${directory}-moved/a`), true);
  });

  test('a directory is removed with its content', async () => {
    const { store, directory } = await createDirectory({ a: '' });

    await store.remove(directory);

    assert.equal(await store.exists(directory), false);
  });

  test('removing a missing path is rejected', async () => {
    await assert.rejects(getStore().remove('missing'));
  });
}
