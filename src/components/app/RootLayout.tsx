import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { DebugOverlay } from '../debug/DebugOverlay';
import { useKeepAwake } from '../sessions/use-keep-awake';
import { useSessionAnnouncements } from '../sessions/use-session-announcements';
import { useTheme } from '../ui/theme-context';
import { FeedbackOverlay } from './FeedbackOverlay';

/** These ask the language server in the editor's WebView, which an opaque screen would detach and so suspend. */
const LANGUAGE_ROUTE_NAMES = ['rename', 'symbols'];

/**
 * Every route outside the tabs slides up over them. None is presented outside the stack, because on iOS that would
 * cover the app's toasts and sheets.
 */
export function RootLayout(): ReactElement {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  useSessionAnnouncements();
  useKeepAwake();
  return (
    <NavigationThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <BottomSheetModalProvider>
        <Stack screenOptions={{ headerShown: false, animation: 'slide_from_bottom', gestureEnabled: false }}>
          <Stack.Screen name="(tabs)" />
          {LANGUAGE_ROUTE_NAMES.map((name) => (
            <Stack.Screen key={name} name={name} options={{ presentation: 'containedTransparentModal' }} />
          ))}
        </Stack>
      </BottomSheetModalProvider>
      <DebugOverlay />
      <FeedbackOverlay />
    </NavigationThemeProvider>
  );
}
