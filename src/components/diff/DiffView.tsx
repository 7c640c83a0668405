import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { createDiffRows, type DiffRow } from '../../lib/diff/diff-rows';
import { countChangedLines, type FileDiff } from '../../protocol/diff';
import { MIN_TOUCH_SIZE, RADIUS, SCREEN_PADDING } from '../../theme';
import { Bar } from '../ui/Bar';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme-context';
import { DiffLineCell } from './DiffLineCell';
import { LineCountsLabel } from './LineCountsLabel';

const MIN_SIDE_BY_SIDE_WIDTH = 720;

interface DiffViewProps {
  /** Its identity must be stable between renders. */
  files: FileDiff[];
  /** Whether each file's path and line counts precede its hunks. */
  hasFileHeaders?: boolean;
  /** A button in the header of each hunk. */
  hunkAction?: { label: string; onPress: (hunkIndex: number) => void };
}

/** A scrolling diff that fills its parent. It shows both versions side by side where it is wide enough. */
export function DiffView({ files, hasFileHeaders = false, hunkAction }: DiffViewProps): ReactElement {
  const styles = useStyles();
  const [isSideBySide, setIsSideBySide] = useState(false);
  const rows = useMemo(
    () => createDiffRows(files, { isSideBySide, hasFileHeaders }),
    [files, isSideBySide, hasFileHeaders],
  );
  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent }) => setIsSideBySide(nativeEvent.layout.width >= MIN_SIDE_BY_SIDE_WIDTH)}
    >
      <FlashList
        data={rows}
        getItemType={(row) => row.type}
        renderItem={({ item }) => <DiffRowView row={item} hunkAction={hunkAction} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </View>
  );
}

function DiffRowView({
  row,
  hunkAction,
}: { row: DiffRow } & Pick<DiffViewProps, 'hunkAction'>): ReactElement {
  const styles = useStyles();
  const { path, hunks, note } = row.file;
  switch (row.type) {
    case 'fileHeader':
      return (
        <View style={styles.fileHeader}>
          <Text variant="code" role="heading" numberOfLines={1} ellipsizeMode="head" style={styles.fill}>
            {path}
          </Text>
          <LineCountsLabel {...countChangedLines(hunks)} />
        </View>
      );
    case 'note':
      return (
        <Text variant="secondary" color="textSecondary" style={[styles.cardPart, styles.note]}>
          {note}
        </Text>
      );
    case 'hunkHeader':
      return (
        <Bar style={[styles.cardPart, styles.hunkHeader]}>
          <Text variant="detail" color="textSecondary" numberOfLines={1} style={styles.fill}>
            {row.heading ? `${row.rangeLabel} · ${row.heading}` : row.rangeLabel}
          </Text>
          {hunkAction && (
            <Button
              variant="link"
              label={hunkAction.label}
              accessibilityLabel={`${hunkAction.label}, ${row.rangeLabel}`}
              onPress={() => hunkAction.onPress(row.hunkIndex)}
            />
          )}
        </Bar>
      );
    case 'line':
      return (
        <View style={styles.cardPart}>
          <DiffLineCell path={path} line={row.line} lineNumber={row.line.newNumber ?? row.line.oldNumber} />
        </View>
      );
    case 'pair':
      return (
        <View style={styles.cardPart}>
          <DiffLineCell path={path} line={row.pair.oldLine} lineNumber={row.pair.oldLine?.oldNumber} />
          <View style={styles.columnDivider} />
          <DiffLineCell path={path} line={row.pair.newLine} lineNumber={row.pair.newLine?.newNumber} />
        </View>
      );
    case 'hunkFooter':
      return <View style={[styles.cardPart, styles.hunkFooter]} />;
  }
}

const useStyles = createStylesHook(({ colors }) => ({
  fill: { flex: 1 },
  list: { padding: SCREEN_PADDING },
  fileHeader: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingTop: 4, paddingBottom: 8 },
  cardPart: {
    flexDirection: 'row',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  note: { marginBottom: 12, padding: 12, borderWidth: 1, borderRadius: RADIUS },
  hunkHeader: {
    alignItems: 'center',
    gap: 12,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
  },
  columnDivider: { width: 1, backgroundColor: colors.border },
  hunkFooter: {
    height: RADIUS,
    marginBottom: 12,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS,
    borderBottomRightRadius: RADIUS,
  },
}));
