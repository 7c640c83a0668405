import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { SlotProps } from '../editor/slots/slot-props';
import { IconButton } from '../ui/IconButton';
import { useDebugFileCommand } from './use-debug-file-command';

/** Appears beside the tabs with the project's first breakpoint. */
export function DebugFileButton({ workspace }: SlotProps): ReactElement | null {
  const hasBreakpoints = useStore(
    workspace.debug.settings.store,
    ({ breakpoints }) => breakpoints.length > 0,
  );
  const command = useDebugFileCommand(workspace);
  if (!hasBreakpoints || !command) return null;
  return (
    <IconButton
      icon="crosshair"
      color="error"
      accessibilityLabel="Debug this file"
      onPress={command.debugFile}
    />
  );
}
