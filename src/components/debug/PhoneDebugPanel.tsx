import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { SlotProps } from '../editor/slots/slot-props';
import { IconButton } from '../ui/IconButton';
import { createStylesHook } from '../ui/theme-context';
import { EndedLine } from './EndedLine';
import { type DetailTab, PauseDetails } from './PauseDetails';
import { SessionControls } from './SessionControls';

export function PhoneDebugPanel({ workspace }: SlotProps): ReactElement | null {
  const styles = useStyles();
  const { store, settings } = workspace.debug;
  const { session, pause, endedTarget } = useStore(store);
  const [selectedTab, setSelectedTab] = useState<DetailTab>('Variables');
  const [isExpanded, setIsExpanded] = useState(true);
  if (!session && !endedTarget) return null;

  const expandButton = (
    <IconButton
      icon={isExpanded ? 'chevron-down' : 'chevron-up'}
      accessibilityLabel={isExpanded ? 'Hide variables' : 'Show variables'}
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
  return (
    <View role="region" aria-label="Debugger" style={[styles.panel, pause && isExpanded && styles.expanded]}>
      {endedTarget && <EndedLine workspace={workspace} target={endedTarget} />}
      {session && <SessionControls session={session} pause={pause} action={expandButton} />}
      {session && pause && isExpanded && (
        <PauseDetails
          {...{ session, pause, settings, selectedTab }}
          tabs={['Variables', 'Stack', 'Watch']}
          onSelectTab={setSelectedTab}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  expanded: { height: '50%', minHeight: 240 },
}));
