import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Problem } from '../../lib/problems/problem';
import { RADIUS, SCREEN_PADDING } from '../../theme';
import { TONE_ICONS } from '../ui/Banner';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme-context';
import { Touchable } from '../ui/Touchable';

interface ProblemRowProps {
  problem: Omit<Problem, 'id' | 'projectId'>;
  isFirstInFile: boolean;
  isLastInFile: boolean;
  onPress: () => void;
}

/** The rows of one file join into a card under that file's path. */
export function ProblemRow({ problem, isFirstInFile, isLastInFile, onPress }: ProblemRowProps): ReactElement {
  const styles = useStyles();
  const { file, line, message, severity, source } = problem;
  return (
    <View style={[styles.segment, isFirstInFile && styles.firstSegment, isLastInFile && styles.lastSegment]}>
      {isFirstInFile && (
        <View style={styles.fileHeader}>
          <Text variant="detail" color="textSecondary" role="heading" numberOfLines={1} ellipsizeMode="head">
            {file}
          </Text>
        </View>
      )}
      <Touchable
        aria-label={`${severity} in ${file}, line ${line}: ${message}`}
        onPress={onPress}
        style={styles.problem}
      >
        <Icon name={TONE_ICONS[severity]} color={severity} />
        <View style={styles.texts}>
          <Text>{message}</Text>
          <Text variant="detail" color="textTertiary">
            Line {line} · {source}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  segment: {
    marginHorizontal: SCREEN_PADDING,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  firstSegment: {
    marginTop: 8,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
  },
  lastSegment: { marginBottom: 4, borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
  fileHeader: { padding: 12, borderBottomWidth: 1, borderBottomColor: colors.border },
  problem: { alignItems: 'flex-start', gap: 12, padding: 12 },
  texts: { flex: 1, gap: 2 },
}));
