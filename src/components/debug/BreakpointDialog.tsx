import { type ReactElement, useState } from 'react';
import { findConditionError } from '../../lib/debug/check-condition';
import { describeError } from '../../lib/errors/describe-error';
import { getBaseName } from '../../protocol/paths';
import type { SlotProps } from '../editor/slots/slot-props';
import type { ButtonProps } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Field } from '../ui/Field';

export function BreakpointDialog({
  workspace,
  path,
  line,
}: SlotProps & { path: string; line: number }): ReactElement {
  const { debug, spawn } = workspace;
  const breakpoint = debug.settings.findBreakpoint(path, line);
  const [text, setText] = useState(breakpoint?.condition ?? '');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isChecking, setIsChecking] = useState(false);
  const closeDialog = (): void => debug.editBreakpoint(undefined);

  async function saveBreakpoint(): Promise<void> {
    const condition = text.trim();
    setIsChecking(true);
    const conditionError = await findConditionError(spawn, condition).catch(describeError);
    setIsChecking(false);
    setErrorMessage(conditionError);
    if (conditionError !== undefined) return;
    debug.settings.setBreakpoint(path, line, { condition });
    closeDialog();
  }

  function removeBreakpoint(): void {
    debug.settings.toggleBreakpoint(path, line);
    closeDialog();
  }

  const buttons: ButtonProps[] = [
    {
      label: 'Save breakpoint',
      variant: 'primary',
      isBusy: isChecking,
      onPress: () => void saveBreakpoint(),
    },
  ];
  if (breakpoint)
    buttons.push({ label: 'Remove breakpoint', variant: 'destructive', onPress: removeBreakpoint });
  return (
    <Dialog
      title={`${getBaseName(path)}, line ${line}`}
      message="With a condition, the script pauses here only when it is true."
      buttons={buttons}
      onCancel={closeDialog}
    >
      <Field
        label="Condition (optional)"
        placeholder="$total > 100"
        isMonospaced
        returnKeyType="done"
        value={text}
        errorMessage={errorMessage}
        onChangeText={setText}
        onSubmitEditing={() => void saveBreakpoint()}
      />
    </Dialog>
  );
}
