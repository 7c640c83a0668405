import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { BridgedWebViewProps } from '../lib/platform/web-view';
import { COMMON_WEB_VIEW_PROPS } from './web-view-props';

export function NativeBridgedWebView({
  ref,
  url,
  accessibilityLabel,
  onMessage,
  onTerminate,
}: BridgedWebViewProps): ReactElement {
  const webViewRef = useRef<WebView<object>>(null);
  useImperativeHandle(
    ref,
    () => ({ postMessage: (text: string): void => webViewRef.current?.postMessage(text) }),
    [],
  );

  return (
    <WebView<object>
      {...COMMON_WEB_VIEW_PROPS}
      ref={webViewRef}
      source={{ uri: url }}
      accessibilityLabel={accessibilityLabel}
      style={styles.webView}
      onShouldStartLoadWithRequest={(request) => request.url === url}
      setSupportMultipleWindows={false}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onTerminate}
      onHttpError={onTerminate}
      onContentProcessDidTerminate={onTerminate}
      onRenderProcessGone={onTerminate}
      hideKeyboardAccessoryView
      keyboardDisplayRequiresUserAction={false}
      automaticallyAdjustContentInsets={false}
      scrollEnabled={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
      webviewDebuggingEnabled={__DEV__}
    />
  );
}

const styles = StyleSheet.create({ webView: { backgroundColor: 'transparent' } });
