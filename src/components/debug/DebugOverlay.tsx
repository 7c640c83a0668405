import { router } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { describePause } from '../../lib/debug/describe-debugger';
import { useWorkspace } from '../app/app-context';
import type { SlotProps } from '../editor/slots/slot-props';
import { BreakpointDialog } from './BreakpointDialog';

/** What the debugger shows whichever screen is open: a pause brings the Editor forward, and is announced. */
export function DebugOverlay(): ReactElement | null {
  const workspace = useWorkspace();
  return workspace ? <WorkspaceOverlay workspace={workspace} /> : null;
}

function WorkspaceOverlay({ workspace }: SlotProps): ReactElement | null {
  const { debug, editor } = workspace;
  const editedLocation = useStore(debug.store, (state) => state.editedLocation);
  useEffect(
    () =>
      debug.store.subscribe(({ pause }, previous) => {
        if (!pause || pause.frames === previous.pause?.frames) return;
        void KeyboardController.dismiss();
        editor.panels.showBottomPanel('debug');
        router.navigate('/editor');
        AccessibilityInfo.announceForAccessibility(describePause(pause));
      }),
    [debug, editor],
  );
  return editedLocation ? <BreakpointDialog workspace={workspace} {...editedLocation} /> : null;
}
