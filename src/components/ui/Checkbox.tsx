import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckboxProps {
  accessibilityLabel: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  style?: StyleProp<ViewStyle>;
  /** The visible label. */
  children?: ReactNode;
}

export function Checkbox({
  accessibilityLabel,
  isChecked,
  onChange,
  style,
  children,
}: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={[styles.checkbox, style]}
    >
      <Icon
        name={isChecked ? 'check-square' : 'square'}
        size={20}
        color={isChecked ? 'accentText' : 'textTertiary'}
      />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({ checkbox: { justifyContent: 'center', gap: 8 } });
