import type { ReactElement, ReactNode } from 'react';
import { type Edge, SafeAreaView } from 'react-native-safe-area-context';
import { createStylesHook } from './theme-context';

/** The tab bar covers the bottom inset. */
const TAB_SCREEN_EDGES: Edge[] = ['top', 'left', 'right'];

interface ScreenProps {
  children: ReactNode;
  /** For a screen that covers the tab bar. */
  isModal?: boolean;
}

export function Screen({ children, isModal }: ScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView edges={isModal ? undefined : TAB_SCREEN_EDGES} style={styles.screen}>
      {children}
    </SafeAreaView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
