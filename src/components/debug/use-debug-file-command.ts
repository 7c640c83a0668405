import { useStore } from 'zustand';
import { isPhpFile } from '../../lib/editor/editor-actions';
import type { Workspace } from '../../lib/workspace/workspace';
import { useFileCommands } from '../editor/use-file-commands';
import { useXdebugAvailability } from './use-xdebug-availability';

/** "Debug next run" and Run in one step. Undefined unless the active file is PHP and the debugger is free. */
export function useDebugFileCommand(
  workspace: Workspace,
): { path: string; debugFile: () => void } | undefined {
  const { debug, editor } = workspace;
  const { runFile } = useFileCommands(workspace);
  const isAvailable = useXdebugAvailability(workspace);
  const hasSession = useStore(debug.store, ({ session }) => session !== undefined);
  const path = useStore(editor.store, ({ activePath }) => activePath ?? '');
  if (!isAvailable || hasSession || !isPhpFile(path)) return undefined;
  return {
    path,
    debugFile: () => {
      debug.setArmed(true);
      runFile(path);
    },
  };
}
