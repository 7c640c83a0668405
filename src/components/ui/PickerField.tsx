import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FONTS, MIN_TOUCH_SIZE } from '../../theme';
import { Card } from './Card';
import { Text } from './Text';
import { createStylesHook, useTheme } from './theme-context';

interface PickerFieldProps {
  label: string;
  options: { value: string; label: string }[];
  value: string;
  onChange: (value: string) => void;
}

/** The system's own picker: a wheel on iOS and a menu on Android. */
export function PickerField({ label, options, value, onChange }: PickerFieldProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <Text variant="label" color="textTertiary" aria-hidden>
        {label}
      </Text>
      <Card>
        <Picker
          accessibilityLabel={label}
          selectedValue={value}
          onValueChange={(selectedValue) => onChange(selectedValue)}
          mode="dropdown"
          dropdownIconColor={colors.textSecondary}
          style={styles.picker}
          itemStyle={styles.wheel}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </Card>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  field: { gap: 8 },
  picker: {
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: 8,
    borderWidth: 0,
    backgroundColor: colors.surface,
    color: colors.textPrimary,
    fontFamily: FONTS.regular,
    fontSize: 14,
  },
  wheel: { height: 112, color: colors.textPrimary, fontFamily: FONTS.regular, fontSize: 17 },
}));
