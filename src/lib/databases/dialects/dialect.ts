import type { Cell, Query, Value } from '../../../protocol/databases';

/** What differs between the SQL of the drivers. */
export interface Dialect {
  identifierQuote: '"' | '`';
  /** `position` starts at 1. */
  formatPlaceholder: (position: number, cell: Cell) => string;
  /** The text before a case-insensitive LIKE pattern, for a column of any type. */
  formatLike: (quotedColumn: string) => string;
  /** Ends an INSERT that names no column. */
  defaultValuesClause: string;
  /** Selects schema, name, is-view and is-in-the-default-schema. Each flag in these queries is 1 or 0. */
  tablesSql: string;
  /** Like the next two, it takes a table's name and schema. Selects name, type, not-null, default and is-key. */
  columnsSql: string;
  /** Selects name, is-unique and the column list. */
  indexesSql: string;
  /** Selects the column list, the referenced table and its column list. */
  foreignKeysSql: string;
  /** Absent when the statement runs in the driver's own process. */
  cancellation?: {
    connectionIdSql: string;
    createCancelQuery: (connectionId: string, runningSql: string) => Query;
  };
}

export function createTextValue(text: string): Value {
  return { type: 'text', text };
}
