import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme-context';
import { Touchable } from '../ui/Touchable';

interface DevCheckboxProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** Has the label and the box of a `Field`, beside which it stands. */
export function DevCheckbox({ isChecked, onChange }: DevCheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="label" color="textTertiary" aria-hidden>
        Dev only
      </Text>
      <Touchable
        role="checkbox"
        aria-label="For development only"
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        style={styles.box}
      >
        <Icon
          name={isChecked ? 'check-square' : 'square'}
          color={isChecked ? 'accentText' : 'textSecondary'}
        />
        <Text variant="code">--dev</Text>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: 8 },
  box: {
    gap: 8,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
}));
