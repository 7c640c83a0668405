import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../theme';
import { Checkbox } from '../ui/Checkbox';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme-context';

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
      <Checkbox
        accessibilityLabel="For development only"
        isChecked={isChecked}
        onChange={onChange}
        style={styles.box}
      >
        <Text variant="code">--dev</Text>
      </Checkbox>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: 8 },
  box: {
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
}));
