import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { MIN_TOUCH_SIZE, SCREEN_PADDING } from '../../theme';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { Bar } from '../ui/Bar';
import { Button, type ButtonProps } from '../ui/Button';
import { CardSegment } from '../ui/CardSegment';
import { LIST_COLUMN_STYLE } from '../ui/ScrollBody';
import { Text } from '../ui/Text';
import { ActivityNotice } from './ActivityNotice';

export interface ListSection {
  title: string;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
  /** Each has a key. A section without rows is left out. */
  rows: ReactElement[];
  /** Follows the rows. */
  note?: string;
}

type ListItem = { key: string } & (
  | { type: 'title'; section: ListSection }
  | { type: 'row'; row: ReactElement; isFirst: boolean; isLast: boolean }
  | { type: 'note'; note: string }
);

interface GitListProps {
  sections: ListSection[];
  /** Above and below the notice of the current operation. */
  toolbar?: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  onEndReached?: () => void;
}

/** The virtualised body of a Git screen: titled cards of rows, under the notice of the current operation. */
export function GitList({ sections, toolbar, header, footer, onEndReached }: GitListProps): ReactElement {
  const { git } = useToolWorkspace();
  const failure = useStore(git.activity.store, (state) => state.failure);
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useEffect(() => {
    if (failure) listRef.current?.scrollToOffset({ offset: 0 });
  }, [failure]);

  return (
    <FlashList
      ref={listRef}
      data={sections.flatMap(createItems)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) => (
        <View style={LIST_COLUMN_STYLE}>
          <ItemView item={item} />
        </View>
      )}
      ListHeaderComponent={
        <View style={[LIST_COLUMN_STYLE, styles.header]}>
          {toolbar}
          <ActivityNotice git={git} />
          {header}
        </View>
      }
      ListFooterComponent={<View style={[LIST_COLUMN_STYLE, styles.footer]}>{footer}</View>}
      onEndReached={onEndReached}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

function createItems(section: ListSection, sectionIndex: number): ListItem[] {
  const { rows, note } = section;
  if (rows.length === 0) return [];
  return [
    { type: 'title', key: `${sectionIndex}`, section },
    ...rows.map((row, index): ListItem => ({
      type: 'row',
      key: `${sectionIndex}/${row.key}`,
      row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    })),
    ...(note ? [{ type: 'note', key: `${sectionIndex} note`, note } as const] : []),
  ];
}

function ItemView({ item }: { item: ListItem }): ReactElement {
  switch (item.type) {
    case 'title':
      return (
        <Bar style={styles.title}>
          <Text variant="label" color="textTertiary" role="heading" style={styles.titleText}>
            {item.section.title}
          </Text>
          {item.section.action && <Button {...item.section.action} variant="link" />}
        </Bar>
      );
    case 'row':
      return (
        <CardSegment isFirst={item.isFirst} isLast={item.isLast} style={item.isLast && styles.lastRow}>
          {item.row}
        </CardSegment>
      );
    case 'note':
      return (
        <Text variant="secondary" color="textSecondary">
          {item.note}
        </Text>
      );
  }
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingTop: SCREEN_PADDING },
  footer: { gap: 12, paddingVertical: SCREEN_PADDING },
  title: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: MIN_TOUCH_SIZE },
  titleText: { flex: 1 },
  lastRow: { marginBottom: 4 },
});
