import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING } from '../../theme';

export const { column: CONTENT_COLUMN_STYLE } = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: 20,
    padding: SCREEN_PADDING,
  },
});

/** The scrolling column below a header. */
export function ScrollBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView contentContainerStyle={CONTENT_COLUMN_STYLE} keyboardShouldPersistTaps="handled">
      {children}
    </ScrollView>
  );
}
