import { yupResolver } from '@hookform/resolvers/yup';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from 'zustand';
import { describeError } from '../../lib/errors/describe-error';
import { type GitFormContext, REMOTE_SCHEMA, type RemoteValues } from '../../lib/git/git-forms';
import type { ProjectGit } from '../../lib/git/project-git';
import { extractUrlLogin } from '../../lib/git/remote-credentials';
import { useServices, useWorkspace } from '../app/app-context';
import { useFormExit } from '../app/use-form-exit';
import { Banner } from '../ui/Banner';
import { FormField } from '../ui/FormField';
import { FormScreen } from '../ui/FormScreen';
import { Text } from '../ui/Text';
import { CredentialField, URL_FIELD_PROPS } from './RemoteFields';

export function RemoteFormScreen(): ReactElement {
  const workspace = useWorkspace();
  return workspace ? <RemoteForm git={workspace.git} /> : <Redirect href="/" />;
}

function RemoteForm({ git }: { git: ProjectGit }): ReactElement {
  const { remoteName, credentialId = '' } = useLocalSearchParams<{
    remoteName?: string;
    credentialId?: string;
  }>();
  const services = useServices();
  const { credentials } = useStore(services.credentials.store);
  const remotes = git.repository.store.getState().overview?.remotes ?? [];
  const editedRemote = remotes.find(({ name }) => name === remoteName);
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { name: remotes.length === 0 ? 'origin' : '', url: '', ...editedRemote, credentialId },
    resolver: yupResolver(REMOTE_SCHEMA),
    context: {
      credentials,
      takenNames: editedRemote ? [] : remotes.map(({ name }) => name),
    } satisfies GitFormContext,
  });
  useFormExit(formState);

  const saveRemote = async (input: RemoteValues): Promise<void> => {
    try {
      const values = await extractUrlLogin(services.credentials, input);
      await git.actions.saveRemote({ name: values.name, url: values.url }, values.credentialId);
    } catch (error) {
      setError('root', { message: describeError(error) });
    }
  };
  const failureMessage = formState.errors.root?.message;

  return (
    <FormScreen
      title={editedRemote ? `Edit ${editedRemote.name}` : 'Add remote'}
      onClose={() => router.back()}
      notice={
        failureMessage !== undefined && (
          <Banner tone="error" title="Could not save the remote" message={failureMessage} />
        )
      }
      submitButton={{
        label: 'Save remote',
        isBusy: formState.isSubmitting,
        onPress: () => void handleSubmit(saveRemote)(),
      }}
    >
      {!editedRemote && (
        <FormField control={control} name="name" label="Name" placeholder="upstream" isMonospaced />
      )}
      <FormField control={control} name="url" {...URL_FIELD_PROPS} />
      <CredentialField control={control} name="credentialId" />
      <Text variant="secondary" color="textSecondary">
        With None, a server that asks for a login gets your newest token for its host, or your newest SSH key.
      </Text>
    </FormScreen>
  );
}
