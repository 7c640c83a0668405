import type { Ref } from 'react';

export interface WebViewHandle {
  postMessage(text: string): void;
}

/** A WebView for one of the app's own pages, which talks to the app through `window.ReactNativeWebView`. */
export interface BridgedWebViewProps {
  ref: Ref<WebViewHandle>;
  url: string;
  accessibilityLabel: string;
  onMessage: (text: string) => void;
  /** The page failed to load, or the system ended its process. */
  onTerminate: () => void;
}

export interface PreviewWebViewHandle {
  loadUrl(url: string): void;
  goBack(): void;
  reload(): void;
}

/** A WebView for the user's pages. It has no bridge, starts without cookies, and keeps none after it is unmounted. */
export interface PreviewWebViewProps {
  ref: Ref<PreviewWebViewHandle>;
  /** Only the first value counts. */
  initialUrl: string;
  isAllowedUrl: (url: string) => boolean;
  /** The page tried to go to a URL that is not allowed. */
  onBlockedUrl: (url: string) => void;
  onNavigate: (state: { url: string; canGoBack: boolean }) => void;
  /** From 0 to 1, where 1 means loaded. */
  onProgress: (fraction: number) => void;
  /** No response arrived. A response with an error status is shown like any other. */
  onLoadFailure: (description: string) => void;
}
