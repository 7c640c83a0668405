import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface CheckboxProps {
  label: string;
  /** Whether `label` is shown too, and not only spoken. */
  isLabelVisible?: boolean;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isLabelVisible, isChecked, onChange }: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.checkbox}
    >
      <Icon
        name={isChecked ? 'check-square' : 'square'}
        size={20}
        color={isChecked ? 'accentText' : 'textTertiary'}
      />
      {isLabelVisible && <Text color="textSecondary">{label}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({ checkbox: { justifyContent: 'center', gap: 8 } });
