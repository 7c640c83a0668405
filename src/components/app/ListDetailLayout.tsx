import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '../ui/Screen';
import { createStylesHook } from '../ui/theme-context';
import { useBreakpoint } from '../ui/use-breakpoint';

/** A tab's stack of routes. On a tablet, `list` stays beside it. */
export function ListDetailLayout({ list }: { list: ReactNode }): ReactElement {
  const styles = useStyles();
  const isTablet = useBreakpoint('tablet');
  return (
    <Screen>
      <View style={styles.columns}>
        {isTablet && <View style={styles.list}>{list}</View>}
        <View style={styles.detail}>
          <Stack screenOptions={{ headerShown: false, animation: isTablet ? 'none' : 'default' }} />
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  columns: { flex: 1, flexDirection: 'row' },
  list: { width: '40%', maxWidth: 390, borderRightWidth: 1, borderRightColor: colors.border },
  detail: { flex: 1 },
}));
