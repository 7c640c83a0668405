import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { CONTENT_COLUMN_STYLE } from './ScrollBody';

const MAX_WINDOW_FRACTION = 0.42;

/** A notice that stays in view beside scrolling content. A long one scrolls, so that it never displaces that content. */
export function PinnedNotice({ children }: { children: ReactNode }): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.viewport, { maxHeight }]}
      contentContainerStyle={CONTENT_COLUMN_STYLE}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ viewport: { flexGrow: 0, flexShrink: 0 } });
