import type { Query, QueryResult } from '../../protocol/databases';
import { createTextValue, type Dialect } from './dialects/dialect';

export interface QueryRunner {
  dialect: Dialect;
  runQuery(query: Query): Promise<QueryResult>;
}

export interface Table {
  schema: string;
  name: string;
  /** The name, with its schema when that is not the default one. */
  label: string;
  isView: boolean;
}

export interface Column {
  name: string;
  type: string;
  isNullable: boolean;
  /** An SQL expression, or ''. */
  defaultValue: string;
  isPrimaryKey: boolean;
}

export interface TableKeys {
  indexes: { name: string; isUnique: boolean; columnList: string }[];
  foreignKeys: { columnList: string; referencedTable: string; referencedColumnList: string }[];
}

/** NULL becomes ''. */
async function selectTexts(runner: QueryRunner, sql: string, table?: Table): Promise<string[][]> {
  const parameters = table && [table.name, table.schema].map(createTextValue);
  const { rows } = await runner.runQuery({ sql, parameters });
  return rows.map((row) => row.map((cell) => cell?.text ?? ''));
}

export async function readTables(runner: QueryRunner): Promise<Table[]> {
  const rows = await selectTexts(runner, runner.dialect.tablesSql);
  return rows.map(([schema = '', name = '', isView, isInDefaultSchema]) => ({
    schema,
    name,
    label: isInDefaultSchema === '1' ? name : `${schema}.${name}`,
    isView: isView === '1',
  }));
}

export async function readColumns(runner: QueryRunner, table: Table): Promise<Column[]> {
  const rows = await selectTexts(runner, runner.dialect.columnsSql, table);
  return rows.map(([name = '', type = '', isNotNull, defaultValue = '', isPrimaryKey]) => ({
    name,
    type,
    isNullable: isNotNull !== '1' && isPrimaryKey !== '1',
    defaultValue,
    isPrimaryKey: isPrimaryKey === '1',
  }));
}

export async function readTableKeys(runner: QueryRunner, table: Table): Promise<TableKeys> {
  const indexRows = await selectTexts(runner, runner.dialect.indexesSql, table);
  const foreignKeyRows = await selectTexts(runner, runner.dialect.foreignKeysSql, table);
  return {
    indexes: indexRows.map(([name = '', isUnique, columnList = '']) => ({
      name,
      isUnique: isUnique === '1',
      columnList,
    })),
    foreignKeys: foreignKeyRows.map(([columnList = '', referencedTable = '', referencedColumnList = '']) => ({
      columnList,
      referencedTable,
      referencedColumnList,
    })),
  };
}
