import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { isActive } from '../../lib/sessions/run-session';
import { SCREEN_PADDING } from '../../theme';
import { SESSION_STATE_COLORS } from '../sessions/session-colors';
import { StopButton } from '../sessions/StopButton';
import { CommandOutput } from '../tools/CommandOutput';
import { useToolWorkspace } from '../tools/use-tool-workspace';
import { Bar } from '../ui/Bar';
import { Button } from '../ui/Button';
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
  const [revealedSessionId, setRevealedSessionId] = useState<string>();
  if (!run) return null;

  const { session } = run;
  const showTerminal = (): void => {
    terminal.selectTab(session.id);
    router.navigate('/terminal');
  };
  const hasBanner = failure !== undefined && !isBusy && revealedSessionId !== session.id;
  return (
    <View style={hasBanner ? styles.bannerPanel : styles.outputPanel}>
      <Bar style={styles.header}>
        <StatusDot color={SESSION_STATE_COLORS[session.state]} />
        <Text variant="detail" role="heading" numberOfLines={1} style={styles.command}>
          {session.command}
        </Text>
        {hasBanner && (
          <Button label="Output" variant="link" onPress={() => setRevealedSessionId(session.id)} />
        )}
        {isActive(session) ? (
          <>
            <IconButton icon="terminal" accessibilityLabel="Show in the Terminal" onPress={showTerminal} />
            <StopButton session={session} />
          </>
        ) : (
          <IconButton icon="x" accessibilityLabel="Close the output" onPress={() => composer.dismissRun()} />
        )}
      </Bar>
      {hasBanner ? (
        <ScrollView contentContainerStyle={styles.banner} alwaysBounceVertical={false}>
          <FailureBanner failure={failure} />
        </ScrollView>
      ) : (
        <CommandOutput run={run} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  outputPanel: { height: '45%' },
  bannerPanel: { maxHeight: '60%' },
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
  banner: { paddingVertical: 12, paddingHorizontal: SCREEN_PADDING },
}));
