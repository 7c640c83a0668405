import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { getTint } from '../../theme';
import { useIsLargeText } from './font-scale';
import { Icon } from './Icon';
import { Text } from './Text';
import { createStylesHook } from './theme-context';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  detail?: string;
  /** Defaults to the title and the detail. Set it when `trailing` adds information. */
  accessibilityLabel?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A control of its own at the end of the row, which a screen reader reaches separately. */
  action?: ReactNode;
  hasChevron?: boolean;
  isSelected?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, detail, leading, trailing, action, hasChevron, isSelected, onPress, onLongPress } = props;
  const { accessibilityLabel = detail ? `${title}, ${detail}` : title } = props;
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const contentStyle = [styles.content, isLargeText && styles.wideContent];
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={isLargeText ? 2 : 1}>
          {title}
        </Text>
        {detail ? (
          <Text
            variant="detail"
            color={isSelected ? 'textSecondary' : 'textTertiary'}
            numberOfLines={isLargeText ? 4 : 2}
          >
            {detail}
          </Text>
        ) : null}
        {isLargeText && trailing ? <View style={styles.stackedTrailing}>{trailing}</View> : null}
      </View>
      {!isLargeText && trailing}
      {hasChevron && <Icon name="chevron-right" color="textTertiary" />}
    </>
  );

  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          onPress={onPress}
          onLongPress={onLongPress}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={contentStyle}>
          {content}
        </View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const useStyles = createStylesHook((theme) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', alignItems: 'center' },
  selected: { backgroundColor: getTint(theme, 'accentFill') },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 52, padding: 12 },
  // An action that is wider than an icon then moves to a line of its own.
  wideContent: { minWidth: '70%' },
  texts: { flex: 1, gap: 2 },
  stackedTrailing: { alignItems: 'flex-start' },
  action: { paddingRight: 8, paddingVertical: 8 },
}));
