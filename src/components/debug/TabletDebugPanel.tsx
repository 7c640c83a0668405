import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import type { SlotProps } from '../editor/slots/slot-props';
import { Divider } from '../ui/Divider';
import { createStylesHook } from '../ui/theme-context';
import { DebugNextRunSwitch, ExceptionsSwitch } from './DebugSwitches';
import { EndedLine } from './EndedLine';
import { type DetailTab, PauseDetails } from './PauseDetails';
import { SessionControls } from './SessionControls';
import { StackList } from './StackList';

/** From this width, the stack stands under the controls, and the variables beside both. */
const TWO_COLUMN_WIDTH = 620;

export function TabletDebugPanel({ workspace }: SlotProps): ReactElement {
  const styles = useStyles();
  const { store, settings } = workspace.debug;
  const { session, pause, endedTarget } = useStore(store);
  const [selectedTab, setSelectedTab] = useState<DetailTab>('Variables');
  const [hasTwoColumns, setHasTwoColumns] = useState(true);

  if (!session) {
    return (
      <ScrollView style={styles.panel}>
        {endedTarget && <EndedLine workspace={workspace} target={endedTarget} />}
        {endedTarget && <Divider />}
        <DebugNextRunSwitch workspace={workspace} />
        <Divider />
        <ExceptionsSwitch workspace={workspace} />
      </ScrollView>
    );
  }
  return (
    <View
      role="region"
      aria-label="Debugger"
      onLayout={({ nativeEvent }) => setHasTwoColumns(nativeEvent.layout.width >= TWO_COLUMN_WIDTH)}
      style={[styles.panel, hasTwoColumns && styles.columns]}
    >
      <View style={hasTwoColumns && styles.controlColumn}>
        <SessionControls session={session} pause={pause} />
        {pause && hasTwoColumns && <StackList {...{ session, pause, settings }} />}
      </View>
      {pause && (
        <PauseDetails
          {...{ session, pause, settings, selectedTab }}
          tabs={hasTwoColumns ? ['Variables', 'Watch'] : ['Variables', 'Stack', 'Watch']}
          onSelectTab={setSelectedTab}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: { flex: 1, backgroundColor: colors.surface },
  columns: { flexDirection: 'row' },
  controlColumn: {
    width: '50%',
    minWidth: 310,
    maxWidth: 400,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
}));
