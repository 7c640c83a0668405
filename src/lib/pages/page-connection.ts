import { createStore, type StoreApi } from 'zustand/vanilla';
import type { WebViewHandle } from '../platform/web-view';

export interface PageState {
  url: string;
  /** Increases with each restart. The WebView that shows the page is replaced when it changes. */
  generation: number;
}

export interface PageObserver<Message> {
  onMessage(message: Message): void;
  /** The page has lost all of its state. A new one sends its own first message when it has loaded. */
  onTerminate(): void;
}

/** What the host of a WebView needs from a `PageConnection`. */
export type PageHostConnection = Pick<
  PageConnection<never, never>,
  'store' | 'attachWebView' | 'receiveText' | 'restartPage'
>;

/** Spaces out the restarts of a page that keeps failing to load. */
const MIN_RESTART_INTERVAL_MS = 1000;

/** The app's side of one page in a WebView. It outlives the page, which the system may end at any time. */
export class PageConnection<Message, Command> {
  readonly store: StoreApi<PageState>;
  private webView: WebViewHandle | null = null;
  private restartedAtMs = -Infinity;
  private restartTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly getUrl: () => string,
    private readonly observer: PageObserver<Message>,
  ) {
    this.store = createStore<PageState>(() => ({ url: getUrl(), generation: 0 }));
  }

  readonly attachWebView = (webView: WebViewHandle | null): void => {
    this.webView = webView;
  };

  readonly receiveText = (text: string): void => {
    // A page that is about to be replaced must not report itself ready and be given work.
    if (this.restartTimer === undefined) this.observer.onMessage(JSON.parse(text) as Message);
  };

  readonly restartPage = (): void => {
    this.observer.onTerminate();
    clearTimeout(this.restartTimer);
    this.restartTimer = setTimeout(
      () => {
        this.restartTimer = undefined;
        this.restartedAtMs = Date.now();
        this.store.setState(({ generation }) => ({ url: this.getUrl(), generation: generation + 1 }));
      },
      Math.max(0, this.restartedAtMs + MIN_RESTART_INTERVAL_MS - Date.now()),
    );
  };

  sendCommand(command: Command): void {
    this.webView?.postMessage(JSON.stringify(command));
  }
}
