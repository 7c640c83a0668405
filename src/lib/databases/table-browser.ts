import { createStore } from 'zustand/vanilla';
import type { Cell, Query } from '../../protocol/databases';
import { RowNotFoundError } from './errors';
import {
  type Column,
  type QueryRunner,
  readColumns,
  readTableKeys,
  type Table,
  type TableKeys,
} from './schema';
import { type NamedCells, type RowFilter, type RowOrder, TableQueryBuilder } from './sql/table-queries';

const PAGE_ROW_COUNT = 100;

export interface TablePage {
  columns: Column[];
  rows: Cell[][];
  offset: number;
  hasNextPage: boolean;
}

interface PageRequest {
  filter?: RowFilter;
  order?: RowOrder;
  /** The offset of each page after the first, up to the requested one. Large rows make a page shorter. */
  offsets: number[];
}

interface BrowserState extends PageRequest {
  isLoading: boolean;
  /** The last page that loaded. */
  page?: TablePage;
  error?: unknown;
}

/** Pages through one table. It never counts the rows, which would read them all. */
export class TableBrowser {
  readonly store = createStore<BrowserState>(() => ({ offsets: [], isLoading: true }));
  private latestLoadId = 0;

  constructor(
    private readonly runner: QueryRunner,
    readonly table: Table,
  ) {}

  readonly readStructure = async (): Promise<TableKeys & { columns: Column[] }> => ({
    columns: await readColumns(this.runner, this.table),
    ...(await readTableKeys(this.runner, this.table)),
  });

  /** Like every method that loads a page, it reports a failure in the store. */
  reloadPage(): Promise<void> {
    return this.loadPage({}, undefined);
  }

  setFilter(filter: RowFilter | undefined): Promise<void> {
    return this.changePage({ filter, offsets: [] });
  }

  /** Steps through ascending, descending and unsorted. */
  toggleOrder(columnName: string): Promise<void> {
    const { order } = this.store.getState();
    const isSameColumn = order?.columnName === columnName;
    const nextOrder =
      isSameColumn && order.isDescending ? undefined : { columnName, isDescending: isSameColumn };
    return this.changePage({ order: nextOrder, offsets: [] });
  }

  async showNextPage(): Promise<void> {
    const { page, offsets } = this.store.getState();
    if (page) await this.changePage({ offsets: [...offsets, page.offset + page.rows.length] });
  }

  showPreviousPage(): Promise<void> {
    return this.changePage({ offsets: this.store.getState().offsets.slice(0, -1) });
  }

  /** Returns undefined when no primary key identifies the row, which then cannot be changed. */
  findRowKey(row: Cell[]): NamedCells | undefined {
    const columns = this.store.getState().page?.columns ?? [];
    const key = columns.flatMap(({ name, isPrimaryKey }, index): NamedCells =>
      isPrimaryKey ? [[name, row[index] ?? null]] : [],
    );
    const isComplete = key.length > 0 && key.every(([, cell]) => cell && cell.fullByteCount === undefined);
    return isComplete && !this.table.isView ? key : undefined;
  }

  /** A column that `cells` leaves out gets its default. */
  async insertRow(cells: NamedCells): Promise<void> {
    await this.runner.runQuery(this.createBuilder().buildInsert(cells));
    await this.changePage({});
  }

  async updateRow(key: NamedCells, changes: NamedCells): Promise<void> {
    if (changes.length > 0) await this.changeRow(this.createBuilder().buildUpdate(key, changes));
  }

  deleteRow(key: NamedCells): Promise<void> {
    return this.changeRow(this.createBuilder().buildDelete(key));
  }

  private async changeRow(query: Query): Promise<void> {
    const { affectedRowCount } = await this.runner.runQuery(query);
    await this.changePage({});
    if (affectedRowCount === 0) throw new RowNotFoundError();
  }

  private changePage(changes: Partial<PageRequest>): Promise<void> {
    return this.loadPage(changes, this.store.getState().page?.columns);
  }

  private async loadPage(changes: Partial<PageRequest>, knownColumns: Column[] | undefined): Promise<void> {
    const loadId = ++this.latestLoadId;
    this.store.setState({ ...changes, isLoading: true, error: undefined });
    const outcome = await this.selectPage(this.store.getState(), knownColumns).then(
      (page) => ({ page }),
      (error: unknown) => ({ error }),
    );
    if (loadId === this.latestLoadId) this.store.setState({ ...outcome, isLoading: false });
  }

  private async selectPage(
    { filter, order, offsets }: PageRequest,
    knownColumns: Column[] | undefined,
  ): Promise<TablePage> {
    const columns = knownColumns ?? (await readColumns(this.runner, this.table));
    const offset = offsets.at(-1) ?? 0;
    // The primary key breaks ties, so that no row appears on two pages.
    const keyOrders = columns
      .filter(({ name, isPrimaryKey }) => isPrimaryKey && name !== order?.columnName)
      .map(({ name }) => ({ columnName: name, isDescending: order?.isDescending ?? false }));
    const { rows, isTruncated } = await this.runner.runQuery(
      this.createBuilder().buildSelect({
        columns,
        filter,
        orders: order ? [order, ...keyOrders] : keyOrders,
        offset,
        rowCount: PAGE_ROW_COUNT + 1,
      }),
    );
    return {
      columns,
      rows: rows.slice(0, PAGE_ROW_COUNT),
      offset,
      hasNextPage: isTruncated || rows.length > PAGE_ROW_COUNT,
    };
  }

  private createBuilder(): TableQueryBuilder {
    return new TableQueryBuilder(this.runner.dialect, this.table);
  }
}
