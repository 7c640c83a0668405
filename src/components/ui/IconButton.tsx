import type { ReactElement } from 'react';
import { type ColorToken, RADIUS } from '../../theme';
import { Icon, type IconName } from './Icon';
import { createStylesHook } from './theme-context';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: ColorToken;
  /** The screen's main action. */
  isPrimary?: boolean;
  isDisabled?: boolean;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, accessibilityLabel, onPress, color = 'textSecondary', isPrimary, isDisabled } = props;
  const styles = useStyles();
  const hasAccent = isPrimary && !isDisabled;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isPrimary && styles.filled, hasAccent && styles.accent]}
    >
      <Icon name={icon} color={hasAccent ? 'textOnAccent' : color} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: { justifyContent: 'center', borderRadius: RADIUS },
  filled: { backgroundColor: colors.surfaceRaised },
  accent: { backgroundColor: colors.accentFill },
}));
