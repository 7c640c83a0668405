import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { type RenameSession, selectAppliedEdits } from '../../lib/language/rename-session';
import { describeRefusal, isAboutNewName, KIND_LABELS } from '../../lib/language/wording';
import { formatCount } from '../../lib/text/format';
import { useServices, useWorkspace } from '../app/app-context';
import { QueryScreen, returnToEditor } from '../editor/QueryScreen';
import type { SlotProps } from '../editor/slots/slot-props';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { IndexProgressBar } from './IndexProgressBar';
import { RenamePreviewView } from './RenamePreviewView';

export function RenameScreen(): ReactElement {
  const workspace = useWorkspace();
  const session = workspace?.intelligence.store.getState().renameSession;
  return workspace && session ? (
    <RenameForm workspace={workspace} session={session} />
  ) : (
    <Redirect href="/" />
  );
}

function RenameForm({ workspace, session }: SlotProps & { session: RenameSession }): ReactElement {
  const { toasts } = useServices();
  const state = useStore(session.store);
  const { newName, preview, isBusy, wasOutdated } = state;
  const { kind, name, containerName } = session.symbol;
  const changeCount = selectAppliedEdits(state).length;
  const nameError =
    preview.status === 'refused' && isAboutNewName(preview.refusal)
      ? describeRefusal(preview.refusal)
      : undefined;

  const applyPreview = async (): Promise<void> => {
    if (!(await session.applyPreview())) return;
    returnToEditor();
    toasts.showSuccess(`Renamed to ${newName.trim()}`);
  };
  const input = (
    <Field
      label="New name"
      value={newName}
      onChangeText={(text) => void session.setNewName(text)}
      errorMessage={
        wasOutdated ? 'The code has changed, so nothing was renamed. Check the new preview.' : nameError
      }
      isMonospaced
      autoFocus
      selectTextOnFocus
      returnKeyType="done"
    />
  );

  const applyButton = (
    <Button
      variant="primary"
      label={changeCount > 0 ? `Apply ${formatCount(changeCount, 'change')}` : 'Apply'}
      isBusy={isBusy}
      isDisabled={changeCount === 0}
      onPress={() => void applyPreview().catch(toasts.showError)}
    />
  );

  return (
    <QueryScreen
      title={`Rename ${KIND_LABELS[kind]}`}
      subtitle={containerName ? `${name} in ${containerName}` : name}
      input={input}
      footer={applyButton}
    >
      <IndexProgressBar workspace={workspace} />
      <RenamePreviewView session={session} />
    </QueryScreen>
  );
}
