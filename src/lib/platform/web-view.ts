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
