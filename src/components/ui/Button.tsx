import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { type ColorToken, RADIUS } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { createStylesHook, useTheme } from './theme-context';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'textOnAccent',
  secondary: 'textPrimary',
  destructive: 'error',
  link: 'accentText',
} satisfies Record<string, ColorToken>;

type ButtonVariant = keyof typeof LABEL_COLORS;

export interface ButtonProps {
  label: string;
  /** For when `label` does not say which item the button acts on. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, accessibilityLabel = label, onPress, icon, isDisabled, isBusy, style } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const variant = selectVariant(props);
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={16} color={color} />
      )}
      <Text
        variant="strong"
        color={color}
        numberOfLines={3}
        style={[styles.label, variant !== 'link' && styles.centered]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** The accent is kept for an action that can be taken. */
function selectVariant({ variant = 'secondary', isDisabled, isBusy }: ButtonProps): ButtonVariant {
  return variant === 'primary' && isDisabled && !isBusy ? 'secondary' : variant;
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS,
  },
  primary: { backgroundColor: colors.accentFill },
  secondary: { backgroundColor: colors.surfaceRaised, borderWidth: 1, borderColor: colors.border },
  destructive: { backgroundColor: colors.surfaceRaised, borderWidth: 1, borderColor: colors.border },
  link: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
  centered: { textAlign: 'center' },
}));
