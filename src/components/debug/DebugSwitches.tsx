import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { SlotProps } from '../editor/slots/slot-props';
import { SwitchRow } from '../ui/SwitchRow';
import { useXdebugAvailability } from './use-xdebug-availability';

export function DebugNextRunSwitch({ workspace }: SlotProps): ReactElement {
  const { debug } = workspace;
  const isAvailable = useXdebugAvailability(workspace);
  return (
    <SwitchRow
      title="Debug next run"
      detail="Applies to the next script, test or page, then turns off."
      isOn={useStore(debug.store, ({ isArmed }) => isArmed)}
      isDisabled={!isAvailable}
      onChange={(isOn) => debug.setArmed(isOn)}
    />
  );
}

export function ExceptionsSwitch({ workspace }: SlotProps): ReactElement {
  const { settings } = workspace.debug;
  const isAvailable = useXdebugAvailability(workspace);
  return (
    <SwitchRow
      title="Break on exceptions"
      detail="Pauses where one is thrown, even if it is caught."
      isOn={useStore(settings.store, ({ breaksOnExceptions }) => breaksOnExceptions)}
      isDisabled={!isAvailable}
      onChange={(isOn) => settings.setBreaksOnExceptions(isOn)}
    />
  );
}
