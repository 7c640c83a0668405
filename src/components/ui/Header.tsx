import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_FONT_SCALES, SCREEN_PADDING } from '../../theme';
import { Text } from './Text';
import { createStylesHook } from './theme-context';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** An icon button, such as Back or Close. */
  leading?: ReactNode;
  actions?: ReactNode;
}

export function Header({ title, subtitle, leading, actions }: HeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {leading}
      <View style={[styles.titles, !leading && styles.titlesAtEdge]}>
        <Text variant="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALES.header}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="detail"
            color="textTertiary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALES.header}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const EDGE_PADDING = 4;

const useStyles = createStylesHook(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: EDGE_PADDING,
    paddingRight: 8,
    paddingVertical: 4,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  titles: { flex: 1 },
  titlesAtEdge: { paddingLeft: SCREEN_PADDING - EDGE_PADDING },
}));
