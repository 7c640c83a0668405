import type { Cell, Query } from '../../../protocol/databases';
import { createTextValue, type Dialect } from '../dialects/dialect';
import { parseColumnValue } from '../row-form';
import type { Column, Table } from '../schema';

export const FILTER_OPERATORS = [
  'contains',
  '=',
  '<>',
  '<',
  '<=',
  '>',
  '>=',
  'IS NULL',
  'IS NOT NULL',
] as const;

export interface RowFilter {
  columnName: string;
  operator: (typeof FILTER_OPERATORS)[number];
  text: string;
}

export interface RowOrder {
  columnName: string;
  isDescending: boolean;
}

export type NamedCells = [columnName: string, cell: Cell][];

export function takesOperand(operator: RowFilter['operator']): boolean {
  return !operator.startsWith('IS ');
}

/** Builds one query on a table. Names are quoted, and values are bound. */
export class TableQueryBuilder {
  private readonly parameters: Cell[] = [];
  private readonly tableName: string;

  constructor(
    private readonly dialect: Dialect,
    table: Table,
  ) {
    this.tableName = `${this.quoteName(table.schema)}.${this.quoteName(table.name)}`;
  }

  buildSelect(options: {
    columns: Column[];
    filter?: RowFilter;
    orders: RowOrder[];
    offset: number;
    rowCount: number;
  }): Query {
    const { columns, filter, orders, offset, rowCount } = options;
    const orderTerms = orders.map(
      ({ columnName, isDescending }) => `${this.quoteName(columnName)} ${isDescending ? 'DESC' : 'ASC'}`,
    );
    return this.createQuery(
      `SELECT ${columns.map(({ name }) => this.quoteName(name)).join(', ') || '*'} FROM ${this.tableName}`,
      filter ? `WHERE ${this.formatFilter(filter, columns)}` : '',
      orders.length > 0 ? `ORDER BY ${orderTerms.join(', ')}` : '',
      `LIMIT ${rowCount} OFFSET ${offset}`,
    );
  }

  buildInsert(cells: NamedCells): Query {
    const names = cells.map(([columnName]) => this.quoteName(columnName)).join(', ');
    const placeholders = cells.map(([, cell]) => this.bindCell(cell)).join(', ');
    return this.createQuery(
      `INSERT INTO ${this.tableName}`,
      cells.length > 0 ? `(${names}) VALUES (${placeholders})` : this.dialect.defaultValuesClause,
    );
  }

  buildUpdate(key: NamedCells, changes: NamedCells): Query {
    return this.createQuery(
      `UPDATE ${this.tableName} SET ${this.formatEqualities(changes).join(', ')}`,
      `WHERE ${this.formatEqualities(key).join(' AND ')}`,
    );
  }

  buildDelete(key: NamedCells): Query {
    return this.createQuery(
      `DELETE FROM ${this.tableName} WHERE ${this.formatEqualities(key).join(' AND ')}`,
    );
  }

  private formatFilter({ columnName, operator, text }: RowFilter, columns: Column[]): string {
    const quotedColumn = this.quoteName(columnName);
    if (!takesOperand(operator)) return `${quotedColumn} ${operator}`;
    if (operator === 'contains') {
      const pattern = createTextValue(`%${text.replace(/[!%_]/g, '!$&')}%`);
      return `${this.dialect.formatLike(quotedColumn)} ${this.bindCell(pattern)} ESCAPE '!'`;
    }
    const column = columns.find(({ name }) => name === columnName);
    return `${quotedColumn} ${operator} ${this.bindCell(parseColumnValue(text, column))}`;
  }

  private formatEqualities(cells: NamedCells): string[] {
    return cells.map(([columnName, cell]) => `${this.quoteName(columnName)} = ${this.bindCell(cell)}`);
  }

  private quoteName(name: string): string {
    const quote = this.dialect.identifierQuote;
    return quote + name.replaceAll(quote, quote + quote) + quote;
  }

  /** Call it in the order in which the placeholders appear. */
  private bindCell(cell: Cell): string {
    return this.dialect.formatPlaceholder(this.parameters.push(cell), cell);
  }

  private createQuery(...clauses: string[]): Query {
    return { sql: clauses.filter(Boolean).join(' '), parameters: this.parameters };
  }
}
