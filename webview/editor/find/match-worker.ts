import type { AssetName } from '../../../src/protocol/assets';
import type { SearchQuery } from '../../../src/protocol/search';
import type { TextMatch } from '../../text-search/find-matches';

export interface MatchRequest {
  text: string;
  query: SearchQuery;
}

const WORKER_SCRIPT: AssetName = 'editor-find-worker.js';

/** The page's end of the find worker. */
export class MatchWorker {
  private worker: Worker | undefined;
  private isBusy = false;

  /** Abandons the previous request. `onFinish` gets undefined when the worker fails. */
  findMatches(request: MatchRequest, onFinish: (matches: TextMatch[] | undefined) => void): void {
    this.cancelRequest();
    this.isBusy = true;
    this.worker ??= new Worker(WORKER_SCRIPT);
    this.worker.onmessage = ({ data }: MessageEvent<TextMatch[]>): void => {
      this.isBusy = false;
      onFinish(data);
    };
    this.worker.onerror = (): void => {
      this.cancelRequest();
      onFinish(undefined);
    };
    this.worker.postMessage(request);
  }

  cancelRequest(): void {
    if (!this.isBusy) return;
    this.worker?.terminate();
    this.worker = undefined;
    this.isBusy = false;
  }
}
