// react-native-webview 13.16, with a page that loads at once.
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Platform, View } from 'react-native';

/** The event with which the system reports that it has ended a WebView's process. */
export const TERMINATION_EVENT = Platform.OS === 'ios' ? 'contentProcessDidTerminate' : 'renderProcessGone';

export const webViewCommands = {
  injectJavaScript: jest.fn(),
  postMessage: jest.fn(),
  reload: jest.fn(),
  stopLoading: jest.fn(),
};

export function WebView({ ref, ...props }) {
  const reportReady = useEffectEvent(() => props.onMessage?.({ nativeEvent: { data: '{"type":"ready"}' } }));
  useImperativeHandle(ref, () => webViewCommands, []);
  useEffect(() => reportReady(), []);
  return <View {...props} />;
}
