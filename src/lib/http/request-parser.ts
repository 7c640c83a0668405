import { Buffer } from 'buffer';
import { HTTPParser } from 'http-parser-js';
import type { Base64 } from '../../protocol/files';

export interface ParsedRequest {
  method: string;
  target: string;
  /** Names are in lower case. The values of a repeated header are joined with commas. */
  headers: Map<string, string>;
  body: Buffer;
}

export class MalformedRequestError extends Error {
  constructor(
    readonly statusCode: 400 | 413,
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

  constructor(maxBodyBytes: number) {
    this.parser[HTTPParser.kOnHeadersComplete] = ({ method, url, headers }): void => {
      const bodyChunks: Uint8Array[] = [];
      let bodyByteCount = 0;

      this.parser[HTTPParser.kOnBody] = (chunk: Uint8Array): void => {
        bodyByteCount += chunk.length;
        if (bodyByteCount > maxBodyBytes) {
          throw new MalformedRequestError(413, `Request body exceeds ${maxBodyBytes} bytes`);
        }
        bodyChunks.push(chunk);
      };
      this.parser[HTTPParser.kOnMessageComplete] = (): void => {
        this.completedRequests.push({
          method: HTTPParser.methods[method] ?? '',
          target: url,
          headers: collectHeaders(headers),
          body: Buffer.concat(bodyChunks),
        });
      };
    };
  }

  /** Returns the requests that `data` completes. After a `MalformedRequestError`, close the connection. */
  parseData(data: Base64): ParsedRequest[] {
    const result = this.parser.execute(Buffer.from(data, 'base64'));
    if (result instanceof Error) throw new MalformedRequestError(400, result.message);
    return this.completedRequests.splice(0);
  }
}

function collectHeaders(namesAndValues: string[]): Map<string, string> {
  const headers = new Map<string, string>();
  for (let index = 0; index < namesAndValues.length; index += 2) {
    const [name = '', value = ''] = namesAndValues.slice(index, index + 2);
    const previousValue = headers.get(name.toLowerCase());
    headers.set(name.toLowerCase(), previousValue === undefined ? value : `${previousValue}, ${value}`);
  }
  return headers;
}
