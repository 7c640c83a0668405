import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';
import { summarizeMatches } from '../../lib/search/match-counts';
import { type ProjectSearch, selectIncludedFiles } from '../../lib/search/project-search';
import { useServices } from '../app/app-context';
import { Button } from '../ui/Button';

export function ReplaceButton({ search }: { search: ProjectSearch }): ReactElement {
  const { toasts } = useServices();
  const state = useStore(search.store);
  const [isBusy, setIsBusy] = useState(false);
  const includedFiles = selectIncludedFiles(state);
  const isPreviewComplete = state.progress.status === 'done' && !state.progress.isTruncated;

  const replaceMatches = async (): Promise<void> => {
    setIsBusy(true);
    await search.replaceMatches().catch(toasts.showError);
    setIsBusy(false);
  };

  return (
    <Button
      variant="primary"
      label={`Replace ${summarizeMatches(includedFiles)}`}
      isBusy={isBusy}
      isDisabled={!isPreviewComplete || includedFiles.length === 0}
      onPress={() => void replaceMatches()}
    />
  );
}
