import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { DebugSession, Pause } from '../../lib/debug/debug-session';
import { describeFunction } from '../../lib/debug/describe-debugger';
import { removeNamespace } from '../../lib/debug/format-value';
import { Bar } from '../ui/Bar';
import { Text } from '../ui/Text';
import { StatusLine } from './StatusLine';
import { StepControls } from './StepControls';

interface SessionControlsProps {
  session: DebugSession;
  pause?: Pause;
  /** At the end of the status line. */
  action?: ReactNode;
}

/** Where the script stands, and the controls that move it on. */
export function SessionControls({ session, pause, action }: SessionControlsProps): ReactElement {
  return (
    <Bar>
      {pause ? (
        <StatusLine
          status="Paused"
          color={pause.exception ? 'error' : 'accentText'}
          subject={describeFunction(pause.selectedFrame)}
          suffix={`line ${pause.selectedFrame.line}`}
        >
          {action}
        </StatusLine>
      ) : (
        <StatusLine status="Running" color="success" subject="Until a breakpoint" />
      )}
      {pause?.exception && (
        <Text variant="detail" color="error" numberOfLines={2} selectable style={styles.exception}>
          {removeNamespace(pause.exception.className)}: {pause.exception.message}
        </Text>
      )}
      <StepControls session={session} isPaused={pause !== undefined} />
    </Bar>
  );
}

const styles = StyleSheet.create({ exception: { paddingHorizontal: 12, paddingBottom: 8 } });
