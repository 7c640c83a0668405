import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PreviewWebViewHandle } from '../../lib/platform/web-view';
import { getServerUrl, isLocalUrl } from '../../lib/server/local-address';
import type { Workspace } from '../../lib/workspace/workspace';
import { usePlatform } from '../app/app-context';
import { EmptyState } from '../ui/EmptyState';
import { ProgressBar } from '../ui/ProgressBar';
import { createStylesHook } from '../ui/theme-context';
import { useBackButton } from '../ui/use-back-button';
import { AddressBar } from './AddressBar';
import { OutsideLinkDialog } from './OutsideLinkDialog';

export function PreviewBrowser({
  workspace: { editor, server },
  port,
}: {
  workspace: Workspace;
  port: number;
}): ReactElement {
  const styles = useStyles();
  const { PreviewWebView } = usePlatform();
  const webViewRef = useRef<PreviewWebViewHandle>(null);
  const [page, setPage] = useState(() => ({
    url: getServerUrl(port, server.store.getState().previewRequest.path),
    canGoBack: false,
  }));
  const [progress, setProgress] = useState(0);
  const [failure, setFailure] = useState<string>();
  const [outsideUrl, setOutsideUrl] = useState<string>();

  // After a failure there is no WebView. Clearing the failure mounts a new one at `page.url`.
  const loadUrl = (url: string): void => {
    setPage({ ...page, url });
    setFailure(undefined);
    webViewRef.current?.loadUrl(url);
  };
  const reloadPage = (): void => {
    setFailure(undefined);
    webViewRef.current?.reload();
  };
  const goBack = (): void => webViewRef.current?.goBack();
  const canGoBack = page.canGoBack && failure === undefined;
  useBackButton(useIsFocused() && canGoBack, goBack);

  const handleSave = useEffectEvent(() => server.store.getState().reloadsOnSave && reloadPage());
  const handlePreviewRequest = useEffectEvent((path: string) => loadUrl(getServerUrl(port, path)));
  useEffect(() => editor.subscribeToBuffers({ onSave: () => handleSave() }), [editor]);
  useEffect(
    () =>
      server.store.subscribe(
        ({ previewRequest }, previous) =>
          previewRequest !== previous.previewRequest && handlePreviewRequest(previewRequest.path),
      ),
    [server],
  );

  return (
    <>
      <AddressBar
        url={page.url}
        port={port}
        onSubmit={loadUrl}
        onBack={canGoBack ? goBack : undefined}
        onReload={reloadPage}
      />
      {failure === undefined ? (
        <View style={styles.page}>
          <PreviewWebView
            ref={webViewRef}
            initialUrl={server.previewCookies.createEntryUrl(page.url, port)}
            isAllowedUrl={isLocalUrl}
            onBlockedUrl={setOutsideUrl}
            onNavigate={(state) => setPage({ ...state, url: server.previewCookies.toPageUrl(state.url) })}
            onProgress={setProgress}
            onLoadFailure={setFailure}
          />
          {progress < 1 && (
            <View style={[StyleSheet.absoluteFill, styles.progress]}>
              <ProgressBar accessibilityLabel="Loading the page" fraction={progress} />
            </View>
          )}
        </View>
      ) : (
        <EmptyState
          icon="alert-triangle"
          color="error"
          title="The page did not load"
          message={`Check the address and its port.\n${failure}`}
          action={{ label: 'Open the home page', icon: 'home', onPress: () => loadUrl(getServerUrl(port)) }}
        />
      )}
      {outsideUrl !== undefined && (
        <OutsideLinkDialog url={outsideUrl} onClose={() => setOutsideUrl(undefined)} />
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.surface },
  progress: { pointerEvents: 'none' },
}));
