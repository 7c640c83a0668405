import type { Base64 } from '../../protocol/files';
import type { ResponseHead } from '../../protocol/server';
import { createThrottle } from '../async/throttle';
import type { ResponseWriter } from './response-writer';

const MAX_DELAY_MS = 200;
const MAX_DELAYED_CHUNK_COUNT = 32;

/**
 * PHP answers 200 to a fatal error while it displays errors, and often has printed part of the page by then. This delays
 * the start of a response briefly, so that such a page can still become a 500.
 */
export class DelayedResponse {
  private head: ResponseHead | undefined;
  private delayedChunks: Base64[] = [];
  private hasFatalError = false;
  private readonly release = createThrottle(() => this.writeDelayedParts(), MAX_DELAY_MS);

  constructor(private readonly response: Pick<ResponseWriter, 'writeHead' | 'writeBody'>) {}

  writeHead(head: ResponseHead): void {
    this.head = head;
    this.release.schedule();
  }

  async writeBody(data: Base64): Promise<void> {
    if (this.delayedChunks.length >= MAX_DELAYED_CHUNK_COUNT) this.release.flush();
    if (this.head) this.delayedChunks.push(data);
    else await this.response.writeBody(data);
  }

  reportFatalError(): void {
    this.hasFatalError = true;
  }

  flush(): void {
    this.release.flush();
  }

  private writeDelayedParts(): void {
    if (!this.head) return;
    const { statusCode, headerLines } = this.head;
    this.head = undefined;
    void this.response.writeHead({
      statusCode: this.hasFatalError && statusCode === 200 ? 500 : statusCode,
      headerLines,
    });
    for (const data of this.delayedChunks.splice(0)) void this.response.writeBody(data);
  }
}
