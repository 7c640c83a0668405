import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { Platform } from '../lib/platform/platform';
import { parseExtraVersions } from '../lib/runtimes/runtime-sources';
import { subscribeToActivity } from './app-activity';
import { createNativeAssets } from './assets';
import { openNativeDatabase } from './database';
import { createNativeFileStore } from './file-store';
import { NativeBridgedWebView } from './NativeBridgedWebView';
import { NativePreviewWebView } from './NativePreviewWebView';
import { createNativeNetwork } from './network';
import { createNativePickers } from './pickers';
import { createNativeSecretStore } from './secret-store';
import { createNativeSockets } from './sockets';
import { toStorageUri } from './storage-uri';

/** Expo replaces these with the values that they have during the build. */
declare const process: {
  env: { EXPO_PUBLIC_RUNTIME_MANIFEST_URL?: string; EXPO_PUBLIC_EXTRA_RUNTIMES?: string };
};

export function createNativePlatform(): Platform {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    runtimeSources: {
      manifestUrl: process.env.EXPO_PUBLIC_RUNTIME_MANIFEST_URL,
      extraVersions: parseExtraVersions(process.env.EXPO_PUBLIC_EXTRA_RUNTIMES),
    },
    assets: createNativeAssets(),
    files: createNativeFileStore(),
    sockets: createNativeSockets(),
    secrets: createNativeSecretStore(),
    network: createNativeNetwork(),
    pickers: createNativePickers(),
    openDatabase: openNativeDatabase,
    createUuid: randomUUID,
    shareFile: (path) => shareAsync(toStorageUri(path)),
    copyText: async (text) => {
      await setStringAsync(text);
    },
    playSuccessHaptic: () => notificationAsync(NotificationFeedbackType.Success),
    subscribeToActivity,
    applySystemAppearance: (preference, backgroundColor) => {
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
      void setBackgroundColorAsync(backgroundColor);
    },
    setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),
    BridgedWebView: NativeBridgedWebView,
    PreviewWebView: NativePreviewWebView,
  };
}
