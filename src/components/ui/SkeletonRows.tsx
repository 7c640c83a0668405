import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SCREEN_PADDING } from '../../theme';
import { createStylesHook } from './theme-context';

const ROW_WIDTHS = ['24%', '56%', '72%', '40%', '64%', '32%'] as const;

export function SkeletonRows({ accessibilityLabel }: { accessibilityLabel: string }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={accessibilityLabel} style={styles.rows}>
      {ROW_WIDTHS.map((width) => (
        <View key={width} style={[styles.row, { width }]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  rows: { gap: 12, padding: SCREEN_PADDING },
  row: { height: 12, borderRadius: 4, backgroundColor: colors.surfaceRaised },
}));
