// The browser preview's entry: the app, with stand-ins for the phone.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createRootComponent } from '../src/create-root-component';
import { parseExtraVersions } from '../src/lib/runtimes/runtime-sources';
import { emulateNativeTextLayout } from './preview/native-text-layout';
import { createPreviewPlatform } from './preview/preview-platform';
import { emulateSystemFontScale } from './preview/system-font-scale';

// Without the variable, the host itself serves this page.
const hostUrl = process.env.EXPO_PUBLIC_HOWDAH_HOST_URL ?? `ws://${location.host}`;
const extraVersions = parseExtraVersions(process.env.EXPO_PUBLIC_EXTRA_RUNTIMES);

emulateNativeTextLayout();
emulateSystemFontScale();
registerRootComponent(createRootComponent(createPreviewPlatform(hostUrl, extraVersions)));
