import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { describeSessionState, isActive } from '../../lib/sessions/run-session';
import type { Workspace } from '../../lib/workspace/workspace';
import { SCREEN_PADDING } from '../../theme';
import { SESSION_STATE_COLORS } from '../sessions/session-colors';
import { StopButton } from '../sessions/StopButton';
import { Chip } from '../ui/Chip';
import { createStylesHook } from '../ui/theme-context';
import { NothingRunState } from './NothingRunState';
import { TerminalOutput } from './TerminalOutput';

export function TerminalPanel({ workspace }: { workspace: Workspace }): ReactElement {
  const styles = useStyles();
  const { terminal } = workspace;
  const { tabs, selectedSessionId } = useStore(terminal.store);
  const selectedTab = tabs.find(({ session }) => session.id === selectedSessionId);
  if (!selectedTab) return <NothingRunState workspace={workspace} />;

  return (
    <>
      <View style={styles.chipBar}>
        <ScrollView
          horizontal
          role="tablist"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          {tabs.map(({ session }) => (
            <Chip
              key={session.id}
              label={session.command}
              accessibilityLabel={`${session.command}: ${describeSessionState(session)}`}
              dotColor={session.state === 'exited' ? undefined : SESSION_STATE_COLORS[session.state]}
              isSelected={session.id === selectedSessionId}
              onPress={() => terminal.selectTab(session.id)}
            />
          ))}
        </ScrollView>
      </View>
      <TerminalOutput key={selectedSessionId} {...selectedTab} onResize={(size) => terminal.resize(size)} />
      {isActive(selectedTab.session) && (
        <View style={styles.actionBar}>
          <StopButton session={selectedTab.session} />
        </View>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  chipBar: { borderBottomWidth: 1, borderBottomColor: colors.border },
  chips: { gap: 8, minHeight: 55, paddingHorizontal: SCREEN_PADDING },
  actionBar: {
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
