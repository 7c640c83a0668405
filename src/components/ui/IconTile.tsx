import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorToken, getTint, RADIUS } from '../../theme';
import { Icon, type IconName } from './Icon';
import { useTheme } from './theme-context';

export interface IconTileProps {
  icon: IconName;
  color: ColorToken;
}

export function IconTile({ icon, color }: IconTileProps): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: getTint(theme, color) }]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: RADIUS, alignItems: 'center', justifyContent: 'center' },
});
