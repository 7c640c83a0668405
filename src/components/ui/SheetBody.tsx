import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_PADDING } from '../../theme';

/** The scrolling column inside a `Sheet`. */
export function SheetBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <BottomSheetScrollView>
      <View style={styles.column}>{children}</View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({ column: { gap: 16, padding: SCREEN_PADDING, paddingTop: 8 } });
