import type { Dialect } from './dialect';

export const SQLITE_DIALECT: Dialect = {
  // SQLite reads a double-quoted name as a string when no column has it.
  identifierQuote: '`',
  // PDO binds a fraction as text, and arithmetic makes a number of it.
  formatPlaceholder: (_position, cell) => (cell?.type === 'number' ? '? + 0' : '?'),
  formatLike: (quotedColumn) => `${quotedColumn} LIKE`,
  defaultValuesClause: 'DEFAULT VALUES',
  tablesSql: `
    SELECT 'main', name, type = 'view', 1 FROM sqlite_master
    WHERE type IN ('table', 'view') AND name NOT GLOB 'sqlite_*' ORDER BY name COLLATE NOCASE`,
  // hidden = 1 marks the internal columns of a virtual table.
  columnsSql: `
    SELECT name, type, "notnull", dflt_value, pk > 0 FROM pragma_table_xinfo(?, ?)
    WHERE hidden <> 1 ORDER BY cid`,
  indexesSql: `
    SELECT indexes.name, indexes."unique",
      (SELECT group_concat(coalesce(name, '(expression)'), ', ') FROM pragma_index_info(indexes.name))
    FROM pragma_index_list(?, ?) AS indexes ORDER BY indexes.name`,
  foreignKeysSql: `
    SELECT group_concat("from", ', '), "table", group_concat("to", ', ')
    FROM pragma_foreign_key_list(?, ?) GROUP BY id ORDER BY 1`,
};
