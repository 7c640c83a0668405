import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../app/app-context';
import type { SlotProps } from '../editor/slots/slot-props';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

/** Takes back the latest step: a rename that has just been applied, or else a jump. */
export function HistoryButtons({ workspace: { intelligence } }: SlotProps): ReactElement {
  const { jumps } = intelligence;
  const { toasts } = useServices();
  const { backLocations, forwardLocations } = useStore(jumps.store);
  const isRenameLatestStep = useStore(intelligence.store, (state) => state.isRenameLatestStep);

  if (isRenameLatestStep) {
    const undoRename = (): void =>
      void intelligence.undoRename().then(() => toasts.showSuccess('Rename undone'), toasts.showError);
    return <Button variant="link" label="Undo rename" onPress={undoRename} style={styles.undoButton} />;
  }
  return (
    <>
      {backLocations.length > 0 && (
        <IconButton icon="arrow-left" accessibilityLabel="Jump back" onPress={() => void jumps.goBack()} />
      )}
      {forwardLocations.length > 0 && (
        <IconButton
          icon="arrow-right"
          accessibilityLabel="Jump forward"
          onPress={() => void jumps.goForward()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ undoButton: { paddingHorizontal: 8 } });
