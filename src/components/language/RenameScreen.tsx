import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { type RenameSession, selectAppliedEdits } from '../../lib/language/rename-session';
import { describeRefusal, isAboutNewName, KIND_LABELS } from '../../lib/language/wording';
import { formatCount } from '../../lib/text/format';
import { SCREEN_PADDING } from '../../theme';
import { useServices, useWorkspace } from '../app/app-context';
import type { SlotProps } from '../editor/slots/slot-props';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { QueryScreen, returnToEditor } from './QueryScreen';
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

  return (
    <QueryScreen
      workspace={workspace}
      title={`Rename ${KIND_LABELS[kind]}`}
      subtitle={containerName ? `${name} in ${containerName}` : name}
      input={input}
    >
      <View style={styles.preview}>
        <RenamePreviewView session={session} />
      </View>
      <Button
        variant="primary"
        label={changeCount > 0 ? `Apply ${formatCount(changeCount, 'change')}` : 'Apply'}
        isBusy={isBusy}
        isDisabled={changeCount === 0}
        onPress={() => void applyPreview().catch(toasts.showError)}
        style={styles.button}
      />
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
  button: { minHeight: 48, marginHorizontal: SCREEN_PADDING, marginVertical: 12 },
});
