import { Buffer } from 'buffer';
import type { Base64 } from '../../../protocol/files';
import { createDeferred } from '../../async/deferred';
import { encodeText } from '../../encoding/base64';
import type { TcpSocket } from '../../platform/sockets';
import { parseResponse, type XmlElement } from './xml-element';

/** By option letter. A string holds one byte in each character. */
export type CommandOptions = Record<string, string | number>;

/** The debugger engine has refused a command. The session goes on. */
export class DbgpCommandError extends Error {
  override name = 'DbgpCommandError';
}

export class DbgpClosedError extends Error {
  override name = 'DbgpClosedError';
}

/** The transport of DBGp: a command is a line of text, and each packet is `length NUL xml NUL`. */
export class DbgpConnection {
  private readonly closing = createDeferred();
  private readonly greeting = createDeferred();
  /** The engine speaks first, and a command must wait for that. */
  readonly greeted = this.greeting.promise;
  readonly closed = this.closing.promise;
  private readonly resolversByTransactionId = new Map<string, (response?: XmlElement) => void>();
  private unparsedBytes = Buffer.alloc(0);
  private lastTransactionId = 0;
  private isClosed = false;

  constructor(private readonly socket: TcpSocket) {
    socket.observe({ onData: (data) => this.receiveData(data), onClose: () => this.handleClose() });
  }

  async sendCommand(name: string, options: CommandOptions = {}, data?: string): Promise<XmlElement> {
    const transactionId = ++this.lastTransactionId;
    const { promise, resolve } = createDeferred<XmlElement | undefined>();
    if (this.isClosed) resolve(undefined);
    else this.resolversByTransactionId.set(String(transactionId), resolve);

    const words = [
      name,
      ...Object.entries<string | number>({ i: transactionId, ...options }).map(
        ([letter, value]) => `-${letter} ${quoteValue(value)}`,
      ),
      ...(data === undefined ? [] : ['--', encodeText(data)]),
    ];
    await this.socket.write(Buffer.from(`${words.join(' ')}\0`, 'latin1').toString('base64'));

    const response = await promise;
    if (!response) throw new DbgpClosedError(`The connection closed before ${name} was answered`);
    if (response.error) throw new DbgpCommandError(response.error[0]?.message?.[0]?.text);
    return response;
  }

  private receiveData(data: Base64): void {
    this.unparsedBytes = Buffer.concat([this.unparsedBytes, Buffer.from(data, 'base64')]);
    for (;;) {
      const xmlStart = this.unparsedBytes.indexOf(0) + 1;
      const xmlEnd = xmlStart + parseInt(this.unparsedBytes.toString('latin1', 0, xmlStart), 10);
      if (!(xmlEnd >= xmlStart && xmlEnd < this.unparsedBytes.length)) return;

      const response = parseResponse(this.unparsedBytes.toString('utf8', xmlStart, xmlEnd));
      this.unparsedBytes = Buffer.from(this.unparsedBytes.subarray(xmlEnd + 1));
      this.greeting.resolve();
      const transactionId = response?.attributes?.transaction_id ?? '';
      this.resolversByTransactionId.get(transactionId)?.(response);
      this.resolversByTransactionId.delete(transactionId);
    }
  }

  private handleClose(): void {
    this.isClosed = true;
    for (const resolveResponse of this.resolversByTransactionId.values()) resolveResponse();
    this.closing.resolve();
  }
}

function quoteValue(value: string | number): string {
  return typeof value === 'number'
    ? String(value)
    : `"${value.replace(/["\\]/g, '\\$&').replaceAll('\0', '\\0')}"`;
}
