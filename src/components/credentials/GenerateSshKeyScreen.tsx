import { yupResolver } from '@hookform/resolvers/yup';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { SshKey } from '../../lib/credentials/credential';
import { GENERATED_KEY_SCHEMA } from '../../lib/credentials/credential-forms';
import { describeError } from '../../lib/errors/describe-error';
import { useServices } from '../app/app-context';
import { useDiscardGuard } from '../app/use-discard-guard';
import { Banner } from '../ui/Banner';
import { FormField } from '../ui/FormField';
import { FormScreen } from '../ui/FormScreen';
import { Text } from '../ui/Text';
import { PublicKeyDetails } from './PublicKeyDetails';

export function GenerateSshKeyScreen(): ReactElement {
  const { credentials } = useServices();
  const [generatedKey, setGeneratedKey] = useState<SshKey>();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { label: '' },
    resolver: yupResolver(GENERATED_KEY_SCHEMA),
  });
  useDiscardGuard(formState.isDirty && !generatedKey);
  const submitForm = handleSubmit((values) =>
    credentials
      .generateSshKey(values)
      .then(setGeneratedKey, (error: unknown) => setError('root', { message: describeError(error) })),
  );
  const closeScreen = (): void => router.back();
  const failureMessage = formState.errors.root?.message;

  if (generatedKey) {
    return (
      <FormScreen
        title="Your key is ready"
        onClose={closeScreen}
        submitButton={{ label: 'Done', onPress: closeScreen }}
      >
        <Text color="textSecondary">
          Add the public key to your account on the Git host, or to the server’s authorized_keys file.
        </Text>
        <PublicKeyDetails sshKey={generatedKey} />
      </FormScreen>
    );
  }
  return (
    <FormScreen
      title="Generate SSH key"
      onClose={closeScreen}
      notice={
        failureMessage !== undefined && (
          <Banner tone="error" title="No key was made" message={failureMessage} />
        )
      }
      submitButton={{ label: 'Generate', isBusy: formState.isSubmitting, onPress: () => void submitForm() }}
    >
      <FormField
        control={control}
        name="label"
        label="Name"
        placeholder="Phone key"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Text variant="secondary" color="textSecondary">
        Howdah makes an ed25519 key. Its private half never leaves this device.
      </Text>
    </FormScreen>
  );
}
