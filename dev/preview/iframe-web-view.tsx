import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import type { BridgedWebViewProps } from '../../src/lib/platform/web-view';
import type { RemoteDevice } from './remote-device';

type BridgeMessage = { type: 'message'; text: string } | { type: 'terminate' };

/** Delivers the app's messages on `document`, as Android does. Unloading the page stands for the end of its process. */
const BRIDGE_SCRIPT = `{
  const { port1, port2 } = new MessageChannel();
  parent.postMessage('connect', '*', [port2]);
  port1.onmessage = ({ data }) => document.dispatchEvent(new MessageEvent('message', { data }));
  window.ReactNativeWebView = { postMessage: (text) => port1.postMessage({ type: 'message', text: String(text) }) };
  addEventListener('pagehide', () => port1.postMessage({ type: 'terminate' }));
}`;

const FRAME_STYLE = { flex: 1, width: '100%', minHeight: 0, border: 0 };

export function createIframeWebView(
  proxyPage: RemoteDevice['proxyPage'],
): ComponentType<BridgedWebViewProps> {
  return function IframeWebView({
    ref,
    url,
    accessibilityLabel,
    onMessage,
    onTerminate,
  }: BridgedWebViewProps): ReactElement {
    const frameRef = useRef<HTMLIFrameElement>(null);
    const [frameUrl, setFrameUrl] = useState<string>();
    const [port, setPort] = useState<MessagePort>();
    useImperativeHandle(ref, () => ({ postMessage: (text: string): void => port?.postMessage(text) }), [
      port,
    ]);

    useEffect(() => {
      const acceptPort = ({ source, ports }: MessageEvent): void => {
        if (source === frameRef.current?.contentWindow) setPort(ports[0]);
      };
      addEventListener('message', acceptPort);
      void proxyPage(url, BRIDGE_SCRIPT).then(setFrameUrl);
      return (): void => removeEventListener('message', acceptPort);
    }, [url]);

    useEffect(() => {
      const dispatchMessage = ({ data }: MessageEvent<BridgeMessage>): void =>
        data.type === 'message' ? onMessage(data.text) : onTerminate();
      port?.addEventListener('message', dispatchMessage);
      port?.start();
      return (): void => port?.removeEventListener('message', dispatchMessage);
    }, [port, onMessage, onTerminate]);

    return (
      <iframe ref={frameRef} src={frameUrl} title={accessibilityLabel} tabIndex={-1} style={FRAME_STYLE} />
    );
  };
}
