import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { RADIUS } from '../../theme';
import { createStylesHook } from './theme-context';

export interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One row of a virtualised list. Consecutive rows join into what looks like a `Card`. */
export function CardSegment({ isFirst, isLast, style, children }: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last, style]}>{children}</View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  segment: {
    overflow: 'hidden',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
}));
