// Importing this first replaces the native halves of the libraries, so that the real adapters run under Jest.
import { AppState, NativeModules } from 'react-native';
import { fakeNativeSockets } from '../fakes/fake-native-sockets';

jest.unmock('expo-file-system');
jest.unmock('expo-file-system/legacy');
jest.mock('../../node_modules/expo-file-system/src/ExpoFileSystem', () =>
  jest.requireActual('../fakes/fake-native-file-system'),
);
jest.mock(
  '../../node_modules/expo-file-system/src/legacy/ExponentFileSystem',
  () => jest.requireActual('../fakes/fake-native-file-system').legacyModule,
);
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
jest.mock('../../node_modules/expo-asset/build/ExpoAsset', () => ({ downloadAsync: jest.fn() }));

export const nativeAssets = jest.requireMock('../../node_modules/expo-asset/build/ExpoAsset');

NativeModules.TcpSockets = fakeNativeSockets;
AppState.currentState = 'active';
