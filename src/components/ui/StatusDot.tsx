import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorToken } from '../../theme';
import { useTheme } from './theme-context';

export function StatusDot({ color }: { color: ColorToken }): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({ dot: { width: 8, height: 8, borderRadius: 4 } });
