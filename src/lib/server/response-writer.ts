import { Buffer } from 'buffer';
import statuses from 'statuses';
import type { Base64 } from '../../protocol/files';
import type { ResponseHead } from '../../protocol/server';
import { encodeText, getByteLength } from '../encoding/base64';
import type { TcpSocket } from '../platform/sockets';

/** Writes one response. As with `php -S`, closing the connection ends it. */
export class ResponseWriter {
  /** Absent until the head has been written. */
  statusCode: number | undefined;
  isClientConnected = true;
  /** Set for a HEAD request. */
  omitsBody = false;
  onHead?: (head: ResponseHead) => void;
  private lastWrite = Promise.resolve();

  constructor(private readonly socket: TcpSocket) {}

  writeHead(head: ResponseHead): Promise<void> {
    const { statusCode, headerLines } = head;
    this.statusCode = statusCode;
    this.onHead?.(head);
    const lines = [
      `HTTP/1.1 ${statusCode} ${statuses.message[statusCode] ?? 'Unknown Status Code'}`,
      ...(headerLines.some((line) => /^date:/i.test(line)) ? [] : [`Date: ${new Date().toUTCString()}`]),
      'Connection: close',
      ...headerLines,
    ];
    return this.writeData(Buffer.from(`${lines.join('\r\n')}\r\n\r\n`, 'latin1').toString('base64'));
  }

  async writeBody(data: Base64): Promise<void> {
    if (!this.omitsBody && data !== '') await this.writeData(data);
  }

  /** Sends a page of the server's own, unless a response has begun. */
  async sendErrorPage(statusCode: number, message: string, extraHeaderLines: string[] = []): Promise<void> {
    if (this.statusCode !== undefined) return;
    const title = `${statusCode} ${statuses.message[statusCode]}`;
    const body = encodeText(
      `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width"><title>${title}</title>` +
        `<body style="margin:24px;font:16px/1.5 system-ui;overflow-wrap:anywhere"><h1>${title}</h1><p>${escapeHtml(message)}</p>`,
    );
    const headerLines = ['Content-Type: text/html; charset=UTF-8', `Content-Length: ${getByteLength(body)}`];
    await this.writeHead({ statusCode, headerLines: [...headerLines, ...extraHeaderLines] });
    await this.writeBody(body);
  }

  /** Closing a socket discards its unsent data, so this waits for the last write. */
  async endResponse(): Promise<void> {
    await this.lastWrite;
    this.socket.close();
  }

  private writeData(data: Base64): Promise<void> {
    this.lastWrite = this.socket.write(data);
    return this.lastWrite;
  }
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}
