import { useEffect, useRef, useState } from 'react';
import { Cancellation, CancelledError } from '../../lib/async/cancellation';
import { cloneProject } from '../../lib/git/clone-project';
import type { GitFailure } from '../../lib/git/git-activity';
import type { CloneValues } from '../../lib/git/git-forms';
import { summarizeUnfetched } from '../../lib/git/git-wording';
import type { GitProgress } from '../../protocol/git';
import { useServices } from '../app/app-context';

type CloneState =
  | { status: 'idle' }
  | { status: 'cloning'; progress?: GitProgress; cancel: () => void }
  | { status: 'failed'; failure: GitFailure; wasShallow: boolean }
  | { status: 'done'; isOpened: boolean };

/** Leaving the screen cancels the clone. */
export function useClone(): { state: CloneState; startClone: (values: CloneValues) => Promise<void> } {
  const services = useServices();
  const [state, setState] = useState<CloneState>({ status: 'idle' });
  const cancellationRef = useRef<Cancellation>(undefined);
  useEffect(() => () => cancellationRef.current?.cancel(), []);

  const startClone = async (values: CloneValues): Promise<void> => {
    const cancellation = new Cancellation();
    cancellationRef.current = cancellation;
    const onProgress = (progress?: GitProgress): void =>
      setState({ status: 'cloning', progress, cancel: cancellation.cancel });
    onProgress();
    try {
      const { project, unfetchedContent } = await cloneProject(services, values, {
        cancellation,
        onProgress,
      });
      const unfetchedSummary = unfetchedContent && summarizeUnfetched(unfetchedContent);
      if (unfetchedSummary) services.toasts.showSuccess(`Cloned. Not fetched: ${unfetchedSummary}`);
      setState({ status: 'done', isOpened: await services.workspaces.openProject(project) });
    } catch (error) {
      const failure = { title: 'Could not clone', error, credentialId: values.credentialId };
      setState(
        error instanceof CancelledError
          ? { status: 'idle' }
          : { status: 'failed', failure, wasShallow: values.isShallow },
      );
    }
  };
  return { state, startClone };
}
