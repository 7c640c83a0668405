import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_PADDING } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme-context';
import { Touchable } from '../ui/Touchable';

interface FileCardSegmentProps {
  /** The card's header, which the first segment shows. */
  title: string;
  headerControls?: ReactNode;
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualised list. The rows of one file join into a card. */
export function FileCardSegment({
  title,
  headerControls,
  isFirst,
  isLast,
  children,
}: FileCardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
      {isFirst && (
        <View style={styles.header}>
          <Text
            variant="detail"
            color="textSecondary"
            role="heading"
            numberOfLines={1}
            ellipsizeMode="head"
            style={styles.title}
          >
            {title}
          </Text>
          {headerControls}
        </View>
      )}
      {children}
    </View>
  );
}

interface CardCheckboxProps {
  accessibilityLabel: string;
  isChecked: boolean;
  onPress: () => void;
}

/** The last of a card's `headerControls`. */
export function CardCheckbox({ accessibilityLabel, isChecked, onPress }: CardCheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      onPress={onPress}
      style={useStyles().checkbox}
    >
      <Icon name={isChecked ? 'check-square' : 'square'} color={isChecked ? 'accentText' : 'textSecondary'} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  segment: {
    marginHorizontal: SCREEN_PADDING,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstSegment: {
    marginTop: 6,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
  },
  lastSegment: {
    marginBottom: 6,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS,
    borderBottomRightRadius: RADIUS,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  title: { flex: 1, paddingRight: 8 },
  checkbox: { justifyContent: 'center', marginRight: -12 },
}));
