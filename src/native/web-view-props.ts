import type { WebViewProps } from 'react-native-webview';

export const COMMON_WEB_VIEW_PROPS = {
  // A URL that the whitelist rejects opens in the system browser, so `onShouldStartLoadWithRequest` decides alone.
  originWhitelist: ['*'],
  // Otherwise iOS restores the status bar style of the view's creation whenever a window, such as the keyboard's, appears.
  autoManageStatusBarEnabled: false,
  allowsLinkPreview: false,
} satisfies WebViewProps;
