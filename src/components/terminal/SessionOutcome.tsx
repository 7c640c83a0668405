import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../../lib/errors/describe-error';
import { describeSessionState, type RunSession } from '../../lib/sessions/run-session';
import { formatDuration } from '../../lib/text/format';
import { SCREEN_PADDING } from '../../theme';
import { SESSION_STATE_COLORS } from '../sessions/session-colors';
import { Bar } from '../ui/Bar';
import { ProgressBar } from '../ui/ProgressBar';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

export function SessionOutcome({ session }: { session: RunSession }): ReactElement {
  const { state, error, durationMs } = session;
  return (
    <View style={styles.outcome}>
      {error && <Text color="error">{describeError(error)}</Text>}
      <Bar style={styles.summary}>
        <Tag label={describeSessionState(session)} color={SESSION_STATE_COLORS[state]} />
        {durationMs !== undefined && (
          <Text variant="detail" color="textSecondary">
            {formatDuration(durationMs)}
          </Text>
        )}
      </Bar>
      {state === 'starting' && <ProgressBar accessibilityLabel="Starting" />}
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { gap: 8, paddingTop: 8, paddingBottom: 12, paddingRight: SCREEN_PADDING },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
