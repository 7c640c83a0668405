import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type ColorToken, MAX_FONT_SCALES, RADIUS } from '../../theme';
import { StatusDot } from './StatusDot';
import { Text } from './Text';
import { createStylesHook } from './theme-context';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Must say what `dotColor` means. */
  accessibilityLabel?: string;
  dotColor?: ColorToken;
  isSelected: boolean;
  onPress: () => void;
}

/** One of several exclusive choices. Its parent has the role `tablist`. */
export function Chip({
  label,
  accessibilityLabel = label,
  dotColor,
  isSelected,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="tab" aria-label={accessibilityLabel} aria-selected={isSelected} onPress={onPress}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {dotColor && <StatusDot color={dotColor} />}
        <Text
          variant="detail"
          color={isSelected ? 'textPrimary' : 'textSecondary'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALES.header}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS,
  },
  selected: { borderColor: colors.accentFill },
  label: { maxWidth: 200 },
}));
