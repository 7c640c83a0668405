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

/**
 * A database converts bound text to the column's type, with two exceptions: an SQLite column without a type keeps the
 * text, and MySQL's BIT takes its bytes.
 */
export function parseColumnValue(text: string, column: Column | undefined): Value {
  const needsNumber = column !== undefined && (column.type === '' || column.type.startsWith('bit('));
  return { type: needsNumber && isExactNumber(text) ? 'number' : 'text', text };
}

/** An integer of over 64 bits would be stored as a float, and lose digits. */
function isExactNumber(text: string): boolean {
  const integerText = /^(-?(?:0|[1-9]\d*))(\.\d+)?$/.exec(text)?.[1];
  return integerText !== undefined && BigInt.asIntN(64, BigInt(integerText)) === BigInt(integerText);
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
