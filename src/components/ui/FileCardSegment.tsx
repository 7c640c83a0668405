import { type ReactElement, type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, SCREEN_PADDING } from '../../theme';
import { CardSegment, type CardSegmentProps } from './CardSegment';
import { IsInSheetContext } from './sheet-context';
import { Text } from './Text';
import { createStylesHook } from './theme-context';

interface FileCardSegmentProps extends Omit<CardSegmentProps, 'style'> {
  /** The card's header, which the first segment shows. */
  title: string;
  headerControls?: ReactNode;
}

/** The rows of one file join into a card under that file's path, with no line between them. */
export function FileCardSegment(props: FileCardSegmentProps): ReactElement {
  const { title, headerControls, isFirst, isLast, children } = props;
  const styles = useStyles();
  const isInSheet = useContext(IsInSheetContext);
  return (
    <CardSegment
      isFirst={isFirst}
      isLast={isLast}
      style={[
        styles.segment,
        isFirst ? styles.first : styles.continued,
        isLast && styles.last,
        isInSheet && styles.inset,
      ]}
    >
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
    </CardSegment>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  segment: { marginHorizontal: SCREEN_PADDING },
  first: { marginTop: 6 },
  continued: { borderTopWidth: 0 },
  last: { marginBottom: 6 },
  inset: { backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 12,
    paddingRight: 8,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  title: { flex: 1, paddingRight: 8, paddingVertical: 4 },
}));
