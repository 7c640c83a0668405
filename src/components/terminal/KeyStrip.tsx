import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { RADIUS } from '../../theme';
import { Bar } from '../ui/Bar';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme-context';
import { Touchable } from '../ui/Touchable';

/** A row of keys that scrolls sideways. Pressing one leaves the focus, and so the keyboard, where it is. */
export function KeyStrip({
  accessibilityLabel,
  children,
}: {
  accessibilityLabel: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <Bar
      role="toolbar"
      aria-label={accessibilityLabel}
      onPointerDown={(event) => event.preventDefault()}
      style={styles.strip}
    >
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.keys}
      >
        {children}
      </ScrollView>
    </Bar>
  );
}

interface KeyProps {
  label: string;
  accessibilityLabel?: string;
  /** Shown instead of `label`. */
  icon?: IconName;
  /** Present for a key that reveals other keys. */
  isExpanded?: boolean;
  onPress: () => void;
}

export function Key({
  label,
  accessibilityLabel = label,
  icon,
  isExpanded,
  onPress,
}: KeyProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.key, isExpanded && styles.expandedKey]}
    >
      {icon ? (
        <Icon name={icon} size={16} color="textPrimary" />
      ) : (
        <Text variant="code" color={isExpanded ? 'textOnAccent' : 'textPrimary'}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  strip: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  keys: { gap: 4, padding: 4 },
  key: {
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: RADIUS,
    backgroundColor: colors.surfaceRaised,
  },
  expandedKey: { backgroundColor: colors.accentFill },
}));
