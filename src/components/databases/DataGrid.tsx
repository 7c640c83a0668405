import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { ScrollView, useWindowDimensions, View, type ViewStyle } from 'react-native';
import type { RowOrder } from '../../lib/databases/sql/table-queries';
import { formatPreview, hasPlaceholderPreview } from '../../lib/databases/value-format';
import type { Cell } from '../../protocol/databases';
import { type ColorToken, MIN_TOUCH_SIZE, MONO_CHARACTER_WIDTH } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text, TEXT_STYLES } from '../ui/Text';
import { createStylesHook } from '../ui/theme-context';
import { Touchable } from '../ui/Touchable';
import { CELL_PADDING, type GridColumn, measureColumns } from './grid-columns';

export interface CellSelection {
  rowIndex: number;
  columnName: string;
  cell: Cell;
}

interface Sorting {
  order?: RowOrder;
  onToggle: (columnName: string) => void;
}

interface DataGridProps {
  columnNames: string[];
  rows: Cell[][];
  emptyMessage: string;
  sorting?: Sorting;
  /** When it changes, the grid returns to its first row. */
  pageKey?: string;
  onSelectCell: (selection: CellSelection) => void;
}

const ROW_PADDING = 6;

/** Scrolls both ways under a fixed header, and renders only the rows in view. */
export function DataGrid({
  columnNames,
  rows,
  emptyMessage,
  sorting,
  pageKey,
  onSelectCell,
}: DataGridProps): ReactElement {
  const styles = useStyles();
  const characterWidth = TEXT_STYLES.detail.fontSize * MONO_CHARACTER_WIDTH * useWindowDimensions().fontScale;
  const columns = useMemo(
    () => measureColumns(columnNames, rows, characterWidth),
    [columnNames, rows, characterWidth],
  );
  const width = columns.reduce((sum, column) => sum + column.width, 2 * ROW_PADDING);

  return (
    <View style={styles.grid}>
      <ScrollView horizontal bounces={false} contentContainerStyle={styles.stretched}>
        <View style={[styles.stretched, { width }]}>
          <View style={[styles.row, styles.header]}>
            {columns.map((column, columnIndex) => (
              <HeaderCell key={columnIndex} column={column} sorting={sorting} />
            ))}
          </View>
          <FlashList
            key={pageKey}
            data={rows}
            nestedScrollEnabled
            renderItem={({ item: row, index: rowIndex }) => (
              <View style={styles.row}>
                {columns.map((column, columnIndex) => (
                  <ValueCell
                    key={columnIndex}
                    column={column}
                    cell={row[columnIndex] ?? null}
                    onSelect={(cell) => onSelectCell({ rowIndex, columnName: column.name, cell })}
                  />
                ))}
              </View>
            )}
          />
        </View>
      </ScrollView>
      {rows.length === 0 && (
        <Text color="textSecondary" style={styles.emptyMessage}>
          {emptyMessage}
        </Text>
      )}
    </View>
  );
}

function getCellStyle({ width, isNumeric }: GridColumn): ViewStyle {
  return {
    width,
    minHeight: MIN_TOUCH_SIZE,
    flexGrow: isNumeric ? 0 : 1,
    flexDirection: isNumeric ? 'row-reverse' : 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: CELL_PADDING,
  };
}

function HeaderCell({ column, sorting }: { column: GridColumn; sorting?: Sorting }): ReactElement {
  const order = sorting?.order?.columnName === column.name ? sorting.order : undefined;
  const name = (
    <Text variant="detail" color={order ? 'accentText' : 'textSecondary'} numberOfLines={1}>
      {column.name}
    </Text>
  );
  if (!sorting) return <View style={getCellStyle(column)}>{name}</View>;

  const direction = order?.isDescending ? 'descending' : 'ascending';
  return (
    <Touchable
      aria-label={order ? `Sorted by ${column.name}, ${direction}` : `Sort by ${column.name}`}
      onPress={() => sorting.onToggle(column.name)}
      style={getCellStyle(column)}
    >
      {name}
      {order && <Icon name={order.isDescending ? 'arrow-down' : 'arrow-up'} size={12} color="accentText" />}
    </Touchable>
  );
}

function getCellColor(cell: Cell): ColorToken {
  if (hasPlaceholderPreview(cell)) return 'textTertiary';
  return cell?.type === 'number' ? 'number' : 'textPrimary';
}

function ValueCell({
  column,
  cell,
  onSelect,
}: {
  column: GridColumn;
  cell: Cell;
  onSelect: (cell: Cell) => void;
}): ReactElement {
  const preview = formatPreview(cell);
  return (
    <Touchable
      aria-label={`${column.name}: ${preview}`}
      onPress={() => onSelect(cell)}
      style={getCellStyle(column)}
    >
      <Text variant="detail" color={getCellColor(cell)} numberOfLines={1}>
        {preview}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  grid: { flex: 1 },
  stretched: { flexGrow: 1 },
  row: {
    flexDirection: 'row',
    paddingHorizontal: ROW_PADDING,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  header: { backgroundColor: colors.surfaceRaised },
  emptyMessage: { position: 'absolute', top: 2 * MIN_TOUCH_SIZE, left: 24, right: 24, textAlign: 'center' },
}));
