import { formatPreview, MAX_PREVIEW_LENGTH } from '../../lib/databases/value-format';
import type { Cell } from '../../protocol/databases';
import { MIN_TOUCH_SIZE } from '../../theme';

export interface GridColumn {
  name: string;
  width: number;
  isNumeric: boolean;
}

export const CELL_PADDING = 10;
/** Room for the arrow of a sorted column, in characters. */
const SORT_ARROW_LENGTH = 2;

export function measureColumns(columnNames: string[], rows: Cell[][], characterWidth: number): GridColumn[] {
  return columnNames.map((name, columnIndex) => {
    const cells = rows.map((row) => row[columnIndex] ?? null);
    const headerLength = Math.min(name.length, MAX_PREVIEW_LENGTH) + SORT_ARROW_LENGTH;
    const length = cells.reduce(
      (longest, cell) => Math.max(longest, formatPreview(cell).length),
      headerLength,
    );
    return {
      name,
      width: Math.max(Math.ceil(length * characterWidth) + 2 * CELL_PADDING + 1, MIN_TOUCH_SIZE),
      isNumeric: cells.find(Boolean)?.type === 'number',
    };
  });
}
