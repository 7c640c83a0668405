import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Problem } from '../../lib/problems/problem';
import { TONE_ICONS } from '../ui/Banner';
import { FileCardSegment } from '../ui/FileCardSegment';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ProblemRowProps {
  problem: Omit<Problem, 'id' | 'projectId'>;
  isFirstInFile: boolean;
  isLastInFile: boolean;
  onPress: () => void;
}

export function ProblemRow({ problem, isFirstInFile, isLastInFile, onPress }: ProblemRowProps): ReactElement {
  const { file, line, message, severity, source } = problem;
  return (
    <FileCardSegment title={file} isFirst={isFirstInFile} isLast={isLastInFile}>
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
    </FileCardSegment>
  );
}

const styles = StyleSheet.create({
  problem: { alignItems: 'flex-start', gap: 12, padding: 12 },
  texts: { flex: 1, gap: 2 },
});
