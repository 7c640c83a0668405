import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { describeError } from '../../lib/errors/describe-error';
import { useServices } from '../app/app-context';
import { Banner } from '../ui/Banner';
import { PinnedNotice } from '../ui/PinnedNotice';
import { TransferCard } from './TransferCard';

/** The running import, or why the last one failed. It stays in view below the scrolling content. */
export function ImportStatus(): ReactElement | null {
  const { projectImporter } = useServices();
  const state = useStore(projectImporter.store);
  if (state.status === 'idle' || state.status === 'picking') return null;

  return (
    <PinnedNotice>
      {state.status === 'failed' ? (
        <Banner
          tone="error"
          title="Nothing was imported"
          message={describeError(state.error)}
          action={{ label: 'Dismiss', onPress: projectImporter.dismissFailure }}
        />
      ) : (
        <TransferCard
          title={`Importing ${state.name}`}
          progress={state.status === 'copying' ? state.progress : undefined}
          isCancelling={state.status === 'cancelling'}
          onCancel={projectImporter.cancelImport}
        />
      )}
    </PinnedNotice>
  );
}
