import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import type { PreviewWebViewProps } from '../../src/lib/platform/web-view';
import { COOKIE_RESET_PATH } from '../host/host-protocol';
import type { RemoteDevice } from './remote-device';

type FrameMessage =
  { type: 'load'; path: string; failure?: string } | { type: 'unload' } | { type: 'leave'; url: string };

/** Reports what a WebView would. Leaving the origin, or opening a window, is left to the app to decide. */
const FRAME_SCRIPT = `if (parent === top) {
  const report = (frameMessage) => parent.postMessage({ frameMessage }, '*');
  const leave = (event, url) => { event.preventDefault(); report({ type: 'leave', url }); };
  addEventListener('load', () => report({ type: 'load', path: location.pathname + location.search, failure: window.loadFailure }));
  addEventListener('beforeunload', () => report({ type: 'unload' }));
  addEventListener('click', (event) => {
    const link = event.target.closest?.('a[href]');
    if (link && link.protocol !== 'javascript:' && (link.origin !== origin || link.target)) {
      leave(event, link.origin === origin ? link.pathname + link.search : link.href);
    }
  });
  window.navigation?.addEventListener('navigate', (event) => {
    if (new URL(event.destination.url).origin !== origin) leave(event, event.destination.url);
  });
}`;

const FRAME_STYLE = { flex: 1, width: '100%', minHeight: 0, border: 0, background: 'white' };
const SANDBOX = 'allow-downloads allow-forms allow-modals allow-same-origin allow-scripts';

export function createIframePreviewView(
  proxySite: RemoteDevice['proxySite'],
): ComponentType<PreviewWebViewProps> {
  async function getFrameUrl(url: string): Promise<string> {
    const { port, pathname, search, hash } = new URL(url);
    return (await proxySite(Number(port || 80), FRAME_SCRIPT)) + pathname + search + hash;
  }

  return function IframePreviewView(props: PreviewWebViewProps): ReactElement {
    const { ref, initialUrl, isAllowedUrl, onBlockedUrl, onNavigate, onProgress, onLoadFailure } = props;
    const frameRef = useRef<HTMLIFrameElement>(null);
    // The frame shares the browser's history with the app's router, so Back uses a list of its own.
    const historyRef = useRef<string[]>([]);
    const [frame, setFrame] = useState({ url: initialUrl, frameUrl: 'about:blank', loadCount: 0 });

    const loadUrl = (url: string): void => {
      onProgress(0.1);
      void getFrameUrl(url).then((frameUrl) =>
        setFrame(({ loadCount }) => ({ url, frameUrl, loadCount: loadCount + 1 })),
      );
    };
    useImperativeHandle(ref, () => ({
      loadUrl,
      goBack: () => loadUrl(historyRef.current.splice(-2)[0] ?? frame.url),
      reload: () => loadUrl(historyRef.current.at(-1) ?? frame.url),
    }));

    const handleMessage = useEffectEvent(
      (event: MessageEvent<{ frameMessage?: FrameMessage } | null>): void => {
        // The page's own scripts can post messages too.
        const data = event.data?.frameMessage;
        if (!data || event.source !== frameRef.current?.contentWindow) return undefined;
        if (data.type === 'unload') return onProgress(0.1);
        const url = new URL(data.type === 'leave' ? data.url : data.path, frame.url).href;
        if (data.type === 'leave') return (isAllowedUrl(url) ? loadUrl : onBlockedUrl)(url);

        onProgress(1);
        if (data.failure) return onLoadFailure(data.failure);
        if (historyRef.current.at(-1) !== url) historyRef.current.push(url);
        return onNavigate({ url, canGoBack: historyRef.current.length > 1 });
      },
    );
    const openFirstPage = useEffectEvent(async (): Promise<void> => {
      await fetch(await getFrameUrl(new URL(COOKIE_RESET_PATH, initialUrl).href), {
        mode: 'no-cors',
        credentials: 'include',
      });
      loadUrl(initialUrl);
    });
    useEffect(() => {
      addEventListener('message', handleMessage);
      void openFirstPage();
      return (): void => removeEventListener('message', handleMessage);
    }, []);

    return (
      <iframe
        key={frame.loadCount}
        ref={frameRef}
        src={frame.frameUrl}
        title="Preview"
        sandbox={SANDBOX}
        style={FRAME_STYLE}
      />
    );
  };
}
