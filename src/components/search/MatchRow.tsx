import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SearchMatch } from '../../protocol/search';
import { DiffLineCell } from '../diff/DiffLineCell';
import { HighlightedLine } from '../diff/HighlightedLine';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAX_SHOWN_MATCH_LENGTH = 300;

interface MatchRowProps {
  path: string;
  match: SearchMatch;
  showsReplacement: boolean;
  onPress: () => void;
}

export function MatchRow({ path, match, showsReplacement, onPress }: MatchRowProps): ReactElement {
  const { start, textBefore, textAfter } = match;
  const oldLine = textBefore + toOneLine(match.oldText) + textAfter;
  const newLine = textBefore + toOneLine(match.newText) + textAfter;
  const label = `${path}, line ${start.line}: ${oldLine}`;

  if (showsReplacement) {
    const lines = [
      { kind: 'removed', text: oldLine, counterpartText: newLine },
      { kind: 'added', text: newLine, counterpartText: oldLine },
    ] as const;
    return (
      <Touchable aria-label={`${label} becomes ${newLine}`} onPress={onPress} style={styles.replacement}>
        {lines.map((line) => (
          <View key={line.kind} aria-hidden style={styles.diffLine}>
            <DiffLineCell path={path} line={line} lineNumber={start.line} />
          </View>
        ))}
      </Touchable>
    );
  }

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.match}>
      <Text variant="detail" color="textTertiary" style={styles.lineNumber}>
        {start.line}
      </Text>
      <Text variant="detail" numberOfLines={3} style={styles.code}>
        <HighlightedLine
          path={path}
          text={oldLine}
          markedRanges={[[textBefore.length, oldLine.length - textAfter.length]]}
          markColor="accentFill"
        />
      </Text>
    </Touchable>
  );
}

function toOneLine(text: string): string {
  const shownText = text.length > MAX_SHOWN_MATCH_LENGTH ? `${text.slice(0, MAX_SHOWN_MATCH_LENGTH)}…` : text;
  return shownText.replaceAll('\n', '↵');
}

const styles = StyleSheet.create({
  match: { alignItems: 'flex-start', gap: 10, paddingRight: 12, paddingVertical: 12 },
  lineNumber: { minWidth: 32, lineHeight: 20, textAlign: 'right' },
  code: { flex: 1, lineHeight: 20 },
  replacement: { flexDirection: 'column', alignItems: 'stretch', paddingVertical: 4 },
  diffLine: { flexDirection: 'row' },
});
