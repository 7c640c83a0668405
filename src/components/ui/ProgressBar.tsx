import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';
import { getTint } from '../../theme';
import { createStylesHook } from './theme-context';

interface ProgressBarProps {
  accessibilityLabel: string;
  /** From 0 to 1. Without it, the bar shows only that work is under way. */
  fraction?: number;
}

const INDETERMINATE_PERCENT = 30;
/** A transform needs no layout in each frame. Its percentages refer to the width of the fill. */
const SWEEP_ANIMATION: CSSAnimationProperties = {
  animationName: {
    from: { transform: [{ translateX: '-100%' }] },
    to: { transform: [{ translateX: `${Math.ceil((100 / INDETERMINATE_PERCENT) * 100)}%` }] },
  },
  animationDuration: 1200,
  animationIterationCount: 'infinite',
};

export function ProgressBar({ accessibilityLabel, fraction }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const percent = fraction === undefined ? undefined : Math.round(fraction * 100);
  const isSweeping = percent === undefined && !isMotionReduced;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View
        style={[
          styles.fill,
          { width: `${percent ?? INDETERMINATE_PERCENT}%` },
          isSweeping && SWEEP_ANIMATION,
        ]}
      />
    </View>
  );
}

const useStyles = createStylesHook((theme) => ({
  track: { height: 4, overflow: 'hidden', borderRadius: 2, backgroundColor: getTint(theme, 'textPrimary') },
  fill: { height: '100%', borderRadius: 2, backgroundColor: theme.colors.accentFill },
}));
