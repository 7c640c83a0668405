import { createTextValue, type Dialect } from './dialect';

const TABLE_OID = `format('%I.%I', $2::text, $1::text)::regclass`;

function selectColumnList(tableOid: string, columnNumbers: string): string {
  return `(
    SELECT string_agg(attname, ', ' ORDER BY array_position(${columnNumbers}, attnum)) FROM pg_attribute
    WHERE attrelid = ${tableOid} AND attnum = ANY (${columnNumbers}))`;
}

export const POSTGRES_DIALECT: Dialect = {
  identifierQuote: '"',
  formatPlaceholder: (position) => `$${position}`,
  formatLike: (quotedColumn) => `${quotedColumn}::text ILIKE`,
  defaultValuesClause: 'DEFAULT VALUES',
  // The kinds are ordinary, partitioned and foreign tables, views and materialised views.
  tablesSql: `
    SELECT nspname, relname, (relkind IN ('v', 'm'))::int, (nspname = current_schema())::int
    FROM pg_class JOIN pg_namespace ON pg_namespace.oid = relnamespace
    WHERE relkind IN ('r', 'p', 'f', 'v', 'm') AND nspname !~ '^pg_' AND nspname <> 'information_schema'
    ORDER BY 4 DESC, nspname, relname`,
  columnsSql: `
    SELECT attname, format_type(atttypid, atttypmod), attnotnull::int, pg_get_expr(adbin, adrelid),
      (SELECT count(*) FROM pg_constraint WHERE conrelid = attrelid AND contype = 'p' AND attnum = ANY (conkey))
    FROM pg_attribute LEFT JOIN pg_attrdef ON adrelid = attrelid AND adnum = attnum
    WHERE attrelid = ${TABLE_OID} AND attnum > 0 AND NOT attisdropped ORDER BY attnum`,
  indexesSql: `
    SELECT relname, indisunique::int,
      (SELECT string_agg(pg_get_indexdef(indexrelid, number, true), ', ' ORDER BY number)
       FROM generate_series(1, indnatts) AS number)
    FROM pg_index JOIN pg_class ON pg_class.oid = indexrelid WHERE indrelid = ${TABLE_OID} ORDER BY relname`,
  foreignKeysSql: `
    SELECT ${selectColumnList('conrelid', 'conkey')}, confrelid::regclass::text, ${selectColumnList('confrelid', 'confkey')}
    FROM pg_constraint WHERE conrelid = ${TABLE_OID} AND contype = 'f' ORDER BY 1`,
  cancellation: {
    connectionIdSql: 'SELECT pg_backend_pid()',
    // Behind a connection pool, the same server process may by now run another client's statement.
    createCancelQuery: (connectionId, runningSql) => ({
      sql: 'SELECT pg_cancel_backend(pid) FROM pg_stat_activity WHERE pid = $1 AND strpos($2, query) = 1',
      parameters: [connectionId, runningSql].map(createTextValue),
    }),
  },
};
