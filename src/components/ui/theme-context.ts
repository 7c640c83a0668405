import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { type Theme, THEMES } from '../../theme';

export const ThemeContext = createContext<Theme>(THEMES.dark);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet for each theme, and returns a hook that selects the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const darkStyles = StyleSheet.create(defineStyles(THEMES.dark));
  const lightStyles = StyleSheet.create(defineStyles(THEMES.light));
  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
