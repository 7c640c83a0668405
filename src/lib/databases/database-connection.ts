import { createStore } from 'zustand/vanilla';
import type { DriverName, Query, QueryResult } from '../../protocol/databases';
import type { ConnectionValues } from './connection-form';
import type { Dialect } from './dialects/dialect';
import { DIALECTS } from './dialects/dialects';
import { Driver, type DriverDependencies } from './driver';
import { QueryError } from './errors';
import type { QueryRunner } from './schema';

/**
 * Runs queries on one driver, so that they share a transaction. When the connection is lost, a query fails before
 * the next one reconnects, so the loss of a transaction never goes unnoticed.
 */
export class DatabaseConnection implements QueryRunner {
  readonly store = createStore(() => ({ isInTransaction: false }));
  readonly driverName: DriverName;
  readonly dialect: Dialect;
  private driver: Driver;

  constructor(
    private readonly values: ConnectionValues,
    private readonly dependencies: DriverDependencies,
  ) {
    this.driverName = values.driver;
    this.dialect = DIALECTS[values.driver];
    this.driver = new Driver(values, dependencies);
  }

  async runQuery(query: Query): Promise<QueryResult> {
    try {
      return await this.driver.runQuery(query);
    } finally {
      if (this.driver.isClosed) this.disconnect();
      else this.store.setState({ isInTransaction: this.driver.isInTransaction });
    }
  }

  /** Disconnects, and ends the running statement on the server too. */
  async stopQueries(): Promise<void> {
    const cancelQuery = this.driver.createCancelQuery();
    this.disconnect();
    if (!cancelQuery) return;
    try {
      await this.runQuery(cancelQuery);
    } catch (error) {
      // MySQL refuses to end a connection that it has already closed.
      if (!(error instanceof QueryError)) throw error;
    }
  }

  /** Rolls back an open transaction. Pending queries reject with `QueryStoppedError`. */
  disconnect(): void {
    this.driver.close();
    this.driver = new Driver(this.values, this.dependencies);
    this.store.setState({ isInTransaction: false });
  }
}
