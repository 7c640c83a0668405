import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SCREEN_PADDING } from '../../theme';
import type { SlotProps } from '../editor/slots/slot-props';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** Shown only while the project is being indexed. */
export function IndexProgressBar({ workspace }: SlotProps): ReactElement | null {
  const { indexedCount, totalCount } = useStore(workspace.intelligence.server.progressStore);
  if (indexedCount === totalCount) return null;
  return (
    <View style={styles.column}>
      <Text variant="detail" color="textSecondary">
        Reading the project: {indexedCount} of {totalCount} files
      </Text>
      <ProgressBar accessibilityLabel="Reading the project" fraction={indexedCount / totalCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: 8, paddingHorizontal: SCREEN_PADDING, paddingVertical: 8 },
});
