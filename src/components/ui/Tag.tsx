import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorToken, getTint, MAX_FONT_SCALES } from '../../theme';
import { Text } from './Text';
import { useTheme } from './theme-context';

export function Tag({ label, color = 'textSecondary' }: { label: string; color?: ColorToken }): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: getTint(theme, color) }]}>
      <Text variant="label" color={color} style={styles.label} maxFontSizeMultiplier={MAX_FONT_SCALES.header}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 8, paddingVertical: 2, borderRadius: 4 },
  label: { letterSpacing: 0 },
});
