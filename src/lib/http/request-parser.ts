import { Buffer } from 'buffer';
import { HTTPParser } from 'http-parser-js';
import type { Base64 } from '../../protocol/files';
import { decodeBytes, encodeBytes } from '../encoding/base64';

type Header = [name: string, value: string];

export interface ParsedRequest {
  method: string;
  target: string;
  protocol: string;
  /** Names are in lower case. The values of a repeated header are joined. */
  headers: Map<string, string>;
  /** The same headers, with the names as the client spelled them. */
  rawHeaders: Header[];
  body: Base64;
}

const MAX_HEAD_BYTES = 64 * 1024;

export class MalformedRequestError extends Error {
  constructor(
    readonly statusCode: 400 | 413 | 431,
    message: string,
  ) {
    super(message);
    this.name = 'MalformedRequestError';
  }
}

/** Turns the bytes of one connection into requests. */
export class RequestParser {
  private readonly parser = new HTTPParser(HTTPParser.REQUEST);
  private completedRequests: ParsedRequest[] = [];

  constructor(private readonly maxBodyBytes: number) {
    // The default, ASCII, drops the high bit of each byte.
    HTTPParser.encoding = 'utf8';
    this.parser.maxHeaderSize = MAX_HEAD_BYTES;
    this.parser[HTTPParser.kOnHeadersComplete] = ({
      method,
      url,
      headers,
      versionMajor,
      versionMinor,
    }): void => {
      // http-parser-js 0.5 checks the size only of a head that spans several chunks.
      if ([url, ...headers].join('').length > MAX_HEAD_BYTES) throw createHeadSizeError();
      const rawHeaders = mergeRepeatedHeaders(headers);
      this.readBody({
        method: HTTPParser.methods[method] ?? '',
        target: url,
        protocol: `HTTP/${versionMajor}.${versionMinor}`,
        headers: new Map(rawHeaders.map(([name, value]) => [name.toLowerCase(), value])),
        rawHeaders,
      });
    };
  }

  /** Returns the requests that `data` completes. After a `MalformedRequestError`, close the connection. */
  parseData(data: Base64): ParsedRequest[] {
    const result = this.parser.execute(Buffer.from(decodeBytes(data).buffer));
    if (result instanceof Error) {
      throw result.message.includes('header size')
        ? createHeadSizeError()
        : new MalformedRequestError(400, result.message);
    }
    return this.completedRequests.splice(0);
  }

  /** Encodes the body as it arrives, so that a large upload is never transcoded in one step. */
  private readBody(head: Omit<ParsedRequest, 'body'>): void {
    const encodedChunks: Base64[] = [];
    let unencodedBytes: Uint8Array = new Uint8Array();
    let byteCount = 0;
    this.assertBodySize(Number(head.headers.get('content-length') ?? 0));
    this.parser[HTTPParser.kOnBody] = (chunk: Uint8Array): void => {
      byteCount += chunk.length;
      this.assertBodySize(byteCount);
      const bytes = Buffer.concat([unencodedBytes, chunk]);
      // Only the base64 of a multiple of three bytes can be concatenated.
      const alignedLength = bytes.length - (bytes.length % 3);
      encodedChunks.push(encodeBytes(bytes.subarray(0, alignedLength)));
      unencodedBytes = bytes.subarray(alignedLength);
    };
    this.parser[HTTPParser.kOnMessageComplete] = (): void => {
      this.completedRequests.push({ ...head, body: encodedChunks.join('') + encodeBytes(unencodedBytes) });
    };
  }

  private assertBodySize(byteCount: number): void {
    if (byteCount > this.maxBodyBytes)
      throw new MalformedRequestError(413, `Request body exceeds ${this.maxBodyBytes} bytes`);
  }
}

function createHeadSizeError(): MalformedRequestError {
  return new MalformedRequestError(431, `Request head exceeds ${MAX_HEAD_BYTES} bytes`);
}

function mergeRepeatedHeaders(namesAndValues: string[]): Header[] {
  const headerByKey = new Map<string, Header>();
  for (let index = 0; index < namesAndValues.length; index += 2) {
    const [name = '', value = ''] = namesAndValues.slice(index, index + 2);
    const key = name.toLowerCase();
    const header = headerByKey.get(key);
    if (header) header[1] += `${key === 'cookie' ? ';' : ','} ${value}`;
    else headerByKey.set(key, [name, value]);
  }
  return [...headerByKey.values()];
}
