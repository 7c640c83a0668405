import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { Workspace } from '../../lib/workspace/workspace';
import { useServices } from '../app/app-context';
import { EmptyState } from '../ui/EmptyState';
import { PreviewBrowser } from './PreviewBrowser';

export function PreviewPanel({ workspace }: { workspace: Workspace }): ReactElement {
  const { toasts } = useServices();
  const port = useStore(workspace.server.store, (state) => state.server?.site.port);
  if (port !== undefined) return <PreviewBrowser key={port} workspace={workspace} port={port} />;
  return (
    <EmptyState
      icon="globe"
      color="textSecondary"
      title="The server is stopped"
      message="Start it to see this project’s pages here."
      action={{
        label: 'Start server',
        icon: 'play',
        onPress: () => void workspace.server.startServer().catch(toasts.showError),
      }}
    />
  );
}
