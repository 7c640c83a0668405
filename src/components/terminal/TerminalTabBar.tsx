import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { describeSessionState, isActive } from '../../lib/sessions/run-session';
import { MAX_SHELL_COUNT, type OpenTab, type TerminalService } from '../../lib/terminal/terminal-service';
import { useServices } from '../app/app-context';
import { SESSION_STATE_COLORS } from '../sessions/session-colors';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';

const EDGE_PADDING = 12;

/** A chip for each tab, and the actions of the selected one. It fills a row. */
export function TerminalTabBar({ terminal }: { terminal: TerminalService }): ReactElement {
  const { toasts } = useServices();
  const { openTabs, selectedTabId } = useStore(terminal.store);
  const scrollRef = useRef<ScrollView>(null);
  const chipOffsetsRef = useRef(new Map<string, number>());
  const revealSelectedChip = (): void => {
    const offset = chipOffsetsRef.current.get(selectedTabId);
    if (offset !== undefined) scrollRef.current?.scrollTo({ x: offset - EDGE_PADDING, animated: false });
  };
  useEffect(revealSelectedChip, [selectedTabId]);

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollRef}
        horizontal
        role="tablist"
        aria-label="Sessions"
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
        onLayout={revealSelectedChip}
      >
        {openTabs.map((openTab) => (
          <View
            key={openTab.id}
            onLayout={({ nativeEvent }) => {
              chipOffsetsRef.current.set(openTab.id, nativeEvent.layout.x);
              if (openTab.id === selectedTabId) revealSelectedChip();
            }}
          >
            <TabChip
              {...openTab}
              isSelected={openTab.id === selectedTabId}
              onPress={() => terminal.selectTab(openTab.id)}
            />
          </View>
        ))}
      </ScrollView>
      <IconButton
        icon="plus"
        accessibilityLabel="New shell"
        isDisabled={openTabs.filter(({ isShell }) => isShell).length >= MAX_SHELL_COUNT}
        onPress={() => terminal.openShell()}
      />
      <IconButton
        icon="more-horizontal"
        accessibilityLabel="Session actions"
        onPress={() => void terminal.showTabMenu().catch(toasts.showError)}
      />
    </View>
  );
}

function TabChip({
  title,
  tab,
  isSelected,
  onPress,
}: OpenTab & { isSelected: boolean; onPress: () => void }): ReactElement {
  const session = useStore(tab.store, (state) => state.session);
  const label = session?.port !== undefined && isActive(session) ? `server :${session.port}` : title;
  return (
    <Chip
      label={label}
      accessibilityLabel={`${label}: ${describeSessionState(session ?? { state: 'idle' })}`}
      dotColor={session && session.state !== 'exited' ? SESSION_STATE_COLORS[session.state] : undefined}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  chips: { alignItems: 'center', gap: 8, paddingHorizontal: EDGE_PADDING },
});
