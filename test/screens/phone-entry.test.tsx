// The real phone entry and the real native adapters, with only the libraries' native halves replaced.
import { readdirSync, symlinkSync } from 'node:fs';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry, AppState, NativeModules, Platform } from 'react-native';
import { defineFileStoreContract } from '../contracts/file-store-contract';
import { defineSecretStoreContract } from '../contracts/secret-store-contract';
import { defineSocketsContract } from '../contracts/sockets-contract';
import { defineSqlContract } from '../contracts/sql-contract';
import { fakeNativeSockets } from '../fakes/fake-native-sockets';
import { createTemporaryDirectory } from '../support/temporary-files';

jest.unmock('expo-file-system');
jest.mock('../../node_modules/expo-file-system/src/ExpoFileSystem', () =>
  jest.requireActual('../fakes/fake-native-file-system'),
);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => {
    const { executeScript, query } = jest.requireActual('../../dev/node/node-database').openNodeDatabase();
    return { execAsync: executeScript, getAllAsync: query };
  },
}));
jest.mock('../../node_modules/expo-secure-store/build/ExpoSecureStore', () => {
  const items = new Map();
  return {
    getValueWithKeyAsync: async (key) => items.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => items.set(key, value.slice(0, 2048)),
    deleteValueWithKeyAsync: async (key) => items.delete(key),
  };
});

NativeModules.TcpSockets = fakeNativeSockets;
AppState.currentState = 'active';

const createPlatform = () => jest.requireActual('../../src/native/native-platform').createNativePlatform();

test('the phone entry shows the first-launch screen and loads the engine from loopback', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const Root = registerComponent.mock.calls.at(-1)[1]();

  render(<Root />);

  expect(await screen.findByRole('button', { name: 'Open demo' })).toBeVisible();
  const engineWebView = screen.getByLabelText('PHP engine', { includeHiddenElements: true });
  expect(engineWebView.props.source.uri).toMatch(/^http:\/\/127\.0\.0\.1:\d+\/[\da-f-]{36}\/engine\.html$/);
});

test('only iOS, which decomposes file names, has them composed in a listing', async () => {
  const { files } = createPlatform();
  await files.createDirectory('names');
  await files.writeFile('names/e\u0301.php', '');

  const [{ name }] = await files.listDirectory('names');

  expect(name).toBe(Platform.OS === 'ios' ? '\u00e9.php' : 'e\u0301.php');
});

test('the symlinks of an imported folder are removed, whatever they point to', async () => {
  const { Directory } = jest.requireActual('expo-file-system');
  const { removeSymlinks } = jest.requireActual('../../src/native/remove-symlinks');
  const directory = createTemporaryDirectory({ 'howdah.db': 'private', 'project/src/a.php': '<?php' });
  for (const [name, target] of Object.entries({
    file: '../../howdah.db',
    directory: '../..',
    dangling: 'none',
  })) {
    symlinkSync(target, `${directory}/project/src/${name}`);
  }

  await removeSymlinks(
    new Directory(`file://${directory}/project`),
    new Directory(`file://${directory}/trash`),
  );

  expect(readdirSync(directory, { recursive: true }).sort()).toEqual([
    'howdah.db',
    'project',
    'project/src',
    'project/src/a.php',
  ]);
});

describe('native file store', () => defineFileStoreContract(test, () => createPlatform().files));
describe('native sockets', () => defineSocketsContract(test, () => createPlatform().sockets));
describe('native secret store', () => defineSecretStoreContract(test, () => createPlatform().secrets));
describe('native database', () => defineSqlContract(test, () => createPlatform().openDatabase()));
