import type { Connection, DatabaseError, FieldDef, Submittable } from '@neondatabase/serverless';
import {
  type Cell,
  type ConnectionState,
  type DriverResponse,
  type Query,
  type QueryResult,
  RESULT_LIMITS,
  type Value,
} from '../../../src/protocol/databases';

const BYTEA_TYPE_ID = 17;
/** int8, int2, int4, oid, float4, float8 and numeric. */
const NUMBER_TYPE_IDS = [20, 21, 23, 26, 700, 701, 1700];
const IDLE_STATUS = 'I';
const BYTEA_PREFIX = '\\x';

const { maxRowCount, maxResultBytes, maxValueBytes } = RESULT_LIMITS;

export function createEmptyResult(): QueryResult {
  return { columnNames: [], rows: [], isTruncated: false, affectedRowCount: 0 };
}

/**
 * One statement, as a `Submittable` whose `handle` methods the client calls. Unlike the client's own query, it
 * tells the server how many rows to send at most, and leaves each value as the server's text.
 */
export class PostgresQuery implements Submittable {
  private readonly result = createEmptyResult();
  private typeIds: number[] = [];
  private resultByteCount = 0;
  private errorMessage: string | undefined;

  constructor(
    private readonly query: Query,
    private readonly resolve: (response: DriverResponse) => void,
  ) {}

  submit(connection: Connection): void {
    // After an error, the client calls no further method of this query.
    const reportEnd = (): void => this.sendResponse('disconnected');
    connection.once('end', reportEnd);
    connection.once('readyForQuery', ({ status }: { status: string }) => {
      connection.removeListener('end', reportEnd);
      this.sendResponse(status === IDLE_STATUS ? 'idle' : 'inTransaction');
    });

    const { sql, parameters = [] } = this.query;
    connection.parse({ name: '', text: sql, types: [] }, true);
    connection.bind({ values: parameters.map(encodeParameter) }, true);
    connection.describe({ type: 'P' }, true);
    // One extra row shows that there are more.
    connection.execute({ rows: String(maxRowCount + 1) }, true);
    connection.sync();
  }

  handleRowDescription({ fields }: { fields: FieldDef[] }): void {
    this.result.columnNames = fields.map(({ name }) => name);
    this.typeIds = fields.map(({ dataTypeID }) => dataTypeID);
  }

  handleDataRow({ fields }: { fields: (string | null)[] }): void {
    if (this.result.rows.length >= maxRowCount || this.resultByteCount >= maxResultBytes) {
      this.result.isTruncated = true;
      return;
    }
    const row = this.typeIds.map((typeId, columnIndex) => decodeCell(fields[columnIndex] ?? null, typeId));
    this.result.rows.push(row);
    this.resultByteCount += JSON.stringify(row).length;
  }

  handlePortalSuspended(): void {
    this.result.isTruncated = true;
  }

  /** `text` is a command tag such as "UPDATE 3". */
  handleCommandComplete({ text }: { text: string }): void {
    this.result.affectedRowCount = Number(/\d*$/.exec(text)?.[0]);
    if (text === 'ROLLBACK' && /^(commit|end)/i.test(this.query.sql)) {
      this.errorMessage = 'Nothing was committed, because a statement of this transaction had failed.';
    }
  }

  /** The server ignores a Sync during COPY FROM STDIN, so it needs another. */
  handleCopyInResponse(connection: Connection & { sendCopyFail(reason: string): void }): void {
    connection.sendCopyFail('the SQL console has no data to send');
    connection.sync();
  }

  /** Shows each line of COPY TO STDOUT as a row. */
  handleCopyData({ chunk }: { chunk: Uint8Array }): void {
    this.result.columnNames = ['line'];
    this.typeIds = [0];
    this.handleDataRow({ fields: [new TextDecoder().decode(chunk).replace(/\n$/, '')] });
  }

  handleError({ message, detail, hint }: DatabaseError): void {
    this.errorMessage = [message, detail, hint].filter(Boolean).join('\n');
  }

  // The client requires these two methods.
  handleEmptyQuery(): void {}
  handleReadyForQuery(): void {}

  private sendResponse(state: ConnectionState): void {
    if (state === 'disconnected') this.errorMessage ??= 'Connection terminated unexpectedly';
    const { errorMessage, result } = this;
    this.resolve(errorMessage === undefined ? { result, state } : { errorMessage, state });
  }
}

function encodeParameter(cell: Cell): string | null {
  return cell && (cell.type === 'blob' ? BYTEA_PREFIX + cell.text : cell.text);
}

function decodeCell(text: string | null, typeId: number): Cell {
  if (text === null) return null;
  if (typeId === BYTEA_TYPE_ID && text.startsWith(BYTEA_PREFIX))
    return createBlob(text.slice(BYTEA_PREFIX.length));

  const type = NUMBER_TYPE_IDS.includes(typeId) ? 'number' : 'text';
  const bytes = new TextEncoder().encode(text);
  if (bytes.length <= maxValueBytes) return { type, text };
  // In streaming mode the decoder drops a character that the limit has split.
  const start = new TextDecoder().decode(bytes.subarray(0, maxValueBytes), { stream: true });
  return { type, text: start, fullByteCount: bytes.length };
}

function createBlob(hexText: string): Value {
  const byteCount = hexText.length / 2;
  return byteCount <= maxValueBytes
    ? { type: 'blob', text: hexText }
    : { type: 'blob', text: hexText.slice(0, maxValueBytes * 2), fullByteCount: byteCount };
}
