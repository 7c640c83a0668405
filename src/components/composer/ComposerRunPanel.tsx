import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { isActive } from '../../lib/sessions/run-session';
import { SCREEN_PADDING } from '../../theme';
import { SESSION_STATE_COLORS } from '../sessions/session-colors';
import { StopButton } from '../sessions/StopButton';
import { TerminalOutput } from '../terminal/TerminalOutput';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { IconButton } from '../ui/IconButton';
import { StatusDot } from '../ui/StatusDot';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme-context';
import { FailureBanner } from './FailureBanner';

/** The latest Composer command and its output, docked below a screen's content. */
export function ComposerRunPanel(): ReactElement | null {
  const styles = useStyles();
  const { composer, terminal } = useToolWorkspace();
  const { run, failure, isBusy } = useStore(composer.store);
  if (!run) return null;

  const { session } = run;
  const showTerminal = (): void => {
    terminal.selectTab(session.id);
    router.navigate('/terminal');
  };
  const hasBanner = failure !== undefined && !isBusy;
  return (
    <View style={[styles.panel, hasBanner && styles.tallPanel]}>
      <View style={styles.header}>
        <StatusDot color={SESSION_STATE_COLORS[session.state]} />
        <Text variant="detail" role="heading" numberOfLines={1} style={styles.command}>
          {session.command}
        </Text>
        {isActive(session) ? (
          <>
            <IconButton icon="terminal" accessibilityLabel="Show in the Terminal" onPress={showTerminal} />
            <StopButton session={session} />
          </>
        ) : (
          <IconButton icon="x" accessibilityLabel="Close the output" onPress={() => composer.dismissRun()} />
        )}
      </View>
      {hasBanner && (
        <ScrollView
          style={styles.bannerArea}
          contentContainerStyle={styles.banner}
          alwaysBounceVertical={false}
        >
          <FailureBanner failure={failure} />
        </ScrollView>
      )}
      <TerminalOutput key={run.session.id} buffer={run.buffer} session={run.session} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: { height: '45%', backgroundColor: colors.background },
  tallPanel: { height: '60%' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 4,
    paddingLeft: SCREEN_PADDING,
    paddingRight: 8,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  command: { flex: 1 },
  bannerArea: { flexGrow: 0 },
  banner: { paddingTop: 12, paddingBottom: 4, paddingHorizontal: SCREEN_PADDING },
}));
