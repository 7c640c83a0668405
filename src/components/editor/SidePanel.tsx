import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../ui/IconButton';
import { createStylesHook } from '../ui/theme-context';
import { PanelHeader } from './PanelHeader';
import { SIDE_PANELS } from './slots/panels';
import type { SlotProps } from './slots/slot-props';

export function SidePanel({ workspace }: SlotProps): ReactElement | null {
  const styles = useStyles();
  const { panels } = workspace.editor;
  const { sidePanelId } = useStore(panels.store);
  const panel = SIDE_PANELS.find(({ id }) => id === sidePanelId);
  if (!panel) return null;

  const { title, width, Content } = panel;
  return (
    <View role="complementary" aria-label={title} style={[styles.panel, { width }]}>
      <PanelHeader title={title}>
        <IconButton
          icon="x"
          accessibilityLabel={`Close ${title}`}
          onPress={() => panels.showSidePanel(undefined)}
        />
      </PanelHeader>
      <Content workspace={workspace} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: { borderLeftWidth: 1, borderLeftColor: colors.border, backgroundColor: colors.surface },
}));
