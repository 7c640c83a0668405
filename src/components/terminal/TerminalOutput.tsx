import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { RunSession } from '../../lib/sessions/run-session';
import type { TerminalBuffer } from '../../lib/terminal/terminal-buffer';
import type { TerminalSize } from '../../protocol/engine';
import { CODE_LINE_HEIGHT, MONO_CHARACTER_WIDTH, SCREEN_PADDING } from '../../theme';
import { useServices } from '../app/app-context';
import { Text } from '../ui/Text';
import { SessionOutcome } from './SessionOutcome';
import { TerminalRow } from './TerminalRow';

interface TerminalOutputProps {
  session: RunSession;
  buffer: TerminalBuffer;
  onResize: (size: TerminalSize) => void;
}

/** The output of one session. It follows new rows until the user scrolls up. */
export function TerminalOutput({ session, buffer, onResize }: TerminalOutputProps): ReactElement {
  const fontSize = useStore(useServices().settings.store, (settings) => settings.fontSize);
  const lineHeight = Math.round(fontSize * CODE_LINE_HEIGHT);
  const { revision, rowCount } = useStore(buffer.store);
  const rowIndexes = useMemo(() => Array.from({ length: rowCount }, (_, index) => index), [rowCount]);

  const [layout, setLayout] = useState<LayoutRectangle>();
  useEffect(() => {
    if (!layout?.width) return;
    const columnCount = Math.floor((layout.width - 2 * SCREEN_PADDING) / (fontSize * MONO_CHARACTER_WIDTH));
    onResize({ columnCount, rowCount: Math.max(1, Math.floor(layout.height / lineHeight)) });
  }, [layout, fontSize, lineHeight, onResize]);

  const listRef = useRef<FlashListRef<number>>(null);
  const scrollRef = useRef({ offset: 0, isFollowing: true });
  return (
    <View
      role="log"
      aria-label="Output"
      style={styles.output}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
    >
      <FlashList
        ref={listRef}
        data={rowIndexes}
        extraData={revision}
        renderItem={({ item }) => (
          <TerminalRow spans={buffer.getRow(item)} fontSize={fontSize} lineHeight={lineHeight} />
        )}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={{ disabled: true }}
        onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
          const isAtEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - lineHeight;
          const hasScrolledUp = contentOffset.y < scrollRef.current.offset;
          scrollRef.current = {
            offset: contentOffset.y,
            isFollowing: isAtEnd || (scrollRef.current.isFollowing && !hasScrolledUp),
          };
        }}
        onContentSizeChange={() =>
          scrollRef.current.isFollowing && listRef.current?.scrollToEnd({ animated: false })
        }
        ListHeaderComponent={
          <Text variant="code" allowFontScaling={false} style={{ fontSize, lineHeight }}>
            <Text variant="code" color="accentText" style={{ fontSize, lineHeight }}>
              {'$ '}
            </Text>
            {session.command}
          </Text>
        }
        ListFooterComponent={<SessionOutcome session={session} />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  output: { flex: 1 },
  content: { paddingLeft: SCREEN_PADDING, paddingVertical: 12 },
});
