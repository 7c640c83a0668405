import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PhpSymbolKind } from '../../protocol/language';
import { type ColorToken, getTint } from '../../theme';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme-context';

export const KIND_BADGES: Record<PhpSymbolKind, { letter: string; color: ColorToken }> = {
  class: { letter: 'C', color: 'type' },
  interface: { letter: 'I', color: 'type' },
  trait: { letter: 'T', color: 'type' },
  enum: { letter: 'E', color: 'type' },
  function: { letter: 'F', color: 'function' },
  method: { letter: 'M', color: 'function' },
  property: { letter: 'P', color: 'variable' },
  parameter: { letter: 'V', color: 'variable' },
  variable: { letter: 'V', color: 'variable' },
  constant: { letter: '#', color: 'number' },
  classConstant: { letter: '#', color: 'number' },
  enumCase: { letter: '#', color: 'number' },
};

/** A screen reader skips it, so the label of its row must name the kind. */
export function KindBadge({ kind }: { kind: PhpSymbolKind }): ReactElement {
  const { letter, color } = KIND_BADGES[kind];
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: getTint(useTheme(), color) }]}>
      <Text variant="label" color={color} maxFontSizeMultiplier={1.2} style={styles.letter}>
        {letter}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { width: 20, height: 20, alignItems: 'center', justifyContent: 'center', borderRadius: 4 },
  letter: { letterSpacing: 0 },
});
