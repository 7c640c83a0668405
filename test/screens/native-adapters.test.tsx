import { nativeAssets } from '../support/mock-native-modules';
import { lstatSync, readdirSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { Asset } from 'expo-asset';
import { Directory } from 'expo-file-system';
import { AppState, Platform } from 'react-native';
import { copyWithoutSymlinks } from '../../src/native/copy-without-symlinks';
import { createNativePlatform } from '../../src/native/native-platform';
import { createTimeSlicer } from '../../src/native/time-slice';
import { defineFileStoreContract } from '../contracts/file-store-contract';
import { defineSecretStoreContract } from '../contracts/secret-store-contract';
import { defineSocketsContract } from '../contracts/sockets-contract';
import { defineSqlContract } from '../contracts/sql-contract';
import nativeFileSystem, { blockingCalls, STORAGE_DIRECTORY } from '../fakes/fake-native-file-system';
import { measureSlices } from '../support/slice-meter';
import { createTemporaryDirectory, writeFiles } from '../support/temporary-files';

const platform = createNativePlatform();
const { files, sockets } = platform;
const LARGE_DATA = 'A'.repeat(4_000_000);

describe('the file store', () => {
  defineFileStoreContract(test, () => files);

  test('only iOS, which decomposes file names, has them composed in a listing', async () => {
    writeFiles(STORAGE_DIRECTORY, { 'names/e\u0301.php': '' });

    const [{ name }] = await files.listDirectory('names');

    expect(name).toBe(Platform.OS === 'ios' ? '\u00e9.php' : 'e\u0301.php');
  });

  test('an append on a full disk is rejected as such', async () => {
    await files.writeFile('log', '');
    const freeSpace = jest.replaceProperty(nativeFileSystem, 'availableDiskSpace', 0);

    await expect(files.appendFile('log', 'AAAA').finally(freeSpace.restore)).rejects.toThrow('ENOSPC');
  });

  test('a range beyond 2 GiB is read from its own offset', async () => {
    await files.writeFile('sparse', '');
    await files.writeRange('sparse', 2 ** 32, 'ZW5k');

    expect(await files.readRange('sparse', 2 ** 32, 3)).toBe('ZW5k');
  });

  test('a long write finishes in the background, where Android runs no timer', async () => {
    await files.writeFile('background', '');
    const state = jest.replaceProperty(AppState, 'currentState', 'background');
    const setTimer = jest.spyOn(globalThis, 'setTimeout');

    await files.writeRange('background', 0, LARGE_DATA).finally(state.restore);

    expect(setTimer).not.toHaveBeenCalled();
  });
});

describe('one slice of file work', () => {
  const paths = Array.from({ length: 1000 }, (_, index) => `many/${index}.php`);
  beforeAll(async () => {
    writeFiles(STORAGE_DIRECTORY, Object.fromEntries(paths.map((path) => [path, ''])));
    await files.writeFile('large', LARGE_DATA);
  });

  test.each([
    ['a listing of 1,000 files', 0, 100, (store) => store.listDirectory('many')],
    ['the statuses of 1,000 files', 0, 100, (store) => store.getFileStatuses(paths)],
    [
      '1,000 writes started at once',
      0,
      100,
      (store) => Promise.all(paths.map((path) => store.writeFile(path, 'AAAA'))),
    ],
    ['a read of 3 MB', 0, 1, (store) => store.readFile('large')],
    ['a ranged read of 3 MB', 0, 0, (store) => store.readRange('large', 1, 3_000_000)],
    ['a write of 3 MB', 0, 2, (store) => store.writeFile('large', LARGE_DATA)],
    ['an append of 3 MB', 0, 3, (store) => store.appendFile('large', LARGE_DATA)],
    ['a ranged write of 3 MB', 96 * 1024, 5, (store) => store.writeRange('large', 1, LARGE_DATA)],
    ['the removal of 1,000 files', 0, 0, (store) => store.remove('many')],
  ])(
    'in %s transcodes at most %d bytes and blocks on at most %d calls',
    async (_, byteLimit, callLimit, runWork) => {
      const { maxByteCount, maxCallCount } = await measureSlices(async (countNativeCall) => {
        blockingCalls.on('call', countNativeCall);
        await runWork(createNativePlatform().files).finally(() => blockingCalls.removeAllListeners());
      });

      expect(maxByteCount).toBeLessThanOrEqual(byteLimit);
      expect(maxCallCount).toBeLessThanOrEqual(callLimit);
    },
  );
});

describe('a folder imported on iOS', () => {
  /** Returns the path of the copy. `private` lies beside the folder. */
  async function importDirectory(fileMap, targetsByLinkName = {}) {
    const parentPath = createTemporaryDirectory({ private: '0123456789' });
    writeFiles(`${parentPath}/shop`, fileMap);
    for (const [name, target] of Object.entries(targetsByLinkName))
      symlinkSync(target, `${parentPath}/shop/${name}`);
    const directoryPath = platform.createUuid();
    await files.createDirectory(directoryPath);
    await copyWithoutSymlinks(new Directory(`file://${parentPath}/shop`), directoryPath, createTimeSlicer());
    return `${STORAGE_DIRECTORY}/${directoryPath}/shop`;
  }

  test.each([0, 5, 5000])('keeps a file of %d bytes', async (byteCount) => {
    const copyPath = await importDirectory({ 'src/[id].php': 'x'.repeat(byteCount) });

    expect(readFileSync(`${copyPath}/src/[id].php`, 'utf8')).toBe('x'.repeat(byteCount));
  });

  test('has no symlink to a file, to a directory or to nothing', async () => {
    const copyPath = await importDirectory(
      { 'a.php': '' },
      { file: 'a.php', directory: '..', dangling: 'none' },
    );

    expect([...readdirSync(copyPath)]).toEqual(['a.php']);
  });

  test('has a regular file for a symlink that is exactly as long as its target', async () => {
    const copyPath = await importDirectory({ 'a.php': '' }, { link: '../private' });

    expect(lstatSync(`${copyPath}/link`).isFile()).toBe(true);
  });
});

describe('the sockets', () => {
  defineSocketsContract(test, () => sockets);

  test('3 MB are sent and received without being decoded', async () => {
    const listener = await sockets.listen(0, (socket) => socket.write(LARGE_DATA).then(() => socket.close()));
    const createBuffer = jest.spyOn(Buffer, 'from');

    const client = await sockets.connect('127.0.0.1', listener.port, 10_000);
    await new Promise((onClose) => client.observe({ onData: jest.fn(), onClose }));

    expect(createBuffer.mock.calls.filter(([, encoding]) => encoding === 'base64')).toHaveLength(0);
    await listener.close();
  });
});

describe('the secret store', () => defineSecretStoreContract(test, () => platform.secrets));
describe('the database', () => defineSqlContract(test, () => platform.openDatabase()));

test('only a change between foreground and background is reported as activity', () => {
  const listener = jest.fn();
  platform.subscribeToActivity(listener);
  const [, changeState] = jest.mocked(AppState.addEventListener).mock.lastCall;

  ['inactive', 'active', 'inactive', 'background', 'inactive', 'active'].forEach(changeState);

  expect(listener.mock.calls).toEqual([['background'], ['foreground']]);
});

test('an asset is copied again after Android has emptied its cache', async () => {
  const cachePath = `${createTemporaryDirectory()}/asset.bin`;
  jest.spyOn(Asset, 'fromModule').mockReturnValue(Asset.fromURI('generated_demojson'));
  jest.mocked(nativeAssets.downloadAsync).mockImplementation(async () => {
    writeFileSync(cachePath, 'abc');
    return `file://${cachePath}`;
  });
  await platform.assets.readAsset('demo.json');

  rmSync(cachePath);

  expect(await platform.assets.readAsset('demo.json')).toBe('YWJj');
});
