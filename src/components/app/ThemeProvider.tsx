import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { THEMES } from '../../theme';
import { ThemeContext } from '../ui/theme-context';
import { usePlatform, useServices } from './app-context';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { applySystemAppearance } = usePlatform();
  const preference = useStore(useServices().settings.store, (settings) => settings.theme);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = THEMES[preference === 'system' ? systemScheme : preference];
  useEffect(
    () => applySystemAppearance(preference, theme.colors.background),
    [applySystemAppearance, preference, theme],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
