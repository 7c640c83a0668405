import { type ReactElement, useImperativeHandle, useRef, useState } from 'react';
import { WebView, type WebViewNavigation } from 'react-native-webview';
import type { PreviewWebViewProps } from '../lib/platform/web-view';
import { COMMON_WEB_VIEW_PROPS } from './web-view-props';

/** What a page's own frames load without contacting anyone. */
const INLINE_FRAME_PATTERN = /^(about|blob|data):/;

export function NativePreviewWebView(props: PreviewWebViewProps): ReactElement {
  const { ref, initialUrl, isAllowedUrl, onBlockedUrl, onNavigate, onProgress, onLoadFailure } = props;
  const webViewRef = useRef<WebView<object>>(null);
  const [source] = useState({ uri: initialUrl });

  // Changing `source` would do nothing for the URL that it already holds.
  const loadUrl = (url: string): void =>
    webViewRef.current?.injectJavaScript(`location.assign(${JSON.stringify(url)}); true;`);
  useImperativeHandle(ref, () => ({
    loadUrl,
    goBack: () => webViewRef.current?.goBack(),
    reload: () => webViewRef.current?.reload(),
  }));

  // Android lets a navigation through when the handler is slow, and never asks about a POST, so this checks again.
  const handleNavigation = ({ url, canGoBack }: WebViewNavigation): void => {
    if (isAllowedUrl(url)) return onNavigate({ url, canGoBack });
    if (!/^https?:/i.test(url)) return undefined;
    webViewRef.current?.stopLoading();
    loadUrl(source.uri);
    return onBlockedUrl(url);
  };

  return (
    <WebView<object>
      {...COMMON_WEB_VIEW_PROPS}
      ref={webViewRef}
      source={source}
      accessibilityLabel="Preview"
      // Cookies ignore ports, so all projects would share them. This keeps them only while the view is mounted.
      incognito
      onShouldStartLoadWithRequest={({ url, isTopFrame }) => {
        if (isAllowedUrl(url) || INLINE_FRAME_PATTERN.test(url)) return true;
        // Android does not set `isTopFrame`.
        if (isTopFrame !== false) onBlockedUrl(url);
        return false;
      }}
      onOpenWindow={({ nativeEvent: { targetUrl } }) =>
        (isAllowedUrl(targetUrl) ? loadUrl : onBlockedUrl)(targetUrl)
      }
      onNavigationStateChange={handleNavigation}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onError={({ nativeEvent }) => onLoadFailure(nativeEvent.description)}
      onContentProcessDidTerminate={() => webViewRef.current?.reload()}
      onRenderProcessGone={() => onLoadFailure('The system closed the page.')}
      allowsBackForwardNavigationGestures
      allowsInlineMediaPlayback
    />
  );
}
