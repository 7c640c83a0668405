import { useEffect, useRef, useState } from 'react';
import { Cancellation, CancelledError } from '../../lib/async/cancellation';
import { exportProject } from '../../lib/projects/export-project';
import type { Project } from '../../lib/projects/project';
import type { TransferProgress } from '../../lib/projects/transfer-progress';
import type { ExportOptions } from '../../protocol/archive';
import { useServices } from '../app/app-context';

type ExportState =
  | { status: 'idle' }
  | { status: 'exporting'; progress?: TransferProgress; cancel: () => void }
  | { status: 'failed'; error: unknown };

interface ProjectExport {
  state: ExportState;
  startExport: (options: ExportOptions) => Promise<void>;
}

/** Leaving the screen cancels the export. */
export function useProjectExport(project: Project, onExported: () => void): ProjectExport {
  const services = useServices();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const cancellationRef = useRef<Cancellation>(undefined);
  useEffect(() => () => cancellationRef.current?.cancel(), []);

  const startExport = async (options: ExportOptions): Promise<void> => {
    const cancellation = new Cancellation();
    cancellationRef.current = cancellation;
    const onProgress = (progress?: TransferProgress): void =>
      setState({ status: 'exporting', progress, cancel: cancellation.cancel });
    onProgress();
    try {
      await exportProject(services, { project, options, cancellation, onProgress });
      cancellation.throwIfCancelled();
      onExported();
    } catch (error) {
      setState(error instanceof CancelledError ? { status: 'idle' } : { status: 'failed', error });
    }
  };
  return { state, startExport };
}
