import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, type ViewStyle } from 'react-native';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING } from '../../theme';

/** The width and side padding of a screen's content, for the items of a virtualised list. */
export const LIST_COLUMN_STYLE: ViewStyle = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SCREEN_PADDING,
};

export const { column: CONTENT_COLUMN_STYLE } = StyleSheet.create({
  column: { ...LIST_COLUMN_STYLE, gap: 20, paddingVertical: SCREEN_PADDING },
});

/** The scrolling column below a header. */
export function ScrollBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView contentContainerStyle={CONTENT_COLUMN_STYLE} keyboardShouldPersistTaps="handled">
      {children}
    </ScrollView>
  );
}
