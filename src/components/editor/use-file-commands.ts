import { router } from 'expo-router';
import type { Workspace } from '../../lib/workspace/workspace';
import type { TextPosition } from '../../protocol/editor';
import { useServices } from '../app/app-context';
import { useBreakpoint } from '../ui/use-breakpoint';
import { type FileHandler, OPEN_HANDLERS, RUN_HANDLERS } from './slots/file-handlers';

interface FileCommands {
  openFile: (path: string, position?: TextPosition) => void;
  runFile: (path: string) => void;
}

/** Open and Run as the user starts them: other features get the first say. */
export function useFileCommands(workspace: Workspace): FileCommands {
  const services = useServices();
  const isTablet = useBreakpoint('tablet');
  const { editor, editorActions } = workspace;

  const offerFile = async (handlers: FileHandler[], path: string): Promise<boolean> => {
    for (const handleFile of handlers) {
      if (await handleFile({ services, workspace, path, isTablet })) return true;
    }
    return false;
  };
  const openFile = async (path: string, position?: TextPosition): Promise<void> => {
    if (!(await offerFile(OPEN_HANDLERS, path))) await editor.openFile(path, position);
  };
  const runFile = async (path: string): Promise<void> => {
    if ((await offerFile(RUN_HANDLERS, path)) || !(await editorActions.runFile(path))) return;
    if (isTablet) editor.panels.showBottomPanel('terminal');
    else router.navigate('/terminal');
  };

  return {
    openFile: (path, position) => void openFile(path, position).catch(services.toasts.showError),
    runFile: (path) => void runFile(path).catch(services.toasts.showError),
  };
}
