import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'accessibilityLabel'> {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a label, a target large enough for a thumb, and pressed and disabled looks. */
export function Touchable({
  style,
  role = 'button',
  disabled,
  ...pressableProps
}: TouchableProps): ReactElement {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
