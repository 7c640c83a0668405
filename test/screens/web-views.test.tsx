import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { isLocalUrl } from '../../src/lib/server/local-address';
import { NativePreviewWebView } from '../../src/native/NativePreviewWebView';
import { TERMINATION_EVENT, webViewCommands } from '../fakes/fake-web-view';
import { pressControl, renderApp } from '../support/render-app';

beforeEach(() => jest.clearAllMocks());

const findWebView = (label) => screen.findByLabelText(label, { includeHiddenElements: true });

describe.each(['PHP engine', 'Code editor'])('the WebView labelled %s', (label) => {
  test.each([TERMINATION_EVENT, 'error'])('is replaced on the event %s', async (eventName) => {
    await renderApp();
    await pressControl('button', 'Open demo');
    const webView = await findWebView(label);

    fireEvent(webView, eventName);

    await waitFor(async () => expect((await findWebView(label)) === webView).toBe(false));
  });
});

describe('the preview', () => {
  function renderPreview() {
    const callbacks = { onBlockedUrl: jest.fn(), onLoadFailure: jest.fn() };
    render(
      <NativePreviewWebView initialUrl="http://localhost:8080/" isAllowedUrl={isLocalUrl} {...callbacks} />,
    );
    return { ...callbacks, webView: screen.getByLabelText('Preview') };
  }

  test('reloads when iOS ends its process, and fails on Android, which cannot reuse the view', () => {
    const { webView, onLoadFailure } = renderPreview();

    fireEvent(webView, TERMINATION_EVENT);

    expect(Platform.OS === 'ios' ? webViewCommands.reload : onLoadFailure).toHaveBeenCalledTimes(1);
  });

  test('refuses a host whose name only starts with localhost', () => {
    const { webView } = renderPreview();

    expect(webView.props.onShouldStartLoadWithRequest({ url: 'http://localhost.example.test/' })).toBe(false);
  });

  test('stops an outside page that Android has loaded without asking', () => {
    const { webView } = renderPreview();

    fireEvent(webView, 'navigationStateChange', { url: 'https://example.test/' });

    expect(webViewCommands.stopLoading).toHaveBeenCalledTimes(1);
  });

  test('reports an outside link that asks for a new window', () => {
    const { webView, onBlockedUrl } = renderPreview();

    fireEvent(webView, 'openWindow', { nativeEvent: { targetUrl: 'https://example.test/' } });

    expect(onBlockedUrl).toHaveBeenCalledWith('https://example.test/');
  });
});
