import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ResumeCommand } from '../../lib/debug/dbgp/dbgp-client';
import type { DebugSession } from '../../lib/debug/debug-session';
import { RADIUS } from '../../theme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme-context';
import { Touchable } from '../ui/Touchable';

/** The control without a command stops the script. */
const CONTROLS: { label: string; accessibilityLabel: string; icon: IconName; command?: ResumeCommand }[] = [
  { label: 'Continue', accessibilityLabel: 'Continue', icon: 'play', command: 'run' },
  { label: 'Over', accessibilityLabel: 'Step over', icon: 'corner-up-right', command: 'step_over' },
  { label: 'Into', accessibilityLabel: 'Step into', icon: 'arrow-down', command: 'step_into' },
  { label: 'Out', accessibilityLabel: 'Step out', icon: 'arrow-up', command: 'step_out' },
  { label: 'Stop', accessibilityLabel: 'Stop debugging', icon: 'square' },
];

export function StepControls({
  session,
  isPaused,
}: {
  session: DebugSession;
  isPaused: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      {CONTROLS.map(({ label, accessibilityLabel, icon, command }) => {
        const isPrimary = command === 'run' && isPaused;
        const color = isPrimary ? 'textOnAccent' : 'textPrimary';
        return (
          <Touchable
            key={label}
            aria-label={accessibilityLabel}
            disabled={command !== undefined && !isPaused}
            onPress={() => (command ? void session.resumeScript(command) : session.stopScript())}
            style={[styles.tile, command === 'run' && styles.wideTile, isPrimary && styles.primaryTile]}
          >
            <Icon name={icon} color={color} />
            <Text
              variant="rowTitle"
              color={color}
              numberOfLines={1}

              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  controls: { flexDirection: 'row', gap: 6, paddingHorizontal: 12, paddingBottom: 8 },
  tile: {
    flex: 1,
    flexDirection: 'column',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS,
  },
  wideTile: { flex: 1.6 },
  primaryTile: { borderColor: colors.accentFill, backgroundColor: colors.accentFill },
  label: { fontSize: 12, lineHeight: 16 },
}));
