import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '../ui/IconButton';
import { Segments } from '../ui/Segments';
import { createStylesHook } from '../ui/theme-context';
import { BOTTOM_PANELS } from './slots/panels';
import type { SlotProps } from './slots/slot-props';

const TAB_WIDTH = 120;

export function BottomPanel({ workspace }: SlotProps): ReactElement {
  const styles = useStyles();
  const { panels } = workspace.editor;
  const { bottomPanelId } = useStore(panels.store);
  const problemCount = useStore(workspace.problems.store, ({ problems }) => problems.length);
  const panel = BOTTOM_PANELS.find(({ id }) => id === bottomPanelId);
  const options = BOTTOM_PANELS.map(({ id, title }, index) => ({
    value: index,
    label: id === 'problems' && problemCount > 0 ? `${title} ${problemCount}` : title,
  }));

  return (
    <View role="region" aria-label="Panel" style={[styles.panel, { height: panel?.height }]}>
      <View style={styles.header}>
        <View style={[styles.tabs, { maxWidth: options.length * TAB_WIDTH }]}>
          <Segments
            accessibilityLabel="Panels"
            options={options}
            value={BOTTOM_PANELS.findIndex(({ id }) => id === bottomPanelId)}
            onChange={(index) => panels.showBottomPanel(BOTTOM_PANELS[index]?.id)}
          />
        </View>
        <IconButton
          icon={panel ? 'chevron-down' : 'chevron-up'}
          accessibilityLabel={panel ? 'Collapse panel' : 'Expand panel'}
          onPress={() => panels.showBottomPanel(panel ? undefined : 'terminal')}
        />
      </View>
      {panel && <panel.Content workspace={workspace} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: { borderTopWidth: 1, borderTopColor: colors.border },

  header: { flexDirection: 'row', justifyContent: 'space-between', backgroundColor: colors.surface },
  tabs: { flex: 1 },
}));
