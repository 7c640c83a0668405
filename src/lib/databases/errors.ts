/** A statement failed, and the connection is still usable. The message is the driver's own. */
export class QueryError extends Error {
  override name = 'QueryError';
}

/** The connection could not be opened, or has ended. The message is the driver's own. */
export class DatabaseConnectionError extends Error {
  override name = 'DatabaseConnectionError';
}

export class ConnectTimeoutError extends Error {
  constructor(readonly timeoutSeconds: number) {
    super(`The connection was not established within ${timeoutSeconds} s`);
    this.name = 'ConnectTimeoutError';
  }
}

export class TunnelError extends Error {
  constructor(override readonly cause: Error) {
    super(`The SSH tunnel failed: ${cause.message}`);
    this.name = 'TunnelError';
  }
}

export class QueryStoppedError extends Error {
  constructor() {
    super('The connection was closed before the query ended');
    this.name = 'QueryStoppedError';
  }
}

export class RowNotFoundError extends Error {
  constructor() {
    super('No row has this primary key');
    this.name = 'RowNotFoundError';
  }
}

export class NoCertificateError extends Error {
  constructor() {
    super('The file holds no PEM certificate');
    this.name = 'NoCertificateError';
  }
}

export class NoDatabaseVariablesError extends Error {
  constructor() {
    super('No .env file names a supported database');
    this.name = 'NoDatabaseVariablesError';
  }
}
