import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { removeTemporaryDirectories } from './temporary-files';

configure({ asyncUtilTimeout: 20_000 });
afterAll(removeTemporaryDirectories);

// The mocks that these libraries publish for their native code.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  useBottomSheetScrollableCreator: () => undefined,
}));

jest.mock('react-native-webview', () => jest.requireActual('../fakes/fake-web-view'));

// Nothing is laid out under Jest, so a list is told its size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 44 }),
}));

// A native build embeds the app config.
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: jest.requireActual('../../app.json').expo },
}));

// Only Metro has `require.context`.
jest.mock('../../src/route-context', () => ({
  routeContext: jest
    .requireActual('expo-router/build/testing-library/context-stubs')
    .requireContext(`${process.cwd()}/app`),
}));
