import type { Cell, Value } from '../../protocol/databases';
import type { Column } from './schema';
import type { NamedCells } from './sql/table-queries';

export interface FieldValue {
  /** 'default' leaves the column out of an INSERT. */
  source: 'text' | 'null' | 'default';
  text: string;
}

/** A form holds text, so it cannot edit bytes, or a value of which it has only the start. */
export function isEditable(cell: Cell | undefined): boolean {
  return !cell || (cell.type !== 'blob' && cell.fullByteCount === undefined);
}

/** A database converts bound text to the column's type. An SQLite column without a type converts nothing. */
export function parseColumnValue(text: string, column: Column | undefined): Value {
  const isNumber = column?.type === '' && /^-?(0|[1-9]\d*)(\.\d+)?$/.test(text);
  return { type: isNumber ? 'number' : 'text', text };
}

/** `storedCell` is undefined in a new row. */
export function createFieldValue(storedCell: Cell | undefined): FieldValue {
  if (storedCell === undefined) return { source: 'default', text: '' };
  if (storedCell === null) return { source: 'null', text: '' };
  return { source: 'text', text: isEditable(storedCell) ? storedCell.text : '' };
}

/** Leaves out the fields that the user has not changed, so that their columns are not written. */
export function collectChanges(
  columns: Column[],
  fields: FieldValue[],
  storedRow: Cell[] | undefined,
): NamedCells {
  return columns.flatMap((column, index): NamedCells => {
    const initialField = createFieldValue(storedRow?.[index]);
    const { source, text } = fields[index] ?? initialField;
    if (source === initialField.source && text === initialField.text) return [];
    return [[column.name, source === 'null' ? null : parseColumnValue(text, column)]];
  });
}
