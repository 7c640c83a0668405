import { version } from '../../package.json';
import type { Platform } from '../../src/lib/platform/platform';
import { createBrowserPickers, downloadFile } from './file-dialogs';
import { createIframePreviewView } from './iframe-preview-view';
import { createIframeWebView } from './iframe-web-view';
import { connectRemoteDevice } from './remote-device';

/** The stand-ins of the browser preview, backed by the Node host at `hostUrl`. */
export function createPreviewPlatform(hostUrl: string, extraVersions: string[] = []): Platform {
  const socket = new WebSocket(hostUrl);
  socket.addEventListener('close', () => {
    document.body.textContent =
      'The preview has stopped, or is open in another tab. Reload to continue here.';
  });
  const { fetch, proxyPage, proxySite, ...remoteDevice } = connectRemoteDevice(socket);

  return {
    ...remoteDevice,
    appVersion: version,
    runtimeSources: {
      manifestUrl: `http://127.0.0.1:${new URL(hostUrl).port}/runtimes/manifest.json`,
      extraVersions,
    },
    network: { isOnline: async () => navigator.onLine, fetch },
    pickers: createBrowserPickers(remoteDevice.files),
    createUuid: () => crypto.randomUUID(),
    shareFile: (path) => downloadFile(remoteDevice.files, path),
    copyText: (text) => navigator.clipboard.writeText(text),
    playSuccessHaptic: () => Promise.resolve(),
    subscribeToActivity: (listener) => {
      const reportActivity = (): void => listener(document.hidden ? 'background' : 'foreground');
      document.addEventListener('visibilitychange', reportActivity);
      return () => document.removeEventListener('visibilitychange', reportActivity);
    },
    applySystemAppearance: (_, backgroundColor) => {
      document.body.style.backgroundColor = backgroundColor;
    },
    setKeepAwake: () => Promise.resolve(),
    BridgedWebView: createIframeWebView(proxyPage),
    PreviewWebView: createIframePreviewView(proxySite),
  };
}
