import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Feather from '@expo/vector-icons/Feather';
import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useCallback, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import JetBrainsMono_400Regular from '../../../generated/mono-font.ttf';
import { describeError } from '../../lib/errors/describe-error';
import type { Platform } from '../../lib/platform/platform';
import type { Services } from '../../lib/services';
import { ErrorState } from '../ui/ErrorState';
import { createStylesHook } from '../ui/theme-context';
import { useAsyncValue } from '../ui/use-async-value';
import { AppContext } from './app-context';
import { EngineHost } from './EngineHost';
import { ThemeProvider } from './ThemeProvider';

interface AppBootstrapProps {
  platform: Platform;
  getServices: () => Promise<Services>;
  children: ReactNode;
}

function loadFonts(): Promise<void> {
  return loadAsync({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    JetBrainsMono_400Regular,
    ...Feather.font,
  });
}

/** Holds the splash screen until the services run, then provides them to `children`. */
export function AppBootstrap({ platform, getServices, children }: AppBootstrapProps): ReactElement {
  const styles = useStyles();
  const app = useAsyncValue(
    useCallback(async () => {
      await loadFonts();
      return { platform, services: await getServices() };
    }, [platform, getServices]),
  );
  useEffect(() => {
    if (app.status !== 'loading') hideSplashScreen();
  }, [app.status]);

  return (
    <GestureHandlerRootView style={styles.root}>
      {app.status === 'failed' && (
        <ErrorState
          title="Howdah could not start"
          message={`Your projects are unchanged. ${describeError(app.error)}`}
          onRetry={app.retry}
        />
      )}
      {app.status === 'loaded' && (
        <AppContext value={app.value}>
          <EngineHost />
          <ThemeProvider>
            <KeyboardProvider>{children}</KeyboardProvider>
          </ThemeProvider>
        </AppContext>
      )}
    </GestureHandlerRootView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
