import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';
import type { PageHostConnection } from '../../lib/pages/page-connection';
import { usePlatform } from './app-context';

interface PageHostProps {
  connection: PageHostConnection;
  accessibilityLabel: string;
}

/** Shows the page of `connection`. Android cannot reuse a WebView whose process has ended, so a restart replaces it. */
export function PageHost({ connection, accessibilityLabel }: PageHostProps): ReactElement {
  const { BridgedWebView } = usePlatform();
  const { store, attachWebView, receiveText, restartPage } = connection;
  const { url, generation } = useStore(store);
  // The page ends with this view, as when Android recreates the activity.
  useEffect(() => restartPage, [restartPage]);
  return (
    <BridgedWebView
      key={generation}
      ref={attachWebView}
      url={url}
      accessibilityLabel={accessibilityLabel}
      onMessage={receiveText}
      onTerminate={restartPage}
    />
  );
}
