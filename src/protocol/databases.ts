// A database driver is a process that reads one JSON request per line and writes one JSON response per line. Its
// first request is a `ConnectRequest`, and each later one is a `Query`.

export type DriverName = 'sqlite' | 'mysql' | 'pgsql';

export const RESULT_LIMITS = {
  maxRowCount: 5000,
  /** Of the rows as JSON. */
  maxResultBytes: 2 * 1024 * 1024,
  maxValueBytes: 64 * 1024,
};

export interface ConnectRequest {
  driver: DriverName;
  host: string;
  port: number;
  username: string;
  password: string;
  /** For SQLite, a volume path. */
  database: string;
  isTlsEnabled: boolean;
  /** PEM text. When it is empty, the public certificate authorities are trusted. */
  caCertificate: string;
  timeoutSeconds: number;
  limits: typeof RESULT_LIMITS;
}

export interface Value {
  type: 'text' | 'number' | 'blob';
  /** A number keeps all of its digits. A blob is in hexadecimal. */
  text: string;
  /** Present when `text` holds only the start of the value. */
  fullByteCount?: number;
}

export type Cell = Value | null;

export interface Query {
  /** One statement. */
  sql: string;
  parameters?: Cell[];
}

export interface QueryResult {
  /** Empty for a statement that returns no rows. Names may repeat. */
  columnNames: string[];
  rows: Cell[][];
  /** Whether a limit left rows out. */
  isTruncated: boolean;
  /** Meaningful only for a statement that changes rows. */
  affectedRowCount: number;
}

export type ConnectionState = 'idle' | 'inTransaction' | 'disconnected';

/** The answer to a `ConnectRequest` holds an empty result. */
export type DriverResponse = ({ result: QueryResult } | { errorMessage: string }) & {
  state: ConnectionState;
};
