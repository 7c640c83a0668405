import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { findChangedWords } from '../../lib/diff/changed-words';
import type { DiffLine } from '../../lib/diff/diff-lines';
import { getTint, MONO_CHARACTER_WIDTH } from '../../theme';
import { Text } from '../ui/Text';
import { createStylesHook, useTheme } from '../ui/theme-context';
import { getMarkColor, HighlightedLine } from './HighlightedLine';

/** A minified file has lines that no screen can lay out. */
const MAX_SHOWN_LENGTH = 1000;
const MAX_INDENT_LENGTH = 32;
const CHARACTER_WIDTH = 12 * MONO_CHARACTER_WIDTH;

const APPEARANCES = {
  context: { sign: ' ', color: 'textTertiary', spokenName: 'Line' },
  added: { sign: '+', color: 'success', spokenName: 'Added line' },
  removed: { sign: '−', color: 'error', spokenName: 'Removed line' },
} as const;

interface DiffLineCellProps {
  path: string;
  /** Absent for the empty half of a side-by-side row. */
  line?: DiffLine;
  lineNumber?: number;
}

export const DiffLineCell = memo(function DiffLineCell(props: DiffLineCellProps): ReactElement {
  const { path, line, lineNumber } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  if (!line) return <View style={styles.cell} />;

  const { sign, color, spokenName } = APPEARANCES[line.kind];
  const isChanged = line.kind !== 'context';
  const { indent, code } = splitIndent(line.text);
  const counterpart = line.counterpartText === undefined ? undefined : splitIndent(line.counterpartText);
  const markedRanges = findChangedWords({ ...line, text: code, counterpartText: counterpart?.code });
  const isReindented = counterpart?.code === code && counterpart.indent !== indent;
  const text = code.slice(0, MAX_SHOWN_LENGTH).replace(/\r$/, '');
  const remark = getRemark(line);
  return (
    <View
      accessible
      role="group"
      aria-label={`${spokenName} ${lineNumber}: ${text}${remark}`}
      style={[styles.cell, isChanged && styles.changedCell]}
    >
      <View style={[styles.content, styles[line.kind]]}>
        <Text variant="detail" color={isChanged ? 'textSecondary' : 'textTertiary'} style={styles.number}>
          {lineNumber}
        </Text>
        <Text variant="detail" color={color} style={styles.sign}>
          {sign}
        </Text>
        <View
          style={[
            { width: measureIndent(indent) },
            isReindented && { backgroundColor: getMarkColor(colors[color]) },
          ]}
        />
        <Text variant="detail" color="textSecondary" style={styles.code}>
          <HighlightedLine path={path} text={text} markedRanges={markedRanges} markColor={color} />
          {remark}
        </Text>
      </View>
    </View>
  );
});

function splitIndent(text: string): { indent: string; code: string } {
  const code = text.replace(/^[ \t]+/, '');
  return { code, indent: text.slice(0, text.length - code.length) };
}

/** Indentation is a margin of half its usual width, so that more code fits and a wrapped line stays aligned. */
function measureIndent(indent: string): number {
  return (Math.min(indent.replaceAll('\t', '    ').length, MAX_INDENT_LENGTH) * CHARACTER_WIDTH) / 2;
}

/** Names what the line's visible text does not show. */
function getRemark({ kind, text, counterpartText, lacksLineBreak }: DiffLine): string {
  if (text.length > MAX_SHOWN_LENGTH) return ` … ${text.length - MAX_SHOWN_LENGTH} more characters`;
  if (lacksLineBreak && kind !== 'context') return ' (no line break)';
  return text.endsWith('\r') && counterpartText?.endsWith('\r') === false ? ' (CRLF)' : '';
}

const useStyles = createStylesHook((theme) => ({
  cell: { flex: 1 },
  // On a tinted surface, the comment colour would fall below a contrast of 4.5.
  changedCell: { backgroundColor: theme.colors.background },
  content: { flexGrow: 1, flexDirection: 'row', paddingRight: 8 },
  context: {},
  added: { backgroundColor: getTint(theme, 'success') },
  removed: { backgroundColor: getTint(theme, 'error') },
  number: { minWidth: 4.5 * CHARACTER_WIDTH, lineHeight: 20, textAlign: 'right' },
  sign: { minWidth: 2.5 * CHARACTER_WIDTH, lineHeight: 20, textAlign: 'center' },
  code: { flex: 1, lineHeight: 20 },
}));
