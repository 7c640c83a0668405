import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { selectActiveTab } from '../../lib/editor/editor-service';
import { describeError } from '../../lib/errors/describe-error';
import { findRowIndexAt, type OutlineRow } from '../../lib/language/outline-model';
import { KIND_LABELS } from '../../lib/language/wording';
import { getTint, SCREEN_PADDING } from '../../theme';
import type { SlotProps } from '../editor/slots/slot-props';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { useIsLargeText } from '../ui/font-scale';
import { SkeletonRows } from '../ui/SkeletonRows';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme-context';
import { Touchable } from '../ui/Touchable';
import { KindBadge } from './KindBadge';

interface OutlineViewProps extends SlotProps, Pick<FlashListProps<OutlineRow>, 'renderScrollComponent'> {
  onJump?: () => void;
}

export function OutlineView(props: OutlineViewProps): ReactElement {
  const model = props.workspace.intelligence.outline;
  const { outline } = useStore(model.store);
  useEffect(() => model.watchActiveFile(), [model]);

  if (outline.status === 'loading') return <SkeletonRows accessibilityLabel="Reading the file" />;
  if (outline.status === 'failed') {
    return (
      <ErrorState
        title="No outline"
        message={describeError(outline.error)}
        onRetry={() => void model.refreshOutline()}
      />
    );
  }
  if (outline.status === 'loaded' && outline.rows.length > 0) {
    return <OutlineList key={outline.path} {...props} path={outline.path} rows={outline.rows} />;
  }
  const message =
    outline.status === 'loaded'
      ? 'The classes and functions that this file declares appear here.'
      : 'Open a PHP file to see its classes and functions.';
  return <EmptyState icon="list" color="textSecondary" title="No symbols" message={message} />;
}

function OutlineList(props: OutlineViewProps & { path: string; rows: OutlineRow[] }): ReactElement {
  const { workspace, path, rows, onJump, renderScrollComponent } = props;
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const listRef = useRef<FlashListRef<OutlineRow>>(null);
  const activeIndex = useStore(workspace.editor.store, (state) => {
    const tab = selectActiveTab(state);
    return tab ? findRowIndexAt(rows, tab.cursor) : -1;
  });

  const revealActiveRow = (): void => {
    const visible = listRef.current?.computeVisibleIndices();
    if (activeIndex < 0 || !visible || (activeIndex > visible.startIndex && activeIndex < visible.endIndex))
      return;
    void listRef.current?.scrollToIndex({ index: activeIndex, viewPosition: 0.5 });
  };
  useEffect(revealActiveRow, [activeIndex]);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="always"
      renderScrollComponent={renderScrollComponent}
      onLoad={revealActiveRow}
      renderItem={({ item: { kind, name, detail, isMember, selectionRange }, index }) => (
        <Touchable
          aria-label={`${name}, ${KIND_LABELS[kind]}${index === activeIndex ? ', at the caret' : ''}`}
          onPress={() => {
            onJump?.();
            void workspace.intelligence.jumps.jumpTo({ path, range: selectionRange });
          }}
          style={[styles.row, isMember && styles.member, index === activeIndex && styles.active]}
        >
          <KindBadge kind={kind} />
          <Text variant="code" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Text variant="detail" color="textSecondary" numberOfLines={1} style={styles.detail}>
            {!isLargeText && detail}
          </Text>
        </Touchable>
      )}
    />
  );
}

const useStyles = createStylesHook((theme) => ({
  row: { gap: 8, paddingHorizontal: SCREEN_PADDING },
  member: { paddingLeft: SCREEN_PADDING + 12 },
  active: { backgroundColor: getTint(theme, 'accentFill') },
  name: { flexShrink: 1 },
  detail: { flex: 1, textAlign: 'right' },
}));
