import type { Dialect } from './dialect';

export const MYSQL_DIALECT: Dialect = {
  identifierQuote: '`',
  formatPlaceholder: () => '?',
  formatLike: (quotedColumn) => `CAST(${quotedColumn} AS CHAR) LIKE`,
  defaultValuesClause: '() VALUES ()',
  tablesSql: `
    SELECT table_schema, table_name, table_type LIKE '%VIEW', 1 FROM information_schema.tables
    WHERE table_schema = DATABASE() ORDER BY table_name`,
  columnsSql: `
    SELECT column_name, column_type, is_nullable = 'NO', NULLIF(column_default, 'NULL'), column_key = 'PRI'
    FROM information_schema.columns WHERE table_name = ? AND table_schema = ? ORDER BY ordinal_position`,
  indexesSql: `
    SELECT index_name, non_unique = 0,
      GROUP_CONCAT(COALESCE(column_name, '(expression)') ORDER BY seq_in_index SEPARATOR ', ')
    FROM information_schema.statistics WHERE table_name = ? AND table_schema = ?
    GROUP BY index_name, non_unique ORDER BY index_name`,
  foreignKeysSql: `
    SELECT GROUP_CONCAT(column_name ORDER BY ordinal_position SEPARATOR ', '), referenced_table_name,
      GROUP_CONCAT(referenced_column_name ORDER BY ordinal_position SEPARATOR ', ')
    FROM information_schema.key_column_usage
    WHERE table_name = ? AND table_schema = ? AND referenced_table_name IS NOT NULL
    GROUP BY constraint_name, referenced_table_name ORDER BY 1`,
  cancellation: {
    connectionIdSql: 'SELECT CONNECTION_ID()',
    createCancelQuery: (connectionId) => ({ sql: `KILL ${Number(connectionId)}` }),
  },
};
